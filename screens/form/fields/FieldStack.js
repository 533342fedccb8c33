import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme.js';

/** Spaces the parts of one field: its label, its control and its chips. */
export default function FieldStack({ children }) {
  return <View style={styles.stack}>{children}</View>;
}

const styles = StyleSheet.create({
  stack: { gap: spacing.sm },
});
