import { FOUR_STRATA } from '../strata.js';

export const HI = {
  region: 'HI',
  supplementReport: 'ERDC/EL TR-12-5',
  sectionOrder: ['vegetation', 'soil', 'hydrology'],
  strata: FOUR_STRATA,
  countyLabel: 'City',
  placeFields: [
    { id: 'island', label: 'Island' },
    { id: 'parcel', label: 'TMK/Parcel' },
  ],
  hasSamplingTime: true,
  vegetationIndicators: ['rapidTest', 'dominanceTest', 'prevalenceIndex', 'problematicVegetation'],
  primaryHydrology: [
    'A1 A2 A3 B1 B2 B3 B4 B5 B7 B9 B13 B17 C1 C3 C4 C6 C7',
    { code: 'C10', states: ['GU', 'MP', 'AS'] },
  ],
  secondaryHydrology: ['B6 B8 B10 C2 C5 D1 D2 D3 D5'],
  hydricSoil: ['A1 A2 A3 A4 A8 A11 A12 A18 S1 S4 S5', { code: 'S6', lrr: ['Q'] }, 'S7 F2 F3 F6 F7 F8'],
  problematicSoil: ['A5 S1 F21 F22'],
};
