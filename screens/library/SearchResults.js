import { useState } from 'react';
import ContentList from '../../components/ui/ContentList.js';
import EmptyState from '../../components/ui/EmptyState.js';
import QueryPlaceholder from '../../components/ui/QueryPlaceholder.js';
import PassageCard from './PassageCard.js';
import PlantCard from './plants/PlantCard.js';
import PlantSheet from './plants/PlantSheet.js';
import { useLibraryRegion } from './useLibraryRegion.js';
import { useLibrarySearch } from './useLibrarySearch.js';
import { useScrollReset } from './useScrollReset.js';

/** The passages and plants that match `text`. */
export default function SearchResults({ text }) {
  const [region] = useLibraryRegion();
  const query = useLibrarySearch(text, region);
  const [openPlantName, setOpenPlantName] = useState(null);
  const listRef = useScrollReset(text);

  function renderEntry({ item }) {
    if (item.type === 'passage') return <PassageCard passage={item} />;
    return <PlantCard plant={item.plant} region={region} onOpen={setOpenPlantName} />;
  }

  if (!query.data) return <QueryPlaceholder query={query} />;
  return (
    <>
      <ContentList
        ref={listRef}
        data={query.data}
        renderItem={renderEntry}
        getItemType={(entry) => entry.type}
        ListEmptyComponent={
          <EmptyState icon="magnify" message="Nothing matches. Try fewer words, a plant name, or a code such as F3." />
        }
      />
      {openPlantName && (
        <PlantSheet scientificName={openPlantName} region={region} onClose={() => setOpenPlantName(null)} />
      )}
    </>
  );
}
