/**
 * Creates the field that shows a calculated Yes or No, and lets the delineator override it with a remark. It stores
 * `<factor>Override` and `<factor>OverrideRemark`, and shows `results.verdicts[factor]`, which is
 * `{ value, calculatedValue, reason }`.
 *
 * @param {string} factor - such as `vegetation`
 * @param {string} label
 * @returns {object}
 */
export function createVerdictField(factor, label) {
  const id = `${factor}Override`;
  return {
    id,
    type: 'verdict',
    label,
    factor,
    isPointSpecific: true,
    subfields: [
      {
        id: `${id}Remark`,
        type: 'text',
        label: `Reason for the ${factor} override`,
        isMultiline: true,
        required: true,
        requiredMessage: 'Explain why you set this answer yourself.',
        isVisible: (answers) => typeof answers[id] === 'boolean',
      },
    ],
  };
}

/**
 * @param {Object<string, {value: ?boolean}>} verdicts - by factor
 * @returns {Array<{fieldId: string, message: string}>} an error at the field of each verdict that is still null
 */
export function listUndecidedVerdicts(verdicts) {
  return Object.entries(verdicts)
    .filter(([, verdict]) => verdict.value === null)
    .map(([factor]) => ({
      fieldId: `${factor}Override`,
      message: `Finish the ${factor} section, or set this answer yourself.`,
    }));
}
