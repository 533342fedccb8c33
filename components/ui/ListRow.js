import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

/**
 * A row of a RowGroup or a sheet.
 *
 * @param {object} props - and any prop of Touchable
 * @param {string} props.title
 * @param {string} [props.subtitle]
 * @param {string} [props.icon]
 * @param {string} [props.color] - a color token's name, for the icon and the title
 * @param {import('react').ReactNode} [props.leading] - shown in place of an icon
 * @param {import('react').ReactNode} [props.footer] - below the subtitle
 * @param {import('react').ReactNode} [props.trailing] - a pressable row has a chevron unless this is given or null
 */
export default function ListRow({ title, subtitle, icon, color, leading, footer, trailing, style, ...containerProps }) {
  const isPressable = Boolean(containerProps.onPress);
  const Container = isPressable ? Touchable : View;

  return (
    <Container style={[styles.row, style]} {...containerProps}>
      {icon ? <Icon name={icon} color={color} /> : leading}
      <View style={styles.text}>
        <AppText variant="label" color={color}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
      {isPressable && trailing === undefined ? <Icon name="chevron-right" color="textSecondary" /> : trailing}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
  text: { flex: 1, gap: 2 },
  footer: { alignItems: 'flex-start' },
});
