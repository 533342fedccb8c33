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
