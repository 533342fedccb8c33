import { screen, waitFor } from '@testing-library/react-native';
import { gzipSync, strToU8 } from 'fflate';
import { openSheet } from '../../../dev/testing/formTest.js';
import { makePausable } from '../../../dev/testing/pausableMethod.js';
import { enterText, pressControl, setUpScreenTest } from '../../../dev/testing/screenTest.js';
import { TEST_LOGINS } from '../../../dev/testLogins.js';

const app = setUpScreenTest();
const { consultant } = TEST_LOGINS;

let projectId;
let requests;

beforeEach(async () => {
  requests = makePausable(app.phone.services, 'postGzipped');
  ({ projectId } = await openSheet(app, {}, consultant));
  await enterText('Landform', 'Floodplain');
  await pressControl('Save draft');
  await screen.findByRole('button', { name: 'Project menu' });
  await pressControl('Back');
  await pressControl('Sync', 'tab');
  await screen.findByText('1 record only on this phone');
});

it('lists a pending record by its label', async () => {
  expect(await screen.findByText('SP-1')).toBeOnTheScreen();
  expect(screen.getByText('Data sheet · Cedar Run Solar')).toBeOnTheScreen();
});

it('sends the queue on Retry after the server was unreachable', async () => {
  app.server.switches.isOffline = true;
  await pressControl('Sync now');
  await screen.findByText(/can’t be reached/);
  app.server.switches.reset();

  await pressControl('Retry');

  expect(await screen.findByText('All your work is on the server')).toBeOnTheScreen();
});

it('shows progress while it sends', async () => {
  requests.pause();

  await pressControl('Sync now');

  expect(await screen.findByText('Sending records: 0 of 1')).toBeOnTheScreen();
  requests.resume();
});

it('returns to Sign in when the server refuses the session and its refresh', async () => {
  app.server.switches.refusalStatus = 401;

  await pressControl('Sync now');

  expect(await screen.findByText(/Your session has ended/)).toBeOnTheScreen();
});

it('names a map layer whose file could not be downloaded', async () => {
  await app.seed(async (store, { createId, fileSystem }) => {
    const id = createId();
    const emptyLayerBytes = gzipSync(strToU8('{"type":"FeatureCollection","features":[]}'));
    await fileSystem.writeBytes(store.getFileUri('mapLayer', id), emptyLayerBytes);
    await store.createRecord('mapLayer', { id, projectId, name: 'Parcels', kind: 'vector' });
  });
  Object.assign(app.server.switches, { isOffline: true, pathPrefix: '/map-layers' });

  await pressControl('Sync now');
  await screen.findByText('All your work is on the server');

  expect(await screen.findByText(/Map layers not on this phone yet: Parcels/)).toBeOnTheScreen();
});

describe('after the member was removed', () => {
  beforeEach(async () => {
    await app.seed((store) => store.removeMember(projectId, consultant.email));
    await pressControl('Sync now');
    await screen.findByText('No longer a member · 1');
  });

  it('keeps the edit under Not accepted', async () => {
    expect(await screen.findByText('Not accepted · 1')).toBeOnTheScreen();
  });

  it('exports the edit', async () => {
    await pressControl('Export');

    await waitFor(() => expect(app.phone.sharedFiles).toHaveLength(1));
    expect(new TextDecoder().decode(app.phone.sharedFiles[0].bytes)).toContain('Floodplain');
  });

  it('discards the edit once the user confirms', async () => {
    await pressControl('Discard SP-1');
    await pressControl('Discard for good');

    expect(await screen.findByText('All your work is on the server')).toBeOnTheScreen();
  });

  it('sends the edit on Retry once the member is added again', async () => {
    await app.seed((store) => store.addMember(projectId, consultant.email));

    await pressControl('Retry SP-1');

    expect(await screen.findByText('All your work is on the server')).toBeOnTheScreen();
  });
});
