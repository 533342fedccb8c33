import { listCheckedItems } from '@sedgeline/domain/forms/fields.js';
import { memo } from 'react';
import AppText from '../../../components/ui/AppText.js';
import RowGroup from '../../../components/ui/RowGroup.js';
import SectionHeading from '../../../components/ui/SectionHeading.js';
import FieldAnchor from '../FieldAnchor.js';
import { useFormState } from '../formState.js';
import CheckboxField from './CheckboxField.js';
import FieldStack from './FieldStack.js';

const ChecklistItem = memo(function ChecklistItem({ item, suggestion }) {
  return (
    <FieldAnchor fieldId={item.id}>
      <CheckboxField field={item} suggestion={suggestion} />
    </FieldAnchor>
  );
});

function CheckedCount({ items }) {
  const checkedCount = useFormState(({ answers }) => listCheckedItems(items, answers).length);
  if (checkedCount === 0) return null;
  return (
    <AppText variant="smallNumber" color="secondary">
      {checkedCount} checked
    </AppText>
  );
}

function selectSuggestions(field, { answers, results }) {
  const suggestions = field.listSuggestions?.(answers, results) ?? [];
  return Object.fromEntries(
    suggestions.map(({ id, reason, condition }) => [id, condition ? `${reason} ${condition}` : reason]),
  );
}

/** Field type `checklist`: a titled card of check boxes, each stored as its own answer. */
export default function ChecklistField({ field }) {
  const suggestions = useFormState((state) => selectSuggestions(field, state));

  return (
    <FieldStack>
      <SectionHeading trailing={<CheckedCount items={field.items} />}>
        {field.hint ? `${field.label} · ${field.hint}` : field.label}
      </SectionHeading>
      <RowGroup>
        {field.items.map((item) => (
          <ChecklistItem key={item.id} item={item} suggestion={suggestions[item.id]} />
        ))}
      </RowGroup>
    </FieldStack>
  );
}
