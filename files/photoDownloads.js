/**
 * @param {{store: object, fileSystem: object}} dependencies
 * @param {object[]} photos
 * @returns {Promise<object[]>} those of `photos` whose file is not on this phone
 */
export async function listMissingPhotos({ store, fileSystem }, photos) {
  const missingPhotos = [];
  for (const photo of photos) {
    if (!(await fileSystem.exists(store.getFileUri('photo', photo.id)))) missingPhotos.push(photo);
  }
  return missingPhotos;
}

/**
 * Downloads `photos` in order. One that the server refuses does not block the others, and its error is thrown at the
 * end. Any other failure, such as a lost connection or a full disk, would repeat and is thrown at once.
 *
 * @param {object[]} photos
 * @param {object} options
 * @param {(entity: string, record: object) => Promise<string>} options.ensureLocalFile
 * @param {AbortSignal} [options.signal] - stops after the current photo
 * @param {(completedCount: number) => void} options.onProgress
 */
export async function downloadPhotos(photos, { ensureLocalFile, signal, onProgress }) {
  let refusal = null;
  for (const [index, photo] of photos.entries()) {
    if (signal?.aborted) return;

    onProgress(index);
    try {
      await ensureLocalFile('photo', photo);
    } catch (error) {
      if (!error.isRefusal) throw error;
      refusal = error;
    }
  }
  if (refusal) throw refusal;
}
