import { MAX_TEXT_LENGTH } from '@sedgeline/domain/records/limits.js';
import { ApiError } from './errors.js';

// Bounds the work of schema validation, which describes every invalid value. A vertex with its metadata is 18 values.
export const MAX_VALUE_COUNT = 300_000;
const MAX_NESTING_DEPTH = 12;
const MAX_KEY_LENGTH = 128;

/**
 * Makes untrusted JSON safe to process and to store. PostgreSQL rejects NUL and unpaired surrogates, which pasted or
 * truncated text can hold. Refusing them would block a sheet's sync over an invisible character, so NUL is removed
 * and an unpaired surrogate becomes U+FFFD.
 *
 * @param {*} value - parsed JSON
 * @param {string} valueName - prefixes the field's path in a message
 * @returns {*} `value` itself, or a copy when some text in it had to change
 * @throws {ApiError} `invalid_field` for input past a limit, a non-finite number or a `__proto__` key
 */
export function sanitizeJson(value, valueName) {
  const traversal = { path: [valueName], valueCount: 0, isStorable: true };
  checkValue(value, traversal);
  return traversal.isStorable ? value : toStorableValue(value);
}

// `traversal` is the path of the current value, the number of values so far, and whether all their text is storable.
function checkValue(value, traversal) {
  traversal.valueCount += 1;
  checkLimit(traversal.valueCount, MAX_VALUE_COUNT, 'values in all', traversal);

  if (typeof value === 'string') checkText(value, MAX_TEXT_LENGTH, 'characters', traversal);
  if (typeof value === 'number' && !Number.isFinite(value)) throw createError('expected a finite number', traversal);
  if (typeof value === 'object' && value !== null) checkMembers(value, traversal);
}

function checkMembers(container, traversal) {
  checkLimit(traversal.path.length, MAX_NESTING_DEPTH, 'nesting levels', traversal);
  for (const key of Array.isArray(container) ? container.keys() : Object.keys(container)) {
    if (typeof key === 'string') checkKey(key, traversal);
    traversal.path.push(key);
    checkValue(container[key], traversal);
    traversal.path.pop();
  }
}

function checkKey(key, traversal) {
  checkText(key, MAX_KEY_LENGTH, 'characters in a key', traversal);
  if (toStorableText(key) === '__proto__') throw createError('expected no __proto__ key', traversal);
}

function checkText(text, maxLength, unit, traversal) {
  checkLimit(text.length, maxLength, unit, traversal);
  if (!isStorableText(text)) traversal.isStorable = false;
}

function toStorableValue(value) {
  if (typeof value === 'string') return toStorableText(value);
  if (typeof value !== 'object' || value === null) return value;
  if (Array.isArray(value)) return value.map(toStorableValue);
  return Object.fromEntries(
    Object.entries(value).map(([key, member]) => [toStorableText(key), toStorableValue(member)]),
  );
}

function isStorableText(text) {
  return !text.includes('\0') && text.isWellFormed();
}

function toStorableText(text) {
  return isStorableText(text) ? text : text.replaceAll('\0', '').toWellFormed();
}

function checkLimit(count, maxCount, unit, traversal) {
  if (count > maxCount) throw createError(`expected at most ${maxCount} ${unit}`, traversal);
}

// The message quotes raw keys, and is stored with the item's result.
function createError(message, { path }) {
  return new ApiError('invalid_field', `${toStorableText(path.join('.'))}: ${message}`);
}
