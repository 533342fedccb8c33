/**
 * The wetland determination: vegetation AND soil AND hydrology. A verdict is true, false, or null while unanswered.
 *
 * Some indicators are conditional. The prevalence index, morphological adaptations and problematic vegetation need
 * hydric soil and hydrology; problematic soil indicators need vegetation and hydrology. A factor that is disturbed or
 * problematic is exempt from being needed.
 */

/** What a factor's own section shows, before the other two factors are considered. */
export const EVIDENCE = {
  present: 'present',
  conditional: 'conditional',
  absent: 'absent',
  unanswered: 'unanswered',
};

/** Whether the other two factors allow a conditional indicator. */
export const CONDITION = { met: 'met', pending: 'pending', failed: 'failed', circular: 'circular' };

export const VERDICTS_BY_EVIDENCE = { present: true, absent: false, unanswered: null };
const VERDICTS_BY_CONDITION = { met: true, pending: true, failed: false, circular: null };

const isOverridden = (factor) => typeof factor.override === 'boolean';

function getEffectiveEvidence(factor) {
  if (!isOverridden(factor)) return factor.evidence;
  return factor.override ? EVIDENCE.present : EVIDENCE.absent;
}

function checkCondition(factor, otherFactors) {
  const neededEvidence = otherFactors.filter((other) => !other.isAtypical).map(getEffectiveEvidence);
  if (neededEvidence.includes(EVIDENCE.absent)) return CONDITION.failed;

  const dependsOnOthers = !factor.isAtypical && getEffectiveEvidence(factor) !== EVIDENCE.present;
  if (dependsOnOthers && neededEvidence.includes(EVIDENCE.conditional)) return CONDITION.circular;
  return neededEvidence.includes(EVIDENCE.unanswered) ? CONDITION.pending : CONDITION.met;
}

function resolveVerdict(factor, otherFactors) {
  const condition = checkCondition(factor, otherFactors);
  const calculatedValue =
    factor.evidence === EVIDENCE.conditional ? VERDICTS_BY_CONDITION[condition] : VERDICTS_BY_EVIDENCE[factor.evidence];
  return { value: isOverridden(factor) ? factor.override : calculatedValue, calculatedValue, condition };
}

/**
 * @param {Array<boolean|null>} values - verdicts
 * @returns {boolean|null} false if any is false, true if all are true, otherwise null
 */
export function combineVerdicts(values) {
  if (values.includes(false)) return false;
  return values.includes(null) ? null : true;
}

/**
 * @param {Array<boolean|null>} values - verdicts, of which one is enough
 * @returns {boolean|null} true if any is true, false if all are false, otherwise null
 */
export function combineAlternatives(values) {
  if (values.includes(true)) return true;
  return values.includes(null) ? null : false;
}

/**
 * @param {object} factors - `vegetation`, `soil` and `hydrology`, each `{ evidence, override?, isAtypical? }`;
 *   `isAtypical` means significantly disturbed or naturally problematic
 * @returns {{verdicts: object, isWetland: boolean|null}} each verdict is `{ value, calculatedValue, condition }`
 */
export function determineWetland({ vegetation, soil, hydrology }) {
  const verdicts = {
    vegetation: resolveVerdict(vegetation, [soil, hydrology]),
    soil: resolveVerdict(soil, [vegetation, hydrology]),
    hydrology: resolveVerdict(hydrology, []),
  };
  return { verdicts, isWetland: combineVerdicts(Object.values(verdicts).map((verdict) => verdict.value)) };
}
