import { randomUUID } from 'node:crypto';
import { buildDelete, buildProject, getProjectTarget } from './support/items.js';
import { setUpApi, STORE_TYPES } from './support/testApi.js';

describe.each(STORE_TYPES)('projects on the %s store', (storeType) => {
  const api = setUpApi(storeType);
  let lead, member, outsider, projectId;

  beforeEach(async () => {
    ({ lead, member, projectId } = await api.createTeam());
    outsider = await api.signUp();
  });

  describe('POST /projects', () => {
    it('makes its creator the lead', async () => {
      const project = buildProject();

      const response = await outsider.request('POST', '/projects', { ...project, ownerId: lead.user.id });

      const expected = { ...project, ownerId: outsider.user.id, memberIds: [outsider.user.id], version: 1 };
      expect(response).toMatchObject({ status: 201, body: { project: expected } });
    });

    it('changes nothing when its creator repeats it', async () => {
      const [project] = await lead.listProjects();

      const response = await lead.request('POST', '/projects', buildProject({ id: projectId, name: 'Repeated' }));

      expect(response).toMatchObject({ status: 200, body: { project } });
    });

    it('creates one project when its retries race each other', async () => {
      const project = buildProject();

      const responses = await Promise.all(
        [project, project].map((body) => outsider.request('POST', '/projects', body)),
      );

      expect(responses.map((response) => response.status).sort()).toEqual([200, 201]);
    });
  });

  describe('GET /projects', () => {
    it('lists members in join order', async () => {
      const [project] = await member.listProjects();

      const expected = [lead, member].map(({ user: { id, email, displayName } }) => ({ id, email, displayName }));
      expect(project.members).toEqual(expected);
    });

    it("omits other users' projects", async () => {
      expect(await outsider.listProjects()).toEqual([]);
    });

    it('lists a deleted project, so that its lead can restore it', async () => {
      await lead.pushItem(buildDelete(getProjectTarget(projectId)));

      expect(await member.listProjects()).toMatchObject([{ id: projectId, deleted: true }]);
    });

    it("reports the server's time, so that a phone can warn about its own clock", async () => {
      const { body } = await member.request('GET', '/projects');

      expect(Date.parse(body.serverTime)).toBe(api.clock.timeMs);
    });
  });

  describe('members', () => {
    it('adds a member by an email in any case', async () => {
      await lead.addMember(projectId, ` ${outsider.user.email.toUpperCase()} `);

      expect(await outsider.listProjects()).toMatchObject([{ id: projectId }]);
    });

    it('changes nothing when a member is added again', async () => {
      const [project] = await lead.listProjects();

      expect(await lead.addMember(projectId, member.user.email)).toMatchObject({ status: 200, body: { project } });
    });

    it('says that an email is unknown', async () => {
      const response = await lead.addMember(projectId, 'nobody@example.com');

      expect(response).toMatchObject({ status: 422, body: { error: { code: 'unknown_email' } } });
    });

    it("takes the project off a removed member's list", async () => {
      await lead.removeMember(projectId, member.user.email);

      expect(await member.listProjects()).toEqual([]);
    });

    it('does not remove the lead', async () => {
      const response = await lead.removeMember(projectId, lead.user.email);

      expect(response).toMatchObject({ status: 422, body: { error: { code: 'lead_not_removable' } } });
    });

    it('delivers a member change through a pull', async () => {
      const { nextCursor } = await member.pullPage({ projectId });
      const { body } = await lead.addMember(projectId, outsider.user.email);

      const { changes } = await member.pullPage({ projectId, ...nextCursor });

      expect(changes).toEqual([{ entity: 'project', record: body.project }]);
    });
  });

  describe('Idempotency-Key', () => {
    const headers = { 'Idempotency-Key': randomUUID() };

    it('keeps a delayed addition from undoing a later removal', async () => {
      await lead.addMember(projectId, outsider.user.email, headers);
      await lead.removeMember(projectId, outsider.user.email);

      await lead.addMember(projectId, outsider.user.email, headers);

      expect(await outsider.listProjects()).toEqual([]);
    });

    it('keeps a delayed removal from undoing a later addition', async () => {
      await lead.removeMember(projectId, member.user.email, headers);
      await lead.addMember(projectId, member.user.email);

      await lead.removeMember(projectId, member.user.email, headers);

      expect(await member.listProjects()).toHaveLength(1);
    });

    it('repeats a refusal after its cause is gone', async () => {
      const email = `${randomUUID()}@example.com`;
      await lead.addMember(projectId, email, headers);
      await api.server.createUser({ email, password: 'any password', displayName: 'New' });

      expect((await lead.addMember(projectId, email, headers)).status).toBe(422);
    });
  });
});
