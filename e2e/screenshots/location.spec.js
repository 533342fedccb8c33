import { FAKE_RECEIVER } from '../../dev/fakes/bluetooth.js';
import { addProject } from '../../dev/testing/sampleRecords.js';
import { TEST_LOGINS } from '../../dev/testLogins.js';
import { expect, test } from '../support/fixtures.js';

async function openNewPoint(phone) {
  await phone.pressControl(/Cedar Run Solar/);
  await phone.pressControl('Add point');
}

test('location settings', async ({ openPhone }) => {
  const phone = await openPhone(TEST_LOGINS.lead);
  await phone.pressControl('Settings', 'tab');
  await phone.pressControl(/Location settings/);
  await expect(phone.getText(/^Phone · /)).toBeVisible();
  await phone.saveScreenshot('location-phone');

  await phone.pressControl('External receiver', 'radio');
  await phone.getControl('Receiver model', 'textbox').scrollIntoViewIfNeeded();
  await phone.saveScreenshot('location-scan');

  await phone.pressControl(`Pair ${FAKE_RECEIVER.name}`);
  await phone.getText(/^Receiver · DGPS/).scrollIntoViewIfNeeded();
  await phone.saveScreenshot('location-receiver');

  await phone.page.evaluate(() => window.phoneControls.bluetooth.setAdapterState('off'));
  await phone.getText(/^Classic Bluetooth/).scrollIntoViewIfNeeded();
  await phone.saveScreenshot('location-details');
  await phone.getText(/^Receiver disconnected/).scrollIntoViewIfNeeded();
  await phone.saveScreenshot('location-fallback');
});

test('a new point from a fix', async ({ openPhone, team }) => {
  await team.seed((store) => addProject(store));
  const phone = await openPhone(TEST_LOGINS.lead);
  await openNewPoint(phone);
  await expect(phone.getControl('Average')).toBeEnabled();
  await phone.saveScreenshot('new-point');

  await phone.pressControl('Average');
  await expect(phone.page.getByLabel(/^Fixes averaged: ([3-9]|\d{2,})$/)).toBeVisible();
  await phone.saveScreenshot('new-point-averaging');
  await phone.pressControl('Cancel averaging');

  await phone.pressControl('Observation point', 'radio');
  await phone.pressControl('Create point');
  await phone.getText('Choose what you are recording.').first().scrollIntoViewIfNeeded();
  await phone.saveScreenshot('new-point-observation');

  await phone.pressControl('Wetland regional sheet', 'radio');
  await phone.page.evaluate(() => window.phoneControls.phoneLocation.setPosition({ accuracyM: 45 }));
  await phone.pressControl('Create point');
  await phone.enterText('Reason', 'Dense hemlock canopy');
  await phone.saveScreenshot('new-point-override');

  await phone.pressControl('Override and save');
  await phone.pressControl('More actions');
  await phone.pressControl('Duplicate point');
  await expect(phone.getControl('Average')).toBeEnabled();
  await phone.saveScreenshot('new-point-duplicate');

  for (const name of ['Back', 'More actions', 'Point details', 'Correct position']) await phone.pressControl(name);
  await expect(phone.getControl('Average')).toBeEnabled();
  await phone.saveScreenshot('correct-position');
});

test('a new point from typed coordinates', async ({ openPhone, team }) => {
  await team.seed((store) => addProject(store));
  const phone = await openPhone(TEST_LOGINS.lead);
  await phone.page.evaluate(() => window.phoneControls.phoneLocation.setPermission('denied'));
  await openNewPoint(phone);
  await phone.enterText('Latitude and longitude', `42°39'09.4" 73°54'38.5"`);
  await phone.saveScreenshot('new-point-typed');

  await phone.pressControl('Create point');
  await expect(phone.getText('Far outside New York')).toBeVisible();
  await phone.saveScreenshot('new-point-outside-state');
});
