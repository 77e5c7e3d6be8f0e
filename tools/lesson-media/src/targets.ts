/** Every file that the tool writes. */
import { writeFile } from 'node:fs/promises';

import { stringify } from 'yaml';

import { ILLUSTRATIONS, STYLE_ARTWORK } from './artwork';
import { LESSONS } from './lessons';
import { FAULTY_CLIPS } from './lessons/faulty-clips';
import { getPeakPose, type Lesson } from './lessons/lesson';
import type { Appearance, Fighter } from './model/fighter';
import { writeContactSheet } from './output/contact-sheet';
import { ICONS, writeIcon } from './output/icons';
import { writeReferenceClip } from './output/reference-clip';
import { writeCutout, writePoster } from './output/stills';
import { writeTeachingVideo } from './output/teaching-video';
import { createCaptions, createTimeline } from './output/timeline';

export type FighterLoader = (appearance: Appearance) => Promise<Fighter>;

export interface Target {
  /** Relative to the repository root. */
  path: string;
  write: (outputPath: string, loadFighter: FighterLoader) => Promise<void>;
}

function createFighterTarget<Subject extends { appearance: Appearance }>(
  path: string,
  writeSubject: (outputPath: string, fighter: Fighter, subject: Subject) => Promise<void>,
  subject: Subject,
): Target {
  return {
    path,
    write: async (outputPath, loadFighter) =>
      writeSubject(outputPath, await loadFighter(subject.appearance), subject),
  };
}

function listLessonTargets(lessonId: string, lesson: Lesson): Target[] {
  const directory = `server/content/lessons/${lessonId}`;
  const still = {
    appearance: lesson.appearance,
    pose: getPeakPose(lesson),
    azimuth: lesson.stillAzimuth ?? lesson.frontAzimuth,
  };
  return [
    createFighterTarget(`${directory}/reference.mp4`, writeReferenceClip, lesson),
    createFighterTarget(`${directory}/poster.webp`, writePoster, still),
    createFighterTarget(`${directory}/figure.webp`, writeCutout, still),
    createFighterTarget(`${directory}/video.mp4`, writeTeachingVideo, lesson),
    {
      path: `${directory}/captions.yaml`,
      write: (outputPath) => writeFile(outputPath, stringify(createCaptions(createTimeline(lesson)))),
    },
    createFighterTarget(`tools/lesson-media/contact-sheets/${lessonId}.png`, writeContactSheet, lesson),
  ];
}

export function listTargets(): Target[] {
  return [
    ...Object.entries(LESSONS).flatMap(([lessonId, lesson]) => listLessonTargets(lessonId, lesson)),
    ...Object.entries(FAULTY_CLIPS).map(([name, clip]) =>
      createFighterTarget(`server/testdata/clips/${name}.mp4`, writeReferenceClip, clip),
    ),
    ...Object.entries(STYLE_ARTWORK).map(([styleId, still]) =>
      createFighterTarget(`server/content/styles/${styleId}.webp`, writeCutout, still),
    ),
    ...Object.entries(ILLUSTRATIONS).map(([name, still]) =>
      createFighterTarget(`assets/images/${name}.webp`, writeCutout, still),
    ),
    ...Object.entries(ICONS).map(([name, icon]): Target => ({
      path: `assets/images/${name}.png`,
      write: (outputPath) => writeIcon(outputPath, icon),
    })),
  ];
}
