/** The color tokens and icon of each tone of a badge or banner. */
export const TONES = {
  neutral: { fill: 'surfaceVariant', content: 'textSecondary', icon: 'information-outline' },
  success: { fill: 'primaryContainer', content: 'primary', icon: 'check-circle-outline' },
  calculated: { fill: 'secondaryContainer', content: 'secondary', icon: 'calculator-variant-outline' },
  warning: { fill: 'warningContainer', content: 'warning', icon: 'alert-outline' },
  error: { fill: 'errorContainer', content: 'error', icon: 'alert-circle-outline' },
};
