/** Network faults for the local server. Tests set the properties; other processes use `/dev/switches`. */
import { setTimeout as delay } from 'node:timers/promises';
import express from 'express';
import { z } from 'zod';

const DEFAULT_SWITCHES = {
  // Milliseconds to wait before handling a request.
  delayMs: 0,
  // Closes the connection before the API sees the request.
  isOffline: false,
  // An HTTP status to refuse with, or null.
  refusalStatus: null,
  // Lets the API commit, then closes the connection in place of its reply.
  dropsReplies: false,
  // Replies 200 with a Wi-Fi sign-in page.
  isCaptivePortal: false,
  // The switches affect only the paths that start with this.
  pathPrefix: '/',
};

const switchesSchema = z
  .strictObject({
    delayMs: z.int32().nonnegative(),
    isOffline: z.boolean(),
    refusalStatus: z.int().min(400).max(599).nullable(),
    dropsReplies: z.boolean(),
    isCaptivePortal: z.boolean(),
    pathPrefix: z.string(),
  })
  .partial();

/** @returns {object} mutable switches, all off, and `reset()` */
export function createSwitches() {
  const switches = { ...DEFAULT_SWITCHES, reset: () => Object.assign(switches, DEFAULT_SWITCHES) };
  return switches;
}

/**
 * @param {object} switches - from createSwitches
 * @returns {import('express').Router} middleware that applies them, with `GET` and `PATCH /dev/switches`
 */
export function createSwitchRouter(switches) {
  const router = express.Router();

  router.get('/dev/switches', (request, response) => response.json(switches));
  router.patch('/dev/switches', express.json(), (request, response) => {
    const { data, error } = switchesSchema.safeParse(request.body);
    if (error) response.status(422).json({ error: { code: 'invalid_field', message: z.prettifyError(error) } });
    else response.json(Object.assign(switches, data));
  });

  router.use(async (request, response, next) => {
    const isAffected = request.path.startsWith(switches.pathPrefix);
    const { delayMs, isOffline, isCaptivePortal, refusalStatus, dropsReplies } = isAffected
      ? switches
      : DEFAULT_SWITCHES;

    if (delayMs > 0) await delay(delayMs, undefined, { ref: false });
    if (dropsReplies) dropReply(response);

    if (isOffline) response.destroy();
    else if (isCaptivePortal) response.type('html').send('<!doctype html><title>Sign in to Wi-Fi</title>');
    else if (refusalStatus) sendRefusal(response, refusalStatus);
    else next();
  });

  return router;
}

function dropReply(response) {
  response.write = () => response.destroy();
  response.end = () => response.destroy();
}

function sendRefusal(response, statusCode) {
  response.status(statusCode).json({ error: { code: 'refused', message: 'The refusal switch is on.' } });
}
