import { StyleSheet } from 'react-native';
import { radius, sizes } from '../../theme.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

/**
 * @param {object} props - and any prop of Touchable
 * @param {string} props.icon
 * @param {string} props.label - for screen readers
 * @param {string} [props.color] - a color token's name; `onHeader` in a header
 */
export default function IconButton({ icon, label, color = 'primary', style, ...touchableProps }) {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...touchableProps}>
      <Icon name={icon} color={color} size={24} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
