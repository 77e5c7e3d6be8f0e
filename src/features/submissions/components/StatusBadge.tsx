import Ban from 'lucide-react-native/icons/ban';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import ScanLine from 'lucide-react-native/icons/scan-line';

import { Badge } from '@/shared/ui/Badge';

import { describeFailure } from '../domain/describeFailure';
import type { LiveSubmission } from '../domain/submissionSummary';
import { getUploadPercentage } from '../domain/upload';

/** The state of a submission without a verdict. */
export function StatusBadge({ submission }: { submission: LiveSubmission }) {
  const { status, upload } = submission;
  switch (status) {
    case 'draft':
      return <Badge icon={CloudUpload} label="Draft" />;
    case 'uploading':
      return <Badge tone="gold" label={upload ? `Uploading ${getUploadPercentage(upload)}%` : 'Uploading'} />;
    case 'queued':
    case 'analysing':
      return <Badge tone="gold" icon={ScanLine} label="Analysing" />;
    case 'failed':
      return <Badge tone="red" icon={CircleAlert} label={describeFailure(submission).label} />;
    case 'cancelled':
      return <Badge icon={Ban} label="Cancelled" />;
    case 'done':
      return null;
  }
}
