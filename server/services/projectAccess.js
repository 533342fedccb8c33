import { ApiError } from '../errors.js';

/**
 * @param {object|undefined} project - a project record; undefined when it does not exist
 * @param {string} userId
 * @returns {boolean}
 */
export function isMember(project, userId) {
  return project !== undefined && project.memberIds.includes(userId);
}

/**
 * @param {object|undefined} project - a project record; a missing one gets the same refusal as another team's
 * @param {string} userId
 * @throws {ApiError} `not_a_member`
 */
export function requireMember(project, userId) {
  if (!isMember(project, userId)) throw new ApiError('not_a_member');
}

/**
 * @param {object|undefined} project - a project record
 * @param {string} userId
 * @throws {ApiError} `not_a_member` or `lead_only`
 */
export function requireLead(project, userId) {
  requireMember(project, userId);
  if (project.ownerId !== userId) throw new ApiError('lead_only');
}
