/** Indicators for loamy and clayey layers that the profile alone decides. Limits are in inches. */
import {
  MAX_VALUE_3_CHROMA_1,
  MAX_VALUE_3_CHROMA_2,
  CHROMA_2_OR_LESS,
  DEPLETED,
  DEPLETED_CHROMA_1,
  defineColorRule,
} from '../colorRules.js';
import { CONCENTRATIONS, checkFeatures } from '../checks/featureChecks.js';
import { PASS, createFailure, createUnknown, requireAll, requireAny } from '../checks/findings.js';
import { checkRange, findLayer } from '../checks/layerSearch.js';
import { roundAmount } from '../layers.js';
import { checkDepletedMatrix, checkGleyedMatrix } from '../checks/materialChecks.js';
import { checkMatrix, checkMatrixPercent } from '../checks/matrixChecks.js';
import { getLimit } from '../profile.js';
import { LOAMY, MARL, MUCKY_LOAMY } from '../textures.js';

const LIGHT_GRAY = defineColorRule({ minValue: 5, maxChroma: 2 });
const LIGHT_DEPLETIONS = {
  label: `depletions of ${LIGHT_GRAY.label}`,
  matches: (feature) => feature.type === 'depletion' && LIGHT_GRAY.matches(feature.color),
};

// A matrix of value 3 or less needs more redox features at chroma 2 than at chroma 1.
function checkDarkMatrixWithFeatures(layer, featureRule, { percentAtChroma1, percentAtChroma2 }) {
  const darkMatrix = checkMatrix(layer, MAX_VALUE_3_CHROMA_2);
  if (darkMatrix.outcome === 'fail') return darkMatrix;

  return requireAny([
    requireAll([
      checkMatrix(layer, MAX_VALUE_3_CHROMA_1),
      checkFeatures(layer, featureRule, { minPercent: percentAtChroma1 }),
    ]),
    requireAll([darkMatrix, checkFeatures(layer, featureRule, { minPercent: percentAtChroma2 })]),
  ]);
}

function checkNoConcentrations(layer) {
  const features = layer.features.filter((feature) => feature.percent !== 0);
  if (features.some(({ type }) => type === 'concentration')) {
    return createFailure(`${layer.label} has concentrations. Needs none.`);
  }
  return features.every(({ type }) => type)
    ? PASS
    : createUnknown(`Enter the type of each redox feature in ${layer.label}.`);
}

export const LOAMY_MUCKY_MINERAL = {
  label: 'Mucky loam or clay',
  startsWithin: 6,
  minThickness: 4,
  texture: MUCKY_LOAMY,
};

export const THICK_DEPLETED_MATRIX = {
  label: 'Depleted',
  startsWithin: 10,
  minThickness: 6,
  texture: LOAMY,
  checkMaterial: checkDepletedMatrix,
};
const THIN_DEPLETED_MATRIX = { ...THICK_DEPLETED_MATRIX, startsWithin: 4, minThickness: 2 };

export const REDOX_DARK_SURFACE = {
  label: 'Dark with concentrations',
  startsWithin: 8,
  minThickness: 4,
  texture: LOAMY,
  checkMaterial: (layer) =>
    checkDarkMatrixWithFeatures(layer, CONCENTRATIONS, { percentAtChroma1: 2, percentAtChroma2: 5 }),
};

export const DEPLETED_DARK_SURFACE = {
  label: 'Dark with depletions',
  startsWithin: 8,
  minThickness: 4,
  texture: LOAMY,
  checkMaterial: (layer) =>
    checkDarkMatrixWithFeatures(layer, LIGHT_DEPLETIONS, { percentAtChroma1: 10, percentAtChroma2: 20 }),
};

/** Criteria by indicator code. Each takes a profile and returns a finding. */
export const LOAMY_SOIL_CRITERIA = {
  // Loamy Mucky Mineral
  F1: (profile) => findLayer(profile, LOAMY_MUCKY_MINERAL),

  // Loamy Gleyed Matrix
  F2: (profile) =>
    findLayer(profile, { label: 'Gleyed', startsWithin: 12, texture: LOAMY, checkMaterial: checkGleyedMatrix }),

  // Depleted Matrix
  F3: (profile) => requireAny([findLayer(profile, THICK_DEPLETED_MATRIX), findLayer(profile, THIN_DEPLETED_MATRIX)]),

  // Redox Dark Surface
  F6: (profile) => findLayer(profile, REDOX_DARK_SURFACE),

  // Depleted Dark Surface
  F7: (profile) => findLayer(profile, DEPLETED_DARK_SURFACE),

  // Marl
  F10: (profile) =>
    findLayer(profile, {
      label: 'Marl',
      startsWithin: 4,
      texture: MARL,
      checkMaterial: (layer) => checkMatrix(layer, LIGHT_GRAY),
    }),

  // Depleted Ochric
  F11: (profile) =>
    findLayer(profile, {
      label: 'Value ≥ 4 and chroma ≤ 1',
      startsWithin: 6,
      minThickness: 4,
      texture: LOAMY,
      checkMaterial: (layer) => checkMatrixPercent(layer, DEPLETED_CHROMA_1, { minPercent: 60 }),
    }),

  // Umbric Surface: 10 in of chroma 2 or less, of which the upper 6 in are 3/1 or darker
  F13: (profile) =>
    findLayer(profile, {
      label: 'Dark over chroma ≤ 2',
      startsWithin: 6,
      minThickness: 10,
      texture: LOAMY,
      checkMaterial: (layer) => checkMatrix(layer, CHROMA_2_OR_LESS),
      checkTop(top) {
        const upperPart = { top, bottom: roundAmount(top + getLimit(profile, 6)) };
        return checkRange(profile, upperPart, (layer) => checkMatrix(layer, MAX_VALUE_3_CHROMA_1));
      },
    }),

  // Delta Ochric
  F17: (profile) =>
    findLayer(profile, {
      label: 'Gray without concentrations',
      startsWithin: 8,
      minThickness: 4,
      texture: LOAMY,
      checkMaterial: (layer) =>
        requireAll([checkMatrixPercent(layer, DEPLETED, { minPercent: 60 }), checkNoConcentrations(layer)]),
    }),
};
