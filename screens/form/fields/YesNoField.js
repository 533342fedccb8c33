import { StyleSheet, View } from 'react-native';
import RadioChips from '../../../components/ui/RadioChips.js';
import FieldLabel from './FieldLabel.js';
import { useAnswerField } from './useAnswerField.js';

const YES_NO_OPTIONS = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
];

/** Field type `yesNo`. A second tap on the chosen answer clears it. */
export default function YesNoField({ field }) {
  const { value, setValue, isReadOnly } = useAnswerField(field.id);

  return (
    <FieldLabel field={field}>
      <View style={styles.options}>
        <RadioChips
          label={field.label}
          options={YES_NO_OPTIONS}
          value={value}
          disabled={isReadOnly}
          onChange={(choice) => setValue(choice === value ? null : choice)}
        />
      </View>
    </FieldLabel>
  );
}

const styles = StyleSheet.create({
  options: { minWidth: 128 },
});
