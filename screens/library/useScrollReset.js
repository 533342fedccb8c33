import { useEffect, useRef } from 'react';

/**
 * @param {string} searchText
 * @returns {object} a ref for the list of results, which returns to its best result whenever `searchText` changes
 */
export function useScrollReset(searchText) {
  const listRef = useRef(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [searchText]);
  return listRef;
}
