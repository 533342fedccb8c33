import { MAX_MAP_LAYER_BYTES, MAX_PHOTO_BYTES } from '@sedgeline/domain/records/limits.js';
import { ApiError } from '../errors.js';
import { reviseEntry, saveProjectChanges } from './entries.js';
import { requireMember } from './projectAccess.js';

// A photo's type, and a map layer's by its `kind`. `signature` is the bytes that such a file starts with.
const FILE_TYPES = {
  photo: {
    name: 'a JPEG image',
    extension: 'jpg',
    contentType: 'image/jpeg',
    signature: Buffer.from([0xff, 0xd8, 0xff]),
    maxBytes: MAX_PHOTO_BYTES,
  },
  vector: {
    name: 'gzipped GeoJSON',
    extension: 'geojson.gz',
    contentType: 'application/gzip',
    signature: Buffer.from([0x1f, 0x8b]),
    maxBytes: MAX_MAP_LAYER_BYTES,
  },
  imagery: {
    name: 'an MBTiles database',
    extension: 'mbtiles',
    contentType: 'application/vnd.sqlite3',
    signature: Buffer.from('SQLite format 3\0'),
    maxBytes: MAX_MAP_LAYER_BYTES,
  },
};

/**
 * Stores the file of a synced photo or map layer. The first upload is final: a repeat returns its key.
 *
 * @param {object} context
 * @param {object} user - the caller
 * @param {{entity: string, id: string, declaredByteCount: number, chunks: AsyncIterable<Buffer>}} upload
 * @returns {Promise<string>} the record's `remoteKey`
 */
export async function saveRecordFile(context, user, { entity, id, declaredByteCount, chunks }) {
  const record = await loadRecord(context.store, user, entity, id);
  const fileType = getFileType(entity, record);
  requireWithinLimit(declaredByteCount, fileType);

  async function* readUpload() {
    yield* verifyChunks(chunks, fileType);
    // An upload can take minutes. A member who was removed meanwhile must leave no file behind.
    await loadRecord(context.store, user, entity, id);
  }

  const remoteKey = record.remoteKey ?? `${record.projectId}/${record.id}.${fileType.extension}`;
  await context.fileStorage.createFile(remoteKey, readUpload());

  await context.store.runTransaction(async (transaction) => {
    const [projectEntry] = await transaction.lockProjects([record.projectId], 'update');
    requireMember(projectEntry?.record, user.id);
    const [entry] = await transaction.listEntries(entity, [id]);
    if (entry.record.remoteKey !== null) return;
    await saveProjectChanges(transaction, context.clock, projectEntry, [reviseEntry(entry, { remoteKey })]);
  });
  return remoteKey;
}

/**
 * @param {object} context
 * @param {object} user - the caller
 * @param {{entity: string, id: string}} target - a photo or a map layer
 * @returns {Promise<{stream: import('node:stream').Readable, byteCount: number, contentType: string}>}
 */
export async function openRecordFile({ store, fileStorage }, user, { entity, id }) {
  const record = await loadRecord(store, user, entity, id);
  const file = record.remoteKey && (await fileStorage.openFile(record.remoteKey));
  if (!file) throw new ApiError('file_not_found');
  return { ...file, contentType: getFileType(entity, record).contentType };
}

async function loadRecord(store, user, entity, id) {
  const [entry] = await store.listEntries(entity, [id]);
  if (!entry) throw new ApiError('record_not_found');
  const [projectEntry] = await store.listProjects([entry.record.projectId]);
  requireMember(projectEntry?.record, user.id);
  return entry.record;
}

function getFileType(entity, record) {
  return entity === 'photo' ? FILE_TYPES.photo : FILE_TYPES[record.kind];
}

async function* verifyChunks(chunks, fileType) {
  const signatureLength = fileType.signature.length;
  let firstBytes = Buffer.alloc(0);
  let byteCount = 0;

  for await (const chunk of chunks) {
    if (byteCount < signatureLength) firstBytes = Buffer.concat([firstBytes, chunk]).subarray(0, signatureLength);
    byteCount += chunk.length;
    if (byteCount >= signatureLength) requireSignature(firstBytes, fileType);
    requireWithinLimit(byteCount, fileType);
    yield chunk;
  }
  requireSignature(firstBytes, fileType);
}

function requireSignature(firstBytes, { signature, name }) {
  if (!firstBytes.equals(signature)) throw new ApiError('unsupported_media_type', `body: expected ${name}`);
}

function requireWithinLimit(byteCount, { maxBytes }) {
  if (byteCount > maxBytes) throw new ApiError('request_too_large', `body: expected at most ${maxBytes} bytes`);
}
