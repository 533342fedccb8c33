/** The pages of the Munsell soil color book: which chips each prints, and their traditional names. */
import { uniq } from 'es-toolkit';
import { readMunsellColor } from './munsell.js';

const RED_CHIPS = {
  white: ['8/1'],
  'pale red': ['7/2', '7/3', '7/4', '6/2', '6/3', '6/4'],
  'light red': ['7/6', '7/8', '6/6', '6/8'],
  'reddish gray': ['6/1', '5/1'],
  'weak red': ['5/2', '5/3', '5/4', '4/2', '4/3', '4/4'],
  red: ['5/6', '5/8', '4/6', '4/8'],
  'dark reddish gray': ['4/1', '3/1'],
  'dusky red': ['3/2', '3/3', '3/4'],
  'reddish black': ['2.5/1'],
};
const TROPICAL_RED_CHIPS = {
  ...RED_CHIPS,
  'light pink': ['8/2', '8/3', '8/4'],
  'pinkish gray': ['7/1'],
  'dark red': ['3/6', '3/8'],
  'very dusky red': ['2.5/2', '2.5/3', '2.5/4'],
};
const GRAY_CHIPS = { gray: ['6/1', '5/1'], 'dark gray': ['4/1'], 'very dark gray': ['3/1'] };
const WHITE_CHIPS = ['9.5/1', '9/1', '8.5/1', '8/1'];
const YELLOW_CHIPS = {
  ...GRAY_CHIPS,
  'light gray': ['7/1', '7/2'],
  yellow: ['8/6', '8/8', '7/6', '7/8'],
  'olive yellow': ['6/6', '6/8'],
};

const createGleyChipNames = (tint) => ({
  [`light ${tint} gray`]: ['8/1', '7/1'],
  [`${tint} gray`]: ['6/1', '5/1'],
  [`dark ${tint} gray`]: ['4/1', '3/1'],
  [`${tint} black`]: ['2.5/1'],
});
const GREENISH_CHIPS = createGleyChipNames('greenish');
const BLUISH_CHIPS = createGleyChipNames('bluish');

// Hue → color name → `value/chroma` of its chips.
const NAMED_CHIPS = {
  '5R': { ...TROPICAL_RED_CHIPS, 'dark red': ['3/6', '3/8', '2.5/6'] },
  '7.5R': TROPICAL_RED_CHIPS,
  '10R': {
    ...RED_CHIPS,
    'pinkish white': ['8/2'],
    pink: ['8/3', '8/4'],
    'light gray': ['7/1'],
    'dark red': ['3/6'],
    'very dusky red': ['2.5/2'],
  },
  '2.5YR': {
    ...RED_CHIPS,
    'pinkish white': ['8/2'],
    pink: ['8/3', '8/4'],
    'light reddish gray': ['7/1'],
    'pale red': ['7/2', '6/2'],
    'light reddish brown': ['7/3', '7/4', '6/3', '6/4'],
    'weak red': ['5/2', '4/2'],
    'reddish brown': ['5/3', '5/4', '4/3', '4/4'],
    'dusky red': ['3/2'],
    'dark reddish brown': ['3/3', '3/4', '2.5/3', '2.5/4'],
    'dark red': ['3/6'],
    'very dusky red': ['2.5/2'],
  },
  '5YR': {
    ...GRAY_CHIPS,
    white: ['8/1'],
    'pinkish white': ['8/2'],
    pink: ['8/3', '8/4', '7/3', '7/4'],
    'light gray': ['7/1'],
    'pinkish gray': ['7/2', '6/2'],
    'reddish yellow': ['7/6', '7/8', '6/6', '6/8'],
    'light reddish brown': ['6/3', '6/4'],
    'reddish gray': ['5/2'],
    'reddish brown': ['5/3', '5/4', '4/3', '4/4'],
    'yellowish red': ['5/6', '5/8', '4/6'],
    'dark reddish gray': ['4/2'],
    'dark reddish brown': ['3/2', '3/3', '3/4', '2.5/2'],
    black: ['2.5/1'],
  },
  '7.5YR': {
    ...GRAY_CHIPS,
    white: WHITE_CHIPS,
    'pale pinkish white': ['9.5/2', '9/2'],
    'pinkish white': ['8.5/2', '8/2'],
    pink: ['8/3', '8/4', '7/3', '7/4'],
    'reddish yellow': ['8/6', '7/6', '7/8', '6/6', '6/8'],
    'light gray': ['7/1'],
    'pinkish gray': ['7/2', '6/2'],
    'light brown': ['6/3', '6/4'],
    brown: ['5/2', '5/3', '5/4', '4/2', '4/3', '4/4'],
    'strong brown': ['5/6', '5/8', '4/6'],
    'dark brown': ['3/2', '3/3', '3/4'],
    'very dark brown': ['2.5/2', '2.5/3'],
    black: ['2.5/1'],
  },
  '10YR': {
    ...GRAY_CHIPS,
    white: WHITE_CHIPS,
    'pale orange yellow': ['9.5/2', '9/2'],
    'very pale brown': ['8.5/2', '8/2', '8/3', '8/4', '7/3', '7/4'],
    yellow: ['8/6', '8/8', '7/6', '7/8'],
    'light gray': ['7/1', '7/2'],
    'light brownish gray': ['6/2'],
    'pale brown': ['6/3'],
    'light yellowish brown': ['6/4'],
    'brownish yellow': ['6/6', '6/8'],
    'grayish brown': ['5/2'],
    brown: ['5/3', '4/3'],
    'yellowish brown': ['5/4', '5/6', '5/8'],
    'dark grayish brown': ['4/2'],
    'dark yellowish brown': ['4/4', '4/6', '3/4', '3/6'],
    'very dark grayish brown': ['3/2'],
    'dark brown': ['3/3'],
    'very dark brown': ['2/2'],
    black: ['2/1'],
  },
  '2.5Y': {
    ...YELLOW_CHIPS,
    white: WHITE_CHIPS,
    'very pale yellow': ['9.5/2', '9/2'],
    'pale yellow': ['8.5/2', '8/2', '8/3', '8/4', '7/3', '7/4'],
    'light brownish gray': ['6/2'],
    'light yellowish brown': ['6/3', '6/4'],
    'grayish brown': ['5/2'],
    'light olive brown': ['5/3', '5/4', '5/6'],
    'dark grayish brown': ['4/2'],
    'olive brown': ['4/3', '4/4'],
    'very dark grayish brown': ['3/2'],
    'dark olive brown': ['3/3'],
    black: ['2.5/1'],
  },
  '5Y': {
    ...YELLOW_CHIPS,
    white: ['8/1'],
    'pale yellow': ['8/2', '8/3', '8/4', '7/3', '7/4'],
    'light olive gray': ['6/2'],
    'pale olive': ['6/3', '6/4'],
    'olive gray': ['5/2', '4/2'],
    olive: ['5/3', '5/4', '5/6', '4/3', '4/4'],
    'dark olive gray': ['3/2'],
    black: ['2.5/1', '2.5/2'],
  },
  N: {
    white: ['9.5/0', '9/0', '8.5/0', '8/0'],
    'light gray': ['7/0'],
    gray: ['6/0', '5/0'],
    'dark gray': ['4/0'],
    'very dark gray': ['3/0'],
    black: ['2.5/0'],
  },
  '10Y': {
    ...GREENISH_CHIPS,
    'light grayish olive': ['6/2'],
    'grayish olive': ['5/2'],
    'dark grayish olive': ['4/2'],
    'very dark grayish olive': ['3/2'],
    'pale olive': ['6/4'],
    'light olive': ['5/4'],
    olive: ['4/4'],
    'dark olive': ['3/4'],
  },
  '5GY': {
    ...GREENISH_CHIPS,
    'light grayish green': ['6/2'],
    'grayish green': ['5/2'],
    'dark grayish green': ['4/2'],
    'very dark grayish green': ['3/2'],
    'pale olive green': ['6/4'],
    'light olive green': ['5/4'],
    'olive green': ['4/4'],
    'dark olive green': ['3/4'],
  },
  '10GY': GREENISH_CHIPS,
  '5G': {
    ...GREENISH_CHIPS,
    'pale green': ['8/2', '7/2', '6/2'],
    'grayish green': ['5/2', '4/2'],
    'dark grayish green': ['3/2', '2.5/2'],
  },
  '10G': GREENISH_CHIPS,
  '5BG': GREENISH_CHIPS,
  '10BG': GREENISH_CHIPS,
  '5B': BLUISH_CHIPS,
  '10B': BLUISH_CHIPS,
  '5PB': BLUISH_CHIPS,
};

const MAX_HUE_PAGE_VALUE = 8;
const isHuePageChip = ({ value }) => value <= MAX_HUE_PAGE_VALUE;
const isGleyChip = (chip) => isHuePageChip(chip) && (chip.chroma <= 1 || chip.hue === '5G');
const defineHuePage = (hue) => ({ name: hue, hues: [hue], includesChip: isHuePageChip });

/** In the book's order. */
export const CHART_PAGES = [
  ...['5R', '7.5R', '10R', '2.5YR', '5YR', '7.5YR', '10YR', '2.5Y', '5Y'].map(defineHuePage),
  { name: '10Y–5GY', hues: ['10Y', '5GY'], includesChip: (chip) => !isGleyChip(chip) },
  { name: 'Gley 1', hues: ['N', '10Y', '5GY', '10GY', '5G'], includesChip: isGleyChip },
  { name: 'Gley 2', hues: ['10G', '5BG', '10BG', '5B', '10B', '5PB'], includesChip: isGleyChip },
  { name: 'White', hues: ['N', '7.5YR', '10YR', '2.5Y'], includesChip: (chip) => !isHuePageChip(chip) },
];

function listHueChips(hue) {
  return Object.entries(NAMED_CHIPS[hue]).flatMap(([name, chips]) =>
    chips.map((chip) => ({ ...readMunsellColor(`${hue} ${chip}`), name })),
  );
}

/**
 * @param {object} page - one of CHART_PAGES
 * @returns {Array<Array<object|null>>} rows from light to dark, columns by hue and then chroma; a chip is a
 *   MunsellColor with its `name`, and null is an empty cell
 */
export function listChartRows(page) {
  const chips = page.hues
    .flatMap((hue) => listHueChips(hue).sort((first, second) => first.chroma - second.chroma))
    .filter(page.includesChip);
  const getColumn = ({ hue, chroma }) => `${hue} ${chroma}`;
  const columns = uniq(chips.map(getColumn));
  const values = uniq(chips.map((chip) => chip.value)).sort((first, second) => second - first);

  return values.map((value) =>
    columns.map((column) => chips.find((chip) => chip.value === value && getColumn(chip) === column) ?? null),
  );
}

/**
 * @param {import('./munsell.js').MunsellColor} color
 * @returns {string|null} such as "grayish brown"; null for a color that has no chip
 */
export function getColorName({ hue, value, chroma }) {
  const entries = Object.entries(NAMED_CHIPS[hue] ?? {});
  return entries.find(([, chips]) => chips.includes(`${value}/${chroma}`))?.[0] ?? null;
}

/**
 * @param {import('./munsell.js').MunsellColor} color
 * @returns {object|undefined} the page that has the color's chip or its neighbors
 */
export function findChartPage(color) {
  return CHART_PAGES.find((page) => page.hues.includes(color.hue) && page.includesChip(color));
}
