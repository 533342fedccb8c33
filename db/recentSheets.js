import { orderBy } from 'es-toolkit';

/** About two days of fieldwork. It bounds the sheets that are parsed when a sheet opens. */
const RECENT_SHEET_COUNT = 30;

/**
 * @param {object} store - the record store
 * @param {string} projectId
 * @returns {Promise<object[]>} the datasheets of the project's latest sample points, newest first
 */
export async function listRecentSheets(store, projectId) {
  const samplePoints = await store.listSamplePointSummaries(projectId);
  const summaries = orderBy(samplePoints, ['capturedAt'], ['desc']).flatMap((samplePoint) => samplePoint.datasheets);
  const sheets = await Promise.all(
    summaries.slice(0, RECENT_SHEET_COUNT).map(({ id }) => store.getRecord('datasheet', id)),
  );
  return sheets.filter(Boolean);
}
