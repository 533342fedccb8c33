/**
 * Indicator A1. The user classifies the soil, and the profile can only rule a Histosol out. A Histosol is organic in 16
 * of its upper 32 in, or is thinner and rests on rock or fragmental material with at most 4 in of mineral soil.
 */
import { sumBy } from 'es-toolkit';
import { createFailure, createPass, requireAll } from '../checks/findings.js';
import { checkChromaAbove } from '../checks/layerSearch.js';
import { roundAmount } from '../layers.js';
import { checkSiteObservation } from '../checks/observationChecks.js';
import { formatLimit, getDepthLimit, getLimit, listLayersBetween } from '../profile.js';
import { MINERAL, ORGANIC, SANDY_OR_LOAMY, hasTexture } from '../textures.js';

const UPPER_SOIL_DEPTH_IN = 32;
const MIN_ORGANIC_THICKNESS_IN = 16;
const MAX_MINERAL_THICKNESS_IN = 4;

// Depths and thicknesses are in `profile.unit`.
function measureUpperSoil(profile) {
  const depthLimit = getDepthLimit(profile, UPPER_SOIL_DEPTH_IN);
  const sumThickness = (layers) =>
    roundAmount(sumBy(layers, (layer) => Math.min(layer.bottom, depthLimit) - layer.top));

  const upperLayers = listLayersBetween(profile, -Infinity, depthLimit);
  const organicLayers = upperLayers.filter((layer) => hasTexture(layer, ORGANIC));
  const mineralLayers = upperLayers.filter((layer) => hasTexture(layer, SANDY_OR_LOAMY) && !layer.isFragmental);
  return {
    totalThickness: sumThickness(upperLayers),
    organicThickness: sumThickness(organicLayers),
    mineralThickness: sumThickness(mineralLayers),
    organicTop: organicLayers[0]?.top ?? 0,
  };
}

function mayBeHistosol(profile, lastDescribedLayer, { totalThickness, organicThickness, mineralThickness }) {
  const hasOrganicSoil = organicThickness > 0;
  const endsAtBedrock = lastDescribedLayer === profile.layers.at(-1);
  const isOnRock = hasOrganicSoil && (endsAtBedrock || lastDescribedLayer.isFragmental);
  // Below a pit that ends in mineral soil, organic soil or rock is assumed only when the user reports a Histosol.
  const isReportedHistosol = hasOrganicSoil && profile.observations.isHistosol === true;
  const mayContinueBelowPit = !hasTexture(lastDescribedLayer, MINERAL) || isReportedHistosol;

  const possibleThickness = mayContinueBelowPit ? roundAmount(totalThickness - mineralThickness) : organicThickness;
  if (possibleThickness >= getLimit(profile, MIN_ORGANIC_THICKNESS_IN)) return true;
  return (mayContinueBelowPit || isOnRock) && mineralThickness <= getLimit(profile, MAX_MINERAL_THICKNESS_IN);
}

/**
 * @param {import('../profile.js').Profile} profile
 * @returns {import('../checks/findings.js').Finding}
 */
export function checkHistosol(profile) {
  const classification = checkSiteObservation(profile, 'isHistosol');
  const lastDescribedLayer = profile.layers.filter((layer) => !layer.undescribed).at(-1);
  if (!lastDescribedLayer) return classification;

  const upperSoil = measureUpperSoil(profile);
  const depthText = formatLimit(profile, UPPER_SOIL_DEPTH_IN);
  const text = `${upperSoil.organicThickness} ${profile.unit} of the upper ${depthText} is organic.`;
  if (!mayBeHistosol(profile, lastDescribedLayer, upperSoil)) {
    return createFailure(`${text} Needs ${formatLimit(profile, MIN_ORGANIC_THICKNESS_IN)}, or organic soil on rock.`);
  }
  return requireAll([createPass(text), classification, checkChromaAbove(profile, upperSoil.organicTop)]);
}
