import { isFieldVisible, splitIntoGroups } from '@sedgeline/domain/forms/fields.js';
import { range, sortBy } from 'es-toolkit';
import { BLACK } from '../canvas.js';
import { createSpacer, keepWithNext, layOutText } from '../layout/rows.js';
import {
  BLOCK_PADDING,
  continueSection,
  INNER_WIDTH,
  layOutBlock,
  layOutPointHeading,
  layOutTitle,
} from '../sheets/blocks.js';
import { layOutSubheading } from '../sheets/formLines.js';
import { layOutAnswerTable } from './answerTable.js';
import { layOutFields } from './fieldLayouts.js';

// The screen starts with what is observed in the field. A document starts with what identifies it.
const LEADING_GROUP_RANKS = { Project: -2, Location: -1 };
const VALUE_COLUMN_WIDTH = 130;

function layOutTitledBlock(sheet, title, rows) {
  return layOutBlock([...keepWithNext([layOutSubheading(sheet, title)]), ...rows]);
}

// A field outside any group is a block of its own. A blank form also has the fields that depend on other answers.
function listGroups({ answers, isBlank }, section) {
  const fields = section.fields.filter(
    (field) => field.type !== 'notice' && (isBlank || isFieldVisible(field, answers)),
  );
  const printedFields = isBlank ? fields.filter((field) => field.type !== 'explanations') : fields;
  const groups = splitIntoGroups(printedFields.map((field) => ({ ...field, group: field.group ?? field.label })));
  return sortBy(groups, [({ title }) => LEADING_GROUP_RANKS[title] ?? 0]);
}

// A note that repeats one of the section's remarks for the results sheet is not printed a second time.
function layOutWorksheetNote(sheet, section, note) {
  const remarks = section.fields
    .filter((field) => field.isMultiline)
    .map((field) => sheet.formatAnswer(field.id).trim());
  if (!note || remarks.some((remark) => remark && note.endsWith(`: ${remark}`))) return [];
  return layOutText(sheet.pdf, note, { width: INNER_WIDTH });
}

function layOutWorksheet(sheet, section, { title, columns: titles = [], rows, note }) {
  const columnCount = rows[0].length;
  const columns = [
    { title: titles[0], width: INNER_WIDTH - (columnCount - 1) * VALUE_COLUMN_WIDTH, color: BLACK },
    ...range(1, columnCount).map((index) => ({ title: titles[index], width: VALUE_COLUMN_WIDTH, align: 'center' })),
  ];
  const records = sheet.isBlank ? rows.map(([label]) => [label]) : rows;
  return layOutTitledBlock(sheet, title, [
    ...layOutAnswerTable(sheet, columns, records),
    createSpacer(BLOCK_PADDING),
    ...layOutWorksheetNote(sheet, section, note),
  ]);
}

function layOutSection(sheet, section, worksheets) {
  const title = section.title.toUpperCase();
  const rows = [
    ...listGroups(sheet, section).flatMap((group) =>
      layOutTitledBlock(sheet, group.title, layOutFields(sheet, group.fields)),
    ),
    ...worksheets
      .filter(({ sectionId }) => sectionId === section.id)
      .flatMap((worksheet) => layOutWorksheet(sheet, section, worksheet)),
  ];
  return [
    ...keepWithNext([createSpacer(BLOCK_PADDING)]),
    ...layOutPointHeading(sheet, title),
    ...continueSection(sheet, title, rows),
  ];
}

/**
 * Lays out any template from its sections, fields and worksheets.
 *
 * @param {object} sheet - from createSheet
 * @returns {object[][]} lists of rows; each starts a page
 */
export function layOutGenericSheet(sheet) {
  const { template, answers, isBlank } = sheet;
  // Without answers, a worksheet that lists them has only a row that says so.
  const worksheets = template.listWorksheets(answers).filter(({ rows }) => rows.length > (isBlank ? 1 : 0));
  const titleRows = layOutTitle(sheet, [{ text: template.title, size: 11, style: 'bold' }, { text: template.basis }]);
  return [[...titleRows, ...template.sections.flatMap((section) => layOutSection(sheet, section, worksheets))]];
}
