/** Reads and replaces a project's unknown plants through the record store. */
import { findPlantTable } from '@sedgeline/domain/forms/plants/plantRatings.js';
import { listUnknownPlants, planPlantReplacement } from '@sedgeline/domain/forms/plants/unknownPlants.js';
import { getTemplate } from '@sedgeline/domain/forms/registry.js';
import { sortByLabel } from '@sedgeline/domain/labels.js';
import { flattenFields } from '@sedgeline/domain/records/changes.js';
import { keyBy } from 'es-toolkit';
import { readSavedStatuses } from '../../db/savedStatuses.js';
import { ratePlant } from '../../reference/ratePlant.js';

/**
 * @param {object} store
 * @param {string} projectId
 * @returns {Promise<Array<{name: string, sheets: object[]}>>} each sheet has its `pointLabel` and `template`
 */
export async function readUnknownPlants(store, projectId) {
  const pointsById = keyBy(await store.listRecords('samplePoint', { projectId }), (point) => point.id);
  const datasheets = await store.listRecords('datasheet', { projectId });
  const sheets = datasheets
    .filter((sheet) => sheet.samplePointId in pointsById)
    .map((sheet) => ({
      ...sheet,
      pointLabel: pointsById[sheet.samplePointId].label,
      template: getTemplate(sheet.templateVersion),
    }));
  return listUnknownPlants(sortByLabel(sheets, (sheet) => sheet.pointLabel));
}

async function planSheet(store, sheet, { unknownName, plant }) {
  const plantTable = sheet.template && findPlantTable(sheet.template);
  const isEditable = sheet.status === 'draft' && plantTable !== null;
  if (!isEditable || !plant) return { sheet, isEditable };

  const identity = await ratePlant(plantTable, plant, await readSavedStatuses(store, plantTable.statusList));
  return { sheet, isEditable, identity, ...planPlantReplacement(sheet, unknownName, identity) };
}

/**
 * @param {object} store
 * @param {{projectId: string, unknownName: string, plant: ?object}} replacement - `plant` is the identified species
 * @returns {Promise<object[]>} `{ sheet, isEditable }` for each sheet that has `unknownName`. Only a draft is editable.
 *   With a `plant`, a draft also has its `identity` on that sheet, `answerChanges` and `verdictChanges`.
 */
export async function planReplacement(store, replacement) {
  const unknownPlants = await readUnknownPlants(store, replacement.projectId);
  const sheets = unknownPlants.find(({ name }) => name === replacement.unknownName)?.sheets ?? [];
  return Promise.all(sheets.map((sheet) => planSheet(store, sheet, replacement)));
}

/**
 * Replaces the plant in one transaction, which plans again so that a sheet completed since the preview is skipped.
 *
 * @param {object} recordStore
 * @param {object} replacement - as for planReplacement
 * @param {string[]} datasheetIds - the sheets that the user approved
 * @returns {Promise<number>} how many sheets changed
 */
export function replacePlant(recordStore, replacement, datasheetIds) {
  const approvedIds = new Set(datasheetIds);

  return recordStore.runTransaction(async (store) => {
    const plans = await planReplacement(store, replacement);
    const approvedPlans = plans.filter(({ sheet, isEditable }) => isEditable && approvedIds.has(sheet.id));
    for (const { sheet, answerChanges } of approvedPlans) {
      await store.updateRecord('datasheet', sheet.id, flattenFields({ answers: answerChanges }));
    }
    return approvedPlans.length;
  });
}
