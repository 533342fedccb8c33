import { ENTITIES, ENTITY_NAMES } from '@sedgeline/domain/records/entities.js';

/** A transaction reports the topics that it changed, and a query names the topics that it depends on. */
export const TOPICS = {
  /** Any field of one record. */
  record: (id) => `record:${id}`,
  /** Any field of any record of an entity, under one project or parent, or anywhere. */
  list: (entity, ownerId = 'all') => `list:${entity}:${ownerId}`,
  /** A record of an entity was added, removed, deleted or restored. */
  visibility: (entity) => `visibility:${entity}`,
  /** The summary of a record in a project. */
  summary: (projectId) => `summary:${projectId}`,
  /** A queue item was added or removed, or changed state. An edit that merges into an item does not report it. */
  queue: 'queue',
  uploads: 'uploads',
  readOnlyProjects: 'readOnlyProjects',
  localValues: 'localValues',
};

/** The topics of a query that may show any record. */
export const ALL_RECORD_TOPICS = ENTITY_NAMES.map((entity) => TOPICS.list(entity));

const FILE_ENTITIES = ENTITY_NAMES.filter((entity) => ENTITIES[entity].hasFile);

/** The topics of the upload list, which leaves out the files of deleted records. */
export const UPLOAD_TOPICS = [TOPICS.uploads, ...FILE_ENTITIES.map(TOPICS.visibility)];

/** The topics of the unsynced count. */
export const UNSYNCED_TOPICS = [TOPICS.queue, ...UPLOAD_TOPICS];

/**
 * @param {string} entity
 * @param {{projectId?: string, parentId?: string}} filter
 * @returns {string[]} the topics that the result of `listRecords(entity, filter)` depends on
 */
export function getListTopics(entity, { projectId, parentId }) {
  // ENTITY_NAMES lists parents before children, so these include every possible ancestor.
  const precedingEntities = ENTITY_NAMES.slice(0, ENTITY_NAMES.indexOf(entity));
  const ancestorEntities = ENTITIES[entity].parentField ? precedingEntities : ['project'];
  return [TOPICS.list(entity, parentId ?? projectId), ...ancestorEntities.map(TOPICS.visibility)];
}
