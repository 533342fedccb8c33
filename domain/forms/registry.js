import { createRegionalTemplate } from './regional/createRegionalTemplate.js';
import { REGIONAL_SHEETS } from './regional/regions/index.js';

const REGIONAL_TEMPLATES = REGIONAL_SHEETS.map(createRegionalTemplate);

// A released version stays in this list for good, so that old sheets open under the fields they were filled in with.
const TEMPLATES = [...REGIONAL_TEMPLATES];

const TEMPLATES_BY_VERSION = new Map(TEMPLATES.map((template) => [template.templateVersion, template]));

/**
 * @param {string} templateVersion - such as `wetland_regional/NCNE/1`
 * @returns {object|null} null when this release does not know `templateVersion`
 */
export function getTemplate(templateVersion) {
  return TEMPLATES_BY_VERSION.get(templateVersion) ?? null;
}

/** @returns {object[]} every template */
export function listTemplates() {
  return TEMPLATES;
}

/**
 * @param {string} region - a Corps region code
 * @returns {object|null} the current wetland sheet of `region`
 */
export function getRegionalTemplate(region) {
  return REGIONAL_TEMPLATES.find((template) => template.region === region) ?? null;
}

/**
 * Lists the forms that a new sample point can use.
 *
 * @param {{region: string, state: string}} site
 * @returns {Array<{formType: string, label: string, description: string, template: object|null,
 *   unavailableMessage: string|null}>}
 */
export function listFormChoices({ region }) {
  const regionalTemplate = getRegionalTemplate(region);
  return [
    {
      formType: 'wetland_regional',
      label: 'Wetland regional sheet',
      description: regionalTemplate.shortTitle,
      template: regionalTemplate,
      unavailableMessage: null,
    },
  ];
}
