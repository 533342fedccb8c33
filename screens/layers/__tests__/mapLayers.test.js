import { screen, waitFor } from '@testing-library/react-native';
import { buildKml, buildMbtiles, buildParcelKml } from '../../../dev/testing/layerFiles.js';
import { makePausable } from '../../../dev/testing/pausableMethod.js';
import { addProject } from '../../../dev/testing/sampleRecords.js';
import { enterText, pressControl, setUpScreenTest } from '../../../dev/testing/screenTest.js';
import { TEST_LOGINS } from '../../../dev/testLogins.js';
import { importLayer } from '../../../files/importLayer.js';

const app = setUpScreenTest();

let project;

beforeEach(async () => {
  project = await app.seed((store) => addProject(store));
});

async function openMapLayers(login) {
  await app.signIn(login);
  await pressControl(/Cedar Run Solar/);
  await pressControl('Project menu');
  await pressControl('Map layers');
}

async function importFile(name, bytes) {
  await app.phone.queueDocument(name, bytes);
  await pressControl('Import layer');
}

async function openWithParcels(login) {
  await openMapLayers(login);
  await importFile('Parcels.kml', buildParcelKml());
}

async function importOnTeammatePhone(name, bytes) {
  const { services, store, user, queueDocument, syncNow } = await app.addTeammate();
  await queueDocument(name, bytes);
  const file = await services.pickDocument();
  await importLayer({ ...services, store, userId: user.id }, { projectId: project.id, file });
  await syncNow();
}

const listTileUris = () =>
  app.phone.controls.fileSystem.listFileUris('file:///documents/users').filter((uri) => uri.includes('/tiles/'));

describe('import', () => {
  it('lists an imported file as not yet uploaded', async () => {
    await openWithParcels();

    expect(await screen.findByText('Uploads when you sync')).toBeOnTheScreen();
    expect(screen.getByText('1 shape · 1 KB')).toBeOnTheScreen();
  });

  it('names the cause when a file is refused', async () => {
    await openMapLayers();

    await importFile('Empty.kml', buildKml(''));

    expect(await screen.findByText(/^Empty.kml was not imported. The file has no points/)).toBeOnTheScreen();
  });

  it('adds no layer when it is canceled', async () => {
    const fileOpening = makePausable(app.phone.services, 'openDatabaseFile');
    fileOpening.pause();
    await openMapLayers();
    await importFile('Aerial.mbtiles', await buildMbtiles());

    await pressControl('Cancel import');
    fileOpening.resume();

    await screen.findByRole('button', { name: 'Import layer' });
    expect(screen.queryByText(/Aerial/)).not.toBeOnTheScreen();
  });
});

describe('a layer', () => {
  it('can be hidden', async () => {
    await openWithParcels();

    await pressControl('Show Parcels', 'switch');

    expect(await screen.findByRole('switch', { name: 'Show Parcels', checked: false })).toBeOnTheScreen();
  });

  it('can be renamed', async () => {
    await openWithParcels();

    await pressControl('Actions for Parcels');
    await pressControl('Rename');
    await enterText('Layer name', 'Lease area');
    await pressControl('Save');

    expect(await screen.findByText('Lease area')).toBeOnTheScreen();
  });

  it('returns when its deletion is undone', async () => {
    await openWithParcels();
    await pressControl('Actions for Parcels');
    await pressControl('Delete layer');
    await screen.findByText(/^No layers yet/);

    await pressControl('Undo');

    expect(await screen.findByText('Parcels')).toBeOnTheScreen();
  });

  it('can be made the study area by the lead', async () => {
    await openWithParcels();

    await pressControl('Actions for Parcels');
    await pressControl('Use as study area');

    expect(await screen.findByText('Study area')).toBeOnTheScreen();
  });

  it('cannot be made the study area by a consultant', async () => {
    await openWithParcels(TEST_LOGINS.consultant);

    await pressControl('Actions for Parcels');

    await screen.findByRole('button', { name: 'Rename' });
    expect(screen.queryByText('Use as study area')).not.toBeOnTheScreen();
  });
});

describe("a teammate's imagery", () => {
  beforeEach(async () => importOnTeammatePhone('Aerial.mbtiles', await buildMbtiles({ tileCount: 3 })));

  it('is unpacked after a sync, without opening the project', async () => {
    await app.signIn();

    await waitFor(() => expect(listTileUris()).toHaveLength(3));
  });

  it('is downloaded on Retry after a failure', async () => {
    Object.assign(app.server.switches, { refusalStatus: 503, pathPrefix: '/map-layers' });
    await openMapLayers();
    await screen.findByText('Not on this phone');
    app.server.switches.reset();

    await pressControl('Retry');

    expect(await screen.findByText('Available offline')).toBeOnTheScreen();
  });

  it('is downloaded by the next sync after a Wi-Fi sign-in page answered for it', async () => {
    Object.assign(app.server.switches, { isCaptivePortal: true, pathPrefix: '/map-layers' });
    await openMapLayers();
    await screen.findByText('Not on this phone');
    app.server.switches.reset();

    app.reconnect();

    expect(await screen.findByText('Available offline')).toBeOnTheScreen();
  });
});
