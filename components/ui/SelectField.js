import { useState } from 'react';
import FieldFrame from './FieldFrame.js';
import OptionSheet from './OptionSheet.js';
import PickerButton from './PickerButton.js';

/**
 * One choice among many, picked in a sheet.
 *
 * @param {object} props - and any prop of FieldFrame
 * @param {Array<{value: *, label: string, description?: string}>} props.options
 * @param {*} props.value
 * @param {(value: *) => void} props.onChange
 */
export default function SelectField({ options, value, onChange, placeholder, disabled, ...frameProps }) {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <FieldFrame {...frameProps}>
      <PickerButton
        label={frameProps.label}
        valueText={options.find((option) => option.value === value)?.label}
        placeholder={placeholder}
        hasError={Boolean(frameProps.error)}
        disabled={disabled}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={frameProps.label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
