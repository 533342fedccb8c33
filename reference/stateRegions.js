// Which Corps region a state, land resource region (LRR) or major land resource area (MLRA) belongs to.
// Region boundaries are transitional, so every result is a suggestion that the delineator can change.
import { REGION_LRRS } from '@sedgeline/domain/regions.js';

/** The regions of each state, largest share first. */
const STATE_REGIONS = {
  AK: ['AK'],
  AL: ['AGCP', 'EMP'],
  AR: ['AGCP', 'EMP'],
  AS: ['HI'],
  AZ: ['AW', 'WMVC'],
  CA: ['AW', 'WMVC'],
  CO: ['WMVC', 'GP', 'AW'],
  CT: ['NCNE'],
  DC: ['AGCP', 'EMP'],
  DE: ['AGCP', 'EMP'],
  FL: ['AGCP'],
  GA: ['AGCP', 'EMP'],
  GU: ['HI'],
  HI: ['HI'],
  IA: ['MW'],
  ID: ['AW', 'WMVC'],
  IL: ['MW', 'NCNE', 'EMP', 'AGCP'],
  IN: ['MW', 'EMP', 'NCNE'],
  KS: ['GP', 'MW', 'EMP'],
  KY: ['EMP', 'AGCP', 'MW'],
  LA: ['AGCP'],
  MA: ['NCNE'],
  MD: ['AGCP', 'EMP'],
  ME: ['NCNE'],
  MI: ['NCNE', 'MW'],
  MN: ['NCNE', 'MW', 'GP'],
  MO: ['MW', 'EMP', 'AGCP'],
  MP: ['HI'],
  MS: ['AGCP'],
  MT: ['GP', 'WMVC', 'AW'],
  NC: ['EMP', 'AGCP'],
  ND: ['GP', 'MW'],
  NE: ['GP', 'MW'],
  NH: ['NCNE'],
  NJ: ['AGCP', 'NCNE', 'EMP'],
  NM: ['AW', 'GP', 'WMVC'],
  NV: ['AW', 'WMVC'],
  NY: ['NCNE', 'EMP'],
  OH: ['MW', 'EMP', 'NCNE'],
  OK: ['GP', 'EMP', 'MW', 'AGCP'],
  OR: ['WMVC', 'AW'],
  PA: ['EMP', 'NCNE', 'AGCP'],
  PR: ['CB'],
  RI: ['NCNE'],
  SC: ['AGCP', 'EMP'],
  SD: ['GP', 'MW', 'WMVC'],
  TN: ['EMP', 'AGCP'],
  TX: ['GP', 'AGCP', 'AW'],
  UT: ['AW', 'WMVC'],
  VA: ['EMP', 'AGCP'],
  VI: ['CB'],
  VT: ['NCNE'],
  WA: ['WMVC', 'AW'],
  WI: ['NCNE', 'MW'],
  WV: ['EMP'],
  WY: ['AW', 'WMVC', 'GP'],
};

/** MLRAs outside the region of their LRR. MLRA 39 is split about evenly between WMVC and AW. */
const MLRA_REGIONS = {
  '22A': 'WMVC',
  '22B': 'WMVC',
  39: null,
  '42C': 'GP',
  62: 'WMVC',
  '70B': 'AW',
  136: 'EMP',
  '149A': 'AGCP',
  '149B': 'NCNE',
};

/**
 * @param {string} state - postal code
 * @returns {string[]} region codes, largest share first; empty for an unknown state
 */
export function listStateRegions(state) {
  return STATE_REGIONS[state] ?? [];
}

/**
 * @param {{lrr: string, mlra: string}} area - such as LRR "S" and MLRA "149B"
 * @returns {string|null} region code, or null when the MLRA does not determine it
 */
export function getMlraRegion({ lrr, mlra }) {
  if (mlra in MLRA_REGIONS) return MLRA_REGIONS[mlra];
  return Object.keys(REGION_LRRS).find((region) => REGION_LRRS[region].main.includes(lrr)) ?? null;
}
