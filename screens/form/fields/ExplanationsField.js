import { readText } from '@sedgeline/domain/forms/answerTypes.js';
import { listTableRows } from '@sedgeline/domain/forms/tableRows.js';
import IconButton from '../../../components/ui/IconButton.js';
import ListRow from '../../../components/ui/ListRow.js';
import { useFormState, useIsReadOnly } from '../formState.js';
import { useRemoveRow } from '../useRemoveRow.js';

/** Field type `explanations`: the warnings that the user has explained. Removing one brings its warning back. */
export default function ExplanationsField({ field }) {
  const rows = useFormState(({ answers }) => listTableRows(answers, field.rowPrefix));
  const isReadOnly = useIsReadOnly();
  const removeRow = useRemoveRow();

  return rows.map((row) => (
    <ListRow
      key={row.fieldId}
      title={readText(row.text)}
      subtitle={readText(row.warningMessage)}
      trailing={
        !isReadOnly && (
          <IconButton
            icon="delete-outline"
            label="Remove note"
            color="error"
            onPress={() => removeRow(row.fieldId, 'Note')}
          />
        )
      }
    />
  ));
}
