import { gunzipSync } from 'node:zlib';
import { createFakeServices } from '../../../dev/fakes/index.js';
import { openNodeDatabase } from '../../../dev/testing/openNodeDatabase.js';
import { createClient } from '../../client.js';
import { forwardRequest } from './network.js';

function describeRequest(url, { method = 'GET', headers = {}, body, signal }) {
  const { pathname, searchParams } = new URL(url);
  const text = headers['Content-Encoding'] === 'gzip' ? gunzipSync(body) : body;
  const json = headers['Content-Type'] === 'application/json' ? JSON.parse(text) : undefined;
  return { route: `${method} ${pathname}`, query: Object.fromEntries(searchParams), headers, body: json, signal };
}

/** In-memory SQLite files that outlive their connections, and whose writes can be made to fail. */
function createDisk() {
  const connections = new Map();
  const disk = { shouldFailWrite: () => false, openDatabase, close };

  async function openDatabase(fileName) {
    if (!connections.has(fileName)) connections.set(fileName, await openNodeDatabase(':memory:'));
    const connection = connections.get(fileName);

    async function runAsync(statement, params) {
      if (disk.shouldFailWrite(statement)) throw new Error('database or disk is full');
      return connection.runAsync(statement, params);
    }
    return { ...connection, runAsync, closeAsync: async () => {} };
  }

  async function close() {
    for (const connection of connections.values()) await connection.closeAsync();
  }

  return disk;
}

/**
 * Starts one phone's real data layer over fake services, without React.
 *
 * - `requests` lists `{ route, query, headers, body }` for each request made while online.
 * - `handleRequest(request, send)` may be replaced, to drop, delay or answer requests.
 * - `clockOffsetMs` shifts the phone's clock, and `disk.shouldFailWrite(statement)` fails SQLite writes.
 *
 * @param {object} options - also takes the options of `createClient`
 * @param {string} options.apiBaseUrl
 * @param {{email: string, password: string}} [options.login] - signs in when given
 * @returns {Promise<object>} the phone
 */
export async function startTestClient({ apiBaseUrl, login, ...clientOptions }) {
  const disk = createDisk();
  const { services, controls } = createFakeServices({ apiBaseUrl, fetch: interceptRequest });
  const getNow = () => new Date(Date.now() + phone.clockOffsetMs);

  async function interceptRequest(url, options) {
    const request = describeRequest(url, options);
    phone.requests.push(request);
    return phone.handleRequest(request, () => fetch(url, options));
  }

  const phone = {
    services,
    controls,
    disk,
    client: null,
    clockOffsetMs: 0,
    requests: [],
    handleRequest: forwardRequest,
    get session() {
      return phone.client.state.getState();
    },
    get workspace() {
      return phone.session.workspace;
    },
    get store() {
      return phone.workspace.store;
    },
    startSync: () => phone.workspace.engine.startSync(),
    async restartApp() {
      await phone.client?.stop();
      phone.client = createClient({ ...services, openDatabase: disk.openDatabase }, { getNow, ...clientOptions });
      await phone.client.start();
    },
    async close() {
      await phone.client.stop();
      await disk.close();
    },
  };

  await phone.restartApp();
  if (login) await phone.client.signIn(login);
  return phone;
}
