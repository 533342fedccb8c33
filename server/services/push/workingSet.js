import { ENTITY_NAMES } from '@sedgeline/domain/records/entities.js';
import { compact, groupBy, uniq } from 'es-toolkit';
import { saveProjectChanges } from '../entries.js';
import { isPositionEdit, REFERENCE_FIELDS } from './itemAccess.js';

const CHILD_ENTITIES = ENTITY_NAMES.filter((entity) => entity !== 'project');

/**
 * The records that one push reads and writes. Loading and saving them in batches keeps the number of statements
 * independent of the number of items, and each item sees the effect of those before it.
 */
export class WorkingSet {
  #projectEntries;
  #childEntries = new Map();
  #storedRecords = new Map();
  #changedProjectIds = new Set();
  #changedChildIds = new Set();

  /** @param {object[]} projectEntries - the projects whose row locks the transaction holds */
  constructor(projectEntries) {
    this.#projectEntries = new Map(projectEntries.map((entry) => [entry.record.id, entry]));
  }

  /** Loads what `items` edit or refer to, from whichever project holds it. */
  async loadRecords(transaction, items) {
    const referenceFields = Object.keys(REFERENCE_FIELDS);
    const listIds = (item) => [item.entityId, ...referenceFields.map((field) => item.changes[field])];
    const ids = uniq(compact(items.flatMap(listIds)));
    const pointIds = items
      .filter((item) => item.entity === 'samplePoint' && (item.changes.deleted || isPositionEdit(item)))
      .map((item) => item.entityId);

    const entries = await transaction.listPointDatasheets(pointIds);
    // Every table is searched, because an id that two entities shared would break the pull order.
    for (const entity of CHILD_ENTITIES) entries.push(...(await transaction.listEntries(entity, ids)));
    for (const entry of entries) {
      this.#childEntries.set(entry.record.id, entry);
      this.#storedRecords.set(entry.record.id, entry.record);
    }
  }

  /** @returns {object|undefined} the entry of a locked project */
  getProjectEntry(projectId) {
    return this.#projectEntries.get(projectId);
  }

  /** @returns {object|undefined} the entry of any record other than a project */
  getChildEntry(id) {
    return this.#childEntries.get(id);
  }

  /** @returns {object[]} the datasheet records of a sample point that an item deletes or moves */
  listDatasheets(samplePointId) {
    return [...this.#childEntries.values()]
      .filter(({ entity, record }) => entity === 'datasheet' && record.samplePointId === samplePointId)
      .map((entry) => entry.record);
  }

  /** Adds or replaces an entry, to be saved by saveChanges. */
  putEntry(entry) {
    const { id, projectId } = entry.record;
    this.#changedProjectIds.add(projectId);
    if (entry.entity === 'project') {
      this.#projectEntries.set(id, entry);
      return;
    }
    this.#childEntries.set(id, entry);
    this.#changedChildIds.add(id);
  }

  /** @returns {Promise<Array<{projectId: string, previousChangedAt: string, nextCursor: object}>>} one per changed project */
  async saveChanges(transaction, clock) {
    const changedEntries = [...this.#changedChildIds].map((id) => this.#childEntries.get(id));
    const entriesByProject = groupBy(changedEntries, (entry) => entry.record.projectId);
    const cursors = [];

    for (const id of this.#changedProjectIds) {
      const projectEntry = this.#projectEntries.get(id);
      const entries = entriesByProject[id] ?? [];
      const since = await saveProjectChanges(transaction, clock, projectEntry, entries, this.#storedRecords);
      const afterId = [id, ...entries.map((entry) => entry.record.id)].sort().at(-1);
      cursors.push({ projectId: id, previousChangedAt: projectEntry.record.changedAt, nextCursor: { since, afterId } });
    }
    return cursors;
  }
}
