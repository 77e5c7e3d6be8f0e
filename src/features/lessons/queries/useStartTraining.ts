import { router } from 'expo-router';

import { useRecommendedLesson } from './useLessons';

/** Returns an action that opens Capture for the recommended lesson, or the lesson before its first attempt. */
export function useStartTraining(): () => void {
  const lesson = useRecommendedLesson();
  return function startTraining() {
    if (!lesson) router.navigate('/lessons');
    else if (lesson.progress.attempts === 0) router.navigate(`/lesson/${lesson.id}`);
    else router.navigate(`/lesson/${lesson.id}/capture`);
  };
}
