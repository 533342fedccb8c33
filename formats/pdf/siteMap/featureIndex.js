import { sumAcreageRows } from '@sedgeline/domain/features/acreage.js';
import { FEATURE_KIND_LABELS } from '@sedgeline/domain/features/kinds.js';
import { compact } from 'es-toolkit';
import { LETTER_LANDSCAPE } from '../createPdf.js';
import { addPages, PAGE_MARGIN } from '../layout/pages.js';
import { createSpacer, layOutText } from '../layout/rows.js';
import { layOutTable } from '../layout/table.js';
import { describeSizeBasis, formatSize } from './sizes.js';

const WIDTH = LETTER_LANDSCAPE.width - 2 * PAGE_MARGIN;
const COLUMNS = [
  { title: 'Feature', width: 130 },
  { title: 'Resource', width: 110 },
  { title: 'Figure', width: 40 },
  { title: 'Type', width: 85 },
  { title: 'Class', width: 55 },
  { title: 'Notes', width: 170 },
  { title: 'Mapped', width: 65, align: 'right' },
  { title: 'In study area', width: 65, align: 'right' },
];

const listSizeCells = ({ total, inside }) => [formatSize(total, '\n'), formatSize(inside, '\n')];

function createRecord(shape, { name, figureNumber }) {
  const { feature, exclusionReason } = shape;
  const notes = [
    feature.continuesOffSite && 'Continues off site.',
    exclusionReason && `Not in total. ${exclusionReason}.`,
  ];
  return [
    feature.name,
    name,
    String(figureNumber),
    FEATURE_KIND_LABELS[feature.kind],
    feature.cowardinClass,
    compact(notes).join(' '),
    ...listSizeCells(shape),
  ];
}

/** Appends to `pdf` a table of every feature of `site`, with its figure and its size. */
export function addFeatureIndex(pdf, site) {
  const records = site.resources.flatMap((resource) => resource.shapes.map((shape) => createRecord(shape, resource)));
  const totalRecord = ['Total', '', '', '', '', '', ...listSizeCells(sumAcreageRows(site.shapes))];
  const headerRows = [
    ...layOutText(pdf, 'MAPPED FEATURES', { width: WIDTH, size: 13, style: 'bold' }),
    ...layOutText(pdf, site.project.name, { width: WIDTH, size: 9.5 }),
    createSpacer(6),
  ];
  const rows = layOutTable(pdf, { columns: COLUMNS, records: [...records, totalRecord] });
  addPages(pdf, [rows], { pageSize: LETTER_LANDSCAPE, headerRows, footerText: describeSizeBasis(site) });
}
