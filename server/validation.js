import { MAX_PASSWORD_LENGTH } from '@sedgeline/domain/passwords.js';
import { z } from 'zod';
import { ApiError } from './errors.js';

const MAX_EMAIL_LENGTH = 254;
const MAX_KEY_LENGTH = 100;

export const emailSchema = z.string().trim().toLowerCase().max(MAX_EMAIL_LENGTH).pipe(z.email());

/** An identifier that a client chooses: a queue item id, a device id or an idempotency key. */
export const keySchema = z
  .string()
  .max(MAX_KEY_LENGTH)
  .regex(/^[ -~]+$/, 'Expected printable ASCII characters');

/** A time on a phone's clock, however wrong. It is corrected before it is stored. */
export const phoneTimeSchema = z.iso.datetime({ offset: true });

export const passwordSchema = z.string().min(1).max(MAX_PASSWORD_LENGTH);

/**
 * @param {import('zod').ZodType} schema
 * @param {*} input - untrusted
 * @param {string} [inputName] - prefixes the field's path in the message
 * @returns {*} the parsed value
 * @throws {ApiError} `invalid_field`, naming the first invalid field
 */
export function parseInput(schema, input, inputName) {
  const result = schema.safeParse(input);
  if (result.success) return result.data;

  const [issue] = result.error.issues;
  const path = inputName ? [inputName, ...issue.path] : issue.path;
  throw new ApiError('invalid_field', `${path.join('.') || 'body'}: ${issue.message}`);
}
