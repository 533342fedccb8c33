import { ENTITIES } from '@sedgeline/domain/records/entities.js';

const RELATIVE_PATH_BUILDERS = {
  photo: (id) => `photos/${id}.jpg`,
  mapLayer: (id) => `map-layers/${id}`,
};

/**
 * @param {object} fileSystem
 * @param {string} userId
 * @returns {string} the URI, without a trailing slash, of the directory that holds all the user's files
 */
export function getUserDirectoryUri(fileSystem, userId) {
  return `${fileSystem.documentDirectory}users/${userId}`;
}

/**
 * @param {object} fileSystem
 * @param {string} photoId
 * @returns {string} the URI of the photo's thumbnail, which may not exist yet
 */
export function getThumbnailUri(fileSystem, photoId) {
  return `${fileSystem.cacheDirectory}thumbnails/${photoId}.jpg`;
}

/**
 * @param {object} fileSystem
 * @returns {string} the URI, without a trailing slash, of the directory for project data that goes to the share sheet
 */
export function getExportDirectoryUri(fileSystem) {
  return `${fileSystem.cacheDirectory}exports`;
}

/**
 * Locates the files of one user's photos and map layers. A URI is derived from the record's id and never stored,
 * because the path of the iOS container changes between app versions.
 *
 * @param {object} fileSystem - the service of that name
 * @param {string} userId
 */
export function createRecordFiles(fileSystem, userId) {
  function getFileUri(entity, id) {
    return `${getUserDirectoryUri(fileSystem, userId)}/${RELATIVE_PATH_BUILDERS[entity](id)}`;
  }

  async function removeFiles(records) {
    for (const { entity, id } of records) {
      if (ENTITIES[entity].hasFile) await fileSystem.remove(getFileUri(entity, id));
      if (entity === 'photo') await fileSystem.remove(getThumbnailUri(fileSystem, id));
    }
  }

  return { getFileUri, removeFiles };
}
