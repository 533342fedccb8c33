import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/ui/AppText.js';
import { spacing } from '../../../theme.js';
import HelpButton from '../HelpButton.js';

/** A field's label, hint and help button. A small control goes at its right, as `children`. */
export default function FieldLabel({ field, children }) {
  const label = field.shortLabel ?? field.label;

  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <AppText variant="label">{field.unit ? `${label} (${field.unit})` : label}</AppText>
        {Boolean(field.hint) && (
          <AppText variant="caption" color="textSecondary">
            {field.hint}
          </AppText>
        )}
      </View>
      {field.helpTopic && <HelpButton topic={field.helpTopic} subject={field.label} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
