import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useTheme } from 'react-native-paper';
import { useServices } from '../../hooks/useServices.js';
import FieldFrame from './FieldFrame.js';
import PickerButton from './PickerButton.js';

/**
 * A calendar date, picked with the system's picker.
 *
 * @param {object} props - and any prop of FieldFrame
 * @param {string|null} props.value - `YYYY-MM-DD`, with no time zone
 * @param {(value: string) => void} props.onChange
 */
export default function DateField({ value, onChange, disabled, ...frameProps }) {
  const { DatePicker } = useServices();
  const { dark } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const date = parseISO(value ?? '');

  function selectDate(selectedDate) {
    setIsOpen(false);
    onChange(format(selectedDate, 'yyyy-MM-dd'));
  }

  return (
    <FieldFrame {...frameProps}>
      <PickerButton
        label={frameProps.label}
        valueText={isValid(date) ? format(date, 'MMM d, yyyy') : undefined}
        icon="calendar"
        hasError={Boolean(frameProps.error)}
        disabled={disabled}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && (
        <DatePicker
          value={isValid(date) ? date : new Date()}
          isDark={dark}
          onSelect={selectDate}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
