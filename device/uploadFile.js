import { File, UploadType } from 'expo-file-system';

/**
 * Posts a file's raw bytes. Any HTTP status resolves; a network failure or an abort rejects.
 *
 * @param {object} request
 * @param {string} request.url
 * @param {string} request.fileUri
 * @param {object} request.headers
 * @param {(progress: {bytesSent: number, totalBytes: number}) => void} request.onProgress
 * @param {AbortSignal} request.signal
 * @returns {Promise<{status: number, body: string}>}
 */
export async function uploadFile({ url, fileUri, headers, onProgress, signal }) {
  const { status, body } = await new File(fileUri).upload(url, {
    httpMethod: 'POST',
    uploadType: UploadType.BINARY_CONTENT,
    // iOS may defer a background session's transfer, which would look like a stalled upload.
    sessionType: 'foreground',
    headers,
    onProgress,
    signal,
  });
  return { status, body };
}
