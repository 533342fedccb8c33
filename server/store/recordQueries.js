import { and, eq, getTableColumns, gt, inArray, or, sql } from 'drizzle-orm';
import { alias, unionAll } from 'drizzle-orm/pg-core';
import { mapValues } from 'es-toolkit';
import { matchAny, selectRecordJson, selectRows, toEntry, toRow } from './rows.js';
import { itemResults } from './schema/accounts.js';
import { conflicts, datasheets, RECORD_TABLES } from './schema/records.js';

/**
 * @param {object} database - a Drizzle database or transaction
 * @returns {object} the store's queries for synced records
 */
export function createRecordQueries(database) {
  async function selectEntries(entity, condition) {
    const rows = await database.select().from(RECORD_TABLES[entity]).where(condition);
    return rows.map((row) => toEntry(entity, row));
  }

  async function upsertRows(table, rows) {
    const excluded = alias(table, 'excluded');
    const { rowCount } = await database
      .insert(table)
      .select(selectRows(table, rows))
      .onConflictDoUpdate({
        target: table.id,
        set: mapValues(getTableColumns(table), (column, columnKey) => sql`${excluded[columnKey]}`),
        // Two projects have separate locks, so both can create one id at once. The second must not overwrite it.
        setWhere: eq(getProjectColumn(table), getProjectColumn(excluded)),
      });
    if (rowCount !== rows.length) {
      throw new Error(`saved ${rowCount} of ${rows.length} rows: an id is in another project`);
    }
  }

  function selectChangeKeys(entity, { projectIds, since, afterId, limit }) {
    const table = RECORD_TABLES[entity];
    // With one project, `in` becomes an equality and the pull index returns rows in order; `= any` would sort them.
    const isInProjects = inArray(getProjectColumn(table), projectIds);
    return database
      .select({
        entity: sql`${entity}::text`,
        id: table.id,
        changedAt: table.changedAt,
        byteCount: table.recordByteCount,
        patch: table.patch,
      })
      .from(table)
      .where(and(isInProjects, matchPastCursor(table, since, afterId)))
      .orderBy(table.changedAt, table.id)
      .limit(limit);
  }

  return {
    /** Returns the entries that exist among `ids`, in no particular order. Projects have their own query. */
    async listEntries(entity, ids) {
      if (ids.length === 0) return [];
      return selectEntries(entity, matchAny(RECORD_TABLES[entity].id, ids));
    },

    /** Like listEntries, but returns `{ id, json }` with each record as JSON text. */
    async listRecordJson(entity, ids) {
      const table = RECORD_TABLES[entity];
      return database
        .select({ id: table.id, json: selectRecordJson(table) })
        .from(table)
        .where(matchAny(table.id, ids));
    },

    async listPointDatasheets(samplePointIds) {
      if (samplePointIds.length === 0) return [];
      return selectEntries('datasheet', matchAny(datasheets.samplePointId, samplePointIds));
    },

    async listConflictsByAuthor(userId) {
      const matchAuthor = (copyColumn) => sql`${copyColumn} ->> 'authorId' = ${userId}`;
      return selectEntries('conflict', or(matchAuthor(conflicts.serverCopy), matchAuthor(conflicts.incomingCopy)));
    },

    /** Inserts or replaces entries, with one statement per entity, parents first. */
    async saveEntries(entries) {
      for (const [entity, table] of Object.entries(RECORD_TABLES)) {
        const rows = entries.filter((entry) => entry.entity === entity).map(toRow);
        if (rows.length > 0) await upsertRows(table, rows);
      }
    },

    /** Returns `{ entity, id, changedAt, byteCount, patch }` of the first `limit` records past the cursor, in pull order. */
    async listChangeKeys(query) {
      const selections = Object.keys(RECORD_TABLES).map((entity) => selectChangeKeys(entity, query));
      return unionAll(...selections)
        .orderBy(sql`changed_at`, sql`id`)
        .limit(query.limit);
    },
  };
}

/**
 * @param {object} database - a Drizzle database or transaction
 * @returns {object} the store's queries for the results of answered queue items
 */
export function createItemResultQueries(database) {
  return {
    async listItemResults(userId, itemIds) {
      const rows = await database
        .select({ result: itemResults.result })
        .from(itemResults)
        .where(and(eq(itemResults.userId, userId), matchAny(itemResults.itemId, itemIds)));
      return rows.map((row) => row.result);
    },

    /** Keeps the first result of an item. */
    async insertItemResults(userId, results) {
      if (results.length === 0) return;
      const rows = results.map((result) => ({ userId, itemId: result.id, result }));
      await database.insert(itemResults).select(selectRows(itemResults, rows)).onConflictDoNothing();
    },

    async deleteItemResults(userId) {
      await database.delete(itemResults).where(eq(itemResults.userId, userId));
    },
  };
}

// A project is its own project.
function getProjectColumn(table) {
  return table.projectId ?? table.id;
}

function matchPastCursor(table, since, afterId) {
  if (since === null) return undefined;
  if (afterId === null) return gt(table.changedAt, since);
  return sql`(${table.changedAt}, ${table.id}) > (${since}, ${afterId})`;
}
