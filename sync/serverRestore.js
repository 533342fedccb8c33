/** A server that was restored from a backup has lost what it acknowledged since. The phone's copies are the only ones. */
import { flattenFields } from '@sedgeline/domain/records/changes.js';
import { ENTITIES } from '@sedgeline/domain/records/entities.js';
import { pick } from 'es-toolkit';
import { getLocalValue, setLocalValue } from '../db/localValues.js';
import { buildMemberItem, listMembers } from '../db/members.js';
import { removePullCursor } from '../db/pullCursors.js';
import { listRecordItems, removeItems, saveItems } from '../db/queue.js';
import { buildItem, mergeItems } from '../db/queueItem.js';
import { listServerCopiesChangedSince } from '../db/recordQueries.js';
import { saveServerCopies } from '../db/serverCopies.js';
import { addUpload } from '../db/uploads.js';

const HANDLED_BACKUP_KEY = 'restoredBackupTime';

/** Queues all the fields of a record at their original time, in one item with any edits that were already queued. */
async function queueWholeRecord(sql, context, { entity, record }, baseVersion) {
  const { id: entityId, projectId, updatedAt } = record;
  const changes = flattenFields(pick(record, Object.keys(ENTITIES[entity].schema.shape)));
  if (changes.status === 'synced_locked') changes.status = 'complete';

  const item = buildItem(context, { entity, entityId, projectId, baseVersion, updatedAt, changes });
  const laterItems = await listRecordItems(sql, [entityId]);
  const laterItemIds = laterItems.map(({ id }) => id);
  await removeItems(sql, laterItemIds);
  await saveItems(sql, [laterItems.reduce(mergeItems, item)]);
}

async function requeueProject(sql, context, project, backupTime) {
  await removePullCursor(sql, project.id);
  if (project.ownerId !== context.user.id) return;

  // At baseVersion 0 a project is created, which changes nothing when the server has it.
  const baseVersion = project.createdAt >= backupTime ? 0 : 1;
  await queueWholeRecord(sql, context, { entity: 'project', record: project }, baseVersion);

  const members = await listMembers(sql, project.id);
  const memberItems = members
    .filter((member) => member.state === 'active' && !member.isLead)
    .map(({ email }) => buildMemberItem(context, { projectId: project.id, email, deleted: false }));
  await saveItems(sql, memberItems);
}

/** The record is sent as new. If the server has it, the two are merged, and a conflict keeps both sheets or shapes. */
async function requeueRecord(sql, context, { entity, record }) {
  const { fileSystem, recordFiles, user } = context;
  await queueWholeRecord(sql, context, { entity, record }, 0);
  await saveServerCopies(sql, user, [{ entity, id: record.id, serverCopy: null }]);

  const hasLocalFile = ENTITIES[entity].hasFile && (await fileSystem.exists(recordFiles.getFileUri(entity, record.id)));
  if (hasLocalFile) await addUpload(sql, record.id);
}

/** Only the server creates conflicts, so a lost one is reviewed on this phone alone. Version 0 marks it. */
function detachConflict(sql, { user }, conflict) {
  const serverCopy = { ...conflict, version: 0, recordVersion: 0 };
  return saveServerCopies(sql, user, [{ entity: 'conflict', id: conflict.id, serverCopy }]);
}

/**
 * Queues every record and file that synced after the backup, once for each `backupTime`. It must commit before the
 * first sync with the restored server, which would replace or remove those records.
 *
 * @param {object} sql - a transaction
 * @param {{user: object, createId: Function, getNow: Function, fileSystem: object, recordFiles: object}} context
 * @param {string} backupTime - on the server's clock
 */
export async function requeueWorkSinceBackup(sql, context, backupTime) {
  if ((await getLocalValue(sql, HANDLED_BACKUP_KEY)) === backupTime) return;

  for (const { entity, record } of await listServerCopiesChangedSince(sql, backupTime)) {
    if (entity === 'project') await requeueProject(sql, context, record, backupTime);
    else if (entity === 'conflict') await detachConflict(sql, context, record);
    else await requeueRecord(sql, context, { entity, record });
  }
  await setLocalValue(sql, HANDLED_BACKUP_KEY, backupTime);
}
