import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme.js';
import AppText from './AppText.js';
import FieldError from './FieldError.js';

/**
 * The label above a control, and the hint and error below it.
 *
 * @param {object} props
 * @param {string} props.label
 * @param {string} [props.hint]
 * @param {string} [props.error]
 * @param {import('react').ReactNode} [props.labelAccessory] - at the label's right, such as a help button
 */
export default function FieldFrame({ label, hint, error, labelAccessory, children }) {
  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <AppText variant="label" style={styles.label}>
          {label}
        </AppText>
        {labelAccessory}
      </View>
      {children}
      {Boolean(hint) && (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      )}
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
});
