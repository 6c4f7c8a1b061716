import { hashKey, type InfiniteData, type QueryClient } from "@tanstack/react-query";
import * as z from "zod";
import { createJsonStore } from "./jsonStore";

// Android gives an app 6 MB in all and about 2 MB a key, and a character takes up to three bytes.
const MAX_CHARACTERS = 1_000_000;
const MAX_CHARACTERS_EACH = 400_000;
const MAX_COPIES = 120;
const PAGES_KEPT = 2;

const copySchema = z.object({
  format: z.literal(1),
  key: z.array(z.unknown()),
  loadedAt: z.number(),
  data: z.unknown(),
});
type Copy = z.output<typeof copySchema>;

const ROOT = "mohar/copy/";
const copiesOf = (userId: string) => createJsonStore(`${ROOT}${userId}/`, copySchema);

export const forgetCopies = () => createJsonStore(ROOT, copySchema).clear();

function firstPages(data: unknown) {
  const paged = data as Partial<InfiniteData<unknown>> | null;
  return paged?.pages
    ? { pages: paged.pages.slice(0, PAGES_KEPT), pageParams: paged.pageParams?.slice(0, PAGES_KEPT) }
    : data;
}

/** Keeps what the user last read on the phone, dropping the oldest when there is too much. */
export function keepCopies(client: QueryClient, userId: string) {
  const copies = copiesOf(userId);
  /** Oldest first. */
  const sizes = new Map<string, number>();
  const isOverfull = () => sizes.size > MAX_COPIES || [...sizes.values()].reduce((a, b) => a + b, 0) > MAX_CHARACTERS;

  function drop(name: string) {
    sizes.delete(name);
    void copies.remove(name);
  }

  function makeRoom(name: string, copy: Copy): boolean {
    const size = JSON.stringify(copy).length;
    sizes.delete(name);
    if (size > MAX_CHARACTERS_EACH) drop(name);
    else sizes.set(name, size);
    for (const oldest of sizes.keys()) if (isOverfull()) drop(oldest);
    return sizes.has(name);
  }

  async function restore() {
    for (const copy of (await copies.all()).sort((a, b) => a.loadedAt - b.loadedAt)) {
      makeRoom(hashKey(copy.key), copy);
      client.setQueryData(copy.key, copy.data, { updatedAt: copy.loadedAt });
    }
  }

  const follow = () =>
    client.getQueryCache().subscribe((event) => {
      if (event.type !== "updated" || event.action.type !== "success") return;
      const { queryHash, state } = event.query;
      const key = event.query.queryKey as unknown[];
      const copy: Copy = { format: 1, key, loadedAt: state.dataUpdatedAt, data: firstPages(state.data) };
      if (makeRoom(queryHash, copy)) copies.put(queryHash, copy).catch(() => drop(queryHash));
    });

  return { restore, follow };
}
