/** Account administration, for the operator commands. */
import { randomUUID } from 'node:crypto';
import { newPasswordSchema } from '@sedgeline/domain/passwords.js';
import { z } from 'zod';
import { formatTime } from '../clock.js';
import { ApiError } from '../errors.js';
import { emailSchema, parseInput } from '../validation.js';

const MAX_DISPLAY_NAME_LENGTH = 120;

const accountSchema = z.object({
  email: emailSchema,
  displayName: z.string().trim().min(1).max(MAX_DISPLAY_NAME_LENGTH),
  password: newPasswordSchema,
});

/**
 * @param {object} context
 * @param {{email: string, displayName: string, password: string}} account
 * @returns {Promise<{id: string, email: string, displayName: string, createdAt: string}>}
 */
export async function createUser({ store, clock, passwordHasher }, account) {
  const { email, displayName, password } = parseInput(accountSchema, account);
  const user = { id: randomUUID(), email, displayName, createdAt: formatTime(clock.now()) };
  const passwordHash = await passwordHasher.hashPassword(password);

  const isInserted = await store.insertUser({ ...user, passwordHash, isDisabled: false });
  if (!isInserted) throw new ApiError('email_taken');
  return user;
}

/**
 * @param {object} store
 * @param {string} email - in any case
 * @returns {Promise<object>} the user
 * @throws {ApiError} `unknown_email`
 */
export async function requireUserByEmail(store, email) {
  const user = await store.findUserByEmail(parseInput(emailSchema, email, 'email'));
  if (!user) throw new ApiError('unknown_email');
  return user;
}

/**
 * Blocks sign-in and revokes every session. Memberships and records stay.
 *
 * @param {object} context
 * @param {string} email
 */
export function disableUser({ store }, email) {
  return updateAccountAndRevokeSessions(store, email, { isDisabled: true });
}

/**
 * Lets a disabled user sign in again.
 *
 * @param {object} context
 * @param {string} email
 */
export async function enableUser({ store }, email) {
  const user = await requireUserByEmail(store, email);
  await store.updateUser(user.id, { isDisabled: false });
}

/**
 * Sets a new password, revokes every session and clears the failed sign-ins.
 *
 * @param {object} context
 * @param {{email: string, password: string}} credentials
 */
export async function resetPassword({ store, passwordHasher }, { email, password }) {
  const passwordHash = await passwordHasher.hashPassword(parseInput(newPasswordSchema, password, 'password'));
  await updateAccountAndRevokeSessions(store, email, { passwordHash });
}

function updateAccountAndRevokeSessions(store, email, fields) {
  return store.runTransaction(async (transaction) => {
    const user = await requireUserByEmail(transaction, email);
    await transaction.updateUser(user.id, fields);
    await transaction.deleteUserTokens(user.id);
    await transaction.deleteLoginFailures({ email: user.email });
  });
}
