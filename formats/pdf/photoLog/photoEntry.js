import { formatBearing, formatTakenAt } from '@sedgeline/domain/photos/photoLabels.js';
import { formatCoordinates } from '../../../location/fixLabels.js';
import { joinColumns } from '../layout/columns.js';
import { CONTENT_WIDTH } from '../layout/pages.js';
import { createRule, createSpacer, keepTogether, layOutText } from '../layout/rows.js';

const IMAGE_WIDTH = 388;
const PADDING = 12;
const TEXT_WIDTH = CONTENT_WIDTH - IMAGE_WIDTH - PADDING;
const FIELD_GAP = 7;
const EMPTY_FRAME_COLOR = '#f0f0f0';
const LABEL_COLOR = '#555555';
const NOT_RECORDED = 'Not recorded';

function drawFittedImage(canvas, image, frame) {
  const scale = Math.min(frame.width / image.width, frame.height / image.height);
  const width = image.width * scale;
  canvas.drawImage(image, { x: frame.x + (frame.width - width) / 2, y: frame.y, width, height: image.height * scale });
}

function drawEmptyFrame(canvas, frame) {
  const center = { x: frame.x + frame.width / 2, y: frame.y + frame.height / 2 };
  canvas.drawRectangle(frame, { fill: EMPTY_FRAME_COLOR });
  canvas.drawText('Picture not available at export', { ...center, size: 10, align: 'center', color: LABEL_COLOR });
}

function listDetails(photo) {
  const details = [
    ['Point or feature', photo.parent.title],
    ['Date', formatTakenAt(photo)],
    ['Coordinates', photo.lat === null || photo.lon === null ? NOT_RECORDED : formatCoordinates(photo)],
    ['Direction', photo.bearingDeg === null ? NOT_RECORDED : formatBearing(photo.bearingDeg)],
  ];
  return photo.caption ? [...details, ['Caption', photo.caption.replace(/\s+/g, ' ')]] : details;
}

function layOutDetails(pdf, photo) {
  return [
    ...layOutText(pdf, `Photo ${photo.number}`, { width: TEXT_WIDTH, size: 12, style: 'bold' }),
    ...listDetails(photo).flatMap(([label, text]) => [
      createSpacer(FIELD_GAP),
      ...layOutText(pdf, label, { width: TEXT_WIDTH, size: 7, style: 'bold', color: LABEL_COLOR }),
      ...layOutText(pdf, text, { width: TEXT_WIDTH, size: 8.5 }),
    ]),
  ];
}

/**
 * @param {object} pdf - from createPdf
 * @param {{photo: object, image: object|null, height: number}} entry - only a very long caption exceeds `height` points
 * @returns {object[]} the rows of the picture beside its details
 */
export function layOutPhotoEntry(pdf, { photo, image, height }) {
  const frameSize = { width: IMAGE_WIDTH, height: height - 2 * PADDING };
  const imageRow = {
    height: frameSize.height,
    draw(canvas, x, y) {
      if (image) drawFittedImage(canvas, image, { x, y, ...frameSize });
      else drawEmptyFrame(canvas, { x, y, ...frameSize });
    },
  };
  const rows = joinColumns([
    { x: 0, rows: [imageRow] },
    { x: IMAGE_WIDTH + PADDING, rows: layOutDetails(pdf, photo) },
  ]);
  return keepTogether([createSpacer(PADDING), ...rows, createSpacer(PADDING), createRule(CONTENT_WIDTH)]);
}
