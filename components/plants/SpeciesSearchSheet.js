import { useState } from 'react';
import ModalSheet from '../ui/ModalSheet.js';
import SearchField from '../ui/SearchField.js';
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
 * @param {object} props.scope - see useSearchScope
 * @param {import('react').ReactNode} [props.header] - above the search field
 * @param {boolean} [props.isPaused] - another sheet is on top; the search field is reset, and focused again after it
 * @param {(identity: object, query: string) => void} props.onSelect
 */
export default function SpeciesSearchSheet({ scope, header, autoFocus, isPaused = false, onSelect, ...sheetProps }) {
  const [query, setQuery] = useState('');

  function selectPlant(identity) {
    onSelect(identity, query);
    setQuery('');
  }

  return (
    <ModalSheet
      isFullHeight
      toolbar={
        <>
          {header}
          <SpeciesSearchField key={String(isPaused)} onSearch={setQuery} autoFocus={autoFocus && !isPaused} />
        </>
      }
      {...sheetProps}
    >
      <SpeciesResults scope={scope} query={query} onSelect={selectPlant} />
    </ModalSheet>
  );
}
