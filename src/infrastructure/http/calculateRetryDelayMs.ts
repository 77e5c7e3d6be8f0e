const FIRST_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

/** Exponential backoff. Up to half of the delay is random, so phones return to a restarted server spread out. */
export function calculateRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(FIRST_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return delayMs * (1 - Math.random() / 2);
}
