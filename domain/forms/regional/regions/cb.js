import { FOUR_STRATA } from '../strata.js';

export const CB = {
  region: 'CB',
  supplementReport: 'ERDC/EL TR-11-4',
  sectionOrder: ['vegetation', 'soil', 'hydrology'],
  strata: FOUR_STRATA,
  countyLabel: 'Municipality/Town',
  placeFields: [{ id: 'wardEstate', label: 'Ward/Estate' }],
  vegetationIndicators: ['rapidTest', 'dominanceTest', 'prevalenceIndex', 'problematicVegetation'],
  primaryHydrology: ['A1 A2 A3 B1 B2 B3 B4 B5 B7 B9 B13 C1 C3 C4 C6 C7 C10'],
  secondaryHydrology: ['B6 B8 B10 C2 C9 D2 D3 D5'],
  hydricSoil: ['A1 A2 A3 A4 A6 A7 A8 A11 A12 A18 S4 S5 S6 S7 F2 F3 F6 F7 F8'],
  problematicSoil: ['A5 F21 F22'],
};
