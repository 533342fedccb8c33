import { Text } from 'react-native';
import { useColors } from '../../hooks/useColors.js';
import { typography } from '../../theme.js';

/**
 * @param {object} props - and any prop of Text
 * @param {string} [props.variant] - a key of `typography`
 * @param {string} [props.color] - a color token's name
 */
export default function AppText({ variant = 'body', color = 'text', style, ...textProps }) {
  const colors = useColors();
  return <Text style={[typography[variant], { color: colors[color] }, style]} {...textProps} />;
}
