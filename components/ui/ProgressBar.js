import { StyleSheet, View } from 'react-native';
import { ProgressBar as PaperProgressBar } from 'react-native-paper';
import { radius, spacing } from '../../theme.js';
import AppText from './AppText.js';

/**
 * @param {object} props
 * @param {string} props.label - what is in progress
 * @param {number} [props.fraction] - from 0 to 1; the bar is indeterminate without it
 */
export default function ProgressBar({ label, fraction }) {
  return (
    <View style={styles.container}>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      <View style={styles.bar}>
        <PaperProgressBar
          aria-label={label}
          progress={fraction}
          indeterminate={fraction === undefined}
          style={styles.bar}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  bar: { height: 8, borderRadius: radius.pill },
});
