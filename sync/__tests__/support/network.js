/** Request handlers for a phone from `startTestClient`. */
import { once } from 'node:events';

export const PUSH = 'POST /sync/push';
export const PULL = 'GET /sync/pull';
export const LIST_PROJECTS = 'GET /projects';
export const REFRESH = 'POST /auth/refresh';
export const UPLOAD = 'POST /photos';

/** Passes the phone's next `count` requests on `route` to `handler(request, send)`. */
export function interceptRoute(phone, route, handler, count = 1) {
  const handleOtherRequest = phone.handleRequest;
  let remainingCount = count;
  phone.handleRequest = (request, send) => {
    if (request.route !== route || remainingCount === 0) return handleOtherRequest(request, send);
    remainingCount -= 1;
    return handler(request, send);
  };
}

export function forwardRequest(request, send) {
  return send();
}

export function restoreNetwork(phone) {
  phone.handleRequest = forwardRequest;
}

export function listRequests(phone, route) {
  return phone.requests.filter((request) => request.route === route);
}

export function listRequestRoutes(phone) {
  return phone.requests.map((request) => request.route);
}

export function listPushedItems(phone) {
  return listRequests(phone, PUSH).flatMap((request) => request.body.items);
}

export async function dropRequest() {
  throw new TypeError('Network request failed');
}

export async function dropReply(request, send) {
  await (await send()).arrayBuffer();
  return dropRequest();
}

/** Delivers the status, the headers and one byte of the body, then drops the connection. */
export async function truncateReply(request, send) {
  const response = await send();
  const bytes = new Uint8Array(await response.arrayBuffer());
  const body = new ReadableStream({
    start: (controller) => controller.enqueue(bytes.subarray(0, 1)),
    pull: (controller) => controller.error(new TypeError('terminated')),
  });
  return new Response(body, response);
}

/** Ends the body early without an error, as expo/fetch can on Android. */
export async function endReplyEarly(request, send) {
  const response = await send();
  return new Response((await response.arrayBuffer()).slice(0, 1), response);
}

export async function stallRequest({ signal }) {
  if (!signal.aborted) await once(signal, 'abort');
  throw signal.reason;
}

export function replyWithError(status, code = 'refused') {
  return () => Response.json({ error: { code, message: `Status ${status}.` } }, { status });
}

export function replyWithPortalPage(status) {
  return () => new Response('<title>Sign in to Wi-Fi</title>', { status, headers: { 'Content-Type': 'text/html' } });
}

/** Answers every item of a push with `statusCode`, without sending it. */
export function refuseItems(statusCode) {
  const error = { code: 'refused', message: `Status ${statusCode}.` };
  return ({ body }) => Response.json({ results: body.items.map(({ id }) => ({ id, statusCode, error })) });
}

/** Runs `action` while the request is in flight, then continues with `handler`. */
export function runInFlight(action, handler = forwardRequest) {
  return async (request, send) => {
    await action();
    return handler(request, send);
  };
}

/** Returns a list that receives the number of requests in flight, as each request starts. */
export function trackConcurrency(phone) {
  const activeCounts = [];
  let activeCount = 0;
  phone.handleRequest = async (request, send) => {
    activeCount += 1;
    activeCounts.push(activeCount);
    const response = await send();
    activeCount -= 1;
    return response;
  };
  return activeCounts;
}
