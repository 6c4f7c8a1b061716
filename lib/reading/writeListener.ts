import * as sdk from "firebase/firestore";
import type { Lookup } from "../../domain/lookups/lookup";
import { fromStoredWithWriteTime } from "../../domain/stored";
import { WITH_METADATA } from "./documentListener";
import { withTimeout } from "./firestore";
import { getCursor, type Listed } from "./paging";
import { createQueryBuilder, toCursorValues } from "./queryBuilder";

// A listener keeps its results in memory, and reads them all again after a long disconnection. So one that holds a few
// documents is replaced by one that starts after them.
const REPLACEMENT_DOCUMENT_COUNT = 3;
const REPLACEMENT_DELAY_MS = 1000;
const MAX_WATCHED_DOCUMENTS = 200;

// A write gets its time before it waits for locks, so it can commit behind a cursor, until its callable times out.
const LATE_WRITE_CHECK_DELAYS_MS = [5000, 60_000];

const toQuery = createQueryBuilder(sdk);

/** A lookup that sorts by a time, newest first, and its first document if it has any. */
export interface Head<T> {
  lookup: Lookup<T>;
  document: T | undefined;
}

/**
 * Reports each write to a document that is newer than `head`. `ended` resolves on `stop`, and whenever a write can have
 * been missed: on a lost connection, at `MAX_WATCHED_DOCUMENTS`, and on a late write. It rejects if a read fails.
 */
export function watchWritesAfter<T extends Listed>(
  liveDb: sdk.Firestore,
  head: Head<T>,
  onWrites: (documents: T[]) => void,
) {
  const { lookup } = head;
  const toDocument = (snapshot: sdk.QueryDocumentSnapshot) => fromStoredWithWriteTime<T>(snapshot.data());

  let stop = () => {};
  const ended = new Promise<void>((resolve, reject) => {
    const unsubscribers: sdk.Unsubscribe[] = [];
    const timers: ReturnType<typeof setTimeout>[] = [];
    /** By document ID: how many of its writes were reported. */
    const writeCounts = new Map<string, number>();

    /** Compares the size of a replaced listener's range with the documents that are known to be still in it. */
    function scheduleLateWriteChecks({ query: range, docs }: sdk.QuerySnapshot) {
      const initialCounts = docs.map(({ id }) => writeCounts.get(id));
      async function checkRange() {
        const expectedCount = docs.filter(({ id }, index) => writeCounts.get(id) === initialCounts[index]).length;
        const result = await withTimeout(sdk.getCountFromServer(sdk.query(range, sdk.startAt(docs[0]))));
        if (result.data().count > expectedCount) resolve();
      }
      timers.push(
        ...LATE_WRITE_CHECK_DELAYS_MS.map((delayMs) => setTimeout(() => void checkRange().catch(reject), delayMs)),
      );
    }

    function listenAfter(newestKnown: T | undefined) {
      let latestSnapshot: sdk.QuerySnapshot | undefined;
      let isReplacementScheduled = false;

      function replaceListener() {
        if (!latestSnapshot) return;
        const [newest] = latestSnapshot.docs;
        listenAfter(newest ? toDocument(newest) : newestKnown);
        if (!latestSnapshot.empty) scheduleLateWriteChecks(latestSnapshot);
      }

      function handleSnapshot(snapshot: sdk.QuerySnapshot) {
        if (snapshot.metadata.fromCache) {
          // Before the server's first answer, a local snapshot only means that other reads are in flight.
          if (latestSnapshot) resolve();
          return;
        }
        const changes = snapshot.docChanges().filter(({ type }) => type !== "removed");
        const written = latestSnapshot ? changes.map((change) => change.doc) : snapshot.docs;
        for (const { id } of written) writeCounts.set(id, (writeCounts.get(id) ?? 0) + 1);
        if (written.length > 0) onWrites(written.map(toDocument));

        // The previous listener ends only now, so that there is no time without one.
        if (!latestSnapshot && unsubscribers.length > 1) unsubscribers.shift()?.();
        latestSnapshot = snapshot;

        if (snapshot.size === MAX_WATCHED_DOCUMENTS) return resolve();
        if (isReplacementScheduled || snapshot.size < REPLACEMENT_DOCUMENT_COUNT) return;
        isReplacementScheduled = true;
        timers.push(setTimeout(replaceListener, REPLACEMENT_DELAY_MS));
      }

      const cursor = newestKnown && getCursor(newestKnown, lookup.orderBy);
      const range = sdk.query(
        toQuery(liveDb, lookup),
        ...(cursor ? [sdk.endBefore(...toCursorValues(lookup, cursor))] : []),
        sdk.limit(MAX_WATCHED_DOCUMENTS),
      );
      unsubscribers.push(sdk.onSnapshot(range, WITH_METADATA, handleSnapshot, reject));
    }

    listenAfter(head.document);
    stop = () => {
      timers.forEach(clearTimeout);
      for (const unsubscribe of unsubscribers.splice(0)) unsubscribe();
      resolve();
    };
  });
  return { ended, stop };
}
