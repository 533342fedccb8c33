import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, open, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

const PRIVATE_FILE_MODE = 0o600;

/**
 * Stores uploaded files in a directory that every server instance shares. A key is a relative path that the server
 * chose, never one from a request.
 *
 * @param {string} rootDirectory
 * @returns {{createFile: Function, openFile: Function, removeDirectory: Function}}
 */
export function createFileStorage(rootDirectory) {
  return {
    /** Writes `chunks` under `key`, whole or not at all. An existing file is kept. */
    async createFile(key, chunks) {
      const filePath = path.join(rootDirectory, key);
      const temporaryPath = `${filePath}.${randomUUID()}.partial`;
      await mkdir(path.dirname(filePath), { recursive: true });
      try {
        await writeFile(temporaryPath, chunks, { mode: PRIVATE_FILE_MODE, flush: true });
        if (existsSync(filePath)) return;
        await rename(temporaryPath, filePath);
        await flushDirectory(path.dirname(filePath));
      } finally {
        await rm(temporaryPath, { force: true });
      }
    },

    /** Resolves to `{ stream, byteCount }`, or to null when no file has this key. */
    async openFile(key) {
      try {
        const fileHandle = await open(path.join(rootDirectory, key));
        const { size } = await fileHandle.stat();
        return { stream: fileHandle.createReadStream(), byteCount: size };
      } catch (error) {
        if (error.code === 'ENOENT') return null;
        throw error;
      }
    },

    /** Removes every file whose key starts with `directoryName/`. */
    async removeDirectory(directoryName) {
      await rm(path.join(rootDirectory, directoryName), { recursive: true, force: true });
    },
  };
}

// Without this, a power cut could undo the rename of a file that the database already lists as uploaded.
async function flushDirectory(directoryPath) {
  // Windows cannot flush a directory.
  if (process.platform === 'win32') return;
  const directoryHandle = await open(directoryPath);
  try {
    await directoryHandle.sync();
  } finally {
    await directoryHandle.close();
  }
}
