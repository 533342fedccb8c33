import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createUplandAnswers } from '../../../dev/sampleAnswers.js';
import { openSheet } from '../../../dev/testing/formTest.js';
import { addDatasheet, addProject, addSamplePoint } from '../../../dev/testing/sampleRecords.js';
import { enterText, pressControl, setUpScreenTest } from '../../../dev/testing/screenTest.js';

const app = setUpScreenTest();

async function openFirstPoint() {
  await pressControl(/Cedar Run Solar/);
  await pressControl(/SP-1/);
}

async function replacePosition(buttonName = 'Replace position') {
  await pressControl(buttonName);
  await screen.findByRole('button', { name: 'Correct position' });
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

  it('shows a teammate’s later note once the user has left the field', async () => {
    const teammate = await app.addTeammate();
    const [{ id }] = await teammate.store.listRecords('samplePoint');
    await enterText('Note', 'Steel pipe');
    await waitFor(async () => {
      app.reconnect();
      await teammate.syncNow();
      expect(await teammate.store.getRecord('samplePoint', id)).toMatchObject({ note: 'Steel pipe' });
    });
    fireEvent(screen.getByLabelText('Note'), 'blur');

    await teammate.store.updateRecord('samplePoint', id, { note: 'Steel pipe, perched' });
    await teammate.syncNow();
    app.reconnect();

    expect(await screen.findByDisplayValue('Steel pipe, perched')).toBeOnTheScreen();
  });

  it('takes typed coordinates in place of its fix and its override', async () => {
    await pressControl('Correct position');
    await pressControl('Type it in');
    await enterText('Latitude and longitude', '42.7, -73.8');

    await replacePosition();

    expect(await screen.findByText(/42\.70*\D+73\.80*/)).toBeOnTheScreen();
    expect(screen.queryByText('Dense canopy')).not.toBeOnTheScreen();
  });

  it('needs a reason for a new fix that is worse than 30 m', async () => {
    app.phone.controls.phoneLocation.setPosition({ accuracyM: 40 });
    await pressControl('Correct position');
    await screen.findByRole('button', { name: 'Average', disabled: false });

    await pressControl('Replace position');
    await enterText('Reason', 'Deep ravine');
    await replacePosition('Override and save');

    expect(await screen.findByText('Deep ravine')).toBeOnTheScreen();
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
  expect(await screen.findByRole('heading', { name: 'W-7' })).toBeOnTheScreen();
});

it('does not correct the position of a point that has a locked sheet', async () => {
  await openSheet(app, { answers: createUplandAnswers(), status: 'complete' });
  await pressControl('More actions');
  await pressControl('Point details');

  await pressControl('Correct position');

  expect(await screen.findByText(/This point has a locked sheet/)).toBeOnTheScreen();
});
