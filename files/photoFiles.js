import { limitImageSize } from '@sedgeline/domain/photos/imageSize.js';
import { Mutex } from 'async-mutex';
import { getThumbnailUri } from './recordFiles.js';

const PHOTO_FORMAT = { maxEdgePx: 2048, quality: 0.8 };
const THUMBNAIL_FORMAT = { maxEdgePx: 480, quality: 0.7 };
const JPEG_END_MARKER = [0xff, 0xd9];

// A decoded photo takes 12 MB, so a grid's thumbnails are made one at a time.
const thumbnailMutex = new Mutex();

// On Android, expo-image-manipulator ignores a failed write and reports the truncated file as saved.
async function assertCompleteJpeg(fileSystem, uri) {
  const lastBytes = (await fileSystem.readBytes(uri)).slice(-JPEG_END_MARKER.length);
  if (!JPEG_END_MARKER.every((byte, index) => lastBytes[index] === byte)) {
    throw new Error(`ENOSPC: ${uri} was truncated before its JPEG end marker`);
  }
}

async function writeResizedCopy({ fileSystem, imageProcessor }, { sourceUri, destinationUri, maxEdgePx, quality }) {
  const image = await imageProcessor.openImage(sourceUri);
  const size = limitImageSize(image, maxEdgePx);
  const temporaryUri = await image.saveJpeg({ ...size, quality }).finally(image.release);
  try {
    await assertCompleteJpeg(fileSystem, temporaryUri);
    await fileSystem.move(temporaryUri, destinationUri);
    return size;
  } finally {
    await fileSystem.remove(temporaryUri);
  }
}

/**
 * Stores a captured image as a photo. The file is written before the record, so that no record ever lacks its file.
 * `sourceUri` is removed only on success, so that a failed save can be repeated.
 *
 * @param {{store: object, services: object}} dependencies
 * @param {string} sourceUri - the camera's temporary file
 * @param {object} fields - of the photo record, without its id and size
 * @returns {Promise<object>} the photo record
 */
export async function savePhoto({ store, services }, sourceUri, fields) {
  const { createId, fileSystem } = services;
  const id = createId();
  const destinationUri = store.getFileUri('photo', id);
  const size = await writeResizedCopy(services, { sourceUri, destinationUri, ...PHOTO_FORMAT });

  const photo = await store.createRecord('photo', { ...fields, ...size, id }).catch(async (error) => {
    await fileSystem.remove(destinationUri);
    throw error;
  });
  await fileSystem.remove(sourceUri);
  return photo;
}

/**
 * Writes the thumbnail of a photo to the cache directory.
 *
 * @param {{fileSystem: object, imageProcessor: object}} services
 * @param {string} photoId
 * @param {string} sourceUri - the photo's file
 * @returns {Promise<string>} the thumbnail's URI
 */
export async function writeThumbnail(services, photoId, sourceUri) {
  const destinationUri = getThumbnailUri(services.fileSystem, photoId);
  await thumbnailMutex.runExclusive(() =>
    writeResizedCopy(services, { sourceUri, destinationUri, ...THUMBNAIL_FORMAT }),
  );
  return destinationUri;
}
