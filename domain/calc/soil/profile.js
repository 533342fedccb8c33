/**
 * A profile is the list of layers that the criteria read. Undescribed soil, in a gap or below the pit, is a
 * layer too. Every test of such a layer is unknown, which is how a shallow pit makes an indicator undetermined.
 *
 * @typedef {object} Profile
 * @property {object[]} layers - touching, from the surface to bedrock or Infinity
 * @property {'in'|'cm'} unit - of every depth in the profile
 * @property {object} observations - see observations.js
 * @property {{depth: number, label: string}} datum - depth zero of the indicator being evaluated
 */
import { copyObject } from '../../copyObject.js';
import { createUnknown } from './checks/findings.js';
import { readEntries, readLayer, roundAmount } from './layers.js';

export const MAX_LAYER_COUNT = 30;

/** Of matrix colors, and of redox features, in one layer. */
export const MAX_ENTRY_COUNT = 10;

// In either unit, above or below zero.
const MAX_DEPTH = 10_000;

// The manual prints every limit in both units. The pairs are not exact conversions, so depths are never converted.
const CENTIMETER_LIMITS = {
  0: 0,
  0.5: 1,
  0.75: 2,
  1: 2.5,
  2: 5,
  3: 8,
  4: 10,
  6: 15,
  8: 20,
  10: 25,
  12: 30,
  13.5: 35,
  16: 40,
  24: 60,
  32: 80,
};

/**
 * @param {Profile} profile
 * @param {number} inches - a limit as the manual prints it
 * @returns {number} the same limit in `profile.unit`
 */
export function getLimit(profile, inches) {
  return profile.unit === 'cm' ? CENTIMETER_LIMITS[inches] : inches;
}

/**
 * @param {Profile} profile
 * @param {number} inches - a limit below the datum, as the manual prints it
 * @returns {number} the depth on the sheet, in `profile.unit`
 */
export function getDepthLimit(profile, inches) {
  return roundAmount(profile.datum.depth + getLimit(profile, inches));
}

/**
 * @param {Profile} profile
 * @param {number} inches
 * @returns {string} such as "6 in" or "15 cm"
 */
export function formatLimit(profile, inches) {
  return `${getLimit(profile, inches)} ${profile.unit}`;
}

/**
 * @param {Profile} profile
 * @param {number} inches - a limit below the datum
 * @returns {string} such as "10 in", or "10 in of the mineral surface (3 in)"
 */
export function formatDepthLimit(profile, inches) {
  const { depth, label } = profile.datum;
  const limit = formatLimit(profile, inches);
  return depth === 0 ? limit : `${limit} of the ${label} (${depth} ${profile.unit})`;
}

/**
 * @param {Profile} profile
 * @param {number} top - in `profile.unit`
 * @param {number} bottom - in `profile.unit`
 * @returns {object[]} the layers that overlap the range
 */
export function listLayersBetween(profile, top, bottom) {
  return top < bottom ? profile.layers.filter((layer) => layer.bottom > top && layer.top < bottom) : [];
}

/**
 * @param {object[]} rows - layer rows
 * @returns {string|null} a user-facing message when the profile is too large to evaluate
 */
export function findProfileSizeError(rows) {
  if (rows.length > MAX_LAYER_COUNT) return `A profile can have at most ${MAX_LAYER_COUNT} layers.`;

  const entryLists = rows.flatMap((row) => [row.matrixColors, row.redoxFeatures]);
  if (entryLists.every((entries) => readEntries(entries).length <= MAX_ENTRY_COUNT)) return null;
  return `A layer can have at most ${MAX_ENTRY_COUNT} matrix colors and ${MAX_ENTRY_COUNT} redox features.`;
}

function createUndescribedLayer(top, bottom, request) {
  return { top, bottom, textureClass: null, undescribed: createUnknown(request) };
}

function createLayerBelowPit(pitDepth, bottom, unit) {
  const request =
    pitDepth > 0 ? `The pit ends at ${pitDepth} ${unit}. Dig deeper to decide.` : 'Describe the soil profile.';
  return createUndescribedLayer(pitDepth, bottom, request);
}

/**
 * @param {{layers: object[], depthUnit?: string, observations?: object}} input - a row without both depths is skipped
 * @returns {{profile: Profile}|{error: string}} the profile has no datum yet; `error` is user-facing
 */
export function buildProfile({ layers: rows, depthUnit, observations }) {
  const unit = depthUnit ?? 'in';
  if (unit !== 'in' && unit !== 'cm') throw new RangeError(`depthUnit is "${unit}", expected "in" or "cm"`);

  const sizeError = findProfileSizeError(readEntries(rows));
  if (sizeError) return { error: sizeError };

  const describedLayers = readEntries(rows)
    .map(readLayer)
    .filter((layer) => layer.top !== null && layer.bottom !== null)
    .sort((first, second) => first.top - second.top);

  const layers = [];
  let depth = Math.min(0, describedLayers[0]?.top ?? 0);
  for (const layer of describedLayers) {
    const label = `${layer.top}–${layer.bottom} ${unit}`;
    if (layer.bottom <= layer.top || layer.top < Math.max(depth, -MAX_DEPTH) || layer.bottom > MAX_DEPTH) {
      return { error: `Correct the depths of the ${label} layer. Depths increase from the actual surface.` };
    }
    if (layer.top > depth) {
      layers.push(createUndescribedLayer(depth, layer.top, `Describe the soil from ${depth} to ${layer.top} ${unit}.`));
    }
    layers.push(copyObject(layer, { label }));
    depth = layer.bottom;
  }

  const soilBottom = Number.isFinite(observations?.bedrockDepth) ? observations.bedrockDepth : Infinity;
  if (soilBottom > depth) layers.push(createLayerBelowPit(depth, soilBottom, unit));
  return { profile: { layers, unit, observations: observations ?? {} } };
}
