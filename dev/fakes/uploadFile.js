/**
 * @param {object} fileSystem - holds the files to upload
 * @param {Function} fetch
 * @returns {Function} a fake of `uploadFile`, which reports progress once, when the server has replied
 */
export function createFakeUploadFile(fileSystem, fetch) {
  return async function uploadFile({ url, fileUri, headers, onProgress, signal }) {
    const bytes = await fileSystem.readBytes(fileUri);
    const response = await fetch(url, { method: 'POST', headers, body: bytes, signal });
    onProgress({ bytesSent: bytes.length, totalBytes: bytes.length });
    return { status: response.status, body: await response.text() };
  };
}
