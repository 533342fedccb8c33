import { noop, sumBy } from 'es-toolkit';

const CHUNK_BYTE_COUNT = 64 * 1024;

/**
 * @param {Uint8Array[]} chunks
 * @returns {Uint8Array}
 */
export function concatenateChunks(chunks) {
  const bytes = new Uint8Array(sumBy(chunks, (chunk) => chunk.length));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/**
 * Feeds `bytes` to an fflate stream in chunks that each take milliseconds to process, and ends the stream.
 *
 * @param {{push: (chunk: Uint8Array, isFinal?: boolean) => void}} stream
 * @param {Uint8Array} bytes
 * @param {() => Promise<void>} [afterChunk]
 */
export async function pushChunks(stream, bytes, afterChunk = noop) {
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    stream.push(bytes.subarray(offset, offset + CHUNK_BYTE_COUNT));
    await afterChunk();
  }
  stream.push(new Uint8Array(0), true);
}
