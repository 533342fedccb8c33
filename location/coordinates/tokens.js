/** Reduces the many spellings of a coordinate pair to a few kinds of token, for parseCoordinates.js. */

const DECIMAL = String.raw`([+-]?\d+(?:\.\d+)?)`;

// In order of preference: a map link holds its pin as well as the center of its view.
const LINK_PATTERNS = [
  // Google Maps pin: !3d42.65!4d-73.91
  new RegExp(`!3D${DECIMAL}!4D${DECIMAL}`),
  // OpenStreetMap marker: mlat=42.65&mlon=-73.91
  new RegExp(`MLAT=${DECIMAL}&MLON=${DECIMAL}`),
  // Query parameter or path segment: ?ll=42.65%2C-73.91 or /place/42.65,-73.91
  new RegExp(`(?:[?&](?:Q|QUERY|LL|COORDINATE)=|/(?:PLACE|SEARCH)/)${DECIMAL}(?:,|%2C)(?:\\+|%20)?${DECIMAL}`),
  // View center or geo URI: @42.65,-73.91 or geo:42.65,-73.91
  new RegExp(`(?:@|^GEO:)${DECIMAL},${DECIMAL}`),
];
const WKT_POINT = new RegExp(`POINT\\s*Z?\\s*\\(\\s*${DECIMAL}\\s+${DECIMAL}`);

// Pairs of a pattern and its replacement, applied in order to uppercase text.
const REPLACEMENTS = [
  // Zero-width and text direction characters
  [/[\u200B-\u200F\u202A-\u202E\u2066-\u2069\uFEFF]/g, ''],
  // Typographic dashes, quotes and primes
  [/[\u2010-\u2015\u2212]/g, '-'],
  [/[‘’′´`]/g, "'"],
  [/[“”″]|''/g, '"'],
  // Quotes around a JSON key, and around the whole text
  [/"(LAT|LATITUDE|LON|LNG|LONGITUDE)"/g, '$1'],
  [/^\s*["'](.*)["']\s*$/, '$1'],
  // Datum names, brackets and a final period
  [/WGS[ -]?(?:19)?84|NAD[ -]?(?:19)?83(?:\s*\(\w+\))?|[()[\]{}]|\.\s*$/g, ' '],
  // S means seconds after M for minutes, unless the longitude's seconds have no S. Otherwise it means south.
  [/(\d)\s*M\s*([\d.,]+)\s*S(?!EC|OUTH|.*M\s*[\d.]+\s*[EW])/g, `$1'$2"`],
  // Other spellings of the three units
  [/[º˚*]|DEG(?:REES?)?\.?|D(?![A-Z])/g, '°'],
  [/MIN(?:UTES?)?\.?|M(?=[NSEW]?(?![A-Z]))/g, "'"],
  [/SEC(?:ONDS?)?\.?/g, '"'],
  // Axis labels and hemispheres
  [/LAT(?:ITUDE)?\.?\s*[:=]?/g, ' LAT '],
  [/(?:LONG(?:ITUDE)?|LON|LNG)\.?\s*[:=]?/g, ' LON '],
  [/NORTH|SOUTH|EAST|WEST|[NSEW]\.(?!\d)/g, (direction) => direction[0]],
  // A space after a sign
  [/([+-])\s+(?=\d)/g, '$1'],
  // 42:39:09.4 and 42-39-09.4
  [/(^|[^\d.])(\d{1,3})[:-](\d{1,2})[:-](?=\d)/g, "$1$2°$3'"],
  [/(^|[^\d.])(\d{1,3})[:-](?=\d)/g, '$1$2°'],
  // NMEA: 4239.156,N,07354.642,W
  [/^\s*([\d.]+),([NS]),([\d.]+),([EW])\s*$/, '$1$2 $3$4'],
];

// A label, a number with an optional sign and unit, or any other single character.
const TOKEN = /LAT|LON|[+-]?\d+(?:\.\d+)?(?![.\d])(?:\s*[°'"])?|\S/g;
const KNOWN_TOKEN = /^(?:LAT|LON|[NSEW,]|[+-]?\d.*)$/;
const SEPARATOR = /[;/|\t\r\n]/g;
const COMMA_BETWEEN_DIGITS = /(\d),(?=\d)/g;

function extractEmbeddedPair(text) {
  const point = WKT_POINT.exec(text);
  if (point) return `LON ${point[1]} LAT ${point[2]}`;

  const link = LINK_PATTERNS.map((pattern) => pattern.exec(text)).find(Boolean);
  return link ? `LAT ${link[1]} LON ${link[2]}` : text;
}

/**
 * @param {string} text
 * @returns {number} how many commas could be decimal marks; 0 when the text has a decimal point
 */
export function countPossibleDecimalCommas(text) {
  return /\d\.\d/.test(text) ? 0 : (text.match(COMMA_BETWEEN_DIGITS) ?? []).length;
}

/**
 * @param {string} text - as typed or pasted
 * @returns {string[]|null} tokens, or null when the text holds anything else: `LAT`, `LON`, `N`, `S`, `E`, `W`, `,` and
 *   numbers with an optional sign and an optional `°`, `'` or `"`
 */
export function tokenizeCoordinates(text) {
  let normalizedText = extractEmbeddedPair(text.trim().toUpperCase());
  // One comma separates the two values. Two are their decimal marks.
  if (countPossibleDecimalCommas(normalizedText) === 2) {
    normalizedText = normalizedText.replace(COMMA_BETWEEN_DIGITS, '$1.');
  }
  for (const [pattern, replacement] of REPLACEMENTS) normalizedText = normalizedText.replace(pattern, replacement);

  const tokens = normalizedText.replace(SEPARATOR, ',').match(TOKEN) ?? [];
  return tokens.every((token) => KNOWN_TOKEN.test(token)) ? tokens : null;
}
