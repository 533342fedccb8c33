import { ApiError } from '../errors.js';

/** Middleware for a request that no route handled. */
export function rejectUnknownRoute() {
  throw new ApiError('route_not_found');
}

/** Error middleware that replies `{ error: { code, message } }`. Express recognizes it by its four parameters. */
export function handleError(error, request, response, next) {
  // Only a warning, because phones often lose their connection during a transfer.
  if (response.destroyed) {
    request.log.warn({ err: error }, 'connection closed before the reply');
    return;
  }

  const apiError = toApiError(error);
  if (apiError.code === 'internal_error') response.err = error;
  response.status(apiError.statusCode).set(apiError.headers).json({ error: apiError });
}

// Express and its body parser give the errors that a client caused a 4xx `status`.
function toApiError(error) {
  if (error instanceof ApiError) return error;

  switch (error.status) {
    case 400:
      return new ApiError('malformed_request', describeMalformedRequest(error));
    case 413:
      return new ApiError('request_too_large', `body: expected at most ${error.limit} bytes after decompression`);
    case 415:
      return new ApiError('unsupported_media_type', `body: ${error.message}`);
    default:
      return new ApiError('internal_error');
  }
}

function describeMalformedRequest(error) {
  if (error.name === 'URIError') return 'path: expected valid percent-encoding';
  // The JSON parser's own message quotes the body, which may hold a password.
  if (error.type === 'entity.parse.failed') return 'body: expected a JSON object';
  return `body: ${error.message}`;
}
