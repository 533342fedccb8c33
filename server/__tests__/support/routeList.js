import { createApp } from '../../app.js';
import { createLogger } from '../../logger.js';

/** Returns every route of the app, sorted, such as `GET /photos/:id`. */
export function listRoutes() {
  const app = createApp({ logger: createLogger({ level: 'silent' }) });
  const routes = app.router.stack.flatMap((layer) => layer.handle.stack ?? []).map((layer) => layer.route);
  return routes
    .flatMap(({ methods, path }) => Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`))
    .sort();
}
