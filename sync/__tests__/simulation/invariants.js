/** Each function returns the violations of one invariant, once the phones have settled. */
import { getFieldValue } from '@sedgeline/domain/records/changes.js';
import { MAX_PULL_PAGE_SIZE } from '@sedgeline/domain/records/limits.js';
import { isEqual, uniqBy } from 'es-toolkit';
import { listRefusedItems } from '../support/team.js';

/** Returns `{ entity, record }` for all that the server lets the phone's user read. */
async function listServerChanges(phone) {
  const changes = [];
  let page = { hasMore: true };
  while (page.hasMore) {
    page = await phone.workspace.api.pullChanges({ ...page.nextCursor, limit: MAX_PULL_PAGE_SIZE });
    changes.push(...page.changes);
  }
  return changes;
}

const findRecord = (changes, id) => changes.find(({ record }) => record.id === id)?.record ?? null;

/** A conflict needs a version after the item's `baseVersion` that another phone wrote. */
export function listSelfConflicts({ answeredItems }) {
  const versionedAnswers = answeredItems.filter(({ result }) => result.version !== undefined);
  // The first answer that names a version is the one that wrote it.
  const writes = uniqBy(versionedAnswers, ({ item, result }) => `${item.entityId}/${result.version}`);

  return answeredItems
    .filter(({ result }) => result.statusCode === 409)
    .filter(({ phone, item, result }) => {
      const otherWrites = writes.filter((write) => write.phone !== phone && write.item.entityId === item.entityId);
      return !otherWrites.some(({ result: { version } }) => version > item.baseVersion && version <= result.version);
    })
    .map(({ item }) => item);
}

/** A locked sheet has exactly the answers that a user saw on it while it was marked complete. */
export function listUnseenLocks({ lockedSheets, completedSheets }) {
  return lockedSheets.filter(
    ({ id, answers }) => !completedSheets.some((sheet) => sheet.id === id && isEqual(sheet.answers, answers)),
  );
}

/** A typed value is current, knowingly replaced, listed in an open conflict, or under "Not accepted". */
export async function listLostEntries({ phones, entries, replacedValues }) {
  const [leadPhone] = phones;
  const keptValues = new Set(replacedValues);
  for (const review of await leadPhone.store.listOpenConflicts()) {
    for (const { server, incoming } of review.fields) keptValues.add(server.value).add(incoming.value);
  }
  for (const phone of phones) {
    const refusedValues = (await listRefusedItems(phone)).flatMap((item) => Object.values(item.changes));
    for (const value of refusedValues) keptValues.add(value);
  }

  const changes = await listServerChanges(leadPhone);
  const isCurrent = ({ sheetId, path, value }) => getFieldValue(findRecord(changes, sheetId) ?? {}, path) === value;
  return entries.filter((entry) => !isCurrent(entry) && !keptValues.has(entry.value));
}

/** Once its refused work is discarded, a phone holds nothing unsynced, and exactly the records that its user may read. */
export async function listDivergences({ phones, records }) {
  const allChanges = await listServerChanges(phones[0]);
  const allRecords = [...records, ...allChanges.map(({ entity, record }) => ({ entity, id: record.id }))];
  const divergences = [];

  for (const [phoneIndex, phone] of phones.entries()) {
    const { pendingItems, refusedItems } = await phone.store.getUnsyncedWork();
    for (const item of refusedItems) await phone.store.discardRefusedItem(item.id);
    for (const project of await phone.store.listReadOnlyProjects()) {
      await phone.store.discardReadOnlyProject(project.id);
    }
    divergences.push(...pendingItems.map((pendingItem) => ({ phoneIndex, pendingItem })));

    const changes = await listServerChanges(phone);
    for (const { entity, id } of uniqBy(allRecords, (record) => record.id)) {
      const actual = await phone.store.getRecord(entity, id);
      const expected = findRecord(changes, id);
      if (!isEqual(actual, expected)) divergences.push({ phoneIndex, entity, actual, expected });
    }
  }
  return divergences;
}
