import { COWARDIN_CLASSES, HGM_CLASSES, WATERS_TYPES } from '@sedgeline/domain/features/classifications.js';
import { Controller, useController, useWatch } from 'react-hook-form';
import ResourcePicker from '../../../components/ResourcePicker.js';
import CheckboxRow from '../../../components/ui/CheckboxRow.js';
import Chip from '../../../components/ui/Chip.js';
import FieldError from '../../../components/ui/FieldError.js';
import FormTextField from '../../../components/ui/FormTextField.js';
import SectionHeading from '../../../components/ui/SectionHeading.js';
import SelectField from '../../../components/ui/SelectField.js';
import CodeField from './CodeField.js';

const WETLAND_CODES = ['PEM', 'PSS', 'PFO', 'PUB'];
const STREAM_CODES = ['R2UB', 'R3UB', 'R4SB', 'R6'];
const COMMON_CODES = { wetland_boundary: WETLAND_CODES, stream_centerline: STREAM_CODES, ohwm_line: STREAM_CODES };
const HGM_OPTIONS = [{ value: null, label: 'None' }, ...HGM_CLASSES.map(({ code, label }) => ({ value: code, label }))];

function ResourceNameField({ control, projectId }) {
  const { field, fieldState } = useController({ control, name: 'resourceName' });
  const { value, onChange } = field;
  const featureName = useWatch({ control, name: 'name' }).trim();

  return (
    <>
      <ResourcePicker
        projectId={projectId}
        value={value ? [value] : []}
        onChange={([name]) => onChange(name ?? null)}
      />
      {!value && featureName !== '' && (
        <Chip label={`Use “${featureName}” as the resource`} onPress={() => onChange(featureName)} />
      )}
      <FieldError message={fieldState.error?.message} />
    </>
  );
}

/** The fields of the aquatic resources table, in a react-hook-form `control`. */
export default function ResourceFields({ control, projectId }) {
  const kind = useWatch({ control, name: 'kind' });

  return (
    <>
      <CodeField
        control={control}
        name="cowardinClass"
        label="Cowardin class"
        codes={COWARDIN_CLASSES}
        commonCodes={COMMON_CODES[kind]}
      />
      <Controller
        control={control}
        name="continuesOffSite"
        render={({ field }) => (
          <CheckboxRow
            label="Continues off site"
            description="Only part of it is mapped."
            isChecked={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <SectionHeading>Aquatic resources table</SectionHeading>
      <ResourceNameField control={control} projectId={projectId} />
      <Controller
        control={control}
        name="hgmClass"
        render={({ field }) => (
          <SelectField
            label="HGM class (optional)"
            options={HGM_OPTIONS}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <CodeField control={control} name="watersType" label="Waters type" codes={WATERS_TYPES} />
      <FormTextField control={control} name="localWaterway" label="Local waterway (optional)" autoCapitalize="words" />
    </>
  );
}
