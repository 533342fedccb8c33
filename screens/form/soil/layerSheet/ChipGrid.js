import { listChartRows } from '@sedgeline/domain/calc/soil/colorCharts.js';
import { memoize, unzip } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../../components/ui/AppText.js';
import Touchable from '../../../../components/ui/Touchable.js';
import { useColors } from '../../../../hooks/useColors.js';
import { radius, sizes } from '../../../../theme.js';
import { getChipColors } from '../chipColors.js';

// With more columns, a chip is narrower than a touch target on a 360 dp screen.
const MAX_COLUMN_COUNT = 6;
const CHIP_GAP = 6;

const listChipRows = memoize((page) => {
  const rows = listChartRows(page).map((chips) => chips.map((chip) => chip && { ...chip, ...getChipColors(chip) }));
  return rows[0].length > MAX_COLUMN_COUNT ? unzip(rows) : rows;
});

function ColorChip({ chip, showsHue, isSelected, onPress }) {
  const colors = useColors();
  const colorStyle = { backgroundColor: chip.fill, borderColor: colors.outline, outlineColor: colors.primary };
  const [hue, valueAndChroma] = chip.notation.split(' ');

  return (
    <Touchable
      role="radio"
      aria-label={`${chip.notation}, ${chip.name}`}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, colorStyle, isSelected && styles.selected]}
    >
      <AppText variant="smallNumber" style={[styles.label, { color: chip.text }]}>
        {showsHue ? `${hue}\n${valueAndChroma}` : valueAndChroma}
      </AppText>
    </Touchable>
  );
}

/**
 * One page of the color book.
 *
 * @param {object} props
 * @param {object} props.page - one of CHART_PAGES
 * @param {string} [props.selectedNotation]
 * @param {(notation: string) => void} props.onSelect
 */
export default function ChipGrid({ page, selectedNotation, onSelect }) {
  return (
    <View role="radiogroup" aria-label={`${page.name} chips`} style={styles.grid}>
      {listChipRows(page).map((chips, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {chips.map((chip, columnIndex) => (
            <View key={columnIndex} style={styles.cell}>
              {chip && (
                <ColorChip
                  chip={chip}
                  showsHue={page.hues.length > 1}
                  isSelected={chip.notation === selectedNotation}
                  onPress={() => onSelect(chip.notation)}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: CHIP_GAP },
  row: { flexDirection: 'row', gap: CHIP_GAP },
  cell: { flex: 1 },
  chip: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    borderRadius: radius.control,
    borderWidth: StyleSheet.hairlineWidth,
  },
  selected: { outlineWidth: 3, outlineOffset: 2, outlineStyle: 'solid' },
  label: { textAlign: 'center' },
});
