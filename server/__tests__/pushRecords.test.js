/** The rule numbers are those of "On the server" in docs/sync.md. */

import { randomUUID } from 'node:crypto';
import { calculateAreaM2 } from '@sedgeline/domain/calc/geometry.js';
import { createPlantAnswers } from '../../dev/sampleAnswers.js';
import {
  buildEdit,
  buildFeature,
  buildMapLayer,
  buildPhoto,
  buildPoint,
  buildSheet,
  getProjectTarget,
  SQUARE,
} from './support/items.js';
import { setUpApi, STORE_TYPES } from './support/testApi.js';

const buildWithdrawal = (item) => ({ ...item, op: 'withdraw', changes: undefined });

describe.each(STORE_TYPES)('POST /sync/push on the %s store', (storeType) => {
  const api = setUpApi(storeType);
  let lead, member, projectId, point;

  beforeEach(async () => {
    ({ lead, member, projectId } = await api.createTeam());
    point = buildPoint(projectId);
  });

  describe('new records', () => {
    it('delivers a record of every entity to a teammate', async () => {
      const sheet = buildSheet(point);
      const items = [point, sheet, buildFeature(projectId), buildPhoto(sheet), buildMapLayer(projectId)];

      await lead.pushItems(items);

      for (const item of items) {
        expect(await member.pullRecord(item)).toMatchObject({ ...item.changes, projectId, version: 1, deleted: false });
      }
    });

    it('accepts answers as one object', async () => {
      const sheet = buildSheet(point, { answers: { slope: 2, remarks: 'Ponded' } });

      await lead.pushItems([point, sheet]);

      expect((await member.pullRecord(sheet)).answers).toEqual({ slope: 2, remarks: 'Ponded' });
    });

    it('applies an edit that follows the creation in the same push', async () => {
      const results = await lead.pushItems([point, buildEdit(point, { label: 'SP-2' })]);

      expect(results).toMatchObject([
        { statusCode: 200, version: 1 },
        { statusCode: 200, version: 2 },
      ]);
    });

    it('stores a time with an offset as UTC', async () => {
      point.changes.capturedAt = '2027-05-03T23:30:00-08:00';

      await lead.pushItem(point);

      expect((await member.pullRecord(point)).capturedAt).toBe('2027-05-04T07:30:00.000Z');
    });

    it('treats an upper-case id as the same record', async () => {
      await lead.pushItem(point);
      const target = { ...point, entityId: point.entityId.toUpperCase(), projectId: projectId.toUpperCase() };

      const result = await lead.pushItem(buildEdit(target, { label: 'SP-2' }));

      expect(result).toMatchObject({ statusCode: 200, version: 2 });
    });

    it('refuses a datasheet whose sample point is not on the server', async () => {
      const result = await lead.pushItem(buildSheet(point));

      expect(result).toMatchObject({ statusCode: 422, error: { code: 'parent_not_found' } });
    });

    it('accepts a feature whose linked sample point is not on the server', async () => {
      const result = await lead.pushItem(buildFeature(projectId, { samplePointId: point.entityId }));

      expect(result.statusCode).toBe(200);
    });

    it('refuses an edit of a record that is not on the server', async () => {
      const result = await lead.pushItem(buildEdit(point, { label: 'SP-2' }));

      expect(result).toMatchObject({ statusCode: 422, error: { code: 'unknown_record' } });
    });

    it('keeps a draft whose template is newer than the server', async () => {
      const sheet = buildSheet(point, { templateVersion: 'wetland_regional/NCNE/99', 'answers.slope': 2 });

      await lead.pushItems([point, sheet]);

      expect(await member.pullRecord(sheet)).toMatchObject({ answers: { slope: 2 }, results: {} });
    });
  });

  describe('rule 1: an answered item returns its first result', () => {
    it('gives one record and no conflict when the server commits and the reply is lost', async () => {
      const items = [point, buildSheet(point)];
      api.server.switches.dropsReplies = true;
      await expect(lead.pushItems(items)).rejects.toThrow('fetch failed');
      api.server.switches.reset();
      const committedRecords = await lead.pullRecords(projectId);

      const results = await lead.pushItems(items);

      expect(results).toMatchObject([
        { statusCode: 200, version: 1 },
        { statusCode: 200, version: 1 },
      ]);
      expect(await lead.pullRecords(projectId)).toEqual(committedRecords);
    });

    it('applies an item once when its retries race each other', async () => {
      const results = await Promise.all([point, point, point, point].map((item) => lead.pushItem(item)));

      expect(results.map((result) => result.version)).toEqual([1, 1, 1, 1]);
    });

    it('applies an item once when one push holds it twice', async () => {
      const results = await lead.pushItems([point, point]);

      expect(results.map((result) => result.version)).toEqual([1, 1]);
    });

    it('answers the withdrawal of an applied item with its result', async () => {
      const firstResult = await lead.pushItem(point);

      expect(await lead.pushItem(buildWithdrawal(point))).toEqual(firstResult);
    });

    it('does not apply an item that arrives after its withdrawal', async () => {
      await lead.pushItem(buildWithdrawal(point));

      expect(await lead.pushItem(point)).toMatchObject({ statusCode: 422, error: { code: 'item_withdrawn' } });
    });

    it('gives an item and its withdrawal one result when they race', async () => {
      const results = await Promise.all([point, buildWithdrawal(point)].map((item) => lead.pushItem(item)));

      expect(results[1]).toEqual(results[0]);
    });

    it('repeats a refusal after its cause is gone', async () => {
      await lead.removeMember(projectId, member.user.email);
      const firstResult = await member.pushItem(point);
      await lead.addMember(projectId, member.user.email);

      const secondResult = await member.pushItem(point);

      expect(secondResult).toEqual({ ...firstResult, statusCode: 403 });
    });

    it('accepts a refused item under a new id', async () => {
      const sheet = buildSheet(point);
      await lead.pushItems([sheet, point]);

      const result = await lead.pushItem({ ...sheet, id: randomUUID() });

      expect(result.statusCode).toBe(200);
    });

    it("does not let one user preempt another user's item id", async () => {
      const outsider = await api.signUp();
      await outsider.pushItem(point);

      const result = await lead.pushItem(point);

      expect(result.statusCode).toBe(200);
    });
  });

  describe('rule 2: the server owns some fields', () => {
    it('ignores ownerId and memberIds', async () => {
      const target = getProjectTarget(projectId);

      await lead.pushItem(buildEdit(target, { name: 'Renamed', ownerId: member.user.id, memberIds: [] }));

      const expected = { name: 'Renamed', ownerId: lead.user.id, memberIds: [lead.user.id, member.user.id] };
      expect(await lead.pullRecord(target)).toMatchObject(expected);
    });

    it('ignores id, projectId, createdBy and version', async () => {
      Object.assign(point.changes, { id: randomUUID(), projectId: randomUUID(), createdBy: lead.user.id, version: 9 });

      await member.pushItem(point);

      expect(await lead.pullRecord(point)).toMatchObject({ projectId, createdBy: member.user.id, version: 1 });
    });

    it("ignores a photo's remoteKey and local fields", async () => {
      const photo = buildPhoto(point, { remoteKey: '../secret', localUri: 'file:///a.jpg', uploadState: 'uploaded' });

      await lead.pushItems([point, photo]);

      const record = await lead.pullRecord(photo);
      expect(record.remoteKey).toBeNull();
      expect(record).not.toHaveProperty('localUri');
    });

    it('ignores the status synced_locked', async () => {
      const sheet = buildSheet(point, { status: 'synced_locked' });

      await lead.pushItems([point, sheet]);

      expect((await lead.pullRecord(sheet)).status).toBe('draft');
    });

    it('recalculates the results of a datasheet', async () => {
      const answers = createPlantAnswers([
        ['herb', 'Onoclea sensibilis', 'Sensitive Fern', 'FACW', 40],
        ['herb', 'Podophyllum peltatum', 'May-Apple', 'FACU', 20],
      ]);
      const sheet = buildSheet(point, { answers, results: { vegetation: { prevalenceIndex: 1 } } });

      await lead.pushItems([point, sheet]);

      expect((await lead.pullRecord(sheet)).results.vegetation.prevalenceIndex).toBeCloseTo(2.67, 2);
    });

    it('recalculates the area of a feature', async () => {
      const feature = buildFeature(projectId, { areaM2: 1 });

      await lead.pushItem(feature);

      expect((await lead.pullRecord(feature)).areaM2).toBe(calculateAreaM2(SQUARE));
    });

    it('recalculates the length of a line', async () => {
      const feature = buildFeature(projectId, { geometryType: 'line', coordinates: SQUARE.slice(1, 3), lengthM: 1 });

      await lead.pushItem(feature);

      expect(await lead.pullRecord(feature)).toMatchObject({ areaM2: null, lengthM: expect.closeTo(111.07, 1) });
    });
  });

  describe('geometry', () => {
    const [southwest, southeast, northeast, northwest] = SQUARE;

    it.each([
      ['a self-crossing polygon', { coordinates: [southwest, northeast, southeast, northwest] }],
      ['two distinct vertices and a repeat', { coordinates: [southwest, southeast, southwest] }],
      ['three collinear vertices', { coordinates: [southwest, southeast, [-70.998, 42]] }],
      ['a polygon with no vertices', { coordinates: [] }],
      ['a line of one vertex', { geometryType: 'line', coordinates: [southwest] }],
      ['metadata for fewer vertices than there are', { vertices: [{ method: 'tap' }] }],
    ])('refuses %s', async (description, changes) => {
      const result = await lead.pushItem(buildFeature(projectId, changes));

      expect(result).toMatchObject({ statusCode: 422, error: { code: 'invalid_geometry' } });
    });

    it('keeps the stored shape when an edit would make it cross itself', async () => {
      const feature = buildFeature(projectId);

      await lead.pushItems([
        feature,
        buildEdit(feature, { coordinates: [southwest, northeast, southeast, northwest] }),
      ]);

      expect(await lead.pullRecord(feature)).toMatchObject({ coordinates: SQUARE, version: 1 });
    });
  });
});
