import { FORM_TYPE_LABELS } from '@sedgeline/domain/records/displayNames.js';
import { joinExportRecords } from '../exportRecords.js';

/**
 * @param {import('../exportRecords.js').ProjectData} projectData
 * @returns {Array<{point: object, datasheet: object, title: string}>} in order of label; each `datasheet` has its
 *   `template`, which is null when this release does not know it
 */
export function listSheets(projectData) {
  return joinExportRecords(projectData).points.flatMap((point) =>
    point.sheets.map((datasheet) => ({
      point,
      datasheet,
      title: `${point.label} ${FORM_TYPE_LABELS[datasheet.formType]}`,
    })),
  );
}

/** Returns the sheets of `projectData` whose template this release knows, as entries of listSheets. */
export function listPrintableSheets(projectData) {
  return listSheets(projectData).filter(({ datasheet }) => datasheet.template);
}
