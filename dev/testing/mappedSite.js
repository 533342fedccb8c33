/** Creates projects for tests and screenshots of the map, around SITE_ORIGIN. */
import { gzipSync } from 'node:zlib';
import { range } from 'es-toolkit';
import { createUplandAnswers, createWetlandAnswers } from '../sampleAnswers.js';
import { addDatasheet, addFeature, addProject, addSamplePoint } from './sampleRecords.js';
import { buildLocation, buildPath, buildPolygon, buildPosition } from './siteGeometry.js';

const PROJECT_FIELDS = { name: 'Mill Creek' };
const GRID_COLUMN_COUNT = 40;
const GRID_SPACING_M = 20;
const FLAG_FIX = { fixSource: 'gnss', fixQuality: 'dgps', accuracyM: 0.5, accuracyMethod: 'gst', satellites: 21 };

async function addPoints(store, project) {
  const addPoint = (label, offsetM, fields) =>
    addSamplePoint(store, project, { label, ...buildLocation(offsetM), ...fields });
  await addDatasheet(store, await addPoint('SP-1', [30, 30]), { answers: createWetlandAnswers() });
  await addDatasheet(store, await addPoint('SP-2', [10, 85]), { answers: createUplandAnswers() });
  await addPoint('SP-3', [55, 95]);
  await addPoint('SP-4', [-12, -32], { observationType: 'culvert' });
}

async function addFeatures(store, project) {
  const coordinates = buildPath('2,35 20,62 52,66 90,48 84,14 50,-4 14,4');
  await addFeature(store, project, {
    coordinates,
    vertices: coordinates.map((_position, index) => ({ ...FLAG_FIX, method: 'flag', flagNumber: index + 1 })),
    inclusions: [{ coordinates: buildPath('52,42 66,38 70,48 56,53') }],
    resourceName: 'Wetland A',
    cowardinClass: 'PFO',
    hgmClass: 'DEPRESS',
    continuesOffSite: true,
  });
  await addFeature(store, project, {
    name: 'Stream 1',
    kind: 'stream_centerline',
    geometryType: 'line',
    coordinates: buildPath('-30,-40 -12,-32 10,-20 40,-24 60,-30 95,-18'),
    cowardinClass: 'R4SB',
  });
}

async function addStudyAreaLayer(store, { createId, fileSystem }, project) {
  const parcel = buildPolygon(buildPath('-20,-50 75,-50 75,110 -20,110'));
  const features = [
    { type: 'Feature', properties: { Name: 'Lot 12', Owner: 'Northfield Energy', Zoning: 'RA-5' }, geometry: parcel },
    {
      type: 'Feature',
      properties: { Name: 'Gate' },
      geometry: { type: 'Point', coordinates: buildPosition([0, 110]) },
    },
  ];
  const id = createId();
  await fileSystem.writeBytes(
    store.getFileUri('mapLayer', id),
    gzipSync(JSON.stringify({ type: 'FeatureCollection', features })),
  );
  await store.createRecord('mapLayer', {
    id,
    projectId: project.id,
    name: 'Parcels',
    kind: 'vector',
    shapeCount: 2,
    polygonCount: 1,
  });
  await store.updateRecord('project', project.id, { studyAreaId: id });
}

/** Creates Mill Creek: four points, a flagged wetland with an inclusion, a stream, and a study area that cuts both. */
export async function addMappedSite(store, services) {
  const project = await addProject(store, PROJECT_FIELDS);
  await addPoints(store, project);
  await addFeatures(store, project);
  await addStudyAreaLayer(store, services, project);
  return project;
}

/** Creates Mill Creek with a grid of `pointCount` sample points. */
export async function addPointGrid(store, pointCount) {
  const project = await addProject(store, PROJECT_FIELDS);
  await store.runTransaction(async (transaction) => {
    for (const index of range(pointCount)) {
      const columnIndex = index % GRID_COLUMN_COUNT;
      const rowIndex = Math.floor(index / GRID_COLUMN_COUNT);
      const location = buildLocation([columnIndex * GRID_SPACING_M, rowIndex * GRID_SPACING_M]);
      await addSamplePoint(transaction, project, { label: `SP-${index + 1}`, ...location });
    }
  });
  return project;
}
