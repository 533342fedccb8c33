import { StyleSheet, View } from 'react-native';
import { useColors } from '../../hooks/useColors.js';
import { radius, spacing } from '../../theme.js';
import Touchable from './Touchable.js';

/** An outlined, padded card. With `onPress` the whole card is a button. */
export default function Card({ onPress, style, ...viewProps }) {
  const colors = useColors();
  const cardStyle = [styles.card, { backgroundColor: colors.surface, borderColor: colors.border }, style];

  if (onPress) return <Touchable onPress={onPress} style={cardStyle} {...viewProps} />;
  return <View style={cardStyle} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg, borderRadius: radius.card, borderWidth: 1 },
});
