import { describeArea } from '@sedgeline/domain/calc/soil/areas.js';
import { FIELD_INDICATORS_VERSION, SOIL_INDICATORS } from '@sedgeline/domain/calc/soil/catalog.js';
import { renderTable, renderTags } from '../html.js';

const GROUPS = [
  { prefix: 'A', anchor: 'all-soils', title: 'All soils', scope: 'For layers of any texture.' },
  { prefix: 'S', anchor: 'sandy', title: 'Sandy soils', scope: 'For layers of loamy fine sand or coarser.' },
  {
    prefix: 'F',
    anchor: 'loamy',
    title: 'Loamy and clayey soils',
    scope: 'For layers of loamy very fine sand or finer.',
  },
];

// The first use of each term in an indicator's criteria links to its definition.
const DEFINED_TERMS = [
  { pattern: /depleted( matrix)?/, topic: 'soil-color#depleted-matrix' },
  { pattern: /gleyed( matrix)?|gley colors/, topic: 'soil-color#gleyed-matrix' },
  { pattern: /distinct or prominent/, topic: 'soil-color#contrast' },
  { pattern: /masked/, topic: 'soil-color#redox' },
];

const RETIRED_CODES = [
  ['S10', 'A13'],
  ['F4', 'A11'],
  ['F5', 'A12'],
  ['F9 (Vernal Pools)', 'F3'],
  ['F14', 'A14'],
  ['F15', 'A15'],
  ['TA6', 'A17'],
  ['TF2', 'F21'],
  ['TF12', 'F22'],
];

// Help opens a single indicator, so each one points to the rules that it depends on.
const RULES_NOTE =
  '<aside>Thicknesses and percents are minimums. The <a href="hydric-soils#rules">general rules</a> also apply.</aside>';

function linkDefinedTerms(criteria) {
  return DEFINED_TERMS.reduce((text, { pattern, topic }) => text.replace(pattern, `[$&](${topic})`), criteria);
}

function createIndicatorSection({ code, name, criteria, approvedIn, testedIn }) {
  const tags = [{ label: `Approved: ${describeArea(approvedIn)}`, isStrong: true }];
  if (testedIn) tags.push({ label: `For testing: ${describeArea(testedIn)}` });
  return {
    anchor: code,
    title: `${code} ${name}`,
    isEntry: true,
    body: [linkDefinedTerms(criteria), renderTags(tags), RULES_NOTE],
  };
}

function listGroupSections({ prefix, anchor, title, scope }) {
  const indicators = SOIL_INDICATORS.filter((indicator) => indicator.code.startsWith(prefix));
  return [{ anchor, title, body: [scope] }, ...indicators.map(createIndicatorSection)];
}

const RULE_SECTIONS = [
  {
    anchor: 'rules',
    title: 'Rules for every indicator',
    keywords: 'hydric soil pit',
    body: [
      `- One indicator makes a soil hydric. A soil that meets none can still be hydric; say why in the remarks.
      - Dig about 20 in (50 cm), and deeper if a layer that might qualify goes on. A12 can take 40 in (100 cm) or more.
      - Thicknesses and percents are minimums. "Within 6 in" includes a layer whose top is at exactly 6 in.
      - Touching layers that all have the required properties count as one layer.
      - Mineral layers above the indicator with a chroma over 2 must total **less than 6 in (15 cm)**. A16, A18, S6,
      S11, F8, F12, F19, F20 and F21 are exempt.
      - The inch and centimeter limits are not exact conversions. Use the unit that you measured in.`,
      `Each indicator is approved for certain land resource regions (LRR) or major land resource areas (MLRA). Where it
      is only for testing, your sheet may list it for problematic soils.`,
    ],
  },
  {
    anchor: 'depth',
    title: 'Where depth starts',
    keywords: 'zero',
    body: [
      'Use the first row that fits. Mucky mineral soil counts as mineral.',
      renderTable(
        ['Indicator', 'Measure from'],
        [
          ['A1, A2, A3, S2 and S3', 'The actual soil surface'],
          ['Any other in LRR R, W, X or Y', 'The top of the first mineral layer'],
          ['F6, F7, A13, A17, and the nodule layer of F16', 'The top of the first mineral layer'],
          ['The rest', 'The top of the first muck or mineral layer, below any peat or mucky peat'],
        ],
      ),
    ],
  },
  {
    anchor: 'combining',
    title: 'Combining indicators',
    body: [
      `Layers that each meet a different indicator in all but thickness can be added together. Their total must reach the
      largest of those indicators' thicknesses. Sandy and loamy indicators can be mixed, but one with no minimum
      thickness cannot take part.`,
      'For example, 3 in that fit F6 over 3 in that fit F3 make the 6 in that the stricter of the two needs.',
    ],
  },
];

const OLDER_SECTIONS = [
  {
    anchor: 'retired',
    title: 'Retired and test indicators',
    body: [
      renderTable(['Code on older sheets', 'Use now'], RETIRED_CODES),
      'Version 9 no longer defines the three test indicators below, which come from version 8.2. Some sheets list them.',
    ],
  },
  {
    anchor: 'TA4',
    title: 'TA4 Alaska Color Change',
    isEntry: true,
    body: [
      `4 in (10 cm) of mineral soil of value ≥ 4 and chroma ≤ 2, starting within 12 in (30 cm), that turns one unit redder
      in hue or higher in chroma within 30 minutes in air.`,
    ],
  },
  {
    anchor: 'TA5',
    title: 'TA5 Alaska Alpine Swales',
    isEntry: true,
    body: [
      `On concave ground, a mineral surface layer 4 in (10 cm) thick, of hue 10YR or yellower, value ≤ 2.5 and chroma ≤ 2.
      It is at least twice as thick as on the convex ground beside it.`,
    ],
  },
  {
    anchor: 'TS7',
    title: 'TS7 Barrier Islands Low Chroma Matrix',
    isEntry: true,
    body: ['For barrier islands in MLRA 153B and 153D. Its criteria are not in this digest; see version 8.2.'],
  },
];

export const HYDRIC_SOILS_GUIDE = {
  id: 'hydric-soils',
  title: 'Hydric soil indicators',
  category: 'soils',
  summary: `All ${SOIL_INDICATORS.length}, with their criteria and where each applies`,
  source: `Field Indicators of Hydric Soils in the United States, version ${FIELD_INDICATORS_VERSION} (NRCS, 2026)`,
  sections: [...RULE_SECTIONS, ...GROUPS.flatMap(listGroupSections), ...OLDER_SECTIONS],
};
