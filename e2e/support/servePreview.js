import { once } from 'node:events';
import path from 'node:path';
import express from 'express';
import { runExpo } from '../../tools/expoCli.js';

const PREVIEW_DIRECTORY = path.resolve(import.meta.dirname, '../../dev/preview');

/**
 * Playwright's global setup: exports the browser preview, unless REUSE_PREVIEW is set, and serves it at PREVIEW_URL.
 *
 * @returns {Promise<() => void>} stops the server
 */
export default async function servePreview() {
  if (!process.env.REUSE_PREVIEW) await runExpo(['export', '--platform', 'web'], { cwd: PREVIEW_DIRECTORY });

  const server = express()
    .use(express.static(path.join(PREVIEW_DIRECTORY, 'dist')))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  process.env.PREVIEW_URL = `http://127.0.0.1:${server.address().port}`;

  return () => server.close();
}
