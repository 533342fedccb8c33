/**
 * How each region's paper sheet fills its pages. Heights are in points. Only NCNE's line counts were checked against an
 * official form; see docs/exports.md.
 */

const THREE_PAGE_LAYOUT = {
  pages: [['site', 'hydrology'], ['vegetation'], ['soil']],
  hasStrataDefinitions: true,
  plantLineHeight: 15,
  worksheetLineHeight: 15,
  indicatorLineHeight: 12,
  soilProfile: { lineCount: 11, lineHeight: 18 },
};

const TWO_PAGE_LAYOUT = {
  pages: [
    ['site', 'vegetation'],
    ['soil', 'hydrology'],
  ],
  plantLineHeight: 11.5,
  worksheetLineHeight: 11.5,
  indicatorLineHeight: 11,
  soilProfile: { lineCount: 6, lineHeight: 12 },
};

// These sheets add a line under each stratum for 50% and 20% of its total cover.
const THRESHOLD_LAYOUT = { ...THREE_PAGE_LAYOUT, hasCoverThresholds: true, plantLineHeight: 12 };

// The official form's wording, by stratum id. The other regions print the app's shorter definitions.
const NCNE_DEFINITIONS = {
  tree: 'Woody plants 3 in. (7.6 cm) or more in diameter at breast height (DBH), regardless of height.',
  sapling_shrub: 'Woody plants less than 3 in. DBH and greater than or equal to 3.28 ft (1 m) tall.',
  herb: 'All herbaceous (non-woody) plants, regardless of size, and woody plants less than 3.28 ft tall.',
  woody_vine: 'All woody vines greater than 3.28 ft in height.',
};

/** The numbered lines of each stratum when a sheet uses five strata. */
export const FIVE_STRATA_LINE_COUNTS = [6, 6, 6, 11, 5];

/** By region. `plantLineCounts` has the numbered lines of each stratum, in the sheet's order. */
export const PAGE_LAYOUTS = {
  AGCP: { ...THRESHOLD_LAYOUT, plantLineCounts: [8, 8, 12, 5], soilProfile: { lineCount: 7, lineHeight: 15 } },
  AK: { ...TWO_PAGE_LAYOUT, plantLineCounts: [4, 6, 10], hasCoverThresholds: true },
  AW: { ...TWO_PAGE_LAYOUT, plantLineCounts: [4, 5, 8, 2] },
  CB: { ...TWO_PAGE_LAYOUT, plantLineCounts: [5, 5, 8, 4] },
  EMP: { ...THRESHOLD_LAYOUT, plantLineCounts: [7, 9, 11, 5] },
  GP: { ...TWO_PAGE_LAYOUT, plantLineCounts: [4, 5, 10, 2] },
  HI: { ...TWO_PAGE_LAYOUT, plantLineCounts: [5, 5, 8, 2] },
  MW: { ...TWO_PAGE_LAYOUT, plantLineCounts: [5, 5, 10, 2] },
  NCNE: { ...THREE_PAGE_LAYOUT, plantLineCounts: [7, 7, 12, 4], definitions: NCNE_DEFINITIONS },
  WMVC: { ...TWO_PAGE_LAYOUT, plantLineCounts: [4, 5, 11, 2] },
};
