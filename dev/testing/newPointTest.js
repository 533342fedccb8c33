/** Helpers for screen tests of New sample point. `app` is the result of setUpScreenTest. */
import { screen, waitFor } from '@testing-library/react-native';
import { addProject } from './sampleRecords.js';
import { pressControl } from './screenTest.js';

/** Waits until the screen shows a fix from the phone. */
export const waitForFix = () => screen.findAllByText(/^Phone · /);

/** Waits until a sheet is open. */
export const waitForFormScreen = () => screen.findByRole('button', { name: 'Mark complete' });

/** Seeds the records of `addRecords(store)`, signs in and opens their project. */
export async function openProject(app, addRecords) {
  await app.seed((store) => addRecords(store));
  await app.signIn();
  await pressControl(/Cedar Run Solar/);
}

/** Opens New sample point in the project that `addRecords(store)` seeds. */
export async function openNewPoint(app, addRecords = addProject) {
  await openProject(app, addRecords);
  await pressControl('Add point');
  await screen.findByRole('button', { name: 'Create point' });
}

/** As openNewPoint, and waits for a fix. */
export async function openNewPointWithFix(app, addRecords) {
  await openNewPoint(app, addRecords);
  await waitForFix();
}

/** Syncs the phone, and returns a teammate's records once they include the point `label` and its sheets. */
export async function readSyncedRecords(app, { label = 'SP-1', sheetCount = 1 } = {}) {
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

/** Presses `buttonName`, which creates the point `label`, and returns the result of readSyncedRecords. */
export async function createPointWith(app, buttonName, label) {
  await pressControl(buttonName);
  await waitForFormScreen();
  return readSyncedRecords(app, { label });
}
