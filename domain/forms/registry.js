import { STATE_NAMES } from '../states.js';
import { OHWM_TEMPLATE } from './ohwm/index.js';
import { createRegionalTemplate } from './regional/createRegionalTemplate.js';
import { REGIONAL_SHEETS } from './regional/regions/index.js';
import { STATE_TEMPLATES } from './state/index.js';
import { STREAM_TEMPLATE } from './stream/index.js';

const REGIONAL_TEMPLATES = REGIONAL_SHEETS.map(createRegionalTemplate);

// A released version is never removed, so that old sheets open under the fields they were filled in with.
const TEMPLATES = [...REGIONAL_TEMPLATES, ...STATE_TEMPLATES, OHWM_TEMPLATE, STREAM_TEMPLATE];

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

function findStateTemplate(state, region) {
  const templates = STATE_TEMPLATES.filter((template) => template.state === state);
  return templates.find((template) => template.region === region) ?? templates[0] ?? null;
}

function createChoice(formType, label, template) {
  return { formType, label, description: template?.shortTitle, template, unavailableMessage: null };
}

/**
 * Lists the forms that a new sample point can use.
 *
 * @param {{region: string, state: string}} site
 * @returns {Array<{formType: string, label: string, description: string, template: object|null,
 *   unavailableMessage: string|null}>}
 */
export function listFormChoices({ region, state }) {
  const stateChoice = createChoice('wetland_state', 'Wetland state form', findStateTemplate(state, region));
  const missingStateTexts = {
    description: `None for ${STATE_NAMES[state]}`,
    unavailableMessage: `No state form is included for ${STATE_NAMES[state]}. You can use the Corps regional sheet.`,
  };
  return [
    createChoice('wetland_regional', 'Wetland regional sheet', getRegionalTemplate(region)),
    stateChoice.template ? stateChoice : { ...stateChoice, ...missingStateTexts },
    createChoice('ohwm', 'Ordinary high water mark', OHWM_TEMPLATE),
    createChoice('stream', 'Stream assessment', STREAM_TEMPLATE),
  ];
}
