import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useColors } from '../../hooks/useColors.js';

/**
 * A decorative icon, hidden from screen readers.
 *
 * @param {object} props
 * @param {string} props.name - a Material Community Icons name
 * @param {string} [props.color] - a color token's name
 * @param {number} [props.size] - in dp
 */
export default function Icon({ name, color = 'primary', size = 22 }) {
  const colors = useColors();
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
