import { openDatabaseAsync } from 'expo-sqlite';

/**
 * Opens an SQLite file outside expo-sqlite's own directory, such as an MBTiles file.
 *
 * @param {string} uri - a file URI
 * @returns {Promise<{getAllAsync: Function, closeAsync: Function}>}
 */
export function openDatabaseFile(uri) {
  const separatorIndex = uri.lastIndexOf('/');
  const fileName = uri.slice(separatorIndex + 1);
  const directoryUri = uri.slice(0, separatorIndex);
  return openDatabaseAsync(fileName, { useNewConnection: true }, directoryUri);
}
