/** What a Corps reviewer would question in the soil section. Warnings do not block Mark complete. */
import { isInArea, readLocation } from '../../calc/soil/areas.js';
import { DEPLETED } from '../../calc/soil/colorRules.js';
import { isIndicatorMet } from '../../calc/soil/index.js';
import { readLayer } from '../../calc/soil/layers.js';
import { SITE_OBSERVATIONS } from '../../calc/soil/observations.js';
import { readNumber } from '../parseNumber.js';
import { PROFILE_FIELD_ID, getBedrockAnswer, readSoilLayers } from './soilAnswers.js';
import { evaluateSoilBoxes } from './soilBoxes.js';

const USUAL_PIT_DEPTH_IN = 20;

function describeGap(layer, previousLayer) {
  const expectedTop = previousLayer ? previousLayer.bottom : 0;
  if (expectedTop === null || layer.top <= expectedTop) return null;
  return `No layer describes ${expectedTop} to ${layer.top} in.`;
}

function describeInvalidTotal({ matrixColors, features, statedPercent }) {
  const hasEveryPercent =
    matrixColors.length > 0 && [...matrixColors, ...features].every(({ percent }) => percent !== null);
  const isInvalid = statedPercent > 100 || (hasEveryPercent && statedPercent < 100);
  return isInvalid ? `Matrix and redox percents total ${statedPercent}%, not 100%.` : null;
}

function describeIncompleteFeature({ features }) {
  const missingKeys = ['percent', 'type', 'location'].filter((key) =>
    features.some((feature) => feature[key] === null),
  );
  return missingKeys.length > 0 ? `A redox feature has no ${missingKeys.join(' or ')}.` : null;
}

function describeBrightDepletion({ features, dominantColor }) {
  const isBright = (color) => color && dominantColor && color.chroma > dominantColor.chroma && !DEPLETED.matches(color);
  const depletion = features.find(({ type, color }) => type === 'depletion' && isBright(color));
  if (!depletion) return null;
  return `${depletion.color.notation} is brighter than the matrix but is recorded as a depletion.`;
}

function listLayerWarnings(layer, previousLayer) {
  const unstatedMatrixColors = layer.matrixColors.filter(({ percent }) => percent === null);
  const messages = [
    describeGap(layer, previousLayer),
    describeInvalidTotal(layer),
    unstatedMatrixColors.length > 1 && 'The matrix colors have no percents.',
    describeIncompleteFeature(layer),
    describeBrightDepletion(layer),
    !layer.textureClass && 'This layer has no texture.',
  ];
  return messages.filter(Boolean).map((message) => ({ fieldId: layer.id, message }));
}

function readRefusalDepth(answers) {
  return readNumber(getBedrockAnswer(answers)) ?? readNumber(answers.restrictiveLayerDepth) ?? Infinity;
}

function describePitProblem(answers, layers, evaluatedBoxes) {
  if (layers.length === 0) return 'No soil profile is described. If no pit could be dug, say why in the remarks.';

  const pitDepth = layers.at(-1).bottom;
  const bedrockDepth = readNumber(getBedrockAnswer(answers));
  if (pitDepth === null) return null;
  if (bedrockDepth !== null && bedrockDepth < pitDepth) {
    return `The profile continues below the bedrock at ${bedrockDepth} in.`;
  }

  const refusalDepth = readRefusalDepth(answers);
  if (pitDepth >= Math.min(USUAL_PIT_DEPTH_IN, refusalDepth) || evaluatedBoxes.some(isIndicatorMet)) return null;
  return `The pit ends at ${pitDepth} in with no indicator met. Dig to ${USUAL_PIT_DEPTH_IN} in, or record the restrictive layer.`;
}

// "No indicator" is not yet shown while the profile fits one that lacks only an answer or a deeper pit.
function listUndecidedWarnings(answers, layers, evaluatedBoxes) {
  if (evaluatedBoxes.some((box) => box.isChecked || (isIndicatorMet(box) && !box.isProblematic))) return [];

  const canDigDeeper = layers.at(-1).bottom < readRefusalDepth(answers);
  // A depth question, such as that of A4, is open on every profile until the user reports the feature.
  const isDecidable = ({ question }) => (question ? SITE_OBSERVATIONS[question.key]?.type !== 'depth' : canDigDeeper);
  return evaluatedBoxes
    .filter((box) => box.status === 'undetermined' && !box.isProblematic && isDecidable(box))
    .map(({ id, label, request }) => ({ fieldId: id, message: `${label} is not ruled out. ${request}` }));
}

function describeBoxProblem(box, location) {
  if (!box.isChecked) {
    const isSupported = isIndicatorMet(box) && !box.isProblematic;
    return isSupported ? `The profile supports ${box.label}, which is not checked.` : null;
  }
  if (box.status === 'not_met') return `The profile does not support ${box.label}. ${box.reason}`;
  if (box.status === 'undetermined') return `The profile does not yet show ${box.label}. ${box.reason}`;

  // The sheet has its own warning for a box that is checked outside its printed restriction.
  const isOutsideRestriction = isInArea(location, box.appliesTo ?? {}) === false;
  if (box.status !== 'not_applicable' || isOutsideRestriction) return null;
  return `${box.label} does not apply here. ${box.reason}`;
}

/**
 * @param {object} answers
 * @param {object[]} [boxes] - the sheet's indicator boxes
 * @returns {Array<{fieldId: string, message: string}>}
 */
export function listSoilWarnings(answers, boxes = []) {
  const layers = readSoilLayers(answers).map(readLayer);
  const location = readLocation(answers);
  const evaluatedBoxes = evaluateSoilBoxes(answers, boxes);

  const profileWarnings = [
    { fieldId: PROFILE_FIELD_ID, message: describePitProblem(answers, layers, evaluatedBoxes) },
    ...layers.flatMap((layer, index) => listLayerWarnings(layer, layers[index - 1])),
  ].filter((warning) => warning.message);
  const boxWarnings = evaluatedBoxes
    .map((box) => ({ fieldId: box.id, message: describeBoxProblem(box, location) }))
    .filter((warning) => warning.message);

  // An incomplete profile leaves many indicators undecided, and its own warnings name the cause.
  if (profileWarnings.length > 0) return [...profileWarnings, ...boxWarnings];
  return [...boxWarnings, ...listUndecidedWarnings(answers, layers, evaluatedBoxes)];
}
