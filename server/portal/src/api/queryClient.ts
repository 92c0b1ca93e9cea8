import { MutationCache, QueryCache, QueryClient } from "@tanstack/react-query";
import { currentUserQuery } from "../session/currentUser.ts";
import { ApiError, isTransientError } from "./client.ts";

function handleSignedOut(error: Error): void {
  if (error instanceof ApiError && error.status === 401) queryClient.setQueryData(currentUserQuery.queryKey, null);
}

export const queryClient: QueryClient = new QueryClient({
  queryCache: new QueryCache({ onError: handleSignedOut }),
  mutationCache: new MutationCache({
    onError: handleSignedOut,
    // Every write refetches the visible queries, so no page lists the query keys that it affects.
    onSuccess: () => queryClient.invalidateQueries(),
  }),
  // The default networkMode pauses requests while offline, which would hide the error.
  defaultOptions: {
    queries: {
      networkMode: "always",
      refetchOnReconnect: true,
      retry: (failureCount, error) => failureCount < 1 && isTransientError(error),
    },
    // A cached mutation holds its variables, which can include a password.
    mutations: { networkMode: "always", gcTime: 0 },
  },
});
