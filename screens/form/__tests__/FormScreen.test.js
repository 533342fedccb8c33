import { REGION_CODES } from '@sedgeline/domain/regions.js';
import { screen, waitFor } from '@testing-library/react-native';
import { createPlantAnswers, createUplandAnswers } from '../../../dev/sampleAnswers.js';
import { chooseOption, navigateToSheet, openSheet, withinField } from '../../../dev/testing/formTest.js';
import { addDatasheet, addProject, addSamplePoint } from '../../../dev/testing/sampleRecords.js';
import { enterText, pressControl, setUpScreenTest } from '../../../dev/testing/screenTest.js';
import { TEST_LOGINS } from '../../../dev/testLogins.js';

const app = setUpScreenTest();

const UPLAND = createUplandAnswers();
// A build with the agencies' MLRA map warns of a sheet whose point lies in another region.
const UNMAPPED_POSITION = { lat: 35, lon: -50 };

describe('storing entries', () => {
  it('keeps typed text when the app is killed while its field has focus', async () => {
    await openSheet(app);
    await enterText('Site remarks', 'Beaver dam 50 ft upstr');

    await app.launch();
    await navigateToSheet();

    expect(screen.getByLabelText('Site remarks')).toHaveDisplayValue('Beaver dam 50 ft upstr');
  });

  it('shows a failed write, and stores the entry on Retry', async () => {
    await openSheet(app);
    app.phone.disk.isFull = true;
    await enterText('Landform', 'Oxbow');
    await screen.findByText(/not saved yet.*out of storage/);

    app.phone.disk.isFull = false;
    await pressControl('Retry');
    await waitFor(() => expect(screen.queryByText(/not saved yet/)).not.toBeOnTheScreen());
    await app.launch();
    await navigateToSheet();

    expect(screen.getByLabelText('Landform')).toHaveDisplayValue('Oxbow');
  });

  it('asks before leaving with an entry that could not be stored', async () => {
    await openSheet(app);
    app.phone.disk.isFull = true;
    await enterText('Landform', 'Oxbow');
    await screen.findByText(/not saved yet/);

    await pressControl('Back');

    expect(await screen.findByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
  });

  it("shows a teammate's pulled answer, and leaves a half-typed number alone", async () => {
    const datasheet = await openSheet(app);
    const teammate = await app.addTeammate();
    await teammate.store.updateRecord('datasheet', datasheet.id, { 'answers.landform': 'Terrace' });
    await teammate.syncNow();
    await enterText('Slope (%)', '2,');

    app.reconnect();

    await waitFor(() => expect(screen.getByLabelText('Landform')).toHaveDisplayValue('Terrace'));
    expect(screen.getByLabelText('Slope (%)')).toHaveDisplayValue('2,');
  });
});

describe('Mark complete', () => {
  it.each(REGION_CODES)('completes a sheet of region %s after showing each of its sections', async (region) => {
    const fields = { templateVersion: `wetland_regional/${region}/1`, answers: createUplandAnswers(region) };
    await app.seed(async (store) => {
      const samplePoint = await addSamplePoint(store, await addProject(store), UNMAPPED_POSITION);
      await addDatasheet(store, samplePoint, fields);
    });
    await app.signIn();
    await navigateToSheet();
    for (const title of ['Hydrology', 'Vegetation', 'Soil']) await pressControl(title, 'tab');

    await pressControl('Mark complete');

    expect(await screen.findByText('SP-1 is complete.')).toBeOnTheScreen();
  });

  it('opens the section of the first error, and shows the error at its field', async () => {
    await openSheet(app, { answers: { ...UPLAND, 'plant:2': { ...UPLAND['plant:2'], coverPercent: null } } });

    await pressControl('Mark complete');

    expect(await screen.findByRole('tab', { name: 'Vegetation, 1 error', selected: true })).toBeOnTheScreen();
    expect(withinField('plant:2').getByText('Enter its percent cover.')).toBeOnTheScreen();
  });

  it('completes a sheet with a warning after asking', async () => {
    await openSheet(app, { answers: { ...UPLAND, soilMapUnit: '' } });

    await pressControl('Mark complete');
    await pressControl('Complete anyway');

    expect(await screen.findByText('SP-1 is complete.')).toBeOnTheScreen();
  });

  it('is undone by an edit before the sheet has synced', async () => {
    await openSheet(app, { answers: UPLAND });
    await pressControl('Mark complete');
    await pressControl(/SP-1/);
    await screen.findByText('Northcentral and Northeast · Complete');

    await enterText('Landform', 'Ridge');

    expect(await screen.findByText('Northcentral and Northeast · Draft')).toBeOnTheScreen();
  });
});

describe('a locked sheet', () => {
  const completeSheet = { answers: UPLAND, status: 'complete' };

  it('is read-only for a consultant', async () => {
    await openSheet(app, completeSheet, TEST_LOGINS.consultant);

    expect(screen.getByLabelText('Landform')).toHaveProp('readOnly', true);
    expect(screen.getByText(/Ask the project lead to reopen it/)).toBeOnTheScreen();
  });

  it('returns to draft when the lead reopens it', async () => {
    await openSheet(app, completeSheet);

    await pressControl('Reopen');

    expect(await screen.findByText('Northcentral and Northeast · Draft')).toBeOnTheScreen();
  });
});

it('becomes read-only, with its entries, when the user is removed from the project', async () => {
  const { projectId } = await openSheet(app, {}, TEST_LOGINS.consultant);
  await enterText('Landform', 'Oxbow');
  await app.seed((store) => store.removeMember(projectId, TEST_LOGINS.consultant.email));

  app.reconnect();

  await screen.findByText('This project is read-only on this phone.');
  await waitFor(() => expect(screen.getByDisplayValue('Oxbow')).toHaveProp('readOnly', true));
});

describe('review warnings', () => {
  const answers = { ...UPLAND, primaryA1: true };

  it('lead to their field', async () => {
    await openSheet(app, { answers });

    await pressControl('Worksheets and warnings');
    await pressControl(/^Surface Water \(A1\) is checked/);

    await screen.findByRole('tab', { name: 'Hydrology', selected: true });
    expect(withinField('primaryA1').getByText(/surface water is not recorded as present/)).toBeOnTheScreen();
  });

  it('are cleared by an explanation', async () => {
    await openSheet(app, { answers });

    await pressControl('Worksheets and warnings');
    await pressControl(/^Explain: Surface Water/);
    await enterText('Explanation', 'Ponded 10 ft from the pit.');
    await pressControl('Save');

    expect(await screen.findByText('The checks found nothing to question.')).toBeOnTheScreen();
  });
});

it('suggests a hydrology indicator from a depth, and leaves checking it to the user', async () => {
  await openSheet(app);
  await pressControl('Hydrology', 'tab');

  await chooseOption('waterTablePresent', 'Yes');
  await enterText('Water table depth (in)', '8');

  expect(await withinField('primaryA2').findByText('Suggested')).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'High Water Table (A2)' })).not.toBeChecked();
});

it('shows what a change of region re-rates before it applies it', async () => {
  await openSheet(app, { answers: createPlantAnswers([['tree', 'Ulmus americana', 'American Elm', 'FACW', 40]]) });
  await pressControl('Vegetation', 'tab');
  await pressControl('More actions');
  await pressControl('Change region');

  await pressControl('Atlantic and Gulf Coastal Plain', 'radio');
  await screen.findByText('FACW → FAC');
  await pressControl('Change region');

  expect(await screen.findByLabelText('Prevalence: 3.00')).toBeOnTheScreen();
});

it('restores a deleted point with Undo', async () => {
  await openSheet(app);
  await pressControl('More actions');
  await pressControl('Delete point');

  await pressControl('Undo');

  expect(await screen.findByRole('button', { name: /SP-1/ })).toBeOnTheScreen();
});
