import { StyleSheet, View } from 'react-native';
import AppText from '../components/ui/AppText.js';
import Badge from '../components/ui/Badge.js';
import Icon from '../components/ui/Icon.js';
import Touchable from '../components/ui/Touchable.js';
import { useColors } from '../hooks/useColors.js';
import { radius, shadows, sizes, spacing } from '../theme.js';

/** The pill-shaped tab bar of the root screens. Takes React Navigation's tab bar props. */
export default function FloatingMenu({ state, descriptors, navigation, insets }) {
  const colors = useColors();

  return (
    <View style={[styles.container, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}>
      <View role="tablist" style={[styles.menu, { backgroundColor: colors.header }]}>
        {state.routes.map((route, index) => {
          const { title, icon, badgeCount } = descriptors[route.key].options;
          const isSelected = index === state.index;
          const color = isSelected ? 'onHeader' : 'onHeaderSecondary';

          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={title}
              aria-valuetext={badgeCount > 0 ? `${badgeCount} to sync or review` : undefined}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(route.name)}
              style={[styles.item, isSelected && { backgroundColor: colors.headerHighlight }]}
            >
              <Icon name={icon} color={color} />
              <AppText variant="badge" color={color} numberOfLines={1}>
                {title}
              </AppText>
              {badgeCount > 0 && <Badge tone="warning" label={String(badgeCount)} style={styles.badge} />}
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  menu: {
    ...shadows.floating,
    width: '100%',
    maxWidth: 480,
    flexDirection: 'row',
    padding: 6,
    borderRadius: radius.pill,
  },
  badge: { position: 'absolute', top: 0, left: '58%', paddingHorizontal: 6, paddingVertical: 1 },
  item: { flex: 1, minHeight: sizes.button, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
