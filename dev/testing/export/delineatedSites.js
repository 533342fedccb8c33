/** Invented delineations with natural shapes, as input for the site map. Lengths are in meters. */
import { range } from 'es-toolkit';
import { createUplandAnswers, createWetlandAnswers } from '../../sampleAnswers.js';
import {
  buildExportFeature,
  buildExportPoint,
  buildExportProject,
  buildExportSheet,
  RECEIVER_FIX,
} from './projectData.js';
import { buildLocation, buildPath, buildPolygon, buildPosition } from '../siteGeometry.js';

const COWARDIN_CLASSES = ['PFO', 'PEM', 'PSS'];

function buildFlaggedPath(offsets, firstFlagNumber = 1) {
  return {
    coordinates: offsets.map((offset) => buildPosition(offset)),
    vertices: offsets.map((_, index) => ({ method: 'flag', flagNumber: firstFlagNumber + index, ...RECEIVER_FIX })),
  };
}

function listLobedOffsets([east, north], radius, count) {
  return range(count).map((index) => {
    const angle = (2 * Math.PI * index) / count;
    const distance = radius * (1 + 0.25 * Math.sin(2 * angle + east) + 0.15 * Math.sin(5 * angle + north));
    return [east + distance * Math.cos(angle), north + distance * Math.sin(angle)];
  });
}

function buildWetland({ name, center, radius, flagCount, ...fields }, index) {
  const locatePoint = (eastOffset) => ({
    ...buildLocation([center[0] + eastOffset, center[1]]),
    resourceNames: [name],
  });
  const wetlandPoint = buildExportPoint(`SP-${2 * index + 1}`, locatePoint(-0.5 * radius));
  const uplandPoint = buildExportPoint(`SP-${2 * index + 2}`, locatePoint(-1.5 * radius));
  const feature = buildExportFeature({
    name,
    resourceName: name,
    cowardinClass: COWARDIN_CLASSES[index % COWARDIN_CLASSES.length],
    ...buildFlaggedPath(listLobedOffsets(center, radius, flagCount)),
    ...fields,
  });
  const datasheets = [
    buildExportSheet(wetlandPoint.id, createWetlandAnswers()),
    buildExportSheet(uplandPoint.id, createUplandAnswers()),
  ];
  return { feature, datasheets, samplePoints: [wetlandPoint, uplandPoint] };
}

/**
 * @param {object[]} wetlandPlans - `{ name, center, radius, flagCount }` and any fields of the feature
 * @param {object} [overrides] - of the result; `otherFeatures` adds features
 * @returns {object} a site with a flagged wetland and a pair of sample points for each plan
 */
export function buildSite(wetlandPlans, { otherFeatures = [], ...overrides } = {}) {
  const wetlands = wetlandPlans.map(buildWetland);
  return {
    project: { ...buildExportProject().project, client: 'Northfield Energy' },
    samplePoints: wetlands.flatMap((wetland) => wetland.samplePoints),
    datasheets: wetlands.flatMap((wetland) => wetland.datasheets),
    features: [...wetlands.map((wetland) => wetland.feature), ...otherFeatures],
    studyArea: null,
    overlaps: [],
    loadedAt: '2026-05-04T15:00:00.000Z',
    ...overrides,
  };
}

/** Returns a compact site with a stream and three wetlands. A has an inclusion, and B continues off site. */
export function buildSolarSite() {
  const stream = buildExportFeature({
    name: 'Stream 1',
    kind: 'stream_centerline',
    geometryType: 'line',
    cowardinClass: 'R4SB',
    continuesOffSite: true,
    ...buildFlaggedPath(range(22).map((index) => [215 + 9 * index + 12 * Math.sin(index * 0.8), 235 - 11 * index])),
  });
  const inclusions = [buildFlaggedPath(listLobedOffsets([200, 325], 16, 7), 41)];
  const wetlandPlans = [
    { name: 'Wetland A', center: [170, 300], radius: 80, flagCount: 40, inclusions },
    { name: 'Wetland B', center: [580, 330], radius: 50, flagCount: 24, continuesOffSite: true },
    { name: 'Wetland C', center: [110, 90], radius: 14, flagCount: 9 },
  ];
  const studyArea = buildPolygon(buildPath('0,0 520,0 520,140 600,140 600,480 30,500'));
  return buildSite(wetlandPlans, { studyArea, otherFeatures: [stream] });
}

/** Returns a corridor 100 m wide, with a wetland of `flagCount` flags every 500 m. */
export function buildPipelineSite(wetlandCount, flagCount = 16) {
  const getCenter = (index) => [500 * index, 180 * index + 900 * Math.sin(index / 5)];
  const listEdge = (northOffset) =>
    range(-1, wetlandCount + 1)
      .map(getCenter)
      .map(([east, north]) => buildPosition([east, north + northOffset]));
  const wetlandPlans = range(wetlandCount).map((index) => ({
    name: `Wetland ${index + 1}`,
    center: getCenter(index),
    radius: index % 4 === 0 ? 65 : 24,
    continuesOffSite: index % 4 === 0,
    flagCount,
  }));
  return buildSite(wetlandPlans, { studyArea: buildPolygon([...listEdge(-50), ...listEdge(50).reverse()]) });
}
