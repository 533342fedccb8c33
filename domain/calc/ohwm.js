/** The ordinary high water mark (OHWM) rests on the weight of evidence, so its indicators are counted but not scored. */

/** Where an indicator lies relative to the mark. */
export const INDICATOR_POSITIONS = ['below', 'at', 'above'];

/**
 * @param {Array<{id: string, parentId?: string, position: ?string}>} selections - the checked indicators and sub-items
 * @returns {{indicatorCount: number, hasIndicatorAtMark: boolean}} an indicator and its sub-items count as one
 */
export function summarizeOhwmEvidence(selections) {
  return {
    indicatorCount: new Set(selections.map(({ id, parentId }) => parentId ?? id)).size,
    hasIndicatorAtMark: selections.some(({ position }) => position === 'at'),
  };
}
