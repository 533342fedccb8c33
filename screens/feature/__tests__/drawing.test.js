import { screen, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { getMapQueries, layOutMap, tapMap } from '../../../dev/testing/mapDriver.js';
import { addProject, addSamplePoint } from '../../../dev/testing/sampleRecords.js';
import { enterText, pressControl, setUpScreenTest } from '../../../dev/testing/screenTest.js';
import { buildLocation } from '../../../dev/testing/siteGeometry.js';

const TRIANGLE = '0,0 40,0 0,40';
const SQUARE = '0,0 60,0 60,60 0,60';

const app = setUpScreenTest();

async function openDrawing() {
  await pressControl(/Mill Creek/);
  await pressControl('Draw feature');
  await layOutMap();
  await screen.findByText(/^Phone · /);
}

function movePhone(offsetM, changes) {
  app.phone.controls.phoneLocation.setPosition({ ...buildLocation(offsetM), ...changes });
}

async function startWalking() {
  await pressControl('Walk', 'radio');
  await pressControl('Start walking');
  await screen.findByText(/^Recording/);
  // The effect that keeps the screen awake also subscribes to fixes.
  await waitFor(() => expect(app.phone.services.keepAwake.isActive()).toBe(true));
}

async function drawInclusion(path) {
  tapMap(SQUARE);
  await pressControl('Drawing actions');
  await pressControl('Add upland inclusion');
  tapMap(path);
}

beforeEach(async () => {
  await app.seed(async (store) => {
    const project = await addProject(store, { name: 'Mill Creek' });
    await addSamplePoint(store, project, buildLocation([20, -20]));
  });
  await app.signIn();
  await openDrawing();
});

describe('tapping', () => {
  it('acceptance check 5: a polygon of 3 vertices shows its area, and removing one disables Save', async () => {
    tapMap(TRIANGLE);
    expect(screen.getByLabelText('Area: 0.198 ac')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();

    await pressControl('Undo');

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('acceptance check 6: a self-crossing polygon is marked, and Save is blocked with an error', async () => {
    tapMap('0,0 30,30 30,0 0,30');
    expect(getMapQueries().getByText('Fix here')).toBeOnTheScreen();
    expect(screen.getByText(/The boundary crosses itself/)).toBeOnTheScreen();

    await pressControl('Save');

    expect(await screen.findByText('This shape cannot be saved yet')).toBeOnTheScreen();
  });

  it('repairs a crossing by deleting an early vertex', async () => {
    tapMap('0,0 40,40 40,0 0,40');

    tapMap('40,40');
    await pressControl('Delete point');

    expect(screen.getByLabelText('Area: 0.198 ac')).toBeOnTheScreen();
  });

  it('inserts a vertex after the selected one', async () => {
    tapMap(`${TRIANGLE} 40,0`);

    await pressControl('Insert after');
    tapMap('40,40');

    expect(screen.getByLabelText('Area: 0.395 ac')).toBeOnTheScreen();
  });

  it('saves a stream with its name, linked sample point and Cowardin class', async () => {
    await pressControl('Stream', 'radio');
    tapMap('0,0 30.48,0');

    await pressControl('Save');
    await enterText('Name', 'Cedar Run');
    await pressControl('Link SP-1', 'radio');
    await pressControl('R4SB', 'radio');
    await pressControl('Save feature');
    await pressControl(/^Cedar Run/);

    expect(await screen.findByLabelText(/^Cowardin class: R4SB/)).toBeOnTheScreen();
    expect(await screen.findByText('Linked sample point')).toBeOnTheScreen();
    expect(screen.getByLabelText('Length: 100 ft')).toBeOnTheScreen();
  });
});

describe('the list of points', () => {
  it('selects the pressed point', async () => {
    tapMap(TRIANGLE);
    await pressControl('List of points');

    await pressControl(/Point 2 of 3/);

    expect(await screen.findByLabelText(/^Point 2 of 3: /)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'List of points' })).toBeCollapsed();
  });
});

describe('an upland inclusion', () => {
  it('is subtracted from the area', async () => {
    await drawInclusion('20,20 40,20 40,40 20,40');

    expect(screen.getByLabelText('Area: 0.791 ac')).toBeOnTheScreen();
  });

  it('is refused when it crosses the boundary', async () => {
    await drawInclusion('20,20 80,20 20,40');

    expect(screen.getByText(/inclusion crosses or touches the boundary/)).toBeOnTheScreen();
  });
});

describe('flagging', () => {
  beforeEach(async () => {
    await pressControl('At my position', 'radio');
    await pressControl('Add flag A-1');
    await screen.findByLabelText('Flags: 1');
  });

  it('records the source and accuracy of a flag', () => {
    tapMap('0,0');

    expect(screen.getByLabelText('Flag A-1: Phone · ±9.8 ft')).toBeOnTheScreen();
  });

  it('lists a flag with its source and accuracy in the expanded panel', async () => {
    await pressControl('List of points');

    expect(await screen.findByRole('button', { name: /Flag A-1/ })).toHaveTextContent(/Phone · ±9\.8 ft/);
  });

  it('refuses a second flag at the same position', async () => {
    await pressControl('Add flag A-2');

    expect(await screen.findByText(/already a point here/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Flags: 1')).toBeOnTheScreen();
  });
});

describe('walking', () => {
  beforeEach(startWalking);

  it('resumes with 40 vertices after the app is killed', async () => {
    for (const stepNumber of range(1, 40)) movePhone([stepNumber * 5, stepNumber ** 2 / 10]);
    await screen.findByLabelText('Points: 40');

    await app.launch();
    await openDrawing();

    expect(screen.getByLabelText('Points: 40')).toBeOnTheScreen();
  });

  it('adds no vertex while the user stands still', async () => {
    for (const stepNumber of range(20)) movePhone([2 * Math.cos(stepNumber), 2 * Math.sin(stepNumber)]);
    movePhone([30.48, 0]);

    expect(await screen.findByLabelText('Perimeter: 100 ft')).toBeOnTheScreen();
    expect(screen.getByLabelText('Points: 2')).toBeOnTheScreen();
  });

  it.each([
    ['Sedgeline went to the background', ({ appState }) => appState.setActive(false)],
    ['the position source changed', () => movePhone([10, 0], { mocked: true })],
    ['the accuracy dropped', () => movePhone([100, 0], { accuracyM: 45 })],
    ['the position was lost', ({ phoneLocation }) => phoneLocation.setSignal(false)],
  ])('pauses when %s', async (cause, interruptWalk) => {
    interruptWalk(app.phone.controls);

    expect(await screen.findByText(new RegExp(`^Paused: ${cause}`))).toBeOnTheScreen();
    expect(screen.getByLabelText('Points: 1')).toBeOnTheScreen();
  });

  it('stops keeping the screen awake when it is paused', async () => {
    await pressControl('Pause');

    expect(app.phone.services.keepAwake.isActive()).toBe(false);
  });
});
