/** Reviewing and resolving conflicts. */
import { isEqual, orderBy } from 'es-toolkit';
import { listContestedFields } from './conflictFields.js';
import { updateRecord } from './edits.js';
import { getProjectAccess } from './projects.js';
import { RecordError } from './RecordError.js';
import { describeRecords } from './recordLabels.js';
import { listUnresolvedConflictIds } from './recordQueries.js';
import { removeRecords } from './records.js';

function buildReview(conflictId, descriptions) {
  const { record: conflict, label, projectName, isHidden } = descriptions.get(conflictId);
  // A pull that stops between pages can deliver a conflict before its record.
  const record = descriptions.get(conflict.entityId)?.record ?? null;
  const isReady = record !== null && record.version >= conflict.recordVersion;

  return {
    conflict,
    record,
    label,
    projectName,
    isReady,
    fields: isReady ? listContestedFields(conflict, record) : [],
    isLocked: record?.status === 'synced_locked',
    isRecordDeleted: isHidden,
    needsCompletion: conflict.incomingCopy.record.status === 'complete' && record?.status === 'draft',
  };
}

/**
 * A review has the `conflict`, the phone's current `record`, its `label` and `projectName`, and:
 *
 * - `isReady`: the record has reached the conflict's version. Until then `fields` is empty and it cannot be resolved.
 * - `fields`: see `listContestedFields`.
 * - `isLocked`: only the lead can write a pick, which reopens the sheet.
 * - `isRecordDeleted`: the record or an ancestor is deleted, and can be restored.
 * - `needsCompletion`: the incoming side marked the sheet complete, and the merge left it a draft.
 *
 * @param {object} sql
 * @param {string} conflictId
 * @returns {Promise<object|null>} null when the conflict is not on the phone
 */
export async function getConflictReview(sql, conflictId) {
  const descriptions = await describeRecords(sql, [conflictId]);
  return descriptions.has(conflictId) ? buildReview(conflictId, descriptions) : null;
}

/** Returns the review of each unresolved conflict, newest first. */
export async function listOpenConflicts(sql) {
  const conflictIds = await listUnresolvedConflictIds(sql);
  const descriptions = await describeRecords(sql, conflictIds);
  const reviews = conflictIds.map((conflictId) => buildReview(conflictId, descriptions));
  return orderBy(reviews, [(review) => review.conflict.createdAt], ['desc']);
}

function getPickedChanges(fields, picks) {
  const changes = {};
  for (const field of fields) {
    const pickedSide = field[picks[field.key] ?? 'current'];
    if (!isEqual(pickedSide.value, field.current.value)) Object.assign(changes, pickedSide.changes);
  }
  return changes;
}

async function getReopeningChanges(sql, user, { conflict, isLocked }) {
  if (!isLocked) return {};

  const { isLead } = await getProjectAccess(sql, user, conflict.projectId);
  if (isLead) return { status: 'draft', completedAt: null };
  throw new RecordError(
    `datasheet ${conflict.entityId} is locked and user ${user.id} is not the lead`,
    'This sheet is locked. Ask the project lead to reopen it.',
  );
}

/**
 * Writes the picks that differ from the current values as an ordinary edit, and marks the conflict resolved.
 *
 * @param {object} sql - a transaction
 * @param {{user: object, createId: Function, getNow: Function}} context
 * @param {string} conflictId
 * @param {object} [picks] - `server`, `incoming` or `current` (the default) by field key
 */
export async function resolveConflict(sql, context, conflictId, picks = {}) {
  const review = await getConflictReview(sql, conflictId);
  if (!review?.isReady) {
    throw new RecordError(
      `conflict ${conflictId} is missing or ahead of its record`,
      'Sync first, then review this conflict.',
    );
  }

  const pickedChanges = getPickedChanges(review.fields, picks);
  if (Object.keys(pickedChanges).length > 0) {
    const { entity, entityId } = review.conflict;
    const changeSet = { ...pickedChanges, ...(await getReopeningChanges(sql, context.user, review)) };
    await updateRecord(sql, context, { entity, entityId, changeSet });
  }

  // Version 0 marks a conflict that a restored server has lost (see sync/serverRestore.js). It would refuse the edit.
  if (review.conflict.version === 0) await removeRecords(sql, [conflictId]);
  else await updateRecord(sql, context, { entity: 'conflict', entityId: conflictId, changeSet: { resolved: true } });
}

/** Resolves every open conflict that has nothing to decide, and returns their count. */
export async function acceptMerges(sql, context) {
  const reviews = await listOpenConflicts(sql);
  const merges = reviews.filter((review) => review.isReady && review.fields.length === 0);
  for (const { conflict } of merges) await resolveConflict(sql, context, conflict.id);
  return merges.length;
}
