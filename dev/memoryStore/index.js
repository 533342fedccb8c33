import { Mutex } from 'async-mutex';
import { mapValues } from 'es-toolkit';
import { createAccountQueries } from './accountQueries.js';
import { createRecordQueries } from './recordQueries.js';
import { createTable } from './table.js';

/**
 * Creates the in-memory stand-in for server/store/postgresStore.js. One mutex takes the place of every row lock.
 *
 * @returns {object} a store
 */
export function createMemoryStore() {
  const mutex = new Mutex();
  const undoLog = [];
  const createLoggedTable = () => createTable(undoLog);
  const users = createLoggedTable();
  const queries = {
    ...createAccountQueries(users, createLoggedTable),
    ...createRecordQueries(users, createLoggedTable),
  };

  function runTransaction(callback) {
    return mutex.runExclusive(async () => {
      try {
        return await callback(queries);
      } catch (error) {
        for (const undoWrite of undoLog.reverse()) undoWrite();
        throw error;
      } finally {
        undoLog.length = 0;
      }
    });
  }

  function wrapInTransaction(query) {
    return (...parameters) => runTransaction(() => query(...parameters));
  }

  return {
    ...mapValues(queries, wrapInTransaction),
    runTransaction,
    checkConnection: async () => {},
    close: async () => {},
  };
}
