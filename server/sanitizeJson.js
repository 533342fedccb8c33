import { MAX_TEXT_LENGTH } from '@sedgeline/domain/records/limits.js';
import { ApiError } from './errors.js';

export const MAX_NESTING_DEPTH = 12;
const MAX_KEY_LENGTH = 128;

/**
 * Makes untrusted JSON safe to process and to store. PostgreSQL rejects NUL and unpaired surrogates, which pasted or
 * truncated text can hold. Refusing them would strand a sheet over a character that nobody can see, so NUL is removed
 * and an unpaired surrogate becomes U+FFFD.
 *
 * @param {*} value - parsed JSON
 * @param {string} valueName - prefixes the field's path in a message
 * @returns {*} a copy of `value`
 * @throws {ApiError} `invalid_field` for excessive nesting or text, a non-finite number or a `__proto__` key
 */
export function sanitizeJson(value, valueName) {
  return sanitizeValue(value, [valueName]);
}

function sanitizeValue(value, path) {
  if (typeof value === 'string') return sanitizeText(value, path);
  if (typeof value === 'number' && !Number.isFinite(value)) throw createError(path, 'expected a finite number');
  if (typeof value !== 'object' || value === null) return value;

  if (path.length > MAX_NESTING_DEPTH) throw createError(path, `expected at most ${MAX_NESTING_DEPTH} nesting levels`);
  if (Array.isArray(value)) return value.map((element, index) => sanitizeMember(element, index, path));

  const object = {};
  for (const key of Object.keys(value)) object[sanitizeKey(key, path)] = sanitizeMember(value[key], key, path);
  return object;
}

// One path array serves the whole traversal, because a push holds hundreds of thousands of values.
function sanitizeMember(value, key, path) {
  path.push(key);
  const sanitizedValue = sanitizeValue(value, path);
  path.pop();
  return sanitizedValue;
}

function sanitizeKey(key, path) {
  if (key.length > MAX_KEY_LENGTH) throw createError(path, `expected keys of at most ${MAX_KEY_LENGTH} characters`);
  const sanitizedKey = sanitizeText(key, path);
  if (sanitizedKey === '__proto__') throw createError([...path, sanitizedKey], 'reserved key');
  return sanitizedKey;
}

function sanitizeText(text, path) {
  if (text.length > MAX_TEXT_LENGTH) throw createError(path, `expected at most ${MAX_TEXT_LENGTH} characters`);
  return text.replaceAll('\0', '').toWellFormed();
}

function createError(path, message) {
  return new ApiError('invalid_field', `${path.join('.')}: ${message}`);
}
