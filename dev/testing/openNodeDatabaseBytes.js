import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { openNodeDatabase } from './openNodeDatabase.js';

/**
 * Opens a temporary copy of an SQLite file, as `openDatabaseFile` does for a file of the fake file system.
 *
 * @param {Uint8Array} bytes
 * @returns {Promise<object>} the database and its `filePath`; closing it removes the copy
 */
export async function openNodeDatabaseBytes(bytes) {
  const directory = mkdtempSync(path.join(tmpdir(), 'sedgeline-sqlite-'));
  const filePath = path.join(directory, 'copy.db');
  writeFileSync(filePath, bytes);
  const database = await openNodeDatabase(filePath);

  async function closeAsync() {
    await database.closeAsync();
    rmSync(directory, { recursive: true });
  }

  return { ...database, filePath, closeAsync };
}
