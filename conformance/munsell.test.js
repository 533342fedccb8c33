import { CHART_PAGES, getColorName, listChartRows } from '@sedgeline/domain/calc/soil/colorCharts.js';
import { readMunsellColor } from '@sedgeline/domain/calc/soil/munsell.js';
import { getChipColors } from '../screens/form/soil/chipColors.js';
import { readConformanceCsv } from './conformanceData.js';

const rows = readConformanceCsv('munsell_soil_colors.csv');
// Current books print value 2.5 where older ones printed value 2.
const printedRows = rows.filter((row) => row.has_value_2_5_equivalent === 'false');

describe('munsell_soil_colors.csv', () => {
  it('parses every notation to itself', () => {
    const notations = rows.map((row) => row.notation);

    expect(notations.map((notation) => readMunsellColor(notation).notation)).toEqual(notations);
  });

  it('has each printed chip on exactly one chart page', () => {
    const chips = CHART_PAGES.flatMap(listChartRows).flat().filter(Boolean);

    expect(chips.map((chip) => chip.notation).sort()).toEqual(printedRows.map((row) => row.notation).sort());
  });

  it('names each printed chip', () => {
    const misnamedRows = printedRows.filter((row) => getColorName(readMunsellColor(row.notation)) !== row.color_name);

    expect(misnamedRows).toEqual([]);
  });

  it('draws each chip in its sRGB color', () => {
    const miscoloredRows = rows.filter((row) => getChipColors(readMunsellColor(row.notation)).fill !== row.srgb_hex);

    expect(miscoloredRows).toEqual([]);
  });
});
