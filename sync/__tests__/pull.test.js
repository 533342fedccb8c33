import { MAX_PUSH_ITEM_COUNT } from '@sedgeline/domain/records/limits.js';
import { range } from 'es-toolkit';
import { TOPICS } from '../../db/topics.js';
import { addDatasheet, addFeature, addProject, addSamplePoint } from '../../dev/testing/sampleRecords.js';
import { TEST_LOGINS } from '../../dev/testLogins.js';
import {
  dropRequest,
  forwardRequest,
  interceptRoute,
  LIST_PROJECTS,
  listRequestRoutes,
  listRequests,
  PULL,
  PUSH,
} from './support/network.js';
import { completeSheet, getAnswers, getSheet, setAnswers, setUpServer, syncInOrder } from './support/team.js';

const { startPhone, startTeam } = setUpServer();

describe('round trips', () => {
  it('makes one request when nothing changed', async () => {
    const { consultant } = await startTeam();

    await consultant.startSync();

    expect(listRequestRoutes(consultant)).toEqual([LIST_PROJECTS]);
  });

  it('refreshes no query when nothing changed', async () => {
    const { consultant } = await startTeam();
    const listener = jest.fn();
    consultant.workspace.subscribeToChanges(listener);

    await consultant.startSync();

    expect(listener).not.toHaveBeenCalled();
  });

  it('takes a one-field edit to a second phone in three requests', async () => {
    const { lead, consultant, sheet } = await startTeam();
    await setAnswers(lead, sheet, { slope: 2 });

    await syncInOrder(lead, consultant);

    expect([...listRequestRoutes(lead), ...listRequestRoutes(consultant)]).toEqual([PUSH, LIST_PROJECTS, PULL]);
  });

  it('asks for the project list with the last batch only', async () => {
    const { lead, project } = await startTeam();
    const points = await Promise.all(range(MAX_PUSH_ITEM_COUNT).map(() => addSamplePoint(lead.store, project)));
    await addDatasheet(lead.store, points[0]);

    await lead.startSync();

    expect(listRequests(lead, PUSH).map(({ body }) => body.includeProjectList)).toEqual([false, true]);
  });

  it('asks for the next page before it stores the one that it has', async () => {
    const { lead, consultant, project } = await startTeam();
    await Promise.all(range(250).map(() => addSamplePoint(lead.store, project)));
    const pullCounts = [];
    consultant.workspace.subscribeToChanges((topics) => {
      if (topics.has(TOPICS.list('samplePoint'))) pullCounts.push(listRequests(consultant, PULL).length);
    });

    await syncInOrder(lead, consultant);

    expect(pullCounts).toEqual([2, 2]);
  });

  it('pulls only the project that changed', async () => {
    const { lead, consultant, project, sheet } = await startTeam();
    await addProject(consultant.store);
    await setAnswers(lead, sheet, { slope: 2 });

    await syncInOrder(lead, consultant);

    expect(listRequests(consultant, PULL).map(({ query }) => query.projectId)).toEqual([project.id]);
  });
});

describe('its own push', () => {
  it('is not downloaded, and leaves the same records as a download', async () => {
    const phone = await startPhone(TEST_LOGINS.lead);
    const tablet = await startPhone(TEST_LOGINS.lead);
    const project = await phone.store.createRecord('project', { name: 'Mill Creek', region: 'NCNE', state: 'NY' });
    const feature = await addFeature(phone.store, project);
    const sheet = await addDatasheet(phone.store, await addSamplePoint(phone.store, project));

    await syncInOrder(phone, tablet);

    expect(listRequests(phone, PULL)).toEqual([]);
    expect(await getSheet(phone, sheet)).toEqual(await getSheet(tablet, sheet));
    expect(await phone.store.getRecord('feature', feature.id)).toEqual(
      await tablet.store.getRecord('feature', feature.id),
    );
  });

  it('is downloaded when the cursor was behind', async () => {
    const { lead, consultant, project, sheet } = await startTeam();
    await setAnswers(consultant, sheet, { slope: 2 });
    await addSamplePoint(lead.store, project);

    await syncInOrder(consultant, lead);

    expect(await getAnswers(lead, sheet)).toEqual({ slope: 2 });
  });

  it('is not downloaded when it locked a sheet, and leaves the same sheet as a download', async () => {
    const { lead, consultant, sheet } = await startTeam();
    await completeSheet(lead, sheet);

    await syncInOrder(lead, consultant);

    expect(listRequests(lead, PULL)).toEqual([]);
    expect(await getSheet(lead, sheet)).toEqual({ ...(await getSheet(consultant, sheet)), status: 'synced_locked' });
  });
});

describe('cursors', () => {
  it('gives a new member the history from before their other projects’ cursors', async () => {
    const { lead, project, sheet } = await startTeam();
    const outsider = await startPhone(TEST_LOGINS.outsider);
    await addProject(outsider.store);
    await outsider.startSync();

    await lead.store.addMember(project.id, TEST_LOGINS.outsider.email);
    await syncInOrder(lead, outsider);

    expect(await getSheet(outsider, sheet)).toMatchObject({ id: sheet.id });
  });

  it('continues after a page that had more, although the cursor has reached the project’s changedAt', async () => {
    const { lead, consultant, project } = await startTeam();
    await Promise.all(range(250).map(() => addSamplePoint(lead.store, project)));
    interceptRoute(consultant, PULL, dropRequest);
    interceptRoute(consultant, PULL, forwardRequest);
    await syncInOrder(lead, consultant);
    await consultant.restartApp();

    await consultant.startSync();

    expect(listRequests(consultant, PULL)).toHaveLength(3);
    expect(await consultant.store.listRecords('samplePoint')).toHaveLength(251);
  });

  it('leaves no request in flight when a page cannot be stored', async () => {
    const { lead, consultant, project } = await startTeam();
    await Promise.all(range(250).map(() => addSamplePoint(lead.store, project)));
    const replies = [];
    async function recordReply(request, send) {
      replies.push(await send());
      return replies.at(-1);
    }
    interceptRoute(consultant, PULL, recordReply, Infinity);
    consultant.disk.shouldFailWrite = (statement) => statement.includes('INTO pull_cursors');

    await syncInOrder(lead, consultant);

    expect(replies).toHaveLength(listRequests(consultant, PULL).length);
  });

  describe.each(['INTO records', 'INTO pull_cursors'])('when the write %s fails in a pull', (statementPart) => {
    async function failPull() {
      const { lead, consultant, sheet } = await startTeam();
      await setAnswers(lead, sheet, { slope: 2 });
      await lead.startSync();
      interceptRoute(consultant, PULL, (request, send) => {
        consultant.disk.shouldFailWrite = (statement) => statement.includes(statementPart);
        return send();
      });
      const result = await consultant.startSync();
      consultant.disk.shouldFailWrite = () => false;
      return { consultant, sheet, result };
    }

    it('rolls the page back', async () => {
      const { consultant, sheet } = await failPull();

      expect(await getAnswers(consultant, sheet)).toEqual({});
    });

    it('reports a storage failure', async () => {
      const { result } = await failPull();

      expect(result.message).toMatch('Check its free storage');
    });

    it('pulls the same page on the next sync', async () => {
      const { consultant, sheet } = await failPull();

      await consultant.startSync();

      expect(await getAnswers(consultant, sheet)).toEqual({ slope: 2 });
    });
  });
});
