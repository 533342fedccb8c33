import Icon from './Icon.js';
import ListRow from './ListRow.js';

/**
 * @param {object} props - and any prop of ListRow
 * @param {string} props.label
 * @param {string} [props.description]
 * @param {boolean} props.isChecked
 * @param {(isChecked: boolean) => void} props.onChange
 */
export default function CheckboxRow({ label, description, isChecked, onChange, trailing = null, ...rowProps }) {
  return (
    <ListRow
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      accessibilityHint={description}
      title={label}
      subtitle={description}
      leading={<Icon name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'} size={28} />}
      trailing={trailing}
      onPress={() => onChange(!isChecked)}
      {...rowProps}
    />
  );
}
