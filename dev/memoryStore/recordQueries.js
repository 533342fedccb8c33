import { ENTITIES, ENTITY_NAMES } from '@sedgeline/domain/records/entities.js';
import { mapValues, pick, sortBy } from 'es-toolkit';

/**
 * @param {object} users - the table of users
 * @param {() => object} createTable
 * @returns {object} the store's queries for projects, members, synced records and item results
 */
export function createRecordQueries(users, createTable) {
  const tables = mapValues(ENTITIES, () => createTable());
  const memberships = createTable();
  const itemResults = createTable();

  function addMembers(entry) {
    const memberIds = memberships.findRows((row) => row.projectId === entry.record.id).map((row) => row.userId);
    const members = users.getRows(memberIds).map((user) => pick(user, ['id', 'email', 'displayName']));
    return { ...entry, record: { ...entry.record, memberIds, members } };
  }

  const listProjects = async (ids) => tables.project.getRows([...ids].sort()).map(addMembers);

  return {
    listProjects,
    lockProjects: listProjects,
    listProjectIds: async (userId) => memberships.findRows((row) => row.userId === userId).map((row) => row.projectId),
    async insertProject(entry) {
      if (tables.project.getRow(entry.record.id)) return false;
      tables.project.setRow(entry.record.id, entry);
      return true;
    },
    async deleteProject(projectId) {
      memberships.deleteRows((row) => row.projectId === projectId);
      for (const table of Object.values(tables)) table.deleteRows(({ record }) => record.projectId === projectId);
    },

    insertMember: async (projectId, userId) => memberships.setRow(`${projectId}/${userId}`, { projectId, userId }),
    async deleteMember(projectId, userId) {
      memberships.deleteRows((row) => row.projectId === projectId && row.userId === userId);
    },

    listEntries: async (entity, ids) => tables[entity].getRows(ids),
    async listRecordJson(entity, ids) {
      return tables[entity].getRows(ids).map(({ record }) => ({ id: record.id, json: JSON.stringify(record) }));
    },
    async listPointDatasheets(samplePointIds) {
      return tables.datasheet.findRows(({ record }) => samplePointIds.includes(record.samplePointId));
    },
    async listConflictsByAuthor(userId) {
      const listAuthorIds = (conflict) => [conflict.serverCopy.authorId, conflict.incomingCopy.authorId];
      return tables.conflict.findRows(({ record }) => listAuthorIds(record).includes(userId));
    },
    async saveEntries(entries) {
      for (const entry of entries) tables[entry.entity].setRow(entry.record.id, entry);
    },
    async listChangeKeys({ projectIds, since, afterId, limit }) {
      const isListed = ({ record }) => projectIds.includes(record.projectId) && isPastCursor(record, since, afterId);
      const entries = ENTITY_NAMES.flatMap((entity) => tables[entity].findRows(isListed));
      const sortedEntries = sortBy(entries, [({ record }) => record.changedAt, ({ record }) => record.id]);
      return sortedEntries.slice(0, limit).map(toChangeKey);
    },

    async listItemResults(userId, itemIds) {
      return itemResults.getRows(itemIds.map((itemId) => `${userId}/${itemId}`)).map((row) => row.result);
    },
    async insertItemResults(userId, results) {
      for (const result of results) {
        const key = `${userId}/${result.id}`;
        if (!itemResults.getRow(key)) itemResults.setRow(key, { userId, result });
      }
    },
    deleteItemResults: async (userId) => itemResults.deleteRows((row) => row.userId === userId),
  };
}

function isPastCursor({ changedAt, id }, since, afterId) {
  if (since === null || changedAt > since) return true;
  return changedAt === since && afterId !== null && id > afterId;
}

function toChangeKey({ entity, record, patch }) {
  const byteCount = Buffer.byteLength(JSON.stringify(record));
  return { entity, id: record.id, changedAt: record.changedAt, byteCount, patch };
}
