import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '../../hooks/useColors.js';
import { spacing } from '../../theme.js';
import AppText from './AppText.js';
import IconButton from './IconButton.js';
import Logo from './Logo.js';

/**
 * @param {object} props
 * @param {string} props.title
 * @param {string} [props.subtitle]
 * @param {boolean} [props.isRoot] - shows the logo in place of Back
 * @param {import('react').ReactNode} [props.actions] - buttons at the right, in the color `onHeader`
 */
export default function Header({ title, subtitle, isRoot = false, actions }) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();

  return (
    <View style={{ backgroundColor: colors.header, paddingTop: insets.top }}>
      <View style={styles.row}>
        {isRoot ? (
          <View style={styles.logo}>
            <Logo size={32} />
          </View>
        ) : (
          <IconButton icon="arrow-left" label="Back" color="onHeader" onPress={() => navigation.goBack()} />
        )}
        <View style={styles.titles}>
          <AppText role="heading" variant="title" color="onHeader" numberOfLines={1}>
            {title}
          </AppText>
          {Boolean(subtitle) && (
            <AppText variant="caption" color="onHeaderSecondary" numberOfLines={1}>
              {subtitle}
            </AppText>
          )}
        </View>
        {actions}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 64, flexDirection: 'row', alignItems: 'center', padding: spacing.sm },
  logo: { paddingHorizontal: spacing.sm },
  titles: { flex: 1, paddingHorizontal: spacing.xs },
});
