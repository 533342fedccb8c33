import * as indexedDb from 'idb-keyval';

class PersistentFiles extends Map {
  constructor(storedEntries) {
    super();
    for (const [uri, bytes] of storedEntries) super.set(uri, bytes);
  }

  set(uri, bytes) {
    indexedDb.set(uri, bytes);
    return super.set(uri, bytes);
  }

  delete(uri) {
    indexedDb.del(uri);
    return super.delete(uri);
  }
}

/** @returns {Promise<Map<string, Uint8Array>>} the fake file system's contents, written through to IndexedDB */
export async function loadPersistentFiles() {
  return new PersistentFiles(await indexedDb.entries());
}
