import { startDevServer } from '../server.js';

/**
 * Starts the API on a free loopback port, with the users of dev/testLogins.js and no projects.
 *
 * @param {object} [options] - also takes the options of startDevServer, such as `clock`
 * @param {'memory'|'postgres'} [options.storeType] - `postgres` uses a new database, which `close` drops
 * @returns {Promise<object>} `{ apiBaseUrl, store, context, switches, createUser, close }`
 */
export async function startTestServer({ storeType = 'memory', ...serverOptions } = {}) {
  if (storeType === 'memory') return startDevServer(serverOptions);

  const { createTestDatabase } = await import('./testDatabase.js');
  const { databaseUrl, dropDatabase } = await createTestDatabase();
  const server = await startDevServer({ ...serverOptions, databaseUrl });

  async function close() {
    await server.close();
    await dropDatabase();
  }
  return { ...server, databaseUrl, close };
}
