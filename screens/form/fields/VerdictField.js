import { isFieldVisible } from '@sedgeline/domain/forms/fields.js';
import { formatYesNo } from '@sedgeline/domain/forms/formatValues.js';
import AppText from '../../../components/ui/AppText.js';
import RadioChips from '../../../components/ui/RadioChips.js';
import FieldAnchor from '../FieldAnchor.js';
import { useFormState } from '../formState.js';
import FieldLabel from './FieldLabel.js';
import FieldStack from './FieldStack.js';
import TextAnswerField from './TextAnswerField.js';
import { useAnswerField } from './useAnswerField.js';

const OVERRIDE_OPTIONS = [
  { value: null, label: 'Calculated' },
  { value: true, label: 'Set Yes' },
  { value: false, label: 'Set No' },
];

/** Field type `verdict`: a calculated Yes or No with its reason, which the user may override with a remark. */
export default function VerdictField({ field }) {
  const { value: override, setValue: setOverride, isReadOnly } = useAnswerField(field.id);
  const verdict = useFormState(({ results }) => results.verdicts[field.factor]);
  const [remarkField] = field.subfields;
  const isOverridden = useFormState(({ answers }) => isFieldVisible(remarkField, answers));

  return (
    <FieldStack>
      <FieldLabel field={field}>
        <AppText variant="number" color={isOverridden ? 'text' : 'secondary'}>
          {formatYesNo(verdict.value)}
        </AppText>
      </FieldLabel>
      <AppText variant="caption" color="secondary">
        {verdict.reason}
      </AppText>
      <RadioChips
        label={field.label}
        options={OVERRIDE_OPTIONS}
        value={override}
        disabled={isReadOnly}
        onChange={setOverride}
      />
      {isOverridden && (
        <FieldAnchor fieldId={remarkField.id}>
          <TextAnswerField field={remarkField} />
        </FieldAnchor>
      )}
    </FieldStack>
  );
}
