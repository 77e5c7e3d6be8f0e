export { LessonPoster } from './components/LessonPoster';
export { LessonRow } from './components/LessonRow';
export { UnlockProgress } from './components/UnlockProgress';
export { findNextUnlock, formatPassedCount, selectLessonsById } from './domain/lessonLists';
export { useLesson, useLessons, useRecommendedLesson } from './queries/useLessons';
export { useStartTraining } from './queries/useStartTraining';
export { LessonScreen } from './screens/LessonScreen';
export { LessonsScreen } from './screens/LessonsScreen';
