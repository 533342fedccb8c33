import { validateFeatureGeometry } from '@sedgeline/domain/features/validateFeatureGeometry.js';
import { getTemplate } from '@sedgeline/domain/forms/registry.js';
import { calculateDerivedFields } from '@sedgeline/domain/records/derivedFields.js';
import { ENTITIES } from '@sedgeline/domain/records/entities.js';
import { MAX_ANSWER_COUNT, MAX_ANSWERS_LENGTH, MAX_REQUEST_BYTES } from '@sedgeline/domain/records/limits.js';
import { ApiError } from '../../errors.js';

/**
 * Applies the rules that concern a record as a whole, and sets the fields that the server calculates.
 *
 * @param {string} entity
 * @param {object} record - with the item's changes applied; not mutated
 * @param {object} changes - the item's change set
 * @returns {object} the record to store; a complete datasheet comes back locked
 * @throws {ApiError} `invalid_geometry`, `invalid_sheet` or `record_too_large`
 */
export function finalizeRecord(entity, record, changes) {
  if (entity === 'feature') return finalizeFeature(record, changes);
  if (entity === 'datasheet') return finalizeDatasheet(record);
  return record;
}

function finalizeFeature(feature, changes) {
  const changesGeometry = ENTITIES.feature.atomicFields.some((field) => field in changes);
  if (!changesGeometry) return feature;

  // The defaults of vertex metadata can make a feature many times larger than its request.
  checkJsonLength(feature, MAX_REQUEST_BYTES, 'vertices');
  const problem = validateFeatureGeometry(feature);
  if (problem) throw new ApiError('invalid_geometry', `coordinates: ${problem.message}`);
  return { ...feature, ...calculateDerivedFields('feature', feature) };
}

function finalizeDatasheet(datasheet) {
  checkAnswersSize(datasheet.answers);
  const { results } = calculateDerivedFields('datasheet', datasheet);
  return { ...datasheet, ...getStatusFields(datasheet, results), results };
}

function checkJsonLength(value, maxLength, fieldName) {
  if (JSON.stringify(value).length <= maxLength) return;
  throw new ApiError('record_too_large', `${fieldName}: expected at most ${maxLength} characters of JSON`);
}

// Each push is bounded, but answers accumulate over many.
function checkAnswersSize(answers) {
  if (Object.keys(answers).length > MAX_ANSWER_COUNT) {
    throw new ApiError('record_too_large', `answers: expected at most ${MAX_ANSWER_COUNT} entries`);
  }
  checkJsonLength(answers, MAX_ANSWERS_LENGTH, 'answers');
}

function getStatusFields({ status, templateVersion, answers }, results) {
  if (status === 'draft') return { completedAt: null };
  if (status === 'complete') checkCompletion(templateVersion, answers, results);
  return { status: 'synced_locked' };
}

function checkCompletion(templateVersion, answers, results) {
  const template = getTemplate(templateVersion);
  if (!template) throw new ApiError('invalid_sheet', `templateVersion: the server does not know ${templateVersion}`);

  const [error] = template.validateAnswers(answers, results);
  if (error) throw new ApiError('invalid_sheet', `answers.${error.fieldId}: ${error.message}`);
}
