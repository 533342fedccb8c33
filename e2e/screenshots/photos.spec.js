import { addScenePhoto } from '../../dev/testing/samplePhotos.js';
import { addDatasheet, addFeature, addProject, addSamplePoint } from '../../dev/testing/sampleRecords.js';
import { TEST_LOGINS } from '../../dev/testLogins.js';
import { expect, test } from '../support/fixtures.js';

const LONG_CAPTION = 'Tussock sedge and sensitive fern at the toe of slope, looking across the ponded area to flag A-4';

async function addPhotoProject(store, services) {
  const phone = { store, services };
  const project = await addProject(store);
  const datasheet = await addDatasheet(store, await addSamplePoint(store, project));
  const culvert = await addSamplePoint(store, project, { label: 'SP-2', observationType: 'culvert' });
  await addScenePhoto(phone, datasheet, { caption: LONG_CAPTION });
  await addScenePhoto(phone, datasheet, { scene: 'forest', caption: 'Facing north', takenAt: '2026-10-06T14:12:00Z' });
  await addScenePhoto(phone, culvert, { scene: 'stream', caption: 'Upstream' });
  await addScenePhoto(phone, await addFeature(store, project), { scene: 'forest', caption: 'Adjacent upland' });
}

async function openSheetPhotos(phone) {
  await phone.pressControl(/Cedar Run Solar/);
  await phone.pressControl('List', 'tab');
  await phone.getControl(/^SP-1/).first().click();
  await phone.pressControl('Photos', 'tab');
}

test('photos', async ({ openPhone, team }) => {
  await team.seed(addPhotoProject);
  const phone = await openPhone(TEST_LOGINS.lead);
  await openSheetPhotos(phone);
  await phone.page.evaluate(() => window.phoneControls.camera.setScene('soilPit'));
  await phone.pressControl('Take photos');
  await phone.pressControl('Soil profile', 'radio');
  await phone.saveScreenshot('photos-camera');

  await phone.pressControl('Take photo');
  await expect(phone.getControl('Review 3 photos')).toBeVisible();
  await phone.pressControl('Done');
  await expect(phone.getControl(/^Photo: Soil profile/)).toBeVisible();
  await phone.saveScreenshot('photos-form-tab');

  await phone.pressControl(/^Photo: Tussock/);
  await expect(phone.getText('Photo 1 of 3')).toBeVisible();
  await phone.saveScreenshot('photos-viewer-long-caption');

  await phone.pressControl('Next photo');
  await phone.pressControl('Next photo');
  await expect(phone.getControl('Soil profile', 'img').first()).toBeInViewport();
  await phone.saveScreenshot('photos-viewer');

  const image = phone.getControl('Soil profile', 'img').first();
  const { x, y, width, height } = await image.boundingBox();
  await phone.page.mouse.dblclick(x + width / 2, y + height / 2, { delay: 20 });
  await expect.poll(async () => (await image.boundingBox()).width).toBeGreaterThan(2 * width);
  await phone.saveScreenshot('photos-viewer-zoomed');

  await phone.pressControl('Type a caption');
  await phone.saveScreenshot('photos-caption');

  await phone.pressControl('Cancel');
  await phone.pressControl('Back');
  await phone.pressControl('Back');
  await phone
    .getControl(/^Wetland A/)
    .first()
    .click();
  await phone.getControl(/^Photo: Adjacent upland/).scrollIntoViewIfNeeded();
  await phone.saveScreenshot('photos-feature');

  await phone.pressControl('Back');
  await phone.setOnline(false);
  await phone.pressControl('Project menu');
  await phone.pressControl('Photos');
  await expect(phone.getText('Not downloaded')).toBeVisible();
  await phone.saveScreenshot('photos-project');
});

test('photo faults', async ({ openPhone, server, team }) => {
  await team.seed(async (store) => addDatasheet(store, await addSamplePoint(store, await addProject(store))));
  Object.assign(server.switches, { refusalStatus: 413, pathPrefix: '/photos' });
  const phone = await openPhone(TEST_LOGINS.lead);
  await openSheetPhotos(phone);
  await phone.saveScreenshot('photos-empty');

  await phone.pressControl('Take photos');
  await phone.pressControl('Take photo');
  await expect(phone.getControl('Review 1 photo')).toBeVisible();
  await phone.page.evaluate(() => window.phoneControls.fileSystem.setDiskFull(true));
  await phone.pressControl('Take photo');
  await expect(phone.getText(/out of storage/)).toBeVisible();
  await phone.saveScreenshot('photos-disk-full');

  await phone.pressControl('Done');
  await phone.pressControl('Upload');
  await expect(phone.getText('Upload failed')).toBeVisible();
  await phone.saveScreenshot('photos-upload-failed');

  await phone.page.evaluate(() => window.phoneControls.camera.setPermission('denied'));
  await phone.pressControl('Take photos');
  await expect(phone.getControl('Open settings')).toBeVisible();
  await phone.saveScreenshot('photos-permission-denied');
});
