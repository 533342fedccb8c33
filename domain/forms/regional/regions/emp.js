import { FOUR_STRATA } from '../strata.js';

export const EMP = {
  region: 'EMP',
  supplementReport: 'ERDC/EL TR-12-9',
  sectionOrder: ['hydrology', 'vegetation', 'soil'],
  strata: FOUR_STRATA,
  offersFiveStrata: true,
  vegetationIndicators: ['rapidTest', 'dominanceTest', 'prevalenceIndex', 'adaptations', 'problematicVegetation'],
  primaryHydrology: ['A1 A2 A3 B1 B2 B3 B4 B5 B7 B9 B13 B14 C1 C3 C4 C6 C7'],
  secondaryHydrology: ['B6 B8 B10 B16 C2 C8 C9 D1 D2 D3 D4 D5'],
  hydricSoil: [
    'A1 A2 A3 A4 A5',
    { code: 'A10', lrr: ['N'] },
    'A11 A12 A18',
    { code: 'S1', lrr: ['N'], mlra: ['147', '148'] },
    'S4 S5 S6 S7',
    { code: 'S8', mlra: ['147', '148'] },
    { code: 'S9', mlra: ['147', '148'] },
    'F2 F3 F6 F7 F8',
    { code: 'F12', lrr: ['N'], mlra: ['136'] },
    { code: 'F13', mlra: ['136', '122'] },
    { code: 'F19', mlra: ['148'] },
    { code: 'F21', mlra: ['127', '147', '148'] },
  ],
  problematicSoil: [
    { code: 'A10', mlra: ['147'] },
    { code: 'A16', mlra: ['147', '148'] },
    { code: 'F19', mlra: ['136', '147'] },
    { code: 'F21', excludedMlra: ['127', '147', '148'] },
    'F22',
  ],
};
