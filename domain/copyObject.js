/**
 * Like `{ ...source, ...values }`, for code that runs for every row or record. On Node 20, each key added to a spread
 * copy creates a new hidden class, which takes several times as long.
 *
 * @param {object} [source]
 * @param {object} [values]
 * @returns {object} a shallow copy of `source` with `values` set
 */
export function copyObject(source, values) {
  return Object.assign({}, source, values);
}
