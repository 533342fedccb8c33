import { OBSERVATION_TYPE_LABELS } from '@sedgeline/domain/records/displayNames.js';
import { useController } from 'react-hook-form';
import Card from '../../components/ui/Card.js';
import FieldFrame from '../../components/ui/FieldFrame.js';
import FormTextField from '../../components/ui/FormTextField.js';
import RadioChips from '../../components/ui/RadioChips.js';

const TYPE_OPTIONS = Object.entries(OBSERVATION_TYPE_LABELS).map(([value, label]) => ({ value, label }));

/** The type and note of an observation point. */
export default function ObservationFields({ control }) {
  const { field, fieldState } = useController({ control, name: 'observationType' });

  return (
    <Card>
      <FieldFrame label="Observation type" error={fieldState.error?.message}>
        <RadioChips label="Observation type" options={TYPE_OPTIONS} value={field.value} onChange={field.onChange} />
      </FieldFrame>
      <FormTextField control={control} name="note" label="Note (optional)" multiline />
    </Card>
  );
}
