import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';

/** The error beside a field. Renders nothing without a `message`. */
export default function FieldError({ message }) {
  if (!message) return null;

  return (
    <View style={styles.row}>
      <Icon name="alert-circle" color="error" size={18} />
      <AppText role="alert" aria-live="polite" variant="caption" color="error" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  message: { flex: 1 },
});
