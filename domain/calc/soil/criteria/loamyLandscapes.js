/** Indicators for loamy and clayey layers that also need a landform or a kind of soil. Limits are in inches. */
import { sumBy } from 'es-toolkit';
import {
  MAX_VALUE_2_5_CHROMA_1,
  MAX_VALUE_3_CHROMA_3,
  CHROMA_1_OR_LESS,
  CHROMA_2_OR_LESS,
  DEPLETED,
  defineColorRule,
  defineRedderHueRule,
} from '../colorRules.js';
import { findMineralSurface } from '../datums.js';
import { CONCENTRATIONS, checkFeatures } from '../checks/featureChecks.js';
import { createFailure, createPass, createUnknown, requireAll, requireAny } from '../checks/findings.js';
import { checkChromaAbove, checkRange, checkRow, findLayer } from '../checks/layerSearch.js';
import { roundAmount } from '../layers.js';
import { checkMatrix, checkMatrixPercent, checkTexture } from '../checks/matrixChecks.js';
import { checkObservedDepth, checkSiteObservation } from '../checks/observationChecks.js';
import { SITE_OBSERVATIONS } from '../observations.js';
import { formatDepthLimit, formatLimit, getDepthLimit, getLimit, listLayersBetween } from '../profile.js';
import { LOAMY } from '../textures.js';

const CHROMA_UNDER_4 = { label: 'chroma < 4', matches: (color) => color.chroma < 4 };
const CHROMA_UNDER_5 = { label: 'chroma < 5', matches: (color) => color.chroma < 5 };
const RED_HUE = defineRedderHueRule('7.5YR');
const RED_MATRIX_LIMITS = defineColorRule({ minValue: 2.5, maxValue: 4, maxChroma: 4 });
const RED_MATRIX = {
  label: `${RED_HUE.label}, with value and chroma above 2 and at most 4`,
  matches: (color) => RED_HUE.matches(color) && RED_MATRIX_LIMITS.matches(color) && color.chroma > 2,
};

const DARK_MASSES = {
  label: `distinct or prominent masses of ${MAX_VALUE_3_CHROMA_3.label}`,
  matches: (feature) =>
    CONCENTRATIONS.matches(feature) &&
    MAX_VALUE_3_CHROMA_3.matches(feature.color) &&
    feature.location !== 'pore_lining',
};
const CONCENTRATIONS_OR_DEPLETIONS = {
  label: `${CONCENTRATIONS.label} or depletions`,
  matches: (feature) =>
    CONCENTRATIONS.matches(feature) || (feature.type === 'depletion' && DEPLETED.matches(feature.color)),
};
// In red soil a depletion also qualifies relative to the matrix: value + 1 or more, and chroma - 1 or less.
const RED_SOIL_FEATURES = {
  label: CONCENTRATIONS_OR_DEPLETIONS.label,
  matches(feature, matrixColor) {
    const isPaler = feature.color.value >= matrixColor.value + 1 && feature.color.chroma <= matrixColor.chroma - 1;
    return CONCENTRATIONS_OR_DEPLETIONS.matches(feature) || (feature.type === 'depletion' && isPaler);
  },
};

const IRON_MANGANESE_LAYER = {
  label: 'Dark masses in a chroma ≤ 2 matrix',
  texture: LOAMY,
  allowsHighChromaAbove: true,
  checkMaterial: (layer) =>
    requireAll([
      checkMatrixPercent(layer, CHROMA_2_OR_LESS, { minPercent: 40 }),
      checkFeatures(layer, DARK_MASSES, { minPercent: 2 }),
    ]),
};

const measureFromMineralSurface = (profile) => ({ ...profile, datum: findMineralSurface(profile.layers) });
const checkLoamyRange = (profile, range) => checkRange(profile, range, (layer) => checkTexture(layer, LOAMY));

function checkNoduleLayer(profile) {
  const nodules = checkObservedDepth(measureFromMineralSurface(profile), 'noduleLayerDepth', { startsWithin: 10 });
  if (nodules.outcome !== 'pass') return nodules;

  const top = profile.observations.noduleLayerDepth;
  return requireAll([nodules, checkLoamyRange(profile, { top, bottom: roundAmount(top + getLimit(profile, 4)) })]);
}

// 4 in starting within 12 in, or 2 in starting within 6 in.
function checkDipyridylReaction(profile) {
  const start = checkObservedDepth(profile, 'dipyridylTopDepth', { startsWithin: 12 });
  if (start.outcome !== 'pass') return start;

  const { dipyridylTopDepth: top, dipyridylBottomDepth: bottom } = profile.observations;
  if (!Number.isFinite(bottom)) {
    return createUnknown(SITE_OBSERVATIONS.dipyridylBottomDepth.question, { key: 'dipyridylBottomDepth' });
  }

  const minThickness = top <= getDepthLimit(profile, 6) ? 2 : 4;
  const text = `Reacts from ${top} to ${bottom} ${profile.unit}. Needs ${formatLimit(profile, minThickness)} at that depth.`;
  if (roundAmount(bottom - top) < getLimit(profile, minThickness)) return createFailure(text);
  return requireAll([createPass(text), checkLoamyRange(profile, { top, bottom }), checkChromaAbove(profile, top)]);
}

const BLACK_LOAM = {
  label: 'Black',
  texture: LOAMY,
  checkMaterial: (layer) => checkMatrix(layer, MAX_VALUE_2_5_CHROMA_1),
};

function checkMostlyBlack(profile, soil) {
  const rows = listLayersBetween(profile, soil.top, soil.bottom).map((layer) => ({
    thickness: Math.min(layer.bottom, soil.bottom) - layer.top,
    finding: checkRow(layer, BLACK_LOAM),
  }));
  const sumThickness = (outcome) =>
    roundAmount(sumBy(rows, (row) => (row.finding.outcome === outcome ? row.thickness : 0)));
  const soilThickness = roundAmount(soil.bottom - soil.top);
  const text = `${sumThickness('pass')} of ${soilThickness} ${profile.unit} has ${MAX_VALUE_2_5_CHROMA_1.label}. Needs more than half.`;

  if (sumThickness('pass') > soilThickness / 2) return createPass(text);
  if (sumThickness('fail') >= soilThickness / 2) return createFailure(text);
  return rows.find((row) => row.finding.outcome === 'unknown').finding;
}

function checkShallowDarkSoil(profile) {
  const { bedrockDepth } = profile.observations;
  const deepLayer = profile.layers.find((layer) => !layer.undescribed && layer.bottom > getDepthLimit(profile, 10));
  if (deepLayer && !Number.isFinite(bedrockDepth)) {
    return createFailure(
      `The soil continues to ${deepLayer.bottom} ${profile.unit}. Needs bedrock within ${formatDepthLimit(profile, 10)}.`,
    );
  }

  const bedrock = checkObservedDepth(profile, 'bedrockDepth', { startsWithin: 10 });
  if (bedrock.outcome !== 'pass') return bedrock;

  const soil = { top: profile.datum.depth, bottom: bedrockDepth };
  const isVeryShallow = bedrockDepth <= getDepthLimit(profile, 6);
  return requireAll([
    isVeryShallow
      ? checkMostlyBlack(profile, soil)
      : findLayer(profile, { ...BLACK_LOAM, startsWithin: 4, minThickness: 6 }),
    checkRange(profile, soil, (layer) => checkMatrix(layer, CHROMA_2_OR_LESS)),
  ]);
}

/** Criteria by indicator code. Each takes a profile and returns a finding. */
export const LOAMY_LANDSCAPE_CRITERIA = {
  // Redox Depressions
  F8: (profile) =>
    requireAll([
      findLayer(profile, {
        label: '5% or more concentrations',
        startsWithin: 4,
        minThickness: 2,
        texture: LOAMY,
        allowsHighChromaAbove: true,
        checkMaterial: (layer) => checkFeatures(layer, CONCENTRATIONS, { minPercent: 5 }),
      }),
      checkSiteObservation(profile, 'isPondedDepression'),
    ]),

  // Iron-Manganese Masses. The mineral surface layer may have any thickness.
  F12: (profile) =>
    requireAll([
      requireAny([
        findLayer(profile, { ...IRON_MANGANESE_LAYER, startsWithin: 8, minThickness: 4 }),
        findLayer(measureFromMineralSurface(profile), { ...IRON_MANGANESE_LAYER, startsWithin: 0 }),
      ]),
      checkSiteObservation(profile, 'hasDiffuseMasses'),
      checkSiteObservation(profile, 'isFloodPlain'),
    ]),

  // High Plains Depressions
  F16: (profile) =>
    requireAll([
      checkRange(profile, { top: profile.datum.depth, bottom: getDepthLimit(profile, 13.5) }, (layer) =>
        checkMatrix(layer, CHROMA_1_OR_LESS),
      ),
      checkSiteObservation(profile, 'isPondedDepression'),
      checkNoduleLayer(profile),
    ]),

  // Reduced Vertic
  F18: (profile) =>
    requireAll([
      checkSiteObservation(profile, 'isVertic'),
      checkDipyridylReaction(profile),
      checkSiteObservation(profile, 'hasProlongedReduction'),
    ]),

  // Piedmont Flood Plain Soils
  F19: (profile) =>
    requireAll([
      findLayer(profile, {
        label: 'Chroma < 4 with 20% concentrations',
        startsWithin: 10,
        minThickness: 6,
        texture: LOAMY,
        allowsHighChromaAbove: true,
        checkMaterial: (layer) =>
          requireAll([
            checkMatrixPercent(layer, CHROMA_UNDER_4, { minPercent: 60 }),
            checkFeatures(layer, CONCENTRATIONS, { minPercent: 20 }),
          ]),
      }),
      checkSiteObservation(profile, 'isFloodPlain'),
    ]),

  // Anomalous Bright Loamy Soils
  F20: (profile) =>
    requireAll([
      findLayer(profile, {
        label: 'Chroma < 5 with 10% redox features',
        startsWithin: 8,
        minThickness: 4,
        texture: LOAMY,
        allowsHighChromaAbove: true,
        checkMaterial: (layer) =>
          requireAll([
            checkMatrixPercent(layer, CHROMA_UNDER_5, { minPercent: 60 }),
            checkFeatures(layer, CONCENTRATIONS_OR_DEPLETIONS, { minPercent: 10 }),
          ]),
      }),
      checkSiteObservation(profile, 'isNearEstuary'),
    ]),

  // Red Parent Material
  F21: (profile) =>
    requireAll([
      findLayer(profile, {
        label: 'Red with 10% redox features',
        startsWithin: 10,
        minThickness: 4,
        texture: LOAMY,
        allowsHighChromaAbove: true,
        checkMaterial: (layer) =>
          requireAll([checkMatrix(layer, RED_MATRIX), checkFeatures(layer, RED_SOIL_FEATURES, { minPercent: 10 })]),
      }),
      checkSiteObservation(profile, 'isRedParentMaterial'),
    ]),

  // Very Shallow Dark Surface
  F22: (profile) => requireAll([checkShallowDarkSoil(profile), checkSiteObservation(profile, 'isFrequentlyInundated')]),
};
