import { buildLesson, buildLessonProgress } from '@test/factories/lesson';

import { selectLessonToTrain, sortByTrainingPriority } from './lessonOrder';

test('sorts available lessons first, then passed ones by score, then locked ones by XP', () => {
  const expectedLessons = [
    buildLesson({ status: 'available', progress: buildLessonProgress({ bestScore: 85 }) }),
    buildLesson({ status: 'passed', progress: buildLessonProgress({ bestScore: 72 }) }),
    buildLesson({ status: 'passed', progress: buildLessonProgress({ bestScore: 95 }) }),
    buildLesson({ status: 'locked', requiredXp: 200 }),
    buildLesson({ status: 'locked', requiredXp: 900 }),
  ];

  expect(sortByTrainingPriority([...expectedLessons].reverse())).toEqual(expectedLessons);
});

test('never selects a locked lesson to train', () => {
  expect(selectLessonToTrain([buildLesson({ status: 'locked' })])).toBeUndefined();
});
