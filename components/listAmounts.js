import { formatAcres, formatFeet } from '@sedgeline/domain/calc/units.js';

/** Formats the values of an acreage sum that are not null, such as `['2.372 ac', '328 ft']`. */
export function listAmounts({ areaM2, lengthM }) {
  const amounts = [];
  if (areaM2 !== null) amounts.push(formatAcres(areaM2));
  if (lengthM !== null) amounts.push(formatFeet(lengthM));
  return amounts;
}
