import { Mutex } from 'async-mutex';
import { noop } from 'es-toolkit';
import { applyMigrations, MIGRATIONS } from './migrations.js';

/** The `sql` argument of the functions in db/. A transaction adds `changedTopics` to it. */
function createStatementRunner(connection) {
  return {
    execute: (script) => connection.execAsync(script),
    run: (statement, params = []) => connection.runAsync(statement, params),
    getAll: (statement, params = []) => connection.getAllAsync(statement, params),
    getFirst: (statement, params = []) => connection.getFirstAsync(statement, params),
  };
}

/**
 * Opens and migrates one user's SQLite file.
 *
 * Every statement runs behind one mutex. expo-sqlite's transactions are not exclusive, so a statement from elsewhere
 * would join an open transaction and roll back with it.
 *
 * @param {Function} openDatabase - the service of that name
 * @param {string} userId
 * @returns {Promise<{read: Function, write: Function, subscribe: Function, close: Function}>} `write(task)` runs
 *   `task(sql)` in a transaction, and after the commit calls each subscriber with the Set of changed topics
 */
export async function openUserDatabase(openDatabase, userId) {
  const connection = await openDatabase(`sedgeline-${userId}.db`);
  const sql = createStatementRunner(connection);
  const mutex = new Mutex();
  const listeners = new Set();

  async function runTransaction(task, changedTopics) {
    await sql.execute('BEGIN IMMEDIATE');
    try {
      const result = await task({ ...sql, changedTopics });
      await sql.execute('COMMIT');
      return result;
    } catch (error) {
      // After a full disk SQLite has already rolled back, and the failure of ROLLBACK would hide the cause.
      await sql.execute('ROLLBACK').catch(noop);
      throw error;
    }
  }

  const database = {
    read: (task) => mutex.runExclusive(() => task(sql)),
    async write(task) {
      const changedTopics = new Set();
      const result = await mutex.runExclusive(() => runTransaction(task, changedTopics));
      if (changedTopics.size > 0) listeners.forEach((listener) => listener(changedTopics));
      return result;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close: () => mutex.runExclusive(() => connection.closeAsync()),
  };

  await sql.execute('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON');
  await applyMigrations(database, MIGRATIONS);
  return database;
}
