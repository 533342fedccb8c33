import { idSchema, projectSchema } from '@sedgeline/domain/records/schemas.js';
import { Router } from 'express';
import { z } from 'zod';
import { sanitizeJson } from '../sanitizeJson.js';
import { addMember, removeMember } from '../services/members.js';
import { createProject, getProjectList } from '../services/projects.js';
import { emailSchema, keySchema, parseInput } from '../validation.js';
import { readJsonBody, requireUser } from './middleware.js';

const newProjectSchema = projectSchema.extend({ id: idSchema });
const memberSchema = z.object({ email: emailSchema });

/** Creates the `/projects` routes. */
export function createProjectRoutes(context) {
  const router = Router();

  router.get('/projects', requireUser(context), async (request, response) => {
    response.json(await getProjectList(context, request.user));
  });

  router.post('/projects', requireUser(context), readJsonBody(), async (request, response) => {
    const fields = parseInput(newProjectSchema, sanitizeJson(request.body, 'body'));
    const { project, isNew } = await createProject(context, request.user, fields);
    response.status(isNew ? 201 : 200).json({ project });
  });

  router.post('/projects/:id/members', requireUser(context), readJsonBody(), async (request, response) => {
    const memberChange = parseMemberChange(request, request.body);
    response.json({ project: await addMember(context, request.user, memberChange) });
  });

  router.delete('/projects/:id/members/:email', requireUser(context), async (request, response) => {
    const memberChange = parseMemberChange(request, request.params);
    response.json({ project: await removeMember(context, request.user, memberChange) });
  });

  return router;
}

function parseMemberChange(request, member) {
  return {
    projectId: parseInput(idSchema, request.params.id, 'id'),
    email: parseInput(memberSchema, member).email,
    itemId: parseInput(keySchema.optional(), request.get('Idempotency-Key'), 'Idempotency-Key'),
  };
}
