/**
 * The ProjectData of formats/exportRecords.js, where each datasheet also has `review: { errors, warnings }`, and:
 *
 * @typedef {object} ExportData
 * @property {object[]} photos - in the photo log's order, each with `number`, `parent`, `parentEntity` and `isOnPhone`
 * @property {object[]} conflicts - the reviews of the open conflicts (see db/conflicts.js)
 * @property {Array<{features: object[], areaM2: number}>} overlaps
 * @property {string} loadedAt - ISO 8601
 */
import { createAcreageRow } from '@sedgeline/domain/features/acreage.js';
import { listOverlapCandidates, measureOverlap } from '@sedgeline/domain/features/overlaps.js';
import { hasPairedUpland } from '@sedgeline/domain/forms/pairedUpland.js';
import { listSpeciesNames } from '@sedgeline/domain/forms/plants/plantRows.js';
import { getTemplate } from '@sedgeline/domain/forms/registry.js';
import { listPhotosWithParents } from '@sedgeline/domain/photos/photoParents.js';
import { keyBy } from 'es-toolkit';
import { RecordError } from '../db/RecordError.js';
import { mapWithYields } from '../formats/yielding.js';
import { findPlants } from '../reference/plantSearch.js';
import { lookUpSite } from '../reference/siteLookup.js';
import { readStudyArea } from './studyArea.js';

const NO_FEATURES = { features: [], studyArea: null, overlaps: [] };

// The warnings get the same context as on the Form screen, so that both list the same ones.
async function reviewSheet({ templateVersion, answers }, samplePoint, projectPoints) {
  const template = getTemplate(templateVersion);
  if (!template) return { errors: [], warnings: [] };

  const warnings = template.listWarnings(answers, {
    samplePoint,
    mappedSite: await lookUpSite(samplePoint),
    listedPlants: await findPlants(listSpeciesNames(answers), template.region),
    hasPairedUpland: hasPairedUpland(samplePoint, projectPoints),
  });
  return { errors: template.validateAnswers(answers), warnings };
}

// One read for each sheet, because parsing all the answers at once would block the screen.
function readSheets({ store, yieldToUi }, datasheetIds, projectPoints) {
  const pointsById = keyBy(projectPoints, (point) => point.id);

  async function readSheet(id) {
    const datasheet = await store.getRecord('datasheet', id);
    return { ...datasheet, review: await reviewSheet(datasheet, pointsById[datasheet.samplePointId], projectPoints) };
  }
  return mapWithYields(datasheetIds, readSheet, yieldToUi);
}

// Numbers run through the whole project, so that a sheet exported alone agrees with the project's photo log.
function numberPhotos(photos, points, features) {
  const entitiesById = new Map([
    ...points.map(({ id }) => [id, 'samplePoint']),
    ...features.map(({ id }) => [id, 'feature']),
  ]);
  return photos.map((photo, index) => ({
    ...photo,
    number: index + 1,
    parentEntity: entitiesById.get(photo.parentId) ?? 'datasheet',
  }));
}

/** Resolves to `photos`, each with `isOnPhone`. */
export function locatePhotos({ store, fileSystem, yieldToUi }, photos) {
  const isOnPhone = (photo) => fileSystem.exists(store.getFileUri('photo', photo.id));
  return mapWithYields(photos, async (photo) => ({ ...photo, isOnPhone: await isOnPhone(photo) }), yieldToUi);
}

async function measureFeatures(context, features, studyAreaId) {
  const { yieldToUi } = context;
  const { studyArea, isStudyAreaMissing } = await readStudyArea(context, studyAreaId);
  const measureFeature = (feature) => createAcreageRow(feature, { studyArea, studyAreaId });
  const rows = await mapWithYields(features, measureFeature, yieldToUi);

  const pairs = listOverlapCandidates(rows.filter((row) => row.exclusionReason === null).map((row) => row.feature));
  const measuredPairs = await mapWithYields(pairs, (pair) => ({ features: pair, ...measureOverlap(pair) }), yieldToUi);
  return {
    features,
    studyArea,
    isStudyAreaMissing,
    acreageRows: new Map(rows.map((row) => [row.feature.id, row])),
    overlaps: measuredPairs.filter((pair) => pair.areaM2 > 0),
  };
}

/**
 * Reads and checks all that an export needs. It writes nothing and does not use the network.
 *
 * @param {{store: object, fileSystem: object, yieldToUi: Function}} context
 * @param {{projectId: string, datasheetIds?: string[]|null}} scope - without `datasheetIds`, the whole project
 * @returns {Promise<ExportData>}
 */
export async function loadExportData(context, { projectId, datasheetIds }) {
  const { store } = context;
  const project = await store.getRecord('project', projectId);
  if (!project) {
    throw new RecordError(`project ${projectId} does not exist`, 'This project is no longer on this phone.');
  }

  const points = await store.listSamplePointSummaries(projectId);
  const features = await store.listRecords('feature', { projectId });
  const projectPhotos = numberPhotos(await listPhotosWithParents(store, { projectId }), points, features);

  const isSelection = Boolean(datasheetIds);
  const selectedIds = new Set(datasheetIds);
  const isInScope = (id) => !isSelection || selectedIds.has(id);
  const listSheetIds = (point) => point.datasheets.map(({ id }) => id).filter(isInScope);
  const samplePoints = isSelection ? points.filter((point) => listSheetIds(point).length > 0) : points;
  const photos = projectPhotos.filter((photo) => isInScope(photo.parentId));

  const relatedIds = new Set([...samplePoints, ...photos].map(({ id }) => id));
  const conflicts = (await store.listOpenConflicts())
    .filter(({ conflict }) => conflict.projectId === projectId)
    .filter(({ conflict }) => isInScope(conflict.entityId) || relatedIds.has(conflict.entityId));

  return {
    project,
    isSelection,
    samplePoints,
    conflicts,
    datasheets: await readSheets(context, samplePoints.flatMap(listSheetIds), points),
    photos: await locatePhotos(context, photos),
    ...(isSelection ? NO_FEATURES : await measureFeatures(context, features, project.studyAreaId)),
    loadedAt: new Date().toISOString(),
  };
}
