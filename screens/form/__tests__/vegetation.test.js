import { screen } from '@testing-library/react-native';
import { createPlantAnswers } from '../../../dev/sampleAnswers.js';
import { addSpecies, openSheet, withinField } from '../../../dev/testing/formTest.js';
import { enterText, pressControl, setUpScreenTest } from '../../../dev/testing/screenTest.js';

const app = setUpScreenTest();

const RED_MAPLE = ['tree', 'Acer rubrum', 'Red Maple', 'FAC', 45];

async function openVegetation(plants = []) {
  await openSheet(app, { answers: createPlantAnswers(plants) });
  await pressControl('Vegetation', 'tab');
}

async function openSpeciesSearch() {
  await openVegetation();
  await pressControl('Add species to Herb');
}

it('acceptance check 3: FACW 40 and FACU 20 give an index of 2.67 and hydrophytic vegetation', async () => {
  await openSpeciesSearch();

  await addSpecies('Onoclea sensibilis', 40);
  await addSpecies('Podophyllum peltatum', 20);
  await pressControl('Done');

  expect(await screen.findByLabelText('Prevalence: 2.67')).toBeOnTheScreen();
  expect(screen.getByLabelText('Hydrophytic: Yes')).toBeOnTheScreen();
});

it('acceptance check 4: one FAC and one UPL dominant fail the dominance test', async () => {
  await openSpeciesSearch();

  await addSpecies('Acer rubrum', 40);
  await addSpecies('Daucus carota', 40);
  await pressControl('Done');

  expect(await screen.findByLabelText('Dominance: 50%')).toBeOnTheScreen();
  expect(screen.getByText(/The dominance test fails: 50% is not more than 50%/)).toBeOnTheScreen();
});

it('finds the current name of a synonym', async () => {
  await openSpeciesSearch();

  await enterText('Search species', 'Cornus sericea');

  expect(await screen.findByRole('button', { name: /^Cornus alba,.*Cornus sericea/ })).toBeOnTheScreen();
});

it('asks for the status of a name that is not on the list, and assumes none', async () => {
  await openSpeciesSearch();

  await enterText('Search species', 'Planta incognita');
  await pressControl(/Use “Planta incognita”/);

  expect(await screen.findByRole('button', { name: 'Continue without a status' })).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'UPL' })).not.toBeChecked();
});

it('reads a cover typed with a decimal comma', async () => {
  await openVegetation([RED_MAPLE]);

  await enterText('Acer rubrum percent cover', '12,5');

  expect(await screen.findByText('Total 12.5%')).toBeOnTheScreen();
});

it('shows an invalid cover at its row as it is typed', async () => {
  await openVegetation([RED_MAPLE]);

  await enterText('Acer rubrum percent cover', '140');

  expect(await withinField('plant:1').findByText('Enter a number from 0 to 100.')).toBeOnTheScreen();
});

it('recalculates with an overridden status, and asks for its reason', async () => {
  await openVegetation([RED_MAPLE]);

  await pressControl(/^Acer rubrum/);
  await pressControl('FACW', 'radio');
  await enterText('Reason for this status', 'Variety trilobum.');
  await pressControl('Done');

  expect(await screen.findByLabelText('Prevalence: 2.00')).toBeOnTheScreen();
  expect(withinField('plant:1').getByText('Variety trilobum.')).toBeOnTheScreen();
});

it('lets the user select dominants in a stratum under 5 percent', async () => {
  await openVegetation([RED_MAPLE, ['herb', 'Daucus carota', '', 'UPL', 3]]);

  await pressControl('Select dominants', 'radio');

  expect(await screen.findByLabelText('Dominance: 50%')).toBeOnTheScreen();
});

it('restores a removed plant with Undo', async () => {
  await openVegetation([RED_MAPLE]);
  await pressControl(/^Acer rubrum/);
  await pressControl('Delete plant');

  await pressControl('Undo');

  expect(await screen.findByLabelText('Acer rubrum percent cover')).toHaveDisplayValue('45');
});

it('renders only the edited row of 40 again', async () => {
  const plants = Array.from({ length: 39 }, (_, index) => ['tree', `Species ${index}`, '', 'FAC', 1]);
  await openVegetation([RED_MAPLE, ...plants]);
  // An element keeps its props object until its component renders again.
  const listInputProps = () => screen.getAllByLabelText(/percent cover$/).map((input) => input.props);
  const propsBeforeEdit = listInputProps();

  await enterText('Acer rubrum percent cover', '50');
  await screen.findByText('Total 89%');

  const renderedProps = listInputProps().filter((props) => !propsBeforeEdit.includes(props));
  expect(renderedProps.map((props) => props.value)).toEqual(['50']);
});
