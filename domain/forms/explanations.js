/** A review warning is cleared by an explanation, which is stored with the sheet and printed on it. */
import { readText } from './answerTypes.js';
import { listTableRows } from './tableRows.js';

const ROW_PREFIX = 'explanation';

/**
 * Add this field to a template to let users explain its warnings. Its rows are
 * `{ sortIndex, warningFieldId, warningMessage, text }`.
 */
export const EXPLANATIONS_FIELD = {
  id: 'explanations',
  type: 'explanations',
  label: 'Notes for the reviewer',
  group: 'Notes for the reviewer',
  rowPrefix: ROW_PREFIX,
  isPointSpecific: true,
  isVisible: (answers) => listTableRows(answers, ROW_PREFIX).length > 0,
  describeRow: (row) => `${readText(row.warningMessage)} Explanation: ${readText(row.text)}`,
};

/**
 * An explanation matches the warning's whole message, so the warning returns when the numbers in it change.
 *
 * @param {Array<{fieldId: string, message: string}>} warnings
 * @param {object} answers
 * @returns {object[]} the warnings that have no explanation
 */
export function omitExplainedWarnings(warnings, answers) {
  const explainedRows = listTableRows(answers, ROW_PREFIX).filter((row) => readText(row.text) !== '');
  const isExplained = ({ fieldId, message }) =>
    explainedRows.some((row) => row.warningFieldId === fieldId && row.warningMessage === message);
  return warnings.filter((warning) => !isExplained(warning));
}
