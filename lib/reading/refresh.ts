import type { Query, QueryClient } from "@tanstack/react-query";
import type { AppQueryKey } from "./keys";

/** Resolves once the query has no fetch in flight, whatever its outcome. */
export const waitForFetch = (query: Query) => Promise.allSettled([query.promise]);

/**
 * Refetches the selected queries of the focused screen, and marks the other selected ones as stale. A fetch in flight
 * may predate the change, so one more follows it; a burst of calls shares that one.
 */
export function refreshQueries(client: QueryClient, isAffected: (key: AppQueryKey) => boolean): void {
  for (const query of client.getQueryCache().getAll()) {
    if (query.meta?.skipLiveRefresh || !isAffected(query.queryKey as AppQueryKey)) continue;
    void waitForFetch(query).then(() => {
      query.invalidate();
      if (query.isActive())
        void client.refetchQueries({ predicate: (other) => other === query }, { cancelRefetch: false });
    });
  }
}

/** Refetches the whole focused screen at once, and marks every other query as stale. */
export async function refreshAllQueries(client: QueryClient): Promise<void> {
  await client.cancelQueries();
  await client.invalidateQueries();
}
