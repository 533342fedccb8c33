import { createWetlandAnswers } from '../../dev/sampleAnswers.js';
import { createConflict } from '../../dev/testing/sampleConflicts.js';
import { addDatasheet, addFeature, addProject, addSamplePoint } from '../../dev/testing/sampleRecords.js';
import { TEST_LOGINS } from '../../dev/testLogins.js';
import { expect, test } from '../support/fixtures.js';

async function addRecords(store) {
  const project = await addProject(store);
  const datasheet = await addDatasheet(store, await addSamplePoint(store, project), {
    answers: createWetlandAnswers(),
  });
  return { project, datasheet, feature: await addFeature(store, project) };
}

test('conflicts', async ({ openPhone, team }) => {
  const { datasheet, feature } = await team.seed(addRecords);
  await createConflict(team, {
    entity: 'datasheet',
    id: datasheet.id,
    leadChanges: {
      answers: { waterTableDepth: 7, slopePercent: 3, siteRemarks: 'Skidder ruts along the north edge.' },
    },
    consultantChanges: {
      answers: { waterTableDepth: 10, landform: 'Swale', siteRemarks: 'Logged about five years ago.' },
    },
  });
  await createConflict(team, {
    entity: 'feature',
    id: feature.id,
    leadChanges: { coordinates: feature.coordinates.slice(0, 3) },
    consultantChanges: { coordinates: [...feature.coordinates, [-73.9112, 42.6526]] },
  });
  const phone = await openPhone(TEST_LOGINS.lead);
  await phone.pressControl('Sync', 'tab');
  await phone.saveScreenshot('sync-conflicts');

  await phone.pressControl(/SP-1/);
  await expect(phone.getControl('Keep selected')).toBeVisible();
  await phone.saveScreenshot('sync-review');
  await phone.pressControl('View both copies');
  await phone.saveScreenshot('sync-review-copies');
  await phone.pressControl('Close');
  await phone.pressControl('Keep selected');

  await phone.pressControl(/Wetland A/);
  await expect(phone.getControl('Fit to shape')).toBeVisible();
  await phone.saveScreenshot('sync-review-feature');
});

test('pending and not accepted', async ({ openPhone, team }) => {
  const { project } = await team.seed(addRecords);
  const phone = await openPhone(TEST_LOGINS.consultant);
  await phone.setOnline(false);
  await phone.pressControl(/Cedar Run Solar/);
  await phone.pressControl(/SP-1/);
  await phone.enterText('Landform', 'Floodplain');
  await phone.pressControl('Back');
  await phone.pressControl('Back');
  await phone.pressControl('Sync', 'tab');
  await phone.pressControl('Sync now');
  await expect(phone.getControl('Retry')).toBeVisible();
  await phone.saveScreenshot('sync-pending');

  await team.seed((store) => store.removeMember(project.id, TEST_LOGINS.consultant.email));
  await phone.setOnline(true);
  await expect(phone.getControl('Export project')).toBeVisible();
  await phone.saveScreenshot('sync-not-accepted');

  await phone.pressControl('Settings', 'tab');
  await phone.pressControl(/^Account/);
  await expect(phone.getControl('Request data deletion')).toBeVisible();
  await phone.saveScreenshot('account');
  await phone.pressControl('Sign out');
  await expect(phone.getControl('Sign out anyway')).toBeVisible();
  await phone.saveScreenshot('account-sign-out');
  await phone.pressControl('Stay signed in');
  await phone.pressControl('Change password');
  await phone.pressControl('Save password');
  await phone.saveScreenshot('account-password');
});
