import { gzipSync, strToU8 } from 'fflate';
import { addPhoto, JPEG_BYTES } from '../../dev/testing/sampleRecords.js';
import {
  dropReply,
  dropRequest,
  endReplyEarly,
  interceptRoute,
  listRequestRoutes,
  listRequests,
  PUSH,
  refuseItems,
  replyWithError,
  replyWithPortalPage,
  restoreNetwork,
  runInFlight,
  truncateReply,
  UPLOAD,
} from './support/network.js';
import { setAnswers, setUpServer, syncInOrder, waitForSync } from './support/team.js';
import { REQUEST_TIMEOUT_MS, setUpTimeouts } from './support/timeouts.js';

const { startTeam } = setUpServer();
const { timeOutRequest } = setUpTimeouts();

async function startWithPhoto(uploadHandler) {
  const team = await startTeam();
  const photo = await addPhoto(team.lead, team.sheet);
  if (uploadHandler) interceptRoute(team.lead, UPLOAD, uploadHandler, Infinity);
  return { ...team, photo };
}

/** Syncs, runs each retry that follows, and returns their delays in milliseconds. */
async function runRetries(phone) {
  const delaysMs = [];
  await phone.startSync();
  while (jest.getTimerCount() > 0) {
    const startTime = jest.now();
    jest.advanceTimersToNextTimer();
    delaysMs.push(jest.now() - startTime);
    await waitForSync(phone);
  }
  return delaysMs;
}

describe('uploading', () => {
  it('sends a file after its record, and stores its remoteKey', async () => {
    const { lead, photo } = await startWithPhoto();

    const result = await lead.startSync();

    expect(result.outcome).toBe('synced');
    expect(await lead.store.getRecord('photo', photo.id)).toMatchObject({ remoteKey: expect.any(String) });
  });

  it('defers the file of a record that was not accepted', async () => {
    const { lead } = await startWithPhoto();
    interceptRoute(lead, PUSH, refuseItems(422));

    await lead.startSync();

    expect(listRequests(lead, UPLOAD)).toEqual([]);
  });

  it('defers the file of a deleted photo until it is restored', async () => {
    const { lead, photo } = await startWithPhoto();
    await lead.store.deleteRecord('photo', photo.id);
    await lead.startSync();
    const countWhileDeleted = listRequests(lead, UPLOAD).length;

    await lead.store.restoreRecord('photo', photo.id);
    await lead.startSync();

    expect([countWhileDeleted, listRequests(lead, UPLOAD).length]).toEqual([0, 1]);
  });

  it('lets a waiting sync send its records between two files', async () => {
    const { lead, sheet } = await startWithPhoto();
    await addPhoto(lead, sheet);
    async function editAndRequestSync() {
      await setAnswers(lead, sheet, { slope: 2 });
      lead.startSync();
    }
    interceptRoute(lead, UPLOAD, runInFlight(editAndRequestSync));

    await lead.startSync();

    const routes = listRequestRoutes(lead).filter((route) => route.startsWith('POST'));
    expect(routes).toEqual([PUSH, UPLOAD, PUSH, UPLOAD]);
  });

  it('does not send a file again when the pull shows that it arrived', async () => {
    const { lead } = await startWithPhoto(dropReply);

    await runRetries(lead);

    expect(listRequests(lead, UPLOAD)).toHaveLength(1);
    expect(await lead.store.countUnsynced()).toBe(0);
  });

  it('lets an upload take longer than the timeout while it makes progress', async () => {
    const { lead } = await startWithPhoto();
    const { uploadFile } = lead.services;
    lead.services.uploadFile = (request) => {
      for (const bytesSent of [1, 2, 3]) {
        jest.advanceTimersByTime(REQUEST_TIMEOUT_MS - 1);
        request.onProgress({ bytesSent, totalBytes: JPEG_BYTES.length });
      }
      return uploadFile(request);
    };
    await lead.restartApp();

    expect(await lead.startSync()).toMatchObject({ outcome: 'synced' });
  });
});

describe('a failing upload', () => {
  it('is aborted after 20 seconds without progress', async () => {
    const { lead } = await startWithPhoto(timeOutRequest);

    await lead.startSync();

    expect(await lead.store.listUploads()).toMatchObject([
      { attempts: 1, lastError: expect.stringContaining('too long') },
    ]);
  });

  it('doubles the delay before each further attempt', async () => {
    const { lead } = await startWithPhoto(replyWithError(500));

    expect(await runRetries(lead)).toEqual([4000, 8000, 16_000, 32_000]);
  });

  it('becomes failed after 5 attempts, and still counts as unsynced', async () => {
    const { lead } = await startWithPhoto(replyWithError(500));

    await runRetries(lead);

    expect(await lead.store.listUploads()).toMatchObject([{ uploadState: 'failed', attempts: 5 }]);
    expect(await lead.store.countUnsynced()).toBe(1);
  });

  it('makes the outcome incomplete', async () => {
    const { lead } = await startWithPhoto(replyWithError(500));
    await runRetries(lead);

    expect(await lead.startSync()).toMatchObject({ outcome: 'incomplete', message: '1 file is not uploaded.' });
  });

  it('has its attempts reset by Retry', async () => {
    const { lead } = await startWithPhoto(replyWithError(500));
    await runRetries(lead);

    await lead.store.resetFailedUploads();

    expect(await lead.store.listUploads()).toMatchObject([{ uploadState: 'pending', attempts: 0 }]);
  });

  it('is sent by Retry although the record queue is empty', async () => {
    const { lead } = await startWithPhoto(replyWithError(500));
    await runRetries(lead);
    restoreNetwork(lead);

    await lead.store.resetFailedUploads();

    expect(await lead.startSync()).toMatchObject({ outcome: 'synced' });
  });

  it.each([
    ['goes offline', (phone) => phone.controls.network.setOnline(false)],
    ['leaves the app', (phone) => phone.controls.appState.setActive(false)],
  ])('counts no attempt when the user %s', async (description, interruptUpload) => {
    const { lead } = await startWithPhoto();
    interceptRoute(
      lead,
      UPLOAD,
      runInFlight(() => interruptUpload(lead), dropRequest),
    );

    await runRetries(lead);

    expect(await lead.store.listUploads()).toMatchObject([{ uploadState: 'pending', attempts: 0 }]);
  });

  it('counts no attempt of the other files when the link is down', async () => {
    const { lead, sheet } = await startWithPhoto(dropRequest);
    await addPhoto(lead, sheet);

    await lead.startSync();

    expect(await lead.store.listUploads()).toMatchObject([{ attempts: 0 }, { attempts: 1 }]);
  });

  it('fails at once when the server refuses the file, and does not block the next', async () => {
    const { lead, sheet } = await startTeam();
    const damagedPhoto = await addPhoto(lead, sheet, strToU8('not a JPEG'));
    await addPhoto(lead, sheet);

    await lead.startSync();

    expect(await lead.store.listUploads()).toMatchObject([{ id: damagedPhoto.id, uploadState: 'failed', attempts: 1 }]);
  });

  it('says so when the file is missing', async () => {
    const { lead, photo } = await startWithPhoto();
    await lead.services.fileSystem.remove(lead.store.getFileUri('photo', photo.id));

    await lead.startSync();

    expect(await lead.store.listUploads()).toMatchObject([{ lastError: 'The file is no longer on this phone.' }]);
  });
});

describe('downloading', () => {
  async function sharePhoto(uploadHandler) {
    const { lead, consultant, photo } = await startWithPhoto(uploadHandler);
    await syncInOrder(lead, consultant);
    const record = await consultant.store.getRecord('photo', photo.id);
    const openPhoto = () => consultant.workspace.ensureLocalFile('photo', record);
    return { consultant, openPhoto, route: `GET /photos/${photo.id}` };
  }

  it('gives a teammate the bytes of a photo', async () => {
    const { consultant, openPhoto } = await sharePhoto();

    expect(await consultant.services.fileSystem.readBytes(await openPhoto())).toEqual(JPEG_BYTES);
  });

  it('gives a teammate the bytes of a map layer', async () => {
    const { lead, consultant, project } = await startTeam();
    const id = lead.services.createId();
    const bytes = gzipSync(strToU8('{"type":"FeatureCollection","features":[]}'));
    await lead.services.fileSystem.writeBytes(lead.store.getFileUri('mapLayer', id), bytes);
    await lead.store.createRecord('mapLayer', { id, projectId: project.id, name: 'Parcels', kind: 'vector' });
    await syncInOrder(lead, consultant);

    const fileUri = await consultant.workspace.ensureLocalFile(
      'mapLayer',
      await consultant.store.getRecord('mapLayer', id),
    );

    expect(await consultant.services.fileSystem.readBytes(fileUri)).toEqual(bytes);
  });

  it('downloads nothing until the photo is opened', async () => {
    const { consultant, route } = await sharePhoto();

    expect(listRequests(consultant, route)).toEqual([]);
  });

  it('downloads once for concurrent and later calls', async () => {
    const { consultant, openPhoto, route } = await sharePhoto();

    await Promise.all([openPhoto(), openPhoto()]);
    await openPhoto();

    expect(listRequests(consultant, route)).toHaveLength(1);
  });

  it.each([
    ['a captive portal’s page', replyWithPortalPage(200)],
    ['a reply that is cut off', truncateReply],
    ['a reply that is shorter than its Content-Length', endReplyEarly],
  ])('keeps no file from %s', async (description, handler) => {
    const { consultant, openPhoto, route } = await sharePhoto();
    interceptRoute(consultant, route, handler);

    await expect(openPhoto()).rejects.toHaveProperty('userMessage');

    expect(consultant.controls.fileSystem.listFileUris('file:///')).toEqual([]);
  });

  it('says that a teammate has not uploaded the file yet', async () => {
    const { openPhoto } = await sharePhoto(dropRequest);

    await expect(openPhoto()).rejects.toMatchObject({ userMessage: expect.stringContaining('has not uploaded') });
  });
});
