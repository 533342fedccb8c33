import { formatCount, joinDetails } from '@sedgeline/domain/text.js';
import { round, uniq } from 'es-toolkit';
import { BYTES_PER_MEGABYTE } from '../../formats/layers/limits.js';

const BYTES_PER_KILOBYTE = 1024;

export const LAYER_ICONS = { vector: 'vector-polygon', imagery: 'image-area' };

/** Formats `byteCount`, such as "12 KB" or "48.5 MB". */
export function formatFileSize(byteCount) {
  if (byteCount < BYTES_PER_MEGABYTE) return `${Math.ceil(byteCount / BYTES_PER_KILOBYTE)} KB`;
  return `${round(byteCount / BYTES_PER_MEGABYTE, 1)} MB`;
}

/** Summarizes the contents of a mapLayer record, such as "3 shapes · 12 KB". */
export function describeLayer({ kind, shapeCount, minZoom, maxZoom, byteCount }) {
  const contents = kind === 'vector' ? formatCount(shapeCount, 'shape') : `Zoom ${uniq([minZoom, maxZoom]).join('–')}`;
  return joinDetails([contents, formatFileSize(byteCount)]);
}
