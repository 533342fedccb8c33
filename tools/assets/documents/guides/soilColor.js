import { FIELD_INDICATORS_VERSION } from '@sedgeline/domain/calc/soil/catalog.js';
import {
  DEPLETED,
  DEPLETED_WITHOUT_CONCENTRATIONS,
  GLEYED_MATRIX_TABLE,
} from '@sedgeline/domain/calc/soil/colorRules.js';
import { ALWAYS_FAINT_LIMITS, CONTRAST_TABLE } from '@sedgeline/domain/calc/soil/contrast.js';
import { TEXTURE_CLASS_LABELS, USDA_TEXTURES } from '@sedgeline/domain/calc/soil/textures.js';
import { upperFirst } from 'es-toolkit';
import { renderColorChips, renderCoverCharts } from '../figures.js';
import { renderTable } from '../html.js';

const EXAMPLE_HUE = '10YR';
const GLEY_EXAMPLES = ['N 5', '10Y 5/1', '5GY 5/1', '5G 5/2', '5B 5/1'];
const COVER_PERCENTS = [1, 2, 5, 10, 15, 20, 30, 40, 50, 60, 70, 90];

function renderHuePage({ values, chromas, describeChip }) {
  const chips = values.flatMap((value) =>
    chromas.map((chroma) => ({
      notation: `${EXAMPLE_HUE} ${value}/${chroma}`,
      ...describeChip({ hue: EXAMPLE_HUE, value, chroma }),
    })),
  );
  return renderColorChips(chips, chromas.length);
}

function describePlainChip({ value, chroma }) {
  return { caption: `${value}/${chroma}` };
}

function describeDepletedChip(color) {
  const { caption } = describePlainChip(color);
  if (DEPLETED_WITHOUT_CONCENTRATIONS.matches(color)) return { caption: `${caption}\nDepleted` };
  if (DEPLETED.matches(color)) return { caption: `${caption}\nWith redox` };
  return { caption: `${caption}\nNo`, isDimmed: true };
}

function formatMaximum(maximum) {
  return maximum === 0 ? '= 0' : `≤ ${maximum}`;
}

const gleyRows = GLEYED_MATRIX_TABLE.map(({ hues, minValue, maxChroma }) => [
  hues.join(', '),
  `≥ ${minValue}`,
  formatMaximum(maxChroma),
]);

const contrastRows = CONTRAST_TABLE.map(({ hueStepCount, faintAtMost, distinctBelow }) => [
  hueStepCount,
  `Value ${formatMaximum(faintAtMost.value)} and chroma ${formatMaximum(faintAtMost.chroma)}`,
  `Value < ${distinctBelow.value} and chroma < ${distinctBelow.chroma}`,
]);

const textureRows = Object.entries(USDA_TEXTURES).map(([textureClass, textures]) => [
  { text: TEXTURE_CLASS_LABELS[textureClass], isCode: true },
  upperFirst(textures.join(', ')),
]);

const COLOR_SECTIONS = [
  {
    anchor: 'munsell',
    title: 'Reading a Munsell color',
    keywords: 'hue value chroma',
    body: [
      `In **10YR 4/2**, 10YR is the **hue**, or the page of the book. 4 is the **value**, from dark at the bottom to light
      at the top. 2 is the **chroma**, from gray at the left to strong at the right. Hue N has no chroma.`,
      renderHuePage({ values: [7, 6, 5, 4, 3], chromas: [1, 2, 3, 4, 6], describeChip: describePlainChip }),
      `- Match against your own book. Screen colors are approximate.
      - Read a freshly broken face, moist but not glistening, in daylight and without sunglasses.
      - Read wet soil at once, because reduced iron changes color in air.
      - **Never round chroma.** A color between 2 and 3 does not meet "2 or less". Round value to the nearest chip.
      - The matrix is the color that covers the most. A layer's colors should total 100%.`,
    ],
  },
  {
    anchor: 'depleted-matrix',
    title: 'Depleted matrix',
    keywords: 'depleted',
    body: [
      `Soil that is gray because wetness has removed or reduced its iron. It has value 4 or more and chroma 2 or less, in
      any hue. "With redox" needs 2% or more [distinct or prominent](soil-color#contrast) concentrations, as soft masses
      or pore linings.`,
      renderHuePage({ values: [7, 6, 5, 4, 3], chromas: [1, 2, 3], describeChip: describeDepletedChip }),
      `**A, E and calcic horizons** can be gray without being wet, so they need those concentrations at every color. Gray
      that comes from the parent material does not count.`,
    ],
  },
  {
    anchor: 'gleyed-matrix',
    title: 'Gleyed matrix',
    keywords: 'gley gleyed',
    body: [
      'Bluish, greenish or neutral gray from long saturation, matched on the gley pages of the book.',
      renderColorChips(
        GLEY_EXAMPLES.map((notation) => ({ notation })),
        GLEY_EXAMPLES.length,
      ),
      renderTable(['Hue', 'Value', 'Chroma'], gleyRows),
      `Not every chip on those pages is gleyed: N 2.5/ and 10Y 3/1 are too dark. 5Y is not a gley hue, and soil that is
      green from glauconite does not count.`,
    ],
  },
  {
    anchor: 'redox',
    title: 'Redox features',
    keywords: 'redoximorphic mottles',
    body: [
      `- **Concentration (C):** iron or manganese that has gathered as a red, orange or black soft mass in the matrix (M)
      or as a pore lining (PL). Hard nodules and concretions count only for F16.
      - **Depletion (D):** a spot that has lost its iron, of value 4 or more and chroma 2 or less unless the indicator
      says otherwise.
      - **Reduced matrix (RM):** low-chroma soil that changes color when exposed to air.
      - **Masked sand grains (MS):** grains coated with organic matter. The dark sandy indicators need 70% masked under
      a 10× or 15× lens, which looks close to 100% without one.`,
    ],
  },
  {
    anchor: 'contrast',
    title: 'Contrast: faint, distinct or prominent',
    body: [
      `Count the hue steps between the feature and the matrix, then take the differences in value and chroma. A step is
      2.5 units of hue: 7.5YR to 10YR is one, and 5Y to 10Y is two. N is one step from any other hue.`,
      renderTable(['Hue steps', 'Faint if the differences are', 'Otherwise distinct if'], contrastRows),
      `Anything else is **prominent**, as is any pair ${CONTRAST_TABLE.length} or more steps apart. The exception is two
      colors that both have value ≤ ${ALWAYS_FAINT_LIMITS.maxValue} and chroma ≤ ${ALWAYS_FAINT_LIMITS.maxChroma}, which
      are always faint.`,
    ],
  },
];

const TEXTURE_SECTIONS = [
  {
    anchor: 'texture',
    title: 'Texture by feel',
    keywords: 'ribbon',
    body: [
      `1. Knead a walnut of soil with water until it is like putty. If it will not hold a ball, it is **sand**.
      2. Push it out between thumb and finger. If it makes no ribbon, it is **loamy sand**.
      3. Note how long the ribbon grows before it breaks. Then wet a pinch and rub it in your palm.`,
      renderTable(
        ['Ribbon', 'Gritty', 'Smooth', 'Neither'],
        [
          [{ text: '< 1 in', isCode: true }, 'Sandy loam', 'Silt loam', 'Loam'],
          [{ text: '1–2 in', isCode: true }, 'Sandy clay loam', 'Silty clay loam', 'Clay loam'],
          [{ text: '> 2 in', isCode: true }, 'Sandy clay', 'Silty clay', 'Clay'],
        ],
      ),
      'The indicators need only the group. **Sandy loam is not sandy.**',
      renderTable(['Group', 'Textures'], textureRows),
    ],
  },
  {
    anchor: 'organic',
    title: 'Muck, peat and mucky mineral soil',
    keywords: 'organic',
    body: [
      `Rub a wet pinch between your fingers. If it is gritty within two rubs, it is mineral. If it is greasy at first and
      gritty or sticky after a few more, it is **mucky mineral** (5 to 12% organic carbon). If it stays greasy, it is
      **organic** (12% or more). Then rub it about ten times and look for fibers with a lens.`,
      renderTable(
        ['Material', 'Horizon', 'Fibers after rubbing'],
        [
          ['Muck', 'Oa, sapric', 'Under one sixth'],
          ['Mucky peat', 'Oe, hemic', 'In between'],
          ['Peat', 'Oi, fibric', 'Three quarters or more'],
        ],
      ),
    ],
  },
  {
    anchor: 'percent-cover',
    title: 'Percent cover charts',
    keywords: 'abundance',
    body: [
      `Compare these with a soil face or a plot. Redox features are **few** under 2%, **common** from 2% to under 20%, and
      **many** from 20%.`,
      renderCoverCharts(COVER_PERCENTS),
    ],
  },
];

export const SOIL_COLOR_GUIDE = {
  id: 'soil-color',
  title: 'Soil color and texture',
  category: 'soils',
  summary: 'Munsell colors, contrast, texture by feel and cover charts',
  source: `Field Indicators of Hydric Soils in the United States, version ${FIELD_INDICATORS_VERSION} (NRCS, 2026), and common field practice`,
  sections: [...COLOR_SECTIONS, ...TEXTURE_SECTIONS],
};
