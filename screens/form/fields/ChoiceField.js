import { useState } from 'react';
import { View } from 'react-native';
import OptionSheet from '../../../components/ui/OptionSheet.js';
import PickerButton from '../../../components/ui/PickerButton.js';
import RadioChips from '../../../components/ui/RadioChips.js';
import RadioRow from '../../../components/ui/RadioRow.js';
import FieldLabel from './FieldLabel.js';
import FieldStack from './FieldStack.js';
import SuggestionChips from './SuggestionChips.js';
import { useAnswerField } from './useAnswerField.js';

const MAX_INLINE_OPTION_COUNT = 8;

function InlineOptions({ field }) {
  const { value, setValue, isReadOnly } = useAnswerField(field.id);
  const toggleOption = (choice) => setValue(choice === value ? null : choice);

  if (!field.options.some((option) => option.description)) {
    return (
      <RadioChips
        label={field.label}
        options={field.options}
        value={value}
        disabled={isReadOnly}
        onChange={toggleOption}
      />
    );
  }
  return (
    <View role="radiogroup" aria-label={field.label}>
      {field.options.map((option) => (
        <RadioRow
          key={String(option.value)}
          label={option.label}
          description={option.description}
          isSelected={option.value === value}
          disabled={isReadOnly}
          onPress={() => toggleOption(option.value)}
        />
      ))}
    </View>
  );
}

function SheetOptions({ field }) {
  const { value, setValue, isReadOnly, hasError } = useAnswerField(field.id);
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PickerButton
        label={field.label}
        valueText={field.options.find((option) => option.value === value)?.label}
        hasError={hasError}
        disabled={isReadOnly}
        onPress={() => setIsOpen(true)}
      />
      <SuggestionChips field={field} />
      {isOpen && (
        <OptionSheet
          title={field.label}
          options={field.options}
          value={value}
          onChange={setValue}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** Field type `choice`: chips, rows when the options have descriptions, or a sheet when there are many. */
export default function ChoiceField({ field }) {
  return (
    <FieldStack>
      <FieldLabel field={field} />
      {field.options.length > MAX_INLINE_OPTION_COUNT ? (
        <SheetOptions field={field} />
      ) : (
        <InlineOptions field={field} />
      )}
    </FieldStack>
  );
}
