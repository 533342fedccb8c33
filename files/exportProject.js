import { noop } from 'es-toolkit';
import { getExportFormat, needsPhotoFiles } from '../formats/export/contents.js';
import { buildExportFileName, writeExport } from '../formats/export/writeExport.js';
import { createYieldToUi } from '../formats/yielding.js';
import { loadExportData, locatePhotos } from './exportData.js';
import { downloadPhotos } from './photoDownloads.js';
import { getExportDirectoryUri } from './recordFiles.js';

async function writeStream(fileSystem, fileUri, writeContent) {
  const writer = await fileSystem.openWriter(fileUri);
  try {
    return await writeContent(writer.write);
  } finally {
    await writer.close();
  }
}

/** Resolves to `photos` with a current `isOnPhone`. A failed download is reported in the export's findings. */
async function downloadMissingPhotos(context, photos, { signal, onProgress }) {
  const missingPhotos = photos.filter((photo) => !photo.isOnPhone && photo.remoteKey);
  if (missingPhotos.length === 0) return photos;

  await downloadPhotos(missingPhotos, {
    ensureLocalFile: context.ensureLocalFile,
    signal,
    onProgress: (count) => onProgress?.({ label: 'Downloading photos', fraction: count / missingPhotos.length }),
  }).catch(noop);
  return locatePhotos(context, photos);
}

/**
 * Writes an export to the cache directory, in place of the previous one. Only a complete file gets its final name, and
 * a failed or aborted export leaves no file.
 *
 * @param {object} context - `{ store, fileSystem, createId, ensureLocalFile, fontArchive }`
 * @param {object} request
 * @param {string} request.projectId
 * @param {string[]|null} [request.datasheetIds] - without it, the whole project
 * @param {string[]} request.contentIds - of EXPORT_CONTENTS
 * @param {AbortSignal} [request.signal]
 * @param {(progress: {label: string, fraction: number}) => void} [request.onProgress]
 * @returns {Promise<{fileUri: string, fileName: string, mimeType: string, byteCount: number, findings: object[]}>}
 */
export async function exportProject(context, { contentIds, signal, onProgress, ...scope }) {
  const { store, fileSystem, createId, fontArchive } = context;
  const yieldToUi = createYieldToUi(signal);
  const exportData = await loadExportData({ store, fileSystem, yieldToUi }, scope);
  if (needsPhotoFiles(contentIds)) {
    exportData.photos = await downloadMissingPhotos({ ...context, yieldToUi }, exportData.photos, {
      signal,
      onProgress,
    });
  }

  const fileName = buildExportFileName(exportData, contentIds);
  const directoryUri = getExportDirectoryUri(fileSystem);
  const partialUri = `${directoryUri}/${createId()}.partial`;
  const fileUri = `${directoryUri}/${encodeURIComponent(fileName)}`;
  const readPhotoFile = (photo) => fileSystem.readBytes(store.getFileUri('photo', photo.id));

  await fileSystem.remove(directoryUri);
  try {
    const findings = await writeStream(fileSystem, partialUri, (write) =>
      writeExport(exportData, { contentIds, fontArchive, readPhotoFile, write, yieldToUi, onProgress }),
    );
    await yieldToUi();
    await fileSystem.move(partialUri, fileUri);
    const { mimeType } = getExportFormat(contentIds);
    return { fileUri, fileName, mimeType, byteCount: await fileSystem.getByteCount(fileUri), findings };
  } finally {
    await fileSystem.remove(partialUri);
  }
}
