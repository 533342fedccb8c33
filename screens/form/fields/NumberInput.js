import { toNumberAnswer } from '@sedgeline/domain/forms/parseNumber.js';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../theme.js';
import AnswerInput from './AnswerInput.js';

/** A short AnswerInput for a number in `unit`. Text that is not a number is stored as typed. */
export default function NumberInput({ unit, style, ...inputProps }) {
  return (
    <AnswerInput
      isNumeric
      selectTextOnFocus
      toAnswer={(text) => toNumberAnswer(text, { unit })}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { width: 64, paddingHorizontal: spacing.xs, textAlign: 'center' },
});
