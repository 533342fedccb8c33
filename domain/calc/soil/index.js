/**
 * Evaluates the hydric soil indicators of NRCS Field Indicators 9.3 for one profile. criteria/ states each indicator's
 * requirements, catalog.js says where it applies, and docs/hydric-soils.md explains how a profile is read.
 */
import { memoize } from 'es-toolkit';
import { describeArea, describeLocation, isInArea, readLocation } from './areas.js';
import { SOIL_INDICATORS } from './catalog.js';
import { COMBINABLE_CODES, findCombinations } from './combinations.js';
import { LOAMY_LANDSCAPE_CRITERIA } from './criteria/loamyLandscapes.js';
import { LOAMY_SOIL_CRITERIA } from './criteria/loamySoils.js';
import { MINERAL_SOIL_CRITERIA } from './criteria/mineralSoils.js';
import { ORGANIC_SOIL_CRITERIA } from './criteria/organicSoils.js';
import { SANDY_SOIL_CRITERIA } from './criteria/sandySoils.js';
import { createDatumLookup } from './datums.js';
import { PASS, createFailure, createPass, createUnknown, requireAll } from './checks/findings.js';
import { buildProfile } from './profile.js';

const CRITERIA = {
  ...ORGANIC_SOIL_CRITERIA,
  ...MINERAL_SOIL_CRITERIA,
  ...SANDY_SOIL_CRITERIA,
  ...LOAMY_SOIL_CRITERIA,
  ...LOAMY_LANDSCAPE_CRITERIA,
};

const OUTCOME_STATUSES = { pass: 'met', fail: 'not_met', unknown: 'undetermined' };

function describeMissingLocation({ lrrs, mlra }, { stateByMlra }) {
  if (stateByMlra?.[mlra]) return 'state';
  return lrrs.length > 1 ? 'LRR' : 'MLRA';
}

function checkApproval({ approvedIn, testedIn }, location) {
  const isApproved = isInArea(location, approvedIn);
  if (isApproved) {
    const mayBeExcluded = approvedIn.excludedMlra && !location.mlra;
    return mayBeExcluded ? createPass(`Not valid in MLRA ${approvedIn.excludedMlra.join(', ')}.`) : PASS;
  }

  const approval = `Approved in ${describeArea(approvedIn)}.`;
  if (isApproved === null) {
    return createUnknown(`Enter the ${describeMissingLocation(location, approvedIn)}. ${approval}`);
  }

  const isTested = testedIn && isInArea(location, testedIn);
  return createFailure(
    isTested ? `${approval} Only for testing in ${describeLocation(location) || 'this area'}.` : approval,
  );
}

// While depth zero is uncertain, a result stands only if every possible datum gives it.
function checkCriteria(code, [firstProfile, ...otherProfiles]) {
  const finding = CRITERIA[code](firstProfile);
  if (finding.outcome === 'unknown') return finding;

  const differingProfile = otherProfiles.find((profile) => CRITERIA[code](profile).outcome !== finding.outcome);
  return differingProfile ? createUnknown(differingProfile.datum.request) : finding;
}

function createResult(code, status, { text, request, question }) {
  return request ? { code, status, reason: text, request, question } : { code, status, reason: text };
}

function applyCombination(result, combinations) {
  const combination = combinations.find(({ codes }) => codes.includes(result.code));
  if (!combination) return result;

  const { codes, finding } = combination;
  if (finding.outcome === 'pass') {
    return { ...createResult(result.code, 'met_by_combination', finding), combinedCodes: codes };
  }
  if (result.status !== 'not_met') return result;

  const text = `${result.reason} ${finding.text}`;
  return { ...createResult(result.code, 'not_met', { ...finding, text }), mayCombine: true };
}

/**
 * @param {object} input
 * @param {string|null} input.lrr - land resource region, such as "R"
 * @param {string|null} [input.mlra] - major land resource area, such as "144A"
 * @param {string} [input.state] - two-letter code; narrows the regions when `lrr` is missing, and limits F22
 * @param {'in'|'cm'} [input.depthUnit] - of every depth in `layers` and `observations`; inches by default
 * @param {object[]} input.layers - `{ topDepth, bottomDepth, horizon, matrixColors: [{ color, percent }],
 *   redoxFeatures: [{ color, percent, abundanceClass, type, location }], textureClass }` and any LAYER_OBSERVATIONS
 * @param {object} [input.observations] - answers to SITE_OBSERVATIONS
 * @param {{additionalCodes?: string[]}} [options] - indicators to evaluate even where they are not approved
 * @returns {Array<{code: string, status: string, reason: string, request?: string, question?: object,
 *   combinedCodes?: string[], mayCombine?: boolean}>} all 46, in the manual's order. `status` is `met`,
 *   `met_by_combination`, `not_met`, `undetermined` or `not_applicable`. findings.js defines `request` and `question`.
 */
export function evaluateSoilIndicators(input, { additionalCodes = [] } = {}) {
  const location = readLocation(input);
  const { profile, error } = buildProfile(input);
  const listDatums = profile && createDatumLookup(profile.layers, location.lrrs);
  const getProfileAtDatum = memoize((datum) => ({ ...profile, datum }));
  const combinableProfiles = new Map();

  const results = SOIL_INDICATORS.map((indicator) => {
    const { code } = indicator;
    const approval = additionalCodes.includes(code) ? PASS : checkApproval(indicator, location);
    if (approval.outcome === 'fail') return createResult(code, 'not_applicable', approval);
    if (error) return createResult(code, 'undetermined', createUnknown(error));

    const profiles = listDatums(code).map(getProfileAtDatum);
    const finding = requireAll([checkCriteria(code, profiles), approval]);
    if (finding.outcome !== 'pass' && approval.outcome === 'pass' && COMBINABLE_CODES.includes(code)) {
      combinableProfiles.set(code, profiles[0]);
    }
    return createResult(code, OUTCOME_STATUSES[finding.outcome], finding);
  });

  const combinations = findCombinations(combinableProfiles);
  return combinations.length === 0 ? results : results.map((result) => applyCombination(result, combinations));
}

/**
 * @param {{status: string}} result - of evaluateSoilIndicators
 * @returns {boolean} whether the indicator is met, alone or by combination
 */
export function isIndicatorMet({ status }) {
  return status === 'met' || status === 'met_by_combination';
}
