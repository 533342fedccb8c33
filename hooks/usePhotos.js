import { listPhotosWithParents, readPhotoParent } from '@sedgeline/domain/photos/photoParents.js';
import { getListTopics, TOPICS } from '../db/topics.js';
import { useStoreQuery } from './useStoreQuery.js';

/**
 * @param {{projectId: string, parentId?: string}} filter
 * @returns {object} a query of the photos in display order, each with its `parent`
 */
export function usePhotos(filter) {
  return useStoreQuery({
    key: ['photos', filter],
    topics: getListTopics('photo', filter),
    read: (store) => listPhotosWithParents(store, filter),
  });
}

/**
 * @param {string} parentId - of a data sheet, a feature or an observation point
 * @returns {object} a query of its `{ title, captionPresets }`
 */
export function usePhotoParent(parentId) {
  return useStoreQuery({
    key: ['photoParent', parentId],
    topics: [TOPICS.record(parentId)],
    read: (store) => readPhotoParent(store, parentId),
  });
}
