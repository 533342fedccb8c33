import { createOptions } from '@sedgeline/domain/forms/fieldBuilders.js';
import { DATASHEET_STATUS_LABELS } from '@sedgeline/domain/records/displayNames.js';
import { StyleSheet, View } from 'react-native';
import Chip from '../../../components/ui/Chip.js';
import RadioChips from '../../../components/ui/RadioChips.js';
import SearchField from '../../../components/ui/SearchField.js';
import { spacing } from '../../../theme.js';

const STATUS_OPTIONS = [{ value: null, label: 'All' }, ...createOptions(DATASHEET_STATUS_LABELS)];

/**
 * @param {object} props
 * @param {{query: string, status: string|null, isGrouped: boolean}} props.filter
 * @param {(changes: object) => void} props.onChange
 */
export default function ListFilter({ filter, onChange }) {
  return (
    <>
      <View style={styles.row}>
        <SearchField
          label="Search"
          value={filter.query}
          onChangeText={(query) => onChange({ query })}
          style={styles.search}
        />
        <Chip
          role="checkbox"
          icon="file-tree"
          label="By resource"
          isSelected={filter.isGrouped}
          onPress={() => onChange({ isGrouped: !filter.isGrouped })}
        />
      </View>
      <RadioChips
        label="Status"
        options={STATUS_OPTIONS}
        value={filter.status}
        onChange={(status) => onChange({ status })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  search: { flex: 1 },
});
