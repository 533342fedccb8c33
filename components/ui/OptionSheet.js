import { useState } from 'react';
import { View } from 'react-native';
import AppText from './AppText.js';
import { filterOptions } from './filterOptions.js';
import ModalSheet from './ModalSheet.js';
import RadioRow from './RadioRow.js';
import SearchField from './SearchField.js';

const MIN_SEARCHABLE_OPTION_COUNT = 15;

/**
 * A sheet of options that closes on the first choice. A long list gets a search field.
 *
 * @param {object} props
 * @param {Array<{value: *, label: string, description?: string}>} props.options
 * @param {*} props.value
 * @param {(value: *) => void} props.onChange
 */
export default function OptionSheet({ title, options, value, onChange, onClose }) {
  const [query, setQuery] = useState('');
  const isSearchable = options.length >= MIN_SEARCHABLE_OPTION_COUNT;
  const matchingOptions = filterOptions(options, query);

  function selectOption(option) {
    onClose();
    onChange(option.value);
  }

  return (
    <ModalSheet
      title={title}
      onClose={onClose}
      isFullHeight={isSearchable}
      toolbar={isSearchable && <SearchField label="Search" value={query} onChangeText={setQuery} />}
    >
      <View role="radiogroup">
        {matchingOptions.map((option) => (
          <RadioRow
            key={String(option.value)}
            label={option.label}
            description={option.description}
            isSelected={option.value === value}
            onPress={() => selectOption(option)}
          />
        ))}
      </View>
      {matchingOptions.length === 0 && <AppText color="textSecondary">Nothing matches. Try fewer letters.</AppText>}
    </ModalSheet>
  );
}
