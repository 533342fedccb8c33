/** The rule numbers are those of "On the server" in docs/sync.md. */

import {
  buildEdit,
  buildFeature,
  buildPoint,
  getProjectTarget,
  getTime,
  MINUTE_MS,
  SERVER_START_MS,
  SQUARE,
} from './support/items.js';
import { setUpApi, STORE_TYPES } from './support/testApi.js';

const TWO_YEARS_MS = 2 * 365 * 24 * 60 * MINUTE_MS;

function shiftTime(time, offsetMs) {
  return new Date(new Date(time).getTime() + offsetMs).toISOString();
}

describe.each(STORE_TYPES)('rule 3: field merge on the %s store', (storeType) => {
  const api = setUpApi(storeType);
  let lead, member, projectId, point;

  const buildRename = (label, minute, fields) => buildEdit(point, { label }, { updatedAt: getTime(minute), ...fields });
  const pullLabel = async () => (await lead.pullRecord(point)).label;

  function pushWithClockOffset(client, item, offsetMs) {
    const shiftedItem = { ...item, updatedAt: shiftTime(item.updatedAt, offsetMs) };
    return client.pushItem(shiftedItem, { sentAt: shiftTime(SERVER_START_MS, offsetMs) });
  }

  beforeEach(async () => {
    ({ lead, member, projectId } = await api.createTeam());
    point = buildPoint(projectId);
    await lead.pushItem(point);
  });

  it('keeps both edits when two phones change different fields', async () => {
    await lead.pushItem(buildRename('Lead', 9));

    const result = await member.pushItem(buildEdit(point, { note: 'Culvert' }, { updatedAt: getTime(1) }));

    expect(result.statusCode).toBe(200);
    expect(await lead.pullRecord(point)).toMatchObject({ label: 'Lead', note: 'Culvert' });
  });

  it('lets the later edit of a field win when it arrives last', async () => {
    await lead.pushItem(buildRename('Earlier', 1));

    await member.pushItem(buildRename('Later', 2));

    expect(await pullLabel()).toBe('Later');
  });

  it('lets the later edit of a field win when it arrives first', async () => {
    await member.pushItem(buildRename('Later', 2));

    await lead.pushItem(buildRename('Earlier', 1));

    expect(await pullLabel()).toBe('Later');
  });

  it("compares fieldUpdatedAt, not the item's updatedAt", async () => {
    await lead.pushItem(buildRename('Later', 5));

    await member.pushItem(buildRename('Earlier', 9, { fieldUpdatedAt: { label: getTime(1) } }));

    expect(await pullLabel()).toBe('Later');
  });

  it('applies an edit of the current version whatever its time', async () => {
    await lead.pushItem(buildRename('Seen', 9));

    await member.pushItem(buildRename('Replaced', 1, { baseVersion: 2 }));

    expect(await pullLabel()).toBe('Replaced');
  });

  it("applies a phone's next edit after its clock jumped back", async () => {
    await member.pushItem(buildRename('First', 9));

    await member.pushItem(buildRename('Second', 1));

    expect(await pullLabel()).toBe('Second');
  });

  it("treats a user's second phone as another device", async () => {
    const tablet = await api.logIn(member.user.email);
    await member.pushItem(buildRename('Later', 9));

    await tablet.pushItem(buildRename('Earlier', 1));

    expect(await pullLabel()).toBe('Later');
  });

  it('does not let an earlier edit win from a clock that is two years ahead', async () => {
    await lead.pushItem(buildRename('Later', 2));

    await pushWithClockOffset(member, buildRename('Earlier', 1), TWO_YEARS_MS);

    expect(await pullLabel()).toBe('Later');
  });

  it('lets a later edit win from a clock that is two years behind', async () => {
    await lead.pushItem(buildRename('Earlier', 1));

    await pushWithClockOffset(member, buildRename('Later', 2), -TWO_YEARS_MS);

    expect(await pullLabel()).toBe('Later');
  });

  it("caps a time that is after sentAt at the server's time", async () => {
    await member.pushItem(buildRename('Future', 0, { updatedAt: shiftTime(SERVER_START_MS, TWO_YEARS_MS) }));
    api.clock.timeMs += MINUTE_MS;

    await lead.pushItem(buildRename('Present', 0, { updatedAt: shiftTime(SERVER_START_MS, 1) }));

    expect(await pullLabel()).toBe('Present');
  });

  it('does not count a resent, unchanged value as an edit', async () => {
    await lead.pushItem(buildEdit(point, { ...point.changes, note: 'Culvert' }, { updatedAt: getTime(9) }));

    await member.pushItem(buildRename('Edited', 1));

    expect(await pullLabel()).toBe('Edited');
  });

  it('delivers the winning value again to the phone whose edit lost', async () => {
    await lead.pushItem(buildRename('Later', 2));
    const { nextCursor } = await member.pullPage({ projectId });

    await member.pushItem(buildRename('Earlier', 1));

    const { changes } = await member.pullPage({ projectId, ...nextCursor });
    expect(changes).toContainEqual({ entity: 'samplePoint', record: expect.objectContaining({ label: 'Later' }) });
  });

  it('applies a project edit that was made offline before the project reached the server', async () => {
    const target = getProjectTarget(projectId);

    await lead.pushItem(buildEdit(target, { name: 'Renamed' }, { baseVersion: 0 }));

    expect((await lead.pullRecord(target)).name).toBe('Renamed');
  });

  describe("a feature's geometry is one field", () => {
    const TRIANGLE = SQUARE.slice(0, 3);
    const buildVertices = (coordinates, method) => coordinates.map(() => ({ method }));
    let feature;

    beforeEach(async () => {
      feature = buildFeature(projectId, { vertices: buildVertices(SQUARE, 'tap') });
      await lead.pushItem(feature);
    });

    it('never mixes one shape with the metadata of another', async () => {
      const flaggedShape = { coordinates: SQUARE, vertices: buildVertices(SQUARE, 'flag') };
      const walkedShape = { geometryType: 'line', coordinates: TRIANGLE, vertices: buildVertices(TRIANGLE, 'walk') };
      await lead.pushItem(buildEdit(feature, flaggedShape, { updatedAt: getTime(2) }));

      await member.pushItem(buildEdit(feature, walkedShape, { updatedAt: getTime(1) }));

      expect(await lead.pullRecord(feature)).toMatchObject({ geometryType: 'polygon', ...flaggedShape });
    });

    it('drops the old metadata when only coordinates are sent', async () => {
      await lead.pushItem(buildEdit(feature, { coordinates: TRIANGLE }));

      expect(await lead.pullRecord(feature)).toMatchObject({ coordinates: TRIANGLE, vertices: [] });
    });
  });
});
