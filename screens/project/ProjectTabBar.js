import { StyleSheet, View } from 'react-native';
import AppText from '../../components/ui/AppText.js';
import Button from '../../components/ui/Button.js';
import EqualColumns from '../../components/ui/EqualColumns.js';
import Footer from '../../components/ui/Footer.js';
import Icon from '../../components/ui/Icon.js';
import Touchable from '../../components/ui/Touchable.js';
import { useColors } from '../../hooks/useColors.js';
import { useProjectAccess } from '../../hooks/useRecords.js';
import { ROUTES } from '../../navigation/routes.js';
import { radius, sizes, spacing } from '../../theme.js';

/** A project's main actions above its tabs. Takes `projectId` and React Navigation's tab bar props. */
export default function ProjectTabBar({ projectId, state, descriptors, navigation }) {
  const colors = useColors();
  const { isReadOnly } = useProjectAccess(projectId);

  return (
    <Footer style={styles.footer}>
      {!isReadOnly && (
        <EqualColumns>
          <Button
            variant="outlined"
            icon="vector-polygon"
            label="Draw feature"
            onPress={() => navigation.navigate(ROUTES.featureDrawing, { projectId })}
          />
          <Button
            icon="map-marker-plus"
            label="Add point"
            onPress={() => navigation.navigate(ROUTES.newSamplePoint, { projectId })}
          />
        </EqualColumns>
      )}
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const { title, icon } = descriptors[route.key].options;
          const isSelected = index === state.index;
          const color = isSelected ? 'primary' : 'textSecondary';

          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={title}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(route.name)}
              style={[styles.tab, isSelected && { backgroundColor: colors.primaryContainer }]}
            >
              <Icon name={icon} color={color} />
              <AppText variant="button" color={color}>
                {title}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </Footer>
  );
}

const styles = StyleSheet.create({
  footer: { paddingBottom: spacing.sm },
  tabs: { flexDirection: 'row', gap: spacing.sm },
  tab: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radius.pill,
  },
});
