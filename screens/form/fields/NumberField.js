import { StyleSheet } from 'react-native';
import FieldLabel from './FieldLabel.js';
import FieldStack from './FieldStack.js';
import NumberInput from './NumberInput.js';
import SuggestionChips from './SuggestionChips.js';
import { useAnswerField } from './useAnswerField.js';

/** Field type `number`. */
export default function NumberField({ field }) {
  const { value, setValue, isReadOnly, hasError } = useAnswerField(field.id);
  const label = field.unit ? `${field.label} (${field.unit})` : field.label;

  return (
    <FieldStack>
      <FieldLabel field={field}>
        <NumberInput
          aria-label={label}
          unit={field.unit}
          value={value}
          onChange={setValue}
          readOnly={isReadOnly}
          hasError={hasError}
          style={styles.input}
        />
      </FieldLabel>
      <SuggestionChips field={field} />
    </FieldStack>
  );
}

const styles = StyleSheet.create({
  input: { width: 128 },
});
