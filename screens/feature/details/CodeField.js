import { getCodeLabel } from '@sedgeline/domain/features/classifications.js';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import Chip from '../../../components/ui/Chip.js';
import FieldFrame from '../../../components/ui/FieldFrame.js';
import Input from '../../../components/ui/Input.js';
import OptionSheet from '../../../components/ui/OptionSheet.js';
import RadioChips from '../../../components/ui/RadioChips.js';
import { spacing } from '../../../theme.js';

/**
 * A code that is typed or picked from a list, bound to the field `name` of a react-hook-form `control`.
 *
 * @param {object} props
 * @param {string} props.label
 * @param {Array<{code: string, label: string}>} props.codes
 * @param {string[]} [props.commonCodes] - offered as chips
 */
export default function CodeField({ control, name, label, codes, commonCodes }) {
  const { field, fieldState } = useController({ control, name });
  const { value, onChange } = field;
  const [isListOpen, setIsListOpen] = useState(false);

  return (
    <FieldFrame label={`${label} (optional)`} hint={getCodeLabel(codes, value)} error={fieldState.error?.message}>
      {commonCodes && (
        <RadioChips
          label={`Common codes for ${label}`}
          options={commonCodes.map((code) => ({ value: code, label: code }))}
          value={value}
          onChange={(code) => onChange(code === value ? null : code)}
        />
      )}
      <View style={styles.row}>
        <Input
          aria-label={label}
          placeholder="Type a code"
          autoCapitalize="characters"
          autoCorrect={false}
          value={value ?? ''}
          hasError={fieldState.invalid}
          onChangeText={onChange}
          style={styles.input}
        />
        <Chip
          icon="format-list-bulleted"
          label="List"
          aria-label={`${label} list`}
          onPress={() => setIsListOpen(true)}
        />
      </View>
      {isListOpen && (
        <OptionSheet
          title={label}
          options={codes.map((entry) => ({ value: entry.code, label: entry.code, description: entry.label }))}
          value={value}
          onChange={onChange}
          onClose={() => setIsListOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  input: { flex: 1 },
});
