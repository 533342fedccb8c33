/** Creates valid records through a phone's store. `fields` overrides the defaults. */
import { DEFAULT_POSITION } from '../fakes/phoneLocation.js';
import { TEST_LOGINS } from '../testLogins.js';

/** Creates "Cedar Run Solar" in New York, with the test consultant as its second member. */
export async function addProject(store, fields) {
  const defaults = { name: 'Cedar Run Solar', client: 'Northfield Energy', region: 'NCNE', state: 'NY' };
  const project = await store.createRecord('project', { ...defaults, ...fields });
  await store.addMember(project.id, TEST_LOGINS.consultant.email);
  return project;
}

/** Creates the sample point SP-1 in `project`, at the fake phone's default position. */
export function addSamplePoint(store, project, fields) {
  return store.createRecord('samplePoint', {
    projectId: project.id,
    label: 'SP-1',
    ...DEFAULT_POSITION,
    accuracyM: 3,
    fixSource: 'phone',
    fixQuality: 'autonomous',
    capturedAt: '2026-10-06T14:00:00.000Z',
    ...fields,
  });
}

/** Creates an empty Northcentral and Northeast sheet on `samplePoint`. */
export function addDatasheet(store, samplePoint, fields) {
  return store.createRecord('datasheet', {
    projectId: samplePoint.projectId,
    samplePointId: samplePoint.id,
    formType: 'wetland_regional',
    templateVersion: 'wetland_regional/NCNE/1',
    ...fields,
  });
}

/** Creates the boundary "Wetland A" in `project`, around the fake phone's default position. */
export function addFeature(store, project, fields) {
  return store.createRecord('feature', {
    projectId: project.id,
    name: 'Wetland A',
    kind: 'wetland_boundary',
    geometryType: 'polygon',
    coordinates: [
      [-73.911, 42.6524],
      [-73.9104, 42.6524],
      [-73.9104, 42.6528],
      [-73.911, 42.6528],
    ],
    ...fields,
  });
}

/** Returns the coordinates of a right triangle whose legs are `sizeDeg` degrees long. */
export function buildTriangle(sizeDeg) {
  return [
    [-73.911, 42.6524],
    [-73.911 + sizeDeg, 42.6524],
    [-73.911, 42.6524 + sizeDeg],
  ];
}

/** A JPEG's start and end markers. The server checks only a file's first bytes. */
export const JPEG_BYTES = new Uint8Array([0xff, 0xd8, 0xff, 0xd9]);

/** Writes `bytes` to a phone's file system, and creates their photo under the record `parent`. */
export async function addPhoto({ store, services }, parent, bytes = JPEG_BYTES) {
  const id = services.createId();
  await services.fileSystem.writeBytes(store.getFileUri('photo', id), bytes);
  return store.createRecord('photo', {
    id,
    projectId: parent.projectId,
    parentId: parent.id,
    takenAt: '2026-10-06T14:10:00.000Z',
  });
}
