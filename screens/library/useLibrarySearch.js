import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { once } from 'es-toolkit';
import { PDF_DOCUMENTS } from '../../reference/library/documents.js';

const loadSearch = once(async () => {
  const { createLibrarySearch } = await import('../../reference/library/librarySearch.js');
  return createLibrarySearch(PDF_DOCUMENTS);
});

/**
 * @param {string} text
 * @param {string} region - whose plant ratings to show
 * @returns {object} a query of the matching passages and plants; it keeps the last results while the next load
 */
export function useLibrarySearch(text, region) {
  return useQuery({
    queryKey: ['librarySearch', text, region],
    queryFn: async () => {
      const searchLibrary = await loadSearch();
      return searchLibrary(text, { region });
    },
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}
