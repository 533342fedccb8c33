import { WESTERN_STRATA } from '../strata.js';

export const WMVC = {
  region: 'WMVC',
  supplementReport: 'ERDC/EL TR-10-3',
  sectionOrder: ['vegetation', 'soil', 'hydrology'],
  strata: WESTERN_STRATA,
  canMergeSparseStrata: true,
  groundCoverFields: [{ id: 'bareGroundPercent', label: 'Bare ground in herb stratum' }],
  vegetationIndicators: [
    'rapidTest',
    'dominanceTest',
    'prevalenceIndex',
    'adaptations',
    'nonVascularPlants',
    'problematicVegetation',
  ],
  primaryHydrology: [
    'A1 A2 A3 B1 B2 B3 B4 B5 B6 B7 B8',
    { code: 'B9', excludedMlra: ['1', '2', '4A', '4B'] },
    'B11',
    { code: 'B13', name: 'Aquatic Invertebrates' },
    'C1 C3 C4 C6',
    { code: 'D1', lrr: ['A'] },
  ],
  secondaryHydrology: [
    { code: 'B9', mlra: ['1', '2', '4A', '4B'] },
    'B10 C2 C9 D2 D3 D5',
    { code: 'D6', lrr: ['A'] },
    'D7',
  ],
  hydricSoil: [
    'A1 A2 A3 A4',
    { code: 'A9', lrr: ['D', 'G'] },
    'A11 A12 A18 S1 S4 S5 S6',
    { code: 'F1', excludedMlra: ['1'] },
    'F2 F3 F6 F7 F8',
  ],
  problematicSoil: ['A10', { code: 'F12', lrr: ['D'] }, 'F21 F22'],
};
