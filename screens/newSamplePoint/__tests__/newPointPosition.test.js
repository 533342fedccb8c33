import { screen } from '@testing-library/react-native';
import { Vibration } from 'react-native';
import { FAKE_RECEIVER } from '../../../dev/fakes/bluetooth.js';
import { createPointWith, openNewPoint, openNewPointWithFix } from '../../../dev/testing/newPointTest.js';
import { addProject } from '../../../dev/testing/sampleRecords.js';
import { enterText, pressControl, setUpScreenTest } from '../../../dev/testing/screenTest.js';
import { saveLocationSettings } from '../../../location/locationSettings.js';

const app = setUpScreenTest();
const vibrate = jest.spyOn(Vibration, 'vibrate').mockImplementation(() => {});
let phoneLocation;

beforeEach(() => {
  ({ phoneLocation } = app.phone.controls);
  vibrate.mockClear();
});

describe('the fix', () => {
  it('acceptance check 7: a 45 m fix is rejected, and an override stores its reason', async () => {
    phoneLocation.setPosition({ accuracyM: 45 });
    await openNewPointWithFix(app);

    await pressControl('Create point');
    await screen.findByText('Fix rejected');
    await enterText('Reason', 'Dense hemlock canopy');
    const { point } = await createPointWith(app, 'Override and save');

    expect(point).toMatchObject({ accuracyM: 45, overrideReason: 'Dense hemlock canopy' });
  });

  it('cannot be overridden without a reason', async () => {
    phoneLocation.setPosition({ accuracyM: 45 });
    await openNewPointWithFix(app);

    await pressControl('Create point');
    await pressControl('Override and save');

    expect(await screen.findByText('Enter a reason to use this fix.')).toBeOnTheScreen();
  });

  it("warns on screen and by vibration when it misses the project's target", async () => {
    await openNewPointWithFix(app, (store) => addProject(store, { accuracyTargetM: 1 }));

    await pressControl('Create point');

    expect(await screen.findByText('Accuracy misses the target')).toBeOnTheScreen();
    expect(vibrate).toHaveBeenCalledTimes(1);
  });

  it('is refused once it is stale', async () => {
    await openNewPointWithFix(app);
    phoneLocation.setSignal(false);
    await screen.findByText('Waiting for a position');

    await pressControl('Create point');

    expect(await screen.findByText(/There is no current position/)).toBeOnTheScreen();
  });

  it("records a receiver's quality, model and correction datum", async () => {
    const settings = { source: 'gnss', receiver: FAKE_RECEIVER, receiverModel: 'Torch', correctionDatum: 'ITRF2020' };
    await saveLocationSettings(app.phone.services.settingsStore, settings);
    app.phone.controls.bluetooth.setReceiver({ fixQuality: 'rtk_fixed' });
    await openNewPoint(app);
    await screen.findAllByText(/^Receiver · RTK fixed/);

    const { point } = await createPointWith(app, 'Create point');

    expect(point).toMatchObject({ fixQuality: 'rtk_fixed', receiverModel: 'Torch', horizontalDatum: 'ITRF2020' });
  });

  it('can be an average of several', async () => {
    await openNewPointWithFix(app);

    await pressControl('Average');
    phoneLocation.setPosition({ lat: 42.65262 });
    const { point } = await createPointWith(app, 'Create point');

    expect(point.lat).toBeCloseTo(42.65262 - 0.00002 / point.averagedFixCount, 9);
  });
});

describe('without a precise location', () => {
  it('acceptance check 8: with permission denied, typed coordinates are stored with no accuracy', async () => {
    phoneLocation.setPermission('undetermined', 'denied');
    await openNewPoint(app);

    await enterText('Latitude and longitude', `42°39'N 73°54'W`);
    const { point } = await createPointWith(app, 'Create point');

    expect(point).toMatchObject({ lat: 42.65, lon: -73.9, fixSource: 'phone', accuracyM: null });
  });

  it.each(['denied', 'approximate'])('a banner opens the system settings when location is %s', async (permission) => {
    phoneLocation.setPermission(permission);
    await openNewPoint(app);

    await pressControl('Open settings');

    expect(phoneLocation.callCounts.openSettings).toBe(1);
  });

  it('unreadable coordinates get their message at the field', async () => {
    phoneLocation.setPermission('denied');
    await openNewPoint(app);

    await enterText('Latitude and longitude', '42.6526');
    await pressControl('Create point');

    expect(await screen.findByText(/only one coordinate/)).toBeOnTheScreen();
  });

  it('a missing minus sign is questioned and corrected', async () => {
    phoneLocation.setPermission('denied');
    await openNewPoint(app);

    await enterText('Latitude and longitude', '42.6526, 73.9107');
    await pressControl('Create point');
    const { point } = await createPointWith(app, 'Use 42.652600, -73.910700');

    expect(point.lon).toBe(-73.9107);
  });
});
