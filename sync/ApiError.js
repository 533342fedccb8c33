import { getRefusalMessage } from './refusalMessages.js';

const MIN_SERVER_ERROR_STATUS = 500;

// A refusal answers the request itself, so repeating the request cannot succeed.
const REFUSAL_STATUSES = [400, 403, 404, 409, 413, 415, 422];

// These 4xx replies come from a misconfigured deployment or a damaged body, and say nothing about the items in the request.
const DEPLOYMENT_ERROR_CODES = ['https_required', 'malformed_request', 'route_not_found'];

const USER_MESSAGES = {
  offline: 'Connect to sign in.',
  unreachable: 'The server can’t be reached. Check your connection, then try again.',
  timeout: 'The server took too long to answer. Try again where the signal is better.',
  foreignReply: 'This network did not reach the server. If it has a Wi-Fi sign-in page, open that first.',
  serverFailure: 'The server has a problem. Try again in a few minutes.',
  canceled: 'Canceled.',
  signedOut: 'Sign in again to continue.',
};

/** A request failed. `kind` is a key of USER_MESSAGES, or `rejected` for a 4xx reply from the API. */
export class ApiError extends Error {
  constructor(kind, { status = null, code = null, userMessage = USER_MESSAGES[kind], cause } = {}) {
    super(`Request failed with kind ${kind}, status ${status} and code ${code}`, { cause });
    this.name = 'ApiError';
    this.kind = kind;
    this.status = status;
    this.code = code;
    this.userMessage = userMessage;
    this.isRefusal = REFUSAL_STATUSES.includes(status);
  }
}

/**
 * Only the API's own error body gives the error a `status`, so a captive portal's 401 or 403 never signs the user out
 * or refuses an item.
 *
 * @param {number} status - the reply's HTTP status
 * @param {object|null} body - the parsed body, or null when it is not JSON
 * @returns {ApiError}
 */
export function createReplyError(status, body) {
  const { code, message } = body?.error ?? {};
  if (status >= MIN_SERVER_ERROR_STATUS || DEPLOYMENT_ERROR_CODES.includes(code)) return new ApiError('serverFailure');
  if (typeof code !== 'string' || typeof message !== 'string') return new ApiError('foreignReply');
  return new ApiError('rejected', { status, code, userMessage: getRefusalMessage(body.error) });
}
