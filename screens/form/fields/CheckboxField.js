import { useNavigation } from '@react-navigation/native';
import { joinDetails } from '@sedgeline/domain/text.js';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/ui/AppText.js';
import Badge from '../../../components/ui/Badge.js';
import Button from '../../../components/ui/Button.js';
import CheckboxRow from '../../../components/ui/CheckboxRow.js';
import IconButton from '../../../components/ui/IconButton.js';
import ModalSheet from '../../../components/ui/ModalSheet.js';
import { useHasLargeText } from '../../../hooks/useHasLargeText.js';
import { ROUTES } from '../../../navigation/routes.js';
import { spacing } from '../../../theme.js';
import { useAnswerField } from './useAnswerField.js';

function DescriptionButton({ field }) {
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);

  function openHelpTopic() {
    setIsOpen(false);
    navigation.navigate(ROUTES.document, { topic: field.helpTopic });
  }

  return (
    <>
      <IconButton
        icon="help-circle-outline"
        label={`Help: ${field.label}`}
        color="textSecondary"
        onPress={() => setIsOpen(true)}
        style={styles.helpButton}
      />
      {isOpen && (
        <ModalSheet title={field.label} onClose={() => setIsOpen(false)}>
          <AppText>{field.description}</AppText>
          {field.helpTopic && (
            <Button variant="outlined" icon="book-open-variant" label="Open in the library" onPress={openHelpTopic} />
          )}
        </ModalSheet>
      )}
    </>
  );
}

/**
 * Field type `checkbox`, and one item of a checklist. Its `description` is one tap away.
 *
 * @param {object} props
 * @param {{id: string, label: string, description?: string, restriction?: string, helpTopic?: string}} props.field
 * @param {string} [props.suggestion] - why the entered data support checking it
 * @param {(isChecked: boolean) => void} [props.onChange] - stores the change, in place of this component
 */
export default function CheckboxField({ field, suggestion, onChange }) {
  const { value, setValue, isReadOnly } = useAnswerField(field.id);
  const isChecked = value === true;
  const hasLargeText = useHasLargeText();
  const badge = suggestion && !isChecked ? <Badge tone="calculated" label="Suggested" /> : null;

  return (
    <View style={styles.row}>
      <CheckboxRow
        label={field.shortLabel ?? field.label}
        aria-label={field.label}
        description={joinDetails([field.restriction, suggestion])}
        isChecked={isChecked}
        disabled={isReadOnly}
        trailing={hasLargeText ? null : badge}
        footer={hasLargeText ? badge : null}
        onChange={onChange ?? ((shouldCheck) => setValue(shouldCheck || null))}
        style={styles.checkbox}
      />
      {field.description && <DescriptionButton field={field} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  checkbox: { flex: 1 },
  helpButton: { marginRight: -spacing.md },
});
