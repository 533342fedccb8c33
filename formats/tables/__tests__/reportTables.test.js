import { zipObject } from 'es-toolkit';
import { strFromU8, unzipSync } from 'fflate';
import { createPlantAnswers, createWetlandAnswers } from '../../../dev/sampleAnswers.js';
import { SAMPLE_SHEETS } from '../../../dev/sampleFormAnswers.js';
import {
  buildExportFeature,
  buildExportPoint,
  buildExportProject,
  buildExportSheet,
  SPECIAL_TEXT,
} from '../../../dev/testing/export/projectData.js';
import { buildPolygon, buildSquare } from '../../../dev/testing/siteGeometry.js';
import { buildTableCsvFiles, buildWorkbookFiles, listReportTables } from '../index.js';
import { writeCsv } from '../writeCsv.js';

function listRows(tableName, overrides) {
  const tables = listReportTables({ ...buildExportProject(), ...overrides });
  const { columns, rows } = tables.find((table) => table.name === tableName);
  const headers = columns.map((column) => column.name);
  return rows.map((row) => zipObject(headers, row));
}

function listRowsOfSheet(tableName, answers, sheetOverrides) {
  const point = buildExportPoint('SP-1');
  const datasheet = buildExportSheet(point.id, answers, sheetOverrides);
  return listRows(tableName, { samplePoints: [point], datasheets: [datasheet] });
}

describe('Sample points', () => {
  it('lists results in the natural order of labels', () => {
    expect(listRows('Sample points')).toMatchObject([
      { 'Sample point': 'SP-2', Result: 'Wetland', 'Hydric soil': 'Yes', 'Hydric soil indicators': 'A11, F3' },
      { 'Sample point': 'SP-10', Result: 'Upland', 'Hydric soil': 'No', 'Hydric soil indicators': null },
    ]);
  });

  it('leaves an unanswered verdict empty', () => {
    expect(listRowsOfSheet('Sample points', {})).toMatchObject([{ Status: 'Draft', 'Hydric soil': null }]);
  });

  it('does not round a failing prevalence index to 3', () => {
    const answers = createPlantAnswers([
      ['tree', 'Acer rubrum', '', 'FAC', 99.6],
      ['tree', 'Quercus rubra', '', 'FACU', 0.4],
    ]);

    expect(listRowsOfSheet('Sample points', answers)).toMatchObject([{ 'Prevalence index': 3.004 }]);
  });

  it('keeps a point whose only sheet is deleted', () => {
    const rows = listRowsOfSheet('Sample points', createWetlandAnswers(), { deleted: true });

    expect(rows).toMatchObject([{ 'Sample point': 'SP-1', Result: null }]);
  });
});

describe('Vegetation', () => {
  it('marks the dominants of each stratum', () => {
    const treeRows = listRowsOfSheet('Vegetation', createWetlandAnswers()).filter((row) => row.Stratum === 'Tree');

    expect(treeRows).toMatchObject([
      { 'Scientific name': 'Acer rubrum', 'Absolute cover (%)': 45, Dominant: 'Yes' },
      { 'Scientific name': 'Fraxinus pennsylvanica', 'Absolute cover (%)': 20, Dominant: 'Yes' },
      { 'Scientific name': 'Quercus rubra', 'Absolute cover (%)': 5, Dominant: 'No' },
    ]);
  });

  it('keeps a cover that is not a number as it was typed', () => {
    const rows = listRowsOfSheet('Vegetation', createPlantAnswers([['herb', 'Carex stricta', '', 'OBL', '5-10']]));

    expect(rows).toMatchObject([{ 'Absolute cover (%)': '5-10' }]);
  });

  it('lists the plants of a sheet from a later app version', () => {
    const rows = listRowsOfSheet('Vegetation', createWetlandAnswers(), { templateVersion: 'wetland_regional/NCNE/99' });

    expect(rows).toHaveLength(7);
  });

  it('leaves out sheets whose point is missing', () => {
    expect(listRows('Vegetation', { samplePoints: [] })).toEqual([]);
  });
});

it('lists a species once, with every point that has it', () => {
  const rows = listRows('Species list').filter((row) => row['Scientific name'] === 'Acer rubrum');

  expect(rows).toMatchObject([{ 'Indicator status': 'FAC', 'Point count': 2, 'Sample points': 'SP-2, SP-10' }]);
});

it('continues a soil layer on a further row for each redox feature', () => {
  const redoxFeatures = [
    { color: '7.5YR 4/6', percent: 10, type: 'concentration', location: 'matrix' },
    { color: '10YR 6/1', percent: 5, type: 'depletion', location: 'pore_lining' },
  ];
  const layer = { topDepth: 0, bottomDepth: 12, matrixColors: [{ color: '10YR 5/2', percent: 85 }], redoxFeatures };

  expect(listRowsOfSheet('Soil', { 'layer:1': layer })).toMatchObject([
    { 'Top (in)': 0, 'Matrix color': '10YR 5/2', 'Matrix (%)': 85, 'Redox (%)': 10, 'Redox type': 'C' },
    { 'Top (in)': 0, 'Matrix color': null, 'Matrix (%)': null, 'Redox (%)': 5, 'Redox type': 'D' },
  ]);
});

describe('Aquatic resources', () => {
  it("has the Corps' columns in order", () => {
    expect(Object.keys(listRows('Aquatic resources')[0]).join()).toBe(
      'Waters_Name,State,Cowardin_Code,HGM_Code,Meas_Type,Amount,Units,Waters_Type,Latitude,Longitude,Local_Waterway',
    );
  });

  it('gives feet for a stream and net acres for a wetland', () => {
    expect(listRows('Aquatic resources')).toMatchObject([
      { Waters_Name: 'Stream 1', State: 'NEW YORK', Meas_Type: 'Linear', Amount: 656.17, Units: 'FOOT' },
      { Waters_Name: 'Wetland A', Meas_Type: 'Area', Amount: expect.closeTo(2.37221, 4), Units: 'ACRE' },
    ]);
  });

  it.each([
    ['PFO1C', 'PFO1'],
    ['PUBHx', 'PUB'],
    ['R4SB3', 'R4SB3'],
    ['PEM/PSS', 'PEM/PSS'],
    ['POND', 'POND'],
  ])('writes the Cowardin class %s as %s', (cowardinClass, expectedCode) => {
    const features = [buildExportFeature({ cowardinClass })];

    expect(listRows('Aquatic resources', { features })).toMatchObject([{ Cowardin_Code: expectedCode }]);
  });

  it('measures only what is inside the study area', () => {
    const studyArea = buildPolygon(buildSquare([-170, -50], 200));

    const amounts = listRows('Aquatic resources', { studyArea }).map((row) => row.Amount);

    expect(amounts).toEqual([expect.closeTo(98.43, 1), expect.closeTo(0.7413, 3)]);
  });

  it('leaves out a feature that is outside the study area', () => {
    expect(listRows('Aquatic resources', { studyArea: buildPolygon(buildSquare([500, 500], 10)) })).toEqual([]);
  });

  it('gives the reason for a feature that is left out in the Features table', () => {
    const features = [buildExportFeature({ geometryType: 'line' })];

    expect(listRows('Features', { features })).toMatchObject([
      { 'Why not in aquatic resources': 'An open boundary has no area' },
    ]);
  });
});

describe('CSV', () => {
  const writeCell = (value) => strFromU8(writeCsv({ columns: [{ name: 'A' }], rows: [[value]] })).split('\r\n')[1];

  it.each(['=1+1', '+1', '-1', '@SUM(A1)', ' =1', '=1\nsecond line'])('writes %j as text', (text) => {
    expect(writeCell(text)).toBe(`"'${text}"`);
  });

  it('writes a negative coordinate as a number', () => {
    expect(writeCell(-76.2)).toBe('-76.2');
  });

  it('starts with the byte order mark that Excel needs', () => {
    const [{ bytes }] = buildTableCsvFiles(buildExportProject());

    expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  });

  it('gives each table its own file name when the project name is long', () => {
    const projectData = buildExportProject();
    projectData.project.name = 'Route 9 '.repeat(15);

    const fileNames = buildTableCsvFiles(projectData).map((file) => file.fileName);

    expect(new Set(fileNames).size).toBe(6);
  });
});

it(`writes no formula into the workbook for ${SPECIAL_TEXT}`, async () => {
  const [{ bytes }] = await buildWorkbookFiles(buildExportProject());

  expect(strFromU8(unzipSync(bytes)['xl/worksheets/sheet1.xml'])).not.toContain('<f>');
});

describe('the state, OHWM and stream forms', () => {
  it.each([
    ['massachusetts', 'Sample points', { Result: 'Wetland', 'Dominance test (%)': 75 }],
    ['massachusetts', 'Vegetation', { 'Indicator status': 'FACU', 'State criterion': 'Wetland indicator: Yes' }],
    ['florida', 'Sample points', { Result: 'Wetland', 'Hydric soil': 'Yes', 'Dominance test (%)': null }],
    ['florida', 'Vegetation', { Stratum: 'Canopy', Dominant: null, 'Plant list': 'Florida 62-340.450' }],
    ['newJersey', 'Sample points', { Result: 'Wetland', 'Prevalence index': null }],
    ['ohwm', 'Sample points', { Result: 'OHWM, 4 indicators', 'Hydric soil': null }],
    ['stream', 'Sample points', { Result: 'Good 0.73', 'Hydric soil': null }],
  ])('fill the first row of %s in %s', (formName, tableName, expectedRow) => {
    const sheet = SAMPLE_SHEETS[formName];

    const [row] = listRowsOfSheet(tableName, sheet.answers, sheet);

    expect(row).toMatchObject(expectedRow);
  });
});
