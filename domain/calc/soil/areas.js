/**
 * Land resource regions (LRR, a letter) and major land resource areas (MLRA, a number with an optional letter).
 *
 * @typedef {{lrr?: string[], mlra?: string[], excludedMlra?: string[], stateByMlra?: Object<string, string>}} Area - a
 *   point is inside when its LRR or its MLRA is listed (or neither list exists) and its MLRA is not excluded.
 *   `stateByMlra` limits a listed MLRA to one state.
 * @typedef {{lrrs: string[], mlra: ?string, state: ?string}} Location - `lrrs` holds every LRR that the point may be in
 */
import { compact, difference } from 'es-toolkit';

export const ALL_LRRS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
export const ALASKA_LRRS = ['W', 'X', 'Y'];

const OUTLYING_STATE_LRRS = new Map([
  ['AK', ALASKA_LRRS],
  ['HI', ['V']],
  ['PR', ['Z']],
  ['VI', ['Z']],
  ['AS', ['Q']],
  ['GU', ['Q']],
  ['MP', ['Q']],
]);
const CONTIGUOUS_STATE_LRRS = difference(ALL_LRRS, [...OUTLYING_STATE_LRRS.values()].flat());

// The LRR of each MLRA number that an indicator or a Corps sheet names.
const MLRA_LRRS = new Map([
  [1, 'A'],
  [72, 'H'],
  [73, 'H'],
  [122, 'N'],
  [127, 'N'],
  [136, 'P'],
  [138, 'P'],
  [144, 'R'],
  [145, 'R'],
  [147, 'S'],
  [148, 'S'],
  [149, 'S'],
  [150, 'T'],
  [151, 'T'],
  [152, 'T'],
  [153, 'T'],
  [154, 'U'],
]);

// A longer list reads better as its exceptions.
const MAX_LISTED_LRR_COUNT = 16;

// "R", "lrr r", and Alaska's "W1"
const LRR_PATTERN = /^(?:LRR)?([A-Z])\d?$/;
// "144A", "MLRA 144a", "072"
const MLRA_PATTERN = /^(?:MLRA)?0*(\d{1,3}[A-Z]?)$/;
const STATE_PATTERN = /^([A-Z]{2})$/;

function readCode(answer, pattern) {
  if (typeof answer !== 'string' && typeof answer !== 'number') return null;
  return pattern.exec(String(answer).toUpperCase().replace(/[\s-]/g, ''))?.[1] ?? null;
}

const getMlraLrr = (mlra) => MLRA_LRRS.get(Number.parseInt(mlra, 10));

// 150 includes 150A, but 1 does not include 10.
const includesMlra = (outerMlra, innerMlra) => outerMlra === innerMlra || outerMlra === innerMlra.replace(/[A-Z]$/, '');

function listsMlra(listedMlras, mlra) {
  return mlra !== null && listedMlras?.some((listedMlra) => includesMlra(listedMlra, mlra));
}

// A point without an MLRA may be in any MLRA of its LRRs, and a point in 150 may be in 150A.
function mayBeInMlra({ lrrs, mlra }, listedMlra) {
  return mlra === null ? lrrs.includes(getMlraLrr(listedMlra)) : includesMlra(mlra, listedMlra);
}

/**
 * @param {{lrr?: *, mlra?: *, state?: *}} point - `state` narrows the LRRs when `lrr` is missing
 * @returns {Location}
 */
export function readLocation({ lrr, mlra, state }) {
  const mlraCode = readCode(mlra, MLRA_PATTERN);
  const lrrCode = readCode(lrr, LRR_PATTERN) ?? getMlraLrr(mlraCode);
  const stateCode = readCode(state, STATE_PATTERN);
  const stateLrrs = stateCode ? (OUTLYING_STATE_LRRS.get(stateCode) ?? CONTIGUOUS_STATE_LRRS) : ALL_LRRS;
  return { lrrs: lrrCode ? [lrrCode] : stateLrrs, mlra: mlraCode, state: stateCode };
}

/**
 * @param {Location} location
 * @param {Area} area
 * @returns {boolean|null} null when a missing LRR, MLRA or state would decide; a missing MLRA is not excluded
 */
export function isInArea({ lrrs, mlra, state }, area) {
  if (listsMlra(area.excludedMlra, mlra)) return false;

  const requiredState = area.stateByMlra?.[mlra];
  if (requiredState) return state === null ? null : state === requiredState;

  const isUnrestricted = !area.lrr && !area.mlra;
  if (isUnrestricted || listsMlra(area.mlra, mlra)) return true;

  const listedLrrCount = area.lrr ? lrrs.filter((lrr) => area.lrr.includes(lrr)).length : 0;
  if (listedLrrCount === lrrs.length) return true;

  const mayBeInArea = listedLrrCount > 0 || area.mlra?.some((listedMlra) => mayBeInMlra({ lrrs, mlra }, listedMlra));
  return mayBeInArea ? null : false;
}

/**
 * @param {Location} location
 * @returns {string} such as "LRR R, MLRA 144A"; empty when neither is known
 */
export function describeLocation({ lrrs, mlra }) {
  return [lrrs.length === 1 && `LRR ${lrrs[0]}`, mlra && `MLRA ${mlra}`].filter(Boolean).join(', ');
}

function describeLrrs(lrrs) {
  if (lrrs.length <= MAX_LISTED_LRR_COUNT) return `LRR ${lrrs.join(', ')}`;
  return `all LRRs except ${difference(ALL_LRRS, lrrs).join(', ')}`;
}

/**
 * @param {Area} area
 * @returns {string} such as "LRR P, T, U and MLRA 122"
 */
export function describeArea({ lrr, mlra, excludedMlra, stateByMlra = {} }) {
  const mlraLabels = mlra?.map((code) => (stateByMlra[code] ? `${code} (${stateByMlra[code]} only)` : code));
  const parts = compact([lrr && describeLrrs(lrr), mlra && `MLRA ${mlraLabels.join(', ')}`]);
  const included = parts.length > 0 ? parts.join(' and ') : 'all LRRs';
  return excludedMlra ? `${included} (not MLRA ${excludedMlra.join(', ')})` : included;
}
