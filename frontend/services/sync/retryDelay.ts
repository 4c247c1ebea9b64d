import { ApiError } from '../api/apiError';

const FIRST_DELAY_MS = 2_000;
const MAX_DELAY_MS = 5 * 60_000;

/**
 * Doubles with each consecutive failure. The second half is random, so that phones do not return
 * together after an outage. It is never shorter than the server's `Retry-After`.
 */
export function calculateRetryDelayMs(failureCount: number, error: unknown): number {
  const backoffMs = Math.min(FIRST_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  const retryAfterSec = error instanceof ApiError ? (error.retryAfterSec ?? 0) : 0;
  return Math.max(backoffMs * (0.5 + Math.random() / 2), retryAfterSec * 1000);
}
