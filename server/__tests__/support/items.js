/** Builders of minimal valid push items. `changes` and `fields` override the defaults. */
import { randomUUID } from 'node:crypto';
import { MAX_TEXT_LENGTH } from '@sedgeline/domain/records/limits.js';
import { range } from 'es-toolkit';

const START_TIME_MS = Date.parse('2027-05-04T12:00:00.000Z');
export const MINUTE_MS = 60 * 1000;

/** The test servers' clocks start at this time, after every edit of a test. */
export const SERVER_START_MS = START_TIME_MS + 600 * MINUTE_MS;

export const SQUARE = [
  [-71.0, 42.0],
  [-70.999, 42.0],
  [-70.999, 42.001],
  [-71.0, 42.001],
];

export const JPEG_BYTES = Buffer.from([0xff, 0xd8, 0xff, 0xe0, 1, 2, 3, 0xff, 0xd9]);

/** Returns the ISO time that is `minute` minutes into the field day. */
export function getTime(minute) {
  return new Date(START_TIME_MS + minute * MINUTE_MS).toISOString();
}

export function buildProject(fields) {
  return { id: randomUUID(), name: 'Mill Brook', client: 'Town of Acton', region: 'NCNE', state: 'MA', ...fields };
}

/** Builds an item that edits the record of `target`, which is any other item of that record. */
export function buildEdit({ entity, entityId, projectId }, changes, fields) {
  const updatedAt = getTime(0);
  return { id: randomUUID(), entity, entityId, projectId, op: 'upsert', baseVersion: 1, updatedAt, changes, ...fields };
}

export function buildDelete(target, fields) {
  return buildEdit(target, {}, { op: 'delete', ...fields });
}

/** Returns the target of an item that edits the project itself. */
export function getProjectTarget(projectId) {
  return { entity: 'project', entityId: projectId, projectId };
}

function buildCreation(entity, projectId, changes) {
  return buildEdit({ entity, entityId: randomUUID(), projectId }, changes, { baseVersion: 0 });
}

export function buildPoint(projectId, changes) {
  const fix = { lat: 42.48, lon: -71.43, accuracyM: 3, fixSource: 'phone', fixQuality: 'autonomous' };
  return buildCreation('samplePoint', projectId, { label: 'SP-1', ...fix, capturedAt: getTime(0), ...changes });
}

export function buildSheet(point, changes) {
  const template = { formType: 'wetland_regional', templateVersion: 'wetland_regional/NCNE/1' };
  return buildCreation('datasheet', point.projectId, { samplePointId: point.entityId, ...template, ...changes });
}

export function buildFeature(projectId, changes) {
  const geometry = { geometryType: 'polygon', coordinates: SQUARE };
  return buildCreation('feature', projectId, { name: 'Wetland A', kind: 'wetland_boundary', ...geometry, ...changes });
}

export function buildPhoto(parent, changes) {
  return buildCreation('photo', parent.projectId, { parentId: parent.entityId, takenAt: getTime(0), ...changes });
}

export function buildMapLayer(projectId, changes) {
  return buildCreation('mapLayer', projectId, { name: 'Parcels', kind: 'vector', ...changes });
}

/** Builds `answerCount` answers of the longest text. */
export function buildLargeAnswers(answerCount) {
  return Object.fromEntries(range(answerCount).map((index) => [`text${index}`, 'x'.repeat(MAX_TEXT_LENGTH)]));
}
