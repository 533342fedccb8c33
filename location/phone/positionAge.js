import { MAX_FIX_AGE_MS } from '../fixRules.js';

const MAX_DELIVERY_JITTER_MS = 2000;

/**
 * A position's timestamp can be satellite time, so on a phone whose clock is wrong every position looks old. A cached
 * position differs in that its offset from the phone's clock keeps growing. An offset that stays constant for
 * MAX_FIX_AGE_MS is therefore a clock error, not an age.
 *
 * @returns {(timestampMs: number) => number} gives the age in milliseconds of each position, in order of arrival
 */
export function createAgeEstimator() {
  let baseline = null;

  return function estimateAgeMs(timestampMs) {
    const nowMs = Date.now();
    const offsetMs = nowMs - timestampMs;
    if (!baseline || Math.abs(offsetMs - baseline.offsetMs) > MAX_DELIVERY_JITTER_MS) {
      baseline = { offsetMs, startMs: nowMs };
    }

    const isOffsetConstant = nowMs - baseline.startMs >= MAX_FIX_AGE_MS;
    return isOffsetConstant ? 0 : Math.abs(offsetMs);
  };
}
