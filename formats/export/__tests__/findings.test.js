import { UNPAIRED_WETLAND_MESSAGE } from '@sedgeline/domain/forms/pairedUpland.js';
import { setUpExportTest } from '../../../dev/testing/export/exportTest.js';
import { createConflict } from '../../../dev/testing/sampleConflicts.js';
import { addDatasheet, addFeature, addSamplePoint } from '../../../dev/testing/sampleRecords.js';
import { loadExportData } from '../../../files/exportData.js';
import { listFindings } from '../findings.js';

const fixture = setUpExportTest();

function loadData(datasheetIds) {
  const { store, services } = fixture.phone;
  return loadExportData({ ...services, store }, { projectId: fixture.project.id, datasheetIds });
}

async function listItems(findingId) {
  return listFindings(await loadData()).find(({ id }) => id === findingId)?.items ?? [];
}

function reopenFirstSheet(answers) {
  const changeSet = { status: 'draft', completedAt: null, answers };
  return fixture.phone.store.updateRecord('datasheet', fixture.datasheets[0].id, changeSet);
}

it('finds nothing in a finished project', async () => {
  expect(listFindings(await loadData())).toEqual([]);
});

it('links a draft to its first unfinished field', async () => {
  const { id } = await reopenFirstSheet({ samplingDate: null });

  expect(await listItems('drafts')).toEqual([
    {
      label: 'SP-1 Corps sheet',
      detail: '1 entry to finish',
      link: { entity: 'datasheet', id, fieldId: 'samplingDate' },
    },
  ]);
});

it('links a warning to its field', async () => {
  await reopenFirstSheet({ soilMapUnit: null });

  expect(await listItems('warnings')).toMatchObject([{ link: { fieldId: 'soilMapUnit' } }]);
});

it('lists a wetland point whose upland point is deleted', async () => {
  await fixture.phone.store.deleteRecord('samplePoint', fixture.samplePoints[1].id);

  expect(listFindings(await loadData())).toMatchObject([
    { id: 'unpairedWetlands', items: [{ label: 'SP-1 Corps sheet' }] },
  ]);
});

it('accepts an unpaired wetland point that its sheet explains', async () => {
  const explanation = { warningFieldId: 'position', warningMessage: UNPAIRED_WETLAND_MESSAGE, text: 'No access.' };
  await fixture.phone.store.deleteRecord('samplePoint', fixture.samplePoints[1].id);
  await reopenFirstSheet({ 'explanation:first': { sortIndex: 0, ...explanation } });

  expect(await listItems('unpairedWetlands')).toEqual([]);
});

it('lists an open conflict', async () => {
  await fixture.phone.syncNow();
  const edits = { leadChanges: { cowardinClass: 'PEM' }, consultantChanges: { cowardinClass: 'PSS' } };
  await createConflict(fixture.team, { entity: 'feature', id: fixture.features[0].id, ...edits });
  await fixture.phone.syncNow();

  expect(await listItems('conflicts')).toMatchObject([{ label: 'Wetland A', link: { entity: 'conflict' } }]);
});

it('lists both points that share a label', async () => {
  await addSamplePoint(fixture.phone.store, fixture.project, { label: 'sp-1' });

  expect((await listItems('duplicates')).map(({ label }) => label).sort()).toEqual(['SP-1', 'sp-1']);
});

it('lists the records that are in another datum', async () => {
  await addSamplePoint(fixture.phone.store, fixture.project, { label: 'SP-9', horizontalDatum: 'NAD83(2011)' });

  expect(await listItems('datums')).toMatchObject([{ label: 'SP-9', detail: 'NAD83(2011)' }]);
});

it('lists a wetland that two crews mapped as an overlap and a duplicate', async () => {
  const { name, coordinates } = fixture.features[2];
  await addFeature(fixture.phone.store, fixture.project, { name, coordinates });

  expect(listFindings(await loadData()).map(({ id }) => id)).toEqual(['overlaps', 'duplicates']);
});

it('reports a sheet from a newer release as an omission', async () => {
  const exportData = await loadData();
  exportData.datasheets[0].templateVersion = 'wetland_regional/NCNE/99';

  expect(listFindings(exportData)).toMatchObject([{ id: 'unknownForms', isOmission: true }]);
});

it('ignores what is unfinished outside a selection', async () => {
  const { store } = fixture.phone;
  await addDatasheet(store, await addSamplePoint(store, fixture.project, { label: 'SP-9' }));

  expect(listFindings(await loadData([fixture.datasheets[0].id]))).toEqual([]);
});
