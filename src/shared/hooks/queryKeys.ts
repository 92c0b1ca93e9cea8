import type { QueryClient, QueryKey } from "@tanstack/react-query";
import type { DataChange } from "../domain/dataChange";

/** Key prefixes. Everything under "local" reads SQLite, and everything under "remote" can call the server. */
export const QUERY_KEYS = {
  local: ["local"],
  pairing: ["local", "pairing"],
  session: ["local", "session"],
  history: ["local", "history"],
  remote: ["remote"],
} as const;

function getAffectedKeys(change: DataChange): QueryKey[] {
  return change.kind === "pairing"
    ? [QUERY_KEYS.local]
    : [[...QUERY_KEYS.session, change.sessionId], QUERY_KEYS.history];
}

export async function invalidateChangedQueries(queryClient: QueryClient, change: DataChange): Promise<void> {
  await Promise.all(
    getAffectedKeys(change).map(async (queryKey) => {
      // Invalidation alone would keep a query's first fetch, which may have read the rows before the write.
      await queryClient.cancelQueries({ queryKey });
      await queryClient.invalidateQueries({ queryKey });
    }),
  );
}
