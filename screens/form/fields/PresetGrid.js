import { chunk, range } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import Chip from '../../../components/ui/Chip.js';
import EqualColumns from '../../../components/ui/EqualColumns.js';
import { spacing } from '../../../theme.js';

const DEFAULT_COLUMN_COUNT = 6;

/**
 * Numbers to choose at one tap.
 *
 * @param {object} props
 * @param {string} props.label - names the group for screen readers
 * @param {(preset: number) => string} props.describePreset - names a number for screen readers
 * @param {number[]} props.presets
 * @param {(preset: number) => void} props.onSelect
 */
export default function PresetGrid({
  label,
  describePreset,
  presets,
  columnCount = DEFAULT_COLUMN_COUNT,
  value,
  onSelect,
}) {
  const renderPreset = (preset) => (
    <Chip
      key={preset}
      role="radio"
      label={String(preset)}
      aria-label={describePreset(preset)}
      isSelected={preset === value}
      onPress={() => onSelect(preset)}
      style={styles.preset}
    />
  );

  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {chunk(presets, columnCount).map((rowPresets) => (
        <EqualColumns key={rowPresets[0]} isGridRow style={styles.grid}>
          {rowPresets.map(renderPreset)}
          {range(rowPresets.length, columnCount).map((columnIndex) => (
            <View key={columnIndex} />
          ))}
        </EqualColumns>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: spacing.sm },
  preset: { paddingHorizontal: 0 },
});
