import { ALASKA_STRATA } from '../strata.js';

export const AK = {
  region: 'AK',
  supplementReport: 'ERDC/EL TR-07-24',
  sectionOrder: ['vegetation', 'soil', 'hydrology'],
  strata: ALASKA_STRATA,
  canMergeSparseStrata: true,
  countyLabel: 'Borough/City',
  localityFields: [{ id: 'subregionName', label: 'Subregion' }],
  groundCoverFields: [
    { id: 'bareGroundPercent', label: 'Bare ground' },
    { id: 'wetlandBryophytePercent', label: 'Cover of wetland bryophytes' },
    { id: 'bryophytePercent', label: 'Total cover of bryophytes' },
  ],
  problematicSoilNeedsPrimaryHydrology: true,
  vegetationIndicators: ['dominanceTest', 'prevalenceIndex', 'adaptations', 'problematicVegetation'],
  primaryHydrology: ['A1', 'A2', 'A3', 'B1', 'B2', 'B3', 'B4', 'B5', 'B6', 'B7', 'B8', 'B15', 'C1', 'C2'],
  secondaryHydrology: ['B9', 'B10', 'C3', 'C4', 'C5', 'D1', 'D2', 'D3', 'D4', 'D5'],
  hydricSoil: [{ code: 'A1', name: 'Histosol or Histel' }, 'A2', 'A3', 'A4', 'A12', 'A13', 'A14', 'A15', 'A18'],
  problematicSoil: [
    'A11',
    'F3',
    'F6',
    'F7',
    'F8',
    'F21',
    'F22',
    'TA4',
    'TA5',
    { id: 'problematicAlaskaRedox', name: 'Alaska Redox With 2.5Y Hue' },
    { id: 'problematicAlaskaGleyed', name: 'Alaska Gleyed Without Hue 5Y or Redder Underlying Layer' },
  ],
};
