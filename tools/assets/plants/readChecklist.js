// Reads the complete USDA PLANTS checklist, plantlst.txt.
import { readFile } from 'node:fs/promises';
import { mapValues } from 'es-toolkit';
import Papa from 'papaparse';
import { findColumn, readCell } from './tableCells.js';

const COLUMN_HEADERS = {
  acceptedSymbol: ['Symbol', 'Accepted Symbol'],
  synonymSymbol: ['Synonym Symbol'],
  nameWithAuthor: ['Scientific Name with Author', 'Scientific Name with Authors'],
  commonName: ['Common Name', 'National Common Name'],
};

const SYMBOL_PATTERN = /^[A-Z]+\d*$/;
const GENUS_PATTERN = /^×?[A-Z][A-Za-zë-]+( |$)/;
const SPECIES_PATTERN = /^×?[A-Z][A-Za-zë-]+ ×?(?:st\.-)?[a-z][a-zë-]+(?= |$)/;
// "f." before a lower-case word is a form, unless it abbreviates an author's "filius", as in "Hook. f. ex".
const RANK_PATTERN = / (?:ssp|var|subvar|f)\. ×?(?!(?:ex|non|in|et) )(?:st\.-)?[a-z][a-zë-]+(?=[ ,]|$)/g;
const UNNAMED_HYBRID_MARKER = ' × ';
// Misapplied names, later homonyms and names that apply only in part.
const DOUBTFUL_NAME_PATTERN = / (auct\.|non |sensu |p\.p\.)/;
const MISAPPLIED_NAME_PATTERN = / (auct\.|non |sensu )/;

/**
 * @param {string} nameWithAuthor - such as "Cornus sericea L. ssp. occidentalis (Torr. & A. Gray) Fosberg"
 * @returns {{name: string, speciesName: string}|null} the names without authors; null for a genus
 */
export function parseScientificName(nameWithAuthor) {
  // A named hybrid's parents follow in brackets.
  const [text] = nameWithAuthor.split('[');
  const [firstName, ...otherParents] = text.trim().split(UNNAMED_HYBRID_MARKER);
  const speciesName = firstName.match(SPECIES_PATTERN)?.[0];
  if (!speciesName) return null;

  const ranks = firstName.match(RANK_PATTERN) ?? [];
  const name = [speciesName + ranks.join(''), ...otherParents].join(UNNAMED_HYBRID_MARKER);
  // "Ulmus pumila × rubra" is a plant of its own, not a kind of Ulmus pumila.
  return { name, speciesName: otherParents.length > 0 ? name : speciesName };
}

function readColumns(rows, checklistPath) {
  const header = rows.find((cells) => findColumn(cells, COLUMN_HEADERS.acceptedSymbol) !== -1) ?? [];
  return mapValues(COLUMN_HEADERS, (headers) => {
    const index = findColumn(header, headers);
    if (index === -1) throw new Error(`${checklistPath} has no "${headers[0]}" column`);
    return index;
  });
}

function createRecord({ acceptedSymbol, synonymSymbol, nameWithAuthor, commonName }) {
  const names = parseScientificName(nameWithAuthor);
  if (!names) return null;

  return {
    ...names,
    commonName,
    symbol: synonymSymbol || acceptedSymbol,
    acceptedSymbol,
    isAccepted: !synonymSymbol,
    isDoubtful: DOUBTFUL_NAME_PATTERN.test(nameWithAuthor),
    isMisapplied: MISAPPLIED_NAME_PATTERN.test(nameWithAuthor),
  };
}

/**
 * @typedef {object} ChecklistRecord
 * @property {string} name - without authors
 * @property {string} speciesName - `name` without its subspecies or variety
 * @property {string} commonName
 * @property {string} symbol
 * @property {string} acceptedSymbol - of the name that PLANTS accepts for this plant
 * @property {boolean} isAccepted
 * @property {boolean} isDoubtful - the name can also mean another plant
 * @property {boolean} isMisapplied - the name properly belongs to another plant
 */

/**
 * @param {string} checklistPath - UTF-8 CSV
 * @param {function(string): void} log
 * @returns {Promise<ChecklistRecord[]>} every species, subspecies and variety
 */
export async function readChecklist(checklistPath, log) {
  const text = await readFile(checklistPath, 'utf8');
  if (text.includes('\uFFFD')) throw new Error(`${checklistPath} is not UTF-8; expected the file as PLANTS serves it`);

  const { data, errors } = Papa.parse(text, { skipEmptyLines: 'greedy' });
  const quoteError = errors.find((error) => error.type === 'Quotes');
  if (quoteError) throw new Error(`${checklistPath}, row ${quoteError.row + 1}: ${quoteError.message}`);

  const rows = data.map((row) => row.map(readCell));
  const columns = readColumns(rows, checklistPath);
  // Titles, headers and footnotes have no symbol.
  const entries = rows
    .map((cells) => mapValues(columns, (index) => cells[index] ?? ''))
    .filter((entry) => SYMBOL_PATTERN.test(entry.acceptedSymbol));
  const records = entries.map(createRecord).filter(Boolean);
  if (records.length === 0) throw new Error(`${checklistPath} has no species names`);

  for (const { nameWithAuthor } of entries.filter((entry) => !GENUS_PATTERN.test(entry.nameWithAuthor))) {
    log(`${checklistPath}: skipped "${nameWithAuthor}", which does not begin with a genus`);
  }
  return records;
}
