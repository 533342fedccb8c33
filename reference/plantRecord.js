// The asset holds each plant as one string: a line of its fields, then a line for each searchable name, all
// tab-separated. A search decodes only the plants that it matches, so loading 35,000 plants creates no objects.
import { REGION_CODES } from '@sedgeline/domain/regions.js';

const LINE_SEPARATOR = '\n';
const FIELD_SEPARATOR = '\t';
const RATING_SEPARATOR = ',';
const COMMON_FLAG = '*';

/**
 * @typedef {object} PlantName
 * @property {string} kind - one of NAME_KINDS
 * @property {string} text - the name's words, each after a space
 * @property {string} aliases - its symbol, shorthands and compounds ("cattail"), each after a space
 * @property {string} [label] - a synonym as it is displayed
 */

/**
 * @param {{scientificName: string, commonName: string, symbol: string, isCommon: boolean, ratings: object,
 *   names: PlantName[]}} plant - the first of `names` is the scientific name
 * @returns {string}
 */
export function encodePlant({ scientificName, commonName, symbol, isCommon, ratings, names }) {
  const statuses = REGION_CODES.map((region) => ratings[region]).join(RATING_SEPARATOR);
  const lines = [
    [scientificName, commonName, symbol, isCommon ? COMMON_FLAG : '', statuses],
    ...names.map(({ kind, text, aliases, label }) => [kind, text, aliases, label]),
  ];
  return lines.map((fields) => fields.join(FIELD_SEPARATOR).trimEnd()).join(LINE_SEPARATOR);
}

function decodeRatings(statuses) {
  const ratings = {};
  statuses.split(RATING_SEPARATOR).forEach((status, index) => {
    if (status) ratings[REGION_CODES[index]] = status;
  });
  return ratings;
}

function decodeName(line) {
  const [kind, text, aliases = '', label] = line.split(FIELD_SEPARATOR);
  return { kind, text, aliases, label };
}

/**
 * @param {string} record - from `encodePlant`
 * @returns {object} the plant, with `isListed`
 */
export function decodePlant(record) {
  const [fieldLine, ...nameLines] = record.split(LINE_SEPARATOR);
  const [scientificName, commonName, symbol, commonFlag, statuses] = fieldLine.split(FIELD_SEPARATOR);
  const ratings = decodeRatings(statuses);
  return {
    scientificName,
    commonName,
    symbol,
    ratings,
    isCommon: commonFlag === COMMON_FLAG,
    isListed: Object.keys(ratings).length > 0,
    names: nameLines.map(decodeName),
  };
}
