import { addDatasheet, addProject, addSamplePoint } from '../../dev/testing/sampleRecords.js';
import { TEST_LOGINS } from '../../dev/testLogins.js';
import { expect, test } from '../support/fixtures.js';
import { createSharedProject, reconnectAndSync } from '../support/previewProject.js';

async function openSheet(phone) {
  await phone.pressControl(/Cedar Run Solar/);
  await phone.pressControl(/SP-1/);
}

async function editLandformOffline(phone, landform) {
  await phone.setOnline(false);
  await openSheet(phone);
  await phone.enterText('Landform', landform);
  await phone.pressControl('Save draft');
}

test('acceptance checks 1 and 2: a sheet made offline reaches a second member', async ({ openPhone }) => {
  const leadPhone = await openPhone(TEST_LOGINS.lead);
  await leadPhone.setOnline(false);
  await createSharedProject(leadPhone);
  await leadPhone.pressControl('Add point');
  await expect(leadPhone.getText(/^Phone ·/)).toBeVisible();
  await leadPhone.pressControl('Create point');
  await leadPhone.enterText('Landform', 'Floodplain');
  await leadPhone.pressControl('Save draft');
  await expect(leadPhone.getControl('Sync')).toHaveAttribute('aria-valuetext', '4 unsynced');

  await reconnectAndSync(leadPhone);

  await expect(leadPhone.getControl('Sync')).toHaveAttribute('aria-valuetext', '0 unsynced');
  const consultantPhone = await openPhone(TEST_LOGINS.consultant);
  await openSheet(consultantPhone);
  await expect(consultantPhone.getControl('Landform', 'textbox')).toHaveValue('Floodplain');
});

test('acceptance check 12: an edit conflict is flagged with both values', async ({ openPhone, team }) => {
  await team.seed(async (store) => addDatasheet(store, await addSamplePoint(store, await addProject(store))));
  const leadPhone = await openPhone(TEST_LOGINS.lead);
  const consultantPhone = await openPhone(TEST_LOGINS.consultant);
  await editLandformOffline(leadPhone, 'Floodplain');
  await editLandformOffline(consultantPhone, 'Terrace');

  await reconnectAndSync(leadPhone);
  await reconnectAndSync(consultantPhone);
  await leadPhone.pressControl('Sync');
  await leadPhone.pressControl('Review');

  await expect(leadPhone.getControl('Yours: Floodplain', 'radio')).toBeVisible();
  await expect(leadPhone.getControl('Field Consultant: Terrace', 'radio')).toBeVisible();
});
