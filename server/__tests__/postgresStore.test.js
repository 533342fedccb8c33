import { ENTITIES, ENTITY_NAMES } from '@sedgeline/domain/records/entities.js';
import { getTableColumns } from 'drizzle-orm';
import { range, without } from 'es-toolkit';
import pg from 'pg';
import { createWetlandAnswers } from '../../dev/sampleAnswers.js';
import { createTestDatabase } from '../../dev/testing/testDatabase.js';
import { createLogger } from '../logger.js';
import { setFields } from '../services/entries.js';
import { openPostgresStore } from '../store/postgresStore.js';
import { RECORD_TABLES } from '../store/schema/records.js';
import {
  buildEdit,
  buildFeature,
  buildMapLayer,
  buildPhoto,
  buildPoint,
  buildSheet,
  getTime,
} from './support/items.js';
import { setUpApi } from './support/testApi.js';

describe('the PostgreSQL store', () => {
  const api = setUpApi('postgres');

  async function countStatements(sendRequest) {
    const querySpy = jest.spyOn(pg.Client.prototype, 'query');
    await sendRequest();
    const statementCount = querySpy.mock.calls.length;
    querySpy.mockRestore();
    return statementCount;
  }

  it.each(ENTITY_NAMES)('has a column for every field of a %s', (entity) => {
    const fieldNames = Object.keys(ENTITIES[entity].schema.shape);

    expect(Object.keys(getTableColumns(RECORD_TABLES[entity]))).toEqual(expect.arrayContaining(fieldNames));
  });

  it('migrates an empty database when several instances start together', async () => {
    const { databaseUrl, dropDatabase } = await createTestDatabase();
    const logger = createLogger({ level: 'silent' });
    const openAndClose = async () => (await openPostgresStore({ databaseUrl, logger })).close();

    const outcomes = await Promise.allSettled(range(4).map(openAndClose));

    await dropDatabase();
    expect(outcomes.filter((outcome) => outcome.status === 'rejected')).toEqual([]);
  });

  it('runs as many statements for a push of 200 items as for one of 2', async () => {
    const { lead, projectId } = await api.createTeam();
    const buildItems = (pointCount) =>
      range(pointCount)
        .map(() => buildPoint(projectId))
        .flatMap((point) => [point, buildSheet(point)]);

    const smallPushCount = await countStatements(() => lead.pushItems(buildItems(1)));
    const largePushCount = await countStatements(() => lead.pushItems(buildItems(100)));

    expect(largePushCount).toBe(smallPushCount);
  });

  it.each(without(ENTITY_NAMES, 'project'))('writes the JSON of a %s with the values of its entry', async (entity) => {
    const { lead, member, projectId } = await api.createTeam();
    const point = buildPoint(projectId, { lat: 42.1 + 1e-14, accuracyM: 1e-7, note: 'A "wet" spot\n\\ 🌿' });
    const sheet = buildSheet(point, { answers: createWetlandAnswers(), status: 'complete', completedAt: getTime(1) });
    await lead.pushItems([point, sheet, buildFeature(projectId), buildPhoto(sheet), buildMapLayer(projectId)]);
    await member.pushItem(buildEdit(sheet, { 'answers.county': 'Broome' }, { baseVersion: 0 }));

    const [record] = await lead.pullRecords(projectId, entity);

    const [entry] = await api.server.store.listEntries(entity, [record.id]);
    expect(record).toEqual(entry.record);
  });

  it('never moves a record to another project', async () => {
    const { lead, projectId } = await api.createTeam();
    const point = buildPoint(projectId);
    await lead.pushItem(point);
    const [entry] = await api.server.store.listEntries('samplePoint', [point.entityId]);

    const movedEntry = setFields(entry, { projectId: await api.createProject(lead) });

    await expect(api.server.store.saveEntries([movedEntry])).rejects.toThrow('another project');
  });
});
