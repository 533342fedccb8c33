/**
 * A writer takes the ExportData of files/exportData.js and a context of `{ fontArchive, readPhoto, yieldToUi }` with:
 *
 * - `addFile(path, bytes)`: adds a file to the export.
 * - `reportProgress(fraction)`: reports how much of this content is written, and yields.
 * - `reportDamagedPhoto(photo)`.
 */
import { groupBy } from 'es-toolkit';
import { buildFileName, buildProjectFileName, createUniqueFileNameBuilder } from '../fileNames.js';
import { buildFlagCsvFiles, buildGeoJsonFiles, buildKmlFiles, buildShapefileFiles } from '../gis/index.js';
import { listPhotoVolumes, writePhotoLogPdf } from '../pdf/photoLog/writePhotoLogPdf.js';
import { writeSiteMapPdf } from '../pdf/siteMap/writeSiteMapPdf.js';
import { writeSheetsPdf } from '../pdf/writeSheetsPdf.js';
import { buildTableCsvFiles, buildWorkbookFiles } from '../tables/index.js';
import { listPrintableSheets } from './sheets.js';

const PHOTO_NUMBER_DIGIT_COUNT = 3;

function listSheetsWithPhotos(exportData) {
  const photosByParentId = groupBy(exportData.photos, (photo) => photo.parentId);
  return listPrintableSheets(exportData).map((sheet) => ({
    ...sheet,
    photos: photosByParentId[sheet.datasheet.id] ?? [],
  }));
}

async function writeSheets(exportData, { fontArchive, addFile, reportProgress }) {
  const { project } = exportData;
  const sheets = listSheetsWithPhotos(exportData);
  if (sheets.length === 0) return;

  const onSheetWritten = (writtenCount) => reportProgress(writtenCount / sheets.length);
  const bytes = await writeSheetsPdf({ title: `${project.name}: data sheets`, sheets, fontArchive, onSheetWritten });
  await addFile(buildProjectFileName(project, 'Data sheets', 'pdf'), bytes);
}

async function writeSheetFiles(exportData, { fontArchive, addFile, reportProgress }) {
  const buildUniqueFileName = createUniqueFileNameBuilder();
  const sheets = listSheetsWithPhotos(exportData);
  for (const [index, sheet] of sheets.entries()) {
    const bytes = await writeSheetsPdf({ title: sheet.title, sheets: [sheet], fontArchive });
    await addFile(`Data sheets/${buildUniqueFileName(sheet.title, 'pdf')}`, bytes);
    await reportProgress((index + 1) / sheets.length);
  }
}

async function writePhotoLog({ project, photos }, context) {
  const { fontArchive, readPhoto, addFile, reportProgress, reportDamagedPhoto } = context;
  const volumes = listPhotoVolumes(photos);
  for (const [index, volume] of volumes.entries()) {
    const options = { project, volume, fontArchive, readPhoto, onDamagedPhoto: reportDamagedPhoto };
    await addFile(buildProjectFileName(project, volume.title, 'pdf'), await writePhotoLogPdf(options));
    await reportProgress((index + 1) / volumes.length);
  }
}

async function writePhotoFiles({ photos }, { readPhoto, addFile, reportProgress }) {
  for (const [index, photo] of photos.entries()) {
    const bytes = await readPhoto(photo);
    const number = String(photo.number).padStart(PHOTO_NUMBER_DIGIT_COUNT, '0');
    if (bytes) await addFile(`Photos/${buildFileName(`${number} ${photo.parent.title}`, 'jpg')}`, bytes);
    await reportProgress((index + 1) / photos.length);
  }
}

async function writeSiteMap(exportData, { fontArchive, yieldToUi, addFile, reportProgress }) {
  const bytes = await writeSiteMapPdf(exportData, { fontArchive, yieldToUi, onProgress: reportProgress });
  if (bytes) await addFile(buildProjectFileName(exportData.project, 'Site map', 'pdf'), bytes);
}

function createDirectoryWriter(directoryName, builders) {
  return async function writeDirectory(exportData, { addFile, reportProgress, yieldToUi }) {
    for (const [index, buildFiles] of builders.entries()) {
      const files = await buildFiles(exportData, yieldToUi);
      for (const { fileName, bytes } of files) await addFile(`${directoryName}/${fileName}`, bytes);
      await reportProgress((index + 1) / builders.length);
    }
  };
}

/** By the ids of EXPORT_CONTENTS. */
export const CONTENT_WRITERS = {
  sheets: writeSheets,
  photoLog: writePhotoLog,
  siteMap: writeSiteMap,
  tables: createDirectoryWriter('Tables', [buildWorkbookFiles, buildTableCsvFiles]),
  gis: createDirectoryWriter('GIS', [buildShapefileFiles, buildKmlFiles, buildGeoJsonFiles, buildFlagCsvFiles]),
  sheetFiles: writeSheetFiles,
  photoFiles: writePhotoFiles,
};
