/**
 * Indicators that each fail only on thickness are met together when their layers total the greatest of their minimum
 * thicknesses (Field Indicators 9.3, page 7).
 */
import { combinations, sumBy, uniq } from 'es-toolkit';
import {
  DEPLETED_DARK_SURFACE,
  LOAMY_MUCKY_MINERAL,
  REDOX_DARK_SURFACE,
  THICK_DEPLETED_MATRIX,
} from './criteria/loamySoils.js';
import { DARK_SURFACE, SANDY_REDOX } from './criteria/sandySoils.js';
import { PASS, createPass, createUnknown, requireAll } from './checks/findings.js';
import { checkChromaAbove, checkRow } from './checks/layerSearch.js';
import { roundAmount } from './layers.js';
import { formatLimit, getDepthLimit, getLimit } from './profile.js';

const COMBINABLE_CRITERIA = {
  S5: SANDY_REDOX,
  S7: DARK_SURFACE,
  F1: LOAMY_MUCKY_MINERAL,
  F3: THICK_DEPLETED_MATRIX,
  F6: REDOX_DARK_SURFACE,
  F7: DEPLETED_DARK_SURFACE,
};

export const COMBINABLE_CODES = Object.keys(COMBINABLE_CRITERIA);

function groupTouchingLayers(layers) {
  const groups = [];
  for (const layer of layers) {
    if (groups.at(-1)?.at(-1).bottom === layer.top) groups.at(-1).push(layer);
    else groups.push([layer]);
  }
  return groups;
}

const sumThickness = (layers) => roundAmount(sumBy(layers, (layer) => layer.bottom - layer.top));

// A part is a span that meets all of one indicator except its thickness.
function listParts(profile, code, acceptedOutcomes) {
  const criteria = COMBINABLE_CRITERIA[code];
  const isAccepted = (finding) => acceptedOutcomes.includes(finding.outcome);
  const qualifyingLayers = profile.layers.filter(
    (layer) => !layer.undescribed && isAccepted(checkRow(layer, criteria)),
  );

  return groupTouchingLayers(qualifyingLayers)
    .filter((layers) => layers[0].top <= getDepthLimit(profile, criteria.startsWithin))
    .map((layers) => {
      const span = { top: layers[0].top, bottom: layers.at(-1).bottom };
      const finding = requireAll([
        ...layers.map((layer) => checkRow(layer, criteria)),
        criteria.checkSoilBelow?.(span, profile) ?? PASS,
        checkChromaAbove(profile, span.top),
      ]);
      return { ...span, code, layers, finding };
    })
    .filter((part) => isAccepted(part.finding));
}

function listPartsInLayers(parts, layers) {
  return parts.filter((part) => layers.includes(part.layers[0]));
}

function describeCombination(profile, { parts, layers, minThickness }) {
  const { unit } = profile;
  const partLabels = parts.map(({ code, top, bottom }) => `${code} material at ${top}–${bottom} ${unit}`);
  const totalText = `${partLabels.join(' and ')} total ${sumThickness(layers)} ${unit}.`;
  return `${totalText} Together they need ${formatLimit(profile, minThickness)}.`;
}

// Returns null when the indicators `codes` cannot combine.
function checkCombination(profile, codes, allParts) {
  const parts = allParts.filter((part) => codes.includes(part.code)).sort((first, second) => first.top - second.top);
  // One layer can belong to two parts, and counts once.
  const layers = uniq(parts.flatMap((part) => part.layers)).sort((first, second) => first.top - second.top);
  const minThickness = Math.max(...codes.map((code) => COMBINABLE_CRITERIA[code].minThickness));
  const hasMinThickness = (group) => sumThickness(group) >= getLimit(profile, minThickness);
  if (!hasMinThickness(layers)) return null;

  function hasEveryCode(group) {
    const groupCodes = listPartsInLayers(parts, group).map((part) => part.code);
    return codes.every((code) => groupCodes.includes(code));
  }

  const touchingLayers = groupTouchingLayers(layers).find((group) => hasMinThickness(group) && hasEveryCode(group));
  const combinedLayers = touchingLayers ?? layers;
  const combinedParts = listPartsInLayers(parts, combinedLayers);
  const { outcome, text, question } = requireAll(combinedParts.map((part) => part.finding));
  if (outcome === 'unknown') {
    return touchingLayers ? createUnknown(`${codes.join(' and ')} may combine. ${text}`, question) : null;
  }

  const description = describeCombination(profile, { parts: combinedParts, layers: combinedLayers, minThickness });
  if (touchingLayers) return createPass(description);
  return createUnknown(`${description} They do not touch, so combining them is your judgment.`);
}

function listCombinations(profilesByCode, acceptedOutcomes) {
  const parts = [...profilesByCode].flatMap(([code, profile]) => listParts(profile, code, acceptedOutcomes));
  const partCodes = uniq(parts.map((part) => part.code));
  const results = [];
  for (let codeCount = 2; codeCount <= partCodes.length; codeCount += 1) {
    for (const codes of combinations(partCodes, codeCount)) {
      const finding = checkCombination(profilesByCode.get(codes[0]), codes, parts);
      if (finding) results.push({ codes, finding });
    }
    if (results.some(({ finding }) => finding.outcome === 'pass')) break;
  }
  return results;
}

/**
 * @param {Map<string, import('./profile.js').Profile>} profilesByCode - each combinable indicator that is not met
 *   alone, with the profile at its datum
 * @returns {Array<{codes: string[], finding: import('./checks/findings.js').Finding}>} the smallest combinations
 *   that pass; without any, those that lack an observation or whose layers do not touch
 */
export function findCombinations(profilesByCode) {
  const possibleCombinations = listCombinations(profilesByCode, ['pass', 'unknown']);
  if (possibleCombinations.length === 0) return [];

  const metCombinations = listCombinations(profilesByCode, ['pass']).filter(
    ({ finding }) => finding.outcome === 'pass',
  );
  return metCombinations.length > 0 ? metCombinations : possibleCombinations;
}
