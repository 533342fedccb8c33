import { isFieldVisible, splitIntoGroups } from '@sedgeline/domain/forms/fields.js';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Card from '../../components/ui/Card.js';
import SectionHeading from '../../components/ui/SectionHeading.js';
import { spacing } from '../../theme.js';
import FieldAnchor from './FieldAnchor.js';
import { FIELD_EDITORS } from './fieldTypes.js';
import { useFormState } from './formState.js';

function FormField({ field }) {
  const isVisible = useFormState(({ answers }) => isFieldVisible(field, answers));
  const Editor = FIELD_EDITORS[field.type];
  if (!isVisible) return null;

  return (
    <FieldAnchor fieldId={field.id}>
      <Editor field={field} />
    </FieldAnchor>
  );
}

function FieldGroup({ title, fields }) {
  const isVisible = useFormState(({ answers }) => fields.some((field) => isFieldVisible(field, answers)));
  const formFields = fields.map((field) => <FormField key={field.id} field={field} />);
  if (!isVisible) return null;
  if (!title) return formFields;

  return (
    <>
      <SectionHeading>{title}</SectionHeading>
      <Card style={styles.card}>{formFields}</Card>
    </>
  );
}

/** A section's fields. Those with a `group` share a titled card; the others draw their own. */
function FormSection({ section }) {
  return splitIntoGroups(section.fields).map(({ title, fields }) => (
    <FieldGroup key={fields[0].id} title={title} fields={fields} />
  ));
}

export default memo(FormSection);

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
});
