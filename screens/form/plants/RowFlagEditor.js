import { readRowFlag } from '@sedgeline/domain/forms/plants/plantRatings.js';
import CheckboxRow from '../../../components/ui/CheckboxRow.js';
import AnswerInput from '../fields/AnswerInput.js';
import FieldLabel from '../fields/FieldLabel.js';
import FieldStack from '../fields/FieldStack.js';

const REMARK_LABEL = 'Reason for the change';

/** A plant table's `rowFlag`, such as "Wetland indicator". Changing it from its default needs a remark. */
export default function RowFlagEditor({ rowFlag, row, onChange }) {
  const { value, isOverridden } = readRowFlag(rowFlag, row);

  return (
    <FieldStack>
      <CheckboxRow
        label={rowFlag.label}
        description={rowFlag.hint}
        isChecked={value}
        onChange={(isChecked) => onChange({ [rowFlag.key]: isOverridden ? null : isChecked })}
      />
      {isOverridden && (
        <>
          <FieldLabel field={{ label: REMARK_LABEL }} />
          <AnswerInput
            aria-label={REMARK_LABEL}
            value={row[rowFlag.remarkKey]}
            toAnswer={(text) => text.trim()}
            onChange={(remark) => onChange({ [rowFlag.remarkKey]: remark })}
          />
        </>
      )}
    </FieldStack>
  );
}
