import { formatCount, joinDetails } from '@sedgeline/domain/text.js';
import { uniq } from 'es-toolkit';
import { formatFileSize } from '../../formats/formatFileSize.js';

export const LAYER_ICONS = { vector: 'vector-polygon', imagery: 'image-area' };

/** Summarizes the contents of a mapLayer record, such as "3 shapes · 12 KB". */
export function describeLayer({ kind, shapeCount, minZoom, maxZoom, byteCount }) {
  const contents = kind === 'vector' ? formatCount(shapeCount, 'shape') : `Zoom ${uniq([minZoom, maxZoom]).join('–')}`;
  return joinDetails([contents, formatFileSize(byteCount)]);
}
