import Chip from '../../../components/ui/Chip.js';
import FilledChipRow from '../../../components/ui/FilledChipRow.js';
import FieldLabel from './FieldLabel.js';
import FieldStack from './FieldStack.js';
import { useAnswerField } from './useAnswerField.js';

function ItemChip({ item }) {
  const { value, setValue, isReadOnly } = useAnswerField(item.id);
  const isChecked = value === true;

  return (
    <Chip
      role="checkbox"
      label={item.shortLabel ?? item.label}
      aria-label={item.label}
      isSelected={isChecked}
      disabled={isReadOnly}
      onPress={() => setValue(isChecked ? null : true)}
      fillsRow
    />
  );
}

/** Field type `chipList`: a few short check boxes in a row, each stored as its own answer. */
export default function ChipListField({ field }) {
  return (
    <FieldStack>
      <FieldLabel field={field} />
      <FilledChipRow>
        {field.items.map((item) => (
          <ItemChip key={item.id} item={item} />
        ))}
      </FilledChipRow>
    </FieldStack>
  );
}
