import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { contentColumn, spacing } from '../../theme.js';

function Separator() {
  return <View style={styles.separator} />;
}

/** A screen's long list of cards, with ScrollContent's width and padding. Takes FlashList's props. */
export default function ContentList(listProps) {
  const insets = useSafeAreaInsets();

  return (
    <View style={styles.column}>
      <FlashList
        keyExtractor={(item) => item.id}
        ItemSeparatorComponent={Separator}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        // FlashList anchors the visible rows by default, which would hide a row that is added above them.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ padding: spacing.lg, paddingBottom: spacing.lg + insets.bottom }}
        ListHeaderComponentStyle={styles.header}
        {...listProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { ...contentColumn, flex: 1 },
  header: { paddingBottom: spacing.md },
  separator: { height: spacing.sm },
});
