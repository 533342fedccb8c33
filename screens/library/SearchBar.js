import { StyleSheet, View } from 'react-native';
import SearchField from '../../components/ui/SearchField.js';
import { contentColumn, spacing } from '../../theme.js';

/** A search field that stays above a screen's scrolling content. Takes SearchField's props. */
export default function SearchBar(fieldProps) {
  return (
    <View style={styles.bar}>
      <SearchField {...fieldProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { ...contentColumn, paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xs },
});
