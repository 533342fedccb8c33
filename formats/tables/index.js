/** Each function takes the ProjectData of ../exportRecords.js. */
import { joinExportRecords, measureExportFeatures } from '../exportRecords.js';
import { buildProjectFileName } from '../fileNames.js';
import { createFeatureTables } from './featureTables.js';
import { createPlantTables } from './plantTables.js';
import { createSamplePointTable } from './samplePointTable.js';
import { createSoilTable } from './soilTable.js';
import { writeCsv } from './writeCsv.js';
import { writeWorkbook } from './writeWorkbook.js';

/** @returns {Array<{name: string, columns: object[], rows: Array[]}>} the report tables of `projectData` */
export function listReportTables(projectData) {
  const { points, features } = joinExportRecords(projectData);
  const { vegetationTable, speciesTable } = createPlantTables(points);
  const acreageRows = measureExportFeatures(features, projectData);
  const { aquaticResourceTable, featureTable } = createFeatureTables(acreageRows, projectData);
  return [
    createSamplePointTable(points),
    vegetationTable,
    createSoilTable(points),
    speciesTable,
    ...(projectData.isSelection ? [] : [aquaticResourceTable, featureTable]),
  ];
}

/** @returns {Promise<Array<{fileName: string, bytes: Uint8Array}>>} one workbook with every table of `projectData` */
export async function buildWorkbookFiles(projectData) {
  const bytes = await writeWorkbook(listReportTables(projectData));
  return [{ fileName: buildProjectFileName(projectData.project, 'Tables', 'xlsx'), bytes }];
}

/** @returns {Array<{fileName: string, bytes: Uint8Array}>} one CSV file for each table of `projectData` that has rows */
export function buildTableCsvFiles(projectData) {
  const tables = listReportTables(projectData).filter((table) => table.rows.length > 0);
  return tables.map((table) => ({
    fileName: buildProjectFileName(projectData.project, table.name, 'csv'),
    bytes: writeCsv(table),
  }));
}
