/**
 * Munsell notation is `<hue> <value>/<chroma>`, such as `10YR 3/2`. A neutral color has no chroma: `N 2.5/`.
 *
 * @typedef {{notation: string, hue: string, value: number, chroma: number}} MunsellColor
 */

export const NEUTRAL_HUE = 'N';

const HUE_FAMILIES = ['RP', 'R', 'YR', 'Y', 'GY', 'G', 'BG', 'B', 'PB', 'P'];
const HUE_STEPS = [2.5, 5, 7.5, 10];

/** The hue circle in 2.5-unit steps, from the reddest hue through yellow and green to purple. */
export const HUES = HUE_FAMILIES.flatMap((family) => HUE_STEPS.map((step) => `${step}${family}`));

const MIN_VALUE = 1;
const MAX_VALUE = 9.5;
const MAX_CHROMA = 12;
const MAX_NOTATION_LENGTH = 40;
// "2+" lies between the chips 2 and 3, so it must fail a limit of 2.
const PLUS_CHROMA_OFFSET = 0.5;

// "10YR 3/2", "10YR3/2", "10 YR 3 2", "10YR 3/2+"
const CHROMATIC_PATTERN = /^(\d+(?:\.\d+)?) ?([A-Z]+)[ /-]?(\d+(?:\.\d+)?)[ /-](\d+(?:\.\d+)?) ?(\+?)$/;
// "N 2.5/", "N2.5", "N 2.5/0"
const NEUTRAL_PATTERN = /^N[ /]?(\d+(?:\.\d+)?)(?:\/0?)?$/;
// The gley pages print the value first: "5/10Y", "4/N", "5/5G/2".
const GLEY_PAGE_PATTERN = /^(\d(?:\.\d)?)\/(N|(?:5|10) ?(?:GY|G|BG|B|PB)|10 ?Y)(?:[ /_](\d))?$/;
const GLEY_PAGE_PREFIX = /^GLEY ?(?:[12] )?/;
const DECIMAL_COMMA = /(\d),(?=\d)/g;
const SPACES_AND_COMMAS = /[\s,]+/g;
const SLASH_VARIANTS = / ?[/\\⁄] ?/g;

function normalizeText(text) {
  // Stored colors are already in this form, and every calculation reads each of them.
  if (CHROMATIC_PATTERN.test(text)) return text;

  return text
    .normalize('NFKC')
    .toUpperCase()
    .replace(DECIMAL_COMMA, '$1.')
    .replace(SPACES_AND_COMMAS, ' ')
    .replace(SLASH_VARIANTS, '/')
    .trim()
    .replace(GLEY_PAGE_PREFIX, '');
}

function createColor({ hue, value, chroma, plusSign = '' }) {
  const isNeutral = hue === NEUTRAL_HUE;
  if (!isNeutral && !HUES.includes(hue)) {
    return { error: `${hue} is not a Munsell hue. Enter one such as 10YR or 2.5Y.` };
  }
  if (value < MIN_VALUE || value > MAX_VALUE) {
    return { error: `The value, before the slash, must be from ${MIN_VALUE} to ${MAX_VALUE}.` };
  }
  if (chroma > MAX_CHROMA) return { error: `The chroma, after the slash, must be ${MAX_CHROMA} or less.` };
  // Older books print neutral chips on the hue pages, as in "2.5Y 4/0".
  if (chroma === 0 && !plusSign) return { color: { notation: `N ${value}/`, hue: NEUTRAL_HUE, value, chroma } };
  if (isNeutral) return { error: `Hue N has no chroma. Enter N ${value}/.` };

  const notation = `${hue} ${value}/${chroma}${plusSign}`;
  return { color: { notation, hue, value, chroma: plusSign ? chroma + PLUS_CHROMA_OFFSET : chroma } };
}

function createGleyPageColor([, valueText, hueText, chromaText]) {
  const hue = hueText.replace(' ', '');
  const value = Number(valueText);
  if (chromaText) return createColor({ hue, value, chroma: Number(chromaText) });
  if (hue === '5G') return { error: `5G has two columns. Enter 5G ${value}/1 or 5G ${value}/2.` };
  return createColor({ hue, value, chroma: hue === NEUTRAL_HUE ? 0 : 1 });
}

/**
 * Parses typed Munsell notation, in any letter case and spacing.
 *
 * @param {string} text
 * @returns {{color: MunsellColor}|{error: string}} `error` is user-facing
 */
export function parseMunsellColor(text) {
  const notation = text.length > MAX_NOTATION_LENGTH ? '' : normalizeText(text);

  const chromaticMatch = CHROMATIC_PATTERN.exec(notation);
  if (chromaticMatch) {
    const [, step, family, value, chroma, plusSign] = chromaticMatch;
    return createColor({ hue: `${Number(step)}${family}`, value: Number(value), chroma: Number(chroma), plusSign });
  }

  const neutralMatch = NEUTRAL_PATTERN.exec(notation);
  if (neutralMatch) return createColor({ hue: NEUTRAL_HUE, value: Number(neutralMatch[1]), chroma: 0 });

  const gleyPageMatch = GLEY_PAGE_PATTERN.exec(notation);
  if (gleyPageMatch) return createGleyPageColor(gleyPageMatch);

  return { error: 'Enter one hue, value and chroma, such as 10YR 3/2 or N 2.5/.' };
}

/**
 * @param {*} answer - a stored value
 * @returns {MunsellColor|null} null unless `answer` is valid notation
 */
export function readMunsellColor(answer) {
  return typeof answer === 'string' ? (parseMunsellColor(answer).color ?? null) : null;
}
