import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { describe, test } from 'node:test';

import { parse } from 'yaml';

import { LESSONS } from './index';
import { SIDE_AZIMUTHS } from './lesson';
import { SIDES } from '../model/skeleton';
import { createCaptions, createTimeline } from '../output/timeline';

interface LessonContent {
  cameraSide: keyof typeof SIDE_AZIMUTHS;
  criteria: { id: string }[];
}

function readLessonContent(lessonId: string): LessonContent {
  const url = new URL(`../../../../server/content/lessons/${lessonId}/lesson.yaml`, import.meta.url);
  return parse(readFileSync(url, 'utf8'));
}

test('women show half of the lessons', () => {
  const lessons = Object.values(LESSONS);

  const femaleCount = lessons.filter(({ appearance }) => appearance.physique.startsWith('female')).length;

  assert.equal(femaleCount, Math.round(lessons.length / 2));
});

for (const [lessonId, lesson] of Object.entries(LESSONS)) {
  describe(lessonId, () => {
    const content = readLessonContent(lessonId);
    const captions = createCaptions(createTimeline(lesson));

    test('captions each criterion of lesson.yaml once', () => {
      const criterionKeys = captions.flatMap((caption) =>
        'criterion' in caption ? [caption.criterion] : [],
      );

      assert.deepEqual(criterionKeys.toSorted(), content.criteria.map(({ id }) => id).toSorted());
    });

    test('is filmed from the side that lesson.yaml names', () => {
      assert.equal(lesson.sideAzimuth, SIDE_AZIMUTHS[content.cameraSide]);
    });

    test('lasts 15 to 25 seconds', () => {
      const durationMs = captions[captions.length - 1].endMs;

      assert.ok(durationMs >= 15_000 && durationMs <= 25_000, `durationMs=${durationMs}`);
    });

    test('pauses in time order', () => {
      const times = lesson.pauses.map(({ time }) => time);

      assert.deepEqual(
        times,
        times.toSorted((a, b) => a - b),
      );
    });

    test('lifts a foot to move it', () => {
      for (const side of SIDES) {
        const targets = lesson.motion.map(([, pose]) => pose[`${side}Foot`].target);
        for (let index = 1; index < targets.length; index++) {
          const [[startX, startY, startZ], [endX, endY, endZ]] = targets.slice(index - 1);
          const isSliding = startY === 0 && endY === 0 && Math.hypot(endX - startX, endZ - startZ) > 0.001;
          assert.ok(!isSliding, `foot slides: side=${side} keyframeIndex=${index}`);
        }
      }
    });
  });
}
