/** A sync or the end of a session interrupts a screen that holds work. */
import { screen } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import { createUplandAnswers } from '../../dev/sampleAnswers.js';
import { navigateToSheet, openSheet } from '../../dev/testing/formTest.js';
import { layOutMap, tapMap } from '../../dev/testing/mapDriver.js';
import { openSheetCamera, PICTURE_SIZE } from '../../dev/testing/photoTest.js';
import { addProject } from '../../dev/testing/sampleRecords.js';
import { enterText, pressControl, setUpScreenTest, submitSignIn } from '../../dev/testing/screenTest.js';
import { TEST_LOGINS } from '../../dev/testLogins.js';

const app = setUpScreenTest();

async function endSessionAndSignIn() {
  app.server.switches.refusalStatus = 401;
  app.reconnect();
  await screen.findByText(/Your session has ended/);
  app.server.switches.refusalStatus = null;
  await submitSignIn(TEST_LOGINS.lead);
}

async function pullChange(task) {
  await app.seed(task);
  app.reconnect();
}

describe('an open sheet', () => {
  let sheet;

  beforeEach(async () => {
    sheet = await openSheet(app, { answers: createUplandAnswers() });
  });

  it('keeps its last keystroke when the server ends the session', async () => {
    await enterText('Site remarks', 'Beaver dam');

    await endSessionAndSignIn();
    await navigateToSheet();

    expect(screen.getByLabelText('Site remarks')).toHaveDisplayValue('Beaver dam');
  });

  it('keeps its last keystroke when the offline window closes', async () => {
    const { appState, network } = app.phone.controls;
    network.setOnline(false);
    await enterText('Site remarks', 'Beaver dam');
    appState.setActive(false);

    const clockSpy = jest.spyOn(Date.prototype, 'getTime').mockReturnValue(Number(addDays(Date.now(), 31)));
    appState.setActive(true);
    await screen.findByText(/offline for more than 30 days/).finally(() => clockSpy.mockRestore());
    network.setOnline(true);
    await navigateToSheet();

    expect(screen.getByLabelText('Site remarks')).toHaveDisplayValue('Beaver dam');
  });

  it('keeps a photo when the server ends the session with the camera open', async () => {
    app.phone.controls.camera.setSize(PICTURE_SIZE);
    await openSheetCamera();
    await pressControl('Take photo');

    await endSessionAndSignIn();
    await navigateToSheet();
    await pressControl('Photos', 'tab');

    expect(await screen.findByRole('button', { name: /^Photo: / })).toBeOnTheScreen();
  });

  it('becomes read-only when a teammate locks it', async () => {
    await pullChange((store) => store.updateRecord('datasheet', sheet.id, { status: 'complete' }));

    expect(await screen.findByText(/complete, synced and locked/)).toBeOnTheScreen();
  });

  it('keeps its entries when a teammate changes its region', async () => {
    await enterText('Site remarks', 'Beaver dam');

    await pullChange((store) =>
      store.updateRecord('datasheet', sheet.id, { templateVersion: 'wetland_regional/MW/1' }),
    );

    await screen.findByText(/^Midwest/);
    expect(screen.getByLabelText('Site remarks')).toHaveDisplayValue('Beaver dam');
  });

  it('is restored with its entries after a teammate deletes its point', async () => {
    await enterText('Site remarks', 'Beaver dam');
    await pullChange((store) => store.deleteRecord('samplePoint', sheet.samplePointId));

    await pressControl('Restore');
    await pressControl('Save draft');
    await pressControl(/SP-1/);

    expect(await screen.findByDisplayValue('Beaver dam')).toBeOnTheScreen();
  });

  it('says that its project was deleted', async () => {
    await pullChange((store) => store.deleteRecord('project', sheet.projectId));

    expect(await screen.findByText(/Its lead can restore it/)).toBeOnTheScreen();
  });

  it('sends a refused completion as a draft', async () => {
    Object.assign(app.server.switches, { refusalStatus: 422, pathPrefix: '/sync/push' });
    await pressControl('Mark complete');
    await pressControl(/SP-1/);
    app.reconnect();
    await screen.findByText(/Your changes were not accepted/);
    app.server.switches.refusalStatus = null;

    await pressControl('Send as draft');
    await pressControl('Save draft');
    await screen.findByRole('button', { name: 'Add point' });
    await pressControl('Back');
    await pressControl('Sync', 'tab');

    expect(await screen.findByText('All your work is on the server')).toBeOnTheScreen();
  });
});

describe('a drawing that the end of a session closed', () => {
  beforeEach(async () => {
    await app.seed((store) => addProject(store));
    await app.signIn();
    await pressControl(/Cedar Run Solar/);
    await pressControl('Draw feature');
    await layOutMap();
    tapMap('0,0 40,0 0,40');
    await endSessionAndSignIn();
    await pressControl('Sync', 'tab');
  });

  it('is not reported as synced', async () => {
    expect(await screen.findByText('1 drawing to save')).toBeOnTheScreen();
  });

  it('resumes from Sync status', async () => {
    await pressControl(/Wetland A/);

    expect(await screen.findByRole('button', { name: 'Save', disabled: false })).toBeOnTheScreen();
  });
});
