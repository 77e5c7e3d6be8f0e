import type { Verdict } from '@/infrastructure/http/api.gen';
import { Badge } from '@/shared/ui/Badge';

export const VERDICT_LABELS: Record<Verdict, string> = { pass: 'Pass', fail: 'Fail' };

export function VerdictBadge({ verdict }: { verdict: Verdict }) {
  return <Badge label={VERDICT_LABELS[verdict]} tone={verdict === 'pass' ? 'green' : 'red'} />;
}
