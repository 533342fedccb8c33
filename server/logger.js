import pino from 'pino';
import pinoHttp from 'pino-http';

// Only the listed properties are logged, so a header, a body or a query parameter never is.
const serializers = {
  req: (request) => ({ method: request.method, path: redactPath(request.originalUrl) }),
  res: (response) => ({ statusCode: response.statusCode, userId: response.req.user?.id }),
  err: serializeError,
};

/**
 * @param {object} options
 * @param {string} options.level - a pino level, or `silent`
 * @param {{write: Function}} [options.destination] - receives JSON lines; standard output by default
 * @returns {import('pino').Logger}
 */
export function createLogger({ level, destination }) {
  return pino({ level, serializers: { err: serializeError } }, destination);
}

/**
 * @param {import('pino').Logger} logger
 * @returns {Function} middleware that logs one line per request, with the error in `response.err` if there is one
 */
export function createRequestLogger(logger) {
  const customLogLevel = (request, response) => (response.err ? 'error' : 'info');
  return pinoHttp({ logger, serializers, wrapSerializers: false, customLogLevel });
}

function redactPath(url) {
  const [path] = url.split('?');
  return path.replace(/\/members\/.+/i, '/members/:email');
}

// Drizzle's error message lists the query's parameters, such as password hashes. Its cause does not.
function serializeError(error) {
  const { name, code, message, stack } = error.cause ?? error;
  return { name, code, message, stack };
}
