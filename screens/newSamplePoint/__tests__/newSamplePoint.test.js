import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createWetlandAnswers } from '../../../dev/sampleAnswers.js';
import {
  createPointWith,
  openNewPointWithFix,
  openProject,
  readSyncedRecords,
  waitForFix,
  waitForFormScreen,
} from '../../../dev/testing/newPointTest.js';
import { addDatasheet, addProject, addSamplePoint } from '../../../dev/testing/sampleRecords.js';
import { enterText, pressControl, setUpScreenTest } from '../../../dev/testing/screenTest.js';

const app = setUpScreenTest();

describe('creating a point', () => {
  it("takes one tap to store the phone's fix and open the regional sheet", async () => {
    await openNewPointWithFix(app);

    const { point, sheets } = await createPointWith(app, 'Create point');

    expect(point).toMatchObject({ lat: 42.6526, lon: -73.9107, accuracyM: 3, fixSource: 'phone', state: null });
    expect(sheets).toMatchObject([{ templateVersion: 'wetland_regional/NCNE/1', status: 'draft' }]);
  });

  it('makes one point from a double tap', async () => {
    await openNewPointWithFix(app);
    const button = screen.getByRole('button', { name: 'Create point' });

    fireEvent.press(button);
    fireEvent.press(button);
    await waitForFormScreen();

    expect((await readSyncedRecords(app)).points).toHaveLength(1);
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
    await openNewPointWithFix(app);
    await pressControl('Create point');
    await screen.findByText(/out of storage/);

    isDiskFull = false;
    const { points } = await createPointWith(app, 'Create point');

    expect(points).toHaveLength(1);
  });

  it('refuses a label that the project already has', async () => {
    await openNewPointWithFix(app, async (store) => addSamplePoint(store, await addProject(store)));

    await enterText('Label', ' sp-1');
    await pressControl('Create point');

    expect(await screen.findAllByText('Another point in this project has this label.')).not.toHaveLength(0);
  });

  it('stores an observation point with its note and no sheet', async () => {
    await openNewPointWithFix(app);

    await pressControl('Observation point', 'radio');
    await pressControl('Culvert', 'radio');
    await enterText('Note (optional)', '24 in. steel pipe');
    await pressControl('Create point');
    await waitFor(() => expect(screen.queryByText('New sample point')).not.toBeOnTheScreen());

    expect(await readSyncedRecords(app, { sheetCount: 0 })).toMatchObject({
      point: { observationType: 'culvert', note: '24 in. steel pipe' },
      sheets: [],
    });
  });

  it('stores the state that the fix is in', async () => {
    app.phone.controls.phoneLocation.setPosition({ lat: 42.45, lon: -73.25 });
    await openNewPointWithFix(app);

    const { point } = await createPointWith(app, 'Create point');

    expect(point.state).toBe('MA');
  });

  it('uses the region that the user chooses', async () => {
    await openNewPointWithFix(app);

    await pressControl('Corps region');
    await pressControl('Eastern Mountains and Piedmont', 'radio');
    const { sheets } = await createPointWith(app, 'Create point');

    expect(sheets[0].templateVersion).toBe('wetland_regional/EMP/1');
  });
});

describe('starting from another sheet', () => {
  async function openFromSheet(actionName) {
    await openProject(app, async (store) => {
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

    const { point } = await createPointWith(app, 'Create point', 'SP-2');

    expect(point).toMatchObject({ lat: 42.6526, resourceNames: ['Wetland A'] });
  });

  it('copies only the chosen sections to a duplicate', async () => {
    await openFromSheet('Duplicate point');

    await pressControl('Soil', 'checkbox');
    const { sheets } = await createPointWith(app, 'Create point', 'SP-2');

    expect(listTableNames(sheets[0])).toEqual(['plant']);
  });
});

it('offers the regional sheet in a state that has no form of its own', async () => {
  await openNewPointWithFix(app);

  await pressControl('Wetland state form', 'radio');
  await screen.findByText(/^No state form is included for New York/);
  await pressControl('Use regional');

  expect(await screen.findByRole('radio', { name: 'Wetland regional sheet', checked: true })).toBeOnTheScreen();
});
