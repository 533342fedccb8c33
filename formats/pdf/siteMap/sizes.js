/** The sizes that figures print. They are those of the Acreage screen and of the aquatic resources table. */
import { formatAcres, formatFeet } from '@sedgeline/domain/calc/units.js';
import { compact } from 'es-toolkit';

/** Joins `areaM2` and `lengthM`, either of which may be null, with `separator`, such as "0.304 ac, 420 ft". */
export function formatSize({ areaM2, lengthM }, separator = ', ') {
  return compact([areaM2 !== null && formatAcres(areaM2), lengthM !== null && formatFeet(lengthM)]).join(separator);
}

/**
 * @param {{total: object, inside: object}} sums - an acreage row, or a sum of them
 * @returns {string} the size, with "in study area" when the study area cuts it
 */
export function describeSize({ total, inside }) {
  const totalText = formatSize(total);
  const insideText = formatSize(inside);
  return insideText === '' || insideText === totalText ? totalText : `${insideText} in study area`;
}

/** Returns the note that says what the sizes of `site` measure. */
export function describeSizeBasis({ hasStudyArea, isStudyAreaMissing, hasOverlaps }) {
  const sentences = [
    isStudyAreaMissing && 'NOT CLIPPED: the study area was not on the phone, so sizes are of whole features.',
    'Areas exclude upland inclusions.',
    !hasStudyArea && !isStudyAreaMissing && 'No study area is set.',
    hasOverlaps && 'Some features overlap, and totals count the shared area twice.',
  ];
  return compact(sentences).join(' ');
}
