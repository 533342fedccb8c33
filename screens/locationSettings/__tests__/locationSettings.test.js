import { screen, waitFor } from '@testing-library/react-native';
import { Vibration } from 'react-native';
import { FAKE_RECEIVER } from '../../../dev/fakes/bluetooth.js';
import { enterText, pressControl, setUpScreenTest } from '../../../dev/testing/screenTest.js';

// The fallback takes 10 s, which receiverTracking.test.js checks on a fake clock. The rest allows for a busy machine.
const FALLBACK_TIMEOUT_MS = 30_000;

const app = setUpScreenTest();
const vibrate = jest.spyOn(Vibration, 'vibrate').mockImplementation(() => {});

beforeEach(() => vibrate.mockClear());

async function openLocationSettings() {
  await pressControl('Settings', 'tab');
  await pressControl(/Location settings/);
}

async function pairReceiver() {
  await app.signIn();
  await openLocationSettings();
  await pressControl('External receiver', 'radio');
  await pressControl(`Pair ${FAKE_RECEIVER.name}`);
  await screen.findByText('Receiver · DGPS · ±1.6 ft · 21 sats');
}

describe('Location settings', () => {
  it("shows a paired receiver's accuracy, satellites and fix quality", async () => {
    await pairReceiver();

    expect(screen.getByLabelText('Accuracy: ±1.6 ft')).toBeOnTheScreen();
    expect(screen.getByLabelText('Satellites: 21')).toBeOnTheScreen();
    expect(screen.getByLabelText('Fix quality: DGPS')).toBeOnTheScreen();
  });

  it('acceptance check 9: turning the receiver off falls back to the phone with a warning', async () => {
    await pairReceiver();

    app.phone.controls.bluetooth.setReceiver({ isPowered: false });

    expect(await screen.findByText(/^Receiver disconnected/, {}, { timeout: FALLBACK_TIMEOUT_MS })).toBeOnTheScreen();
    expect(await screen.findByText('Phone · ±9.8 ft')).toBeOnTheScreen();
  });

  it('remembers the receiver and its model after a restart', async () => {
    await pairReceiver();
    await enterText('Receiver model', 'RTK Torch');

    await app.launch();
    await openLocationSettings();

    expect(await screen.findByText('Connected')).toBeOnTheScreen();
    expect(screen.getByLabelText('Receiver model')).toHaveDisplayValue('RTK Torch');
  });

  it.each([
    ['is off', (bluetooth) => bluetooth.setAdapterState('off'), /^Bluetooth is off/],
    ['is not allowed', (bluetooth) => bluetooth.setPermission(false), /^Allow Sedgeline to use/],
  ])('says when Bluetooth %s', async (_, causeFailure, expectedMessage) => {
    causeFailure(app.phone.controls.bluetooth);
    await app.signIn();
    await openLocationSettings();

    await pressControl('External receiver', 'radio');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('warns on screen and by vibration when a mock provider stops', async () => {
    const { phoneLocation } = app.phone.controls;
    phoneLocation.setPosition({ mocked: true });
    await app.signIn();
    await openLocationSettings();
    await screen.findByText(/^Receiver app · /);

    phoneLocation.setPosition({ mocked: false });

    expect(await screen.findByText(/stopped sending positions/)).toBeOnTheScreen();
    await waitFor(() => expect(vibrate).toHaveBeenCalledTimes(1));
  });
});
