/** Writes the .shp and .shx files of the ESRI Shapefile Technical Description (1998). */
import { bbox } from '@turf/bbox';
import { sumBy } from 'es-toolkit';

const SHAPE_TYPES = { Point: 1, LineString: 3, Polygon: 5 };
const FILE_CODE = 9994;
const FORMAT_VERSION = 1000;

// Lengths and offsets are stored as big-endian counts of 16-bit words. Everything else is little-endian.
const WORD_BYTES = 2;
const LITTLE_ENDIAN = true;

const FILE_HEADER = { byteCount: 100, lengthOffset: 24, versionOffset: 28, shapeTypeOffset: 32, boundsOffset: 36 };
const MULTIPART_CONTENT = { boundsOffset: 4, partCountOffset: 36, pointCountOffset: 40, partsOffset: 44 };
const RECORD_HEADER_BYTES = 8;
const INTEGER_BYTES = 4;
const DOUBLE_BYTES = 8;
const POSITION_BYTES = 2 * DOUBLE_BYTES;

const createView = (byteCount) => new DataView(new ArrayBuffer(byteCount));

function setDoubles(view, offset, values) {
  values.forEach((value, index) => view.setFloat64(offset + index * DOUBLE_BYTES, value, LITTLE_ENDIAN));
}

function encodePoint({ coordinates }) {
  const view = createView(INTEGER_BYTES + POSITION_BYTES);
  view.setInt32(0, SHAPE_TYPES.Point, LITTLE_ENDIAN);
  setDoubles(view, INTEGER_BYTES, coordinates);
  return new Uint8Array(view.buffer);
}

// A shapefile winds its rings opposite to GeoJSON: the outer ring clockwise, and holes counterclockwise.
function listParts({ type, coordinates }) {
  return type === 'Polygon' ? coordinates.map((ring) => [...ring].reverse()) : [coordinates];
}

function encodeMultipart(geometry) {
  const parts = listParts(geometry);
  const positions = parts.flat();
  const positionsOffset = MULTIPART_CONTENT.partsOffset + parts.length * INTEGER_BYTES;

  const view = createView(positionsOffset + positions.length * POSITION_BYTES);
  view.setInt32(0, SHAPE_TYPES[geometry.type], LITTLE_ENDIAN);
  setDoubles(view, MULTIPART_CONTENT.boundsOffset, bbox(geometry));
  view.setInt32(MULTIPART_CONTENT.partCountOffset, parts.length, LITTLE_ENDIAN);
  view.setInt32(MULTIPART_CONTENT.pointCountOffset, positions.length, LITTLE_ENDIAN);

  let firstPositionIndex = 0;
  parts.forEach((part, partIndex) => {
    view.setInt32(MULTIPART_CONTENT.partsOffset + partIndex * INTEGER_BYTES, firstPositionIndex, LITTLE_ENDIAN);
    firstPositionIndex += part.length;
  });
  setDoubles(view, positionsOffset, positions.flat());
  return new Uint8Array(view.buffer);
}

function createFileView(bodyByteCount, geometryType, bounds) {
  const view = createView(FILE_HEADER.byteCount + bodyByteCount);
  view.setInt32(0, FILE_CODE);
  view.setInt32(FILE_HEADER.lengthOffset, view.byteLength / WORD_BYTES);
  view.setInt32(FILE_HEADER.versionOffset, FORMAT_VERSION, LITTLE_ENDIAN);
  view.setInt32(FILE_HEADER.shapeTypeOffset, SHAPE_TYPES[geometryType], LITTLE_ENDIAN);
  setDoubles(view, FILE_HEADER.boundsOffset, bounds);
  return view;
}

/**
 * @param {object[]} geometries - at least one GeoJSON Point, LineString or Polygon, all of one type
 * @returns {{shp: Uint8Array, shx: Uint8Array}} the shapes and their index
 */
export function writeShp(geometries) {
  const geometryType = geometries[0].type;
  const bounds = bbox({ type: 'GeometryCollection', geometries });
  const contents = geometries.map(geometryType === 'Point' ? encodePoint : encodeMultipart);
  const recordHeaderByteCount = contents.length * RECORD_HEADER_BYTES;
  const contentByteCount = sumBy(contents, (content) => content.length);

  const shpView = createFileView(recordHeaderByteCount + contentByteCount, geometryType, bounds);
  const shxView = createFileView(recordHeaderByteCount, geometryType, bounds);
  const shp = new Uint8Array(shpView.buffer);

  let recordOffset = FILE_HEADER.byteCount;
  contents.forEach((content, recordIndex) => {
    shpView.setInt32(recordOffset, recordIndex + 1);
    shpView.setInt32(recordOffset + INTEGER_BYTES, content.length / WORD_BYTES);
    shp.set(content, recordOffset + RECORD_HEADER_BYTES);

    const indexOffset = FILE_HEADER.byteCount + recordIndex * RECORD_HEADER_BYTES;
    shxView.setInt32(indexOffset, recordOffset / WORD_BYTES);
    shxView.setInt32(indexOffset + INTEGER_BYTES, content.length / WORD_BYTES);

    recordOffset += RECORD_HEADER_BYTES + content.length;
  });
  return { shp, shx: new Uint8Array(shxView.buffer) };
}
