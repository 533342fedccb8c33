/** Turns a project's records into what the figures draw. */
import { calculateBounds, calculateContentBounds } from '@sedgeline/domain/calc/geometryBounds.js';
import { listPolygons } from '@sedgeline/domain/calc/geometryPositions.js';
import { listFlags } from '@sedgeline/domain/features/flags.js';
import { listResources } from '@sedgeline/domain/resources.js';
import { pointOnFeature } from '@turf/point-on-feature';
import { compact, uniq } from 'es-toolkit';
import { joinExportRecords, measureExportFeatures } from '../../exportRecords.js';
import { summarizeDatums } from '../../gis/datums.js';
import { buildFeatureGeometry } from '../../gis/featureGeometry.js';
import { mapWithYields } from '../../yielding.js';
import { listOffSiteArrows } from './offSiteArrows.js';

// The overview is figure 1.
const FIRST_RESOURCE_FIGURE_NUMBER = 2;
const WETLAND_FORM_TYPES = ['wetland_regional', 'wetland_state'];
const SYMBOL_IDS_BY_TONE = { positive: 'wetlandPoint', negative: 'uplandPoint' };

function getPointSymbolId({ observationType, sheets: [sheet] }) {
  if (!sheet) return observationType ? 'observationPoint' : 'undeterminedPoint';
  if (!WETLAND_FORM_TYPES.includes(sheet.formType)) return 'streamPoint';
  return SYMBOL_IDS_BY_TONE[sheet.results?.outcome?.tone] ?? 'undeterminedPoint';
}

function createShape(acreageRow, studyArea) {
  const { feature } = acreageRow;
  const geometry = buildFeatureGeometry(feature);
  const isPolygon = geometry.type === 'Polygon';
  return {
    ...acreageRow,
    // A feature without a resource gets a figure of its own.
    resourceName: feature.resourceName || feature.name,
    symbolId: `${feature.kind}/${feature.geometryType}`,
    geometry,
    isPolygon,
    paths: isPolygon ? geometry.coordinates : [geometry.coordinates],
    bounds: calculateBounds(feature.coordinates),
    labelPosition: pointOnFeature(geometry).geometry.coordinates,
    flags: listFlags(feature),
    arrows: feature.continuesOffSite && studyArea ? listOffSiteArrows(geometry, studyArea) : [],
  };
}

function listStudyAreaParts(studyArea) {
  if (!studyArea) return [];
  return listPolygons(studyArea).map((rings) => ({ paths: rings, bounds: calculateBounds(rings[0]) }));
}

function listMappedResources(shapes, points) {
  const pointsById = new Map(points.map((point) => [point.id, point]));
  return listResources({ samplePoints: points, features: shapes }).map(({ name, samplePoints, features }, index) => {
    const linkedPoints = compact(features.map(({ feature }) => pointsById.get(feature.samplePointId)));
    const content = { shapes: features, points: uniq([...samplePoints, ...linkedPoints]) };
    const figureNumber = FIRST_RESOURCE_FIGURE_NUMBER + index;
    return { name, figureNumber, ...content, bounds: calculateContentBounds(content) };
  });
}

/**
 * @param {import('../../../files/exportData.js').ExportData} exportData
 * @param {() => Promise<void>} [yieldToUi]
 * @returns {Promise<object>} `shapes` (acreage rows with their geometry), `points`, `studyAreaParts`, the `resources`
 *   that get a figure, and the `bounds` of all these, which is null when there is nothing to draw
 */
export async function createSite(exportData, yieldToUi) {
  const { project, studyArea, isStudyAreaMissing, loadedAt } = exportData;
  const records = joinExportRecords(exportData);
  const features = records.features.filter((feature) => feature.id !== project.studyAreaId);
  const acreageRows = measureExportFeatures(features, exportData);
  const shapes = await mapWithYields(acreageRows, (row) => createShape(row, studyArea), yieldToUi);
  const points = records.points.map((point) => ({
    ...point,
    position: [point.lon, point.lat],
    symbolId: getPointSymbolId(point),
  }));
  const studyAreaParts = listStudyAreaParts(studyArea);

  return {
    project,
    loadedAt,
    shapes,
    points,
    studyAreaParts,
    hasStudyArea: studyArea !== null,
    isStudyAreaMissing,
    hasOverlaps: exportData.overlaps.length > 0,
    datums: summarizeDatums(exportData),
    resources: listMappedResources(shapes, points),
    bounds: calculateContentBounds({ shapes: [...shapes, ...studyAreaParts], points }),
  };
}
