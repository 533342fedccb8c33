import { findFieldOwner } from '@sedgeline/domain/forms/fields.js';
import { formatCount } from '@sedgeline/domain/text.js';
import { countBy } from 'es-toolkit';
import { useEffect, useRef, useState } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import AppText from '../../components/ui/AppText.js';
import IconButton from '../../components/ui/IconButton.js';
import Touchable from '../../components/ui/Touchable.js';
import { useColors } from '../../hooks/useColors.js';
import { contentColumn, radius, sizes, spacing } from '../../theme.js';
import { selectErrors } from './formMessages.js';
import { useFormState, useFormStore } from './formState.js';

/** Every sheet has this tab. It is not a template section, so it is never validated, copied or printed as one. */
export const PHOTOS_TAB = { id: 'photos', title: 'Photos' };

function selectTabs(state) {
  const errors = state.showsErrors ? selectErrors(state) : [];
  const errorCounts = countBy(errors, ({ fieldId }) => findFieldOwner(state.template, fieldId)?.section.id);
  return [...state.template.sections, PHOTOS_TAB].map(({ id, title }) => ({
    id,
    title,
    isSelected: id === state.sectionId,
    errorCount: errorCounts[id] ?? 0,
  }));
}

function SectionTab({ tab: { title, isSelected, errorCount }, ...touchableProps }) {
  const colors = useColors();

  return (
    <Touchable
      role="tab"
      aria-label={errorCount > 0 ? `${title}, ${formatCount(errorCount, 'error')}` : title}
      aria-selected={isSelected}
      style={styles.tab}
      {...touchableProps}
    >
      <View style={[styles.pill, isSelected && { backgroundColor: colors.primary }]}>
        <AppText variant="label" color={isSelected ? 'onPrimary' : 'textSecondary'}>
          {title}
        </AppText>
      </View>
      {errorCount > 0 && (
        <View style={[styles.errorCount, { backgroundColor: colors.error }]}>
          <AppText variant="badge" color="onError">
            {errorCount}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

/** One tab for each section of the template, with its error count after Mark complete, and then Photos. */
export default function SectionTabs() {
  const colors = useColors();
  const formStore = useFormStore();
  const tabs = useFormState(selectTabs);
  const selectedId = useFormState((state) => state.sectionId);
  const scrollViewRef = useRef(null);
  const tabOffsetsRef = useRef({});
  const [visibleWidth, setVisibleWidth] = useState(Infinity);
  const [contentWidth, setContentWidth] = useState(0);
  const [scrollOffset, setScrollOffset] = useState(0);
  const hidesLastTab = contentWidth - scrollOffset - visibleWidth > sizes.touchTarget;

  // With large text the tabs overflow, and a jump to an error can select one that is off screen.
  useEffect(() => {
    const tabOffset = tabOffsetsRef.current[selectedId] ?? 0;
    scrollViewRef.current.scrollTo({ x: Math.max(0, tabOffset - sizes.touchTarget) });
  }, [selectedId]);

  function recordTabOffset(sectionId, { nativeEvent }) {
    tabOffsetsRef.current[sectionId] = nativeEvent.layout.x;
  }

  function openSection(sectionId) {
    Keyboard.dismiss();
    formStore.getState().openSection(sectionId);
  }

  return (
    <View style={[styles.bar, { backgroundColor: colors.surface, borderBottomColor: colors.border }]}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        onLayout={({ nativeEvent }) => setVisibleWidth(nativeEvent.layout.width)}
        onContentSizeChange={(width) => setContentWidth(width)}
        onScroll={({ nativeEvent }) => setScrollOffset(nativeEvent.contentOffset.x)}
        style={contentColumn}
        contentContainerStyle={styles.tabs}
      >
        {tabs.map((tab) => (
          <SectionTab
            key={tab.id}
            tab={tab}
            onPress={() => openSection(tab.id)}
            onLayout={(event) => recordTabOffset(tab.id, event)}
          />
        ))}
      </ScrollView>
      {hidesLastTab && (
        <IconButton
          icon="chevron-right"
          label="More sections"
          onPress={() => scrollViewRef.current.scrollToEnd()}
          style={[styles.moreButton, { backgroundColor: colors.primaryContainer }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { justifyContent: 'center', borderBottomWidth: 1 },
  moreButton: { position: 'absolute', right: 0, borderTopRightRadius: 0, borderBottomRightRadius: 0 },
  tabs: { flexGrow: 1, paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  tab: { flexGrow: 1, minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
  pill: { alignItems: 'center', padding: 10, borderRadius: radius.pill },
  errorCount: {
    position: 'absolute',
    top: 0,
    right: 0,
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: 1,
    borderRadius: radius.pill,
  },
});
