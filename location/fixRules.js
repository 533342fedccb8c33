/** Decides whether a fix may be stored as a sample point or a flag. */

export const MAX_FIX_AGE_MS = 5000;
export const MAX_ACCURACY_M = 30;
/** Time from a receiver's last sentence until the phone's position replaces it. */
export const FALLBACK_DELAY_MS = 10_000;

const SOURCE_FIELDS = ['fixSource', 'mocked', 'horizontalDatum'];

/**
 * @param {object|null} fix
 * @param {{accuracyTargetM?: number|null}} [project]
 * @returns {'stale'|'rejected'|'missesTarget'|'accepted'} `stale` is never stored, `rejected` needs an override reason
 *   and `missesTarget` needs a confirmation
 */
export function assessFix(fix, project) {
  if (!fix || Date.now() - Date.parse(fix.capturedAt) > MAX_FIX_AGE_MS) return 'stale';
  return assessAccuracy(fix.accuracyM, project?.accuracyTargetM);
}

/**
 * @param {number|null} accuracyM - null is rejected, because nothing shows that the fix is within the limit
 * @param {number|null} [accuracyTargetM] - the project's target
 * @returns {'rejected'|'missesTarget'|'accepted'}
 */
export function assessAccuracy(accuracyM, accuracyTargetM) {
  if (accuracyM === null || accuracyM > MAX_ACCURACY_M) return 'rejected';
  return accuracyTargetM && accuracyM > accuracyTargetM ? 'missesTarget' : 'accepted';
}

/**
 * Positions from different devices or datums are offset by meters, so they must not be averaged or joined silently.
 *
 * @param {object} firstFix
 * @param {object} secondFix
 * @returns {boolean}
 */
export function isSameSource(firstFix, secondFix) {
  return SOURCE_FIELDS.every((field) => firstFix[field] === secondFix[field]);
}
