import type { Clip } from '@/infrastructure/device/device';
import { useDevice } from '@/infrastructure/device/DeviceContext';
import type { SubmissionSource } from '@/infrastructure/http/api.gen';
import { StateMessage } from '@/shared/ui/StateMessage';
import { useAnnouncement } from '@/shared/ui/useAnnouncement';

import { CaptureLayout } from './CaptureLayout';
import { ClipFacts } from './ClipFacts';
import { SourceButtons } from './SourceButtons';
import { type CaptureProblem, describeProblem } from '../domain/captureProblem';
import { useBackOverride } from '../hooks/useBackOverride';

interface ProblemStepProps {
  problem: CaptureProblem;
  source: SubmissionSource;
  /** The clip that broke a limit. */
  clip?: Clip;
  onSourceSelect: (source: SubmissionSource) => void;
  onBack: () => void;
}

export function ProblemStep({ problem, source, clip, onSourceSelect, onBack }: ProblemStepProps) {
  const { openSettings } = useDevice();
  const description = describeProblem(problem, source);
  const needsSettings = problem === 'permission_denied';
  useAnnouncement(description.title);
  useBackOverride(onBack);

  return (
    <CaptureLayout
      footer={<SourceButtons primarySource={needsSettings ? null : source} onSelect={onSourceSelect} />}
    >
      <StateMessage
        {...description}
        action={needsSettings ? { label: 'Open settings', onPress: openSettings } : undefined}
      >
        {clip && <ClipFacts clip={clip} tone="red" />}
      </StateMessage>
    </CaptureLayout>
  );
}
