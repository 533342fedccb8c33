import { MutationCache, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { getUserMessage } from '../hooks/errorMessages.js';
import { useSnackbar } from '../hooks/useSnackbar.js';

function createQueryClient(showSnackbar) {
  return new QueryClient({
    // Queries read SQLite: they must run offline, and every write invalidates the ones that it concerns.
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
    mutationCache: new MutationCache({
      onError: (error, _variables, _context, mutation) => {
        if (!mutation.meta?.showsOwnError) showSnackbar({ message: getUserMessage(error) });
      },
    }),
  });
}

/** Provides TanStack Query. A failed mutation shows a snackbar, unless it sets `meta: { showsOwnError: true }`. */
export default function QueryProvider({ children }) {
  const showSnackbar = useSnackbar();
  const [queryClient] = useState(() => createQueryClient(showSnackbar));

  useEffect(() => () => queryClient.clear(), [queryClient]);

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
