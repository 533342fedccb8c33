import DateTimePicker from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import DatePicker from '../DatePicker.js';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

function renderPicker(props) {
  render(<DatePicker value={new Date(2026, 4, 4)} isDark={false} {...props} />);
  return DateTimePicker.mock.lastCall[0];
}

it('passes on the selected date', () => {
  const onSelect = jest.fn();
  const selectedDate = new Date(2026, 4, 5);

  renderPicker({ onSelect }).onValueChange({ nativeEvent: {} }, selectedDate);

  expect(onSelect).toHaveBeenCalledWith(selectedDate);
});

it("follows the app's dark theme", () => {
  expect(renderPicker({ isDark: true })).toMatchObject({ mode: 'date', themeVariant: 'dark' });
});
