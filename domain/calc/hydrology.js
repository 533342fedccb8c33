/** Wetland hydrology rules. Depths are in inches below the soil surface. */

/** A water table (A2) or saturation (A3) counts at this depth or shallower. */
export const SHALLOW_WATER_DEPTH_IN = 12;

const DRY_SEASON_WATER_TABLE_DEPTH_IN = 24;
const DEFAULT_MAX_AQUITARD_DEPTH_IN = 24;
const MAX_THIN_MUCK_THICKNESS_IN = 1;

/**
 * @param {{primaryCount: number, secondaryCount: number}} counts - indicators that are present
 * @returns {boolean} true with one primary or two secondary indicators
 */
export function hasWetlandHydrology({ primaryCount, secondaryCount }) {
  return primaryCount >= 1 || secondaryCount >= 2;
}

/**
 * @param {number|null|undefined} depthIn
 * @param {number} maxDepthIn - inclusive
 * @returns {boolean} false when `depthIn` was not recorded
 */
export function isWithinDepth(depthIn, maxDepthIn) {
  return Number.isFinite(depthIn) && depthIn >= 0 && depthIn <= maxDepthIn;
}

/**
 * Saturation is an indicator only above a water table, or when it is perched on a shallow restrictive layer.
 *
 * @param {{hasWaterTable?: boolean, restrictiveLayerDepthIn?: number|null}} observations
 * @returns {boolean}
 */
export function hasSaturationSource({ hasWaterTable, restrictiveLayerDepthIn }) {
  return hasWaterTable === true || isWithinDepth(restrictiveLayerDepthIn, SHALLOW_WATER_DEPTH_IN);
}

/** `condition` is the part of an indicator that the entered data cannot establish. */
const SUGGESTION_RULES = [
  {
    code: 'A1',
    isSupported: ({ hasSurfaceWater }) => hasSurfaceWater,
    describe: () => 'Surface water is present.',
  },
  {
    code: 'A2',
    isSupported: ({ waterTableDepthIn }) => isWithinDepth(waterTableDepthIn, SHALLOW_WATER_DEPTH_IN),
    describe: ({ waterTableDepthIn }) => `Water table at ${waterTableDepthIn} in.`,
  },
  {
    code: 'A3',
    isSupported: (observations) =>
      isWithinDepth(observations.saturationDepthIn, SHALLOW_WATER_DEPTH_IN) && hasSaturationSource(observations),
    describe: ({ saturationDepthIn, hasWaterTable }) =>
      `Saturated at ${saturationDepthIn} in, above ${hasWaterTable ? 'a water table' : 'a restrictive layer'}.`,
  },
  {
    code: 'C1',
    isSupported: ({ hasSulfideOdor }) => hasSulfideOdor,
    describe: () => 'The soil section records a hydrogen sulfide odor.',
  },
  {
    code: 'C2',
    isSupported: ({ waterTableDepthIn }) =>
      waterTableDepthIn > SHALLOW_WATER_DEPTH_IN && waterTableDepthIn <= DRY_SEASON_WATER_TABLE_DEPTH_IN,
    describe: ({ waterTableDepthIn }) => `Water table at ${waterTableDepthIn} in.`,
    condition: 'Applies only in the dry season or a drier-than-normal year.',
  },
  {
    code: 'C7',
    isSupported: ({ surfaceMuckThicknessIn }) =>
      surfaceMuckThicknessIn > 0 && surfaceMuckThicknessIn <= MAX_THIN_MUCK_THICKNESS_IN,
    describe: ({ surfaceMuckThicknessIn }) => `The profile starts with ${surfaceMuckThicknessIn} in of muck.`,
  },
  {
    code: 'D3',
    isSupported: ({ restrictiveLayerDepthIn }, { maxAquitardDepthIn = DEFAULT_MAX_AQUITARD_DEPTH_IN }) =>
      isWithinDepth(restrictiveLayerDepthIn, maxAquitardDepthIn),
    describe: ({ restrictiveLayerDepthIn }) => `Restrictive layer at ${restrictiveLayerDepthIn} in.`,
    condition: `Applies only if it can perch water within ${SHALLOW_WATER_DEPTH_IN} in of the surface.`,
  },
  {
    code: 'D5',
    isSupported: ({ passesFacNeutralTest }) => passesFacNeutralTest,
    describe: () => 'The plants pass the FAC-neutral test.',
  },
];

/**
 * Lists the indicators that the entered data support. The delineator decides whether to check them.
 *
 * @param {{hasSurfaceWater?: boolean, hasWaterTable?: boolean, waterTableDepthIn?: number, saturationDepthIn?: number,
 *   restrictiveLayerDepthIn?: number, surfaceMuckThicknessIn?: number, hasSulfideOdor?: boolean,
 *   passesFacNeutralTest?: boolean}} observations
 * @param {{maxAquitardDepthIn?: number}} [regionalLimits]
 * @returns {Array<{code: string, reason: string, condition: string|null}>}
 */
export function suggestHydrologyIndicators(observations, regionalLimits = {}) {
  return SUGGESTION_RULES.filter((rule) => rule.isSupported(observations, regionalLimits)).map((rule) => ({
    code: rule.code,
    reason: rule.describe(observations),
    condition: rule.condition ?? null,
  }));
}
