import { findStateCode, STATE_NAMES } from '@sedgeline/domain/states.js';
import { useController, useWatch } from 'react-hook-form';
import RegionField from '../../components/RegionField.js';
import FormTextField from '../../components/ui/FormTextField.js';

/** The project editor's state and Corps region. */
export default function StateAndRegionFields({ control }) {
  const state = findStateCode(useWatch({ control, name: 'state' }));
  const { field, fieldState } = useController({ control, name: 'region' });

  return (
    <>
      <FormTextField
        control={control}
        name="state"
        label="State"
        hint={state ? STATE_NAMES[state] : 'Two letters, such as NY'}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <RegionField
        state={state}
        value={field.value}
        onChange={field.onChange}
        hint="A sample point can use another region."
        error={fieldState.error?.message}
      />
    </>
  );
}
