import { formatNumber } from '@sedgeline/domain/forms/formatValues.js';
import { range, upperFirst } from 'es-toolkit';
import { keepWithNext, repeatOnContinuation } from '../layout/rows.js';
import { COMPACT_LINE_HEIGHT, layOutLine, layOutLines, measureCells } from '../sheets/formLines.js';

const SPECIES_WIDTH = 192;
const NUMBER_WIDTH = 46;
const THRESHOLD_WIDTH = 120;
const PARENTHESIS_WIDTH = 6;

const createHeadingCell = (label, isUnderlined) => ({ label, isUnderlined, width: NUMBER_WIDTH, align: 'center' });
const UPPER_HEADING_CELLS = ['Absolute', 'Dominant', 'Indicator'].map((label) => createHeadingCell(label, false));
const LOWER_HEADING_CELLS = ['% Cover', 'Species?', 'Status'].map((label) => createHeadingCell(label, true));

const formatStratumTitle = ({ label }) => `${label.split(' ').map(upperFirst).join(' ')} Stratum`;
const formatCover = ({ plants, totalCover }, share = 1) => (plants.length > 0 ? formatNumber(totalCover * share) : '');

function createPlantLine({ stratum, plants }, index) {
  const { species = '', cover = '', dominance = '', status = '' } = plants[index] ?? {};
  const name = `${stratum.label} stratum, line ${index + 1}:`;
  return [
    { name, label: `${index + 1}.`, value: species, valueStyle: 'italic', width: SPECIES_WIDTH },
    ...[cover, dominance, status].map((value) => ({ name, value, width: NUMBER_WIDTH, align: 'center' })),
  ];
}

function createTotalLine(group, remark) {
  return [
    { label: remark, style: 'bold', width: SPECIES_WIDTH },
    { value: formatCover(group), width: NUMBER_WIDTH, align: 'center' },
    { label: '=Total Cover' },
  ];
}

function createThresholdLine(group) {
  return [
    { width: NUMBER_WIDTH },
    { label: '50% of total cover:', value: formatCover(group, 0.5), width: THRESHOLD_WIDTH, align: 'center' },
    { label: '20% of total cover:', value: formatCover(group, 0.2), width: THRESHOLD_WIDTH, align: 'center' },
  ];
}

function createTitleLine(sheet, { stratum, plotSize }) {
  const label = formatStratumTitle(stratum);
  const titleWidth = measureCells(sheet, [{ label }]);

  return [
    { label, isUnderlined: true, width: titleWidth },
    {
      label: '(Plot size:',
      name: `${stratum.label} plot size:`,
      value: plotSize,
      width: SPECIES_WIDTH - titleWidth - PARENTHESIS_WIDTH,
      align: 'center',
    },
    { label: ')', width: PARENTHESIS_WIDTH },
  ];
}

/**
 * @param {object} sheet - from createSheet
 * @param {object[]} groups - from listPlantGroups, each with the `lineCount` that the form prints
 * @param {{plantLineHeight: number, hasCoverThresholds?: boolean}} layout
 * @returns {object[]} the rows of the strata, with as many plants as the form has lines for
 */
export function layOutStrata(sheet, groups, { plantLineHeight, hasCoverThresholds }) {
  const printedGroups = groups.filter((group) => group.lineCount > 0);
  const lines = printedGroups.flatMap((group, groupIndex) => {
    const extraCount = group.plants.length - group.lineCount;
    return [
      [...createTitleLine(sheet, group), ...(groupIndex === 0 ? LOWER_HEADING_CELLS : [])],
      ...range(group.lineCount).map((index) => createPlantLine(group, index)),
      createTotalLine(group, extraCount > 0 ? `${extraCount} more under Vegetation Continued` : ''),
      ...(hasCoverThresholds ? [createThresholdLine(group)] : []),
    ];
  });
  return [layOutUpperHeadings(sheet), ...layOutLines(sheet, lines, plantLineHeight)];
}

function layOutUpperHeadings(sheet) {
  return layOutLine(sheet, [{ width: SPECIES_WIDTH }, ...UPPER_HEADING_CELLS], COMPACT_LINE_HEIGHT);
}

/**
 * @param {object} sheet - from createSheet
 * @param {object[]} groups - as for layOutStrata
 * @returns {object[]} the rows of the plants past each `lineCount`, with the total of the whole stratum
 */
export function layOutExtraPlants(sheet, groups) {
  const overfullGroups = groups.filter((group) => group.plants.length > group.lineCount);
  return overfullGroups.flatMap((group) => {
    const titleLine = [
      { label: formatStratumTitle(group.stratum), style: 'bold', width: SPECIES_WIDTH },
      ...LOWER_HEADING_CELLS,
    ];
    const headingRows = keepWithNext([layOutUpperHeadings(sheet), layOutLine(sheet, titleLine, COMPACT_LINE_HEIGHT)]);
    const plantLines = range(group.lineCount, group.plants.length).map((index) => createPlantLine(group, index));
    const rows = layOutLines(sheet, [...plantLines, createTotalLine(group)]);
    return [...headingRows, ...repeatOnContinuation(headingRows, rows)];
  });
}
