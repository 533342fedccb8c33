import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Vibration } from 'react-native';
import { FAKE_RECEIVER } from '../../../dev/fakes/bluetooth.js';
import { createWetlandAnswers } from '../../../dev/sampleAnswers.js';
import { addDatasheet, addProject, addSamplePoint } from '../../../dev/testing/sampleRecords.js';
import { enterText, pressControl, setUpScreenTest } from '../../../dev/testing/screenTest.js';
import { saveLocationSettings } from '../../../location/locationSettings.js';

const app = setUpScreenTest();
const vibrate = jest.spyOn(Vibration, 'vibrate').mockImplementation(() => {});
let phoneLocation;

beforeEach(() => {
  ({ phoneLocation } = app.phone.controls);
  vibrate.mockClear();
});

const waitForFix = () => screen.findAllByText(/^Phone · /);
const waitForFormScreen = () => screen.findByRole('button', { name: 'Mark complete' });

async function openProject(addRecords) {
  await app.seed((store) => addRecords(store));
  await app.signIn();
  await pressControl(/Cedar Run Solar/);
}

async function openNewPoint(addRecords = addProject) {
  await openProject(addRecords);
  await pressControl('Add point');
  await screen.findByRole('button', { name: 'Create point' });
}

async function openNewPointWithFix(addRecords) {
  await openNewPoint(addRecords);
  await waitForFix();
}

/** Syncs the phone, and returns a teammate's records once they include the point `label` and its sheets. */
async function readSyncedRecords({ label = 'SP-1', sheetCount = 1 } = {}) {
  const { store, syncNow } = await app.addTeammate();
  app.reconnect();

  return waitFor(async () => {
    await syncNow();
    const points = await store.listRecords('samplePoint', {});
    const point = points.find((candidate) => candidate.label === label);
    expect(point).toBeDefined();

    const sheets = await store.listRecords('datasheet', { parentId: point.id });
    expect(sheets).toHaveLength(sheetCount);
    return { points, point, sheets };
  });
}

async function createPointWith(buttonName, label) {
  await pressControl(buttonName);
  await waitForFormScreen();
  return readSyncedRecords({ label });
}

describe('creating a point', () => {
  it("takes one tap to store the phone's fix and open the regional sheet", async () => {
    await openNewPointWithFix();

    const { point, sheets } = await createPointWith('Create point');

    expect(point).toMatchObject({ lat: 42.6526, lon: -73.9107, accuracyM: 3, fixSource: 'phone', state: null });
    expect(sheets).toMatchObject([{ templateVersion: 'wetland_regional/NCNE/1', status: 'draft' }]);
  });

  it('makes one point from a double tap', async () => {
    await openNewPointWithFix();
    const button = screen.getByRole('button', { name: 'Create point' });

    fireEvent.press(button);
    fireEvent.press(button);
    await waitForFormScreen();

    expect((await readSyncedRecords()).points).toHaveLength(1);
  });

  it('leaves no point behind when its sheet cannot be saved', async () => {
    let isDiskFull = true;
    const { openDatabase } = app.phone.services;
    app.phone.services.openDatabase = async (fileName) => {
      const database = await openDatabase(fileName);
      async function runAsync(sql, params) {
        if (isDiskFull && String(params).includes('wetland_regional')) throw new Error('database or disk is full');
        return database.runAsync(sql, params);
      }
      return { ...database, runAsync };
    };
    await openNewPointWithFix();
    await pressControl('Create point');
    await screen.findByText(/out of storage/);

    isDiskFull = false;
    const { points } = await createPointWith('Create point');

    expect(points).toHaveLength(1);
  });

  it('refuses a label that the project already has', async () => {
    await openNewPointWithFix(async (store) => addSamplePoint(store, await addProject(store)));

    await enterText('Label', ' sp-1');
    await pressControl('Create point');

    expect(await screen.findAllByText('Another point in this project has this label.')).not.toHaveLength(0);
  });

  it('stores an observation point with its note and no sheet', async () => {
    await openNewPointWithFix();

    await pressControl('Observation point', 'radio');
    await pressControl('Culvert', 'radio');
    await enterText('Note (optional)', '24 in. steel pipe');
    await pressControl('Create point');
    await waitFor(() => expect(screen.queryByText('New sample point')).not.toBeOnTheScreen());

    expect(await readSyncedRecords({ sheetCount: 0 })).toMatchObject({
      point: { observationType: 'culvert', note: '24 in. steel pipe' },
      sheets: [],
    });
  });

  it('stores the state that the fix is in', async () => {
    phoneLocation.setPosition({ lat: 42.45, lon: -73.25 });
    await openNewPointWithFix();

    const { point } = await createPointWith('Create point');

    expect(point.state).toBe('MA');
  });

  it('uses the region that the user chooses', async () => {
    await openNewPointWithFix();

    await pressControl('Corps region');
    await pressControl('Eastern Mountains and Piedmont', 'radio');
    const { sheets } = await createPointWith('Create point');

    expect(sheets[0].templateVersion).toBe('wetland_regional/EMP/1');
  });
});

describe('the fix', () => {
  it('acceptance check 7: a 45 m fix is rejected, and an override stores its reason', async () => {
    phoneLocation.setPosition({ accuracyM: 45 });
    await openNewPointWithFix();

    await pressControl('Create point');
    await screen.findByText('Fix rejected');
    await enterText('Reason', 'Dense hemlock canopy');
    const { point } = await createPointWith('Override and save');

    expect(point).toMatchObject({ accuracyM: 45, overrideReason: 'Dense hemlock canopy' });
  });

  it('cannot be overridden without a reason', async () => {
    phoneLocation.setPosition({ accuracyM: 45 });
    await openNewPointWithFix();

    await pressControl('Create point');
    await pressControl('Override and save');

    expect(await screen.findByText('Enter a reason to use this fix.')).toBeOnTheScreen();
  });

  it("warns on screen and by vibration when it misses the project's target", async () => {
    await openNewPointWithFix((store) => addProject(store, { accuracyTargetM: 1 }));

    await pressControl('Create point');

    expect(await screen.findByText('Accuracy misses the target')).toBeOnTheScreen();
    expect(vibrate).toHaveBeenCalledTimes(1);
  });

  it('is refused once it is stale', async () => {
    await openNewPointWithFix();
    phoneLocation.setSignal(false);
    await screen.findByText('Waiting for a position');

    await pressControl('Create point');

    expect(await screen.findByText(/There is no current position/)).toBeOnTheScreen();
  });

  it("records a receiver's quality, model and correction datum", async () => {
    const settings = { source: 'gnss', receiver: FAKE_RECEIVER, receiverModel: 'Torch', correctionDatum: 'ITRF2020' };
    await saveLocationSettings(app.phone.services.settingsStore, settings);
    app.phone.controls.bluetooth.setReceiver({ fixQuality: 'rtk_fixed' });
    await openNewPoint();
    await screen.findAllByText(/^Receiver · RTK fixed/);

    const { point } = await createPointWith('Create point');

    expect(point).toMatchObject({ fixQuality: 'rtk_fixed', receiverModel: 'Torch', horizontalDatum: 'ITRF2020' });
  });

  it('can be an average of several', async () => {
    await openNewPointWithFix();

    await pressControl('Average');
    phoneLocation.setPosition({ lat: 42.65262 });
    const { point } = await createPointWith('Create point');

    expect(point.lat).toBeCloseTo(42.65262 - 0.00002 / point.averagedFixCount, 9);
  });
});

describe('without a precise location', () => {
  it('acceptance check 8: with permission denied, typed coordinates are stored with no accuracy', async () => {
    phoneLocation.setPermission('undetermined', 'denied');
    await openNewPoint();

    await enterText('Latitude and longitude', `42°39'N 73°54'W`);
    const { point } = await createPointWith('Create point');

    expect(point).toMatchObject({ lat: 42.65, lon: -73.9, fixSource: 'phone', accuracyM: null });
  });

  it.each(['denied', 'approximate'])('a banner opens the system settings when location is %s', async (permission) => {
    phoneLocation.setPermission(permission);
    await openNewPoint();

    await pressControl('Open settings');

    expect(phoneLocation.callCounts.openSettings).toBe(1);
  });

  it('unreadable coordinates get their message at the field', async () => {
    phoneLocation.setPermission('denied');
    await openNewPoint();

    await enterText('Latitude and longitude', '42.6526');
    await pressControl('Create point');

    expect(await screen.findByText(/only one coordinate/)).toBeOnTheScreen();
  });

  it('a missing minus sign is questioned and corrected', async () => {
    phoneLocation.setPermission('denied');
    await openNewPoint();

    await enterText('Latitude and longitude', '42.6526, 73.9107');
    await pressControl('Create point');
    const { point } = await createPointWith('Use 42.652600, -73.910700');

    expect(point.lon).toBe(-73.9107);
  });
});

describe('starting from another sheet', () => {
  async function openFromSheet(actionName) {
    await openProject(async (store) => {
      const point = await addSamplePoint(store, await addProject(store), { lat: 42.65, resourceNames: ['Wetland A'] });
      await addDatasheet(store, point, { answers: createWetlandAnswers() });
    });
    await pressControl('List', 'tab');
    await pressControl(/SP-1/);
    await waitForFormScreen();
    await pressControl('More actions');
    await pressControl(actionName);
    await waitForFix();
  }

  const listTableNames = (sheet) =>
    ['plant', 'layer'].filter((name) => Object.keys(sheet.answers).some((fieldId) => fieldId.startsWith(`${name}:`)));

  it('gives a paired upland point a new fix and the same resources', async () => {
    await openFromSheet('Add paired upland point');

    const { point } = await createPointWith('Create point', 'SP-2');

    expect(point).toMatchObject({ lat: 42.6526, resourceNames: ['Wetland A'] });
  });

  it('copies only the chosen sections to a duplicate', async () => {
    await openFromSheet('Duplicate point');

    await pressControl('Soil', 'checkbox');
    const { sheets } = await createPointWith('Create point', 'SP-2');

    expect(listTableNames(sheets[0])).toEqual(['plant']);
  });
});

it('offers the regional sheet in a state that has no form of its own', async () => {
  await openNewPointWithFix();

  await pressControl('Wetland state form', 'radio');
  await screen.findByText(/^No state form is included for New York/);
  await pressControl('Use regional');

  expect(await screen.findByRole('radio', { name: 'Wetland regional sheet', checked: true })).toBeOnTheScreen();
});
