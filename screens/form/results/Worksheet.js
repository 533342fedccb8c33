import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/ui/AppText.js';
import RowGroup from '../../../components/ui/RowGroup.js';
import SectionHeading from '../../../components/ui/SectionHeading.js';
import { useColors } from '../../../hooks/useColors.js';
import { radius, spacing } from '../../../theme.js';
import FieldStack from '../fields/FieldStack.js';
import HelpButton from '../HelpButton.js';

function Bar({ fraction }) {
  const colors = useColors();
  return (
    <View style={[styles.bar, { backgroundColor: colors.secondaryContainer }]}>
      <View style={[styles.bar, { width: `${100 * fraction}%`, backgroundColor: colors.secondary }]} />
    </View>
  );
}

function WorksheetRow({ cells: [label, ...values], barFraction = null, isHeader = false }) {
  return (
    <View accessible aria-label={`${label}: ${values.filter(Boolean).join(', ')}`} style={styles.row}>
      <View style={styles.label}>
        <AppText variant="caption" color={isHeader ? 'textSecondary' : 'text'}>
          {label}
        </AppText>
        {barFraction !== null && <Bar fraction={barFraction} />}
      </View>
      {values.map((value, columnIndex) => (
        <AppText
          key={columnIndex}
          variant={isHeader ? 'caption' : 'smallNumber'}
          color={isHeader ? 'textSecondary' : 'secondary'}
          style={styles.value}
        >
          {value}
        </AppText>
      ))}
    </View>
  );
}

/** One worksheet of a template: a table whose first column is a label and whose other columns are calculated. */
export default function Worksheet({ worksheet: { title, helpTopic, columns, rows, barFractions, note } }) {
  return (
    <FieldStack>
      <SectionHeading trailing={helpTopic && <HelpButton topic={helpTopic} subject={title} />}>{title}</SectionHeading>
      <RowGroup>
        {columns && <WorksheetRow isHeader cells={columns} />}
        {rows.map((cells, rowIndex) => (
          <WorksheetRow key={cells[0]} cells={cells} barFraction={barFractions?.[rowIndex]} />
        ))}
      </RowGroup>
      {Boolean(note) && (
        <AppText variant="caption" color="textSecondary">
          {note}
        </AppText>
      )}
    </FieldStack>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: 10 },
  label: { flex: 1, gap: spacing.xs },
  bar: { height: 8, borderRadius: radius.pill },
  value: { minWidth: 68, maxWidth: '55%', textAlign: 'right' },
});
