const FILE_ENDPOINTS = {
  photo: {
    uploadType: 'image/jpeg',
    downloadTypes: ['image/jpeg'],
    getUploadPath: (id) => `/photos?id=${id}`,
    getDownloadPath: (id) => `/photos/${id}`,
  },
  mapLayer: {
    uploadType: 'application/octet-stream',
    downloadTypes: ['application/gzip', 'application/vnd.sqlite3'],
    getUploadPath: (id) => `/map-layers/${id}/file`,
    getDownloadPath: (id) => `/map-layers/${id}/file`,
  },
};

/**
 * The calls that a signed-in user makes. Each resolves to the reply's body, or throws an ApiError.
 *
 * @param {{http: object, session: object, userId: string}} connection
 * @param {AbortSignal} [signal] - cancels every call
 */
export function createApi({ http, session, userId }, signal) {
  function sendRequest(transport, request) {
    return session.sendAuthorized(userId, (accessToken) => transport({ ...request, accessToken, signal }));
  }
  const getJson = (path, options) => sendRequest(http.requestJson, { path, ...options });
  const postJson = (path, options) => sendRequest(http.requestJson, { method: 'POST', path, ...options });
  const deleteJson = (path, options) => sendRequest(http.requestJson, { method: 'DELETE', path, ...options });
  const buildMemberOptions = (itemId) => ({ headers: { 'Idempotency-Key': itemId }, expectedKey: 'project' });

  return {
    listProjects: () => getJson('/projects', { expectedKey: 'projects' }),
    createProject: (body) => postJson('/projects', { body, expectedKey: 'project' }),
    addMember: ({ projectId, email, itemId }) =>
      postJson(`/projects/${projectId}/members`, { body: { email }, ...buildMemberOptions(itemId) }),
    removeMember: ({ projectId, email, itemId }) =>
      deleteJson(`/projects/${projectId}/members/${encodeURIComponent(email)}`, buildMemberOptions(itemId)),

    pushItems: (body) => postJson('/sync/push', { body, expectedKey: 'results' }),
    pullChanges: (query) => getJson('/sync/pull', { query, expectedKey: 'changes' }),

    uploadFile({ entity, id, fileUri, onProgress }) {
      const { uploadType: contentType, getUploadPath } = FILE_ENDPOINTS[entity];
      return sendRequest(http.uploadFile, { path: getUploadPath(id), contentType, fileUri, onProgress });
    },
    downloadFile({ entity, id, fileUri }) {
      const { downloadTypes: contentTypes, getDownloadPath } = FILE_ENDPOINTS[entity];
      return sendRequest(http.downloadFile, { path: getDownloadPath(id), contentTypes, fileUri });
    },

    changePassword: ({ currentPassword, newPassword }) =>
      postJson('/auth/password', { body: { currentPassword, newPassword } }),
    createDeletionRequest: () => postJson('/deletion-requests', { body: {}, expectedKey: 'deletionRequest' }),
    listDeletionRequests: () => getJson('/deletion-requests', { expectedKey: 'deletionRequests' }),
  };
}
