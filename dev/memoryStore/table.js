import { compact, uniq } from 'es-toolkit';

/**
 * Creates an in-memory table. Rows keep their insertion order.
 *
 * @param {Function[]} undoLog - receives a function that reverts each write
 * @returns {object} the table
 */
export function createTable(undoLog) {
  const rows = new Map();

  function logUndo(key) {
    const previousRow = rows.get(key);
    undoLog.push(() => (previousRow ? rows.set(key, previousRow) : rows.delete(key)));
  }

  return {
    getRow: (key) => rows.get(key) ?? null,
    getRows: (keys) => compact(uniq(keys).map((key) => rows.get(key))),
    findRows: (predicate) => [...rows.values()].filter(predicate),

    setRow(key, row) {
      logUndo(key);
      // The round trip drops whatever a database column would.
      rows.set(key, JSON.parse(JSON.stringify(row)));
    },

    deleteRows(predicate) {
      for (const [key, row] of rows) {
        if (!predicate(row)) continue;
        logUndo(key);
        rows.delete(key);
      }
    },
  };
}
