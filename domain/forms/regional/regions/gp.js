import { WESTERN_STRATA } from '../strata.js';

export const GP = {
  region: 'GP',
  supplementReport: 'ERDC/EL TR-10-1',
  sectionOrder: ['vegetation', 'soil', 'hydrology'],
  strata: WESTERN_STRATA,
  canMergeSparseStrata: true,
  groundCoverFields: [{ id: 'bareGroundPercent', label: 'Bare ground in herb stratum' }],
  vegetationIndicators: ['rapidTest', 'dominanceTest', 'prevalenceIndex', 'adaptations', 'problematicVegetation'],
  primaryHydrology: [
    'A1 A2 A3 B1 B2 B3 B4 B5 B7 B9 B11',
    { code: 'B13', name: 'Aquatic Invertebrates' },
    'C1 C2',
    { code: 'C3', setting: 'where not tilled' },
    'C4 C7',
  ],
  secondaryHydrology: ['B6 B8 B10', { code: 'C3', setting: 'where tilled' }, 'C8 C9 D2 D5', { code: 'D7', lrr: ['F'] }],
  hydricSoil: [
    'A1 A2 A3 A4',
    { code: 'A5', lrr: ['F'] },
    { code: 'A9', lrr: ['F', 'G', 'H'] },
    'A11 A12 A18 S1',
    { code: 'S2', lrr: ['G', 'H'] },
    { code: 'S3', lrr: ['F'] },
    'S4 S5 S6 F1 F2 F3 F6 F7 F8',
    { code: 'F16', mlra: ['72', '73'] },
  ],
  problematicSoil: [
    { code: 'A9', lrr: ['I', 'J'] },
    { code: 'A16', lrr: ['F', 'G', 'H'] },
    { code: 'S7', lrr: ['G'] },
    { code: 'F16', lrr: ['H'], excludedMlra: ['72', '73'] },
    'F18 F21 F22',
  ],
};
