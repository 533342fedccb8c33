import DateTimePicker from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

/**
 * The system's date picker, shown while mounted: a dialog on Android, a calendar in place on iOS.
 *
 * @param {object} props
 * @param {Date} props.value
 * @param {boolean} props.isDark
 * @param {(date: Date) => void} props.onSelect
 * @param {() => void} props.onDismiss
 */
export default function DatePicker({ value, isDark, onSelect, onDismiss }) {
  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      themeVariant={isDark ? 'dark' : 'light'}
      value={value}
      onValueChange={(_event, date) => onSelect(date)}
      onDismiss={onDismiss}
    />
  );
}
