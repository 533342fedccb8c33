import { enterFieldDay } from '../../dev/demo/fieldDay.js';
import { TEST_LOGINS } from '../../dev/testLogins.js';
import { expect, test } from '../support/fixtures.js';

test('the demo project', async ({ openPhone, team }) => {
  await enterFieldDay(team);
  const phone = await openPhone(TEST_LOGINS.lead);
  await phone.pressControl('Sync', 'tab');
  await phone.pressControl(/1 field to decide/);
  await expect(phone.getControl('Keep selected')).toBeVisible();
  await phone.saveScreenshot('demo-conflict');
  await phone.pressControl('Back');

  await phone.pressControl('Projects', 'tab');
  await phone.pressControl(/Cedar Run Solar/);
  await phone.pressControl('By resource', 'checkbox');
  await phone.saveScreenshot('demo-list');

  await phone.pressControl(/SP-1/);
  await phone.pressControl('Vegetation', 'tab');
  await phone.saveScreenshot('demo-vegetation');
  await phone.pressControl('Soil', 'tab');
  await phone.saveScreenshot('demo-soil');
  await phone.pressControl('Back');

  await phone.pressControl('Map', 'tab');
  await expect(phone.getText(/^Phone ·/)).toBeVisible();
  await phone.saveScreenshot('demo-map');
});
