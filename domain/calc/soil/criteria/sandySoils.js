/** Indicators for sandy layers. Limits are in inches. */
import {
  MAX_VALUE_3_CHROMA_1,
  MAX_VALUE_3_CHROMA_2,
  CHROMA_2_OR_LESS,
  DEPLETED_CHROMA_1,
  defineColorRule,
} from '../colorRules.js';
import { CONCENTRATIONS, checkFeatures } from '../checks/featureChecks.js';
import { PASS, createFailure, createUnknown, requireAll, requireAny } from '../checks/findings.js';
import { checkBelow, findLayer } from '../checks/layerSearch.js';
import { roundAmount } from '../layers.js';
import { checkDarkMaskedSand, checkGleyedMatrix } from '../checks/materialChecks.js';
import { checkMatrix, checkMatrixPercent, checkTexture } from '../checks/matrixChecks.js';
import { checkLayerObservation, checkObservedDepth, checkSiteObservation } from '../checks/observationChecks.js';
import { formatDepthLimit, getDepthLimit, getLimit, listLayersBetween } from '../profile.js';
import { MUCK, MUCKY_SANDY, PEAT, SANDY } from '../textures.js';
import { findOrganicBottom } from './organicSoils.js';

const MAX_VALUE_4_CHROMA_1 = defineColorRule({ maxValue: 4, maxChroma: 1 });
const MAX_VALUE_4_CHROMA_3 = defineColorRule({ maxValue: 4, maxChroma: 3 });
const CHROMA_4_OR_LESS = defineColorRule({ maxChroma: 4 });

const DARK_MASKED_SAND = { label: 'Dark, masked sand', startsWithin: 6, checkMaterial: checkDarkMaskedSand };

export const SANDY_REDOX = {
  label: 'Chroma ≤ 2 sand with concentrations',
  startsWithin: 6,
  minThickness: 4,
  texture: SANDY,
  checkMaterial: (layer) =>
    requireAll([
      checkMatrixPercent(layer, CHROMA_2_OR_LESS, { minPercent: 60 }),
      checkFeatures(layer, CONCENTRATIONS, { minPercent: 2 }),
    ]),
};

export const DARK_SURFACE = {
  ...DARK_MASKED_SAND,
  minThickness: 4,
  // Dark sand thicker than the minimum is its own "layer directly below".
  checkSoilBelow(span, profile) {
    const depth = Math.min(span.bottom, roundAmount(span.top + getLimit(profile, 4)));
    return checkBelow(profile, depth, (layer) => checkMatrix(layer, CHROMA_2_OR_LESS));
  },
};

function checkSandBelow(span, profile) {
  return checkBelow(profile, findOrganicBottom(profile, span), (layer) => checkTexture(layer, SANDY));
}

// `checkLayer` must pass from `top` down to 12 in or to a spodic horizon, whichever is shallower.
function checkDownToSpodic(profile, top, checkLayer) {
  const [layer] = listLayersBetween(profile, top, getDepthLimit(profile, 12));
  if (!layer) return PASS;
  if (layer.undescribed) return layer.undescribed;

  const continuation = requireAll([checkLayer(layer), checkDownToSpodic(profile, layer.bottom, checkLayer)]);
  return requireAny([continuation, checkLayerObservation(layer, 'isSpodic')]);
}

// At least 5 percent is 3/1 or darker and the rest has value 4 or more, all of chroma 1 or less.
function checkPolyvalue(layer) {
  if (layer.matrixColors.some(({ color }) => color?.chroma > 1)) {
    return createFailure(`${layer.label} has a matrix color of chroma above 1. Needs chroma ≤ 1 throughout.`);
  }
  if (layer.matrixColors.some(({ color }) => !color)) return createUnknown(`Enter the matrix color of ${layer.label}.`);
  return requireAll([
    checkMatrixPercent(layer, MAX_VALUE_3_CHROMA_1, { minPercent: 5 }),
    checkMatrixPercent(layer, DEPLETED_CHROMA_1, { minPercent: 1 }),
  ]);
}

function checkPolyvalueBelow(span, profile) {
  if (span.bottom >= getDepthLimit(profile, 12)) {
    return createFailure(`No layer of mixed dark and light sand starts within ${formatDepthLimit(profile, 12)}.`);
  }
  return requireAll([
    checkBelow(profile, span.bottom, checkPolyvalue),
    checkDownToSpodic(profile, span.bottom, checkPolyvalue),
  ]);
}

function checkStrippedMatrix(profile) {
  const sand = findLayer(profile, { label: 'Sandy', startsWithin: 6, texture: SANDY, allowsHighChromaAbove: true });
  if (sand.outcome === 'fail') return sand;

  const zones = checkObservedDepth(profile, 'strippedMatrixDepth', { startsWithin: 6 });
  if (zones.outcome !== 'pass') return zones;
  return requireAll([
    zones,
    checkBelow(profile, profile.observations.strippedMatrixDepth, (layer) => checkTexture(layer, SANDY)),
  ]);
}

/** Criteria by indicator code. Each takes a profile and returns a finding. */
export const SANDY_SOIL_CRITERIA = {
  // Sandy Mucky Mineral
  S1: (profile) => findLayer(profile, { label: 'Mucky sand', startsWithin: 6, minThickness: 2, texture: MUCKY_SANDY }),

  // 2.5 cm Mucky Peat or Peat
  S2: (profile) =>
    findLayer(profile, {
      label: 'Dark peat or mucky peat',
      startsWithin: 6,
      minThickness: 1,
      texture: PEAT,
      checkMaterial: (layer) => checkMatrix(layer, MAX_VALUE_4_CHROMA_3),
      checkSoilBelow: checkSandBelow,
    }),

  // 5 cm Mucky Peat or Peat
  S3: (profile) =>
    findLayer(profile, {
      label: 'Dark peat or mucky peat',
      startsWithin: 6,
      minThickness: 2,
      texture: PEAT,
      checkMaterial: (layer) => checkMatrix(layer, MAX_VALUE_3_CHROMA_2),
      checkSoilBelow: checkSandBelow,
    }),

  // Sandy Gleyed Matrix
  S4: (profile) =>
    findLayer(profile, { label: 'Gleyed sand', startsWithin: 6, texture: SANDY, checkMaterial: checkGleyedMatrix }),

  // Sandy Redox
  S5: (profile) => findLayer(profile, SANDY_REDOX),

  // Stripped Matrix
  S6: checkStrippedMatrix,

  // Dark Surface
  S7: (profile) => findLayer(profile, DARK_SURFACE),

  // Polyvalue Below Surface
  S8: (profile) => findLayer(profile, { ...DARK_MASKED_SAND, checkSoilBelow: checkPolyvalueBelow }),

  // Thin Dark Surface
  S9: (profile) =>
    findLayer(profile, {
      ...DARK_MASKED_SAND,
      minThickness: 2,
      checkSoilBelow: (span) =>
        checkDownToSpodic(profile, span.bottom, (layer) => checkMatrix(layer, MAX_VALUE_4_CHROMA_1)),
    }),

  // High Chroma Sands
  S11: (profile) =>
    requireAll([
      findLayer(profile, {
        label: 'Chroma ≤ 4 sand with concentrations',
        startsWithin: 4,
        minThickness: 2,
        texture: SANDY,
        allowsHighChromaAbove: true,
        checkMaterial: (layer) =>
          requireAll([checkMatrix(layer, CHROMA_4_OR_LESS), checkFeatures(layer, CONCENTRATIONS, { minPercent: 2 })]),
      }),
      checkSiteObservation(profile, 'isGreatLakesShore'),
    ]),

  // Barrier Islands 1 cm Muck
  S12: (profile) =>
    requireAll([
      findLayer(profile, {
        label: 'Dark muck',
        startsWithin: 6,
        minThickness: 0.5,
        texture: MUCK,
        checkMaterial: (layer) => checkMatrix(layer, MAX_VALUE_3_CHROMA_2),
      }),
      checkSiteObservation(profile, 'isBarrierIslandSwale'),
    ]),
};
