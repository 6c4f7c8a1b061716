import type { QueryClient } from "@tanstack/react-query";
import equal from "fast-deep-equal";
import type { Firestore } from "firebase/firestore/lite";
import type { AuditEvent, RecordEvent } from "../../domain/events";
import type { Lookup } from "../../domain/lookups/lookup";
import type { AnyRecord, Instant } from "../../domain/model";
import type { Services } from "../backend/services";
import { isAffectedByAdminChange, isAffectedByRecord } from "./affectedQueries";
import { appendToTimeline, cacheRecords, isRecord, patchLists } from "./cacheUpdates";
import { readMany, readSince } from "./firestore";
import { getField } from "./matching";
import { refreshQueries } from "./refresh";
import { watchWritesAfter, type Head } from "./writeListener";

const LATE_WRITE_WINDOW_MS = 5000;
const MAX_LATE_WRITE_COUNT = 25;

type FeedDocument = AnyRecord | AuditEvent;

interface FeedObserver {
  /** Every write from now on will be delivered. `lastWriteAt` is the time of the newest one that will not. */
  onStart: (lastWriteAt: Instant) => void;
  /** Called with the newest event that is addressed to the viewer, and then with each new one. */
  onUpdate: (event: RecordEvent) => void;
}

const isRecordEvent = (document: FeedDocument): document is RecordEvent =>
  !isRecord(document) && (document.entityType === "nfa" || document.entityType === "pr");

const getHeadTime = ({ lookup, document }: Head<FeedDocument>) =>
  document ? (getField(document, lookup.orderBy[0]) as Instant) : 0;

/** Returns the function that applies one lookup's written documents to the cache. */
function createWriteHandler(client: QueryClient, head: Head<FeedDocument>, observer: FeedObserver) {
  /** By record ID: the time of its latest event when it was last delivered. */
  const deliveredEventTimes = new Map<string, Instant>();

  // A comment leaves `updatedAt` alone.
  function hasOnlyNewComments({ id, updatedAt, latestComment }: AnyRecord) {
    const knownUntil = deliveredEventTimes.get(id) ?? getHeadTime(head);
    return updatedAt <= knownUntil && (latestComment?.at ?? 0) > knownUntil;
  }

  function handleRecords(records: AnyRecord[]) {
    const changedRecords = records.filter((record) => !hasOnlyNewComments(record));
    for (const { id, updatedAt, latestComment } of records) {
      deliveredEventTimes.set(id, Math.max(updatedAt, latestComment?.at ?? 0));
    }
    cacheRecords(client, records);
    refreshQueries(client, (key) => changedRecords.some((record) => isAffectedByRecord(key, record)));
  }

  function handleUpdates(events: RecordEvent[]) {
    for (const event of [...events].sort((a, b) => a.seq - b.seq)) {
      appendToTimeline(client, event);
      observer.onUpdate(event);
    }
  }

  return (documents: FeedDocument[]) => {
    patchLists(client, head.lookup.collection, documents);
    if (documents.every(isRecord)) handleRecords(documents);
    else if (documents.every(isRecordEvent)) handleUpdates(documents);
    else refreshQueries(client, isAffectedByAdminChange);
  };
}

/** A write gets its time before it commits, so one that was in flight when `head` was read can land behind it. */
async function deliverLateWrites(
  db: Firestore,
  head: Head<FeedDocument>,
  onWrites: (documents: FeedDocument[]) => void,
) {
  const since = getHeadTime(head) - LATE_WRITE_WINDOW_MS;
  const recentDocuments = await readSince(db, head.lookup, since, MAX_LATE_WRITE_COUNT);
  const documents = recentDocuments.filter((document) => !equal(document, head.document));
  if (documents.length > 0) onWrites(documents);
}

/**
 * Keeps the cache current with every write to the documents of `lookups`, at one read each. Resolves when the feed has
 * to be started again or `signal` aborts; rejects if Firestore cannot be reached or refuses.
 */
export async function runChangeFeed(
  { db, liveDb }: Services,
  client: QueryClient,
  lookups: Lookup<FeedDocument>[],
  observer: FeedObserver,
  signal: AbortSignal,
): Promise<void> {
  const readHead = async (lookup: Lookup<FeedDocument>) => ({ lookup, document: (await readMany(db, lookup, 1))[0] });
  const heads = await Promise.all(lookups.map(readHead));
  if (signal.aborted) return;

  const watches = heads.map((head) => {
    const handleWrites = createWriteHandler(client, head, observer);
    const watch = watchWritesAfter(liveDb, head, handleWrites);
    const timer = setTimeout(
      () => void deliverLateWrites(db, head, handleWrites).catch(watch.stop),
      LATE_WRITE_WINDOW_MS,
    );
    return { ...watch, ended: watch.ended.finally(() => clearTimeout(timer)) };
  });
  const stopWatches = () => watches.forEach(({ stop }) => stop());
  signal.addEventListener("abort", stopWatches);

  for (const { document } of heads) if (document && isRecordEvent(document)) observer.onUpdate(document);
  observer.onStart(Math.max(...heads.map(getHeadTime)));
  await Promise.race(watches.map(({ ended }) => ended)).finally(stopWatches);
}
