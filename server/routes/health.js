import { Router } from 'express';
import { ApiError } from '../errors.js';

/** Creates `GET /health`. */
export function createHealthRoutes({ store }) {
  const router = Router();

  router.get('/health', async (request, response) => {
    try {
      await store.checkConnection();
    } catch (error) {
      response.err = error;
      throw new ApiError('database_unavailable');
    }
    response.json({ status: 'ok' });
  });

  return router;
}
