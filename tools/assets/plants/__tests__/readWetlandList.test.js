import { writeFile } from 'node:fs/promises';
import writeWorkbook from 'write-excel-file/universal-single-thread';
import { setUpTemporaryDirectory } from '../../__tests__/temporaryDirectory.js';
import { readWetlandList } from '../readWetlandList.js';

const HEADER = ['Scientific Name', 'NCNE', 'Common Name'];
const MAPLE_ROW = ['Acer rubrum', 'FAC', 'Red Maple'];
const MAPLE = { scientificName: 'Acer rubrum', commonName: 'Red Maple', ratings: { NCNE: 'FAC' } };

const resolvePath = setUpTemporaryDirectory();

async function readWorkbooks(rowsByFileName, log = () => {}) {
  for (const [fileName, rows] of Object.entries(rowsByFileName)) {
    const blob = await writeWorkbook(rows).toBlob();
    await writeFile(resolvePath(fileName), Buffer.from(await blob.arrayBuffer()));
  }
  return readWetlandList(
    Object.keys(rowsByFileName).map((fileName) => resolvePath(fileName)),
    log,
  );
}

const readRows = (rows, log) => readWorkbooks({ '2022_NWPL.xlsx': rows }, log);

it.each([
  ['the plain layout', [HEADER, MAPLE_ROW]],
  ['title rows', [['National Wetland Plant List'], [null], HEADER, MAPLE_ROW]],
  ['empty rows and a footnote', [HEADER, [null], MAPLE_ROW, [null], ['Source: Corps of Engineers']]],
  ['a repeated header', [HEADER, MAPLE_ROW, HEADER]],
  ['reordered columns', [[...HEADER].reverse(), [...MAPLE_ROW].reverse()]],
  ['other header case and spacing', [['SCIENTIFIC_NAME \u00a0', ' ncne', 'common\nname'], MAPLE_ROW]],
  ['padded, lower-case cells', [HEADER, [' Acer\u00a0 rubrum ', 'fac ', 'Red Maple']]],
  ['a rating with an old suffix', [HEADER, ['Acer rubrum', 'FAC+', 'Red Maple']]],
])('reads %s', async (_description, rows) => {
  const { plants } = await readRows(rows);

  expect(plants).toEqual([MAPLE]);
});

it('reads the placeholder for a missing common name as empty', async () => {
  const { plants } = await readRows([HEADER, ['Acer rubrum', 'FAC', '_?_']]);

  expect(plants[0].commonName).toBe('');
});

it('merges regional workbooks', async () => {
  const list = await readWorkbooks({
    'NCNE_2022.xlsx': [HEADER, MAPLE_ROW],
    'MW_2022.xlsx': [
      ['Species', 'MW'],
      ['Acer rubrum', 'FACW'],
    ],
  });

  expect(list).toMatchObject({ regions: ['MW', 'NCNE'], plants: [{ ratings: { MW: 'FACW', NCNE: 'FAC' } }] });
});

describe('two conflicting ratings', () => {
  const rows = [HEADER, MAPLE_ROW, ['Acer rubrum', 'OBL', 'Red Maple']];

  it('keeps the first', async () => {
    const { plants } = await readRows(rows);

    expect(plants).toEqual([MAPLE]);
  });

  it('logs the second', async () => {
    const log = jest.fn();

    await readRows(rows, log);

    expect(log).toHaveBeenCalledWith(expect.stringContaining('row 3 repeats Acer rubrum as OBL in NCNE; kept FAC'));
  });
});

it('takes the edition from the title when the file name has no year', async () => {
  const { edition } = await readWorkbooks({ 'list.xlsx': [['2024 Regional List'], HEADER, MAPLE_ROW] });

  expect(edition).toBe('2024');
});

it.each([
  ['an unknown rating', { '2022.xlsx': [HEADER, ['Acer rubrum', 'FACX']] }, 'row 2: the NCNE rating is "FACX"'],
  ['a rating without a name', { '2022.xlsx': [HEADER, [null, 'FAC']] }, 'no scientific name'],
  ['a workbook without the headers', { '2022.xlsx': [MAPLE_ROW] }, 'expected a "Scientific Name" column'],
  ['a workbook without an edition', { 'list.xlsx': [HEADER, MAPLE_ROW] }, 'put its year in the file name'],
  ['mixed editions', { '2020.xlsx': [HEADER, MAPLE_ROW], '2022.xlsx': [HEADER, MAPLE_ROW] }, '2020 and 2022'],
])('refuses %s', async (_description, rowsByFileName, expectedMessage) => {
  await expect(readWorkbooks(rowsByFileName)).rejects.toThrow(expectedMessage);
});
