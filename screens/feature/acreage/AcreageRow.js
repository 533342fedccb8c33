import { StyleSheet, View } from 'react-native';
import { listAmounts } from '../../../components/listAmounts.js';
import AppText from '../../../components/ui/AppText.js';
import ListRow from '../../../components/ui/ListRow.js';
import { spacing } from '../../../theme.js';

/**
 * A ListRow with acres or feet in total and inside the study area.
 *
 * @param {object} props - and any prop of ListRow
 * @param {{total: object, inside: object}} props.sums - each is `{ areaM2, lengthM }`; null values are left out
 * @param {boolean} [props.isExcluded] - the row is not part of the project's totals
 */
export default function AcreageRow({ title, subtitle, sums, isExcluded = false, ...rowProps }) {
  const columns = [
    { label: 'Total', amounts: listAmounts(sums.total) },
    { label: 'Inside', amounts: listAmounts(sums.inside) },
  ].filter(({ amounts }) => amounts.length > 0);
  const spokenColumns = columns.map(({ label, amounts }) => `${label} ${amounts.join(' and ')}`);

  const trailing = (
    <View style={styles.columns}>
      {columns.map(({ label, amounts }) => (
        <View key={label} style={styles.column}>
          <AppText variant="badge" color="textSecondary">
            {label}
          </AppText>
          {amounts.map((amount) => (
            <AppText key={amount} variant="smallNumber" color={isExcluded ? 'textSecondary' : 'secondary'}>
              {amount}
            </AppText>
          ))}
        </View>
      ))}
    </View>
  );

  return (
    <ListRow
      accessible
      aria-label={[title, subtitle, ...spokenColumns].join(', ')}
      title={title}
      subtitle={subtitle}
      trailing={trailing}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: spacing.lg },
  column: { minWidth: 64, alignItems: 'flex-end' },
});
