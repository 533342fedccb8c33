import { deserializeDatabaseAsync } from 'expo-sqlite';

function decodeHex(hexText) {
  return Uint8Array.from(hexText.match(/../g) ?? [], (digits) => parseInt(digits, 16));
}

/**
 * Opens a copy of a SQLite file for reading.
 *
 * In a browser, expo-sqlite returns each BLOB as a view of memory that the next row overwrites. So BLOB columns are
 * read a second time, as text.
 *
 * @param {Uint8Array} bytes
 * @returns {Promise<{getAllAsync: Function, closeAsync: Function}>}
 */
export async function openDatabaseBytes(bytes) {
  const database = await deserializeDatabaseAsync(bytes, { useNewConnection: true });

  async function getAllAsync(sql, parameters = []) {
    const rows = await database.getAllAsync(sql, parameters);
    const blobColumns = Object.keys(rows[0] ?? {}).filter((column) => rows[0][column] instanceof Uint8Array);

    for (const column of blobColumns) {
      const hexRows = await database.getAllAsync(`SELECT HEX(${column}) AS hexText FROM (${sql})`, parameters);
      for (const [index, { hexText }] of hexRows.entries()) rows[index][column] = decodeHex(hexText);
    }
    return rows;
  }

  return { getAllAsync, closeAsync: () => database.closeAsync() };
}
