/** Indicators for all soils that rest on the colors of mineral layers. Limits are in inches. */
import {
  MAX_VALUE_2_5_CHROMA_1,
  MAX_VALUE_3_CHROMA_1,
  MAX_VALUE_3_CHROMA_2,
  MAX_VALUE_3_CHROMA_3,
  DEPLETED,
  GLEYED,
  defineColorRule,
  defineRedderHueRule,
} from '../colorRules.js';
import { CONCENTRATIONS, checkFeatures, isPoreLining } from '../checks/featureChecks.js';
import { PASS, createFailure, createPass, requireAll, requireAny } from '../checks/findings.js';
import { checkRange, findLayer } from '../checks/layerSearch.js';
import { checkDarkMaskedSand, checkDepletedMatrix, checkGleyedMatrix } from '../checks/materialChecks.js';
import { checkMatrix, checkMatrixPercent, checkTexture } from '../checks/matrixChecks.js';
import { checkLayerObservation, checkSiteObservation } from '../checks/observationChecks.js';
import { formatDepthLimit, getDepthLimit, listLayersBetween } from '../profile.js';
import { LOAMY, MINERAL, MUCK, SANDY, SANDY_OR_LOAMY, hasTexture } from '../textures.js';

const CHROMA_3_OR_LESS = defineColorRule({ maxChroma: 3 });
const MIN_VALUE_4_CHROMA_4 = defineColorRule({ minValue: 4, minChroma: 4 });
const HUE_5Y_OR_REDDER = defineRedderHueRule('5Y');
const ALASKA_REDOX_MATRIX = {
  label: 'hue 5Y with chroma ≤ 3, or a gleyed matrix',
  matches: (color) => (color.hue === '5Y' && CHROMA_3_OR_LESS.matches(color)) || GLEYED.matches(color),
};
const BRIGHT_PORE_LININGS = {
  label: `distinct or prominent pore linings of ${MIN_VALUE_4_CHROMA_4.label}`,
  matches: (feature) =>
    CONCENTRATIONS.matches(feature) && MIN_VALUE_4_CHROMA_4.matches(feature.color) && isPoreLining(feature),
};
const GLEYED_PORES = {
  label: 'gley colors along pores',
  matches: (feature) => GLEYED.matches(feature.color) && isPoreLining(feature),
};
// "More than 50 percent", at the finest precision that a percent is estimated to.
const MAJORITY_PERCENT = 50.1;

const DEPLETED_OR_GLEYED_LAYER = {
  label: 'Depleted or gleyed',
  minThickness: 6,
  texture: SANDY_OR_LOAMY,
  checkMaterial: (layer) => requireAny([checkDepletedMatrix(layer), checkGleyedMatrix(layer)]),
};

// Sandy material must also be 3/1 or darker and masked, so the texture has to be known.
function checkDarkLayer(layer, colorRule) {
  const color = checkMatrix(layer, colorRule);
  if (hasTexture(layer, SANDY)) return requireAll([color, checkDarkMaskedSand(layer)]);
  return layer.textureClass ? color : requireAll([color, checkTexture(layer, LOAMY)]);
}

// Dark material must run without a break down to `grayTop` from the deepest layer that `canStart` accepts.
function checkDarkSurface(profile, grayTop, { canStart, checkLayer }) {
  const isSurfaceSoil = (layer) => layer.bottom > profile.datum.depth || hasTexture(layer, MUCK);
  const isAboveGray = (layer) => layer.top < grayTop || (layer.top === grayTop && layer.undescribed);
  const firstLayer = profile.layers
    .filter((layer) => isAboveGray(layer) && isSurfaceSoil(layer) && canStart(layer))
    .at(-1);
  if (!firstLayer) return createFailure(`No dark layer lies above the gray soil at ${grayTop} ${profile.unit}.`);

  const finding = checkRange(profile, { top: firstLayer.top, bottom: grayTop }, checkLayer);
  if (finding.outcome !== 'pass' || firstLayer.undescribed) return finding;
  return createPass(`Dark ${firstLayer.dominantColor.notation} lies above.`);
}

function checkDepletedBelowDarkSurface(profile) {
  const darkStartLimit = getDepthLimit(profile, 6);
  const darkSurface = {
    canStart: (layer) => (hasTexture(layer, SANDY) ? layer.top <= darkStartLimit : layer.top < darkStartLimit),
    checkLayer: (layer) => checkDarkLayer(layer, MAX_VALUE_3_CHROMA_2),
  };
  const criteria = {
    ...DEPLETED_OR_GLEYED_LAYER,
    startsWithin: 12,
    checkTop: (grayTop) => checkDarkSurface(profile, grayTop, darkSurface),
  };
  if (!profile.layers.some((layer) => layer.isFragmental)) return findLayer(profile, criteria);

  const fragmentalCriteria = {
    ...criteria,
    minThickness: 2,
    checkMaterial: (layer) => requireAll([criteria.checkMaterial(layer), checkLayerObservation(layer, 'isFragmental')]),
  };
  return requireAny([findLayer(profile, criteria), findLayer(profile, fragmentalCriteria)]);
}

function checkThickDarkSurface(profile) {
  const blackBottom = getDepthLimit(profile, 12);
  const darkSurface = {
    canStart: (layer) => layer.top < getDepthLimit(profile, 6),
    checkLayer: (layer) =>
      checkDarkLayer(layer, layer.top < blackBottom ? MAX_VALUE_2_5_CHROMA_1 : MAX_VALUE_3_CHROMA_1),
  };

  function checkStartDepth(top) {
    // In undescribed soil the gray layer may start at any depth.
    if (top > blackBottom || listLayersBetween(profile, top, Infinity)[0].undescribed) return PASS;
    return createFailure(
      `The gray soil starts at ${top} ${profile.unit}. Must not start within ${formatDepthLimit(profile, 12)}.`,
    );
  }

  return findLayer(profile, {
    ...DEPLETED_OR_GLEYED_LAYER,
    checkTop: (grayTop) => requireAll([checkStartDepth(grayTop), checkDarkSurface(profile, grayTop, darkSurface)]),
  });
}

function findLayerDirectlyBelow(profile, span, criteria) {
  const datum = { depth: span.bottom, label: 'base of the layer above' };
  return findLayer({ ...profile, datum }, { ...criteria, startsWithin: 0, allowsHighChromaAbove: true });
}

const DARK_SPODIC_LAYER = {
  label: 'Spodic',
  minThickness: 3,
  checkMaterial: (layer) =>
    requireAll([checkMatrix(layer, MAX_VALUE_3_CHROMA_3), checkLayerObservation(layer, 'isSpodic')]),
};

function checkSpodicBelow(darkSpan, profile) {
  if (darkSpan.bottom > getDepthLimit(profile, 12)) {
    return createFailure(`No spodic or light gray layer starts within ${formatDepthLimit(profile, 12)}.`);
  }
  return requireAny([
    findLayerDirectlyBelow(profile, darkSpan, DARK_SPODIC_LAYER),
    findLayerDirectlyBelow(profile, darkSpan, {
      label: 'Light gray',
      minThickness: 2,
      checkMaterial: (layer) => checkMatrix(layer, DEPLETED),
      checkSoilBelow: (graySpan) => findLayerDirectlyBelow(profile, graySpan, DARK_SPODIC_LAYER),
    }),
  ]);
}

/** Criteria by indicator code. Each takes a profile and returns a finding. */
export const MINERAL_SOIL_CRITERIA = {
  // Depleted Below Dark Surface
  A11: checkDepletedBelowDarkSurface,

  // Thick Dark Surface
  A12: checkThickDarkSurface,

  // Alaska Gleyed
  A13: (profile) =>
    requireAll([
      findLayer(profile, {
        label: 'Gleyed',
        startsWithin: 12,
        texture: MINERAL,
        checkMaterial: (layer) => checkMatrixPercent(layer, GLEYED, { minPercent: MAJORITY_PERCENT }),
      }),
      checkSiteObservation(profile, 'hasRedderSubstratum'),
    ]),

  // Alaska Redox. Both kinds of matrix need the pore linings, as version 8.2 states.
  A14: (profile) =>
    findLayer(profile, {
      label: 'Bright pore linings in a gray matrix',
      startsWithin: 12,
      texture: MINERAL,
      checkMaterial: (layer) =>
        requireAll([
          checkMatrix(layer, ALASKA_REDOX_MATRIX),
          checkFeatures(layer, BRIGHT_PORE_LININGS, { minPercent: 10 }),
        ]),
    }),

  // Alaska Gleyed Pores
  A15: (profile) =>
    findLayer(profile, {
      label: 'Gleyed pores',
      startsWithin: 12,
      texture: MINERAL,
      checkMaterial: (layer) =>
        requireAll([checkMatrix(layer, HUE_5Y_OR_REDDER), checkFeatures(layer, GLEYED_PORES, { minPercent: 10 })]),
    }),

  // Coast Prairie Redox
  A16: (profile) =>
    findLayer(profile, {
      label: 'Chroma ≤ 3 with concentrations',
      startsWithin: 6,
      minThickness: 4,
      allowsHighChromaAbove: true,
      checkMaterial: (layer) =>
        requireAll([checkMatrix(layer, CHROMA_3_OR_LESS), checkFeatures(layer, CONCENTRATIONS, { minPercent: 2 })]),
    }),

  // Mesic Spodic
  A17: (profile) =>
    findLayer(profile, {
      label: 'Dark',
      startsWithin: 6,
      minThickness: 2,
      checkMaterial: (layer) => checkMatrix(layer, MAX_VALUE_3_CHROMA_2),
      checkSoilBelow: checkSpodicBelow,
    }),
};
