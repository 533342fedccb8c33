import { NavigationContext } from '@react-navigation/native';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, cleanupAsync, renderHookAsync, waitFor } from '@testing-library/react-native';
import { EventEmitter } from 'node:events';
import { addDatasheet, addPhoto, addProject, addSamplePoint, JPEG_BYTES } from '../../dev/testing/sampleRecords.js';
import { startTestServer } from '../../dev/testing/startTestServer.js';
import { createTeam, createTestPhone } from '../../dev/testing/testPhone.js';
import { TEST_LOGINS } from '../../dev/testLogins.js';
import { createClient } from '../../sync/client.js';
import { useFileTransfers, useRecordFile } from '../useRecordFile.js';
import { useRecord, useRecords, useSamplePointSummaries } from '../useRecords.js';
import { ServicesContext } from '../useServices.js';
import { SessionProvider, useSession, useWorkspace } from '../useSession.js';
import { useUnsyncedCount } from '../useSync.js';

let server;
let team;
let phone;
let site;

beforeEach(async () => {
  // The database and the server reply on their own schedule, outside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  server = await startTestServer();
  team = createTeam(server.apiBaseUrl);
  site = await team.seed(async (store, services) => {
    const project = await addProject(store);
    const point = await addSamplePoint(store, project);
    const sheet = await addDatasheet(store, point);
    return { project, point, sheet, photo: await addPhoto({ store, services }, sheet) };
  });

  phone = createTestPhone(server.apiBaseUrl);
  const client = createClient(phone.services);
  await client.signIn(TEST_LOGINS.consultant);
  await client.state.getState().workspace.engine.startSync();
  await client.stop();
});

afterEach(async () => {
  await cleanupAsync();
  await team.close();
  await server.close();
  phone.removeStorage();
});

function createFakeNavigation() {
  const emitter = new EventEmitter();
  let isFocused = true;

  return {
    isFocused: () => isFocused,
    addListener(eventName, listener) {
      emitter.on(eventName, listener);
      return () => emitter.off(eventName, listener);
    },
    setFocused(value) {
      isFocused = value;
      emitter.emit(value ? 'focus' : 'blur');
    },
  };
}

function SignedInContent({ children }) {
  return useSession().status === 'signedIn' ? children : null;
}

/** Renders `useHook` on a screen of the signed-in phone, and waits for its first reads. */
async function renderOnScreen(useHook) {
  const navigation = createFakeNavigation();
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: 0 } } });
  const wrapper = ({ children }) => (
    <ServicesContext value={phone.services}>
      <QueryClientProvider client={queryClient}>
        <SessionProvider>
          <NavigationContext value={navigation}>
            <SignedInContent>{children}</SignedInContent>
          </NavigationContext>
        </SessionProvider>
      </QueryClientProvider>
    </ServicesContext>
  );

  const { result } = await renderHookAsync(() => ({ value: useHook(), workspace: useWorkspace() }), { wrapper });
  await waitFor(() => expect(result.current).not.toBeNull());
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  const setFocused = (isFocused) => act(async () => navigation.setFocused(isFocused));
  return { ...result.current.workspace, setFocused, getValue: () => result.current.value };
}

const usePointLabel = () => useRecords('samplePoint', { projectId: site.project.id }).data?.[0].label;

it('refreshes a list after a write', async () => {
  const { store, getValue } = await renderOnScreen(usePointLabel);

  await store.updateRecord('samplePoint', site.point.id, { label: 'SP-9' });

  await waitFor(() => expect(getValue()).toBe('SP-9'));
});

it('refreshes a record after a pull', async () => {
  const { engine, getValue } = await renderOnScreen(() => useRecord('samplePoint', site.point.id).data?.label);
  await team.seed((store) => store.updateRecord('samplePoint', site.point.id, { label: 'SP-9' }));

  await engine.startSync();

  await waitFor(() => expect(getValue()).toBe('SP-9'));
});

it('does not read the point list again for a keystroke on a sheet', async () => {
  const { store } = await renderOnScreen(() => useSamplePointSummaries(site.project.id).data);
  const listSummaries = jest.spyOn(store, 'listSamplePointSummaries');

  await store.updateRecord('datasheet', site.sheet.id, { 'answers.landform': 'S' });

  expect(listSummaries).not.toHaveBeenCalled();
});

it('reads a hidden screen’s list once, when the screen is shown again', async () => {
  const { store, setFocused, getValue } = await renderOnScreen(usePointLabel);
  const listRecords = jest.spyOn(store, 'listRecords');
  await setFocused(false);
  for (const label of ['S', 'SP', 'SP-9']) await store.updateRecord('samplePoint', site.point.id, { label });

  await setFocused(true);

  await waitFor(() => expect(getValue()).toBe('SP-9'));
  expect(listRecords).toHaveBeenCalledTimes(1);
});

it('counts an edit as unsynced', async () => {
  phone.controls.network.setOnline(false);
  const { store, getValue } = await renderOnScreen(() => useUnsyncedCount(site.project.id));

  await store.updateRecord('samplePoint', site.point.id, { label: 'SP-9' });

  await waitFor(() => expect(getValue()).toBe(1));
});

it('shows a refused upload as failed until Retry sends it', async () => {
  Object.assign(server.switches, { pathPrefix: '/photos', refusalStatus: 415 });
  const { store, engine, getValue } = await renderOnScreen(useFileTransfers);
  const photo = await addPhoto({ store, services: phone.services }, site.sheet);
  await engine.startSync();
  await waitFor(() => expect(getValue().getUploadState(photo)).toBe('failed'));
  server.switches.reset();

  await getValue().retryUploads();

  expect(getValue().getUploadState(await store.getRecord('photo', photo.id))).toBe('uploaded');
});

it('downloads a teammate’s photo when it is shown', async () => {
  const { getValue } = await renderOnScreen(() => useRecordFile('photo', { ...site.photo, remoteKey: 'key' }).data);

  await waitFor(() => expect(getValue()).toBeDefined());

  expect(await phone.services.fileSystem.readBytes(getValue())).toEqual(JPEG_BYTES);
});
