/** Names of the Corps regional supplements, by region code. */
export const REGION_NAMES = {
  AGCP: 'Atlantic and Gulf Coastal Plain',
  AK: 'Alaska',
  AW: 'Arid West',
  CB: 'Caribbean Islands',
  EMP: 'Eastern Mountains and Piedmont',
  GP: 'Great Plains',
  HI: 'Hawaii and Pacific Islands',
  MW: 'Midwest',
  NCNE: 'Northcentral and Northeast',
  WMVC: 'Western Mountains, Valleys, and Coast',
};

export const REGION_CODES = Object.keys(REGION_NAMES);

/** Land resource regions (LRRs) by Corps region. A `main` LRR lies mostly in it, and a `partial` one mostly outside. */
export const REGION_LRRS = {
  AGCP: { main: ['O', 'P', 'T', 'U'], partial: ['S'] },
  AK: { main: ['W', 'X', 'Y'], partial: [] },
  AW: { main: ['B', 'C', 'D'], partial: ['E', 'G'] },
  CB: { main: ['Z'], partial: [] },
  EMP: { main: ['N', 'S'], partial: ['P'] },
  GP: { main: ['F', 'G', 'H', 'I', 'J'], partial: ['D', 'E'] },
  HI: { main: ['V', 'Q'], partial: [] },
  MW: { main: ['M'], partial: [] },
  NCNE: { main: ['K', 'L', 'R'], partial: ['S'] },
  WMVC: { main: ['A', 'E'], partial: ['B', 'C', 'D', 'G'] },
};

/**
 * @param {string} region - region code
 * @returns {string[]} LRR letters, the main ones first; empty for an unknown region
 */
export function listRegionLrrs(region) {
  const lrrs = REGION_LRRS[region];
  return lrrs ? [...lrrs.main, ...lrrs.partial] : [];
}
