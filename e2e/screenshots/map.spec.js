import { addMappedSite, addPointGrid } from '../../dev/testing/mappedSite.js';
import { buildPath } from '../../dev/testing/siteGeometry.js';
import { TEST_LOGINS } from '../../dev/testLogins.js';
import { expect, test } from '../support/fixtures.js';
import { clickMap, openDrawing } from '../support/previewMap.js';

async function openMapTab(phone) {
  await phone.pressControl(/Mill Creek/);
  await phone.pressControl('Map', 'tab');
}

test('the map, a feature and acreage', async ({ openPhone, team }) => {
  await team.seed(addMappedSite);
  const phone = await openPhone(TEST_LOGINS.lead);
  await openMapTab(phone);
  await expect(phone.getText('Gate')).toBeVisible();
  await phone.pressControl('Fit to project');
  await phone.saveScreenshot('map');
  await phone.pressControl('Legend');
  await phone.saveScreenshot('map-legend');
  await phone.pressControl('Close');
  await phone.getText('Gate').click({ force: true });
  await phone.saveScreenshot('map-attributes');
  await clickMap(phone, '0,-40');
  await phone.saveScreenshot('map-selection');

  await phone.pressControl('Open Wetland A');
  await expect(phone.getText('In study area')).toBeVisible();
  await phone.saveScreenshot('feature');
  await phone.getText('A-3').last().scrollIntoViewIfNeeded();
  await phone.saveScreenshot('feature-flags');
  await phone.pressControl('Edit details');
  await phone.enterText('Local waterway (optional)', 'Normans Kill');
  await phone.saveScreenshot('feature-details');
  await phone.pressControl('Save details');
  await phone.pressControl('Feature actions');
  await phone.pressControl('Project acreage');
  await expect(phone.getText('Inside the study area')).toBeVisible();
  await phone.saveScreenshot('feature-acreage');
});

test('an empty map without location permission', async ({ openPhone, team }) => {
  await team.seed((store) => addPointGrid(store, 0));
  const phone = await openPhone(TEST_LOGINS.lead);
  await phone.page.evaluate(() => window.phoneControls.phoneLocation.setPermission('denied'));
  await openMapTab(phone);
  await expect(phone.page.getByTestId('map-tile').first()).toBeVisible();
  await expect(phone.page.getByLabel(/^Scale: (50|100|200) mi/)).toBeVisible();
  await phone.saveScreenshot('map-empty');
});

test('a map with 2,000 points', async ({ openPhone, team }) => {
  await team.seed((store) => addPointGrid(store, 2000));
  const phone = await openPhone(TEST_LOGINS.lead);
  await openMapTab(phone);
  await phone.pressControl('Fit to project');
  await phone.saveScreenshot('map-clusters');
});

test('drawing', async ({ openPhone, team }) => {
  await team.seed(addMappedSite);
  const phone = await openPhone(TEST_LOGINS.lead);
  await phone.setPosition(buildPath('-45,0')[0]);
  await openDrawing(phone);
  await phone.saveScreenshot('drawing-empty');

  await phone.pressControl('At my position', 'radio');
  for (const [index, position] of buildPath('-66,8 -56,22 -40,20 -28,8 -32,-10 -48,-16 -62,-8').entries()) {
    await phone.setPosition(position);
    await phone.pressControl(`Add flag B-${index + 1}`);
  }
  await phone.setPosition(buildPath('-70,0')[0]);
  await phone.saveScreenshot('drawing-flags');
  await phone.pressControl('List of points');
  // A hover waits until its target has stopped moving.
  await phone.getControl(/Flag B-7/).hover();
  await phone.saveScreenshot('drawing-list');
  await phone.pressControl(/Flag B-2/);
  await phone.pressControl('Done');
  await phone.pressControl('Save');
  await phone.saveScreenshot('drawing-save');
  await phone.pressControl('Close');

  await phone.pressControl('Tap map', 'radio');
  await phone.pressControl('Drawing actions');
  await phone.saveScreenshot('drawing-menu');
  await phone.pressControl('Edit points');
  await phone.saveScreenshot('drawing-point');
  await phone.pressControl('Move');
  await clickMap(phone, '100,-90');
  await phone.saveScreenshot('drawing-crossing');
  await phone.pressControl('Undo');

  await phone.pressControl('Drawing actions');
  await phone.pressControl('Add upland inclusion');
  await clickMap(phone, '-50,-40 20,-50 10,20 -40,20');
  await phone.saveScreenshot('drawing-inclusion');
  await phone.pressControl('Done');

  await phone.pressControl('Walk', 'radio');
  await phone.pressControl('Start walking');
  await phone.page.evaluate(() => window.phoneControls.phoneLocation.setSignal(false));
  await expect(phone.getControl('Resume')).toBeVisible();
  await phone.saveScreenshot('drawing-walk-paused');
});
