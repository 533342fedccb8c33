/** What the Add a data sheet screen reads and copies. */
import { findPlantTable } from '@sedgeline/domain/forms/plants/plantRatings.js';
import { getTemplate, listFormChoices } from '@sedgeline/domain/forms/registry.js';
import { haveSameRatings } from '@sedgeline/domain/forms/secondSheet.js';
import { FORM_TYPES } from '@sedgeline/domain/records/schemas.js';
import { sortBy } from 'es-toolkit';
import { readSavedStatuses } from '../../db/savedStatuses.js';
import { getDefaultRegion, suggestSite } from '../../location/suggestSite.js';
import { ratePlant } from '../../reference/ratePlant.js';

function findSourceSheet(sheets) {
  const orderedSheets = sortBy(sheets, [({ formType }) => FORM_TYPES.indexOf(formType)]);
  const sheet = orderedSheets.find(({ templateVersion }) => getTemplate(templateVersion));
  return sheet ? { ...sheet, template: getTemplate(sheet.templateVersion) } : null;
}

async function findSite(samplePoint, project, source) {
  const state = samplePoint.state ?? project.state;
  if (source?.template.region) return { state, region: source.template.region };

  const suggestedSite = await suggestSite(samplePoint, project);
  return suggestedSite.state === state ? suggestedSite : { state, region: getDefaultRegion(state, project) };
}

/**
 * @param {object} store - the record store
 * @param {string} samplePointId
 * @returns {Promise<{samplePoint: object, source: ?object, choices: object[]}|null>} `source` is the sheet to copy from,
 *   a wetland sheet if there is one, with its `template`. `choices` are the form types that the point lacks.
 */
export async function readSheetOptions(store, samplePointId) {
  const samplePoint = await store.getRecord('samplePoint', samplePointId);
  if (!samplePoint || samplePoint.deleted) return null;

  const sheets = await store.listRecords('datasheet', { parentId: samplePointId });
  const source = findSourceSheet(sheets);

  const site = await findSite(samplePoint, await store.getRecord('project', samplePoint.projectId), source);
  const choices = listFormChoices(site).filter(({ formType }) => sheets.every((sheet) => sheet.formType !== formType));
  return { samplePoint, source, choices };
}

/**
 * @param {object} store - the record store
 * @param {object} options
 * @param {object} options.source - from readSheetOptions
 * @param {object} options.template - of the new sheet
 * @param {Array<{fieldId: string, row: object, stratumId: string}>} options.plants - with their confirmed strata
 * @returns {Promise<object>} answers; a plant is rated again unless both sheets use the same list
 */
export async function copyPlants(store, { source, template, plants }) {
  const [sourceTable, targetTable] = [source.template, template].map(findPlantTable);
  const savedStatuses = await readSavedStatuses(store, targetTable.statusList);

  const entries = plants.map(async ({ fieldId, row, stratumId }) => {
    const rating = haveSameRatings(sourceTable, targetTable) ? {} : await ratePlant(targetTable, row, savedStatuses);
    return [fieldId, { ...row, ...rating, hasAdaptations: false, stratum: stratumId }];
  });
  return Object.fromEntries(await Promise.all(entries));
}
