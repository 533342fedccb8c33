import { FAKE_RECEIVER } from '../../dev/fakes/bluetooth.js';
import { TEST_LOGINS } from '../../dev/testLogins.js';
import { expect, test } from '../support/fixtures.js';

// The fallback takes 10 s, which receiverTracking.test.js checks on a fake clock. The rest allows for a busy machine.
const FALLBACK_TIMEOUT_MS = 30_000;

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
