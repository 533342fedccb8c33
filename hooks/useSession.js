import { useQueryClient } from '@tanstack/react-query';
import { pick } from 'es-toolkit';
import { createContext, use, useEffect, useLayoutEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { startAutomaticSync } from '../sync/automaticSync.js';
import { createClient } from '../sync/client.js';
import { useServices } from './useServices.js';

const SESSION_KEYS = ['status', 'user', 'signedOutReason', 'isOnline'];

const ClientContext = createContext(null);

function invalidateTopics(queryClient, changedTopics) {
  const predicate = (query) => Boolean(query.meta?.topics?.some((topic) => changedTopics.has(topic)));
  queryClient.invalidateQueries({ predicate });
}

/** Runs the phone's data layer, and refreshes the queries that each committed transaction concerns. */
export function SessionProvider({ children }) {
  const services = useServices();
  const queryClient = useQueryClient();
  const [client] = useState(() => createClient(services));
  const workspace = useStore(client.state, (state) => state.workspace);

  useEffect(() => {
    const stopAutomaticSync = startAutomaticSync(client);
    client.start();
    return () => {
      stopAutomaticSync();
      client.stop();
    };
  }, [client]);

  // A layout effect subscribes before any screen's query starts, so that no commit falls between the two.
  useLayoutEffect(
    () => workspace?.subscribeToChanges((changedTopics) => invalidateTopics(queryClient, changedTopics)),
    [workspace, queryClient],
  );

  return <ClientContext value={client}>{children}</ClientContext>;
}

/** @returns {object|null} the workspace of the user who signed in last (see sync/workspace.js) */
export function useWorkspace() {
  return useStore(use(ClientContext).state, (state) => state.workspace);
}

/**
 * The functions reject with an error that has a `userMessage`.
 *
 * @returns {object} `status` (`loading`, `signedOut` or `signedIn`), `user`, `signedOutReason` (text for the user, or
 *   null), `isOnline`, `signIn({ email, password })`, `signOut()` and `changePassword({ currentPassword, newPassword })`
 */
export function useSession() {
  const { state, signIn, signOut } = use(ClientContext);
  const selectSession = useShallow((clientState) => pick(clientState, SESSION_KEYS));
  const session = useStore(state, selectSession);
  const workspace = useWorkspace();
  return { ...session, signIn, signOut, changePassword: workspace?.api.changePassword };
}
