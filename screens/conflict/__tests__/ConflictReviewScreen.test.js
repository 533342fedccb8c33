import { screen, waitFor } from '@testing-library/react-native';
import { createWetlandAnswers } from '../../../dev/sampleAnswers.js';
import { navigateToSheet, openSheet } from '../../../dev/testing/formTest.js';
import { createConflict } from '../../../dev/testing/sampleConflicts.js';
import { addDatasheet, addFeature, addProject, addSamplePoint } from '../../../dev/testing/sampleRecords.js';
import { enterText, pressControl, setUpScreenTest } from '../../../dev/testing/screenTest.js';
import { TEST_LOGINS } from '../../../dev/testLogins.js';

const app = setUpScreenTest();

async function createSheetConflict(leadChanges, consultantChanges) {
  const { id } = await app.seed(async (store) => {
    const samplePoint = await addSamplePoint(store, await addProject(store));
    return addDatasheet(store, samplePoint, { answers: { ...createWetlandAnswers(), soilMapUnit: 'Sun silt loam' } });
  });
  await createConflict(app, { entity: 'datasheet', id, leadChanges, consultantChanges });
}

async function openReview(login) {
  await app.signIn(login);
  await pressControl('Sync', 'tab');
  await pressControl(/1 field to decide/);
}

it('acceptance check 12: flags a field that two phones edited offline, and shows both values', async () => {
  const { id } = await openSheet(app);
  const teammate = await app.addTeammate();
  app.phone.controls.network.setOnline(false);
  await enterText('Landform', 'Floodplain');
  await pressControl('Save draft');
  await teammate.store.updateRecord('datasheet', id, { 'answers.landform': 'Terrace' });

  await teammate.syncNow();
  app.phone.controls.network.setOnline(true);
  await pressControl('Sync');
  await pressControl('Review');

  expect(await screen.findByRole('radio', { name: 'Yours: Floodplain' })).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Field Consultant: Terrace' })).toBeOnTheScreen();
});

describe('a field that both phones changed', () => {
  beforeEach(async () => {
    await createSheetConflict({ 'answers.landform': 'Floodplain' }, { 'answers.landform': 'Terrace' });
    await openReview();
  });

  it('starts on the later value', async () => {
    expect(await screen.findByRole('radio', { name: 'Field Consultant: Terrace' })).toBeChecked();
  });

  it('takes the picked value', async () => {
    await pressControl('Yours: Floodplain', 'radio');
    await pressControl('Keep selected');

    await pressControl('Projects', 'tab');
    await navigateToSheet();
    expect(await screen.findByDisplayValue('Floodplain')).toBeOnTheScreen();
  });

  it('can be read within its whole copy', async () => {
    await pressControl('View both copies');

    expect(await screen.findByText('Sun silt loam')).toBeOnTheScreen();
  });
});

it('opens from a banner in the project after an automatic sync', async () => {
  await createSheetConflict({ 'answers.landform': 'Floodplain' }, { 'answers.landform': 'Terrace' });
  await app.signIn();
  await pressControl(/Cedar Run Solar/);

  await pressControl('Compare');

  expect(await screen.findByRole('radio', { name: 'Yours: Floodplain' })).toBeOnTheScreen();
});

it('accepts a merge with nothing to decide in one tap', async () => {
  await createSheetConflict({ 'answers.landform': 'Floodplain' }, { 'answers.slopePercent': 4 });
  await app.signIn();
  await pressControl('Sync', 'tab');

  await pressControl('Accept 1 merge');

  await screen.findByText('Conflict review · Cedar Run Solar');
  await waitFor(() => expect(screen.queryByText('Conflicts · 1')).not.toBeOnTheScreen());
});

describe('an edit that a lock rejected', () => {
  beforeEach(() => createSheetConflict({ status: 'complete' }, { 'answers.landform': 'Terrace' }));

  it('reopens the sheet when the lead picks it', async () => {
    await openReview();

    await pressControl('Field Consultant: Terrace', 'radio');
    await pressControl('Keep selected');

    await pressControl('Projects', 'tab');
    await navigateToSheet();
    expect(await screen.findByText(/· Draft$/)).toBeOnTheScreen();
  });

  it('cannot be picked by another member', async () => {
    await openReview(TEST_LOGINS.consultant);

    await pressControl('Yours: Terrace', 'radio');
    await pressControl('Keep selected');

    expect(await screen.findByText('This sheet is locked. Ask the project lead to reopen it.')).toBeOnTheScreen();
  });
});

it('shows both shapes of a feature that two phones edited', async () => {
  const { id, coordinates } = await app.seed(async (store) => addFeature(store, await addProject(store)));
  const leadChanges = { coordinates: coordinates.slice(0, 3) };
  const consultantChanges = { coordinates: [...coordinates, [-73.9112, 42.6526]] };
  await createConflict(app, { entity: 'feature', id, leadChanges, consultantChanges });

  await openReview();

  expect(await screen.findByText('Solid line: Yours. Dashed line: Field Consultant.')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Yours: 0.270 ac · 3 points' })).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Field Consultant: 0.630 ac · 5 points' })).toBeOnTheScreen();
});
