import BottomSheet from '@gorhom/bottom-sheet';
import { useEffect, useMemo, useRef, useState } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackButton } from '../../hooks/useBackButton.js';
import { useColors } from '../../hooks/useColors.js';
import { contentColumn, radius, shadows, spacing } from '../../theme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

/** The height of the handle and one row of tiles at the default text size, used until they are measured. */
const ESTIMATED_COLLAPSED_HEIGHT = 86;

// The library's own background is announced as a slider named "Bottom Sheet", which does nothing.
function PanelBackground({ style }) {
  return <View style={style} />;
}

function Handle({ label, showsLabel, isExpanded, onPress }) {
  const colors = useColors();

  return (
    <Touchable aria-label={label} aria-expanded={isExpanded} onPress={onPress} style={styles.handle}>
      {showsLabel ? (
        <>
          <Icon name={isExpanded ? 'chevron-down' : 'chevron-up'} color="textSecondary" size={18} />
          <AppText variant="badge" color="textSecondary">
            {label}
          </AppText>
        </>
      ) : (
        <View style={[styles.handleBar, { backgroundColor: colors.outline }]} />
      )}
    </Touchable>
  );
}

/**
 * Lays out `children` above a bottom sheet that always shows `summary` and expands to `details`.
 *
 * @param {object} props
 * @param {string} props.label - names the details, on the handle
 * @param {boolean} [props.showsLabel] - when false the handle is a bar, and only a screen reader reads `label`
 * @param {boolean} props.isExpanded
 * @param {(isExpanded: boolean) => void} props.onExpandedChange
 * @param {import('react').ReactNode} props.summary
 * @param {import('react').ReactNode} props.details - a scrollable of @gorhom/bottom-sheet, mounted while expanded
 * @param {import('react').ReactNode} props.footer - stays below the sheet
 * @param {number} [props.overlap] - dp by which `children` extend under the collapsed sheet
 */
export default function ExpandablePanel({
  label,
  showsLabel = false,
  isExpanded,
  onExpandedChange,
  summary,
  details,
  footer,
  overlap = 0,
  style,
  children,
}) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef(null);
  const [collapsedHeight, setCollapsedHeight] = useState(ESTIMATED_COLLAPSED_HEIGHT);
  const snapPoints = useMemo(() => [collapsedHeight, '100%'], [collapsedHeight]);

  function toggleSheet() {
    Keyboard.dismiss();
    onExpandedChange(!isExpanded);
  }

  function recordCollapsedHeight({ nativeEvent: { layout } }) {
    // A screen that is hidden in the stack may report an empty layout, and BottomSheet throws on a snap point of 0.
    if (layout.height > 0) setCollapsedHeight(layout.height);
  }

  useBackButton(toggleSheet, isExpanded);

  useEffect(() => {
    sheetRef.current.snapToIndex(isExpanded ? 1 : 0);
  }, [isExpanded]);

  return (
    <>
      <View style={[styles.fill, style]}>
        <View style={[styles.fill, { marginBottom: collapsedHeight - overlap }]}>{children}</View>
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
          onAnimate={(fromIndex, toIndex) => onExpandedChange(toIndex > 0)}
          onChange={(index) => onExpandedChange(index > 0)}
          backgroundStyle={[styles.background, { backgroundColor: colors.surface }]}
        >
          {/* The summary extends the handle's touch target, and stays separate from it for a screen reader. */}
          <Pressable accessible={false} tabIndex={-1} onPress={toggleSheet} onLayout={recordCollapsedHeight}>
            <Handle label={label} showsLabel={showsLabel} isExpanded={isExpanded} onPress={toggleSheet} />
            <View style={styles.summary}>{summary}</View>
          </Pressable>
          {isExpanded && details}
        </BottomSheet>
      </View>
      <View style={{ backgroundColor: colors.surface, paddingBottom: insets.bottom }}>
        <View style={styles.footer}>{footer}</View>
      </View>
    </>
  );
}

const section = { ...contentColumn, paddingHorizontal: spacing.lg };

const styles = StyleSheet.create({
  fill: { flex: 1 },
  background: { ...shadows.sheet, borderRadius: radius.sheet, pointerEvents: 'none' },
  handle: {
    minHeight: 50,
    flexDirection: 'row',
    gap: spacing.xs,
    padding: spacing.xs,
    // Extends under the summary, so that the button itself has the size of a touch target.
    paddingBottom: spacing.xs + spacing.xl,
    marginBottom: -spacing.xl,
    alignItems: 'center',
    justifyContent: 'center',
  },
  handleBar: { width: 40, height: 4, borderRadius: radius.pill },
  summary: { ...section, paddingBottom: 2 },
  footer: { ...section, gap: spacing.sm, paddingTop: spacing.sm, paddingBottom: spacing.md },
});
