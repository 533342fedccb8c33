import { addFeature, addPhoto, addProject, addSamplePoint, buildTriangle } from '../../dev/testing/sampleRecords.js';
import { openSeededStore, USER } from './support/testStore.js';

describe('writing', () => {
  it('gives a new record its defaults and its author', async () => {
    const { sheet } = await openSeededStore();

    expect(sheet).toMatchObject({ answers: {}, status: 'draft', deleted: false, version: 0, createdBy: USER.id });
  });

  it('makes the creator of a project its lead before any sync', async () => {
    const { store, project } = await openSeededStore();

    expect(await store.getProjectAccess(project.id)).toEqual({ isLead: true, isReadOnly: false });
  });

  it('refuses an invalid value with a message for the user', async () => {
    const { store, project } = await openSeededStore();

    const update = store.updateRecord('project', project.id, { name: '  ' });

    await expect(update).rejects.toMatchObject({ userMessage: 'Enter a project name.' });
  });

  it('refuses a field that the server owns', async () => {
    const { store, project } = await openSeededStore();

    await expect(store.updateRecord('project', project.id, { ownerId: 'other' })).rejects.toThrow(
      'not a writable field',
    );
  });

  it.each([null, undefined])('clears an answer that is set to %s', async (value) => {
    const { store, sheet } = await openSeededStore();
    await store.updateRecord('datasheet', sheet.id, { 'answers.slope': 2 });

    const { answers } = await store.updateRecord('datasheet', sheet.id, { 'answers.slope': value });

    expect(answers).toStrictEqual({});
  });

  it('calculates the area of a feature', async () => {
    const { store, project } = await openSeededStore();

    const feature = await addFeature(store, project, { coordinates: buildTriangle(0.001) });

    expect(feature.areaM2).toBeCloseTo((82.0 * 111.1) / 2, -1);
  });

  it('removes a local value that is set to null', async () => {
    const { store } = await openSeededStore();
    await store.setLocalValue('drawing', { vertexCount: 40 });

    await store.setLocalValue('drawing', null);

    expect(await store.getLocalValue('drawing')).toBeNull();
  });
});

describe('listing', () => {
  it('lists only the records of the given project', async () => {
    const { store, project, point } = await openSeededStore();
    await addSamplePoint(store, await addProject(store));

    expect(await store.listRecords('samplePoint', { projectId: project.id })).toEqual([point]);
  });

  it('lists only the children of the given parent', async () => {
    const phone = await openSeededStore();
    const photo = await addPhoto(phone, phone.sheet);
    await addPhoto(phone, phone.point);

    expect(await phone.store.listRecords('photo', { parentId: phone.sheet.id })).toEqual([photo]);
  });

  it('summarizes the sheets of each point without their answers', async () => {
    const { store, project, point, sheet } = await openSeededStore();

    const [{ datasheets }] = await store.listSamplePointSummaries(project.id);

    const { id, formType, templateVersion, results } = sheet;
    expect(datasheets).toEqual([
      { id, samplePointId: point.id, formType, templateVersion, status: 'draft', outcome: results.outcome },
    ]);
  });

  it('counts the sample points that are not deleted as the sites of a project', async () => {
    const { store, project } = await openSeededStore();
    await addSamplePoint(store, project, { deleted: true });

    expect(await store.listProjectSummaries()).toMatchObject([{ siteCount: 1 }]);
  });

  it('counts a photo once, for its record and its file', async () => {
    const phone = await openSeededStore();
    const countBefore = await phone.store.countUnsynced();

    await addPhoto(phone, phone.sheet);

    expect(await phone.store.countUnsynced()).toBe(countBefore + 1);
  });

  it('labels a pending sheet with its sample point and project', async () => {
    const { store } = await openSeededStore();

    const { pendingItems } = await store.getUnsyncedWork();

    expect(pendingItems.at(-1)).toMatchObject({
      label: 'SP-1',
      typeLabel: 'Data sheet',
      projectName: 'Cedar Run Solar',
    });
  });
});

describe('deleting', () => {
  it.each([
    ['datasheet', 'sheet'],
    ['samplePoint', 'point'],
    ['project', 'project'],
  ])('hides a photo whose %s is deleted', async (entity, recordName) => {
    const phone = await openSeededStore();
    await addPhoto(phone, phone.sheet);

    await phone.store.deleteRecord(entity, phone[recordName].id);

    expect(await phone.store.listRecords('photo')).toEqual([]);
  });

  it('shows the children of a restored record again', async () => {
    const { store, point, sheet } = await openSeededStore();
    await store.deleteRecord('samplePoint', point.id);

    await store.restoreRecord('samplePoint', point.id);

    expect(await store.listRecords('datasheet')).toMatchObject([{ id: sheet.id }]);
  });

  it('lists as deleted only the records that a restore would show', async () => {
    const { store, project, point, sheet } = await openSeededStore();

    await store.deleteRecord('datasheet', sheet.id);
    await store.deleteRecord('samplePoint', point.id);

    expect(await store.listDeletedRecords({ projectId: project.id })).toMatchObject([{ entity: 'samplePoint' }]);
  });

  it('lists the deleted projects when no project is given', async () => {
    const { store, project } = await openSeededStore();

    await store.deleteRecord('project', project.id);

    expect(await store.listDeletedRecords()).toMatchObject([{ entity: 'project', label: 'Cedar Run Solar' }]);
  });
});
