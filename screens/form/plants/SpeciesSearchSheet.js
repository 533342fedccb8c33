import { useState } from 'react';
import ModalSheet from '../../../components/ui/ModalSheet.js';
import SearchField from '../../../components/ui/SearchField.js';
import SpeciesResults from './SpeciesResults.js';

const MAX_NAME_LENGTH = 100;

// The text is kept here, inside the sheet's Portal, which state from outside reaches one render late.
function SpeciesSearchField({ onSearch, autoFocus }) {
  const [text, setText] = useState('');

  function changeText(newText) {
    setText(newText);
    onSearch(newText);
  }

  return (
    <SearchField
      label="Search species"
      value={text}
      onChangeText={changeText}
      maxLength={MAX_NAME_LENGTH}
      autoFocus={autoFocus}
    />
  );
}

/**
 * @param {object} props - and `title`, `footer` and `onClose` of ModalSheet
 * @param {import('react').ReactNode} [props.header] - above the search field
 * @param {(identity: object, query: string) => void} props.onSelect
 */
export default function SpeciesSearchSheet({ field, stratumId, header, autoFocus, onSelect, ...sheetProps }) {
  const [query, setQuery] = useState('');

  return (
    <ModalSheet
      isFullHeight
      toolbar={
        <>
          {header}
          <SpeciesSearchField onSearch={setQuery} autoFocus={autoFocus} />
        </>
      }
      {...sheetProps}
    >
      <SpeciesResults
        field={field}
        stratumId={stratumId}
        query={query}
        onSelect={(identity) => onSelect(identity, query)}
      />
    </ModalSheet>
  );
}
