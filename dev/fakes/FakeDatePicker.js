import { format, isValid, parseISO } from 'date-fns';
import Input from '../../components/ui/Input.js';

const DATE_FORMAT = 'yyyy-MM-dd';

/** A fake `DatePicker`: it selects a date once a whole `YYYY-MM-DD` is typed. */
export default function FakeDatePicker({ value, onSelect }) {
  function selectTypedDate(text) {
    const date = parseISO(text);
    if (text.length === DATE_FORMAT.length && isValid(date)) onSelect(date);
  }

  return <Input aria-label="Date picker" defaultValue={format(value, DATE_FORMAT)} onChangeText={selectTypedDate} />;
}
