/** The values of the New sample point form, and their rules. */
import { listFormChoices } from '@sedgeline/domain/forms/registry.js';
import { normalizeLabel } from '@sedgeline/domain/labels.js';
import { samplePointSchema } from '@sedgeline/domain/records/schemas.js';

/** The `formType` of a point that has no datasheet. */
export const OBSERVATION = 'observation';

/**
 * @param {object} template
 * @returns {object[]} the sections that another sheet can start from
 */
export function listCopyableSections(template) {
  return template.sections.filter((section) => section.isCopyable !== false);
}

/**
 * @param {string} nextLabel
 * @param {object} [source] - the sheet that is duplicated or paired
 * @returns {object}
 */
export function getDefaultValues(nextLabel, source) {
  // An upland point differs from its wetland point in what was observed, so nothing is copied unless it is chosen.
  const copiedSections = source?.mode === 'duplicate' ? listCopyableSections(source.template) : [];
  return {
    label: nextLabel,
    formType: source?.template.formType ?? 'wetland_regional',
    // `{ state, region }` once the user has chosen them. Until then they follow the position.
    chosenSite: null,
    sectionIds: copiedSections.map((section) => section.id),
    observationType: null,
    note: '',
    resourceNames: source?.samplePoint.resourceNames ?? [],
  };
}

/**
 * @param {object[]} samplePoints - the project's existing points
 * @returns {import('zod').ZodType}
 */
export function createFormSchema(samplePoints) {
  const isLabelUsed = (label) => samplePoints.some((point) => normalizeLabel(point.label) === normalizeLabel(label));

  return samplePointSchema
    .pick({ label: true, observationType: true, note: true, resourceNames: true })
    .loose()
    .refine(({ label }) => !isLabelUsed(label), {
      path: ['label'],
      error: 'Another point in this project has this label.',
    })
    .refine(({ formType, observationType }) => formType !== OBSERVATION || observationType !== null, {
      path: ['observationType'],
      error: 'Choose what you are recording.',
    });
}

/**
 * @param {string} formType
 * @param {{state: string, region: string}} site
 * @returns {object|null} the template, or null for an observation point
 * @throws {Error} with a `userMessage`, when `site` has no form of that type
 */
export function resolveTemplate(formType, site) {
  if (formType === OBSERVATION) return null;

  const { template, unavailableMessage } = listFormChoices(site).find((choice) => choice.formType === formType);
  if (template) return template;
  throw Object.assign(new Error(`formType ${formType} has no template for state ${site.state}`), {
    userMessage: unavailableMessage,
  });
}
