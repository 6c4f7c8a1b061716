import type { QueryClient } from "@tanstack/react-query";

/** Reads the screen in front again. A read under way is dropped first, since it may predate the change. */
export async function refresh(client: QueryClient): Promise<void> {
  await client.cancelQueries();
  await client.invalidateQueries();
}
