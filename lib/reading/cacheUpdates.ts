import {
  replaceEqualDeep,
  type InfiniteData,
  type Query,
  type QueryClient,
  type QueryKey,
} from "@tanstack/react-query";
import type { RecordEvent } from "../../domain/events";
import type { AnyRecord } from "../../domain/model";
import { recordCollections, type Collection } from "../../domain/stored";
import { updateItemHistory, type ItemHistory } from "./itemHistory";
import { keys, type AppQueryKey } from "./keys";
import type { Listed, ListPage } from "./paging";
import { isOlderCopy, patchPages } from "./patching";
import { waitForFetch } from "./refresh";

export const isRecord = (document: object): document is AnyRecord => "kind" in document && "lastSeq" in document;

/** Caches each record under its own key, so that its screen opens without a read. */
export function cacheRecords(client: QueryClient, records: AnyRecord[], loadedAt?: number): void {
  for (const record of records) {
    client.setQueryData<AnyRecord | null>(
      keys.document(recordCollections[record.kind], record.id),
      (cached) => (isOlderCopy(record, cached) ? undefined : record),
      { updatedAt: loadedAt },
    );
  }
}

/** The result of `read`, unless a newer copy is cached under `key` while it is in flight. */
export async function readNewestCopy<T extends Listed>(
  client: QueryClient,
  key: QueryKey,
  read: () => Promise<T | null>,
) {
  const initialCopy = client.getQueryData<T | null>(key);
  const document = await read();
  const cachedCopy = client.getQueryData<T | null>(key);
  return document && cachedCopy && cachedCopy !== initialCopy && isOlderCopy(document, cachedCopy)
    ? cachedCopy
    : document;
}

/** Adds `event` to its record's timeline, if it is the first or follows one that is cached. */
export function appendToTimeline(client: QueryClient, event: RecordEvent): void {
  client.setQueryData<RecordEvent[]>(keys.timeline(event.entityType, event.entityId), (events = []) =>
    event.seq === (events.at(-1)?.seq ?? 0) + 1 ? [...events, event] : undefined,
  );
}

function getPatchedData(key: AppQueryKey, data: unknown, collection: Collection, document: Listed): unknown {
  if (data === undefined) return data;
  if (key[0] === "itemHistory" && isRecord(document) && document.kind === "pr") {
    return updateItemHistory(data as ItemHistory, document);
  }
  if (key[0] !== "list" && key[0] !== "documents") return data;
  const lookups = [...key[1]].filter((lookup) => lookup.collection === collection);
  if (key[0] === "documents") {
    return patchPages([{ rows: data as Listed[], next: null }], lookups, Infinity, document)[0]?.rows;
  }
  const list = data as InfiniteData<ListPage<Listed>>;
  return { ...list, pages: patchPages(list.pages, lookups, key[2], document) };
}

/** Applies written `documents` to every cached list, on screen or not, without a read. */
export function patchLists(client: QueryClient, collection: Collection, documents: Listed[]): void {
  // A command's result can arrive before the change feed's copy of an earlier write.
  const currentDocuments = documents.filter(
    (document) => !isOlderCopy(document, client.getQueryData<Listed | null>(keys.document(collection, document.id))),
  );

  function patchQuery(query: Query) {
    const patched = currentDocuments.reduce(
      (data, document) => getPatchedData(query.queryKey as AppQueryKey, data, collection, document),
      query.state.data,
    );
    const data = replaceEqualDeep(query.state.data, patched);
    // `setQueryData` would also mark a stale or failed query as freshly loaded.
    if (data !== query.state.data) query.setState({ data });
  }

  for (const query of client.getQueryCache().getAll()) {
    patchQuery(query);
    // The result of a fetch in flight may predate `documents`.
    if (query.state.fetchStatus !== "idle") void waitForFetch(query).then(() => patchQuery(query));
  }
}
