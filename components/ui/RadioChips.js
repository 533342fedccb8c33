import Chip from './Chip.js';
import FilledChipRow from './FilledChipRow.js';

/**
 * One choice among a few, all visible. The chips fill the row and wrap when they must.
 *
 * @param {object} props
 * @param {string} props.label - names the group for screen readers
 * @param {Array<{value: *, label: string}>} props.options
 * @param {*} props.value
 * @param {(value: *) => void} props.onChange - also called for a press on the selected option
 */
export default function RadioChips({ label, options, value, onChange, disabled }) {
  return (
    <FilledChipRow role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          disabled={disabled}
          onPress={() => onChange(option.value)}
          fillsRow
        />
      ))}
    </FilledChipRow>
  );
}
