import RadioChips from '../../../components/ui/RadioChips.js';

const YES_NO_OPTIONS = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
];

/** RadioChips for a boolean `value`. A second tap on the chosen answer calls `onChange(null)`. */
export default function YesNoChips({ value, onChange, ...chipsProps }) {
  const toggleChoice = (choice) => onChange(choice === value ? null : choice);
  return <RadioChips options={YES_NO_OPTIONS} value={value} onChange={toggleChoice} {...chipsProps} />;
}
