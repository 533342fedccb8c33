import { MAX_MARKER_COUNT } from '@sedgeline/domain/map/markerLayout.js';
import { screen } from '@testing-library/react-native';
import { getMapQueries, layOutMap, tapMap } from '../../../dev/testing/mapDriver.js';
import { addMappedSite, addPointGrid } from '../../../dev/testing/mappedSite.js';
import { pressControl, setUpScreenTest } from '../../../dev/testing/screenTest.js';

const app = setUpScreenTest();

async function openMap(addRecords) {
  await app.seed(addRecords);
  await app.signIn();
  await pressControl(/Mill Creek/);
  await pressControl('Map', 'tab');
  await layOutMap();
}

it("shows labeled points, features, the scale and the accuracy of the user's position", async () => {
  await openMap(addMappedSite);

  expect(getMapQueries().getByText('SP-1')).toBeOnTheScreen();
  expect(getMapQueries().getByText('Stream 1')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Scale: \d+ ft$/)).toBeOnTheScreen();
  expect(await screen.findByTestId('map-circle')).toBeOnTheScreen();
});

it('gives the distance and bearing to a tapped point', async () => {
  await openMap(addMappedSite);

  tapMap('30,30');

  expect(await screen.findByLabelText('From your position: 139 ft · NE 45° true')).toBeOnTheScreen();
});

it('opens a tapped feature', async () => {
  await openMap(addMappedSite);

  tapMap('60,-30');
  await pressControl('Open Stream 1');

  expect(await screen.findByRole('button', { name: 'Edit shape' })).toBeOnTheScreen();
});

it('shows the attributes of a tapped imported shape', async () => {
  await openMap(addMappedSite);
  await getMapQueries().findByText('Gate');

  tapMap('-20,60');

  expect(screen.getByLabelText('Owner: Northfield Energy')).toBeOnTheScreen();
});

it('shows base tiles of the state when there is no record and no position', async () => {
  app.phone.controls.phoneLocation.setPermission('denied');

  await openMap((store) => addPointGrid(store, 0));

  expect(await screen.findByLabelText('Scale: 100 mi')).toBeOnTheScreen();
  expect(await screen.findAllByTestId('map-tile')).not.toHaveLength(0);
});

it('limits the markers of 2,000 points', async () => {
  await openMap((store) => addPointGrid(store, 2000));

  expect(screen.getAllByTestId('map-marker').length).toBeLessThanOrEqual(MAX_MARKER_COUNT);
});
