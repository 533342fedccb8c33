import { Directory, File, FileMode, Paths } from 'expo-file-system';

function createEmptyFile(uri) {
  const file = new File(uri);
  file.create({ intermediates: true, overwrite: true });
  return file;
}

function removeEntry(uri) {
  const { exists, isDirectory } = Paths.info(uri);
  if (!exists) return;

  const entry = isDirectory ? new Directory(uri) : new File(uri);
  entry.delete();
}

// The destination is removed first: like `mv`, the library puts a directory inside a destination that exists.
function prepareRelocation(sourceUri, destinationUri) {
  const { exists, isDirectory } = Paths.info(sourceUri);
  if (!exists) throw new Error(`sourceUri does not exist: ${sourceUri}`);

  const Entry = isDirectory ? Directory : File;
  const destination = new Entry(destinationUri);
  removeEntry(destinationUri);
  destination.parentDirectory.create({ intermediates: true, idempotent: true });
  return { source: new Entry(sourceUri), destination };
}

/**
 * Files by URI. Writing creates missing parent directories and replaces what is there. iOS changes the two directory
 * URIs when the app updates, so never store a whole URI.
 */
export const fileSystem = {
  documentDirectory: Paths.document.uri,
  cacheDirectory: Paths.cache.uri,

  getImageUri: (uri) => uri,
  exists: async (uri) => Paths.info(uri).exists,
  getByteCount: async (uri) => new File(uri).size,
  readBytes: async (uri) => new File(uri).bytes(),
  writeBytes: async (uri, bytes) => createEmptyFile(uri).write(bytes),
  remove: async (uri) => removeEntry(uri),

  async openWriter(uri) {
    const handle = createEmptyFile(uri).open(FileMode.WriteOnly);
    return { write: async (bytes) => handle.writeBytes(bytes), close: async () => handle.close() };
  },

  async copy(sourceUri, destinationUri) {
    const { source, destination } = prepareRelocation(sourceUri, destinationUri);
    await source.copy(destination);
  },

  async move(sourceUri, destinationUri) {
    const { source, destination } = prepareRelocation(sourceUri, destinationUri);
    await source.move(destination);
  },

  async listNames(directoryUri) {
    const directory = new Directory(directoryUri);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },
};
