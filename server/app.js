import compression from 'compression';
import express from 'express';
import helmet from 'helmet';
import { createRequestLogger } from './logger.js';
import { createAuthRoutes } from './routes/auth.js';
import { createDeletionRequestRoutes } from './routes/deletionRequests.js';
import { handleError, rejectUnknownRoute } from './routes/errorHandlers.js';
import { createFileRoutes } from './routes/files.js';
import { createHealthRoutes } from './routes/health.js';
import { forbidCaching, requireHttps } from './routes/middleware.js';
import { createProjectRoutes } from './routes/projects.js';
import { createSyncRoutes } from './routes/sync.js';
import { createPasswordHasher } from './services/passwordHasher.js';

// Below this many bytes, the gzip header costs more than compression saves.
const MIN_COMPRESSED_BYTES = 256;

// Helmet's other headers protect HTML pages. The API serves none, and they would outweigh the body of most replies.
const SECURITY_HEADERS = [
  helmet.contentSecurityPolicy({ useDefaults: false, directives: { defaultSrc: ["'none'"] } }),
  helmet.strictTransportSecurity(),
  helmet.xContentTypeOptions(),
];

/**
 * Creates the API. It holds every rule and no state.
 *
 * @param {object} options
 * @param {object} options.store - see store/postgresStore.js
 * @param {object} options.fileStorage - see store/fileStorage.js
 * @param {{now: () => number}} options.clock
 * @param {import('pino').Logger} options.logger
 * @param {object} [options.passwordHasher] - see services/passwordHasher.js
 * @param {string[]} [options.trustedProxies] - addresses or subnets of the proxies that terminate TLS
 * @param {string} [options.restoredBackupTime] - ISO time of the backup from which the store was last restored
 * @returns {import('express').Express}
 */
export function createApp({
  store,
  fileStorage,
  clock,
  logger,
  passwordHasher = createPasswordHasher(),
  trustedProxies = [],
  restoredBackupTime,
}) {
  // The `context` parameter of the functions in routes/ and services/.
  const context = { store, fileStorage, clock, logger, passwordHasher, restoredBackupTime };
  const app = express();
  app.set('trust proxy', trustedProxies);
  app.set('etag', false);
  app.disable('x-powered-by');

  app.use(createRequestLogger(logger));
  app.use(SECURITY_HEADERS);
  app.use(forbidCaching);
  app.use(compression({ threshold: MIN_COMPRESSED_BYTES }));

  // A load balancer probes each instance directly, over plain HTTP.
  app.use(createHealthRoutes(context));
  if (trustedProxies.length > 0) app.use(requireHttps);

  app.use(createAuthRoutes(context));
  app.use(createProjectRoutes(context));
  app.use(createSyncRoutes(context));
  app.use(createFileRoutes(context));
  app.use(createDeletionRequestRoutes(context));

  app.use(rejectUnknownRoute);
  app.use(handleError);
  return app;
}
