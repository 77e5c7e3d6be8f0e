import { formatMegabytes } from '@/features/submissions';
import type { Clip } from '@/infrastructure/device/device';
import { Badge } from '@/shared/ui/Badge';
import type { Tone } from '@/shared/ui/tones';

export function ClipFacts({ clip, tone }: { clip: Clip; tone: Tone }) {
  return (
    <Badge tone={tone} label={`${clip.durationSec.toFixed(1)} s · ${formatMegabytes(clip.sizeBytes)} MB`} />
  );
}
