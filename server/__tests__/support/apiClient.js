import { randomUUID } from 'node:crypto';

/**
 * Sends one request. A `body` that is a string or a Buffer is sent as it is; any other as JSON.
 *
 * @returns {Promise<{status: number, headers: Headers, body: *}>} `body` is parsed JSON, or else a Buffer
 */
export async function sendRequest(url, { method = 'GET', accessToken, body, headers } = {}) {
  const isRaw = typeof body === 'string' || Buffer.isBuffer(body);
  const response = await fetch(url, {
    method,
    body: isRaw ? body : JSON.stringify(body),
    headers: {
      ...(body !== undefined && { 'Content-Type': 'application/json' }),
      ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
      ...headers,
    },
  });
  const bytes = Buffer.from(await response.arrayBuffer());
  const isJson = response.headers.get('Content-Type')?.startsWith('application/json');
  return { status: response.status, headers: response.headers, body: isJson ? JSON.parse(bytes.toString()) : bytes };
}

/** Creates one device's view of the API. Without a `session` it is anonymous. */
export function createApiClient(apiBaseUrl, { session = {}, clock = Date } = {}) {
  const deviceId = randomUUID();

  function request(method, path, body, headers) {
    return sendRequest(apiBaseUrl + path, { method, body, headers, accessToken: session.accessToken });
  }

  function sendPush(items, fields) {
    return request('POST', '/sync/push', { deviceId, sentAt: new Date(clock.now()).toISOString(), items, ...fields });
  }

  const pushItems = async (items, fields) => (await sendPush(items, fields)).body.results;
  const pullPage = async (query) => (await request('GET', `/sync/pull?${new URLSearchParams(query)}`)).body;

  async function pullRecords(projectId, entity) {
    const changes = [];
    let page = { hasMore: true };
    while (page.hasMore) {
      page = await pullPage({ projectId, ...page.nextCursor });
      changes.push(...page.changes);
    }
    return changes.filter((change) => !entity || change.entity === entity).map((change) => change.record);
  }

  return {
    ...session,
    deviceId,
    request,
    sendPush,
    pushItems,
    pullPage,
    pullRecords,
    pushItem: async (item, fields) => (await pushItems([item], fields))[0],
    pullRecord: async ({ projectId, entityId }) => (await pullRecords(projectId)).find(({ id }) => id === entityId),
    listProjects: async () => (await request('GET', '/projects')).body.projects,
    addMember: (projectId, email, headers) => request('POST', `/projects/${projectId}/members`, { email }, headers),
    removeMember: (projectId, email, headers) =>
      request('DELETE', `/projects/${projectId}/members/${encodeURIComponent(email)}`, undefined, headers),
  };
}

/** Signs in on a new device. */
export async function logInClient(apiBaseUrl, { email, password }, clock) {
  const { body: session } = await createApiClient(apiBaseUrl).request('POST', '/auth/login', { email, password });
  return createApiClient(apiBaseUrl, { session, clock });
}
