import { readRowFlag } from '@sedgeline/domain/forms/plants/plantRatings.js';
import CheckboxRow from '../../../components/ui/CheckboxRow.js';
import FieldStack from '../fields/FieldStack.js';
import RemarkField from './RemarkField.js';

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
        <RemarkField
          label="Reason for the change"
          value={row[rowFlag.remarkKey]}
          onChange={(remark) => onChange({ [rowFlag.remarkKey]: remark })}
        />
      )}
    </FieldStack>
  );
}
