import { readText } from '@sedgeline/domain/forms/answerTypes.js';
import { findFieldOwner } from '@sedgeline/domain/forms/fields.js';
import { describeRowFlag } from '@sedgeline/domain/forms/plants/plantRatings.js';
import { findStratum, isDominantPlant, PLANT_ROW_PREFIX } from '@sedgeline/domain/forms/plants/plantRows.js';
import { listTableRows } from '@sedgeline/domain/forms/tableRows.js';
import { sortByLabel } from '@sedgeline/domain/labels.js';
import { compact, groupBy, uniq, uniqBy } from 'es-toolkit';
import { listSheetItems, SHEET_COLUMNS } from './sheetColumns.js';
import { ANSWER_DECIMALS, createTable, defineNumberColumn, defineTextColumn } from './table.js';

const VEGETATION_COLUMNS = [
  ...SHEET_COLUMNS,
  defineTextColumn('Stratum', (plant) => plant.stratumLabel),
  defineTextColumn('Plot size', (plant) => plant.plotSize),
  defineTextColumn('Scientific name', (plant) => plant.species),
  defineTextColumn('Common name', (plant) => plant.commonName),
  defineNumberColumn('Absolute cover (%)', ANSWER_DECIMALS, (plant) => plant.coverPercent),
  defineTextColumn('Dominant', (plant) => plant.isDominant),
  defineTextColumn('Indicator status', (plant) => plant.indicatorStatus),
  defineTextColumn('Listed status', (plant) => plant.listedStatus),
  defineTextColumn('Plant list', (plant) => plant.listEdition),
  defineTextColumn('Morphological adaptations', (plant) => plant.hasAdaptations || null),
  defineTextColumn('Status remark', (plant) => plant.statusRemark),
  defineTextColumn('State criterion', (plant) => plant.flagText),
];

function defineListColumn(name, getValue) {
  return defineTextColumn(name, (plants) => uniq(compact(plants.map(getValue))).join(', '));
}

const SPECIES_COLUMNS = [
  defineListColumn('Scientific name', (plant) => plant.species),
  defineListColumn('Common name', (plant) => plant.commonName),
  defineListColumn('Indicator status', (plant) => plant.indicatorStatus),
  defineListColumn('Plant list', (plant) => plant.listEdition),
  defineListColumn('Strata', (plant) => plant.stratumLabel),
  defineNumberColumn('Point count', 0, (plants) => uniqBy(plants, (plant) => plant.point.id).length),
  defineListColumn('Sample points', (plant) => plant.point.label),
];

// A row is listed even when its template or stratum is unknown, so that nothing entered is left out.
function listPlants({ answers, template, results }) {
  return listTableRows(answers, PLANT_ROW_PREFIX).map((row) => {
    const plantTable = template && findFieldOwner(template, row.fieldId)?.definition;
    const stratum = findStratum(plantTable?.listStrata(answers) ?? [], row.stratum);
    const species = readText(row.species);
    const isRanked = stratum && results?.vegetation?.dominants;
    return {
      ...row,
      species,
      stratumLabel: stratum?.label ?? row.stratum,
      plotSize: stratum && answers[stratum.plotSizeFieldId],
      flagText: plantTable?.rowFlag && describeRowFlag(plantTable.rowFlag, row),
      isDominant: isRanked ? isDominantPlant(results.vegetation, { stratum: stratum.id, species }) : null,
    };
  });
}

/**
 * @param {object[]} points - from joinExportRecords
 * @returns {{vegetationTable: object, speciesTable: object}} every plant row, and the project's species list, in which
 *   a species that was given two statuses has a row for each
 */
export function createPlantTables(points) {
  const plants = listSheetItems(points, listPlants);
  const namedPlants = plants.filter((plant) => plant.species !== '');
  const groups = Object.values(groupBy(namedPlants, (plant) => `${plant.species} ${plant.indicatorStatus}`));
  const sortedGroups = sortByLabel(groups, ([plant]) => plant.species);
  return {
    vegetationTable: createTable('Vegetation', VEGETATION_COLUMNS, plants),
    speciesTable: createTable('Species list', SPECIES_COLUMNS, sortedGroups),
  };
}
