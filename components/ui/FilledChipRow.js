import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme.js';
import ChipRow from './ChipRow.js';

// With three chips, pairing the last two would only leave the first one alone.
const MIN_PAIRED_CHIP_COUNT = 4;

/** A ChipRow of chips that have `fillsRow`. The last two wrap together, so that the last is not alone on its line. */
export default function FilledChipRow({ children, ...rowProps }) {
  const chips = Children.toArray(children);
  if (chips.length < MIN_PAIRED_CHIP_COUNT) return <ChipRow {...rowProps}>{chips}</ChipRow>;

  return (
    <ChipRow {...rowProps}>
      {chips.slice(0, -2)}
      <View style={styles.lastPair}>{chips.slice(-2)}</View>
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  lastPair: { flexGrow: 2, maxWidth: '100%', flexDirection: 'row', gap: spacing.sm },
});
