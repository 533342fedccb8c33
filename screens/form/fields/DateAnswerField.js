import { readText } from '@sedgeline/domain/forms/answerTypes.js';
import DateField from '../../../components/ui/DateField.js';
import { useAnswerField } from './useAnswerField.js';

/** Field type `date`. It stores `YYYY-MM-DD` with no time zone, so every phone shows the same day. */
export default function DateAnswerField({ field }) {
  const { value, setValue, isReadOnly } = useAnswerField(field.id);
  return (
    <DateField
      label={field.label}
      hint={field.hint}
      value={readText(value)}
      disabled={isReadOnly}
      onChange={setValue}
    />
  );
}
