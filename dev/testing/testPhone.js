import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createClient } from '../../sync/client.js';
import { createFakeServices } from '../fakes/index.js';
import { TEST_LOGINS } from '../testLogins.js';
import { hostFetch } from './hostFetch.js';
import { openNodeDatabase } from './openNodeDatabase.js';
import { openNodeDatabaseBytes } from './openNodeDatabaseBytes.js';
import { renderJpeg } from './renderJpeg.js';

/**
 * Creates a simulated phone in Node, with real SQLite files. Its storage lasts until `removeStorage`, so an app that
 * is started on it a second time has been restarted.
 *
 * - `queueDocument(name, bytes)` sets the file that the next `pickDocument` returns.
 * - `disk.isFull` makes SQLite writes fail, and `disk.connection` is the SQLite connection that was opened last.
 * - `sharedFiles` collects `{ name, bytes, mimeType }` for each `shareFile`.
 *
 * @param {string} apiBaseUrl
 * @returns {object} `{ services, controls, disk, queueDocument, sharedFiles, removeStorage }`
 */
export function createTestPhone(apiBaseUrl) {
  const { services, controls } = createFakeServices({ apiBaseUrl, fetch: hostFetch, renderJpeg });
  const { fileSystem } = services;
  const databaseDirectory = mkdtempSync(path.join(tmpdir(), 'sedgeline-phone-'));
  const documents = [];
  const sharedFiles = [];
  const disk = { isFull: false, connection: null };

  async function openDatabase(fileName) {
    const database = await openNodeDatabase(path.join(databaseDirectory, fileName));
    disk.connection = database;

    async function runAsync(statement, params) {
      if (disk.isFull) throw new Error('database or disk is full');
      return database.runAsync(statement, params);
    }
    return { ...database, runAsync };
  }

  async function writeCacheFile(name, bytes) {
    const uri = fileSystem.cacheDirectory + encodeURIComponent(name);
    await fileSystem.writeBytes(uri, bytes);
    return uri;
  }

  return {
    controls,
    disk,
    sharedFiles,
    services: {
      ...services,
      openDatabase,
      openDatabaseFile: async (uri) => openNodeDatabaseBytes(await fileSystem.readBytes(uri)),
      loadAssetFile: (filePath) => writeCacheFile(path.basename(filePath), readFileSync(filePath)),
      pickDocument: async () => documents.shift() ?? null,
      async shareFile(uri, { mimeType }) {
        const name = decodeURIComponent(path.posix.basename(uri));
        sharedFiles.push({ name, mimeType, bytes: await fileSystem.readBytes(uri) });
      },
    },
    async queueDocument(name, bytes) {
      documents.push({ name, byteCount: bytes.length, uri: await writeCacheFile(name, bytes) });
    },
    removeStorage: () => rmSync(databaseDirectory, { recursive: true, force: true }),
  };
}

/**
 * Signs in on a phone with no screen, to arrange records or to act as a teammate. It syncs only when asked.
 *
 * @param {string} apiBaseUrl
 * @param {{email: string, password: string}} login
 * @returns {Promise<object>} the test phone, with `{ store, ensureLocalFile, user, syncNow, close }`
 */
async function startHeadlessPhone(apiBaseUrl, login) {
  const phone = createTestPhone(apiBaseUrl);
  const client = createClient(phone.services);
  await client.start();
  await client.signIn(login);
  const { user, workspace } = client.state.getState();

  async function syncNow() {
    const { outcome, detail } = await workspace.engine.startSync();
    if (outcome === 'failed') throw new Error(`Sync failed for ${login.email}: ${detail}`);
  }

  async function close() {
    await client.stop();
    phone.removeStorage();
  }

  await syncNow();
  return { ...phone, store: workspace.store, ensureLocalFile: workspace.ensureLocalFile, user, syncNow, close };
}

/**
 * - `addTeammate(login)`: starts a headless phone, the consultant's by default.
 * - `seed(task)`: runs `task(store, services)` on a phone of the lead's, syncs it, and returns the task's result.
 *
 * @param {string} apiBaseUrl
 * @returns {{addTeammate: Function, seed: Function, close: Function}} `close` closes all those phones
 */
export function createTeam(apiBaseUrl) {
  const teammates = [];

  async function addTeammate(login = TEST_LOGINS.consultant) {
    const teammate = await startHeadlessPhone(apiBaseUrl, login);
    teammates.push(teammate);
    return teammate;
  }

  async function seed(task) {
    const { store, services, syncNow } = await addTeammate(TEST_LOGINS.lead);
    const result = await task(store, services);
    await syncNow();
    return result;
  }

  return { addTeammate, seed, close: () => Promise.all(teammates.map((teammate) => teammate.close())) };
}
