/**
 * Posts text as a gzipped body. Any HTTP status resolves; a network failure or an abort rejects.
 *
 * Given `Content-Encoding: gzip`, React Native's XMLHttpRequest compresses a string body with the system's zlib, off the
 * JavaScript thread (RCTNetworking.mm, NetworkingModule.kt). expo/fetch does not.
 *
 * @param {{url: string, text: string, headers: object, signal: AbortSignal}} request - `headers` has a Content-Type
 * @returns {Promise<{status: number, body: string}>}
 */
export function postGzipped({ url, text, headers, signal }) {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.onload = () => resolve({ status: request.status, body: request.responseText });
    request.onerror = () => reject(new Error(`POST failed: ${request.responseText}`));
    request.ontimeout = request.onerror;
    request.onabort = () => reject(new Error('POST was aborted'));
    signal.addEventListener('abort', () => request.abort());

    request.open('POST', url);
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    request.setRequestHeader('Content-Encoding', 'gzip');
    request.send(text);
  });
}
