import { FOUR_STRATA } from '../strata.js';

export const NCNE = {
  region: 'NCNE',
  supplementReport: 'ERDC/EL TR-12-1',
  formEdition: 'ENG Form 6116-8, SEP 2024',
  sectionOrder: ['hydrology', 'vegetation', 'soil'],
  strata: FOUR_STRATA,
  vegetationIndicators: ['rapidTest', 'dominanceTest', 'prevalenceIndex', 'adaptations', 'problematicVegetation'],
  primaryHydrology: ['A1 A2 A3 B1 B2 B3 B4 B5 B7 B8 B9 B13 B15 C1 C3 C4 C6 C7'],
  secondaryHydrology: ['B6 B10 B16 C2 C8 C9 D1 D2 D3 D4 D5'],
  hydricSoil: [
    'A1 A2 A3 A4 A5 A11 A12 A18',
    { code: 'A17', mlra: ['144A', '145', '149B'] },
    'S1 S4 S5 S6 S7',
    { code: 'S8', lrr: ['R'], mlra: ['149B'] },
    { code: 'S9', lrr: ['R'], mlra: ['149B'] },
    { code: 'S11', lrr: ['K', 'L'] },
    { code: 'F1', lrr: ['K', 'L'] },
    'F2 F3 F6 F7 F8',
    { code: 'F10', lrr: ['K', 'L'] },
    { code: 'F21', mlra: ['145'] },
  ],
  problematicSoil: [
    { code: 'A10', lrr: ['K', 'L'], mlra: ['149B'] },
    { code: 'S3', lrr: ['K', 'L', 'R'] },
    { code: 'S8', lrr: ['K', 'L'] },
    { code: 'S9', lrr: ['K', 'L'] },
    { code: 'F12', lrr: ['K', 'L', 'R'] },
    { code: 'F19', mlra: ['149B'] },
    { code: 'F21', excludedMlra: ['145'] },
    'F22',
  ],
};
