import type { Clip } from '@/infrastructure/device/device';

// The server applies the same limits. The margins around 2–15 s admit a recording that is a few frames off.
const MIN_DURATION_SEC = 1.95;
const MAX_DURATION_SEC = 15.5;
const MAX_SIZE_BYTES = 100 * 2 ** 20;

export type ClipLimitCode = 'clip_too_short' | 'clip_too_long' | 'clip_too_large';

/** Returns the limit that `clip` breaks, or null. */
export function validateClip({ durationSec, sizeBytes }: Clip): ClipLimitCode | null {
  if (durationSec < MIN_DURATION_SEC) return 'clip_too_short';
  if (durationSec > MAX_DURATION_SEC) return 'clip_too_long';
  if (sizeBytes > MAX_SIZE_BYTES) return 'clip_too_large';
  return null;
}
