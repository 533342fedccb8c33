import { MAX_HYDROPHYTIC_INDEX } from '../calc/vegetation.js';

/** Shown in place of a value that cannot be calculated yet. */
export const NO_VALUE = '–';

const INDEX_DECIMAL_COUNT = 2;
const MAX_INDEX_DECIMAL_COUNT = 8;

/**
 * @param {*} value
 * @returns {string} Yes for true, No for false, otherwise a dash
 */
export function formatYesNo(value) {
  if (typeof value !== 'boolean') return NO_VALUE;
  return value ? 'Yes' : 'No';
}

/**
 * @param {number|null} value
 * @param {number} [maxDecimalCount]
 * @returns {string} without trailing zeros
 */
export function formatNumber(value, maxDecimalCount = 3) {
  return Number.isFinite(value) ? String(Number(value.toFixed(maxDecimalCount))) : NO_VALUE;
}

/**
 * @param {number|null} value
 * @param {string} unit
 * @returns {string} such as 8.25 ft
 */
export function formatWithUnit(value, unit) {
  return Number.isFinite(value) ? `${formatNumber(value, 2)} ${unit}` : NO_VALUE;
}

/**
 * @param {number|null} percent
 * @returns {string} such as 80% or 66.7%
 */
export function formatPercent(percent) {
  return Number.isFinite(percent) ? `${formatNumber(percent, 1)}%` : NO_VALUE;
}

/**
 * @param {number|null} index
 * @returns {string} two decimals, or more when a failing index would otherwise read 3.00
 */
export function formatPrevalenceIndex(index) {
  if (!Number.isFinite(index)) return NO_VALUE;
  const hidesFailure = (text) => index > MAX_HYDROPHYTIC_INDEX && Number(text) <= MAX_HYDROPHYTIC_INDEX;

  let decimalCount = INDEX_DECIMAL_COUNT;
  while (decimalCount < MAX_INDEX_DECIMAL_COUNT && hidesFailure(index.toFixed(decimalCount))) decimalCount += 1;
  return index.toFixed(decimalCount);
}
