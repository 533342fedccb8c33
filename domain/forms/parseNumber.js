/** Spellings that may follow a number, by the unit of its field. */
const UNIT_SUFFIXES = {
  '%': /(%|percent|pct)$/,
  in: /(inches|inch|in\.?|"|”|''|′′)$/,
  ft: /(feet|foot|ft\.?|'|’|′)$/,
  cm: /(centimeters?|cm)$/,
  m: /(meters?|m)$/,
};

const DECIMAL = /^[+-]?(\d+[.,]?|\d*[.,]\d+)$/;
// "1,250" is 1250 in the United States and 1.25 on a keypad that has only a comma.
const AMBIGUOUS_COMMA = /^[+-]?[1-9]\d{0,2},\d{3}$/;
// "1/2", "1 1/2", "1-1/2"
const FRACTION = /^(?:(\d+)[ -]+)?(\d+) ?[/⁄] ?([1-9]\d*)$/;
// "5-10", "5 to 10"
const RANGE = /^[\d.,]+ ?(-|to) ?[\d.,]+$/;
// "<1", "~5", "20+", "trace"
const ESTIMATE = /^([<>≤≥~].*|.*\+|t|tr|trace)$/;
// "30 cm" in a field of another unit
const NUMBER_WITH_SUFFIX = /^[\d.,]+ ?[a-z%"'”’′]+\.?$/;
const FRACTION_CHARACTER = /[¼-¾⅐-⅞]/g;
const MAX_NUMBER_LENGTH = 24;

function normalizeText(text, unit) {
  // Without the inserted space, NFKC turns "1½" into "11⁄2".
  const normalizedText = text
    .replace(FRACTION_CHARACTER, ' $&')
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[−–—]/g, '-')
    .replace(/\s+/g, ' ')
    .trim();
  const unitSuffix = UNIT_SUFFIXES[unit];
  return unitSuffix ? normalizedText.replace(unitSuffix, '').trim() : normalizedText;
}

function describeError(text) {
  if (RANGE.test(text)) return 'Enter one number, not a range.';
  if (ESTIMATE.test(text)) return 'Enter your best estimate as a number, such as 0.5.';
  if (NUMBER_WITH_SUFFIX.test(text)) return 'Enter only the number, in the unit shown.';
  return 'Enter a number, such as 12.5.';
}

/**
 * Parses a typed number: "12,5", " 40 %", ".5" and "1 1/2" are all accepted.
 *
 * @param {string} text
 * @param {{unit?: string}} [options] - `unit` is the only unit that may follow the number: %, in, ft, cm or m
 * @returns {{value: number|null}|{error: string}} `value` is null for blank text; `error` is user-facing
 */
export function parseNumber(text, { unit = '%' } = {}) {
  if (text.trim() === '') return { value: null };
  if (text.trim().length > MAX_NUMBER_LENGTH) return { error: 'This number is too long.' };

  const numberText = normalizeText(text, unit);
  if (AMBIGUOUS_COMMA.test(numberText)) {
    return { error: `Enter ${numberText.replace(',', '')} or ${numberText.replace(',', '.')}, without the comma.` };
  }
  if (DECIMAL.test(numberText)) return { value: Number(numberText.replace(',', '.')) };

  const fraction = FRACTION.exec(numberText);
  if (fraction) {
    const [whole, numerator, denominator] = fraction.slice(1).map((digits) => Number(digits ?? 0));
    // "11/2" is more likely a mistyped 1 1/2 than 5.5.
    if (numerator < denominator) return { value: whole + numerator / denominator };
  }
  return { error: describeError(numberText) };
}

/**
 * Converts typed text to the value that is stored. Text that does not parse is kept, so that no entry is lost.
 *
 * @param {string} text
 * @param {{unit?: string}} [options] - as for parseNumber
 * @returns {number|string|null}
 */
export function toNumberAnswer(text, options) {
  const { value, error } = parseNumber(text, options);
  return error ? text : value;
}

/**
 * @param {*} answer - a stored value
 * @returns {number|null} null unless `answer` is a finite number
 */
export function readNumber(answer) {
  return Number.isFinite(answer) ? answer : null;
}
