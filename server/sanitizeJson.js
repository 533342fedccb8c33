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
 * @returns {*} a copy of `value`
 * @throws {ApiError} `invalid_field` for input past a limit, a non-finite number or a `__proto__` key
 */
export function sanitizeJson(value, valueName) {
  return sanitizeValue(value, { path: [valueName], valueCount: 0 });
}

// `traversal` is the path of the current value and the number of values so far.
function sanitizeValue(value, traversal) {
  traversal.valueCount += 1;
  checkLimit(traversal.valueCount, MAX_VALUE_COUNT, 'values in all', traversal);

  if (typeof value === 'string') return sanitizeText(value, traversal);
  if (typeof value === 'number' && !Number.isFinite(value)) throw createError('expected a finite number', traversal);
  if (typeof value !== 'object' || value === null) return value;

  checkLimit(traversal.path.length, MAX_NESTING_DEPTH, 'nesting levels', traversal);
  if (Array.isArray(value)) return value.map((element, index) => sanitizeMember(element, index, traversal));

  const object = {};
  for (const key of Object.keys(value)) {
    object[sanitizeKey(key, traversal)] = sanitizeMember(value[key], key, traversal);
  }
  return object;
}

function sanitizeMember(value, key, traversal) {
  traversal.path.push(key);
  const sanitizedValue = sanitizeValue(value, traversal);
  traversal.path.pop();
  return sanitizedValue;
}

function sanitizeKey(key, traversal) {
  checkLimit(key.length, MAX_KEY_LENGTH, 'characters in a key', traversal);
  const sanitizedKey = toStorableText(key);
  if (sanitizedKey === '__proto__') throw createError('expected no __proto__ key', traversal);
  return sanitizedKey;
}

function sanitizeText(text, traversal) {
  checkLimit(text.length, MAX_TEXT_LENGTH, 'characters', traversal);
  return toStorableText(text);
}

function toStorableText(text) {
  return text.replaceAll('\0', '').toWellFormed();
}

function checkLimit(count, maxCount, unit, traversal) {
  if (count > maxCount) throw createError(`expected at most ${maxCount} ${unit}`, traversal);
}

// The message quotes raw keys, and is stored with the item's result.
function createError(message, { path }) {
  return new ApiError('invalid_field', `${toStorableText(path.join('.'))}: ${message}`);
}
