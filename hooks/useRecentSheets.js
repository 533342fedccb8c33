import { listRecentSheets } from '../db/recentSheets.js';
import { TOPICS } from '../db/topics.js';
import { useStoreQuery } from './useStoreQuery.js';

/**
 * @param {string} projectId
 * @param {string} openDatasheetId - left out of the result
 * @returns {object} a query of the project's latest other datasheets, newest first; an edit does not refresh it
 */
export function useRecentSheets(projectId, openDatasheetId) {
  return useStoreQuery({
    key: ['recentSheets', projectId, openDatasheetId],
    topics: [TOPICS.visibility('datasheet')],
    async read(store) {
      const sheets = await listRecentSheets(store, projectId);
      return sheets.filter((sheet) => sheet.id !== openDatasheetId);
    },
  });
}
