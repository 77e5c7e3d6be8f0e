import { Redirect, useLocalSearchParams } from 'expo-router';

import { useProfile } from '@/features/account';
import { useLessons } from '@/features/lessons';
import type { Lesson } from '@/infrastructure/http/api.gen';
import { QueryContent } from '@/shared/ui/QueryContent';
import { Skeleton } from '@/shared/ui/Skeleton';

import { CameraStep } from '../components/CameraStep';
import { CaptureLayout } from '../components/CaptureLayout';
import { GuideStep } from '../components/GuideStep';
import { PreviewStep } from '../components/PreviewStep';
import { ProblemStep } from '../components/ProblemStep';
import { useCaptureFlow } from '../hooks/useCaptureFlow';

export function CaptureScreen() {
  const { lessonId } = useLocalSearchParams<{ lessonId: string }>();
  // The list is in the offline cache even when this lesson has never been opened.
  const lessonsQuery = useLessons();
  const lesson = lessonsQuery.data?.find(({ id }) => id === lessonId);
  if (lesson && lesson.status !== 'locked') return <CaptureFlow lesson={lesson} />;

  return (
    <CaptureLayout>
      <QueryContent query={lessonsQuery} skeleton={<Skeleton blockHeights={[290]} rowCount={3} />}>
        {/* The lesson's own screen explains that it is locked or missing. */}
        {() => <Redirect href={`/lesson/${lessonId}`} />}
      </QueryContent>
    </CaptureLayout>
  );
}

function CaptureFlow({ lesson }: { lesson: Lesson }) {
  const stance = useProfile().data?.stance ?? 'orthodox';
  const { step, openSource, showClip, showProblem, showGuide } = useCaptureFlow();

  switch (step.name) {
    case 'guide':
    case 'picking':
      return (
        <GuideStep
          lesson={lesson}
          stance={stance}
          isPicking={step.name === 'picking'}
          onSourceSelect={openSource}
        />
      );
    case 'camera':
      return (
        <CameraStep
          lesson={lesson}
          stance={stance}
          onClip={(clip) => showClip('record', clip)}
          onError={() => showProblem('record', 'source_failed')}
          onClose={showGuide}
        />
      );
    case 'preview':
      return (
        <PreviewStep
          {...step}
          lesson={lesson}
          onRetake={() => openSource(step.source)}
          onDiscard={showGuide}
        />
      );
    case 'problem':
      return <ProblemStep {...step} onSourceSelect={openSource} onBack={showGuide} />;
  }
}
