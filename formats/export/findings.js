/**
 * One kind of missing or unfinished work. All its text is for the user.
 *
 * @typedef {object} Finding
 * @property {string} id
 * @property {string} title
 * @property {string} description - its effect on the export
 * @property {boolean} [isOmission] - the export lacks something because of it
 * @property {Array<{label: string, detail: string, link: {entity: string, id: string, fieldId?: string}}>} items
 */
import { UNPAIRED_WETLAND_MESSAGE } from '@sedgeline/domain/forms/pairedUpland.js';
import { partition } from 'es-toolkit';
import { joinExportRecords } from '../exportRecords.js';
import { summarizeDatums } from '../gis/datums.js';
import {
  createOverlapItem,
  createPhotoItem,
  createSheetItem,
  listDatumItems,
  listDraftItems,
  listDuplicateItems,
  listStudyAreaItems,
  listUnlinkedFeatureItems,
  listWarningItems,
} from './findingItems.js';
import { listSheets } from './sheets.js';

const isUnpairedWarning = ({ message }) => message === UNPAIRED_WETLAND_MESSAGE;

function listOmissions(exportData, unknownSheets, damagedPhotos) {
  const omissions = [
    {
      id: 'studyArea',
      title: 'Study area not on this phone',
      description: 'Sizes are not clipped to the study area, and the aquatic resources table has no amounts.',
      items: listStudyAreaItems(exportData),
    },
    {
      id: 'missingPhotos',
      title: 'Photos not on this phone',
      description: 'The photo log lists them without a picture.',
      items: exportData.photos.filter((photo) => !photo.isOnPhone).map(createPhotoItem),
    },
    {
      id: 'damagedPhotos',
      title: 'Photos that could not be read',
      description: 'The photo log lists them without a picture.',
      items: damagedPhotos.map(createPhotoItem),
    },
    {
      id: 'unknownForms',
      title: 'Sheets that need a newer app',
      description: 'They are left out of the data sheet PDF.',
      items: unknownSheets.map((sheet) => createSheetItem(sheet, 'Update Sedgeline to print it')),
    },
  ];
  return omissions.map((finding) => ({ ...finding, isOmission: true }));
}

function listSheetFindings({ conflicts }, sheets) {
  return [
    { id: 'drafts', title: 'Drafts', description: 'They print marked as drafts.', items: listDraftItems(sheets) },
    {
      id: 'conflicts',
      title: 'Open conflicts',
      description: 'The export has the values that this phone shows now.',
      items: conflicts.map(({ conflict, label }) => ({
        label,
        detail: 'Edited on two phones',
        link: { entity: 'conflict', id: conflict.id },
      })),
    },
    {
      id: 'warnings',
      title: 'Unexplained warnings',
      description: 'Fix each one, or explain it on its sheet.',
      items: listWarningItems(sheets, (warning) => !isUnpairedWarning(warning)),
    },
    {
      id: 'unpairedWetlands',
      title: 'Wetlands without a paired upland point',
      description: 'Reviewers expect a point on each side of a boundary.',
      items: listWarningItems(sheets, isUnpairedWarning),
    },
  ];
}

function listMappingFindings(exportData) {
  const records = joinExportRecords(exportData);
  const { declaredDatum } = summarizeDatums(exportData);
  return [
    {
      id: 'unlinkedFeatures',
      title: 'Features without a sample point',
      description: 'The tables name no point for them.',
      items: listUnlinkedFeatureItems(records),
    },
    {
      id: 'overlaps',
      title: 'Overlapping features',
      description: 'The totals count the shared area twice.',
      items: exportData.overlaps.map(createOverlapItem),
    },
    {
      id: 'duplicates',
      title: 'Duplicate labels and names',
      description: 'A reviewer cannot tell them apart.',
      items: listDuplicateItems(records),
    },
    {
      id: 'datums',
      title: 'Mixed datums',
      description: `The export is in ${declaredDatum}. These are not converted, and may be off by several feet.`,
      items: listDatumItems(records, declaredDatum),
    },
  ];
}

/**
 * @param {import('../../files/exportData.js').ExportData} exportData
 * @param {object[]} [damagedPhotos] - known only once the export has read them
 * @returns {Finding[]} those that have items, omissions first
 */
export function listFindings(exportData, damagedPhotos = []) {
  const [sheets, unknownSheets] = partition(listSheets(exportData), ({ datasheet }) => datasheet.template !== null);
  const findings = [
    ...listOmissions(exportData, unknownSheets, damagedPhotos),
    ...listSheetFindings(exportData, sheets),
    ...listMappingFindings(exportData),
  ];
  return findings.filter((finding) => finding.items.length > 0);
}
