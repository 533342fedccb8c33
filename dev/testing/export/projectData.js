/** Builds the `projectData` of the export writers. */
import { randomUUID } from 'node:crypto';
import { calculateDerivedFields } from '@sedgeline/domain/records/derivedFields.js';
import { ENTITIES } from '@sedgeline/domain/records/entities.js';
import { createUplandAnswers, createWetlandAnswers } from '../../sampleAnswers.js';
import { buildPath, buildSquare, SITE_ORIGIN } from '../siteGeometry.js';

/** Text that breaks a writer which mishandles Unicode, markup, quoting or formulas. */
export const SPECIAL_TEXT = '=ʻōhiʻa, "Peñasco" ≤ <b>5</b> & more';

export const RECEIVER_FIX = {
  fixSource: 'gnss',
  fixQuality: 'rtk_fixed',
  accuracyM: 0.03048,
  accuracyMethod: 'gst',
  satellites: 21,
  horizontalDatum: 'WGS84',
  capturedAt: '2026-05-04T15:00:00.000Z',
};

function buildRecord(entity, fields) {
  const record = { id: randomUUID(), ...ENTITIES[entity].schema.parse(fields) };
  return { ...record, ...calculateDerivedFields(entity, record) };
}

function buildFlaggedRing(coordinates, firstFlagNumber, fix) {
  const vertices = coordinates.map((_, index) => ({ method: 'flag', flagNumber: firstFlagNumber + index, ...fix }));
  return { coordinates, vertices };
}

/** Returns a sample point with `label` and `overrides`. */
export function buildExportPoint(label, overrides) {
  const [lon, lat] = SITE_ORIGIN;
  return buildRecord('samplePoint', { label, lon, lat, ...RECEIVER_FIX, ...overrides });
}

/** Returns an NCNE sheet of the point `samplePointId`, with `answers`, their results, and `overrides`. */
export function buildExportSheet(samplePointId, answers, overrides) {
  const form = { formType: 'wetland_regional', templateVersion: 'wetland_regional/NCNE/1' };
  return buildRecord('datasheet', { samplePointId, ...form, answers, ...overrides });
}

/** Returns a 100 m square wetland without flags, with `overrides`. */
export function buildExportFeature(overrides) {
  const shape = { geometryType: 'polygon', coordinates: buildSquare([0, 0], 100) };
  return buildRecord('feature', { name: 'Wetland A', kind: 'wetland_boundary', ...shape, ...overrides });
}

/**
 * @param {object} [fix] - how every position was measured
 * @returns {object} a wetland and an upland point, a 9,600 m² wetland with 8 flags and an inclusion, and a 200 m stream
 */
export function buildExportProject(fix = RECEIVER_FIX) {
  const wetlandPoint = buildExportPoint('SP-2', { ...fix, note: SPECIAL_TEXT });
  const uplandPoint = buildExportPoint('SP-10', fix);
  const wetland = buildExportFeature({
    ...buildFlaggedRing(buildSquare([0, 0], 100).reverse(), 1, fix),
    inclusions: [buildFlaggedRing(buildSquare([40, 40], 20).reverse(), 5, fix)],
    cowardinClass: 'PFO',
    hgmClass: 'DEPRESS',
    samplePointId: wetlandPoint.id,
  });
  const stream = buildExportFeature({
    name: 'Stream 1',
    kind: 'stream_centerline',
    geometryType: 'line',
    coordinates: buildPath('0,-10 100,-10 200,-10'),
    cowardinClass: 'R4SB',
    localWaterway: SPECIAL_TEXT,
  });

  return {
    project: buildRecord('project', { name: 'Cedar Run', region: 'NCNE', state: 'NY' }),
    samplePoints: [uplandPoint, wetlandPoint],
    datasheets: [
      buildExportSheet(wetlandPoint.id, createWetlandAnswers()),
      buildExportSheet(uplandPoint.id, createUplandAnswers()),
    ],
    features: [wetland, stream],
    studyArea: null,
  };
}
