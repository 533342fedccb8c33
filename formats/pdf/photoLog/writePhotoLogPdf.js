import { joinDetails } from '@sedgeline/domain/text.js';
import { chunk } from 'es-toolkit';
import { createPdf } from '../createPdf.js';
import { addPages, CONTENT_WIDTH, measureBodyHeight } from '../layout/pages.js';
import { createRule, createSpacer, layOutText } from '../layout/rows.js';
import { layOutPhotoEntry } from './photoEntry.js';

/** A PDF is built in memory with all its images, so this bounds an export's peak memory. */
export const MAX_VOLUME_PHOTO_COUNT = 40;

const PHOTOS_PER_PAGE = 2;
// pdf-lib copies an image byte by byte, and by default yields only after 50 objects.
const OBJECTS_PER_TICK = 2;
const FOOTER_TEXT =
  'Times are local to the photographer. Coordinates are in decimal degrees. Directions are from true north.';

/**
 * @param {object[]} photos - in order
 * @returns {Array<{title: string, photos: object[]}>} titled "Photo log", or "Photo log 2 of 3"; none without photos
 */
export function listPhotoVolumes(photos) {
  const photoGroups = chunk(photos, MAX_VOLUME_PHOTO_COUNT);
  return photoGroups.map((volumePhotos, index) => ({
    title: photoGroups.length === 1 ? 'Photo log' : `Photo log ${index + 1} of ${photoGroups.length}`,
    photos: volumePhotos,
  }));
}

function layOutHeader(pdf, project, title) {
  return [
    ...layOutText(pdf, title.toUpperCase(), { width: CONTENT_WIDTH, size: 13, style: 'bold' }),
    ...layOutText(pdf, joinDetails([project.name, project.client]), { width: CONTENT_WIDTH, size: 9.5 }),
    createSpacer(5),
    createRule(CONTENT_WIDTH),
  ];
}

/**
 * Writes one volume of the photo log. A photo without a usable file keeps its number and details beside an empty frame.
 *
 * @param {object} options
 * @param {object} options.project
 * @param {{title: string, photos: object[]}} options.volume - each photo has its `number` and `parent`
 * @param {Uint8Array} options.fontArchive
 * @param {(photo: object) => Promise<Uint8Array|null>} options.readPhoto - resolves to null for a missing file
 * @param {(photo: object) => void} options.onDamagedPhoto - called for a file that is not a JPEG
 * @returns {Promise<Uint8Array>}
 */
export async function writePhotoLogPdf({ project, volume, fontArchive, readPhoto, onDamagedPhoto }) {
  const pdf = await createPdf({ title: `${project.name}: ${volume.title}`, fontArchive });
  const pageOptions = { headerRows: layOutHeader(pdf, project, volume.title), footerText: FOOTER_TEXT };
  const entryHeight = Math.floor(measureBodyHeight(pdf, pageOptions) / PHOTOS_PER_PAGE);

  async function embedPhoto(photo) {
    const bytes = await readPhoto(photo);
    try {
      return bytes && (await pdf.embedJpeg(bytes));
    } catch {
      onDamagedPhoto(photo);
      return null;
    }
  }

  const rows = [];
  for (const photo of volume.photos) {
    rows.push(...layOutPhotoEntry(pdf, { photo, image: await embedPhoto(photo), height: entryHeight }));
  }
  addPages(pdf, [rows], pageOptions);
  return pdf.save({ objectsPerTick: OBJECTS_PER_TICK });
}
