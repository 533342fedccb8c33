import { validateValue } from '@sedgeline/domain/forms/fields.js';
import { COVER_FIELD } from '@sedgeline/domain/forms/plants/plantRows.js';
import Chip from '../../../components/ui/Chip.js';
import EqualColumns from '../../../components/ui/EqualColumns.js';
import FieldError from '../../../components/ui/FieldError.js';
import FieldLabel from '../fields/FieldLabel.js';
import FieldStack from '../fields/FieldStack.js';
import NumberInput from '../fields/NumberInput.js';

const PRESET_ROWS = [
  [1, 2, 3, 5, 10],
  [15, 20, 25, 30, 35],
  [40, 45, 50, 60, 70],
  [75, 80, 90, 95, 100],
];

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
      {PRESET_ROWS.map((presets) => (
        <EqualColumns key={presets[0]} isGridRow>
          {presets.map((percent) => (
            <Chip
              key={percent}
              role="radio"
              label={String(percent)}
              aria-label={`${percent}% cover`}
              isSelected={percent === value}
              onPress={() => choosePreset(percent)}
            />
          ))}
        </EqualColumns>
      ))}
    </FieldStack>
  );
}
