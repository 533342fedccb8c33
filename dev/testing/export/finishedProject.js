import { ENTITIES } from '@sedgeline/domain/records/entities.js';
import { buildSolarSite } from './delineatedSites.js';
import { addFeature, addProject } from '../sampleRecords.js';

const COMPLETION = { status: 'complete', completedAt: '2026-05-04T16:00:00.000Z' };

async function addRecords(store, project, entity, records) {
  const addedRecords = [];
  for (const record of records) {
    const fields = ENTITIES[entity].schema.parse(record);
    addedRecords.push(await store.createRecord(entity, { ...fields, id: record.id, projectId: project.id }));
  }
  return addedRecords;
}

/**
 * Creates "Cedar Run Solar" with the records of `site`, its sheets complete.
 *
 * @param {object} store
 * @param {object} [site] - from delineatedSites.js
 * @returns {Promise<{project: object, samplePoints: object[], datasheets: object[], features: object[]}>}
 */
export async function addFinishedProject(store, site = buildSolarSite()) {
  const project = await addProject(store);
  const completeSheets = site.datasheets.map((datasheet) => ({ ...datasheet, ...COMPLETION }));
  const samplePoints = await addRecords(store, project, 'samplePoint', site.samplePoints);
  const datasheets = await addRecords(store, project, 'datasheet', completeSheets);
  const features = await addRecords(store, project, 'feature', site.features);

  const coordinates = site.studyArea.coordinates[0].slice(0, -1);
  const parcel = await addFeature(store, project, { name: 'Parcel', kind: 'other', coordinates });
  await store.updateRecord('project', project.id, { studyAreaId: parcel.id });
  return { project, samplePoints, datasheets, features };
}
