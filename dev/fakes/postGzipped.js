import { gzipSync, strToU8 } from 'fflate';

/**
 * @param {Function} fetch
 * @param {(text: string) => Uint8Array|Promise<Uint8Array>} [gzipText] - the host's own; fflate by default
 * @returns {Function} a fake of `postGzipped`
 */
export function createFakePostGzipped(fetch, gzipText = (text) => gzipSync(strToU8(text))) {
  return async function postGzipped({ url, text, headers, signal }) {
    const body = await gzipText(text);
    const options = { method: 'POST', headers: { ...headers, 'Content-Encoding': 'gzip' }, body, signal };
    const response = await fetch(url, options);
    return { status: response.status, body: await response.text() };
  };
}
