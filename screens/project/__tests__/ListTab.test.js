import { screen, waitFor } from '@testing-library/react-native';
import { createUplandAnswers, createWetlandAnswers } from '../../../dev/sampleAnswers.js';
import { addDatasheet, addFeature, addProject, addSamplePoint } from '../../../dev/testing/sampleRecords.js';
import { enterText, pressControl, setUpScreenTest } from '../../../dev/testing/screenTest.js';

const app = setUpScreenTest();

const listTexts = (pattern) => screen.queryAllByText(pattern).map((element) => element.props.children);

async function addRecords(store) {
  const project = await addProject(store);
  const uplandPoint = await addSamplePoint(store, project, {
    label: 'SP-2',
    resourceNames: ['Wetland A', 'Wetland B'],
  });
  await addDatasheet(store, uplandPoint, { answers: createUplandAnswers() });
  const wetlandPoint = await addSamplePoint(store, project, { label: 'SP-10', resourceNames: ['wetland a'] });
  await addDatasheet(store, wetlandPoint, { answers: createWetlandAnswers(), status: 'complete' });
  await addSamplePoint(store, project, { label: 'SP-1', observationType: 'culvert' });
  await addFeature(store, project, { name: 'North boundary', resourceName: 'Wetland A' });
  return project;
}

let project;

beforeEach(async () => {
  project = await app.seed(addRecords);
  await app.signIn();
  await pressControl(/Cedar Run Solar/);
  await screen.findByText('SP-10');
});

it('sorts SP-2 before SP-10', () => {
  expect(listTexts(/^SP-\d+$/)).toEqual(['SP-1', 'SP-2', 'SP-10']);
});

it('finds a label that is typed without its hyphen', async () => {
  await enterText('Search', 'sp2');

  await waitFor(() => expect(listTexts(/^SP-\d+$/)).toEqual(['SP-2']));
});

it('filters by status', async () => {
  await pressControl('Locked', 'radio');

  await waitFor(() => expect(listTexts(/^SP-\d+$/)).toEqual(['SP-10']));
});

it("shows a resource's total when grouped", async () => {
  await pressControl('By resource', 'checkbox');

  expect(await screen.findByText('Total 0.540 ac')).toBeOnTheScreen();
});

it('lists an upland point under each resource that it serves', async () => {
  await pressControl('By resource', 'checkbox');

  await waitFor(() => expect(screen.getAllByText('SP-2')).toHaveLength(2));
});

it("shows a duplicate label once a teammate's point has synced", async () => {
  const teammate = await app.addTeammate();
  await addSamplePoint(teammate.store, project, { label: 'SP-2' });
  await teammate.syncNow();

  await pressControl('Sync');

  expect(await screen.findByText('Used more than once: SP-2. Rename one of each.')).toBeOnTheScreen();
});
