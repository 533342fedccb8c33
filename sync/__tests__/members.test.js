import { addFeature, addPhoto, addProject, addSamplePoint } from '../../dev/testing/sampleRecords.js';
import { TEST_LOGINS } from '../../dev/testLogins.js';
import {
  dropReply,
  interceptRoute,
  LIST_PROJECTS,
  listPushedItems,
  listRequestRoutes,
  listRequests,
  PUSH,
  runInFlight,
  UPLOAD,
} from './support/network.js';
import { getAnswers, listRefusedItems, setAnswers, setUpServer, syncInOrder } from './support/team.js';

const { startTeam } = setUpServer();
const OUTSIDER_EMAIL = TEST_LOGINS.outsider.email;

const getMembersRoute = (project) => `POST /projects/${project.id}/members`;
const getLastMember = async (phone, project) => (await phone.store.listMembers(project.id)).at(-1);

async function removeConsultant({ lead, consultant, project }) {
  await lead.store.removeMember(project.id, TEST_LOGINS.consultant.email);
  await syncInOrder(lead, consultant);
}

describe('send order', () => {
  it('creates a project and changes its members ahead of its records', async () => {
    const { lead } = await startTeam();
    const project = await lead.store.createRecord('project', { name: 'Mill Creek', region: 'NCNE', state: 'NY' });
    await addSamplePoint(lead.store, project);
    await lead.store.addMember(project.id, OUTSIDER_EMAIL);

    await lead.startSync();

    expect(listRequestRoutes(lead).slice(0, 3)).toEqual(['POST /projects', getMembersRoute(project), PUSH]);
  });

  it('sends parents before children, whatever the order of the edits', async () => {
    const { lead, point, sheet } = await startTeam();
    await addPhoto(lead, sheet);
    await setAnswers(lead, sheet, { slope: 2 });
    await lead.store.updateRecord('samplePoint', point.id, { label: 'SP-9' });

    await lead.startSync();

    expect(listPushedItems(lead).map(({ entity }) => entity)).toEqual(['samplePoint', 'datasheet', 'photo']);
  });
});

describe('changing members', () => {
  it('shows an address that was added offline as pending, without its case and spaces', async () => {
    const { lead, project } = await startTeam();

    await lead.store.addMember(project.id, ` ${OUTSIDER_EMAIL.toUpperCase()} `);

    expect(await getLastMember(lead, project)).toMatchObject({ email: OUTSIDER_EMAIL, state: 'pendingAddition' });
  });

  it('shows the member by name after a sync', async () => {
    const { lead, project } = await startTeam();
    await lead.store.addMember(project.id, OUTSIDER_EMAIL);

    await lead.startSync();

    expect(await getLastMember(lead, project)).toMatchObject({
      displayName: TEST_LOGINS.outsider.displayName,
      state: 'active',
    });
  });

  it('shows a member who was removed offline as pending', async () => {
    const { lead, project } = await startTeam();

    await lead.store.removeMember(project.id, TEST_LOGINS.consultant.email);

    expect(await getLastMember(lead, project)).toMatchObject({ state: 'pendingRemoval' });
  });

  it('says that an address has no account', async () => {
    const { lead, project } = await startTeam();
    await lead.store.addMember(project.id, 'nobody@example.com');

    await lead.startSync();

    expect(await getLastMember(lead, project)).toMatchObject({
      state: 'refused',
      lastError: 'No account uses this email address.',
    });
  });

  it('refuses text that is not an email address', async () => {
    const { lead, project } = await startTeam();

    await expect(lead.store.addMember(project.id, 'nobody')).rejects.toMatchObject({
      userMessage: 'Enter a valid email address.',
    });
  });

  it('refuses to remove the lead', async () => {
    const { lead, project } = await startTeam();

    const removal = lead.store.removeMember(project.id, TEST_LOGINS.lead.email);

    await expect(removal).rejects.toMatchObject({ userMessage: 'The project lead can’t be removed.' });
  });

  it('queues nothing for an addition that is undone before it is sent', async () => {
    const { lead, project } = await startTeam();
    await lead.store.addMember(project.id, OUTSIDER_EMAIL);

    await lead.store.removeMember(project.id, OUTSIDER_EMAIL);

    expect(await lead.store.countUnsynced()).toBe(0);
  });

  it('removes a member whose addition committed without a reply', async () => {
    const { lead, project } = await startTeam();
    await lead.store.addMember(project.id, OUTSIDER_EMAIL);
    interceptRoute(lead, getMembersRoute(project), dropReply);
    await lead.startSync();

    await lead.store.removeMember(project.id, OUTSIDER_EMAIL);
    await lead.startSync();

    expect(await lead.store.listMembers(project.id)).toHaveLength(2);
  });

  it('repeats a member change with the same Idempotency-Key', async () => {
    const { lead, project } = await startTeam();
    await lead.store.addMember(project.id, OUTSIDER_EMAIL);
    const { itemId } = await getLastMember(lead, project);
    interceptRoute(lead, getMembersRoute(project), dropReply);

    await syncInOrder(lead, lead);

    const keys = listRequests(lead, getMembersRoute(project)).map(({ headers }) => headers['Idempotency-Key']);
    expect(keys).toEqual([itemId, itemId]);
  });
});

describe('a project that is no longer listed', () => {
  async function removeConsultantWithWork() {
    const team = await startTeam();
    await addFeature(team.lead.store, team.project);
    await syncInOrder(team.lead, team.consultant);
    await setAnswers(team.consultant, team.sheet, { slope: 2 });
    await removeConsultant(team);
    return team;
  }

  it('leaves the phone with its records and files', async () => {
    const team = await startTeam();
    const { store, services } = team.consultant;
    const photo = await addPhoto(team.consultant, team.sheet);
    await team.consultant.startSync();

    await removeConsultant(team);

    expect(await store.listProjectSummaries()).toEqual([]);
    expect(await store.getRecord('datasheet', team.sheet.id)).toBeNull();
    expect(await services.fileSystem.exists(store.getFileUri('photo', photo.id))).toBe(false);
  });

  it('is downloaded whole when the member is added again', async () => {
    const team = await startTeam();
    await removeConsultant(team);

    await team.lead.store.addMember(team.project.id, TEST_LOGINS.consultant.email);
    await syncInOrder(team.lead, team.consultant);

    expect(await team.consultant.store.listRecords('datasheet')).toHaveLength(1);
  });

  it('keeps its unsynced records and no others', async () => {
    const { consultant } = await removeConsultantWithWork();

    expect(await consultant.store.listRecords('datasheet')).toMatchObject([{ answers: { slope: 2 } }]);
    expect(await consultant.store.listRecords('feature')).toEqual([]);
  });

  it('is read-only while it holds unsynced work', async () => {
    const { consultant, project, sheet } = await removeConsultantWithWork();

    expect(await consultant.store.listReadOnlyProjects()).toMatchObject([{ id: project.id, unsyncedCount: 1 }]);
    await expect(setAnswers(consultant, sheet, { slope: 3 })).rejects.toThrow('read-only');
  });

  it('leaves the phone when the user discards it', async () => {
    const { consultant, project } = await removeConsultantWithWork();

    await consultant.store.discardReadOnlyProject(project.id);

    expect(await consultant.store.listProjectSummaries()).toEqual([]);
    expect(await consultant.store.countUnsynced()).toBe(0);
  });

  it('delivers its unsynced work on Retry once the member is added again', async () => {
    const { lead, consultant, project, sheet } = await removeConsultantWithWork();
    await lead.store.addMember(project.id, TEST_LOGINS.consultant.email);
    const [item] = await listRefusedItems(consultant);

    await consultant.store.retryRefusedItems([item.id]);
    await syncInOrder(lead, consultant, lead);

    expect(await getAnswers(lead, sheet)).toEqual({ slope: 2 });
    expect(await consultant.store.listReadOnlyProjects()).toEqual([]);
  });

  it('keeps a photo that had not uploaded, and sends it once the member is added again', async () => {
    const { lead, consultant, project, sheet } = await startTeam();
    const photo = await addPhoto(consultant, sheet);
    const sendRemoval = () => lead.store.removeMember(project.id, TEST_LOGINS.consultant.email).then(lead.startSync);
    interceptRoute(consultant, UPLOAD, runInFlight(sendRemoval));
    await syncInOrder(consultant, consultant);

    await lead.store.addMember(project.id, TEST_LOGINS.consultant.email);
    await consultant.store.resetFailedUploads();
    await syncInOrder(lead, consultant, lead);

    expect(await lead.store.getRecord('photo', photo.id)).toMatchObject({ remoteKey: expect.any(String) });
  });

  it('is not confused with a project that was created during the sync', async () => {
    const { lead } = await startTeam();
    interceptRoute(
      lead,
      LIST_PROJECTS,
      runInFlight(() => addProject(lead.store)),
    );

    await lead.startSync();

    expect(await lead.store.listProjectSummaries()).toMatchObject([{ isReadOnly: false }, { isReadOnly: false }]);
  });
});
