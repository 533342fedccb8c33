import { buildPipelineSite } from '../../dev/testing/export/delineatedSites.js';
import { addFinishedProject } from '../../dev/testing/export/finishedProject.js';
import { addDatasheet, addPhoto, addProject, addSamplePoint } from '../../dev/testing/sampleRecords.js';
import { TEST_LOGINS } from '../../dev/testLogins.js';
import { expect, test } from '../support/fixtures.js';

async function openExport(openPhone) {
  const phone = await openPhone(TEST_LOGINS.lead);
  for (const name of [/Cedar Run Solar/, 'Project menu', 'Export project']) await phone.pressControl(name);
  return phone;
}

// Runs in the page. It holds the export at its first write until `window.resumeWrites` is called.
function pauseWrites() {
  const { fileSystem } = window.phoneControls;
  const { openWriter } = fileSystem;
  const { promise, resolve } = Promise.withResolvers();
  window.resumeWrites = resolve;
  fileSystem.openWriter = async (uri) => {
    const writer = await openWriter(uri);
    return { ...writer, write: (bytes) => promise.then(() => writer.write(bytes)) };
  };
}

test('export', async ({ openPhone, team }) => {
  await team.seed(async (store, services) => {
    const { project, features } = await addFinishedProject(store, buildPipelineSite(30));
    await addDatasheet(store, await addSamplePoint(store, project, { horizontalDatum: 'WGS84' }));
    await addPhoto({ store, services }, features[0]);
  });
  const phone = await openExport(openPhone);
  await expect(phone.getControl('Download photos')).toBeVisible();
  await phone.saveScreenshot('export-unfinished');
  await phone.pressControl(/^Unexplained warnings/);
  await phone.saveScreenshot('export-warnings');
  await phone.pressControl('Close');

  await phone.setOnline(false);
  await phone.page.evaluate(pauseWrites);
  await phone.pressControl('Export zip');
  await expect(phone.getControl('Data sheets', 'progressbar')).toBeVisible();
  await phone.saveScreenshot('export-progress');
  await phone.page.evaluate(() => window.resumeWrites());
  await expect(phone.getControl('Share again')).toBeVisible();
  await phone.saveScreenshot('export-result');

  await phone.pressControl('New export');
  await phone.pressControl('Selected sheets', 'radio');
  await phone.pressControl('SP-2 Corps sheet', 'checkbox');
  await phone.saveScreenshot('export-sheet-picker');
  await phone.pressControl('Use 1 sheet');
  await phone.page.evaluate(() => window.phoneControls.fileSystem.setDiskFull(true));
  await phone.pressControl('Export PDF');
  await expect(phone.getText(/^No file was made/)).toBeVisible();
  await expect(phone.getText('Nothing is missing or unfinished.')).toBeVisible();
  await phone.saveScreenshot('export-failed');
});

test('export of an empty project', async ({ openPhone, team }) => {
  await team.seed((store) => addProject(store));
  const phone = await openExport(openPhone);
  await expect(phone.getText(/^There is nothing to export yet/)).toBeVisible();
  await phone.saveScreenshot('export-empty');
});
