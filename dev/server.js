/** The local stand-in for the production server: the same app, with test logins and fault switches in front. */
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import cors from 'cors';
import express from 'express';
import { createApp } from '../server/app.js';
import { systemClock } from '../server/clock.js';
import { createLogger } from '../server/logger.js';
import { createPasswordHasher } from '../server/services/passwordHasher.js';
import { createUser } from '../server/services/users.js';
import { createFileStorage } from '../server/store/fileStorage.js';
import { createMemoryStore } from './memoryStore/index.js';
import { createSwitches, createSwitchRouter } from './serverSwitches.js';
import { TEST_LOGINS } from './testLogins.js';

// The test passwords are public, so a costly hash would only slow every test down.
const FAST_HASH_COST = { N: 16, r: 1, p: 1 };

/**
 * @param {object} [options]
 * @param {string} [options.host] - loopback by default
 * @param {number} [options.port] - any free port by default
 * @param {string} [options.databaseUrl] - a PostgreSQL database; in-memory tables when absent
 * @param {string} [options.uploadDirectory] - keeps files between runs; a temporary directory when absent
 * @param {string} [options.restoredBackupTime] - see server/app.js
 * @param {{now: () => number}} [options.clock]
 * @param {import('pino').Logger} [options.logger] - logs only server faults by default
 * @returns {Promise<object>} `{ apiBaseUrl, port, store, context, switches, createUser, close }`; `context` is what
 *   the functions of server/services/ take
 */
export async function startDevServer({
  host = '127.0.0.1',
  port = 0,
  databaseUrl,
  uploadDirectory,
  restoredBackupTime,
  clock = systemClock,
  logger = createLogger({ level: 'error', destination: process.stderr }),
} = {}) {
  const store = await openStore(databaseUrl, logger);
  const fileDirectory = uploadDirectory ?? (await mkdtemp(path.join(tmpdir(), 'sedgeline-uploads-')));
  const fileStorage = createFileStorage(fileDirectory);
  const context = { store, fileStorage, clock, logger, passwordHasher: createPasswordHasher(FAST_HASH_COST) };
  await createTestLogins(context);

  const switches = createSwitches();
  const app = express();
  // The browser preview runs on another origin.
  app.use(cors({ exposedHeaders: ['Retry-After'] }));
  app.use(createSwitchRouter(switches));
  app.use(createApp({ ...context, restoredBackupTime }));

  const httpServer = app.listen(port, host);
  // Tests share this process. After a long synchronous task, an idle timeout would reset a connection that is being reused.
  httpServer.keepAliveTimeout = 0;
  await once(httpServer, 'listening');
  const listeningPort = httpServer.address().port;

  async function close() {
    httpServer.close();
    httpServer.closeAllConnections();
    await once(httpServer, 'close');
    await store.close();
    if (!uploadDirectory) await rm(fileDirectory, { recursive: true, force: true });
  }

  return {
    apiBaseUrl: `http://${host}:${listeningPort}`,
    port: listeningPort,
    store,
    context,
    switches,
    createUser: (account) => createUser(context, account),
    close,
  };
}

async function openStore(databaseUrl, logger) {
  if (!databaseUrl) return createMemoryStore();
  // Loaded on demand: most tests use the in-memory tables, and Drizzle is slow to load.
  const { openPostgresStore } = await import('../server/store/postgresStore.js');
  return openPostgresStore({ databaseUrl, logger });
}

async function createTestLogins(context) {
  for (const login of Object.values(TEST_LOGINS)) {
    const user = await context.store.findUserByEmail(login.email);
    if (!user) await createUser(context, login);
  }
}
