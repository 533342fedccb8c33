import { useState } from 'react';
import Screen from '../../components/ui/Screen.js';
import DocumentList from './DocumentList.js';
import SearchBar from './SearchBar.js';
import SearchResults from './SearchResults.js';

/** The bundled documents by category, and the search over them. */
export default function LibraryScreen() {
  const [text, setText] = useState('');

  return (
    <Screen title="Reference library" isRoot>
      <SearchBar label="Search guides and plants" value={text} onChangeText={setText} />
      {text.trim() === '' ? <DocumentList /> : <SearchResults text={text} />}
    </Screen>
  );
}
