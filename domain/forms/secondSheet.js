/** Starts a point's second sheet from its first. A sheet here is `{ template, answers }`. */
import { omit, pickBy } from 'es-toolkit';
import { readText } from './answerTypes.js';
import { findFieldOwner } from './fields.js';
import { findPlantTable } from './plants/plantRatings.js';
import { findStratum, PLANT_ROW_PREFIX } from './plants/plantRows.js';
import { listTableRows } from './tableRows.js';

function copySection(source, template, sectionId) {
  return pickBy(source.answers, (value, fieldId) => {
    const owner = findFieldOwner(source.template, fieldId);
    // An override and a note for the reviewer are judgments under the first form's rules.
    const isJudgment = ['verdict', 'explanations'].includes(owner?.field.type);
    return owner?.section.id === sectionId && !isJudgment && findFieldOwner(template, fieldId) !== null;
  });
}

/**
 * @param {object} source - the first sheet
 * @param {object} template - of the new sheet
 * @returns {object} the header answers that both forms have
 */
export function copyHeader(source, template) {
  return omit(copySection(source, template, 'site'), ['siteRemarks']);
}

/**
 * @param {object} source - the first sheet
 * @param {object} template - of the new sheet
 * @returns {object} the layers, and the soil indicators and observations that both forms have
 */
export function copySoil(source, template) {
  return copySection(source, template, 'soil');
}

/**
 * @param {object} source - the first sheet
 * @param {object} template - of the new sheet
 * @returns {Array<{fieldId: string, row: object, sourceStratum: ?object, sameStratumId: ?string}>} none unless both
 *   forms have plants. `sameStratumId` is a stratum of the new sheet that is defined exactly as `sourceStratum` is.
 */
export function listCopyablePlants(source, template) {
  const [sourceTable, targetTable] = [source.template, template].map(findPlantTable);
  if (!sourceTable || !targetTable) return [];

  return listTableRows(source.answers, PLANT_ROW_PREFIX).map(({ fieldId, ...row }) => {
    const sourceStratum = findStratum(sourceTable.listStrata(source.answers), row.stratum);
    const sameStratum = targetTable.listStrata({}).find(({ definition }) => definition === sourceStratum?.definition);
    return {
      fieldId,
      row: { ...row, species: readText(row.species) },
      sourceStratum,
      sameStratumId: sameStratum?.id ?? null,
    };
  });
}

/**
 * @param {object} firstTable - a plant table field, as is `secondTable`
 * @returns {boolean} whether a status in one table is valid in the other
 */
export function haveSameRatings(firstTable, secondTable) {
  return firstTable.region === secondTable.region && firstTable.statusList === secondTable.statusList;
}
