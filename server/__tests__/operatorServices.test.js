import { randomUUID } from 'node:crypto';
import { ERASED_DISPLAY_NAME, listPendingDeletions, processDeletion } from '../services/deletionRequests.js';
import { transferProject } from '../services/members.js';
import { disableUser, enableUser, resetPassword } from '../services/users.js';
import { buildEdit, buildPhoto, buildPoint, buildSheet, JPEG_BYTES } from './support/items.js';
import { PASSWORD, setUpApi, STORE_TYPES } from './support/testApi.js';

describe.each(STORE_TYPES)('operator services on the %s store', (storeType) => {
  const api = setUpApi(storeType);
  let context, lead, member, projectId;

  const canLogIn = async (email, password) => Boolean((await api.logIn(email, password)).accessToken);
  const getProjectsStatus = async (client) => (await client.request('GET', '/projects')).status;

  beforeEach(async () => {
    context = api.server.context;
    ({ lead, member, projectId } = await api.createTeam());
  });

  it('refuses a second account for an email in another case', async () => {
    const account = { email: lead.user.email.toUpperCase(), password: PASSWORD, displayName: 'Copy' };

    await expect(api.server.createUser(account)).rejects.toMatchObject({ code: 'email_taken' });
  });

  describe('a disabled user', () => {
    beforeEach(() => disableUser(context, member.user.email));

    it('loses every session', async () => {
      expect(await getProjectsStatus(member)).toBe(401);
    });

    it('cannot sign in', async () => {
      expect(await canLogIn(member.user.email)).toBe(false);
    });

    it('can sign in once enabled', async () => {
      await enableUser(context, member.user.email);

      expect(await canLogIn(member.user.email)).toBe(true);
    });

    it('cannot become a lead', async () => {
      await expect(transferProject(context, { projectId, email: member.user.email })).rejects.toThrow(
        'No active account',
      );
    });
  });

  describe('a password reset', () => {
    beforeEach(() => resetPassword(context, { email: member.user.email, password: 'new password' }));

    it('replaces the password', async () => {
      expect(await canLogIn(member.user.email, PASSWORD)).toBe(false);
      expect(await canLogIn(member.user.email, 'new password')).toBe(true);
    });

    it('revokes every session', async () => {
      expect(await getProjectsStatus(member)).toBe(401);
    });
  });

  describe('a project transfer', () => {
    it('adds the new lead and keeps the former one as a member', async () => {
      const { user } = await api.signUp();

      await transferProject(context, { projectId, email: user.email });

      const memberIds = [lead.user.id, member.user.id, user.id];
      expect(await lead.listProjects()).toMatchObject([{ ownerId: user.id, memberIds }]);
    });

    it('names an unknown projectId', async () => {
      await expect(transferProject(context, { projectId: randomUUID(), email: lead.user.email })).rejects.toThrow(
        'projectId',
      );
    });
  });

  describe("processing the lead's deletion request", () => {
    async function eraseUser(client) {
      await client.request('POST', '/deletion-requests');
      for (const pendingDeletion of await listPendingDeletions(context)) {
        await processDeletion(context, pendingDeletion);
      }
    }

    async function uploadPhoto(photoProjectId) {
      const point = buildPoint(photoProjectId);
      const photo = buildPhoto(point);
      await lead.pushItems([point, buildSheet(point), photo]);
      const { body } = await lead.request('POST', `/photos?id=${photo.entityId}`, JPEG_BYTES);
      return { id: photo.entityId, remoteKey: body.remoteKey };
    }

    it('erases the email, the name and the credentials', async () => {
      await eraseUser(lead);

      const expected = { email: null, displayName: ERASED_DISPLAY_NAME, passwordHash: null };
      expect(await context.store.listUsers([lead.user.id])).toMatchObject([expected]);
      expect(await getProjectsStatus(lead)).toBe(401);
    });

    it('marks the request done', async () => {
      await eraseUser(lead);

      expect(await context.store.listDeletionRequests({ userId: lead.user.id })).toMatchObject([{ status: 'done' }]);
    });

    it('erases the projects, records and files that only they belong to', async () => {
      const ownProjectId = await api.createProject(lead);
      const photo = await uploadPhoto(ownProjectId);

      await eraseUser(lead);

      expect(await context.store.listProjects([ownProjectId])).toEqual([]);
      expect(await context.store.listEntries('photo', [photo.id])).toEqual([]);
      expect(await context.fileStorage.openFile(photo.remoteKey)).toBeNull();
    });

    it('keeps their work in a shared project', async () => {
      const photo = await uploadPhoto(projectId);

      await eraseUser(lead);

      expect((await member.request('GET', `/photos/${photo.id}`)).body).toEqual(JPEG_BYTES);
    });

    it('gives a shared project to its longest-standing member who can sign in', async () => {
      const [secondMember, thirdMember] = [await api.signUp(), await api.signUp()];
      await lead.addMember(projectId, secondMember.user.email);
      await lead.addMember(projectId, thirdMember.user.email);
      await disableUser(context, member.user.email);

      await eraseUser(lead);

      const memberIds = [member.user.id, secondMember.user.id, thirdMember.user.id];
      expect(await thirdMember.listProjects()).toMatchObject([{ ownerId: secondMember.user.id, memberIds }]);
    });

    it("replaces their name in the conflicts on teammates' phones, also in a project that they had left", async () => {
      const point = buildPoint(projectId);
      const sheet = buildSheet(point);
      await member.pushItems([point, sheet]);
      await lead.pushItem(buildEdit(sheet, { 'answers.slope': 2 }, { baseVersion: 0 }));
      await transferProject(context, { projectId, email: member.user.email });
      await member.removeMember(projectId, lead.user.email);
      const { nextCursor } = await member.pullPage({ projectId });

      await eraseUser(lead);

      const { changes } = await member.pullPage({ projectId, ...nextCursor });
      const { record } = changes.find((change) => change.entity === 'conflict');
      expect([record.serverCopy.authorName, record.incomingCopy.authorName]).toEqual(['Member', ERASED_DISPLAY_NAME]);
    });
  });
});
