import { screen } from '@testing-library/react-native';
import { createPlantAnswers, createWetlandAnswers } from '../../../dev/sampleAnswers.js';
import { createFloridaPlantAnswers } from '../../../dev/sampleFormAnswers.js';
import { chooseOption, navigateToSheet, withinField } from '../../../dev/testing/formTest.js';
import { addDatasheet, addProject, addSamplePoint } from '../../../dev/testing/sampleRecords.js';
import { pressControl, setUpScreenTest } from '../../../dev/testing/screenTest.js';

const app = setUpScreenTest();

const CORPS_SHEET_IN_FLORIDA = {
  templateVersion: 'wetland_regional/AGCP/1',
  answers: createPlantAnswers([['tree', 'Acer rubrum', 'Red Maple', 'FAC', 45]]),
};

async function openAddDatasheet(state, firstSheet) {
  await app.seed(async (store) => {
    const samplePoint = await addSamplePoint(store, await addProject(store), { state });
    await addDatasheet(store, samplePoint, firstSheet);
  });
  await app.signIn();
  await navigateToSheet();
  await pressControl('More actions');
  await pressControl('Add a data sheet');
}

async function addSheetAndOpenTab(shortTitle, tabTitle) {
  await pressControl('Add sheet');
  await screen.findByText(`${shortTitle} · Draft`);
  await pressControl(tabTitle, 'tab');
}

it("starts a state form from the Corps sheet's header, plants and soil", async () => {
  await openAddDatasheet('MA', { answers: createWetlandAnswers() });

  await addSheetAndOpenTab('Massachusetts BVW', 'Site');

  expect(screen.getByLabelText('Soil map unit name')).toHaveDisplayValue('Fluvaquents, frequently flooded');
  expect(screen.getByLabelText('Vegetation: Yes')).toBeOnTheScreen();
  expect(screen.getByLabelText('Soil: Yes')).toBeOnTheScreen();
});

it("asks for a plant's stratum when the definitions differ", async () => {
  await openAddDatasheet('FL', CORPS_SHEET_IN_FLORIDA);

  await pressControl('Add sheet');

  expect(await screen.findByText('Choose its stratum on the new sheet.')).toBeOnTheScreen();
});

it('does not copy a national rating to the Florida form', async () => {
  await openAddDatasheet('FL', CORPS_SHEET_IN_FLORIDA);
  await chooseOption('plant:1', 'Subcanopy');

  await addSheetAndOpenTab('Florida 62-340', 'Vegetation');

  expect(withinField('plant:1').getByText('No status')).toBeOnTheScreen();
});

it('replaces a Florida status with the national rating on the Corps sheet', async () => {
  const answers = createFloridaPlantAnswers([['canopy', 'Acer rubrum', 'Red Maple', 'FACW', 45]]);
  await openAddDatasheet('FL', { formType: 'wetland_state', templateVersion: 'wetland_state/FL/1', answers });
  await chooseOption('plant:1', 'Tree');

  await addSheetAndOpenTab('Atlantic and Gulf Coastal Plain', 'Vegetation');

  expect(withinField('plant:1').getByText('FAC')).toBeOnTheScreen();
});
