import { attempt, isNil, omitBy } from 'es-toolkit';
import { ApiError, createReplyError } from './ApiError.js';

// Below this size, gzip's header and the Content-Encoding line cost more than compression saves.
const MIN_GZIP_BYTES = 256;

const isSuccessStatus = (status) => status >= 200 && status < 300;

function throwUnreachable(cause) {
  throw new ApiError('unreachable', { cause });
}

function parseJson(text) {
  const [, value] = attempt(() => JSON.parse(text));
  return value;
}

function parseReply(status, text, expectedKey) {
  const body = parseJson(text);
  const isExpectedBody = expectedKey ? !isNil(body?.[expectedKey]) : body !== null || text === '';
  if (isSuccessStatus(status) && isExpectedBody) return body;
  throw createReplyError(status, body);
}

function buildAuthorizationHeader(accessToken) {
  return accessToken ? { Authorization: `Bearer ${accessToken}` } : {};
}

/** Runs `task(signal, restartTimer)`, and aborts it when the timer runs out or `cancelSignal` aborts. */
async function runWithTimeout(timeoutMs, cancelSignal, task) {
  if (cancelSignal?.aborted) throw new ApiError('canceled');

  const controller = new AbortController();
  const abortTask = () => controller.abort();
  let timer = setTimeout(abortTask, timeoutMs);
  function restartTimer() {
    clearTimeout(timer);
    timer = setTimeout(abortTask, timeoutMs);
  }

  cancelSignal?.addEventListener('abort', abortTask);
  try {
    return await task(controller.signal, restartTimer);
  } catch (error) {
    if (!controller.signal.aborted) throw error;
    throw new ApiError(cancelSignal?.aborted ? 'canceled' : 'timeout', { cause: error });
  } finally {
    clearTimeout(timer);
    cancelSignal?.removeEventListener('abort', abortTask);
  }
}

async function copyStream(stream, writer, onChunk) {
  const reader = stream.getReader();
  try {
    for (;;) {
      const { done, value } = await reader.read().catch(throwUnreachable);
      if (done) return;
      await writer.write(value);
      onChunk();
    }
  } finally {
    await writer.close();
  }
}

// On Android, expo/fetch ends a body without an error if the connection drops before the first read.
function assertCompleteBody(response, byteCount) {
  const expectedByteCount = Number(response.headers.get('Content-Length'));
  if (byteCount < expectedByteCount) {
    throwUnreachable(new RangeError(`body has ${byteCount} bytes, expected ${expectedByteCount}`));
  }
}

/**
 * Creates the three kinds of request. Each takes `{ path, query?, accessToken?, signal? }` and throws an ApiError.
 *
 * @param {{apiBaseUrl: string, fetch: Function, postGzipped: Function, uploadFile: Function, fileSystem: object}} services
 * @param {number} timeoutMs - the limit on a whole JSON request, and on a file transfer's time without progress
 */
export function createHttpClient({ apiBaseUrl, fetch, postGzipped, uploadFile, fileSystem }, timeoutMs) {
  function buildUrl({ path, query = {} }) {
    const search = new URLSearchParams(omitBy(query, isNil)).toString();
    return search ? `${apiBaseUrl}${path}?${search}` : apiBaseUrl + path;
  }

  async function fetchText({ url, method = 'GET', text, headers, signal }) {
    const response = await fetch(url, { method, headers, body: text, signal });
    return { status: response.status, body: await response.text() };
  }

  return {
    /** Only a POST has a `request.body`. Resolves to the reply's body, which must have any `request.expectedKey`. */
    requestJson(request) {
      const text = JSON.stringify(request.body);
      const bodyHeaders = text ? { 'Content-Type': 'application/json' } : {};
      const headers = { ...bodyHeaders, ...request.headers, ...buildAuthorizationHeader(request.accessToken) };
      const sendText = text?.length >= MIN_GZIP_BYTES ? postGzipped : fetchText;

      return runWithTimeout(timeoutMs, request.signal, async (signal) => {
        const options = { url: buildUrl(request), method: request.method, text, headers, signal };
        const { status, body } = await sendText(options).catch(throwUnreachable);
        return parseReply(status, body, request.expectedKey);
      });
    },

    /** Posts the bytes of `request.fileUri`, and calls `request.onProgress(fraction)`. */
    uploadFile(request) {
      const headers = { 'Content-Type': request.contentType, ...buildAuthorizationHeader(request.accessToken) };

      return runWithTimeout(timeoutMs, request.signal, async (signal, restartTimer) => {
        function onProgress({ bytesSent, totalBytes }) {
          restartTimer();
          request.onProgress(bytesSent / totalBytes);
        }
        const options = { url: buildUrl(request), fileUri: request.fileUri, headers, onProgress, signal };
        const { status, body } = await uploadFile(options).catch(throwUnreachable);
        return parseReply(status, body, 'remoteKey');
      });
    },

    /**
     * Streams the reply to `request.fileUri`. It uses fetch because expo-file-system's download reports neither status
     * nor headers, and would store a captive portal's page as the file.
     */
    downloadFile(request) {
      const headers = buildAuthorizationHeader(request.accessToken);

      return runWithTimeout(timeoutMs, request.signal, async (signal, restartTimer) => {
        const response = await fetch(buildUrl(request), { headers, signal }).catch(throwUnreachable);
        if (!response.ok || !request.contentTypes.includes(response.headers.get('Content-Type'))) {
          throw createReplyError(response.status, parseJson(await response.text().catch(throwUnreachable)));
        }
        await copyStream(response.body, await fileSystem.openWriter(request.fileUri), restartTimer);
        assertCompleteBody(response, await fileSystem.getByteCount(request.fileUri));
      });
    },
  };
}
