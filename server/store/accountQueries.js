import { and, desc, eq, getTableColumns, gt, lt, lte, ne, or } from 'drizzle-orm';
import { matchAny } from './rows.js';
import { deletionRequests, loginFailures, tokens, users } from './schema/accounts.js';

/**
 * @param {object} database - a Drizzle database or transaction
 * @returns {object} the store's queries for users and their deletion requests
 */
export function createUserQueries(database) {
  return {
    async findUserByEmail(email) {
      const [user] = await database.select().from(users).where(eq(users.email, email));
      return user ?? null;
    },

    async listUsers(ids) {
      if (ids.length === 0) return [];
      return database.select().from(users).where(matchAny(users.id, ids));
    },

    /** Returns the user, and holds its row lock until the transaction ends. */
    async lockUser(id) {
      const [user] = await database.select().from(users).where(eq(users.id, id)).for('no key update');
      return user ?? null;
    },

    /** Returns false when the email is taken. */
    async insertUser(user) {
      const { rowCount } = await database.insert(users).values(user).onConflictDoNothing();
      return rowCount === 1;
    },

    async updateUser(id, fields) {
      await database.update(users).set(fields).where(eq(users.id, id));
    },

    async saveDeletionRequest(deletionRequest) {
      await database
        .insert(deletionRequests)
        .values(deletionRequest)
        .onConflictDoUpdate({ target: deletionRequests.id, set: { status: deletionRequest.status } });
    },

    /** Takes `userId`, `status` or both. Returns the oldest request first. */
    async listDeletionRequests(filter) {
      return database
        .select()
        .from(deletionRequests)
        .where(matchColumns(deletionRequests, filter))
        .orderBy(deletionRequests.requestedAt);
    },
  };
}

/**
 * @param {object} database - a Drizzle database or transaction
 * @returns {object} the store's queries for tokens and login failures
 */
export function createSessionQueries(database) {
  return {
    async insertToken(token) {
      await database.insert(tokens).values(token);
    },

    /** Returns the token with its `user`, or null. */
    async findToken(hash) {
      const [token] = await database
        .select({ ...getTableColumns(tokens), user: users })
        .from(tokens)
        .innerJoin(users, eq(users.id, tokens.userId))
        .where(eq(tokens.hash, hash));
      return token ?? null;
    },

    async deleteSessionTokens(sessionId) {
      await database.delete(tokens).where(eq(tokens.sessionId, sessionId));
    },

    async deleteEarlierTokens(sessionId, generation) {
      await database.delete(tokens).where(and(eq(tokens.sessionId, sessionId), lt(tokens.generation, generation)));
    },

    async deleteUserTokens(userId, { keptSessionId } = {}) {
      const isOtherSession = keptSessionId ? ne(tokens.sessionId, keptSessionId) : undefined;
      await database.delete(tokens).where(and(eq(tokens.userId, userId), isOtherSession));
    },

    async insertLoginFailure(failure) {
      await database.insert(loginFailures).values(failure);
    },

    /** Returns the unexpired failures of the email or of the address, newest first. */
    async listLoginFailures({ email, address, now }) {
      const isRelated = or(eq(loginFailures.email, email), eq(loginFailures.address, address));
      return database
        .select()
        .from(loginFailures)
        .where(and(isRelated, gt(loginFailures.expiresAt, now)))
        .orderBy(desc(loginFailures.expiresAt));
    },

    /** Takes `email`, and optionally `address`. */
    async deleteLoginFailures(filter) {
      await database.delete(loginFailures).where(matchColumns(loginFailures, filter));
    },

    async deleteExpiredRows(now) {
      await database.delete(tokens).where(lte(tokens.expiresAt, now));
      await database.delete(loginFailures).where(lte(loginFailures.expiresAt, now));
    },
  };
}

function matchColumns(table, filter) {
  return and(...Object.entries(filter).map(([columnName, value]) => eq(table[columnName], value)));
}
