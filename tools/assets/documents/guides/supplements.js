// One digest for each Corps region, generated from the data of that region's sheet.
import { SPARSE_STRATUM_PERCENT } from '@sedgeline/domain/calc/vegetationDominants.js';
import { createHydrologyBoxes } from '@sedgeline/domain/forms/regional/hydrologySection.js';
import { REGIONAL_SHEETS } from '@sedgeline/domain/forms/regional/regions/index.js';
import { createSoilBoxes } from '@sedgeline/domain/forms/regional/soilSection.js';
import { VEGETATION_INDICATORS } from '@sedgeline/domain/forms/regional/vegetationFinding.js';
import { createRegionalPlantTable } from '@sedgeline/domain/forms/regional/vegetationSection.js';
import { REGION_LRRS, REGION_NAMES } from '@sedgeline/domain/regions.js';
import { STATE_CODES, STATE_NAMES } from '@sedgeline/domain/states.js';
import { groupBy, partition } from 'es-toolkit';
import { listStateRegions } from '../../../../reference/stateRegions.js';
import { renderLinks, renderTable, renderTags } from '../html.js';
import { CONDITIONS_SECTION, HYDROLOGY_RULE } from './hydrology.js';

const OFFICIALLY_CHECKED_REGION = 'NCNE';

function createSiteSection({ region }) {
  const states = STATE_CODES.filter((state) => listStateRegions(state).includes(region));
  const [wholeStates, sharedStates] = partition(states, (state) => listStateRegions(state).length === 1);
  const rows = [
    ['All of', wholeStates.map((state) => STATE_NAMES[state])],
    ['Parts of', sharedStates.map((state) => STATE_NAMES[state])],
    ['Main LRRs', REGION_LRRS[region].main],
    ['Shared LRRs', REGION_LRRS[region].partial],
  ]
    .filter(([, names]) => names.length > 0)
    .map(([text, names]) => [{ text, isCode: true }, names.join(', ')]);

  return {
    anchor: 'site',
    title: 'Where it applies',
    keywords: `${region} ${REGION_NAMES[region]} supplement`,
    body: [
      renderTable(['Extent', 'Areas'], rows),
      `Region boundaries are gradual. Near one, use the supplement that fits the site's climate, soils and plants.`,
    ],
  };
}

function renderStrataTable(strata) {
  const rows = strata.map(({ label, definition, plotRadiusFt }) => [
    { text: label, isCode: true },
    plotRadiusFt ? `${definition} Usual plot: ${plotRadiusFt} ft radius.` : definition,
  ]);
  return renderTable(['Stratum', 'Plants'], rows);
}

function createStrataSection(sheet) {
  const { listStrata } = createRegionalPlantTable(sheet);
  const fiveStrataBlocks = [
    'The sheet also offers five strata.',
    renderStrataTable(listStrata({ strataCount: 'five' })),
  ];
  return {
    anchor: 'strata',
    title: 'Strata',
    keywords: `${sheet.region} stratum`,
    body: [
      renderStrataTable(listStrata({})),
      ...(sheet.offersFiveStrata ? fiveStrataBlocks : []),
      `DBH is diameter at breast height. Reshape a plot that would cross into another plant community. A stratum with under
      ${SPARSE_STRATUM_PERCENT}% cover gives no dominants, but still counts in the prevalence index.`,
      sheet.canMergeSparseStrata && 'In this region you may merge such a stratum into another.',
    ],
  };
}

function createVegetationSection({ region, vegetationIndicators }) {
  const steps = vegetationIndicators.map((id, index) => `${index + 1}. ${VEGETATION_INDICATORS[id].label}`);
  return {
    anchor: 'vegetation',
    title: 'Vegetation indicators',
    keywords: region,
    body: [
      'Apply these in order. One is enough.',
      steps.join('\n'),
      `Those after the dominance test also need hydric soil and wetland hydrology, unless disturbed or problematic. See
      [how to run each test](vegetation#order) and [this region's strata](supplement-${region}#strata).`,
    ],
  };
}

function createSoilSection(sheet) {
  const boxes = createSoilBoxes(sheet).filter((box) => !box.remarksFieldId);
  const [codedBoxes, uncodedBoxes] = partition(boxes, (box) => box.code !== null);
  const [problematicBoxes, hydricBoxes] = partition(codedBoxes, (box) => box.isProblematic);
  const createLink = (box) => ({ label: box.label, detail: box.restriction, topic: `hydric-soils#${box.code}` });
  const hydrologyCondition = sheet.problematicSoilNeedsPrimaryHydrology
    ? 'a primary indicator of hydrology'
    : 'wetland hydrology';

  return {
    anchor: 'soil',
    title: 'Soil indicators',
    isRepeated: true,
    body: [
      'One is enough. The [general rules](hydric-soils#rules) apply to all of them.',
      renderLinks(hydricBoxes.map(createLink)),
      `**For problematic soils.** These count only with hydrophytic vegetation and ${hydrologyCondition}, unless those
      are disturbed or problematic.`,
      renderLinks(problematicBoxes.map(createLink)),
      uncodedBoxes.length > 0 && `The sheet also lists: ${uncodedBoxes.map((box) => box.label).join('; ')}.`,
    ],
  };
}

function createHydrologyTag({ category, restriction }) {
  const isPrimary = category === 'primary';
  const label = [isPrimary ? 'Primary' : 'Secondary', restriction].filter(Boolean).join(': ');
  return { label, isStrong: isPrimary };
}

function listHydrologySections(sheet) {
  const { primaryBoxes, secondaryBoxes } = createHydrologyBoxes(sheet);
  const codedBoxes = [...primaryBoxes, ...secondaryBoxes].filter((box) => box.code);
  // One code can be primary in one setting and secondary in another.
  const entries = Object.entries(groupBy(codedBoxes, (box) => box.code)).map(([code, boxes]) => ({
    anchor: code,
    title: boxes[0].label,
    isEntry: true,
    isRepeated: true,
    body: [boxes[0].description, renderTags(boxes.map(createHydrologyTag))],
  }));
  return [{ anchor: 'hydrology', title: 'Hydrology indicators', isRepeated: true, body: [HYDROLOGY_RULE] }, ...entries];
}

function createSupplementGuide(sheet) {
  const { region, supplementReport, formEdition } = sheet;
  return {
    id: `supplement-${region}`,
    title: REGION_NAMES[region],
    category: 'supplements',
    summary: `${region} · ${supplementReport}`,
    source: `the regional supplement to the Corps wetland delineation manual, version 2.0 (${supplementReport})`,
    caveat:
      region === OFFICIALLY_CHECKED_REGION
        ? `Its lists follow ${formEdition}.`
        : 'Its lists have not been checked against the official form, so compare them with your district’s.',
    sections: [
      createSiteSection(sheet),
      { ...CONDITIONS_SECTION, isRepeated: true },
      createStrataSection(sheet),
      createVegetationSection(sheet),
      createSoilSection(sheet),
      ...listHydrologySections(sheet),
    ],
  };
}

export const SUPPLEMENT_GUIDES = REGIONAL_SHEETS.map(createSupplementGuide);
