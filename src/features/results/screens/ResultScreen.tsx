import { router } from 'expo-router';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';

import { StackScreenLayout } from '@/navigation/StackScreenLayout';
import { Button } from '@/shared/ui/Button';
import { ButtonRow } from '@/shared/ui/ButtonRow';

import { CriterionList } from '../components/CriterionList';
import { GrowthCard } from '../components/GrowthCard';
import { LevelCelebration } from '../components/LevelCelebration';
import { XP_BAR_DELAY_MS } from '../components/revealTimes';
import { SubmissionFallback } from '../components/SubmissionFallback';
import { TipCard } from '../components/TipCard';
import { VerdictBanner } from '../components/VerdictBanner';
import { useScoredSubmission } from '../queries/useScoredSubmission';

/** A Pass leads with what it earned, and a Fail with what to fix. */
export function ResultScreen() {
  const { query, submission } = useScoredSubmission();
  if (!submission) return <SubmissionFallback title="Result" query={query} />;

  const { id, lessonId, result } = submission;
  const isPass = result.verdict === 'pass';
  const openMoment = (criterionId: string) =>
    router.navigate({ pathname: `/submission/${id}`, params: { criterionId } });

  return (
    <StackScreenLayout
      hero={<VerdictBanner submission={submission} />}
      heroColor={isPass ? 'passBanner' : 'failBanner'}
      footer={<ResultActions lessonId={lessonId} isPass={isPass} />}
    >
      {isPass && <GrowthCard title="Your fighter grew" result={result} barDelayMs={XP_BAR_DELAY_MS} />}
      <TipCard submission={submission} onSelect={openMoment} />
      <CriterionList criteria={result.criterionResults} isStaggered onSelect={openMoment} />
      {!isPass && <GrowthCard title="Every rep counts" result={result} barDelayMs={XP_BAR_DELAY_MS} />}
      <LevelCelebration submission={submission} />
    </StackScreenLayout>
  );
}

function ResultActions({ lessonId, isPass }: { lessonId: string; isPass: boolean }) {
  const done = { label: 'Done', onPress: () => router.dismissTo('/') };
  const retry = {
    label: 'Retry',
    icon: RotateCcw,
    onPress: () => router.replace(`/lesson/${lessonId}/capture`),
  };
  return (
    <ButtonRow>
      <Button variant="secondary" {...(isPass ? retry : done)} />
      <Button {...(isPass ? done : retry)} />
    </ButtonRow>
  );
}
