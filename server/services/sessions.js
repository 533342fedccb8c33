/**
 * A session is a chain of token pairs, numbered by `generation`. Each refresh issues the next pair and revokes the
 * pairs before the presented one, so a refresh whose reply was lost can be repeated.
 */
import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { pick } from 'es-toolkit';
import { formatTime } from '../clock.js';
import { ApiError } from '../errors.js';
import { recordFailure, requireAttemptsLeft } from './loginThrottle.js';

const HOUR_MS = 60 * 60 * 1000;
const TOKEN_BYTES = 32;

// A refresh token outlives the phone's 30-day offline window, so a crew that returns late syncs without a password.
export const TOKEN_LIFETIMES_MS = { access: HOUR_MS, refresh: 90 * 24 * HOUR_MS };

/**
 * @param {object} context
 * @param {{email: string, password: string, address: string}} attempt - `address` is the client's IP address
 * @returns {Promise<{accessToken: string, refreshToken: string, user: object}>}
 */
export async function logIn(context, attempt) {
  const { store, clock } = context;
  await store.deleteExpiredRows(formatTime(clock.now()));
  const verifiedUser = await verifyCredentials(context, attempt);
  if (!verifiedUser) throw new ApiError('invalid_credentials');

  return store.runTransaction(async (transaction) => {
    // The account may have been reset or disabled while its password was being verified.
    const user = await transaction.lockUser(verifiedUser.id);
    if (user.isDisabled || user.passwordHash !== verifiedUser.passwordHash) throw new ApiError('invalid_credentials');
    return issueTokens(transaction, context, { user, sessionId: randomUUID(), generation: 1 });
  });
}

/**
 * @param {object} context
 * @param {string} refreshToken
 * @returns {Promise<{accessToken: string, refreshToken: string, user: object}>}
 */
export async function refreshSession(context, refreshToken) {
  const { store } = context;
  const { userId } = await requireToken(store, context, 'refresh', refreshToken);

  return store.runTransaction(async (transaction) => {
    // Every revocation holds the user's lock, so none can fall between this check and the new tokens.
    await transaction.lockUser(userId);
    const { user, sessionId, generation } = await requireToken(transaction, context, 'refresh', refreshToken);
    await transaction.deleteEarlierTokens(sessionId, generation);
    return issueTokens(transaction, context, { user, sessionId, generation: generation + 1 });
  });
}

/**
 * @param {object} context
 * @param {string|undefined} accessToken
 * @returns {Promise<{user: object, sessionId: string}>}
 * @throws {ApiError} `invalid_token`
 */
export function verifyAccessToken(context, accessToken) {
  return requireToken(context.store, context, 'access', accessToken);
}

/**
 * Revokes a session. Repeating it is harmless.
 *
 * @param {object} context
 * @param {string|undefined} secret - either token of the session
 */
export async function logOut(context, secret) {
  const { store } = context;
  if (!secret) throw new ApiError('invalid_token');
  const token = await store.findToken(hashToken(context, secret));
  if (!token) return;

  await store.runTransaction(async (transaction) => {
    await transaction.lockUser(token.userId);
    await transaction.deleteSessionTokens(token.sessionId);
  });
}

/**
 * Changes the user's password and revokes every session but `sessionId`.
 *
 * @param {object} context
 * @param {object} user - the caller
 * @param {{currentPassword: string, newPassword: string, sessionId: string, address: string}} request
 */
export async function changePassword(context, user, { currentPassword, newPassword, sessionId, address }) {
  const verifiedUser = await verifyCredentials(context, { email: user.email, password: currentPassword, address });
  if (!verifiedUser) throw new ApiError('wrong_password');

  const passwordHash = await context.passwordHasher.hashPassword(newPassword);
  await context.store.runTransaction(async (transaction) => {
    await transaction.updateUser(user.id, { passwordHash });
    await transaction.deleteUserTokens(user.id, { keptSessionId: sessionId });
  });
}

async function verifyCredentials(context, { email, password, address }) {
  const { store, passwordHasher } = context;
  await requireAttemptsLeft(context, { email, address });
  const user = await store.findUserByEmail(email);
  const isCorrect = await passwordHasher.verifyPassword(password, user?.passwordHash);
  // Parallel guesses all pass the first check. This one hides the result of those past the limit.
  await requireAttemptsLeft(context, { email, address });

  if (!isCorrect || user.isDisabled) {
    await recordFailure(context, { email, address });
    return null;
  }
  await store.deleteLoginFailures({ email, address });
  return user;
}

async function requireToken(store, context, kind, secret) {
  const token = secret ? await store.findToken(hashToken(context, secret)) : null;
  const isValid = token?.kind === kind && Date.parse(token.expiresAt) > context.clock.now();
  if (!isValid) throw new ApiError('invalid_token');
  return token;
}

async function issueTokens(transaction, context, { user, sessionId, generation }) {
  async function issueToken(kind) {
    const secret = randomBytes(TOKEN_BYTES).toString('base64url');
    const expiresAt = formatTime(context.clock.now() + TOKEN_LIFETIMES_MS[kind]);
    const hash = hashToken(context, secret);
    await transaction.insertToken({ hash, kind, userId: user.id, sessionId, generation, expiresAt });
    return secret;
  }

  return {
    accessToken: await issueToken('access'),
    refreshToken: await issueToken('refresh'),
    user: pick(user, ['id', 'email', 'displayName', 'createdAt']),
    restoredBackupTime: context.restoredBackupTime,
  };
}

/**
 * A new `restoredBackupTime` invalidates every token. Tokens that were revoked after the backup therefore stay revoked,
 * and each phone learns of the restore at its sign-in, before it can sync.
 */
function hashToken({ restoredBackupTime = '' }, secret) {
  return createHash('sha256').update(secret).update(restoredBackupTime).digest('base64url');
}
