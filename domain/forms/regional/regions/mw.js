import { FOUR_STRATA } from '../strata.js';

export const MW = {
  region: 'MW',
  supplementReport: 'ERDC/EL TR-10-16',
  sectionOrder: ['vegetation', 'soil', 'hydrology'],
  strata: FOUR_STRATA,
  vegetationIndicators: ['rapidTest', 'dominanceTest', 'prevalenceIndex', 'adaptations', 'problematicVegetation'],
  primaryHydrology: ['A1 A2 A3 B1 B2 B3 B4 B5 B7 B8 B9 B13 B14 C1 C3 C4 C6 C7 D9'],
  secondaryHydrology: ['B6 B10 C2 C8 C9 D1 D2 D5'],
  hydricSoil: ['A1 A2 A3 A4 A5 A10 A11 A12 A18 S1 S3 S4 S5 S6 S7 F1 F2 F3 F6 F7 F8'],
  problematicSoil: ['A16 F12 F21 F22'],
};
