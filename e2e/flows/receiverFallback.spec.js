import { FAKE_RECEIVER } from '../../dev/fakes/bluetooth.js';
import { TEST_LOGINS } from '../../dev/testLogins.js';
import { expect, test } from '../support/fixtures.js';

// The limit is 10 s. The rest allows for rendering and for Playwright's polling interval.
const FALLBACK_TIMEOUT_MS = 12_000;

test('acceptance check 9: the phone replaces a receiver that is turned off, until it returns', async ({
  openPhone,
}) => {
  const phone = await openPhone(TEST_LOGINS.consultant);
  const warning = phone.getText(/^Receiver disconnected/);
  await phone.pressControl('Settings', 'tab');
  await phone.pressControl(/Location settings/);
  await phone.pressControl('External receiver', 'radio');
  await phone.pressControl(`Pair ${FAKE_RECEIVER.name}`);
  await expect(phone.getText(/^Receiver · DGPS/)).toBeVisible();

  await phone.setReceiverPower(false);
  await expect(warning).toBeVisible({ timeout: FALLBACK_TIMEOUT_MS });
  await expect(phone.getText(/^Phone · /)).toBeVisible();

  await phone.setReceiverPower(true);
  await expect(phone.getText(/^Receiver · DGPS/)).toBeVisible();
  await expect(warning).toBeHidden();
});
