/** The Form, New sample point, camera, drawing and layer tests cover a full disk on their own screens. */
import { screen } from '@testing-library/react-native';
import { addFeature, addProject, addSamplePoint } from '../../dev/testing/sampleRecords.js';
import { enterText, pressControl, setUpScreenTest } from '../../dev/testing/screenTest.js';

const app = setUpScreenTest();

async function openOnFullDisk(controlNames) {
  await app.seed(async (store) => {
    const project = await addProject(store);
    await addSamplePoint(store, project, { observationType: 'culvert' });
    await addFeature(store, project);
  });
  await app.signIn();
  for (const name of [/Cedar Run Solar/, ...controlNames]) await pressControl(name);
  app.phone.disk.isFull = true;
}

it.each([
  ['Project name', ['Project menu', 'Edit project'], 'Mill Creek', 'Save project'],
  ['Email', ['Project menu', 'Members', 'Add member'], 'botanist@example.com', 'Add'],
  ['Prefix', ['Project menu', 'My label prefix'], 'DP', 'Save'],
  ['Label', [/SP-1/, 'Rename point'], 'W-7', 'Save'],
  ['Name', [/Wetland A/, 'Edit details'], 'Wetland Z', 'Save details'],
])('reports a failed write of %s, and keeps the typed text', async (label, controlNames, text, submitName) => {
  await openOnFullDisk(controlNames);

  await enterText(label, text);
  await pressControl(submitName);

  await screen.findByText(/out of storage/, { includeHiddenElements: true });
  expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
});

it('asks before leaving a note that could not be stored', async () => {
  await openOnFullDisk([/SP-1/]);
  await enterText('Note', 'Steel pipe');
  await screen.findByRole('alert', { name: /out of storage/ });

  await pressControl('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
