export { LessonPoster } from './components/LessonPoster';
export { LessonRow } from './components/LessonRow';
export { formatPassedCount, selectLessonsById } from './domain/lessonLists';
export { useLesson, useLessons, useRecommendedLesson } from './queries/useLessons';
export { useStartTraining } from './queries/useStartTraining';
export { LessonsScreen } from './screens/LessonsScreen';
