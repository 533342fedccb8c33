import { screen, waitFor } from '@testing-library/react-native';
import { unzipSync } from 'fflate';
import { addFinishedProject } from '../../../dev/testing/export/finishedProject.js';
import { addDatasheet, addPhoto, addProject, addSamplePoint } from '../../../dev/testing/sampleRecords.js';
import { pressControl, setUpScreenTest } from '../../../dev/testing/screenTest.js';

const app = setUpScreenTest();

async function openExport(addRecords) {
  await app.seed(async (store, services) => {
    const records = await addFinishedProject(store);
    await addRecords?.({ store, services, ...records });
  });
  await app.signIn();
  await pressControl(/Cedar Run Solar/);
  await pressControl('Project menu');
  await pressControl('Export project');
}

const waitForSharedFiles = (count) => waitFor(() => expect(app.phone.sharedFiles).toHaveLength(count));

it('shares the chosen contents', async () => {
  await openExport();
  await screen.findByText('Nothing is missing or unfinished.');

  for (const label of ['Data sheets', 'Tables', 'GIS files']) await pressControl(label, 'checkbox');
  await pressControl('Export zip');

  await waitForSharedFiles(1);
  expect(Object.keys(unzipSync(app.phone.sharedFiles[0].bytes))).toEqual([
    'Cedar Run Solar - Site map.pdf',
    'Export notes.txt',
  ]);
});

describe('a selected sheet', () => {
  beforeEach(async () => {
    await openExport();

    await pressControl('Selected sheets', 'radio');
    await pressControl('SP-2 Corps sheet', 'checkbox');
    await pressControl('Use 1 sheet');
    await pressControl('Export PDF');
  });

  it('is shared as one PDF', async () => {
    await waitForSharedFiles(1);
    expect(app.phone.sharedFiles[0]).toMatchObject({
      name: 'SP-2 Corps sheet - Cedar Run Solar.pdf',
      mimeType: 'application/pdf',
    });
  });

  it('is shared again on request', async () => {
    await pressControl('Share again');

    await waitForSharedFiles(2);
    const [firstFile, secondFile] = app.phone.sharedFiles;
    expect(secondFile).toEqual(firstFile);
  });
});

it("exports one sheet from the form's menu", async () => {
  await app.seed(async (store) => addDatasheet(store, await addSamplePoint(store, await addProject(store))));
  await app.signIn();

  for (const name of [/Cedar Run Solar/, /SP-1/, 'More actions', 'Export', 'Export PDF']) await pressControl(name);

  await waitForSharedFiles(1);
  expect(app.phone.sharedFiles[0].name).toBe('SP-1 Corps sheet - Cedar Run Solar.pdf');
});

it('opens a draft from the list of unfinished work', async () => {
  await openExport(async ({ store, project }) =>
    addDatasheet(store, await addSamplePoint(store, project, { label: 'SP-9' })),
  );

  await pressControl('Drafts: 1');
  await pressControl(/SP-9 Corps sheet/);

  expect(await screen.findByRole('button', { name: 'Mark complete' })).toBeOnTheScreen();
});

it("downloads a teammate's photos", async () => {
  await openExport((phone) => addPhoto(phone, phone.features[0]));
  await screen.findByText('Photos not on this phone');

  await pressControl('Download photos');

  expect(await screen.findByText('Nothing is missing or unfinished.')).toBeOnTheScreen();
});

it('says what a finished export lacks', async () => {
  await openExport((phone) => addPhoto(phone, phone.features[0]));
  app.phone.controls.network.setOnline(false);

  await pressControl('Export zip');

  expect(await screen.findByText('Your export is ready, but parts are missing.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Photos not on this phone: 1' })).toBeOnTheScreen();
});

it('says that the phone is full', async () => {
  await openExport();
  app.phone.controls.fileSystem.setDiskFull(true);

  await pressControl('Export zip');

  expect(await screen.findByText(/^No file was made. This phone is out of storage/)).toBeOnTheScreen();
});

it('returns to the options after Cancel, and shares nothing', async () => {
  const { fileSystem } = app.phone.services;
  const { openWriter } = fileSystem;
  fileSystem.openWriter = async (uri) => {
    await pressControl('Cancel');
    return openWriter(uri);
  };
  await openExport();

  await pressControl('Export zip');
  await screen.findByText('Export canceled.');

  expect(await screen.findByRole('button', { name: 'Export zip' })).toBeOnTheScreen();
  expect(app.phone.sharedFiles).toEqual([]);
});
