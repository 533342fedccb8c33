import { format } from 'date-fns/format';
import { noop } from 'es-toolkit';
import { buildFileName, buildProjectFileName } from '../fileNames.js';
import { createZipWriter } from '../zipWriter.js';
import { EXPORT_CONTENTS, getExportFormat } from './contents.js';
import { CONTENT_WRITERS } from './contentWriters.js';
import { NOTES_FILE_NAME, writeExportNotes } from './exportNotes.js';
import { listFindings } from './findings.js';
import { listSheets } from './sheets.js';

class EmptyExportError extends Error {
  userMessage = 'There is nothing to export yet for the contents you chose.';
}

/**
 * @param {import('../../files/exportData.js').ExportData} exportData
 * @param {string[]} contentIds
 * @returns {string} such as "Cedar Run - Appendix 2026-05-04.zip", or for one sheet "SP-1 Corps sheet - Cedar Run.pdf"
 */
export function buildExportFileName(exportData, contentIds) {
  const { project, isSelection, loadedAt } = exportData;
  const { extension } = getExportFormat(contentIds);
  const sheets = listSheets(exportData);
  if (isSelection && sheets.length === 1) return buildFileName(`${sheets[0].title} - ${project.name}`, extension);

  const contentName = isSelection || extension === 'pdf' ? 'Data sheets' : 'Appendix';
  return buildProjectFileName(project, `${contentName} ${format(loadedAt, 'yyyy-MM-dd')}`, extension);
}

/**
 * Streams an export, in the format of getExportFormat, to `write`.
 *
 * @param {import('../../files/exportData.js').ExportData} exportData
 * @param {object} options
 * @param {string[]} options.contentIds
 * @param {Uint8Array} options.fontArchive
 * @param {(photo: object) => Promise<Uint8Array>} options.readPhotoFile
 * @param {(bytes: Uint8Array) => Promise<void>} options.write
 * @param {() => Promise<void>} options.yieldToUi
 * @param {(progress: {label: string, fraction: number}) => void} [options.onProgress]
 * @returns {Promise<import('./findings.js').Finding[]>} what is missing from the export or unfinished in it
 */
export async function writeExport(exportData, options) {
  const { contentIds, fontArchive, readPhotoFile, write, yieldToUi, onProgress = noop } = options;
  if (exportData.samplePoints.length + exportData.features.length === 0) {
    throw new EmptyExportError('exportData has no samplePoints and no features');
  }

  const zip = getExportFormat(contentIds).extension === 'zip' ? createZipWriter({ write, yieldToUi }) : null;
  const contents = EXPORT_CONTENTS.filter(({ id }) => contentIds.includes(id));
  const damagedPhotos = new Set();
  const reportDamagedPhoto = (photo) => damagedPhotos.add(photo);
  let fileCount = 0;

  function addFile(path, bytes) {
    fileCount += 1;
    return zip ? zip.addFile(path, bytes) : write(bytes);
  }

  async function readPhoto(photo) {
    await yieldToUi();
    if (!photo.isOnPhone) return null;
    try {
      return await readPhotoFile(photo);
    } catch {
      reportDamagedPhoto(photo);
      return null;
    }
  }

  for (const [index, { id, label }] of contents.entries()) {
    const reportProgress = (fraction) => {
      onProgress({ label, fraction: (index + fraction) / contents.length });
      return yieldToUi();
    };
    await reportProgress(0);
    const context = { fontArchive, readPhoto, yieldToUi, addFile, reportProgress, reportDamagedPhoto };
    await CONTENT_WRITERS[id](exportData, context);
  }
  if (fileCount === 0) throw new EmptyExportError(`contentIds [${contentIds}] produced no file`);

  const findings = listFindings(exportData, [...damagedPhotos]);
  await zip?.addFile(NOTES_FILE_NAME, writeExportNotes(exportData, findings));
  await zip?.finish();
  return findings;
}
