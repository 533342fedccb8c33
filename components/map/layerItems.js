/** Converts imported vector layers to the shapes and points of MapCanvas. */
import { calculateBounds } from '@sedgeline/domain/calc/geometryBounds.js';

const NAME_ATTRIBUTE_PATTERN = /^(name|label|title)$/i;
const POINT_SYMBOL = { outline: 'square', color: 'mapReference', fill: 'solid', size: 10 };

/** Returns whether `tileSet`, from useMapLayers, is the bundled base map rather than imported imagery. */
export function isBaseMap(tileSet) {
  return tileSet.id === 'baseMap';
}

function getName(attributes) {
  const key = Object.keys(attributes).find((attributeName) => NAME_ATTRIBUTE_PATTERN.test(attributeName));
  return key ? String(attributes[key]) : null;
}

/** Splits the features of `layer` into single points, lines and polygons. */
function listParts(layer) {
  return layer.featureCollection.features.flatMap(({ geometry, properties }, featureIndex) => {
    const target = { type: 'layerShape', layerName: layer.name, name: getName(properties), attributes: properties };
    const parts = geometry.type.startsWith('Multi') ? geometry.coordinates : [geometry.coordinates];
    const type = geometry.type.replace('Multi', '');
    return parts.map((coordinates, index) => ({
      id: `${layer.id}:${featureIndex}:${index}`,
      type,
      coordinates,
      target,
    }));
  });
}

/**
 * @param {object} layer - an entry of `vectorLayers` from useMapLayers
 * @returns {{shapes: object[], points: object[]}}
 */
export function createLayerItems(layer) {
  const shapes = [];
  const points = [];
  for (const { id, type, coordinates, target } of listParts(layer)) {
    if (type === 'Point') {
      points.push({ id, position: coordinates, label: target.name, symbol: POINT_SYMBOL, target });
      continue;
    }
    const isClosed = type === 'Polygon';
    const paths = isClosed ? coordinates : [coordinates];
    const style = { color: 'mapReference', isReference: true, isDashed: isClosed && layer.isStudyArea };
    shapes.push({ id, isClosed, paths, bounds: calculateBounds(paths[0]), target, ...style });
  }
  return { shapes, points };
}
