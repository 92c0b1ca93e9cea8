const FIRST_RETRY_DELAY_MS = 30_000;
const SECOND_RETRY_DELAY_MS = 2 * 60_000;
const LATER_RETRY_DELAY_MS = 10 * 60_000;

/** Returns the delay that follows consecutive failure number `failureCount`, counted from 1. */
export function getRetryDelayMs(failureCount: number): number {
  if (failureCount === 1) {
    return FIRST_RETRY_DELAY_MS;
  }
  return failureCount === 2 ? SECOND_RETRY_DELAY_MS : LATER_RETRY_DELAY_MS;
}
