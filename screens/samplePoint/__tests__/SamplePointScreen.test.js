import { screen } from '@testing-library/react-native';
import { addDatasheet, addProject, addSamplePoint } from '../../../dev/testing/sampleRecords.js';
import { enterText, pressControl, setUpScreenTest } from '../../../dev/testing/screenTest.js';

const app = setUpScreenTest();

async function openFirstPoint() {
  await pressControl(/Cedar Run Solar/);
  await pressControl(/SP-1/);
}

describe('an observation point', () => {
  beforeEach(async () => {
    const fields = { observationType: 'culvert', accuracyM: 45, overrideReason: 'Dense canopy' };
    await app.seed(async (store) => addSamplePoint(store, await addProject(store), fields));
    await app.signIn();
    await openFirstPoint();
  });

  it('shows the reason for an accuracy override', async () => {
    expect(await screen.findByText('Dense canopy')).toBeOnTheScreen();
  });

  it('keeps a typed note when the app is killed', async () => {
    await enterText('Note', '24 in. steel pipe');

    await app.launch();
    await openFirstPoint();

    expect(await screen.findByDisplayValue('24 in. steel pipe')).toBeOnTheScreen();
  });

  it('takes a new resource', async () => {
    await pressControl('New resource');
    await enterText('Resource name', 'Stream 2');
    await pressControl('Add');

    expect(await screen.findByRole('checkbox', { name: 'Stream 2', checked: true })).toBeOnTheScreen();
  });

  it('can be restored from Recently deleted', async () => {
    await pressControl('Delete point');
    await screen.findByText(/^Nothing here yet/);
    await pressControl('Project menu');
    await pressControl('Recently deleted');

    await pressControl('Restore SP-1');
    await pressControl('Back');

    expect(await screen.findByText('Culvert')).toBeOnTheScreen();
  });
});

it("shows a point's new label on its sheet", async () => {
  await app.seed(async (store) => addDatasheet(store, await addSamplePoint(store, await addProject(store))));
  await app.signIn();
  await openFirstPoint();
  await pressControl('More actions');
  await pressControl('Point details');

  await pressControl('Rename point');
  await enterText('Label', 'W-7');
  await pressControl('Save');
  await pressControl('Back');

  await screen.findByRole('button', { name: 'Mark complete' });
  expect(screen.getByRole('heading', { name: 'W-7' })).toBeOnTheScreen();
});
