import { hashKey, type InfiniteData, type Query, type QueryClient } from "@tanstack/react-query";
import * as z from "zod";
import { cacheRecords, isRecord } from "../reading/cacheUpdates";
import type { ListPage } from "../reading/paging";
import { createJsonStore } from "./jsonStore";

const COPY_FORMAT = 2;
const SAVED_PAGE_COUNT = 2;

// Android gives an app 6 MB in all and about 2 MB a key, and a character takes up to three bytes.
const PINNED_LIMITS = { maxCount: 60, maxLength: 300_000 };
const UNPINNED_LIMITS = { maxCount: 120, maxLength: 700_000 };

const copySchema = z.object({
  format: z.literal(COPY_FORMAT),
  key: z.array(z.unknown()),
  /** Orders the copies by when they were saved. `loadedAt` cannot, since it is the phone's time. */
  sequence: z.number(),
  isPinned: z.boolean(),
  loadedAt: z.number(),
  data: z.unknown(),
});
type Copy = z.output<typeof copySchema>;

const ROOT = "mohar/copy/";

export const clearCopies = () => createJsonStore(ROOT, copySchema).clear();

const isPaged = (data: unknown): data is InfiniteData<ListPage<object>> =>
  typeof data === "object" && data !== null && "pages" in data;

const truncatePages = (data: unknown) =>
  isPaged(data)
    ? { pages: data.pages.slice(0, SAVED_PAGE_COUNT), pageParams: data.pageParams.slice(0, SAVED_PAGE_COUNT) }
    : data;

/** Tracks the lengths of saved copies by name, and evicts the least recently saved past either limit. */
function createPool({ maxCount, maxLength }: typeof PINNED_LIMITS, onEvict: (name: string) => void) {
  const lengths = new Map<string, number>();
  const isOverfull = () => lengths.size > maxCount || [...lengths.values()].reduce((a, b) => a + b, 0) > maxLength;

  function evict(name: string) {
    lengths.delete(name);
    onEvict(name);
  }

  function add(name: string, length: number) {
    // Such a copy would evict most of the others.
    if (length > maxLength / 2) return evict(name);
    lengths.delete(name);
    lengths.set(name, length);
    for (const oldestName of lengths.keys()) if (isOverfull()) evict(oldestName);
  }

  return { add, evict, has: (name: string) => lengths.has(name), release: (name: string) => lengths.delete(name) };
}

/** Keeps the results that the user's screens have shown on the phone, for offline use and for the next launch. */
export function createCopyStore(client: QueryClient, userId: string) {
  const store = createJsonStore(`${ROOT}${userId}/`, copySchema);
  const pinned = createPool(PINNED_LIMITS, (name) => void store.remove(name));
  const unpinned = createPool(UNPINNED_LIMITS, (name) => void store.remove(name));
  let lastSequence = 0;

  function addToPool(name: string, copy: Copy) {
    const pool = copy.isPinned ? pinned : unpinned;
    if (copy.isPinned) unpinned.release(name);
    pool.add(name, JSON.stringify(copy).length);
    lastSequence = copy.sequence;
    return pool;
  }

  function saveQuery({ queryHash: name, queryKey, meta, state }: Query) {
    const copy: Copy = {
      format: COPY_FORMAT,
      key: [...queryKey],
      sequence: lastSequence + 1,
      isPinned: meta?.isPinned === true || pinned.has(name),
      loadedAt: state.dataUpdatedAt,
      data: truncatePages(state.data),
    };
    const pool = addToPool(name, copy);
    if (pool.has(name)) store.put(name, copy).catch(() => pool.evict(name));
  }

  /** Puts the saved copies in the cache, as stale. */
  async function restore() {
    const copies = (await store.all()).sort((a, b) => a.sequence - b.sequence);
    // Whatever is stored then is unreadable, as the copies of an older format are.
    if (copies.length === 0) return clearCopies();

    for (const copy of copies) {
      addToPool(hashKey(copy.key), copy);
      client.setQueryData(copy.key, copy.data, { updatedAt: copy.loadedAt });
    }
    for (const { data, loadedAt } of copies) {
      if (isPaged(data)) cacheRecords(client, data.pages.flatMap(({ rows }) => rows).filter(isRecord), loadedAt);
    }
  }

  /** Saves results as they change, until the returned function is called. */
  const startSaving = () =>
    client.getQueryCache().subscribe((event) => {
      const query = event.query as Query;
      if (query.state.data === undefined || query.meta?.isTransient) return;
      const isSaved = pinned.has(query.queryHash) || unpinned.has(query.queryHash);
      const hasNewData = event.type === "updated" && ["success", "setState"].includes(event.action.type);
      // The cache also holds records that no screen has shown: a list's rows, and whatever the change feed delivers.
      const isInUse = query.getObserversCount() > 0 || query.meta?.isPinned === true;
      if (isSaved ? hasNewData : isInUse && (hasNewData || event.type === "observerAdded")) saveQuery(query);
    });

  return { restore: () => restore().finally(() => client.invalidateQueries()), startSaving };
}
