import { REGION_CODES, REGION_NAMES } from '@sedgeline/domain/regions.js';
import { findStateCode, STATE_NAMES } from '@sedgeline/domain/states.js';
import { union } from 'es-toolkit';
import { useController, useWatch } from 'react-hook-form';
import FormTextField from '../../components/ui/FormTextField.js';
import SelectField from '../../components/ui/SelectField.js';
import { listStateRegions } from '../../reference/stateRegions.js';

function listRegionOptions(state) {
  const stateRegions = state ? listStateRegions(state) : [];

  return union(stateRegions, REGION_CODES).map((region) => ({
    value: region,
    label: REGION_NAMES[region],
    description: stateRegions.includes(region) ? `${region} · used in ${STATE_NAMES[state]}` : region,
  }));
}

/** The project editor's state and region. The typed state's own regions are offered first. */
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
      <SelectField
        label="Corps region"
        options={listRegionOptions(state)}
        value={field.value}
        onChange={field.onChange}
        hint="A sample point can use another region."
        error={fieldState.error?.message}
      />
    </>
  );
}
