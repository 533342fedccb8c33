import { takeWhile } from 'es-toolkit';
import { isWithinDepth, SHALLOW_WATER_DEPTH_IN } from '../../calc/hydrology.js';
import { readNumber } from '../parseNumber.js';
import { readSoilLayers } from '../soil/index.js';

/** The three field observations, each with the code of the indicator that it supports. */
export const WATER_OBSERVATIONS = [
  { code: 'A1', label: 'Surface water', presentFieldId: 'surfaceWaterPresent', depthFieldId: 'surfaceWaterDepth' },
  { code: 'A2', label: 'Water table', presentFieldId: 'waterTablePresent', depthFieldId: 'waterTableDepth' },
  {
    code: 'A3',
    label: 'Saturation',
    presentFieldId: 'saturationPresent',
    depthFieldId: 'saturationDepth',
    hint: 'Includes the capillary fringe.',
  },
];

function measureSurfaceMuck(answers) {
  const muckLayers = takeWhile(readSoilLayers(answers), (layer) => layer.textureClass === 'muck');
  return muckLayers[0]?.topDepth === 0 ? muckLayers.at(-1).bottomDepth : null;
}

function readRestrictiveDepth({ restrictiveLayerDepth, bedrockDepth }) {
  const depths = [restrictiveLayerDepth, bedrockDepth].filter(Number.isFinite);
  return depths.length > 0 ? Math.min(...depths) : null;
}

// C1 is measured from the actual surface and A4 often from below the organic layers, so a recorded depth decides.
function hasShallowSulfideOdor({ hydrogenSulfideOdorDepth: depth, soilA4 }) {
  return Number.isFinite(depth) ? isWithinDepth(depth, SHALLOW_WATER_DEPTH_IN) : soilA4 === true;
}

/**
 * Collects what the whole sheet says about hydrology. A depth is ignored unless its observation is Yes.
 *
 * @param {object} answers
 * @param {object} vegetation - the result of calculateVegetation
 * @returns {object} the observations of suggestHydrologyIndicators
 */
export function readHydrologyObservations(answers, vegetation) {
  const hasWaterTable = answers.waterTablePresent === true;
  return {
    hasSurfaceWater: answers.surfaceWaterPresent === true,
    hasWaterTable,
    waterTableDepthIn: hasWaterTable ? readNumber(answers.waterTableDepth) : null,
    saturationDepthIn: answers.saturationPresent === true ? readNumber(answers.saturationDepth) : null,
    restrictiveLayerDepthIn: readRestrictiveDepth(answers),
    surfaceMuckThicknessIn: measureSurfaceMuck(answers),
    hasSulfideOdor: hasShallowSulfideOdor(answers),
    passesFacNeutralTest: vegetation.passesFacNeutralTest,
  };
}
