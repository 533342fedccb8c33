import { useMutation } from '@tanstack/react-query';
import { readSavedStatuses, saveStatus } from '../../db/savedStatuses.js';
import { useRecordStore } from '../../hooks/useRecords.js';
import { useStoreQuery } from '../../hooks/useStoreQuery.js';

/**
 * @param {object} [statusList] - of a plant table field
 * @returns {{savedStatuses: Map<string, string>, rememberStatus: (choice: {species: string, status: string}) => void}}
 */
export function useSavedStatuses(statusList) {
  const recordStore = useRecordStore();
  const { data, refetch } = useStoreQuery({
    key: ['savedStatuses', statusList?.id],
    topics: [],
    read: (store) => readSavedStatuses(store, statusList),
  });
  const { mutate: rememberStatus } = useMutation({
    mutationFn: (choice) => recordStore.runTransaction((store) => saveStatus(store, statusList, choice)),
    onSuccess: () => refetch(),
  });

  return { savedStatuses: data ?? new Map(), rememberStatus };
}
