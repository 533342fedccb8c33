import { MAX_PULL_PAGE_SIZE, MAX_PUSH_ITEM_COUNT, MAX_REQUEST_BYTES } from '@sedgeline/domain/records/limits.js';
import { idSchema, timestampSchema } from '@sedgeline/domain/records/schemas.js';
import { omitBy } from 'es-toolkit';
import { Router } from 'express';
import { z } from 'zod';
import { getProjectList } from '../services/projects.js';
import { pullChanges } from '../services/pull.js';
import { pushItems } from '../services/push/pushItems.js';
import { keySchema, parseInput, phoneTimeSchema } from '../validation.js';
import { readJsonBody, requireUser } from './middleware.js';

const pushSchema = z.object({
  deviceId: keySchema,
  sentAt: phoneTimeSchema,
  // Each item is validated on its own, so that a bad one never blocks another.
  items: z.array(z.unknown()).max(MAX_PUSH_ITEM_COUNT),
  includeCursors: z.boolean().default(false),
  includeProjectList: z.boolean().default(false),
});

const pullSchema = z.object({
  projectId: idSchema.optional(),
  since: timestampSchema.optional(),
  afterId: idSchema.optional(),
  allowPatches: z.stringbool().default(false),
  limit: z.coerce
    .number()
    .int()
    .positive()
    .transform((limit) => Math.min(limit, MAX_PULL_PAGE_SIZE))
    .default(MAX_PULL_PAGE_SIZE),
});

/** Creates the `/sync` routes. */
export function createSyncRoutes(context) {
  const router = Router();

  router.post('/sync/push', requireUser(context), readJsonBody(MAX_REQUEST_BYTES), async (request, response) => {
    const { includeCursors, includeProjectList, ...push } = parseInput(pushSchema, request.body);
    const { results, cursors } = await pushItems(context, request.user, push);
    const reply = { results };
    if (includeCursors) reply.cursors = cursors;
    if (includeProjectList) reply.projectList = await getProjectList(context, request.user);
    response.json(reply);
  });

  router.get('/sync/pull', requireUser(context), async (request, response) => {
    const givenParameters = omitBy(request.query, (value) => value === '');
    response.type('json').send(await pullChanges(context, request.user, parseInput(pullSchema, givenParameters)));
  });

  return router;
}
