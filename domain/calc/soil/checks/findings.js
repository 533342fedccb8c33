/**
 * Three-valued logic with explanations. Every requirement of an indicator yields a finding: it passes, it fails, or it
 * is unknown because an observation is missing.
 *
 * @typedef {object} Finding
 * @property {'pass'|'fail'|'unknown'} outcome
 * @property {string} text - user-facing sentences
 * @property {string} [request] - for an unknown, the end of `text` that asks for what is missing
 * @property {{key: string, layerId?: string}} [question] - the site or layer observation that would decide an unknown
 * @property {number} [score] - for a failure, higher when more requirements were met; the highest is reported
 */

export const PASS = { outcome: 'pass', text: '' };

/** Base scores of failures. A higher score means that more of the indicator's requirements were met. */
export const FAILURE_SCORES = {
  matrixPercent: 1,
  horizonType: 2,
  startDepth: 10,
  thickness: 20,
  adjacentSoil: 30,
};

/**
 * @param {string} text
 * @returns {Finding}
 */
export function createPass(text) {
  return { outcome: 'pass', text };
}

/**
 * @param {string} text
 * @param {number} [score] - one of FAILURE_SCORES
 * @returns {Finding}
 */
export function createFailure(text, score = 0) {
  return { outcome: 'fail', text, score };
}

/**
 * @param {string} text - asks for what is missing
 * @param {{key: string, layerId?: string}} [question]
 * @returns {Finding}
 */
export function createUnknown(text, question) {
  return { outcome: 'unknown', text, request: text, question };
}

const joinSentences = (first, second) => (first && second ? `${first} ${second}` : first || second);

/**
 * Logical AND.
 *
 * @param {Finding[]} findings
 * @returns {Finding} the first failure, otherwise the first unknown after the text of the passes before it
 */
export function requireAll(findings) {
  const failureIndex = findings.findIndex((finding) => finding.outcome === 'fail');
  if (failureIndex >= 0) {
    const { text, score } = findings[failureIndex];
    return createFailure(text, score + failureIndex);
  }

  let text = '';
  for (const finding of findings) {
    text = joinSentences(text, finding.text);
    if (finding.outcome === 'unknown') return { ...finding, text };
  }
  return createPass(text);
}

/**
 * Logical OR.
 *
 * @param {Finding[]} findings - at least one
 * @returns {Finding} the first pass, otherwise the first unknown, otherwise the failure with the highest score
 */
export function requireAny(findings) {
  let bestFinding = findings[0];
  for (const finding of findings) {
    if (finding.outcome === 'pass') return finding;
    if (bestFinding.outcome === 'fail' && (finding.outcome === 'unknown' || finding.score > bestFinding.score)) {
      bestFinding = finding;
    }
  }
  return bestFinding;
}
