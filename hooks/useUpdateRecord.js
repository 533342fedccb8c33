import { useMutation } from '@tanstack/react-query';
import { useRecordStore } from './useRecords.js';

/**
 * @param {string} entity
 * @param {string} id
 * @returns {object} a TanStack mutation that takes a change set
 */
export function useUpdateRecord(entity, id) {
  const store = useRecordStore();
  return useMutation({ mutationFn: (changes) => store.updateRecord(entity, id, changes) });
}
