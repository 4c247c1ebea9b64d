import type { LocationFix } from './models';
import { isAccurateFix } from './trackFilter';

const MAX_FIX_AGE_MS = 10_000;
const MAX_STRONG_ACCURACY_M = 15;

/** Only `fair` and `strong` fixes are recorded. */
export type GpsSignal = 'searching' | 'weak' | 'fair' | 'strong';

export function getGpsSignal(fix: LocationFix | null, nowMs: number): GpsSignal {
  if (!fix || nowMs - fix.timestampMs > MAX_FIX_AGE_MS) return 'searching';
  if (!isAccurateFix(fix)) return 'weak';
  return fix.accuracyM <= MAX_STRONG_ACCURACY_M ? 'strong' : 'fair';
}

export function isSignalUsable(signal: GpsSignal): boolean {
  return signal === 'fair' || signal === 'strong';
}
