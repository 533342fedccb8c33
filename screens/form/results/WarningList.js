import { EXPLANATIONS_FIELD } from '@sedgeline/domain/forms/explanations.js';
import { findFieldOwner } from '@sedgeline/domain/forms/fields.js';
import { MAX_TEXT_LENGTH } from '@sedgeline/domain/records/limits.js';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import TextPromptDialog from '../../../components/TextPromptDialog.js';
import Icon from '../../../components/ui/Icon.js';
import IconButton from '../../../components/ui/IconButton.js';
import ListRow from '../../../components/ui/ListRow.js';
import RowGroup from '../../../components/ui/RowGroup.js';
import SectionHeading from '../../../components/ui/SectionHeading.js';
import { spacing } from '../../../theme.js';
import FieldStack from '../fields/FieldStack.js';
import { selectWarnings } from '../formMessages.js';
import { useFormState, useFormStore, useIsReadOnly } from '../formState.js';
import { useAddRow } from '../useAddRow.js';

const explanationSchema = z.string().trim().min(1, 'Write your explanation.').max(MAX_TEXT_LENGTH);

/** The review warnings. Each leads to its field, and can be cleared with an explanation. */
export default function WarningList() {
  const { showField } = useFormStore().getState();
  const warnings = useFormState(selectWarnings);
  const template = useFormState((state) => state.template);
  const canExplain = !useIsReadOnly() && findFieldOwner(template, EXPLANATIONS_FIELD.id) !== null;
  const addRow = useAddRow();
  const [explainedWarning, setExplainedWarning] = useState(null);

  return (
    <FieldStack>
      <SectionHeading>Review warnings · {warnings.length}</SectionHeading>
      <RowGroup>
        {warnings.length === 0 && <ListRow icon="check-circle-outline" title="The checks found nothing to question." />}
        {warnings.map(({ fieldId, message }) => (
          <View key={`${fieldId} ${message}`} style={styles.row}>
            <ListRow
              leading={<Icon name="alert-outline" color="warning" />}
              title={message}
              subtitle={findFieldOwner(template, fieldId)?.section.title}
              trailing={null}
              onPress={() => showField(fieldId)}
              style={styles.warning}
            />
            {canExplain && (
              <IconButton
                icon="comment-edit-outline"
                label={`Explain: ${message}`}
                onPress={() => setExplainedWarning({ warningFieldId: fieldId, warningMessage: message })}
              />
            )}
          </View>
        ))}
      </RowGroup>
      {explainedWarning && (
        <TextPromptDialog
          title="Explain to the reviewer"
          message={explainedWarning.warningMessage}
          label="Explanation"
          schema={explanationSchema}
          onSubmit={(text) => addRow(EXPLANATIONS_FIELD.rowPrefix, { ...explainedWarning, text })}
          onClose={() => setExplainedWarning(null)}
        />
      )}
    </FieldStack>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm },
  warning: { flex: 1 },
});
