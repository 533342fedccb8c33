import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useServices } from './useServices.js';

/**
 * Reads and writes a setting that belongs to this phone, whoever is signed in.
 *
 * @param {string} key
 * @param {string} defaultValue - returned until a value is stored
 * @returns {[string, (value: string) => void]}
 */
export function useSetting(key, defaultValue) {
  const { settingsStore } = useServices();
  const queryClient = useQueryClient();
  const queryKey = ['setting', key];

  const { data } = useQuery({ queryKey, queryFn: () => settingsStore.getItem(key) });
  const { mutate } = useMutation({
    mutationFn: (value) => settingsStore.setItem(key, value),
    onSuccess: (_result, value) => queryClient.setQueryData(queryKey, value),
  });

  return [data ?? defaultValue, mutate];
}
