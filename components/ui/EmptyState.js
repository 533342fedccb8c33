import { StyleSheet, View } from 'react-native';
import { useColors } from '../../hooks/useColors.js';
import { radius, spacing } from '../../theme.js';
import AppText from './AppText.js';
import Button from './Button.js';
import Icon from './Icon.js';

/** Fills a screen or list that has nothing to show. `message` says what to do next; the action is optional. */
export default function EmptyState({ icon, message, actionLabel, onAction }) {
  const colors = useColors();

  return (
    <View style={styles.container}>
      <View style={[styles.iconCircle, { backgroundColor: colors.primaryContainer }]}>
        <Icon name={icon} size={34} />
      </View>
      <AppText color="textSecondary" style={styles.message}>
        {message}
      </AppText>
      {actionLabel && <Button variant="outlined" label={actionLabel} onPress={onAction} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.lg, padding: spacing.xxl },
  iconCircle: { padding: 20, borderRadius: radius.pill },
  message: { maxWidth: 320, textAlign: 'center' },
});
