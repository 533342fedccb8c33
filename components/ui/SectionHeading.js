import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme.js';
import AppText from './AppText.js';

/** The small capital label above a card. `trailing` is a node at its right, such as a total. */
export default function SectionHeading({ children, trailing, style }) {
  return (
    <View style={[styles.row, style]}>
      <AppText role="heading" variant="overline" color="textSecondary" style={styles.label}>
        {children}
      </AppText>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginTop: spacing.xs },
  label: { flex: 1 },
});
