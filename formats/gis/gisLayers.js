import { listFlags } from '@sedgeline/domain/features/flags.js';
import { partition } from 'es-toolkit';
import { joinExportRecords, measureExportFeatures } from '../exportRecords.js';
import { createRow, createTable } from '../tables/table.js';
import { mapWithYields } from '../yielding.js';
import { FLAG_ATTRIBUTES, LINE_ATTRIBUTES, POLYGON_ATTRIBUTES, SAMPLE_POINT_ATTRIBUTES } from './attributes.js';
import { buildFeatureGeometry } from './featureGeometry.js';

const buildPointGeometry = ({ lon, lat }) => ({ type: 'Point', coordinates: [lon, lat] });

function createSamplePointLayer(points) {
  return {
    ...createTable('sample_points', SAMPLE_POINT_ATTRIBUTES, points),
    title: 'Sample points',
    geometries: points.map(buildPointGeometry),
    styleIds: points.map(({ sheets }) => sheets[0]?.results?.outcome?.tone ?? 'undetermined'),
  };
}

function createFeatureLayer(title, attributes, acreageRows) {
  return {
    ...createTable(title.toLowerCase(), attributes, acreageRows),
    title,
    geometries: acreageRows.map(({ feature }) => buildFeatureGeometry(feature)),
    styleIds: acreageRows.map(({ feature }) => feature.kind),
  };
}

/**
 * @param {object[]} features - from joinExportRecords
 * @param {() => Promise<void>} [yieldToUi]
 * @returns {Promise<object>} the layer of every feature's flags; see listGisLayers
 */
export async function createFlagLayer(features, yieldToUi) {
  const listFeatureFlags = (feature) => listFlags(feature).map((flag) => ({ ...flag, feature }));
  const flags = (await mapWithYields(features, listFeatureFlags, yieldToUi)).flat();
  return {
    name: 'flags',
    columns: FLAG_ATTRIBUTES,
    rows: await mapWithYields(flags, (flag) => createRow(FLAG_ATTRIBUTES, flag), yieldToUi),
    title: 'Flags',
    geometries: flags.map(buildPointGeometry),
    styleIds: flags.map(() => 'flag'),
  };
}

/**
 * @param {import('../exportRecords.js').ProjectData} projectData
 * @param {() => Promise<void>} [yieldToUi]
 * @returns {Promise<object[]>} the layers that have rows. Each is a table whose first column is the label, with a
 *   `title`, and with one entry per row in `geometries` (GeoJSON) and `styleIds`.
 */
export async function listGisLayers(projectData, yieldToUi) {
  const { points, features } = joinExportRecords(projectData);
  const acreageRows = measureExportFeatures(features, projectData);
  const [lineRows, polygonRows] = partition(acreageRows, ({ feature }) => feature.geometryType === 'line');

  const layers = [
    createSamplePointLayer(points),
    await createFlagLayer(features, yieldToUi),
    createFeatureLayer('Lines', LINE_ATTRIBUTES, lineRows),
    createFeatureLayer('Polygons', POLYGON_ATTRIBUTES, polygonRows),
  ];
  return layers.filter((layer) => layer.rows.length > 0);
}
