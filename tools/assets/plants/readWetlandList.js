// Reads the Corps' National Wetland Plant List workbooks: the national one, or any number of regional ones.
import path from 'node:path';
import { REGION_CODES, REGION_NAMES } from '@sedgeline/domain/regions.js';
import { uniq } from 'es-toolkit';
import readWorkbook from 'read-excel-file/node';
import { findColumn, readCell } from './tableCells.js';

const STATUSES = ['OBL', 'FACW', 'FAC', 'FACU', 'UPL'];
// NI (no indicator) and NO (no occurrence) appear in older editions.
const UNRATED_VALUES = ['', '-', 'NI', 'NO'];
const MISSING_COMMON_NAME = '_?_';
const YEAR_PATTERN = /(?<!\d)(?:19|20)\d\d(?!\d)/g;

const SCIENTIFIC_NAME_HEADERS = ['Scientific Name', 'Species', 'Species Name'];
const COMMON_NAME_HEADERS = ['Common Name'];

function readHeader(cells) {
  const scientificName = findColumn(cells, SCIENTIFIC_NAME_HEADERS);
  if (scientificName === -1) return null;

  const ratings = REGION_CODES.map((region) => ({ region, index: findColumn(cells, [region, REGION_NAMES[region]]) }));
  const foundRatings = ratings.filter(({ index }) => index !== -1);
  if (foundRatings.length === 0) return null;
  return { scientificName, commonName: findColumn(cells, COMMON_NAME_HEADERS), ratings: foundRatings };
}

function readRatings(cells, columns, location) {
  const ratings = {};
  for (const { region, index } of columns.ratings) {
    const value = (cells[index] ?? '').toUpperCase();
    if (UNRATED_VALUES.includes(value)) continue;

    // The supplements drop the + and - of the 1988 list.
    const status = value.replace(/[+-]$/, '');
    if (!STATUSES.includes(status)) {
      throw new Error(
        `${location}: the ${region} rating is "${cells[index]}"; expected ${STATUSES.join(', ')} or none`,
      );
    }
    ratings[region] = status;
  }
  return ratings;
}

function readSheet({ sheet, data }, fileName) {
  const titles = [sheet];
  const rows = [];
  let columns = null;

  for (const [rowIndex, row] of data.entries()) {
    const cells = row.map(readCell);
    const header = readHeader(cells);
    if (header) columns = header;
    if (!columns) titles.push(...cells);
    if (header || !columns) continue;

    const location = `${fileName}, sheet ${sheet}, row ${rowIndex + 1}`;
    const ratings = readRatings(cells, columns, location);
    // Empty rows and footnotes have no rating.
    if (Object.keys(ratings).length === 0) continue;

    const scientificName = cells[columns.scientificName];
    if (!scientificName) throw new Error(`${location} has a rating but no scientific name`);
    const commonName = (cells[columns.commonName] ?? '').replace(MISSING_COMMON_NAME, '');
    rows.push({ scientificName, commonName, ratings, location });
  }
  return { titles, rows };
}

function findEdition(fileName, titles) {
  const years = uniq(fileName.match(YEAR_PATTERN) ?? titles.join(' ').match(YEAR_PATTERN) ?? []);
  if (years.length !== 1) throw new Error(`${fileName} does not name one edition; put its year in the file name`);
  return years[0];
}

async function readListFile(workbookPath) {
  const fileName = path.basename(workbookPath);
  const workbook = await readWorkbook(workbookPath).catch((error) => {
    throw new Error(`${fileName} is not a readable .xlsx workbook`, { cause: error });
  });
  const sheets = workbook.map((sheet) => readSheet(sheet, fileName));
  const rows = sheets.flatMap((sheet) => sheet.rows);
  if (rows.length === 0) {
    throw new Error(`${fileName} has no rated plants; expected a "Scientific Name" column and one such as "NCNE"`);
  }

  const titles = sheets.flatMap((sheet) => sheet.titles);
  return { edition: findEdition(fileName, titles), rows };
}

function mergeRows(rows, log) {
  const plantsByName = new Map();
  for (const { scientificName, commonName, ratings, location } of rows) {
    const plant = plantsByName.get(scientificName) ?? { scientificName, commonName, ratings: {} };
    plantsByName.set(scientificName, plant);

    for (const [region, status] of Object.entries(ratings)) {
      plant.ratings[region] ??= status;
      const keptStatus = plant.ratings[region];
      if (keptStatus !== status)
        log(`${location} repeats ${scientificName} as ${status} in ${region}; kept ${keptStatus}`);
    }
  }
  return [...plantsByName.values()];
}

/**
 * Maps columns by header, on every sheet. When rows disagree, the first wins and `log` reports the other.
 *
 * @param {string[]} workbookPaths - .xlsx files of one edition
 * @param {function(string): void} log
 * @returns {Promise<{edition: string, regions: string[], plants: Array<{scientificName, commonName, ratings}>}>}
 */
export async function readWetlandList(workbookPaths, log) {
  const files = await Promise.all(workbookPaths.map(readListFile));
  const editions = uniq(files.map((file) => file.edition));
  if (editions.length > 1) throw new Error(`The workbooks are of editions ${editions.join(' and ')}; expected one`);

  const rows = files.flatMap((file) => file.rows);
  const plants = mergeRows(rows, log);
  const regions = REGION_CODES.filter((region) => plants.some((plant) => plant.ratings[region]));
  if (regions.length < REGION_CODES.length) log(`The workbooks rate plants only in ${regions.join(', ')}`);
  return { edition: editions[0], regions, plants };
}
