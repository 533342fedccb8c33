import { screen, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { navigateToSheet, openSheet } from '../../../dev/testing/formTest.js';
import { makePausable } from '../../../dev/testing/pausableMethod.js';
import { findTile, openSheetCamera, PICTURE_SIZE, takePhoto } from '../../../dev/testing/photoTest.js';
import { addScenePhoto } from '../../../dev/testing/samplePhotos.js';
import { addDatasheet, addProject, addSamplePoint } from '../../../dev/testing/sampleRecords.js';
import { enterText, pressControl, setUpScreenTest } from '../../../dev/testing/screenTest.js';

const app = setUpScreenTest();

function refusePhotoRequests() {
  Object.assign(app.server.switches, { refusalStatus: 500, pathPrefix: '/photos' });
}

function seedPhotos(photoCount) {
  return app.seed(async (store, services) => {
    const datasheet = await addDatasheet(store, await addSamplePoint(store, await addProject(store)));
    for (const index of range(photoCount)) {
      const takenAt = new Date(Date.UTC(2026, 9, 6, 14, index)).toISOString();
      await addScenePhoto({ store, services }, datasheet, { ...PICTURE_SIZE, takenAt, caption: `View ${index + 1}` });
    }
    return datasheet;
  });
}

async function openPhotosTab() {
  await navigateToSheet();
  await pressControl('Photos', 'tab');
}

async function openFirstPhoto(photoCount) {
  await seedPhotos(photoCount);
  await app.signIn();
  await openPhotosTab();
  await pressControl(/^Photo: View 1,/);
}

async function openProjectPhotos() {
  await pressControl(/Cedar Run Solar/);
  await pressControl('Project menu');
  await pressControl('Photos');
}

describe('the viewer', () => {
  it('moves to the next photo', async () => {
    await openFirstPhoto(2);

    await pressControl('Next photo');

    expect(await screen.findByText('Photo 2 of 2')).toBeOnTheScreen();
    expect(screen.getByText('Oct 6, 2026, 10:01 AM')).toBeOnTheScreen();
  });

  it('saves an edited caption', async () => {
    await openFirstPhoto(1);

    await pressControl('Type a caption');
    await enterText('Caption', ' Gleyed matrix at 14 in ');
    await pressControl('Save');
    await screen.findByText('Gleyed matrix at 14 in');
    await pressControl('Back');

    expect(await findTile('Gleyed matrix at 14 in', 'Uploaded')).toBeOnTheScreen();
  });

  it('restores a typed caption that a preset replaced', async () => {
    await openFirstPhoto(1);
    await pressControl('Hydrology', 'radio');
    await screen.findByRole('img', { name: 'Hydrology' });

    await pressControl('Undo');

    expect(await screen.findByRole('img', { name: 'View 1' })).toBeOnTheScreen();
  });

  it('shows the next photo after a delete', async () => {
    await openFirstPhoto(3);
    await pressControl('Next photo');

    await pressControl('Delete photo');

    expect(await screen.findByText('Photo 2 of 2')).toBeOnTheScreen();
    expect(screen.getByText('View 3')).toBeOnTheScreen();
  });

  it('restores a deleted photo with Undo', async () => {
    await openFirstPhoto(1);
    await pressControl('Delete photo');
    await screen.findByText(/^No photos yet/);

    await pressControl('Undo');

    expect(await findTile('View 1', 'Uploaded')).toBeOnTheScreen();
  });

  it('says that a teammate has not uploaded a photo', async () => {
    refusePhotoRequests();

    await openFirstPhoto(1);

    expect(await screen.findByText(/has not uploaded it yet/)).toBeOnTheScreen();
  });
});

describe('the grid', () => {
  describe('with 13 photos', () => {
    beforeEach(async () => {
      await seedPhotos(13);
      await app.signIn();
      await openPhotosTab();
    });

    it('shows 12 tiles', async () => {
      expect(await screen.findAllByRole('button', { name: /^Photo: / })).toHaveLength(12);
    });

    it('links to a list that has the oldest', async () => {
      await pressControl('Show all 13 photos');

      expect(await findTile('View 1', 'Uploaded')).toBeOnTheScreen();
    });
  });

  it("loads a teammate's photo when the network returns", async () => {
    await seedPhotos(1);
    await app.signIn();
    app.phone.controls.network.setOnline(false);
    await openPhotosTab();
    await screen.findByText('Not downloaded');

    app.phone.controls.network.setOnline(true);

    expect(await screen.findByTestId('thumbnail')).toBeOnTheScreen();
  });

  it('fails an upload after five attempts, and sends it on Retry although no record is queued', async () => {
    const uploadFile = jest.spyOn(app.phone.services, 'uploadFile');
    app.phone.controls.camera.setSize(PICTURE_SIZE);
    refusePhotoRequests();
    await openSheet(app);
    await openSheetCamera();
    await takePhoto();
    await pressControl('Done');
    // Each press makes one attempt. The backoff timer can also make one, so the loop counts attempts, not presses.
    while (uploadFile.mock.calls.length < 5) {
      const attemptCount = uploadFile.mock.calls.length;
      await pressControl('Upload');
      await waitFor(() => expect(uploadFile.mock.calls.length).toBeGreaterThan(attemptCount));
    }
    await findTile('No caption', 'Upload failed');
    app.server.switches.reset();

    await pressControl('Retry');

    expect(await findTile('No caption', 'Uploaded')).toBeOnTheScreen();
    expect(uploadFile).toHaveBeenCalledTimes(6);
  });
});

describe('Download photos', () => {
  async function openUndownloadedPhotos() {
    await seedPhotos(3);
    refusePhotoRequests();
    await app.signIn();
    await openProjectPhotos();
    await waitFor(() => expect(screen.getAllByText('Not downloaded')).toHaveLength(3));
  }

  it("makes a project's photos available offline", async () => {
    await openUndownloadedPhotos();
    app.server.switches.reset();

    await pressControl('Download photos');

    await screen.findByText('All these photos are available offline.');
    app.phone.controls.network.setOnline(false);
    await pressControl(/^Photo: View 3,/);
    expect(await screen.findByRole('img', { name: 'View 3' })).toBeOnTheScreen();
  });

  it('keeps the photo that was downloading at Cancel', async () => {
    const requests = makePausable(app.phone.services, 'fetch');
    await openUndownloadedPhotos();
    app.server.switches.reset();
    requests.pause();
    await pressControl('Download photos');
    await waitFor(() => expect(requests.countPendingCalls()).toBe(1));

    await pressControl('Cancel');
    await screen.findByRole('button', { name: 'Download photos' });
    // Only the pending request completes. The grid would otherwise download the other photos for its thumbnails.
    requests.resume();
    requests.pause();

    expect(await screen.findByText('2 photos are not available offline.')).toBeOnTheScreen();
    requests.resume();
  });

  it('says why a download failed', async () => {
    await openUndownloadedPhotos();

    await pressControl('Download photos');

    expect(await screen.findByText(/^The server has a problem/)).toBeOnTheScreen();
  });
});
