/** Reads one half of a coordinate pair from the tokens of tokens.js. */

const UNITS = ['°', "'", '"'];
const AXIS_BY_MARKER = { LAT: 'lat', N: 'lat', S: 'lat', LON: 'lon', E: 'lon', W: 'lon' };
const NEGATIVE_HEMISPHERES = ['S', 'W'];
// One letter per token: a label (L) and a hemisphere (H) can precede or follow one to three numbers (#).
const ANGLE_GRAMMAR = /^(?:L?(?:H#{1,3}|#{1,3}H?)|(?:H#{1,3}|#{1,3}H?)L)$/;
// DDMM.mmm or DDMMSS.s, as receivers and aviation charts write them.
const PACKED_ANGLE = /^(\d{2,3}?)(\d{2})?(\d{2}(?:\.\d+)?)$/;

const isNumber = (token) => /\d/.test(token);
const isHemisphere = (token) => /^[NSEW]$/.test(token);
const hasSign = (number) => /^[+-]/.test(number);

function getGrammarSymbol(token) {
  if (isNumber(token)) return '#';
  return isHemisphere(token) ? 'H' : 'L';
}

/** Only degrees have a sign, only the last part has decimals, and the units are in order. */
function isValidPart(number, index, numbers) {
  const unit = UNITS.find((symbol) => number.endsWith(symbol)) ?? UNITS[index];
  const isLast = index === numbers.length - 1;
  return unit === UNITS[index] && (index === 0 || !hasSign(number)) && (isLast || !number.includes('.'));
}

function unpackAngle(numbers) {
  const match = numbers.length === 1 && PACKED_ANGLE.exec(numbers[0]);
  return match ? match.slice(1).filter(Boolean) : numbers;
}

function findAngleError({ minutes, seconds, hasMinusSign, hemisphere }) {
  if (minutes >= 60) return `Minutes must be below 60, but this has ${minutes}.`;
  if (seconds >= 60) return `Seconds must be below 60, but this has ${seconds}.`;
  if (hasMinusSign && hemisphere && !NEGATIVE_HEMISPHERES.includes(hemisphere)) {
    return `The minus sign and ${hemisphere} point in opposite directions. Remove one of them.`;
  }
  return null;
}

/**
 * @param {string[]} tokens - without separators
 * @returns {object|null} null when the tokens are not one angle; otherwise signed `degrees`, the `axis` that a label or
 *   hemisphere names, whether it `isSigned`, its `notation`, and a user-facing `error` when a value is invalid
 */
export function parseAngle(tokens) {
  if (!ANGLE_GRAMMAR.test(tokens.map(getGrammarSymbol).join(''))) return null;

  const axes = tokens.map((token) => AXIS_BY_MARKER[token]).filter(Boolean);
  const hemisphere = tokens.find(isHemisphere);
  const numbers = hemisphere ? unpackAngle(tokens.filter(isNumber)) : tokens.filter(isNumber);
  if (new Set(axes).size > 1 || !numbers.every(isValidPart)) return null;

  const [wholeDegrees, minutes = 0, seconds = 0] = numbers.map((number) => Math.abs(Number.parseFloat(number)));
  const hasMinusSign = numbers[0].startsWith('-');
  const sign = hasMinusSign || NEGATIVE_HEMISPHERES.includes(hemisphere) ? -1 : 1;
  return {
    degrees: sign * (wholeDegrees + minutes / 60 + seconds / 3600),
    axis: axes[0] ?? null,
    isSigned: hasSign(numbers[0]),
    notation: {
      partCount: numbers.length,
      hasDecimalDegrees: numbers[0].includes('.'),
      hasDegreeMark: numbers[0].endsWith('°'),
    },
    error: findAngleError({ minutes, seconds, hasMinusSign, hemisphere }),
  };
}
