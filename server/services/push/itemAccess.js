import { ENTITIES } from '@sedgeline/domain/records/entities.js';
import { isEqual } from 'es-toolkit';
import { ApiError } from '../../errors.js';
import { requireLead, requireMember } from '../projectAccess.js';

/** The fields that hold another record's id, with the entities that each may name. */
export const REFERENCE_FIELDS = {
  samplePointId: ['samplePoint'],
  parentId: ['datasheet', 'feature', 'samplePoint'],
  studyAreaId: ['mapLayer', 'feature'],
};

/**
 * @param {object} record - of any entity
 * @returns {boolean} whether it is a locked datasheet
 */
export function isLocked(record) {
  return record.status === 'synced_locked';
}

/**
 * @param {object} item - of a sample point
 * @returns {boolean} whether it writes a coordinate of a point that has synced before
 */
export function isPositionEdit({ baseVersion, changes }) {
  return baseVersion > 0 && ('lat' in changes || 'lon' in changes);
}

/**
 * Checks that the item's author may make its change.
 *
 * @param {object} item - from parseItem
 * @param {import('./workingSet.js').WorkingSet} workingSet
 * @returns {object|undefined} the stored entry that the item edits; undefined for a new record
 * @throws {ApiError} a 403 or 422 refusal
 */
export function authorizeItem(item, workingSet) {
  const projectEntry = workingSet.getProjectEntry(item.projectId);
  const project = projectEntry?.record;
  requireMember(project, item.authorId);
  checkReferences(item, workingSet);

  if (item.entity === 'project') {
    if (item.entityId !== project.id) throw new ApiError('wrong_project', 'entityId: expected the value of projectId');
    requireLead(project, item.authorId);
    return projectEntry;
  }

  const entry = item.entityId === project.id ? projectEntry : workingSet.getChildEntry(item.entityId);
  if (!entry) return undefined;
  checkTarget(item, entry, { field: 'entityId', entities: [item.entity] });
  const isLead = project.ownerId === item.authorId;
  if (item.entity === 'datasheet') checkSheetLock(item, entry.record, isLead);
  if (item.entity === 'samplePoint' && !isLead) checkPointLock(item, entry.record, workingSet);
  return entry;
}

function checkReferences(item, workingSet) {
  for (const [field, entities] of Object.entries(REFERENCE_FIELDS)) {
    const id = item.changes[field];
    if (!id) continue;

    const entry = workingSet.getChildEntry(id);
    if (entry) {
      checkTarget(item, entry, { field, entities });
    } else if (field === ENTITIES[item.entity].parentField) {
      // A link may name a record that arrives later or never; a parent may not.
      throw new ApiError('parent_not_found', `${field}: no record on the server has the id ${id}`);
    }
  }
}

function checkTarget(item, { entity, record }, { field, entities }) {
  if (record.projectId !== item.projectId) {
    throw new ApiError('wrong_project', `${field}: the record belongs to another project`);
  }
  if (!entities.includes(entity)) {
    throw new ApiError('invalid_field', `${field}: names a ${entity}, expected a ${entities.join(' or ')}`);
  }
}

function checkSheetLock({ changes, baseVersion }, datasheet, isLead) {
  // A stale edit was made without knowledge of the lock, so it is kept in a conflict and not refused.
  const editsLockedSheet = isLocked(datasheet) && baseVersion === datasheet.version;
  const isReopening = isLead && 'status' in changes;
  // A sheet that was completed and deleted in one item is locked while hidden, where the lead cannot reopen it.
  const isRestoring = datasheet.deleted && isEqual(changes, { deleted: false });
  if (editsLockedSheet && !isReopening && !isRestoring) throw new ApiError('sheet_locked');
}

/** A locked sheet prints its point's position, and is hidden with its point. */
function checkPointLock(item, samplePoint, workingSet) {
  const isDeleting = item.changes.deleted && !samplePoint.deleted;
  const { lat, lon } = { ...samplePoint, ...item.changes };
  const isMoving = isPositionEdit(item) && (lat !== samplePoint.lat || lon !== samplePoint.lon);
  if ((isDeleting || isMoving) && workingSet.listDatasheets(samplePoint.id).some(isLocked)) {
    throw new ApiError('point_has_locked_sheet');
  }
}
