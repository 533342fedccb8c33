/** The rule numbers are those of "On the server" in docs/sync.md. */

import { randomUUID } from 'node:crypto';
import { calculateAreaM2 } from '@sedgeline/domain/calc/geometry.js';
import { createWetlandAnswers } from '../../dev/sampleAnswers.js';
import {
  buildDelete,
  buildEdit,
  buildFeature,
  buildPhoto,
  buildPoint,
  buildSheet,
  getTime,
  SQUARE,
} from './support/items.js';
import { setUpApi, STORE_TYPES } from './support/testApi.js';

const COMPLETION = { status: 'complete', completedAt: getTime(30) };

describe.each(STORE_TYPES)('conflicts and locks on the %s store', (storeType) => {
  const api = setUpApi(storeType);
  let lead, member, projectId, point, sheet;

  const buildRemark = (text, fields) => buildEdit(sheet, { 'answers.remarks': text }, fields);

  beforeEach(async () => {
    ({ lead, member, projectId } = await api.createTeam());
    point = buildPoint(projectId);
    sheet = buildSheet(point, { answers: { ...createWetlandAnswers(), remarks: 'Original' } });
    await lead.pushItems([point, sheet]);
  });

  describe('rule 4: a stale datasheet or feature keeps both copies', () => {
    let staleItem;

    beforeEach(async () => {
      await lead.pushItem(buildRemark('Later', { updatedAt: getTime(2) }));
      staleItem = buildEdit(sheet, { 'answers.remarks': 'Earlier', 'answers.extra': 8 }, { updatedAt: getTime(1) });
    });

    it('replies 409 with the merged record', async () => {
      const result = await member.pushItem(staleItem);

      const record = { version: 3, answers: { remarks: 'Later', extra: 8 } };
      expect(result).toMatchObject({ statusCode: 409, version: 3, record });
    });

    it('stores both copies, both authors and the fields that each side changed', async () => {
      const { conflict } = await member.pushItem(staleItem);

      expect(conflict).toMatchObject({
        entity: 'datasheet',
        entityId: sheet.entityId,
        recordVersion: 3,
        wasLocked: false,
        resolved: false,
        serverCopy: {
          record: { answers: { remarks: 'Later' } },
          authorId: lead.user.id,
          authorName: 'Lead',
          changedFields: ['answers.remarks'],
          fieldUpdatedAt: { 'answers.remarks': getTime(2) },
        },
        incomingCopy: {
          record: { answers: { remarks: 'Earlier', extra: 8 } },
          authorId: member.user.id,
          authorName: 'Member',
          changedFields: ['answers.remarks', 'answers.extra'],
          fieldUpdatedAt: { 'answers.remarks': getTime(1) },
        },
      });
    });

    it('names the author of the contested value, not the last editor', async () => {
      const tablet = await api.logIn(member.user.email);
      await tablet.pushItem(buildEdit(sheet, { 'answers.other': 1 }, { baseVersion: 2 }));

      const { conflict } = await member.pushItem(staleItem);

      expect(conflict.serverCopy.authorName).toBe('Lead');
    });

    it("does not list a phone's own earlier edit as the other side's change", async () => {
      await member.pushItem(staleItem);

      const { conflict } = await member.pushItem(buildEdit(sheet, { 'answers.extra': 9 }));

      expect(conflict.serverCopy.changedFields).toEqual(['answers.remarks']);
    });

    it('keeps a cleared answer cleared when an earlier edit arrives', async () => {
      await lead.pushItem(buildRemark(null, { baseVersion: 2, updatedAt: getTime(3) }));

      const { record } = await member.pushItem(staleItem);

      expect(record.answers).not.toHaveProperty('remarks');
    });

    it('treats a baseVersion that is ahead of the server as a mismatch', async () => {
      const result = await member.pushItem(buildRemark('After a restore', { baseVersion: 7 }));

      expect(result).toMatchObject({ statusCode: 409, record: { answers: { remarks: 'After a restore' } } });
    });

    it('syncs the conflict to every member', async () => {
      const { conflict } = await member.pushItem(staleItem);

      expect(await lead.pullRecords(projectId, 'conflict')).toEqual([conflict]);
    });

    it('repeats the 409 with the same conflict and the current record', async () => {
      const { conflict } = await member.pushItem(staleItem);
      await lead.pushItem(buildRemark('Newest', { baseVersion: 3 }));

      const result = await member.pushItem(staleItem);

      expect(result).toMatchObject({ statusCode: 409, version: 3, conflict, record: { version: 4 } });
    });

    it('repeats the 409 without any record to a removed member', async () => {
      await member.pushItem(staleItem);
      await lead.removeMember(projectId, member.user.email);

      const result = await member.pushItem(staleItem);

      expect(result).toEqual({ id: staleItem.id, statusCode: 409, version: 3, error: expect.any(Object) });
    });

    it('lets a member resolve the conflict but not rewrite its copies', async () => {
      const { conflict } = await member.pushItem(staleItem);
      const target = { entity: 'conflict', entityId: conflict.id, projectId };

      await member.pushItem(buildEdit(target, { resolved: true, serverCopy: {} }));

      expect(await lead.pullRecord(target)).toMatchObject({ resolved: true, serverCopy: conflict.serverCopy });
    });

    it('does not let a phone create a conflict', async () => {
      const target = { entity: 'conflict', entityId: randomUUID(), projectId };

      const result = await member.pushItem(buildEdit(target, { resolved: false }, { baseVersion: 0 }));

      expect(result.statusCode).toBe(422);
    });

    it('keeps both shapes of a feature, each with its own area', async () => {
      const feature = buildFeature(projectId);
      const [leadShape, memberShape] = [SQUARE.slice(0, 3), [[-71.002, 42], ...SQUARE.slice(1)]];
      await lead.pushItems([feature, buildEdit(feature, { coordinates: leadShape })]);

      const { conflict } = await member.pushItem(buildEdit(feature, { coordinates: memberShape }));

      expect(conflict.serverCopy.record).toMatchObject({ coordinates: leadShape, areaM2: calculateAreaM2(leadShape) });
      expect(conflict.incomingCopy.record).toMatchObject({
        coordinates: memberShape,
        areaM2: calculateAreaM2(memberShape),
      });
    });
  });

  describe('rule 5: completion', () => {
    it('locks a valid complete sheet with a current baseVersion', async () => {
      await member.pushItem(buildEdit(sheet, COMPLETION));

      expect(await lead.pullRecord(sheet)).toMatchObject({ status: 'synced_locked', completedAt: getTime(30) });
    });

    it('locks a sheet that was created and completed offline, and still takes its photo', async () => {
      const newSheet = buildSheet(point, { answers: createWetlandAnswers(), ...COMPLETION });

      const results = await member.pushItems([newSheet, buildPhoto(newSheet)]);

      expect(results.map((result) => result.statusCode)).toEqual([200, 200]);
      expect((await lead.pullRecord(newSheet)).status).toBe('synced_locked');
    });

    it('refuses to complete an invalid sheet, and names the field', async () => {
      const result = await member.pushItem(buildEdit(sheet, { ...COMPLETION, 'answers.samplingDate': null }));

      expect(result).toMatchObject({ statusCode: 422, error: { message: expect.stringContaining('samplingDate') } });
    });

    it('refuses to complete a sheet whose template the server cannot check', async () => {
      const result = await member.pushItem(buildSheet(point, { templateVersion: 'unknown/1', ...COMPLETION }));

      expect(result).toMatchObject({ statusCode: 422, error: { code: 'invalid_sheet' } });
    });

    it('leaves a merged sheet a draft', async () => {
      await lead.pushItem(buildRemark('Unseen'));

      const { record } = await member.pushItem(buildEdit(sheet, COMPLETION));

      expect(record).toMatchObject({ status: 'draft', completedAt: null });
    });
  });

  describe('rule 6: a locked sheet', () => {
    beforeEach(() => lead.pushItem(buildEdit(sheet, COMPLETION)));

    it('is not changed by a stale item', async () => {
      const lockedRecord = await lead.pullRecord(sheet);

      await member.pushItem(buildRemark('Late', { updatedAt: getTime(60) }));

      expect(await lead.pullRecord(sheet)).toEqual(lockedRecord);
    });

    it('keeps a stale item in a conflict', async () => {
      const result = await member.pushItem(buildRemark('Late'));

      const incomingCopy = { record: { answers: { remarks: 'Late' } }, changedFields: ['answers.remarks'] };
      expect(result).toMatchObject({ statusCode: 409, conflict: { wasLocked: true, recordVersion: 2, incomingCopy } });
    });

    it.each([
      ['member', 'an edit', { 'answers.remarks': 'Edited' }],
      ['member', 'a reopening', { status: 'draft' }],
      ['member', 'a delete', { deleted: true }],
      ['lead', 'an edit', { 'answers.remarks': 'Edited' }],
      ['lead', 'an edit that resends the locked status', { 'answers.remarks': 'Edited', status: 'synced_locked' }],
    ])('refuses the %s %s of the current version', async (role, description, changes) => {
      const result = await { lead, member }[role].pushItem(buildEdit(sheet, changes, { baseVersion: 2 }));

      expect(result).toMatchObject({ statusCode: 403, error: { code: 'sheet_locked' } });
    });

    it('becomes a draft when the lead reopens it', async () => {
      await lead.pushItem(buildEdit(sheet, { status: 'draft' }, { baseVersion: 2 }));

      expect(await member.pullRecord(sheet)).toMatchObject({ status: 'draft', completedAt: null });
    });

    it('locks again when the lead reopens, edits and completes it offline', async () => {
      await lead.pushItem(buildEdit(sheet, { ...COMPLETION, 'answers.remarks': 'Corrected' }, { baseVersion: 2 }));

      expect(await member.pullRecord(sheet)).toMatchObject({
        status: 'synced_locked',
        answers: { remarks: 'Corrected' },
      });
    });

    it('keeps a member from deleting its sample point', async () => {
      const result = await member.pushItem(buildDelete(point));

      expect(result).toMatchObject({ statusCode: 403, error: { code: 'point_has_locked_sheet' } });
    });

    it('lets the lead delete its sample point', async () => {
      const result = await lead.pushItem(buildDelete(point));

      expect(result.statusCode).toBe(200);
    });
  });
});
