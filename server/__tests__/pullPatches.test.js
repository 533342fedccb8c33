import { applyChanges } from '@sedgeline/domain/records/changes.js';
import { buildEdit, buildLargeAnswers, buildPhoto, buildPoint, buildSheet, JPEG_BYTES } from './support/items.js';
import { setUpApi, STORE_TYPES } from './support/testApi.js';

describe.each(STORE_TYPES)('GET /sync/pull with allowPatches on the %s store', (storeType) => {
  const api = setUpApi(storeType);
  let lead, member, projectId, sheet, photo, cursor;

  async function pullChange(client, entity, query) {
    const { changes } = await client.pullPage({ projectId, ...cursor, allowPatches: true, ...query });
    return changes.find((change) => change.entity === entity);
  }

  beforeEach(async () => {
    ({ lead, member, projectId } = await api.createTeam());
    const point = buildPoint(projectId);
    sheet = buildSheet(point, { answers: { landform: 'Terrace', county: 'Tioga' } });
    photo = buildPhoto(sheet);
    await lead.pushItems([point, sheet, photo]);
    cursor = (await member.pullPage({ projectId })).nextCursor;
  });

  it('sends a patch that turns the previous record into the current one', async () => {
    const previousRecord = await member.pullRecord(sheet);
    await lead.pushItem(buildEdit(sheet, { 'answers.slopePercent': 2, 'answers.county': null }));

    const { patch } = await pullChange(member, 'datasheet');

    expect(patch.baseChangedAt).toBe(previousRecord.changedAt);
    expect(applyChanges(previousRecord, patch.changes)).toEqual(await member.pullRecord(sheet));
  });

  it('leaves unchanged fields out of a patch', async () => {
    await lead.pushItem(buildEdit(sheet, { 'answers.slopePercent': 2 }));

    const { patch } = await pullChange(member, 'datasheet');

    expect(patch.changes).toEqual({ 'answers.slopePercent': 2, version: 2, changedAt: expect.any(String) });
  });

  describe('sends the whole record', () => {
    it('unless the caller allows patches', async () => {
      await lead.pushItem(buildEdit(sheet, { 'answers.slopePercent': 2 }));

      expect(await pullChange(member, 'datasheet', { allowPatches: '' })).toHaveProperty('record.version', 2);
    });

    it('to the author of the change', async () => {
      await lead.pushItem(buildEdit(sheet, { 'answers.slopePercent': 2 }));

      expect(await pullChange(lead, 'datasheet')).toHaveProperty('record.version', 2);
    });

    it('to the author of the previous change, whose phone calculated its copy’s results itself', async () => {
      await member.pushItem(buildEdit(sheet, { 'answers.slopePercent': 2 }));

      expect(await pullChange(lead, 'datasheet')).toHaveProperty('record.version', 2);
    });

    it('when it changed twice after the cursor', async () => {
      await lead.pushItem(buildEdit(sheet, { 'answers.slopePercent': 2 }));
      await lead.pushItem(buildEdit(sheet, { 'answers.county': 'Broome' }, { baseVersion: 2 }));

      expect(await pullChange(member, 'datasheet')).toHaveProperty('record.version', 3);
    });

    it('when the change is large', async () => {
      await lead.pushItem(buildEdit(sheet, { answers: buildLargeAnswers(1) }));

      expect(await pullChange(member, 'datasheet')).toHaveProperty('record.version', 2);
    });

    it('when an upload changed it after the edit', async () => {
      await lead.pushItem(buildEdit(photo, { caption: 'Soil profile' }));
      await lead.request('POST', `/photos?id=${photo.entityId}`, JPEG_BYTES, { 'Content-Type': 'image/jpeg' });

      expect(await pullChange(member, 'photo')).toHaveProperty('record.remoteKey', expect.any(String));
    });
  });
});
