import { randomUUID } from 'node:crypto';
import { orderBy, sortBy } from 'es-toolkit';

/**
 * @param {object} users - the table of users
 * @param {() => object} createTable
 * @returns {object} the store's queries for users, tokens, login failures and deletion requests
 */
export function createAccountQueries(users, createTable) {
  const tokens = createTable();
  const loginFailures = createTable();
  const deletionRequests = createTable();
  const findUserByEmail = async (email) => users.findRows((user) => user.email === email)[0] ?? null;

  return {
    findUserByEmail,
    listUsers: async (ids) => users.getRows(ids),
    lockUser: async (id) => users.getRow(id),
    updateUser: async (id, fields) => users.setRow(id, { ...users.getRow(id), ...fields }),
    async insertUser(user) {
      if (await findUserByEmail(user.email)) return false;
      users.setRow(user.id, user);
      return true;
    },

    insertToken: async (token) => tokens.setRow(token.hash, token),
    async findToken(hash) {
      const token = tokens.getRow(hash);
      return token && { ...token, user: users.getRow(token.userId) };
    },
    deleteSessionTokens: async (sessionId) => tokens.deleteRows(matchFields({ sessionId })),
    async deleteEarlierTokens(sessionId, generation) {
      tokens.deleteRows((token) => token.sessionId === sessionId && token.generation < generation);
    },
    async deleteUserTokens(userId, { keptSessionId } = {}) {
      tokens.deleteRows((token) => token.userId === userId && token.sessionId !== keptSessionId);
    },

    insertLoginFailure: async (failure) => loginFailures.setRow(randomUUID(), failure),
    async listLoginFailures({ email, address, now }) {
      const failures = loginFailures.findRows((failure) => failure.email === email || failure.address === address);
      const currentFailures = failures.filter((failure) => failure.expiresAt > now);
      return orderBy(currentFailures, ['expiresAt'], ['desc']);
    },
    deleteLoginFailures: async (filter) => loginFailures.deleteRows(matchFields(filter)),
    async deleteExpiredRows(now) {
      for (const table of [tokens, loginFailures]) table.deleteRows((row) => row.expiresAt <= now);
    },

    saveDeletionRequest: async (deletionRequest) => deletionRequests.setRow(deletionRequest.id, deletionRequest),
    listDeletionRequests: async (filter) => sortBy(deletionRequests.findRows(matchFields(filter)), ['requestedAt']),
  };
}

function matchFields(fields) {
  return (row) => Object.entries(fields).every(([name, value]) => row[name] === value);
}
