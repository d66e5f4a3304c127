const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

/** Returns the exponential delay before a retry. `retryCount` is 0 for the first retry. */
export function getBackoffDelayMs(retryCount: number): number {
  return Math.min(INITIAL_DELAY_MS * 2 ** retryCount, MAX_DELAY_MS);
}
