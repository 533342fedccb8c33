import express from 'express';
import { ApiError } from '../errors.js';
import { verifyAccessToken } from '../services/sessions.js';

const DEFAULT_BODY_LIMIT_BYTES = 16 * 1024;

/** Middleware that keeps tokens and project data out of every cache. */
export function forbidCaching(request, response, next) {
  response.set('Cache-Control', 'no-store');
  next();
}

/** Middleware that refuses a request that neither this server nor a trusted proxy received over TLS. */
export function requireHttps(request, response, next) {
  if (!request.secure) throw new ApiError('https_required');
  next();
}

/**
 * @param {import('express').Request} request
 * @returns {string|undefined} the token of the Authorization header
 */
export function getBearerToken(request) {
  return request.get('Authorization')?.match(/^Bearer +(\S+)$/i)?.[1];
}

/**
 * @param {object} context
 * @returns {Function} middleware that sets `request.user` and `request.sessionId`, or refuses with 401
 */
export function requireUser(context) {
  return async (request, response, next) => {
    const { user, sessionId } = await verifyAccessToken(context, getBearerToken(request));
    request.user = user;
    request.sessionId = sessionId;
    next();
  };
}

/**
 * @param {number} [limitBytes] - the largest body, after decompression
 * @returns {Function[]} middleware that sets `request.body`
 */
export function readJsonBody(limitBytes = DEFAULT_BODY_LIMIT_BYTES) {
  return [requireJsonContentType, express.json({ limit: limitBytes })];
}

function requireJsonContentType(request, response, next) {
  // `is` returns null for a request without a body.
  if (request.is('json') === false && request.get('Content-Length') !== '0') {
    throw new ApiError('unsupported_media_type', 'Content-Type: expected application/json');
  }
  next();
}
