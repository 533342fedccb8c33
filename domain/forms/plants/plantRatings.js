/**
 * Two keys of a plant table field let a state rate plants its own way:
 *
 * - `statusList: { id, label, hint, edition, options }` replaces the national statuses. The user looks each one up.
 * - `rowFlag: { key, remarkKey, label, hint, getDefault(row) }` adds a Yes or No to each plant, which the user can
 *   change with a remark.
 */
import { readText } from '../answerTypes.js';
import { listFields } from '../fields.js';
import { formatYesNo } from '../formatValues.js';
import { isIdentifiedToSpecies, PLANT_ROW_PREFIX } from './plantRows.js';

/**
 * @param {object} template
 * @returns {object|null} its plant table field
 */
export function findPlantTable(template) {
  return listFields(template).find((field) => field.rowPrefix === PLANT_ROW_PREFIX) ?? null;
}

/**
 * @param {object} statusList
 * @param {string|null} status - as the user found it on that list
 * @returns {object} row fields
 */
export function createListedStatus(statusList, status) {
  return { indicatorStatus: status, listedStatus: status, listEdition: status && statusList.edition, statusRemark: '' };
}

/**
 * Adapts a plant to a table. A national status never carries into a table that has a `statusList`.
 *
 * @param {object} field - a plant table field
 * @param {object} identity - row fields from plantIdentities.js
 * @param {Map<string, string>} savedStatuses - the user's earlier choices from the field's `statusList`, by species
 * @returns {object} row fields
 */
export function rateIdentity({ statusList, rowFlag }, identity, savedStatuses) {
  const savedStatus = isIdentifiedToSpecies(identity) ? savedStatuses.get(identity.species) : null;
  return {
    ...identity,
    ...(statusList && createListedStatus(statusList, savedStatus ?? null)),
    ...(rowFlag && { [rowFlag.key]: null, [rowFlag.remarkKey]: '' }),
  };
}

/**
 * @param {object} rowFlag
 * @param {object} row - a plant row
 * @returns {{value: boolean, isOverridden: boolean, remark: string}} `remark` is '' unless the flag is overridden
 */
export function readRowFlag(rowFlag, row) {
  const defaultValue = rowFlag.getDefault(row);
  const isOverridden = row[rowFlag.key] === !defaultValue;
  return {
    value: isOverridden ? !defaultValue : defaultValue,
    isOverridden,
    remark: isOverridden ? readText(row[rowFlag.remarkKey]) : '',
  };
}

/**
 * @param {object} rowFlag
 * @param {object} row - a plant row
 * @returns {string} such as "Wetland indicator: Yes (buttressed trunks)"
 */
export function describeRowFlag(rowFlag, row) {
  const { value, remark } = readRowFlag(rowFlag, row);
  const text = `${rowFlag.label}: ${formatYesNo(value)}`;
  return remark ? `${text} (${remark})` : text;
}

/**
 * @param {object} rowFlag
 * @param {object} row - a plant row
 * @returns {string|null} a user-facing message when the flag is overridden without a remark
 */
export function validateRowFlag(rowFlag, row) {
  const { isOverridden, remark } = readRowFlag(rowFlag, row);
  return isOverridden && !remark ? `Explain why you changed “${rowFlag.label}”.` : null;
}
