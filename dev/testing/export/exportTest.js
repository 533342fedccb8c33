import { unzipSync } from 'fflate';
import { exportProject } from '../../../files/exportProject.js';
import { getExportDirectoryUri } from '../../../files/recordFiles.js';
import { PROJECT_CONTENT_IDS } from '../../../formats/export/contents.js';
import { TEST_LOGINS } from '../../testLogins.js';
import { addFinishedProject } from './finishedProject.js';
import { readFontArchive } from './pdfFiles.js';
import { addScenePhoto } from '../samplePhotos.js';
import { startTestServer } from '../startTestServer.js';
import { createTeam } from '../testPhone.js';

/**
 * Gives each test of the file a headless `phone` with the records of addFinishedProject.
 *
 * - `runExport(request?)`: the result of exportProject, with the file's `bytes` and, for a zip, its `files` by path.
 * - `addPhoto(parent, fields?)`: adds a small JPEG.
 * - `listExportedNames()`: the files in the export directory.
 *
 * @returns {object}
 */
export function setUpExportTest() {
  let server;

  const fixture = {
    async runExport(request) {
      const { services, store, ensureLocalFile } = fixture.phone;
      const context = { ...services, store, ensureLocalFile, fontArchive: readFontArchive() };
      const result = await exportProject(context, {
        projectId: fixture.project.id,
        contentIds: PROJECT_CONTENT_IDS,
        ...request,
      });
      const bytes = await services.fileSystem.readBytes(result.fileUri);
      return { ...result, bytes, files: result.mimeType === 'application/zip' ? unzipSync(bytes) : null };
    },

    addPhoto: (parent, fields) => addScenePhoto(fixture.phone, parent, { widthPx: 64, heightPx: 48, ...fields }),

    listExportedNames() {
      const { fileSystem } = fixture.phone.services;
      return fileSystem.listNames(getExportDirectoryUri(fileSystem));
    },
  };

  beforeEach(async () => {
    server = await startTestServer();
    fixture.team = createTeam(server.apiBaseUrl);
    fixture.phone = await fixture.team.addTeammate(TEST_LOGINS.lead);
    Object.assign(fixture, await addFinishedProject(fixture.phone.store));
  });

  afterEach(async () => {
    await fixture.team.close();
    await server.close();
  });

  return fixture;
}
