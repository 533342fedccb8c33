/** The rule numbers are those of "On the server" in docs/sync.md. */

import { setTimeout as delay } from 'node:timers/promises';
import { range, sortBy } from 'es-toolkit';
import { createWetlandAnswers } from '../../dev/sampleAnswers.js';
import { reviseEntry, saveProjectChanges } from '../services/entries.js';
import { buildEdit, buildLargeAnswers, buildPoint, buildSheet, MINUTE_MS } from './support/items.js';
import { setUpApi, STORE_TYPES } from './support/testApi.js';

// Long enough for a pull that ignored the lock to return the old record. A slower pull cannot fail the test.
const LOCK_HOLD_MS = 200;

const listIds = (changes) => changes.map((change) => change.record.id);

describe.each(STORE_TYPES)('GET /sync/pull on the %s store', (storeType) => {
  const api = setUpApi(storeType);
  let lead, member, projectId, point;

  const buildPoints = (pointCount) => range(pointCount).map(() => buildPoint(projectId));

  beforeEach(async () => {
    ({ lead, member, projectId } = await api.createTeam());
    point = buildPoint(projectId);
    await lead.pushItem(point);
  });

  it('orders changes by changedAt, then id', async () => {
    await lead.pushItems([...buildPoints(4), buildSheet(point), buildSheet(point)]);

    const records = await member.pullRecords(projectId);

    expect(records).toEqual(sortBy(records, ['changedAt', 'id']));
  });

  it('pages through records that share one changedAt', async () => {
    await lead.pushItems(buildPoints(4));

    const firstPage = await member.pullPage({ projectId, limit: 3 });
    const secondPage = await member.pullPage({ projectId, limit: 3, ...firstPage.nextCursor });

    expect([firstPage.hasMore, secondPage.hasMore]).toEqual([true, false]);
    expect([...firstPage.changes, ...secondPage.changes]).toEqual((await member.pullPage({ projectId })).changes);
  });

  it('returns no changes and the same cursor when nothing changed', async () => {
    const { nextCursor } = await member.pullPage({ projectId });

    expect(await member.pullPage({ projectId, ...nextCursor })).toEqual({ changes: [], nextCursor, hasMore: false });
  });

  it('returns only later changes for since without afterId', async () => {
    const { nextCursor } = await member.pullPage({});
    const laterPoint = buildPoint(projectId);
    await lead.pushItem(laterPoint);

    const { changes } = await member.pullPage({ since: nextCursor.since });

    expect(listIds(changes)).toEqual([projectId, laterPoint.entityId].sort());
  });

  it("ends with a cursor at the project's changedAt", async () => {
    const { nextCursor } = await member.pullPage({ projectId });

    expect(await member.listProjects()).toMatchObject([{ changedAt: nextCursor.since }]);
  });

  it("covers all the caller's projects, and no other, without projectId", async () => {
    const secondProjectId = await api.createProject(member);
    await api.createProject(lead);

    const { changes } = await member.pullPage({});

    expect(listIds(changes).sort()).toEqual([projectId, point.entityId, secondProjectId].sort());
  });

  it('returns an empty page to a user with no projects', async () => {
    const outsider = await api.signUp();

    expect(await outsider.pullPage({})).toEqual({
      changes: [],
      nextCursor: { since: null, afterId: null },
      hasMore: false,
    });
  });

  it('gives a new member the whole history', async () => {
    const newMember = await api.signUp();
    await lead.addMember(projectId, newMember.user.email);

    expect(await newMember.pullRecord(point)).toMatchObject({ label: 'SP-1' });
  });

  it('ends a page of very large records before its limit', async () => {
    const answers = buildLargeAnswers(90);
    for (const sheet of range(11).map(() => buildSheet(point, { answers }))) await lead.pushItem(sheet);

    const page = await member.pullPage({ projectId });

    expect(page.hasMore).toBe(true);
  });

  it('compresses its reply', async () => {
    const { headers } = await member.request('GET', '/sync/pull', undefined, { 'Accept-Encoding': 'gzip' });

    expect(headers.get('Content-Encoding')).toBe('gzip');
  });

  it('waits for a push in flight', async () => {
    let pendingPage;

    await api.server.store.runTransaction(async (transaction) => {
      const [projectEntry] = await transaction.lockProjects([projectId], 'update');
      await saveProjectChanges(transaction, api.clock, reviseEntry(projectEntry, { name: 'In flight' }));
      pendingPage = member.pullPage({ projectId });
      await delay(LOCK_HOLD_MS);
    });

    expect((await pendingPage).changes.at(-1).record.name).toBe('In flight');
  });

  describe('rule 8: changedAt follows commit order', () => {
    it("gives a push's records and their project the server's time", async () => {
      api.clock.timeMs += MINUTE_MS;

      await lead.pushItems([buildEdit(point, { label: 'SP-2' }), buildSheet(point)]);

      const times = (await member.pullRecords(projectId)).map((record) => Date.parse(record.changedAt));
      expect(times).toEqual([api.clock.timeMs, api.clock.timeMs, api.clock.timeMs]);
    });

    it("adds 1 ms to the project's changedAt when the server's clock jumps back", async () => {
      const { changedAt } = await member.pullRecord(point);
      api.clock.timeMs -= MINUTE_MS;

      await lead.pushItem(buildEdit(point, { label: 'SP-2' }));

      expect(Date.parse((await member.pullRecord(point)).changedAt)).toBe(Date.parse(changedAt) + 1);
    });

    it("leaves the project's changedAt when every item is refused", async () => {
      const projects = await member.listProjects();

      await lead.pushItem(buildEdit(point, { lat: 91 }));

      expect(await member.listProjects()).toEqual(projects);
    });
  });

  it('lists the projects as they are after a push with includeProjectList', async () => {
    const { body } = await lead.sendPush([buildPoint(projectId)], { includeProjectList: true });

    expect(body.projectList).toEqual({ projects: await lead.listProjects(), serverTime: expect.any(String) });
  });

  describe('the cursor that a push returns for includeCursors', () => {
    const pushForCursors = async (items) => (await lead.sendPush(items, { includeCursors: true })).body.cursors;

    it('is the one that a pull would return', async () => {
      const [{ changedAt: previousChangedAt }] = await lead.listProjects();

      const cursors = await pushForCursors([...buildPoints(3), buildSheet(point, { status: 'draft' })]);

      const { nextCursor } = await lead.pullPage({ projectId });
      expect(cursors).toEqual([{ projectId, previousChangedAt, nextCursor }]);
    });

    it('comes with the status of a sheet that the push locked', async () => {
      const sheet = buildSheet(point, { answers: createWetlandAnswers(), status: 'complete' });

      const { body } = await lead.sendPush([sheet], { includeCursors: true });

      expect(body).toMatchObject({ results: [{ status: 'synced_locked' }], cursors: [{ projectId }] });
    });

    it.each([
      ['replayed', () => point],
      ['refused', () => buildEdit(point, { lat: 91 })],
      ['merged', () => buildEdit(point, { label: 'SP-2' }, { baseVersion: 0 })],
      ['normalized', () => buildEdit(point, { label: 'SP\0-2' })],
      ['a draft with a completedAt', () => buildSheet(point, { completedAt: '2026-05-04T15:00:00.000Z' })],
    ])('is withheld when an item was %s', async (description, buildItem) => {
      expect(await pushForCursors([buildPoint(projectId), buildItem()])).toEqual([]);
    });
  });
});
