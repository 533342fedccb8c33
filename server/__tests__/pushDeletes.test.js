/** The rule numbers are those of "On the server" in docs/sync.md. */

import { buildDelete, buildEdit, buildPoint, buildSheet, getProjectTarget, getTime } from './support/items.js';
import { setUpApi, STORE_TYPES } from './support/testApi.js';

describe.each(STORE_TYPES)('rule 7: deleted is an ordinary field on the %s store', (storeType) => {
  const api = setUpApi(storeType);
  let lead, member, projectId, point;

  beforeEach(async () => {
    ({ lead, member, projectId } = await api.createTeam());
    point = buildPoint(projectId);
    await lead.pushItem(point);
  });

  it("applies a delete item's changes to the tombstone", async () => {
    await lead.pushItem(buildDelete(point, { changes: { label: 'SP-2' } }));

    expect(await member.pullRecord(point)).toMatchObject({ deleted: true, label: 'SP-2' });
  });

  it('stores a record that was created and deleted offline', async () => {
    const deletedPoint = { ...buildPoint(projectId), op: 'delete' };

    await lead.pushItem(deletedPoint);

    expect(await member.pullRecord(deletedPoint)).toMatchObject({ deleted: true, label: 'SP-1' });
  });

  describe.each(['before', 'after'])("when a teammate's work arrives %s the delete", (order) => {
    async function deleteAndRestoreAround(item) {
      if (order === 'before') await member.pushItem(item);
      const { version } = await lead.pushItem(buildDelete(point, { updatedAt: getTime(5) }));
      if (order === 'after') await member.pushItem(item);
      await lead.pushItem(buildEdit(point, { deleted: false }, { baseVersion: version }));
    }

    it('restores the record with the edit', async () => {
      await deleteAndRestoreAround(buildEdit(point, { label: 'SP-2' }));

      expect(await lead.pullRecord(point)).toMatchObject({ deleted: false, label: 'SP-2' });
    });

    it('restores the record with the new child', async () => {
      const sheet = buildSheet(point, { 'answers.slope': 2 });

      await deleteAndRestoreAround(sheet);

      expect(await lead.pullRecord(sheet)).toMatchObject({ deleted: false, answers: { slope: 2 } });
    });
  });

  it('does not undo a delete when a later edit arrives', async () => {
    await lead.pushItem(buildDelete(point));

    await member.pushItem(buildEdit(point, { label: 'SP-2' }, { updatedAt: getTime(9) }));

    expect((await lead.pullRecord(point)).deleted).toBe(true);
  });

  it('accepts work for a deleted project', async () => {
    await lead.pushItem(buildDelete(getProjectTarget(projectId)));

    const result = await member.pushItem(buildPoint(projectId));

    expect(result.statusCode).toBe(200);
  });
});
