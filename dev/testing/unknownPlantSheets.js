import { identifyTypedPlant } from '@sedgeline/domain/forms/plants/plantIdentities.js';
import { createUplandAnswers, createWetlandAnswers } from '../sampleAnswers.js';
import { addDatasheet, addProject, addSamplePoint } from './sampleRecords.js';

const SEDGE_ANSWERS = {
  'plant:9': { ...identifyTypedPlant('Carex sp. 1', []), sortIndex: 9, stratum: 'herb', coverPercent: 20 },
};

/**
 * Creates a project with "Carex sp. 1" on three sheets: as the only plant of the draft SP-1, in the wetland draft SP-2,
 * and in the complete upland sheet SP-3.
 *
 * @param {object} store
 * @returns {Promise<object[]>} the three datasheets
 */
export async function addUnknownPlantSheets(store) {
  const project = await addProject(store);
  const addSheet = async (label, fields) =>
    addDatasheet(store, await addSamplePoint(store, project, { label }), fields);
  return [
    await addSheet('SP-1', { answers: SEDGE_ANSWERS }),
    await addSheet('SP-2', { answers: { ...createWetlandAnswers(), ...SEDGE_ANSWERS } }),
    await addSheet('SP-3', { answers: { ...createUplandAnswers(), ...SEDGE_ANSWERS }, status: 'complete' }),
  ];
}
