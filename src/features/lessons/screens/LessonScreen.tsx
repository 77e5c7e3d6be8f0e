import { router, useLocalSearchParams } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Video from 'lucide-react-native/icons/video';
import { useRef } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

import { useProfile } from '@/features/account';
import type { Lesson } from '@/infrastructure/http/api.gen';
import { StackScreenLayout } from '@/navigation/StackScreenLayout';
import { Button } from '@/shared/ui/Button';
import { Notice } from '@/shared/ui/Notice';
import { QueryContent } from '@/shared/ui/QueryContent';
import { SectionHeader } from '@/shared/ui/SectionHeader';
import { Skeleton } from '@/shared/ui/Skeleton';
import { Text } from '@/shared/ui/Text';

import { CriterionList } from '../components/CriterionList';
import { LessonBadges } from '../components/LessonBadges';
import { LessonProgressCard } from '../components/LessonProgressCard';
import { LessonVideo, type LessonVideoHandle } from '../components/LessonVideo';
import { StepList } from '../components/StepList';
import { UnlockProgress } from '../components/UnlockProgress';
import { useLesson, useRecommendedLesson } from '../queries/useLessons';

export function LessonScreen() {
  const { lessonId } = useLocalSearchParams<{ lessonId: string }>();
  const lessonQuery = useLesson(lessonId);
  const isSouthpaw = useProfile().data?.stance === 'southpaw';
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const videoRef = useRef<LessonVideoHandle>(null);

  function showCriterionInVideo(criterionId: string) {
    videoRef.current?.seekToCriterion(criterionId);
    scrollRef.current?.scrollTo({ y: 0, animated: !isMotionReduced });
  }

  return (
    <StackScreenLayout
      title={lessonQuery.data?.title ?? 'Lesson'}
      scrollRef={scrollRef}
      media={
        lessonQuery.data && <LessonVideo ref={videoRef} lesson={lessonQuery.data} isMirrored={isSouthpaw} />
      }
      footer={lessonQuery.data && <LessonActions lesson={lessonQuery.data} />}
    >
      <QueryContent query={lessonQuery} skeleton={<Skeleton blockHeights={[300]} />}>
        {(lesson) => (
          <>
            <LessonBadges lesson={lesson} />
            <Text>{lesson.introduction}</Text>
            {lesson.safetyNote && <Notice icon={TriangleAlert} message={lesson.safetyNote} />}
            {lesson.progress.attempts > 0 && <LessonProgressCard lesson={lesson} />}
            <SectionHeader title="What coaches look for" />
            <CriterionList criteria={lesson.criteria} onCriterionPress={showCriterionInVideo} />
            <SectionHeader title="Step by step" />
            <StepList steps={lesson.steps} />
          </>
        )}
      </QueryContent>
    </StackScreenLayout>
  );
}

function LessonActions({ lesson }: { lesson: Lesson }) {
  const recommendedLesson = useRecommendedLesson();
  if (lesson.status !== 'locked') {
    return (
      <Button label="Try it" icon={Video} onPress={() => router.navigate(`/lesson/${lesson.id}/capture`)} />
    );
  }
  return (
    <>
      <UnlockProgress lesson={lesson} />
      {recommendedLesson && (
        <Button
          label={`Earn XP: ${recommendedLesson.title}`}
          variant="secondary"
          onPress={() => router.replace(`/lesson/${recommendedLesson.id}`)}
        />
      )}
    </>
  );
}
