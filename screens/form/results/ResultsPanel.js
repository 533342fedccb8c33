import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useMemo, useRef, useState } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../../../components/ui/AppText.js';
import Icon from '../../../components/ui/Icon.js';
import Touchable from '../../../components/ui/Touchable.js';
import { useBackButton } from '../../../hooks/useBackButton.js';
import { useColors } from '../../../hooks/useColors.js';
import { contentColumn, radius, shadows, spacing } from '../../../theme.js';
import { useFormState, useFormStore } from '../formState.js';
import ResultDetails from './ResultDetails.js';
import ResultTiles from './ResultTiles.js';

/** The height of the handle and the tiles at the default text size, used until they are measured. */
const ESTIMATED_COLLAPSED_HEIGHT = 86;

// The library's own background is announced as a slider named "Bottom Sheet", which does nothing.
function PanelBackground({ style }) {
  return <View style={style} />;
}

/**
 * Lays out the form (`children`) over a bottom sheet that always shows the results and expands to their details.
 * `footer` stays below both.
 */
export default function ResultsPanel({ footer, children }) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const formStore = useFormStore();
  const sheetRef = useRef(null);
  const [collapsedHeight, setCollapsedHeight] = useState(ESTIMATED_COLLAPSED_HEIGHT);
  const isExpanded = useFormState((state) => state.showsResultDetails);
  const setIsExpanded = (showsResultDetails) => formStore.setState({ showsResultDetails });
  const snapPoints = useMemo(() => [collapsedHeight, '100%'], [collapsedHeight]);

  function recordCollapsedHeight({ nativeEvent: { layout } }) {
    // A screen that is hidden in the stack may report an empty layout, and BottomSheet throws on a snap point of 0.
    if (layout.height > 0) setCollapsedHeight(layout.height);
  }

  function toggleSheet() {
    Keyboard.dismiss();
    setIsExpanded(!isExpanded);
  }

  useBackButton(toggleSheet, isExpanded);

  useEffect(() => {
    sheetRef.current.snapToIndex(isExpanded ? 1 : 0);
  }, [isExpanded]);

  return (
    <>
      <View style={styles.body}>
        <View style={[styles.form, { marginBottom: collapsedHeight - radius.sheet }]}>{children}</View>
        <BottomSheet
          ref={sheetRef}
          snapPoints={snapPoints}
          enableDynamicSizing={false}
          animateOnMount={false}
          handleComponent={null}
          backgroundComponent={PanelBackground}
          // The library's default makes the sheet one element, which hides its content from VoiceOver.
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          onAnimate={(fromIndex, toIndex) => setIsExpanded(toIndex > 0)}
          onChange={(index) => setIsExpanded(index > 0)}
          backgroundStyle={[styles.background, { backgroundColor: colors.surface }]}
        >
          {/* The tiles extend the handle's touch target, and stay separate elements for a screen reader. */}
          <Pressable accessible={false} tabIndex={-1} onPress={toggleSheet} onLayout={recordCollapsedHeight}>
            <Touchable aria-expanded={isExpanded} onPress={toggleSheet} style={styles.handle}>
              <Icon name={isExpanded ? 'chevron-down' : 'chevron-up'} color="textSecondary" size={18} />
              <AppText variant="badge" color="textSecondary">
                Worksheets and warnings
              </AppText>
            </Touchable>
            <ResultTiles style={styles.tiles} />
          </Pressable>
          {isExpanded && (
            <BottomSheetScrollView contentContainerStyle={styles.details}>
              <ResultDetails />
            </BottomSheetScrollView>
          )}
        </BottomSheet>
      </View>
      <View style={{ backgroundColor: colors.surface, paddingBottom: insets.bottom }}>
        <View style={styles.footer}>{footer}</View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  form: { flex: 1 },
  background: { ...shadows.sheet, borderRadius: radius.sheet, pointerEvents: 'none' },
  handle: {
    flexDirection: 'row',
    gap: spacing.xs,
    padding: spacing.xs,
    // Reaches under the tiles, so that the button itself has the size of a touch target.
    paddingBottom: spacing.xs + spacing.xl,
    marginBottom: -spacing.xl,
    alignItems: 'center',
    justifyContent: 'center',
  },
  tiles: { ...contentColumn, gap: 6, paddingHorizontal: spacing.lg, paddingBottom: 2 },
  details: { ...contentColumn, gap: spacing.lg, padding: spacing.lg },
  footer: { ...contentColumn, paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.md },
});
