/** Creates valid records through a phone's store. `fields` overrides the defaults. */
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
    lat: 42.6526,
    lon: -73.9107,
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
