import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/ui/AppText.js';
import RowGroup from '../../../components/ui/RowGroup.js';
import SectionLabel from '../../../components/ui/SectionLabel.js';
import { spacing } from '../../../theme.js';
import FieldStack from '../fields/FieldStack.js';
import HelpButton from '../HelpButton.js';

function WorksheetRow({ cells: [label, ...values], isHeader = false }) {
  return (
    <View accessible aria-label={`${label}: ${values.filter(Boolean).join(', ')}`} style={styles.row}>
      <AppText variant="caption" color={isHeader ? 'textSecondary' : 'text'} style={styles.label}>
        {label}
      </AppText>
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
export default function Worksheet({ worksheet: { title, helpTopic, columns, rows, note } }) {
  return (
    <FieldStack>
      <SectionLabel trailing={helpTopic && <HelpButton topic={helpTopic} subject={title} />}>{title}</SectionLabel>
      <RowGroup>
        {columns && <WorksheetRow isHeader cells={columns} />}
        {rows.map((cells) => (
          <WorksheetRow key={cells[0]} cells={cells} />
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
  label: { flex: 1 },
  value: { minWidth: 68, maxWidth: '55%', textAlign: 'right' },
});
