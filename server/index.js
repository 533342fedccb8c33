import { once } from 'es-toolkit';
import { describeFailure } from './errors.js';
import { createLogger } from './logger.js';
import { readServerSettings } from './settings.js';
import { startServer } from './startServer.js';

try {
  const settings = readServerSettings(process.env);
  const logger = createLogger({ level: settings.LOG_LEVEL });
  const server = await startServer(settings, logger);

  // npm forwards the terminal's signal, so one Ctrl-C can arrive twice.
  const handleSignal = once(async (signal) => {
    logger.info({ signal }, 'shutting down');
    await server.shutDown();
  });
  process.on('SIGTERM', handleSignal);
  process.on('SIGINT', handleSignal);
  logger.info({ host: settings.HOST, port: server.port }, 'listening');
} catch (error) {
  console.error(`The server cannot start. ${describeFailure(error)}`);
  process.exit(1);
}
