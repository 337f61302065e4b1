const INITIAL_DELAY_MS = 2_000;
export const MAX_BACKOFF_DELAY_MS = 60_000;

/**
 * Doubles with each of `failureCount` consecutive failures. The jitter keeps
 * clients from returning all at once after an outage.
 */
export function getBackoffDelayMs(failureCount: number): number {
  const delayMs = Math.min(
    INITIAL_DELAY_MS * 2 ** (failureCount - 1),
    MAX_BACKOFF_DELAY_MS,
  );
  return delayMs * (0.75 + Math.random() * 0.25);
}
