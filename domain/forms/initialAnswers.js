import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { pickBy } from 'es-toolkit';
import { isAnswered } from './answerTypes.js';
import { findFieldOwner, listFields } from './fields.js';

function collectAnswers(fields, getValue) {
  return pickBy(Object.fromEntries(fields.map((field) => [field.id, getValue(field)])), isAnswered);
}

// Project details carry over from any kind of sheet. A sampling method carries over only within one template.
function carryOverAnswers(template, previousSheets) {
  const carriedFields = listFields(template).filter((field) => field.carriesOver);
  return collectAnswers(carriedFields, (field) => {
    const isMethod = 'defaultValue' in field;
    return previousSheets
      .filter((sheet) => !isMethod || sheet.templateVersion === template.templateVersion)
      .map((sheet) => sheet.answers[field.id])
      .find(isAnswered);
  });
}

/**
 * Copies whole sections of a sheet, without what can only be true of the original point: its date, its overrides and
 * its notes for the reviewer.
 *
 * @param {object} template - the template of `answers`
 * @param {object} answers
 * @param {string[]} sectionIds
 * @returns {object} the copied answers
 */
export function copySections(template, answers, sectionIds) {
  return pickBy(answers, (value, fieldId) => {
    const owner = findFieldOwner(template, fieldId);
    return owner !== null && sectionIds.includes(owner.section.id) && !owner.field.isPointSpecific;
  });
}

/**
 * Creates a new sheet's answers. It fills in no observation that the user did not choose to copy.
 *
 * @param {object} options
 * @param {object} options.template
 * @param {object} options.project
 * @param {object} options.samplePoint
 * @param {string} [options.sampledAt] - ISO 8601; the sampling date is the phone's local date then
 * @param {string} [options.userId] - whose earlier sheets name the investigators
 * @param {string} options.userName
 * @param {{state?: ?string, county?: ?string, lrr?: ?string, mlra?: ?string}} options.mappedSite - from the position
 * @param {object[]} options.previousSheets - the project's sheets, the most relevant first
 * @param {object} [options.copiedAnswers] - from copySections
 * @returns {object} only answers that `template` has a field for
 */
export function createInitialAnswers({
  template,
  project,
  samplePoint,
  sampledAt = samplePoint.capturedAt,
  userId = samplePoint.createdBy,
  userName,
  mappedSite,
  previousSheets,
  copiedAnswers,
}) {
  const state = samplePoint.state ?? project.state;
  const county = mappedSite.state === state ? mappedSite.county : null;
  const ownSheets = previousSheets.filter((sheet) => sheet.createdBy === userId);

  const answers = {
    ...collectAnswers(listFields(template), (field) => field.defaultValue),
    projectSite: project.name,
    applicantOwner: project.client,
    ...carryOverAnswers(template, [...ownSheets, ...previousSheets]),
    ...copiedAnswers,
    // A teammate's sheet names another crew.
    investigators: carryOverAnswers(template, ownSheets).investigators ?? userName,
    ...pickBy({ state, county, lrr: mappedSite.lrr, mlra: mappedSite.mlra }, isAnswered),
    samplingDate: format(parseISO(sampledAt), 'yyyy-MM-dd'),
    samplingTime: format(parseISO(sampledAt), 'HH:mm'),
  };
  return pickBy(answers, (value, fieldId) => isAnswered(value) && findFieldOwner(template, fieldId) !== null);
}
