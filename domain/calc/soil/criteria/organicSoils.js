/** Indicators for all soils that rest on organic material or on a field observation. Limits are in inches. */
import { MAX_VALUE_3_CHROMA_1, CHROMA_2_OR_LESS, defineRedderHueRule } from '../colorRules.js';
import { PASS, createFailure, createPass, requireAll, requireAny } from '../checks/findings.js';
import { checkBelow, checkChromaAbove, checkRange, findLayer } from '../checks/layerSearch.js';
import { roundAmount } from '../layers.js';
import { checkMatrix, checkTexture } from '../checks/matrixChecks.js';
import { NEUTRAL_HUE } from '../munsell.js';
import { checkObservedDepth, checkSiteObservation } from '../checks/observationChecks.js';
import { formatLimit, getDepthLimit, getLimit, listLayersBetween } from '../profile.js';
import { MINERAL, MUCK, MUCKY_MINERAL, ORGANIC, hasTexture } from '../textures.js';
import { checkHistosol } from './histosol.js';

const REDDER_THAN_10YR = defineRedderHueRule('7.5YR');
// The manual is silent on hue N, which is accepted.
const HUE_10YR_OR_YELLOWER = { label: 'hue 10YR or yellower', matches: (color) => !REDDER_THAN_10YR.matches(color) };

const BLACK_MUCK = {
  label: 'Black muck',
  startsWithin: 6,
  texture: MUCK,
  checkMaterial: (layer) => checkMatrix(layer, MAX_VALUE_3_CHROMA_1),
};

/**
 * @param {import('../profile.js').Profile} profile
 * @param {{bottom: number}} span - of organic material
 * @returns {number} the depth at which the organic layers that include `span` end, in `profile.unit`
 */
export function findOrganicBottom(profile, span) {
  const layerBelow = profile.layers.find((layer) => layer.bottom > span.bottom && !hasTexture(layer, ORGANIC));
  return layerBelow ? Math.max(layerBelow.top, span.bottom) : profile.layers.at(-1).bottom;
}

function checkLowChromaMineralBelow(profile, span) {
  return checkBelow(profile, findOrganicBottom(profile, span), (layer) =>
    requireAll([checkTexture(layer, MINERAL), checkMatrix(layer, CHROMA_2_OR_LESS)]),
  );
}

function checkObservedFeature(profile, key, { startsWithin }) {
  const finding = checkObservedDepth(profile, key, { startsWithin });
  if (finding.outcome !== 'pass') return finding;
  return requireAll([finding, checkChromaAbove(profile, profile.observations[key])]);
}

function checkEpipedonThickness(profile, span) {
  const layersAbove = listLayersBetween(profile, -Infinity, span.top);
  const top = layersAbove.filter((layer) => !hasTexture(layer, ORGANIC)).at(-1)?.bottom ?? profile.datum.depth;
  const bottom = findOrganicBottom(profile, span);
  if (roundAmount(bottom - top) <= getLimit(profile, 24)) return PASS;
  return createFailure(
    `Organic from ${top} to ${bottom} ${profile.unit}. A histic epipedon is at most ${formatLimit(profile, 24)} thick.`,
  );
}

function createNeutralHueFinding(profile, { top, bottom }) {
  const hasNeutralHue = listLayersBetween(profile, top, bottom).some(
    (layer) => layer.dominantColor?.hue === NEUTRAL_HUE,
  );
  return hasNeutralHue ? createPass('Hue N is taken to qualify.') : PASS;
}

function checkStratifiedLayers(profile) {
  const upperSoil = { top: profile.datum.depth, bottom: getDepthLimit(profile, 6) };
  return requireAll([
    checkObservedFeature(profile, 'stratifiedLayersDepth', { startsWithin: 6 }),
    checkRange(profile, upperSoil, (layer) =>
      requireAny([
        checkMatrix(layer, CHROMA_2_OR_LESS),
        checkTexture(layer, ORGANIC),
        checkTexture(layer, MUCKY_MINERAL),
      ]),
    ),
  ]);
}

/** Criteria by indicator code. Each takes a profile and returns a finding. */
export const ORGANIC_SOIL_CRITERIA = {
  // Histosol or Histel
  A1: checkHistosol,

  // Histic Epipedon
  A2: (profile) =>
    requireAll([
      findLayer(profile, {
        label: 'Organic',
        startsWithin: 6,
        minThickness: 8,
        texture: ORGANIC,
        checkSoilBelow: (span) =>
          requireAll([checkEpipedonThickness(profile, span), checkLowChromaMineralBelow(profile, span)]),
      }),
      checkSiteObservation(profile, 'hasAquicConditions'),
    ]),

  // Black Histic
  A3: (profile) =>
    findLayer(profile, {
      label: 'Black organic soil',
      startsWithin: 6,
      minThickness: 8,
      texture: ORGANIC,
      checkMaterial: (layer) =>
        requireAll([checkMatrix(layer, MAX_VALUE_3_CHROMA_1), checkMatrix(layer, HUE_10YR_OR_YELLOWER)]),
      checkSoilBelow: (span) =>
        requireAll([checkLowChromaMineralBelow(profile, span), createNeutralHueFinding(profile, span)]),
    }),

  // Hydrogen Sulfide
  A4: (profile) => checkObservedFeature(profile, 'hydrogenSulfideOdorDepth', { startsWithin: 12 }),

  // Stratified Layers
  A5: checkStratifiedLayers,

  // Organic Bodies
  A6: (profile) => checkObservedFeature(profile, 'organicBodiesDepth', { startsWithin: 6 }),

  // 5 cm Mucky Mineral
  A7: (profile) =>
    findLayer(profile, { label: 'Mucky mineral', startsWithin: 6, minThickness: 2, texture: MUCKY_MINERAL }),

  // Muck Presence
  A8: (profile) => findLayer(profile, BLACK_MUCK),

  // 1 cm Muck
  A9: (profile) => findLayer(profile, { ...BLACK_MUCK, minThickness: 0.5 }),

  // 2 cm Muck
  A10: (profile) => findLayer(profile, { ...BLACK_MUCK, minThickness: 0.75 }),

  // Iron Monosulfide, which is exempt from the limit on chroma above
  A18: (profile) => checkObservedDepth(profile, 'ironMonosulfideDepth', { startsWithin: 10 }),
};
