/** Values that both the GIS attributes and the report tables show. Each is null or undefined when it does not apply. */
import { convertMetersToFeet, convertSquareMetersToAcres } from '@sedgeline/domain/calc/units.js';
import { listCheckedItems, listFields } from '@sedgeline/domain/forms/fields.js';
import { formatPrevalenceIndex } from '@sedgeline/domain/forms/formatValues.js';

/** Enough decimal places for any value of getPrevalenceIndex. */
export const PREVALENCE_INDEX_DECIMALS = 8;

/** Converts `lengthM`, meters or null, to feet. */
export function getFeet(lengthM) {
  return Number.isFinite(lengthM) ? convertMetersToFeet(lengthM) : null;
}

/** Converts `areaM2`, square meters or null, to acres. */
export function getAcres(areaM2) {
  return Number.isFinite(areaM2) ? convertSquareMetersToAcres(areaM2) : null;
}

/** Returns the name of the form of `sheet`, or its template version when this release does not know it. */
export function getFormName(sheet) {
  return sheet?.template?.shortTitle ?? sheet?.templateVersion;
}

/** Returns the prevalence index of `sheet`, rounded as on the form, where a failing index never reads 3.00. */
export function getPrevalenceIndex(sheet) {
  const index = sheet?.results?.vegetation?.prevalenceIndex;
  return Number.isFinite(index) ? Number(formatPrevalenceIndex(index)) : null;
}

/** Returns whether `factor` (`vegetation`, `soil` or `hydrology`) is present on `sheet`. */
export function getVerdict(sheet, factor) {
  return sheet?.results?.verdicts?.[factor]?.value;
}

/** Returns the codes that are checked in the indicator list `fieldId` of `sheet`, such as "A2, A3". */
export function getCheckedCodes(sheet, fieldId) {
  const field = sheet?.template && listFields(sheet.template).find(({ id }) => id === fieldId);
  if (!field) return null;

  const checkedBoxes = listCheckedItems(field.items, sheet.answers);
  return checkedBoxes.map((box) => `${box.code ?? box.label}${box.isProblematic ? ' (problematic)' : ''}`).join(', ');
}
