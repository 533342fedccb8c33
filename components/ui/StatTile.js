import { StyleSheet, View } from 'react-native';
import { useColors } from '../../hooks/useColors.js';
import { radius, spacing } from '../../theme.js';
import AppText from './AppText.js';

/**
 * A calculated value under its label. Screen readers read it as "label: value".
 *
 * @param {object} props
 * @param {string} props.label
 * @param {string} props.value
 * @param {boolean} [props.isEmphasized] - filled, for a verdict
 */
export default function StatTile({ label, value, isEmphasized = false, style }) {
  const colors = useColors();
  const backgroundColor = isEmphasized ? colors.secondary : colors.secondaryContainer;
  const textColor = isEmphasized ? 'onSecondary' : 'secondary';

  return (
    <View accessible aria-label={`${label}: ${value}`} style={[styles.tile, { backgroundColor }, style]}>
      <AppText variant="badge" color={textColor} numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </AppText>
      <AppText variant="number" color={textColor} numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: 2, padding: spacing.sm, paddingRight: 2, borderRadius: radius.control },
});
