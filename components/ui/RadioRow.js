import Icon from './Icon.js';
import ListRow from './ListRow.js';

/**
 * @param {object} props - and any prop of ListRow, such as `onPress`
 * @param {string} props.label
 * @param {string} [props.description]
 * @param {boolean} props.isSelected
 */
export default function RadioRow({ label, description, isSelected, trailing = null, ...rowProps }) {
  return (
    <ListRow
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      accessibilityHint={description}
      title={label}
      subtitle={description}
      leading={<Icon name={isSelected ? 'radiobox-marked' : 'radiobox-blank'} size={26} />}
      trailing={trailing}
      {...rowProps}
    />
  );
}
