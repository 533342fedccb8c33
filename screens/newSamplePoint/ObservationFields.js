import { useController } from 'react-hook-form';
import ObservationTypeField from '../../components/ObservationTypeField.js';
import Card from '../../components/ui/Card.js';
import FormTextField from '../../components/ui/FormTextField.js';

/** The type and note of an observation point. */
export default function ObservationFields({ control }) {
  const { field, fieldState } = useController({ control, name: 'observationType' });

  return (
    <Card>
      <ObservationTypeField value={field.value} onChange={field.onChange} error={fieldState.error?.message} />
      <FormTextField control={control} name="note" label="Note (optional)" multiline />
    </Card>
  );
}
