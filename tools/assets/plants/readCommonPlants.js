import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { REGION_CODES } from '@sedgeline/domain/regions.js';
import { pick, pickBy } from 'es-toolkit';
import Papa from 'papaparse';

/** The edition of the National Wetland Plant List whose ratings the table holds. */
const TABLE_EDITION = '2022';
const AMBIGUITY_MARKER = '?';

function splitCell(cell) {
  return cell.split('|').filter(Boolean);
}

function parseSynonym(text) {
  return { name: text.replace(AMBIGUITY_MARKER, ''), symbol: '', isAmbiguous: text.endsWith(AMBIGUITY_MARKER) };
}

/**
 * Reads the project's table of commonly recorded species. "|" separates the names in a cell, and "?" follows a synonym
 * that can also mean another species. A row without ratings is a species that the list omits.
 *
 * @param {string} rootDirectory - of the repository
 * @returns {Promise<{edition: string, regions: string[], taxa: import('./createPlantList.js').Taxon[]}>}
 */
export async function readCommonPlants(rootDirectory) {
  const text = await readFile(path.join(rootDirectory, 'assets/data/commonPlants.csv'), 'utf8');
  const taxa = Papa.parse(text, { header: true, delimiter: ',', skipEmptyLines: true }).data.map((row) => ({
    scientificName: row.scientificName,
    commonNames: splitCell(row.commonNames),
    symbol: row.symbol,
    ratings: pickBy(pick(row, REGION_CODES), Boolean),
    synonyms: splitCell(row.synonyms).map(parseSynonym),
    isCommon: true,
  }));
  return { edition: TABLE_EDITION, regions: REGION_CODES, taxa };
}
