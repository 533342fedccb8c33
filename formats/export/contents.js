/** What an export can hold, in the order in which it is written. A selection of sheets has no features to map. */
export const EXPORT_CONTENTS = [
  { id: 'sheets', label: 'Data sheets', description: 'One PDF, in order of sample point' },
  { id: 'photoLog', label: 'Photo log', description: 'Numbered photos with captions, as PDF' },
  { id: 'siteMap', label: 'Site map', description: 'An overview and a page for each resource', needsProject: true },
  { id: 'tables', label: 'Tables', description: 'An Excel workbook and CSV files' },
  { id: 'gis', label: 'GIS files', description: 'Shapefiles, KML, GeoJSON and a flag CSV', needsProject: true },
  { id: 'sheetFiles', label: 'Separate sheets', description: 'One PDF for each data sheet' },
  { id: 'photoFiles', label: 'Photo files', description: 'JPEGs, numbered as in the photo log' },
];

export const PROJECT_CONTENT_IDS = ['sheets', 'photoLog', 'siteMap', 'tables', 'gis'];
export const SELECTION_CONTENT_IDS = ['sheets'];

const PHOTO_CONTENT_IDS = ['photoLog', 'photoFiles'];

const PDF_FORMAT = { extension: 'pdf', mimeType: 'application/pdf', label: 'PDF' };
const ZIP_FORMAT = { extension: 'zip', mimeType: 'application/zip', label: 'zip' };

/**
 * @param {string[]} contentIds
 * @returns {{extension: string, mimeType: string, label: string}} a PDF for the data sheets alone, otherwise a zip
 */
export function getExportFormat(contentIds) {
  return contentIds.length === 1 && contentIds[0] === 'sheets' ? PDF_FORMAT : ZIP_FORMAT;
}

/** Returns whether any of `contentIds` holds images from the photos' files. */
export function needsPhotoFiles(contentIds) {
  return contentIds.some((id) => PHOTO_CONTENT_IDS.includes(id));
}
