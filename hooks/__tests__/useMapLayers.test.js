import { renderHookAsync, waitFor } from '@testing-library/react-native';
import { useEffect } from 'react';
import QueryProvider from '../../components/QueryProvider.js';
import { buildMbtiles, buildParcelKml, PARCEL_RING } from '../../dev/testing/layerFiles.js';
import { addFeature, addProject } from '../../dev/testing/sampleRecords.js';
import { setUpScreenTest } from '../../dev/testing/screenTest.js';
import { TEST_LOGINS } from '../../dev/testLogins.js';
import { importLayer } from '../../files/importLayer.js';
import { useLayerContext } from '../useLayerCache.js';
import { useLayerVisibility } from '../useLayerVisibility.js';
import { useMapLayers } from '../useMapLayers.js';
import { ServicesContext } from '../useServices.js';
import { SessionProvider, useSession } from '../useSession.js';
import { createSnackbarStore, SnackbarContext } from '../useSnackbar.js';
import { useStudyAreaStatus } from '../useStudyArea.js';

const PROJECT_ID = '5b0c8f0e-3c1d-4a52-9f57-0d7f3b6e2a11';

const app = setUpScreenTest();
const snackbarStore = createSnackbarStore();

let result;
let store;

function SignInGate({ children }) {
  const { status, signIn } = useSession();
  useEffect(() => {
    if (status === 'signedOut') signIn(TEST_LOGINS.lead);
  }, [status, signIn]);
  return status === 'signedIn' && children;
}

function Providers({ children }) {
  return (
    <ServicesContext value={app.phone.services}>
      <SnackbarContext value={snackbarStore}>
        <QueryProvider>
          <SessionProvider>
            <SignInGate>{children}</SignInGate>
          </SessionProvider>
        </QueryProvider>
      </SnackbarContext>
    </ServicesContext>
  );
}

function useLayerHooks() {
  const context = useLayerContext();
  return { context, ...useLayerVisibility(), ...useMapLayers(PROJECT_ID), ...useStudyAreaStatus(PROJECT_ID) };
}

async function importFile(name, bytes) {
  await app.phone.queueDocument(name, bytes);
  return importLayer(result.current.context, { projectId: PROJECT_ID, file: await app.phone.services.pickDocument() });
}

const setStudyArea = ({ id }) => store.updateRecord('project', PROJECT_ID, { studyAreaId: id });

beforeEach(async () => {
  ({ result } = await renderHookAsync(useLayerHooks, { wrapper: Providers }));
  store = await waitFor(() => result.current.context.store);
  await addProject(store, { id: PROJECT_ID });
});

it('lists the base map, then imagery from coarse to detailed', async () => {
  await importFile('Drone.mbtiles', await buildMbtiles({ zoom: 20 }));
  await importFile('Orthophoto.mbtiles', await buildMbtiles({ zoom: 16 }));

  await waitFor(() => expect(result.current.tileSets.map((tileSet) => tileSet.maxZoom)).toEqual([7, 16, 20]));
});

describe('a layer that is the study area', () => {
  let layer;

  beforeEach(async () => {
    layer = await importFile('Parcels.kml', buildParcelKml());
    await setStudyArea(layer);
    await waitFor(() => result.current.studyArea.type);
  });

  it('gives its polygons', () => {
    expect(result.current.studyArea).toEqual({ type: 'MultiPolygon', coordinates: [[PARCEL_RING]] });
  });

  it('is marked for the map', async () => {
    await waitFor(() => expect(result.current.vectorLayers).toMatchObject([{ name: 'Parcels', isStudyArea: true }]));
  });

  it('stays the study area while it is hidden', async () => {
    result.current.toggleLayer(layer.id);

    await waitFor(() => expect(result.current.hiddenLayerIds).toEqual([layer.id]));
    expect(result.current).toMatchObject({ vectorLayers: [], studyArea: { type: 'MultiPolygon' } });
  });

  it('leaves no study area once it is deleted', async () => {
    await store.deleteRecord('mapLayer', layer.id);

    await waitFor(() => expect(result.current).toMatchObject({ studyArea: null, isPending: false }));
  });

  it('is pending once replaced by a layer whose file is not on the phone', async () => {
    await setStudyArea(await store.createRecord('mapLayer', { projectId: PROJECT_ID, name: 'Lease', kind: 'vector' }));

    await waitFor(() => expect(result.current).toMatchObject({ studyArea: null, isPending: true }));
  });
});

it('closes the ring of a drawn study area', async () => {
  await setStudyArea(await addFeature(store, { id: PROJECT_ID }, { coordinates: PARCEL_RING.slice(0, -1) }));

  await waitFor(() => expect(result.current.studyArea).toEqual({ type: 'Polygon', coordinates: [PARCEL_RING] }));
});
