import type { ConsoleSession } from '@ems/protocol';
import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { isRefusal } from './request';

/** `endedBecause` is the server's reason, where the user did not sign out by choice. */
export interface SessionState {
  session?: ConsoleSession;
  endedBecause?: string;
}

export const sessionKey = ['session'];

/** Shows sign-in in place of the current page, and forgets all that the session loaded. */
export function endSession(endedBecause?: string): void {
  queryClient.setQueryData<SessionState>(sessionKey, { endedBecause });
  queryClient.removeQueries({ predicate: (query) => query.queryKey[0] !== sessionKey[0] });
  queryClient.getMutationCache().clear();
}

function onError(error: Error): void {
  const isSignedIn = queryClient.getQueryData<SessionState>(sessionKey)?.session !== undefined;
  if (isSignedIn && isRefusal(error, 401)) endSession(error.message);
}

export const queryClient = new QueryClient({
  queryCache: new QueryCache({ onError }),
  mutationCache: new MutationCache({ onError }),
  defaultOptions: {
    // Reads and searches are audited, so none is repeated unless the user asks.
    queries: { retry: false, refetchOnWindowFocus: false, networkMode: 'always' },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});
