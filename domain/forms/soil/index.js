/** The soil section of a wetland sheet: its fields, errors, warnings and text. */
import { SITE_OBSERVATIONS } from '../../calc/soil/observations.js';
import { describeSoilLayer } from './describeSoil.js';
import { INDICATORS_FIELD_ID, LAYER_ROW_PREFIX, PROFILE_FIELD_ID } from './soilAnswers.js';

export { describeSoilLayer, formatSoilLayer } from './describeSoil.js';
export { evaluateSoilAnswers, readSoilLayers } from './soilAnswers.js';
export { evaluateSoilBoxes } from './soilBoxes.js';
export { listSoilWarnings } from './soilWarnings.js';
export { validateSoilAnswers } from './validateSoil.js';

const OBSERVATION_FIELDS = Object.entries(SITE_OBSERVATIONS).map(([id, { type, label }]) =>
  type === 'depth' ? { id, type: 'number', label, unit: 'in' } : { id, type, label },
);

/**
 * @param {object} [options]
 * @param {object[]} [options.boxes] - the indicator boxes that the sheet prints; see soilBoxes.js
 * @param {boolean} [options.asksOrganicCoating] - each layer also takes its `organicCoatingPercent`
 * @returns {object[]} the profile field, and the indicators field when there are boxes
 */
export function createSoilFields({ boxes = [], asksOrganicCoating = false } = {}) {
  const profileField = {
    id: PROFILE_FIELD_ID,
    type: 'soilProfile',
    label: 'Soil profile',
    rowPrefix: LAYER_ROW_PREFIX,
    asksOrganicCoating,
    describeRow: describeSoilLayer,
    helpTopic: 'soil-color#munsell',
  };
  const indicatorsField = {
    id: INDICATORS_FIELD_ID,
    type: 'soilIndicators',
    label: 'Hydric soil indicators',
    items: boxes,
    subfields: OBSERVATION_FIELDS,
  };
  return boxes.length > 0 ? [profileField, indicatorsField] : [profileField];
}
