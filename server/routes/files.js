import { pipeline } from 'node:stream/promises';
import { idSchema } from '@sedgeline/domain/records/schemas.js';
import { Router } from 'express';
import { openRecordFile, saveRecordFile } from '../services/files.js';
import { parseInput } from '../validation.js';
import { requireUser } from './middleware.js';

/** Creates the routes that transfer photos and map layer files. */
export function createFileRoutes(context) {
  const router = Router();

  async function receiveFile(entity, id, request, response) {
    const upload = {
      entity,
      id: parseInput(idSchema, id, 'id'),
      declaredByteCount: Number(request.get('Content-Length') ?? 0),
      // The connection must outlive a refused upload, or the client never reads the reason.
      chunks: request.iterator({ destroyOnReturn: false }),
    };
    try {
      response.json({ remoteKey: await saveRecordFile(context, request.user, upload) });
    } finally {
      request.resume();
    }
  }

  async function sendFile(entity, request, response) {
    const id = parseInput(idSchema, request.params.id, 'id');
    const { stream, byteCount, contentType } = await openRecordFile(context, request.user, { entity, id });
    // The files are compressed already; no-transform also keeps Content-Length for the phone's progress bar.
    response.set({
      'Content-Type': contentType,
      'Content-Length': byteCount,
      'Cache-Control': 'no-store, no-transform',
    });
    await pipeline(stream, response);
  }

  router.post('/photos', requireUser(context), (request, response) =>
    receiveFile('photo', request.query.id, request, response),
  );
  router.get('/photos/:id', requireUser(context), (request, response) => sendFile('photo', request, response));

  router.post('/map-layers/:id/file', requireUser(context), (request, response) =>
    receiveFile('mapLayer', request.params.id, request, response),
  );
  router.get('/map-layers/:id/file', requireUser(context), (request, response) =>
    sendFile('mapLayer', request, response),
  );

  return router;
}
