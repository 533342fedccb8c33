/** How each type of field checks and prints its stored value. Answers arrive as untrusted JSON. */
import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { MAX_TEXT_LENGTH } from '../records/limits.js';
import { formatYesNo } from './formatValues.js';
import { parseNumber } from './parseNumber.js';

const LOCAL_DATE = /^\d{4}-\d{2}-\d{2}$/;

/**
 * @param {*} answer - a stored value
 * @returns {string} the trimmed text, or '' unless `answer` is a string
 */
export function readText(answer) {
  return typeof answer === 'string' ? answer.trim() : '';
}

/**
 * @param {*} answer - a stored value
 * @returns {boolean} false for a missing answer or blank text; true for 0 and false
 */
export function isAnswered(answer) {
  return typeof answer === 'string' ? answer.trim() !== '' : answer !== null && answer !== undefined;
}

/**
 * @param {*} value - a stored value of any shape
 * @returns {string}
 */
export function stringifyValue(value) {
  return typeof value === 'string' ? value : JSON.stringify(value);
}

const isLocalDate = (value) => typeof value === 'string' && LOCAL_DATE.test(value) && isValid(parseISO(value));
const findOption = (value, field) => field.options.find((option) => option.value === value);

function validateText(value, field) {
  if (typeof value !== 'string') return 'Enter text.';
  if (value.length > MAX_TEXT_LENGTH) return `Use at most ${MAX_TEXT_LENGTH} characters.`;
  return field.pattern && !field.pattern.test(value) ? field.patternMessage : null;
}

function validateNumber(value, { min = 0, max = Infinity, unit }) {
  if (!Number.isFinite(value)) return parseNumber(readText(value), { unit }).error ?? 'Enter a number.';
  if (value >= min && value <= max) return null;
  return max === Infinity ? `Enter ${min} or more.` : `Enter a number from ${min} to ${max}.`;
}

function describeNumber(value, { unit }) {
  if (!Number.isFinite(value) || !unit) return stringifyValue(value);
  return unit === '%' ? `${value}%` : `${value} ${unit}`;
}

const yesNo = {
  validate: (value) => (typeof value === 'boolean' ? null : 'Choose Yes or No.'),
  describe: formatYesNo,
  requiredMessage: 'Choose Yes or No.',
};

/**
 * `validate(value, field)` returns a user-facing message or null, and `describe(value, field)` returns text. A type that
 * stores nothing under its own id, such as a table or a checklist, has no entry.
 */
export const ANSWER_TYPES = {
  text: { validate: validateText, describe: stringifyValue, requiredMessage: 'Fill this in.' },
  number: { validate: validateNumber, describe: describeNumber, requiredMessage: 'Enter a number.' },
  date: {
    validate: (value) => (isLocalDate(value) ? null : 'Choose a date.'),
    describe: (value) => (isLocalDate(value) ? format(parseISO(value), 'MMM d, yyyy') : stringifyValue(value)),
    requiredMessage: 'Choose a date.',
  },
  choice: {
    validate: (value, field) => (findOption(value, field) ? null : 'Choose one of the options.'),
    describe: (value, field) => findOption(value, field)?.label ?? stringifyValue(value),
    requiredMessage: 'Choose one.',
  },
  checkbox: {
    validate: () => null,
    describe: (value) => (value === true ? 'Checked' : 'Not checked'),
    requiredMessage: 'Check this box.',
  },
  yesNo,
  verdict: yesNo,
};
