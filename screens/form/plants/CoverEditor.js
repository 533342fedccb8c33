import { validateValue } from '@sedgeline/domain/forms/fields.js';
import { COVER_FIELD } from '@sedgeline/domain/forms/plants/plantRows.js';
import FieldError from '../../../components/ui/FieldError.js';
import FieldLabel from '../fields/FieldLabel.js';
import FieldStack from '../fields/FieldStack.js';
import NumberInput from '../fields/NumberInput.js';
import PresetGrid from '../fields/PresetGrid.js';

const COVER_PRESETS = [1, 2, 3, 5, 10, 15, 20, 25, 30, 35, 40, 45, 50, 60, 70, 75, 80, 90, 95, 100];
const PRESET_COLUMN_COUNT = 5;

/**
 * A plant's absolute cover, typed or chosen from presets.
 *
 * @param {object} props
 * @param {*} props.value
 * @param {(value: *) => void} props.onChange
 * @param {() => void} [props.onPresetChosen] - called after `onChange` when a preset is tapped
 */
export default function CoverEditor({ value, onChange, onPresetChosen }) {
  const error = validateValue(COVER_FIELD, value);

  function choosePreset(percent) {
    onChange(percent);
    onPresetChosen?.();
  }

  return (
    <FieldStack>
      <FieldLabel field={{ label: 'Absolute cover (%)' }}>
        <NumberInput
          aria-label="Absolute cover (%)"
          unit={COVER_FIELD.unit}
          value={value}
          onChange={onChange}
          hasError={Boolean(error)}
        />
      </FieldLabel>
      <FieldError message={error} />
      <PresetGrid
        label="Cover presets"
        describePreset={(percent) => `${percent}% cover`}
        presets={COVER_PRESETS}
        columnCount={PRESET_COLUMN_COUNT}
        value={value}
        onSelect={choosePreset}
      />
    </FieldStack>
  );
}
