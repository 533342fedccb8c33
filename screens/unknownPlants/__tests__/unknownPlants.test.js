import { screen, waitFor, within } from '@testing-library/react-native';
import { navigateToSheet, withinField } from '../../../dev/testing/formTest.js';
import { enterText, pressControl, setUpScreenTest } from '../../../dev/testing/screenTest.js';
import { addUnknownPlantSheets } from '../../../dev/testing/unknownPlantSheets.js';
import { replacePlant } from '../plantReplacement.js';

const app = setUpScreenTest();
let datasheets;

beforeEach(async () => {
  datasheets = await app.seed(addUnknownPlantSheets);
  await app.signIn();
});

const withinPlan = (pointLabel) => within(screen.getByTestId(`plan-${pointLabel}`));

async function chooseSpecies() {
  await pressControl('Identified as');
  await enterText('Search species', 'Carex stricta');
  await pressControl(/^Carex stricta,/);
  await screen.findByText('No verdict changes');
}

async function identifyFromProjectMenu() {
  await pressControl(/Cedar Run Solar/);
  await pressControl('Project menu');
  await pressControl('Unknown plants');
  await pressControl(/Carex sp\. 1/);
  await chooseSpecies();
}

/** Syncs `teammate`, and returns the species of the sedge's row on each of its sheets. */
async function pullSpecies({ store, syncNow }) {
  await syncNow();
  const sheets = await Promise.all(datasheets.map(({ id }) => store.getRecord('datasheet', id)));
  return sheets.map((sheet) => sheet.answers['plant:9'].species);
}

it('shows which verdicts change, and which sheets are left alone, before it replaces anything', async () => {
  await identifyFromProjectMenu();

  expect(withinPlan('SP-1').getByText('Vegetation: Undetermined → Yes')).toBeOnTheScreen();
  expect(withinPlan('SP-2').getByText('No verdict changes')).toBeOnTheScreen();
  expect(withinPlan('SP-3').getByText('Locked')).toBeOnTheScreen();
});

it('replaces the plant on every draft, but not on a locked sheet', async () => {
  await identifyFromProjectMenu();

  await pressControl('Replace on 2 sheets');
  await screen.findByText('Carex sp. 1 is now Carex stricta on 2 sheets.');

  app.reconnect();
  const teammate = await app.addTeammate();
  const expectedSpecies = ['Carex stricta', 'Carex stricta', 'Carex sp. 1'];
  await waitFor(async () => expect(await pullSpecies(teammate)).toEqual(expectedSpecies));
});

it('keeps the name on a draft that the user clears', async () => {
  await identifyFromProjectMenu();

  await pressControl('SP-2', 'checkbox');
  await pressControl('Replace on 1 sheet');
  await screen.findByText('Carex sp. 1 is now Carex stricta on 1 sheet.');

  app.reconnect();
  const teammate = await app.addTeammate();
  const expectedSpecies = ['Carex stricta', 'Carex sp. 1', 'Carex sp. 1'];
  await waitFor(async () => expect(await pullSpecies(teammate)).toEqual(expectedSpecies));
});

it("updates the open sheet when it is started from the plant's details", async () => {
  await navigateToSheet();
  await pressControl('Vegetation', 'tab');
  await pressControl(/^Carex sp\. 1/);
  await pressControl('Identify on all sheets');
  await chooseSpecies();

  await pressControl('Replace on 2 sheets');

  await screen.findByLabelText('Hydrophytic: Yes');
  expect(withinField('plant:9').getByLabelText('Carex stricta percent cover')).toHaveDisplayValue('20');
});

it('leaves out an approved sheet that was completed after the preview', async () => {
  const [{ id, projectId }] = datasheets;
  const { store } = await app.addTeammate();
  await store.updateRecord('datasheet', id, { status: 'complete' });

  const sheetCount = await replacePlant(
    store,
    { projectId, unknownName: 'Carex sp. 1', plant: { species: 'Carex stricta' } },
    [id],
  );

  expect(sheetCount).toBe(0);
});
