import { WESTERN_STRATA } from '../strata.js';

export const AW = {
  region: 'AW',
  supplementReport: 'ERDC/EL TR-08-28',
  formEdition: 'ENG Form 6116-1, SEP 2024',
  sectionOrder: ['vegetation', 'soil', 'hydrology'],
  strata: WESTERN_STRATA,
  canMergeSparseStrata: true,
  groundCoverFields: [
    { id: 'bareGroundPercent', label: 'Bare ground in herb stratum' },
    { id: 'bioticCrustPercent', label: 'Cover of biotic crust' },
  ],
  maxAquitardDepthIn: 12,
  vegetationIndicators: ['dominanceTest', 'prevalenceIndex', 'adaptations', 'problematicVegetation'],
  primaryHydrology: [
    'A1 A2 A3',
    { code: 'B1', setting: 'nonriverine' },
    { code: 'B2', setting: 'nonriverine' },
    { code: 'B3', setting: 'nonriverine' },
    'B6 B7 B9 B11 B12',
    { code: 'B13', name: 'Aquatic Invertebrates' },
    'C1 C3 C4 C6 C7',
  ],
  secondaryHydrology: [
    { code: 'B1', setting: 'riverine' },
    { code: 'B2', setting: 'riverine' },
    { code: 'B3', setting: 'riverine' },
    'B10 C2 C8 C9 D3 D5',
  ],
  hydricSoil: [
    'A1 A2 A3 A4',
    { code: 'A5', lrr: ['C'] },
    { code: 'A9', lrr: ['D'] },
    'A11 A12 A18 S1 S4 S5 S6 F1 F2 F3 F6 F7 F8',
  ],
  problematicSoil: [
    { code: 'A9', lrr: ['C'] },
    { code: 'A10', lrr: ['B'] },
    { code: 'F12', lrr: ['D'] },
    'F18 F21 F22',
  ],
};
