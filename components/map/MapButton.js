import { StyleSheet } from 'react-native';
import { useColors } from '../../hooks/useColors.js';
import { radius, shadows } from '../../theme.js';
import IconButton from '../ui/IconButton.js';

/** An IconButton that floats over a map; takes the same props. */
export default function MapButton(iconButtonProps) {
  const colors = useColors();
  const colorStyle = { backgroundColor: colors.surface, borderColor: colors.border };
  return <IconButton style={[styles.button, colorStyle]} {...iconButtonProps} />;
}

const styles = StyleSheet.create({
  button: { ...shadows.floating, borderRadius: radius.control, borderWidth: 1 },
});
