import { screen, waitFor } from '@testing-library/react-native';
import { createWetlandAnswers } from '../../../dev/sampleAnswers.js';
import { navigateToSheet, openSheet } from '../../../dev/testing/formTest.js';
import { findTile, openSheetCamera, PICTURE_SIZE, takePhoto } from '../../../dev/testing/photoTest.js';
import { addFeature, addProject, addSamplePoint } from '../../../dev/testing/sampleRecords.js';
import { enterText, pressControl, setUpScreenTest } from '../../../dev/testing/screenTest.js';
import { TEST_LOGINS } from '../../../dev/testLogins.js';

const app = setUpScreenTest();

beforeEach(() => app.phone.controls.camera.setSize(PICTURE_SIZE));

async function openSheetOffline(fields) {
  await openSheet(app, fields);
  app.phone.controls.network.setOnline(false);
}

describe('taking photos', () => {
  it('takes several in a row, each with its own caption', async () => {
    await openSheetOffline();
    await openSheetCamera();

    await pressControl('Soil profile', 'radio');
    await takePhoto(1);
    await pressControl('Type a caption');
    await enterText('Caption', 'Seep at the toe of slope');
    await pressControl('Save');
    await screen.findByText('Next photo: Seep at the toe of slope');
    await takePhoto(2);
    await takePhoto(3);
    await pressControl('Done');

    expect(await findTile('Soil profile', 'Not uploaded')).toBeOnTheScreen();
    expect(await findTile('Seep at the toe of slope', 'Not uploaded')).toBeOnTheScreen();
    expect(await findTile('No caption', 'Not uploaded')).toBeOnTheScreen();
  });

  it("opens a photo taken offline on a second member's phone, with its position and bearing", async () => {
    await openSheetOffline();
    app.phone.controls.phoneLocation.setHeading(182);
    await openSheetCamera();
    await screen.findByText('S 182°');
    await pressControl('Facing south', 'radio');
    await takePhoto();
    await pressControl('Done');
    app.phone.controls.network.setOnline(true);
    await findTile('Facing south', 'Uploaded');

    app.switchToNewPhone();
    await app.signIn(TEST_LOGINS.consultant);
    await navigateToSheet();
    await pressControl('Photos', 'tab');
    await pressControl('Photo: Facing south, Uploaded');

    const image = await screen.findByRole('img', { name: 'Facing south' });
    expect(image.props.source.uri).toMatch(/^data:image\/jpeg/);
    expect(screen.getByText(/^42\.6526.*73\.9107.* · S 182° true$/)).toBeOnTheScreen();
  });

  it('adds a photo to a locked sheet, and the server accepts it', async () => {
    await openSheetOffline({ answers: createWetlandAnswers(), status: 'complete' });
    await screen.findByText(/complete, synced and locked/);
    await openSheetCamera();

    await takePhoto();
    await pressControl('Done');
    app.phone.controls.network.setOnline(true);

    expect(await findTile('No caption', 'Uploaded')).toBeOnTheScreen();
  });

  it('saves a photo without a position when location is denied', async () => {
    app.phone.controls.phoneLocation.setPermission('denied');
    await openSheetOffline();
    await openSheetCamera();

    await takePhoto();
    await pressControl('Review 1 photo');

    expect(await screen.findByText('No position · No bearing')).toBeOnTheScreen();
  });

  it.each([
    ['an observation point', /SP-1/, 'Inlet'],
    ['a feature', /Wetland A/, 'Boundary flag'],
  ])('attaches a photo to %s', async (_parentType, rowName, caption) => {
    await app.seed(async (store) => {
      const project = await addProject(store);
      await addSamplePoint(store, project, { observationType: 'culvert' });
      await addFeature(store, project);
    });
    await app.signIn();
    app.phone.controls.network.setOnline(false);
    await pressControl(/Cedar Run Solar/);
    await pressControl('List', 'tab');
    await pressControl(rowName);

    await pressControl('Take photos');
    await pressControl(caption, 'radio');
    await takePhoto();
    await pressControl('Done');

    expect(await findTile(caption, 'Not uploaded')).toBeOnTheScreen();
  });
});

describe('faults', () => {
  it('keeps the draft and each saved photo when the app dies while the camera is open', async () => {
    await openSheetOffline();
    await enterText('Landform', 'Toe of slope');
    await openSheetCamera();
    await takePhoto();
    await screen.findByTestId('thumbnail');
    const move = jest.spyOn(app.phone.services.fileSystem, 'move').mockReturnValue(new Promise(() => {}));
    await pressControl('Take photo');
    await waitFor(() => expect(move).toHaveBeenCalled());

    await app.launch();
    move.mockRestore();
    await navigateToSheet();

    expect(screen.getByLabelText('Landform')).toHaveDisplayValue('Toe of slope');
    await pressControl('Photos', 'tab');
    await pressControl('Photo: No caption, Not uploaded');
    expect(await screen.findByRole('img', { name: 'Photo with no caption' })).toBeOnTheScreen();
    expect(screen.getByText('Photo 1 of 1')).toBeOnTheScreen();
  });

  it('offers the settings after the permission is refused', async () => {
    app.phone.controls.camera.setPermission('undetermined', 'denied');
    await openSheetOffline();
    await openSheetCamera();

    await pressControl('Open settings');

    expect(app.phone.controls.camera.callCounts.openSettings).toBe(1);
  });

  it('starts the camera when the user returns with the permission', async () => {
    const { camera, appState } = app.phone.controls;
    camera.setPermission('denied');
    await openSheetOffline();
    await openSheetCamera();
    await screen.findByRole('button', { name: 'Open settings' });

    appState.setActive(false);
    camera.setPermission('granted');
    appState.setActive(true);

    expect(await screen.findByRole('button', { name: 'Take photo', disabled: false })).toBeOnTheScreen();
  });

  it('starts a failed camera again', async () => {
    app.phone.controls.camera.setAvailable(false);
    await openSheetOffline();
    await openSheetCamera();
    await screen.findByText(/^The camera is not available/);

    app.phone.controls.camera.setAvailable(true);
    await pressControl('Try again');

    expect(await screen.findByRole('button', { name: 'Take photo', disabled: false })).toBeOnTheScreen();
  });

  it('reports a full disk and keeps the answers', async () => {
    await openSheetOffline();
    await enterText('Landform', 'Toe of slope');
    await openSheetCamera();
    app.phone.controls.fileSystem.setDiskFull(true);

    await pressControl('Take photo');

    expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
    await pressControl('Done');
    await pressControl('Site', 'tab');
    expect(await screen.findByLabelText('Landform')).toHaveDisplayValue('Toe of slope');
  });
});

describe('after a failed save', () => {
  beforeEach(async () => {
    await openSheetOffline();
    await openSheetCamera();
    jest.spyOn(app.phone.services.fileSystem, 'move').mockRejectedValueOnce(new Error('ENOSPC'));
    await pressControl('Vegetation', 'radio');
    await pressControl('Take photo');
    await screen.findByRole('button', { name: 'Retry' });
  });

  it('asks before the shutter replaces the capture, and Retry saves the kept one', async () => {
    await pressControl('Soil profile', 'radio');
    await pressControl('Take photo');

    await pressControl('Keep photo');
    await pressControl('Retry');

    await screen.findByRole('button', { name: 'Review 1 photo' });
    await pressControl('Done');
    expect(await findTile('Vegetation', 'Not uploaded')).toBeOnTheScreen();
  });

  it('takes a new photo once the capture is discarded', async () => {
    await pressControl('Soil profile', 'radio');
    await pressControl('Take photo');

    await pressControl('Discard photo');
    await waitFor(() => expect(screen.queryByText(/^The last photo is not saved/)).not.toBeOnTheScreen());
    await takePhoto();

    await pressControl('Done');
    expect(await findTile('Soil profile', 'Not uploaded')).toBeOnTheScreen();
  });
});
