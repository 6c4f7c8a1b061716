import type { QueryClient, QueryFilters } from "@tanstack/react-query";

/** Refetches the focused screen's queries. A fetch in flight is cancelled first, since it may predate the change. */
export async function refresh(client: QueryClient, filters?: QueryFilters): Promise<void> {
  await client.cancelQueries(filters);
  await client.invalidateQueries(filters);
}
