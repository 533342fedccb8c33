import { once } from 'node:events';
import { access, constants, mkdir, readFile } from 'node:fs/promises';
import http from 'node:http';
import https from 'node:https';
import { createApp } from './app.js';
import { systemClock } from './clock.js';
import { createFileStorage } from './store/fileStorage.js';
import { openPostgresStore } from './store/postgresStore.js';

const HTTP_OPTIONS = {
  // Site imagery can take hours over a field link. A stalled transfer ends at INACTIVITY_TIMEOUT_MS.
  requestTimeout: 4 * 60 * 60 * 1000,
  // Longer than the 60 s for which load balancers commonly reuse an idle connection.
  keepAliveTimeout: 65_000,
};
const INACTIVITY_TIMEOUT_MS = 60_000;

// Longer than a phone waits for a reply.
const SHUTDOWN_TIMEOUT_MS = 25_000;
const IDLE_CHECK_INTERVAL_MS = 100;

/**
 * Applies migrations and starts to listen.
 *
 * @param {object} settings - from readServerSettings
 * @param {import('pino').Logger} logger
 * @returns {Promise<{port: number, shutDown: () => Promise<void>}>} `shutDown` lets requests in flight finish
 */
export async function startServer(settings, logger) {
  const httpServer = await createHttpServer(settings);
  await mkdir(settings.UPLOAD_DIRECTORY, { recursive: true });
  await access(settings.UPLOAD_DIRECTORY, constants.W_OK);

  const store = await openPostgresStore({ databaseUrl: settings.DATABASE_URL, logger });
  const fileStorage = createFileStorage(settings.UPLOAD_DIRECTORY);
  const app = createApp({
    store,
    fileStorage,
    clock: systemClock,
    logger,
    trustedProxies: settings.TRUSTED_PROXIES,
    restoredBackupTime: settings.RESTORED_BACKUP_TIME,
  });

  httpServer.on('request', app);
  httpServer.setTimeout(INACTIVITY_TIMEOUT_MS);
  httpServer.listen(settings.PORT, settings.HOST);
  await once(httpServer, 'listening');

  async function shutDown() {
    await drainConnections(httpServer);
    await store.close();
  }
  return { port: httpServer.address().port, shutDown };
}

async function createHttpServer({ TLS_CERTIFICATE_FILE, TLS_KEY_FILE }) {
  if (!TLS_CERTIFICATE_FILE) return http.createServer(HTTP_OPTIONS);
  const [cert, key] = await Promise.all([readFile(TLS_CERTIFICATE_FILE), readFile(TLS_KEY_FILE)]);
  return https.createServer({ ...HTTP_OPTIONS, cert, key });
}

async function drainConnections(httpServer) {
  httpServer.close();
  // `close` ends only the connections that are idle now; a keep-alive one becomes idle after its reply.
  const idleTimer = setInterval(() => httpServer.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const timeoutTimer = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await once(httpServer, 'close');
  clearInterval(idleTimer);
  clearTimeout(timeoutTimer);
}
