// The server words these refusals for programmers. It words all others for the user.
const EXPLANATIONS = {
  parent_not_found: 'The record that this belongs to has not been accepted. Retry that one first.',
  unknown_record: 'The server no longer has this record.',
  record_not_found: 'The server no longer has this record.',
  record_too_large: 'This sheet holds more than the server accepts. Remove some rows or text.',
  request_too_large: 'This is larger than the server accepts.',
  unsupported_media_type: 'The file is damaged, or of a kind that the server does not accept.',
  project_id_taken: 'This project belongs to another user.',
};

// The server's message names the field and its problem, so it follows the explanation.
const INTRODUCTIONS = {
  invalid_field: 'A value is not valid',
  invalid_sheet: 'This sheet can’t be marked complete',
  invalid_geometry: 'This shape is not valid',
};

/**
 * @param {{code: string, message: string}} error - from an error body or a push result
 * @returns {string} text for the user
 */
export function getRefusalMessage({ code, message }) {
  if (code in INTRODUCTIONS) return `${INTRODUCTIONS[code]} (${message})`;
  return EXPLANATIONS[code] ?? message;
}
