import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useWorkspace } from './useSession.js';

const getQueryKey = (userId) => ['deletionRequests', userId];

/** @returns {object} a query of the user's `{ id, requestedAt, status }`; it needs a connection */
export function useDeletionRequests() {
  const { api, userId } = useWorkspace();

  return useQuery({
    queryKey: getQueryKey(userId),
    queryFn: async () => (await api.listDeletionRequests()).deletionRequests,
    networkMode: 'always',
    retry: false,
    staleTime: 0,
  });
}

/** @returns {object} a mutation that files a deletion request for the user */
export function useRequestDeletion() {
  const { api, userId } = useWorkspace();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: api.createDeletionRequest,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: getQueryKey(userId) }),
    networkMode: 'always',
  });
}
