import { addPhoto } from '../../dev/testing/sampleRecords.js';
import { TEST_LOGINS } from '../../dev/testLogins.js';
import { getExportDirectoryUri } from '../../files/recordFiles.js';
import { interceptRoute, listRequests, PUSH, REFRESH, replyWithError } from '../../sync/__tests__/support/network.js';
import { getAnswers, setAnswers, setUpServer } from '../../sync/__tests__/support/team.js';

const { startPhone, startTeam } = setUpServer();

async function switchUser(phone, login) {
  await phone.client.signOut();
  await phone.client.signIn(login);
}

describe('signing out', () => {
  it('works offline and lasts across a restart', async () => {
    const phone = await startPhone(TEST_LOGINS.lead);
    phone.controls.network.setOnline(false);

    await phone.client.signOut();
    await phone.restartApp();

    expect(phone.session.status).toBe('signedOut');
  });

  it('removes the exports from the cache', async () => {
    const phone = await startPhone(TEST_LOGINS.lead);
    const { fileSystem } = phone.services;
    const exportUri = `${getExportDirectoryUri(fileSystem)}/report.zip`;
    await fileSystem.writeBytes(exportUri, new Uint8Array(1));

    await phone.client.signOut();

    expect(await fileSystem.exists(exportUri)).toBe(false);
  });

  it('asks the server to revoke the session', async () => {
    const phone = await startPhone(TEST_LOGINS.lead);

    await phone.client.signOut();

    expect(listRequests(phone, 'POST /auth/logout')).toMatchObject([{ body: { refreshToken: expect.any(String) } }]);
  });

  it('is not undone by a refresh that was in flight', async () => {
    const { lead, sheet } = await startTeam();
    await setAnswers(lead, sheet, { slope: 2 });
    interceptRoute(lead, PUSH, replyWithError(401));
    interceptRoute(lead, REFRESH, async (request, send) => {
      const response = await send();
      await lead.client.signOut();
      return response;
    });

    await lead.startSync();
    await lead.restartApp();

    expect(lead.session.status).toBe('signedOut');
  });
});

describe('two users of one phone', () => {
  it('do not see each other’s records, queue or files', async () => {
    const { lead: phone, sheet } = await startTeam();
    const photo = await addPhoto(phone, sheet);

    await switchUser(phone, TEST_LOGINS.outsider);

    expect(await phone.store.listProjectSummaries()).toEqual([]);
    expect(await phone.store.countUnsynced()).toBe(0);
    expect(await phone.services.fileSystem.exists(phone.store.getFileUri('photo', photo.id))).toBe(false);
  });

  it('each find their unsynced work at their next sign-in', async () => {
    const { lead: phone, sheet } = await startTeam();
    await setAnswers(phone, sheet, { slope: 2 });
    await switchUser(phone, TEST_LOGINS.outsider);

    await switchUser(phone, TEST_LOGINS.lead);

    expect(await getAnswers(phone, sheet)).toEqual({ slope: 2 });
  });

  it('never send with each other’s token', async () => {
    const phone = await startPhone(TEST_LOGINS.lead);
    const leadApi = phone.workspace.api;

    await switchUser(phone, TEST_LOGINS.outsider);

    await expect(leadApi.createDeletionRequest()).rejects.toMatchObject({ kind: 'signedOut' });
  });
});

describe('changing the password', () => {
  const newPassword = 'a longer passphrase';

  it('keeps this phone signed in and signs the others out', async () => {
    const phone = await startPhone(TEST_LOGINS.lead);
    const tablet = await startPhone(TEST_LOGINS.lead);

    await phone.workspace.api.changePassword({ currentPassword: TEST_LOGINS.lead.password, newPassword });
    await Promise.all([phone.startSync(), tablet.startSync()]);

    expect([phone.session.status, tablet.session.status]).toEqual(['signedIn', 'signedOut']);
  });

  it('says that the current password is wrong', async () => {
    const phone = await startPhone(TEST_LOGINS.lead);

    const change = phone.workspace.api.changePassword({ currentPassword: 'wrong-password', newPassword });

    await expect(change).rejects.toMatchObject({ userMessage: 'The current password is incorrect.' });
  });
});

it('lists a deletion request as pending once it is filed', async () => {
  const { workspace } = await startPhone(TEST_LOGINS.lead);

  await workspace.api.createDeletionRequest();

  expect(await workspace.api.listDeletionRequests()).toMatchObject({ deletionRequests: [{ status: 'pending' }] });
});
