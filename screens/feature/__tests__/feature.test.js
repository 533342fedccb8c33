import { screen } from '@testing-library/react-native';
import { layOutMap, tapMap } from '../../../dev/testing/mapDriver.js';
import { addFeature, addProject } from '../../../dev/testing/sampleRecords.js';
import { enterText, pressControl, setUpScreenTest } from '../../../dev/testing/screenTest.js';
import { buildPath, buildSquare } from '../../../dev/testing/siteGeometry.js';

const FLAG_FIX = { method: 'flag', fixSource: 'gnss', fixQuality: 'dgps', accuracyM: 0.5, accuracyMethod: 'gst' };

const app = setUpScreenTest();

async function addSite(store) {
  const project = await addProject(store, { name: 'Mill Creek' });
  await addFeature(store, project, {
    coordinates: buildSquare([0, 0], 100),
    vertices: [1, 2, 3, 4].map((flagNumber) => ({ ...FLAG_FIX, flagNumber })),
    inclusions: [{ coordinates: buildSquare([10, 10], 20) }],
    cowardinClass: 'PFO',
    continuesOffSite: true,
  });
  const stream = { kind: 'stream_centerline', geometryType: 'line', coordinates: buildPath('0,-10 100,-10') };
  await addFeature(store, project, { ...stream, name: 'Stream 1', cowardinClass: 'R4SB' });
  await addFeature(store, project, { name: 'Parcel', kind: 'other', coordinates: buildSquare([-150, -50], 200) });
}

beforeEach(async () => {
  await app.seed(addSite);
  await app.signIn();
  await pressControl(/Mill Creek/);
});

it('shows acres and stream feet inside a drawn study area beside the totals', async () => {
  await pressControl(/^Parcel/);
  await pressControl('Feature actions');
  await pressControl('Use as study area');
  await screen.findByText('Study area');

  await pressControl('Feature actions');
  await pressControl('Project acreage');

  expect(await screen.findByLabelText('PFO, 1 feature, Total 2.372 ac, Inside 1.137 ac')).toBeOnTheScreen();
  expect(screen.getByLabelText('R4SB, 1 feature, Total 328 ft, Inside 164 ft')).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Wetland A, PFO · continues off site, Total 2.372 ac, Inside 1.137 ac'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Area: 2.372 ac')).toBeOnTheScreen();
});

describe('a saved feature', () => {
  beforeEach(() => pressControl(/^Wetland A/));

  it('lists each flag with its source and accuracy', async () => {
    expect(await screen.findAllByText(/^Receiver · DGPS · ±1.6 ft/)).toHaveLength(4);
  });

  it('renames its flags when it is renamed', async () => {
    await pressControl('Edit details');
    await enterText('Name', 'Wetland C');

    await pressControl('Save details');

    expect(await screen.findByText('C-4')).toBeOnTheScreen();
  });

  it('takes the fields of the aquatic resources table', async () => {
    await pressControl('Edit details');
    await pressControl('Use “Wetland A” as the resource');
    await pressControl('HGM class (optional)');
    await pressControl('Slope', 'radio');
    await enterText('Waters type', 'delin.conc');
    await enterText('Local waterway (optional)', 'Normans Kill');

    await pressControl('Save details');

    expect(await screen.findByLabelText('Resource: Wetland A')).toBeOnTheScreen();
    expect(screen.getByLabelText('HGM class: SLOPE · Slope')).toBeOnTheScreen();
    expect(screen.getByLabelText('Waters type: DELIN.CONC')).toBeOnTheScreen();
    expect(screen.getByLabelText('Local waterway: Normans Kill')).toBeOnTheScreen();
  });

  it('has a new area after a vertex is moved', async () => {
    await pressControl('Edit shape');
    await screen.findByLabelText('Points: 8');
    await layOutMap();
    tapMap('100,100');
    await pressControl('Move');
    tapMap('100,50');

    await pressControl('Save');

    await screen.findByRole('button', { name: 'Edit shape' });
    expect(await screen.findByLabelText('Area: 1.754 ac')).toBeOnTheScreen();
  });

  it('is restored by Undo after it is deleted', async () => {
    await pressControl('Feature actions');
    await pressControl('Delete feature');

    await pressControl('Undo');

    await pressControl(/^Wetland A/);
    expect(await screen.findByLabelText('Area: 2.372 ac')).toBeOnTheScreen();
  });
});
