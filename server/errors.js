/** Every error that the API returns, as `code: [HTTP status, default message]`. */
export const ERROR_CATALOG = {
  malformed_request: [400, 'The request is malformed.'],
  invalid_credentials: [401, 'The email or password is incorrect.'],
  invalid_token: [401, 'The token is missing, expired or revoked.'],
  https_required: [403, 'The request must use HTTPS.'],
  wrong_password: [403, 'The current password is incorrect.'],
  not_a_member: [403, 'You are not a member of this project.'],
  lead_only: [403, 'Only the project lead can make this change.'],
  project_id_taken: [403, "id belongs to another user's project."],
  wrong_project: [403, 'The record belongs to another project.'],
  sheet_locked: [403, 'This sheet is locked. Ask the project lead to reopen it.'],
  point_has_locked_sheet: [403, 'Only the project lead can move or delete a sample point that has a locked sheet.'],
  route_not_found: [404, 'No route matches this method and path.'],
  record_not_found: [404, 'id names no record on the server.'],
  file_not_found: [404, 'The file has not been uploaded yet.'],
  version_conflict: [409, 'The record changed since baseVersion. Both copies are kept.'],
  request_too_large: [413, 'The request is too large.'],
  unsupported_media_type: [415, 'The request body has an unsupported type.'],
  invalid_field: [422, 'A field is invalid.'],
  invalid_sheet: [422, 'The sheet cannot be marked complete.'],
  invalid_geometry: [422, 'The geometry is invalid.'],
  unknown_record: [422, 'entityId names no record on the server.'],
  parent_not_found: [422, 'The parent record does not exist on the server.'],
  record_too_large: [422, 'The record is too large.'],
  item_failed: [422, 'The server could not process this record.'],
  item_withdrawn: [422, 'The item was withdrawn. Send it again under a new id.'],
  unknown_email: [422, 'No account uses this email address.'],
  email_taken: [422, 'An account already uses this email address.'],
  lead_not_removable: [422, 'The project lead cannot be removed.'],
  too_many_attempts: [429, 'Too many failed attempts. Try again later.'],
  internal_error: [500, 'The server failed to handle the request.'],
  database_unavailable: [503, 'The database is unavailable.'],
};

/** A refusal that the caller may see. Any other error is logged and reported as `internal_error`. */
export class ApiError extends Error {
  /**
   * @param {string} code - a key of ERROR_CATALOG
   * @param {string} [message] - replaces the catalog's message, to name a field or a limit
   */
  constructor(code, message) {
    const [statusCode, defaultMessage] = ERROR_CATALOG[code];
    super(message ?? defaultMessage);
    this.code = code;
    this.statusCode = statusCode;
    this.headers = {};
  }

  /** @returns {{code: string, message: string}} the `error` member of a reply or of a push result */
  toJSON() {
    return { code: this.code, message: this.message };
  }
}

/**
 * @param {Error} error
 * @returns {string} one line for an operator, without the query parameters that Drizzle's own message lists
 */
export function describeFailure(error) {
  const { message, code } = error.cause ?? error;
  // A refused connection to a host with several addresses has a code and no message.
  return message || code;
}
