import { Router } from 'express';
import { listDeletionRequests, requestDeletion } from '../services/deletionRequests.js';
import { requireUser } from './middleware.js';

/** Creates the `/deletion-requests` routes. */
export function createDeletionRequestRoutes(context) {
  const router = Router();

  router.post('/deletion-requests', requireUser(context), async (request, response) => {
    const { deletionRequest, isNew } = await requestDeletion(context, request.user);
    response.status(isNew ? 201 : 200).json({ deletionRequest });
  });

  router.get('/deletion-requests', requireUser(context), async (request, response) => {
    response.json({ deletionRequests: await listDeletionRequests(context, request.user) });
  });

  return router;
}
