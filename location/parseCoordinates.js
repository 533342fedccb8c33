/** Reads a latitude and longitude as people type or paste them. Text with two readings is an error, never a guess. */
import { isEqual, range } from 'es-toolkit';
import { parseAngle } from './coordinates/angle.js';
import { countPossibleDecimalCommas, tokenizeCoordinates } from './coordinates/tokens.js';

// Long enough for a map link.
const MAX_INPUT_LENGTH = 1000;
// Two angles of three numbers, a hemisphere and a label each.
const MAX_TOKEN_COUNT = 10;
// "42,65" is either one decimal number or two integers.
const SINGLE_DECIMAL_COMMA = /^\s*-?\d+,\d{2,}\s*$/;
// Two numbers of five or more digits, such as "589289.2, 4722812.7".
const PROJECTED_PAIR = /(?:^|[^\d.,])[1-9]\d{4,}(?:\.\d+)?[^\d.]+\d{5,}/;

const EXAMPLE = '42.6526, -73.9107';
const MESSAGES = {
  empty: `Enter a latitude and a longitude, such as ${EXAMPLE}.`,
  tooLong: 'This text is too long. Paste only the latitude and longitude.',
  link: 'This link has no coordinates in it. Open it and copy the latitude and longitude.',
  projected: 'These look like UTM or State Plane coordinates. Convert them to latitude and longitude.',
  decimalCommas: `These commas could be decimal marks or separators. Use periods for decimals, as in ${EXAMPLE}.`,
  oneValue: 'This is only one coordinate. Enter the latitude, a comma, then the longitude.',
  ambiguous: 'It is not clear where the latitude ends. Put a comma between the latitude and the longitude.',
  tooManyValues: 'There are more than two values. Keep only the latitude and the longitude.',
  unreadable: `These coordinates could not be read. Try ${EXAMPLE} or 42°39'09.4"N 73°54'38.5"W.`,
  lat: 'Both values are marked north or south. Mark the longitude E or W.',
  lon: 'Both values are marked east or west. Mark the latitude N or S.',
};

const hasSameNotation = ([first, second]) => isEqual(first.notation, second.notation);

// Without a separator,  "42 39.156" is one latitude and not a pair.
// A split therefore needs two axes, a sign or equal notations.
function isUnambiguousSplit([first, second]) {
  if (first.axis && second.axis) return true;
  if (second.axis === 'lat' || first.axis === 'lon') return false;
  return second.isSigned || hasSameNotation([first, second]);
}

/** Lists each way to split `tokens` into two angles. */
function listPairs(tokens) {
  return range(1, tokens.length)
    .map((index) => [parseAngle(tokens.slice(0, index)), parseAngle(tokens.slice(index))])
    .filter((pair) => pair.every(Boolean));
}

function splitAtSeparators(tokens) {
  const groups = [[]];
  for (const token of tokens) {
    if (token === ',') groups.push([]);
    else groups.at(-1).push(token);
  }
  return groups.filter((group) => group.length > 0);
}

function findPair(groups) {
  if (groups.length === 2) {
    const pair = groups.map(parseAngle);
    return pair.every(Boolean) ? pair : null;
  }
  // Extra commas can separate degrees from minutes, but then both angles have them.
  const pairs = listPairs(groups.flat()).filter(groups.length > 2 ? hasSameNotation : isUnambiguousSplit);
  return pairs.length === 1 ? pairs[0] : null;
}

function describeMissingPair(groups) {
  const tokens = groups.flat();
  if (parseAngle(tokens)) return MESSAGES.oneValue;
  if (groups.length > 2) return MESSAGES.tooManyValues;
  return groups.length === 1 && listPairs(tokens).length > 0 ? MESSAGES.ambiguous : MESSAGES.unreadable;
}

function buildCoordinates([first, second]) {
  const error = first.error ?? second.error;
  if (error) return { error };
  if (first.axis && first.axis === second.axis) return { error: MESSAGES[first.axis] };

  const isLongitudeFirst = first.axis === 'lon' || second.axis === 'lat';
  const [lat, lon] = isLongitudeFirst ? [second.degrees, first.degrees] : [first.degrees, second.degrees];
  if (Math.abs(lat) > 90) return { error: 'The latitude must be between -90 and 90. Enter the latitude first.' };
  if (Math.abs(lon) > 180) return { error: 'The longitude must be between -180 and 180.' };
  return { lat, lon };
}

function parseText(text) {
  const tokens = tokenizeCoordinates(text);
  if (!tokens) return { error: text.includes('://') ? MESSAGES.link : MESSAGES.unreadable };
  if (countPossibleDecimalCommas(text) > 2 || SINGLE_DECIMAL_COMMA.test(text)) return { error: MESSAGES.decimalCommas };

  const groups = splitAtSeparators(tokens);
  if (groups.flat().length > MAX_TOKEN_COUNT) return { error: MESSAGES.tooManyValues };
  const pair = findPair(groups);
  return pair ? buildCoordinates(pair) : { error: describeMissingPair(groups) };
}

/**
 * Accepts decimal degrees, degrees and minutes, and degrees, minutes and seconds, as well as map links and WKT points.
 * The latitude is first unless a hemisphere or a label says otherwise.
 *
 * @param {string} text
 * @returns {{lat: number, lon: number}|{error: string}} signed degrees, or a user-facing message that names the cause
 */
export function parseCoordinates(text) {
  if (text.length > MAX_INPUT_LENGTH) return { error: MESSAGES.tooLong };
  if (text.trim() === '') return { error: MESSAGES.empty };

  const result = parseText(text);
  return result.error && PROJECTED_PAIR.test(text) ? { error: MESSAGES.projected } : result;
}
