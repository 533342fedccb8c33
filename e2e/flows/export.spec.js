import { addFinishedProject } from '../../dev/testing/export/finishedProject.js';
import { readPdfPages } from '../../dev/testing/export/pdfFiles.js';
import { addDatasheet, addProject, addSamplePoint } from '../../dev/testing/sampleRecords.js';
import { TEST_LOGINS } from '../../dev/testLogins.js';
import { expect, test } from '../support/fixtures.js';
import { downloadExport } from '../support/previewProject.js';

test('a project is exported with no signal', async ({ openPhone, team }) => {
  await team.seed((store) => addFinishedProject(store));
  const phone = await openPhone(TEST_LOGINS.lead);
  await phone.setOnline(false);

  await phone.pressControl(/Cedar Run Solar/);
  await phone.pressControl('Project menu');
  await phone.pressControl('Export project');
  const files = await downloadExport(phone);

  expect(Object.keys(files)).toEqual(
    expect.arrayContaining(['GIS/Cedar Run Solar - Shapefiles.zip', 'Tables/Cedar Run Solar - Tables.xlsx']),
  );
  expect(await readPdfPages(files['Cedar Run Solar - Site map.pdf'])).toHaveLength(6);
});

test('a removed member exports the unsynced work of a read-only project', async ({ openPhone, team }) => {
  const { projectId } = await team.seed(async (store) =>
    addDatasheet(store, await addSamplePoint(store, await addProject(store))),
  );
  const phone = await openPhone(TEST_LOGINS.consultant);
  await phone.setOnline(false);
  await team.seed((store) => store.removeMember(projectId, TEST_LOGINS.consultant.email));
  await phone.pressControl(/Cedar Run Solar/);
  await phone.pressControl('List', 'tab');
  await phone.pressControl(/SP-1/);
  await phone.enterText('Landform', 'Oxbow');
  await phone.pressControl('Back');
  await phone.pressControl('Back');
  await phone.setOnline(true);

  await phone.pressControl('Sync', 'tab');
  await phone.pressControl('Export project');
  const files = await downloadExport(phone);

  const [page] = await readPdfPages(files['Cedar Run Solar - Data sheets.pdf']);
  expect(page.text).toContain('Oxbow');
});
