/**
 * Chooses what each figure shows.
 *
 * @typedef {object} Figure
 * @property {number} number
 * @property {string} title
 * @property {object} view - from createMapView
 * @property {Array<{symbolId: string, paths: number[][][]}>} outlines - in page points, in drawing order
 * @property {Array<{symbolId: string, point: number[]}>} markers - in drawing order
 * @property {object[]} labels - in order of importance
 */
import { hasOverlap } from '@sedgeline/domain/calc/geometryBounds.js';
import { bboxClip } from '@turf/bbox-clip';
import { pointOnFeature } from '@turf/point-on-feature';
import { difference, partition } from 'es-toolkit';
import { createFeatureLabel, createResourceLabel, createTextLabel } from './labels.js';
import { createMapView } from './mapView.js';

// In points. A smaller resource would be hidden by its own sample points.
const MIN_DRAWN_RESOURCE_SIZE = 9;
// With more small resources than this, as along a corridor, the overview is an index of figure numbers.
const MAX_NAMED_SMALL_RESOURCE_COUNT = 15;
// A longer label repeats a whole feature name, and is shortened to its number.
const MAX_FLAG_LABEL_LENGTH = 12;

function listShapeOutlines({ symbolId, isPolygon, paths }, view) {
  if (!isPolygon) return [{ symbolId, paths: view.projectLines(paths) }];
  return [
    { symbolId: 'inclusion', paths: view.projectRings(paths.slice(1)) },
    { symbolId, paths: view.projectRings(paths) },
  ];
}

/** Returns the `outlines` of the study area of `site` and of `shapes`, as far as they are in `view`. */
export function listOutlines(site, shapes, view) {
  const isInView = ({ bounds }) => hasOverlap(bounds, view.bounds);
  const [polygons, lines] = partition(shapes.filter(isInView), (shape) => shape.isPolygon);
  const studyAreaRings = site.studyAreaParts.filter(isInView).flatMap((part) => part.paths);
  const outlines = [
    ...[...polygons, ...lines].flatMap((shape) => listShapeOutlines(shape, view)),
    { symbolId: 'studyArea', paths: view.projectLines(studyAreaRings) },
  ];
  return outlines.filter((outline) => outline.paths.length > 0);
}

function listPointMarkers(points, view) {
  return points
    .map(({ symbolId, label, position }) => ({ symbolId, label, point: view.projectPosition(position) }))
    .filter((marker) => view.containsPoint(marker.point));
}

function listArrowMarkers(shapes, view) {
  const arrows = shapes.flatMap((shape) => shape.arrows);
  return arrows.map(({ position, bearingDeg }) => ({
    symbolId: 'offSite',
    point: view.projectPosition(position),
    rotationDeg: bearingDeg,
  }));
}

function listFlagMarkers({ flags, labelPosition }, view) {
  const [centerX, centerY] = view.projectPosition(labelPosition);
  return flags.map(({ label, flagNumber, lon, lat }) => {
    const point = view.projectPosition([lon, lat]);
    return {
      symbolId: 'flag',
      label: label.length > MAX_FLAG_LABEL_LENGTH ? String(flagNumber) : label,
      point,
      outwardDirection: [point[0] - centerX, point[1] - centerY],
    };
  });
}

function listNeighborLabels(shapes, view) {
  return shapes.flatMap(({ feature, geometry }) => {
    const visiblePart = bboxClip(geometry, view.bounds).geometry;
    if (visiblePart.coordinates.length === 0) return [];

    const position = pointOnFeature(visiblePart).geometry.coordinates;
    return createTextLabel('neighbor', feature.name, view.projectPosition(position));
  });
}

function getResourceAnchor({ shapes, points }, view) {
  return view.projectPosition(shapes[0]?.labelPosition ?? points[0].position);
}

function listResourceLabels(resources, smallResources, view) {
  const numberedResources = smallResources.length > MAX_NAMED_SMALL_RESOURCE_COUNT ? smallResources : [];
  return [
    ...numberedResources.map((resource) =>
      createTextLabel('figureNumber', String(resource.figureNumber), getResourceAnchor(resource, view)),
    ),
    ...difference(resources, numberedResources).map((resource) =>
      createResourceLabel(resource, getResourceAnchor(resource, view)),
    ),
  ];
}

/**
 * @param {object} site - from createSite
 * @param {object} frame - the map's box on the page
 * @returns {Figure} the whole site without flags, with each resource labeled with the number of its figure
 */
export function createOverviewFigure(site, frame) {
  const view = createMapView(site.bounds, frame);
  const smallResources = site.resources.filter((resource) => {
    const { width, height } = view.projectBounds(resource.bounds);
    return resource.shapes.length > 0 && Math.max(width, height) < MIN_DRAWN_RESOURCE_SIZE;
  });
  const hiddenShapes = smallResources.flatMap((resource) => resource.shapes);
  const hiddenPoints = smallResources.flatMap((resource) => resource.points);
  const shapes = difference(site.shapes, hiddenShapes);
  const pointMarkers = listPointMarkers(difference(site.points, hiddenPoints), view);

  return {
    number: 1,
    title: 'Site overview',
    view,
    outlines: listOutlines(site, shapes, view),
    markers: [
      ...listArrowMarkers(shapes, view),
      ...pointMarkers,
      ...smallResources.map((resource) => ({ symbolId: 'resource', point: getResourceAnchor(resource, view) })),
    ],
    labels: [
      ...listResourceLabels(site.resources, smallResources, view),
      ...pointMarkers.map(({ label, point }) => createTextLabel('overviewPoint', label, point)),
    ],
  };
}

/**
 * @param {object} site - from createSite
 * @param {object} resource - one of `site.resources`
 * @param {object} frame - the map's box on the page
 * @returns {Figure} the resource with its flags, among the other features and points that are in view
 */
export function createResourceFigure(site, resource, frame) {
  const view = createMapView(resource.bounds, frame);
  const shapes = site.shapes.filter(({ bounds }) => hasOverlap(bounds, view.bounds));
  const pointMarkers = listPointMarkers(site.points, view);
  const flagMarkers = resource.shapes.flatMap((shape) => listFlagMarkers(shape, view));

  return {
    number: resource.figureNumber,
    title: resource.name,
    view,
    outlines: listOutlines(site, shapes, view),
    markers: [...listArrowMarkers(resource.shapes, view), ...flagMarkers, ...pointMarkers],
    labels: [
      ...pointMarkers.map(({ label, point }) => createTextLabel('point', label, point)),
      ...flagMarkers.map(({ label, point, outwardDirection }) => ({
        ...createTextLabel('flag', label, point),
        preferredDirection: outwardDirection,
      })),
      // These come after the flags because their long leaders can reach free space.
      ...resource.shapes.map((shape) => createFeatureLabel(shape, view.projectPosition(shape.labelPosition))),
      ...listNeighborLabels(difference(shapes, resource.shapes), view),
    ],
  };
}
