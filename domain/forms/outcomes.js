/** An outcome, `{ label, tone }`, summarizes a sheet's results for lists and the map. */

const WETLAND_OUTCOME = { label: 'Wetland', tone: 'positive' };
export const UPLAND_OUTCOME = { label: 'Upland', tone: 'negative' };
export const UNDETERMINED_OUTCOME = { label: 'Undetermined', tone: 'undetermined' };

/**
 * @param {boolean|null} isWetland
 * @returns {{label: string, tone: string}}
 */
export function describeWetlandOutcome(isWetland) {
  if (isWetland === null) return UNDETERMINED_OUTCOME;
  return isWetland ? WETLAND_OUTCOME : UPLAND_OUTCOME;
}
