import { StyleSheet, View } from 'react-native';
import FieldLabel from './FieldLabel.js';
import { useAnswerField } from './useAnswerField.js';
import YesNoChips from './YesNoChips.js';

/** Field type `yesNo`. A second tap on the chosen answer clears it. */
export default function YesNoField({ field }) {
  const { value, setValue, isReadOnly } = useAnswerField(field.id);

  return (
    <FieldLabel field={field}>
      <View style={styles.options}>
        <YesNoChips label={field.label} value={value} disabled={isReadOnly} onChange={setValue} />
      </View>
    </FieldLabel>
  );
}

const styles = StyleSheet.create({
  options: { minWidth: 128 },
});
