import { openUserDatabase } from '../db/connection.js';
import { createRecordStore } from '../db/recordStore.js';
import { createRecordFiles } from '../files/recordFiles.js';
import { createApi } from './api.js';
import { createFileLoader } from './downloads.js';
import { createSyncEngine } from './engine.js';
import { requeueWorkSinceBackup } from './serverRestore.js';

/**
 * The server never flags a conflict between edits with the same device id. The id is therefore per user, and in the
 * secure store, which a backup does not copy to a second device.
 */
async function loadDeviceId({ secureStore, createId }, userId) {
  const key = `deviceId.${userId}`;
  const storedId = await secureStore.getItem(key);
  if (storedId) return storedId;

  const deviceId = createId();
  await secureStore.setItem(key, deviceId);
  return deviceId;
}

/**
 * Opens all that belongs to one user on this phone: the database, the files and their sync.
 *
 * @param {object} dependencies - the services and the client's options, with `http`, `session` and `isAvailable()`,
 *   which is true while the app is online and in the foreground
 * @param {object} user
 */
export async function openWorkspace(dependencies, user) {
  const { createId, fileSystem, getNow, http, openDatabase, session } = dependencies;
  const connection = { http, session, userId: user.id };
  const api = createApi(connection);
  const recordFiles = createRecordFiles(fileSystem, user.id);
  const deviceId = await loadDeviceId(dependencies, user.id);
  const database = await openUserDatabase(openDatabase, user.id);
  const engine = await createSyncEngine({ ...dependencies, connection, database, deviceId, recordFiles, user });

  return {
    userId: user.id,
    api,
    engine,
    store: createRecordStore(database, { user, createId, getNow, recordFiles }),
    ensureLocalFile: createFileLoader({ api, fileSystem, recordFiles }),
    subscribeToChanges: database.subscribe,

    requeueWorkSinceBackup(backupTime) {
      const context = { user, createId, getNow, fileSystem, recordFiles };
      return database.write((sql) => requeueWorkSinceBackup(sql, context, backupTime));
    },
    async close() {
      await engine.cancelSync();
      await database.close();
    },
  };
}
