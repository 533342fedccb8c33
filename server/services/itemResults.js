import { ApiError } from '../errors.js';

/**
 * @param {string|null} itemId
 * @param {Error} error - thrown again unless it is a refusal, so that a server fault is never stored as a result
 * @returns {{id: string|null, statusCode: number, error: object}} the result of a refused queue item
 */
export function toRefusalResult(itemId, error) {
  if (!(error instanceof ApiError)) throw error;
  return { id: itemId, statusCode: error.statusCode, error: error.toJSON() };
}
