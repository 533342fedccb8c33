/**
 * The stream condition index: sum(weight × score) / sum(weight × 10) over the metrics that apply.
 *
 * It is rounded half up to two decimals before it is classed, so that the number shown and its class always agree.
 */
import { mean, sumBy } from 'es-toolkit';
import { SQUARE_FEET_PER_ACRE } from './units.js';

export const MAX_SCORE = 10;

/** The score of a metric that is left out of both sums. */
export const NOT_APPLICABLE = 'not_applicable';

// floor(100 × dividend / divisor + 1/2) over one denominator: in floating point, 0.695 × 100 is just under 69.5.
function divideToHundredths(dividend, divisor) {
  return Math.floor((200 * dividend + divisor) / (2 * divisor)) / 100;
}

/**
 * @param {Array<{weight: number, score: number|string|null}>} scores - integer weights; a score is an integer from 0 to
 *   10, NOT_APPLICABLE, or null while it is blank
 * @param {Array<{label: string, minIndex: number}>} conditionClasses - the best first
 * @returns {{points: number, possiblePoints: number, blankCount: number, conditionIndex: ?number,
 *   conditionClass: ?string}} there is no index while a score is blank, or when no metric applies
 */
export function calculateStreamCondition(scores, conditionClasses) {
  const applicableScores = scores.filter(({ score }) => score !== NOT_APPLICABLE);
  const blankCount = applicableScores.filter(({ score }) => score === null).length;
  const points = sumBy(applicableScores, ({ weight, score }) => weight * (score ?? 0));
  const possiblePoints = sumBy(applicableScores, ({ weight }) => weight * MAX_SCORE);

  const totals = { points, possiblePoints, blankCount };
  if (blankCount > 0 || possiblePoints === 0) return { ...totals, conditionIndex: null, conditionClass: null };

  const conditionIndex = divideToHundredths(points, possiblePoints);
  const conditionClass = conditionClasses.find(({ minIndex }) => conditionIndex >= minIndex).label;
  return { ...totals, conditionIndex, conditionClass };
}

/**
 * @param {{widthsFt: number[], depthsFt: number[], lengthFt: ?number}} readings - at the ordinary high water mark
 * @returns {{meanWidthFt: ?number, meanDepthFt: ?number, areaAcres: ?number}} null without the readings that it needs
 */
export function calculateChannelSize({ widthsFt, depthsFt, lengthFt }) {
  const meanWidthFt = widthsFt.length > 0 ? mean(widthsFt) : null;
  return {
    meanWidthFt,
    meanDepthFt: depthsFt.length > 0 ? mean(depthsFt) : null,
    areaAcres: meanWidthFt !== null && lengthFt !== null ? (meanWidthFt * lengthFt) / SQUARE_FEET_PER_ACRE : null,
  };
}
