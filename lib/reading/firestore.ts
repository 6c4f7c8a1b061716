import { FirebaseError } from "firebase/app";
import {
  and,
  collection,
  doc,
  documentId,
  endBefore,
  getAggregateFromServer,
  getCountFromServer,
  getDocFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  or,
  orderBy,
  query,
  startAfter,
  sum,
  where,
  type DocumentSnapshot,
  type Firestore,
  type QuerySnapshot,
  type Timestamp,
  type Unsubscribe,
} from "firebase/firestore";
import pTimeout from "p-timeout";
import type { Condition, Lookup } from "../../domain/lookups/lookup";
import type { Instant } from "../../domain/model";
import { fromStored, toStoredValue, type Collection, type Documents } from "../../domain/stored";
import type { Cursor } from "./paging";

type DocumentPath<C extends Collection> = readonly [collection: C, id: string];

// Without a server, Firestore's plain reads and listeners answer from an empty cache as if nothing existed.
// So reads insist on the server, and listeners pass on only what it has confirmed.
const WITH_METADATA = { includeMetadataChanges: true };

// A listener keeps its results in memory, and reads them all again after a long disconnection. So one
// that holds a few documents is replaced by one that starts after them.
const REPLACEMENT_DOCUMENT_COUNT = 3;
const MAX_WATCHED_DOCUMENTS = 200;
// A write's time is when Firestore received it. This lets a write with an earlier time than the new cursor commit.
const REPLACEMENT_DELAY_MS = 2000;

const withTimeout = <T>(read: Promise<T>) => pTimeout(read, { milliseconds: 12_000 });

const toFilter = ([field, op, value]: Condition) => where(field, op, toStoredValue(field, value));

function toQuery(db: Firestore, lookup: Lookup<unknown>) {
  const [field, direction] = lookup.orderBy;
  const filter = or(...lookup.anyOf.map((branch) => and(...branch.map(toFilter))));
  return query(collection(db, lookup.collection), filter, orderBy(field, direction), orderBy(documentId(), direction));
}

const getContents = <T>(snapshot: DocumentSnapshot) => (snapshot.exists() ? fromStored<T>(snapshot.data()) : null);

export const isPermissionDenied = (error: unknown) =>
  error instanceof FirebaseError && error.code === "permission-denied";

/** Null for a missing or a forbidden document: the rules cannot tell them apart. */
export async function readOne<C extends Collection>(
  db: Firestore,
  path: DocumentPath<C>,
): Promise<Documents[C] | null> {
  try {
    return getContents(await withTimeout(getDocFromServer(doc(db, ...path))));
  } catch (error) {
    if (isPermissionDenied(error)) return null;
    throw error;
  }
}

export async function readMany<T>(
  db: Firestore,
  lookup: Lookup<T>,
  maxCount?: number,
  after?: Cursor | null,
): Promise<T[]> {
  const bounded = query(
    toQuery(db, lookup),
    ...(after ? [startAfter(toStoredValue(lookup.orderBy[0], after.value), after.id)] : []),
    ...(maxCount ? [limit(maxCount)] : []),
  );
  return (await withTimeout(getDocsFromServer(bounded))).docs.map((snapshot) => fromStored<T>(snapshot.data()));
}

export const readCount = async (db: Firestore, lookup: Lookup<unknown>) =>
  (await withTimeout(getCountFromServer(toQuery(db, lookup)))).data().count;

/** The sum of the lookup's sort field, which the lookup's own index can serve. */
export async function readSum(db: Firestore, lookup: Lookup<unknown>): Promise<number> {
  const aggregate = getAggregateFromServer(toQuery(db, lookup), { total: sum(lookup.orderBy[0]) });
  return (await withTimeout(aggregate)).data().total;
}

export const watchOne = <C extends Collection>(
  db: Firestore,
  path: DocumentPath<C>,
  onDocument: (document: Documents[C] | null) => void,
  onFailure: (error: unknown) => void,
) =>
  onSnapshot(
    doc(db, ...path),
    WITH_METADATA,
    (snapshot) => {
      if (!snapshot.metadata.fromCache) onDocument(getContents(snapshot));
    },
    onFailure,
  );

/** The first document of a lookup that sorts by a time, newest first. */
export interface Head<T> {
  lookup: Lookup<T>;
  snapshot: DocumentSnapshot | undefined;
  document: T | null;
  /** The document's sort value; 0 if there is no document. */
  time: Instant;
}

export async function readHead<T>(db: Firestore, lookup: Lookup<T>): Promise<Head<T>> {
  const [snapshot] = (await withTimeout(getDocsFromServer(query(toQuery(db, lookup), limit(1))))).docs;
  const timestamp = snapshot?.get(lookup.orderBy[0]) as Timestamp | undefined;
  return { lookup, snapshot, document: snapshot ? getContents(snapshot) : null, time: timestamp?.toMillis() ?? 0 };
}

/**
 * Reports each write to a document that is newer than `head`. `ended` resolves on `stop`, on a lost connection and at
 * `MAX_WATCHED_DOCUMENTS`, after which writes can be missed; it rejects if the listener fails.
 */
export function watchWritesAfter<T>(db: Firestore, head: Head<T>, onWrites: (documents: T[]) => void) {
  let stop = () => {};
  const ended = new Promise<void>((resolve, reject) => {
    const unsubscribers: Unsubscribe[] = [];
    let replacementTimer: ReturnType<typeof setTimeout> | undefined;

    function listenAfter(cursor: DocumentSnapshot | undefined) {
      let isConnected = false;
      let isReplaced = false;

      function handleSnapshot(snapshot: QuerySnapshot) {
        if (snapshot.metadata.fromCache) {
          // The first snapshot can also be local because another listener holds some of its documents.
          if (isConnected || snapshot.empty) resolve();
          return;
        }
        const changes = snapshot.docChanges().filter(({ type }) => type !== "removed");
        const written = isConnected ? changes.map((change) => change.doc) : snapshot.docs;
        if (written.length > 0) onWrites(written.map((document) => fromStored<T>(document.data())));

        // The previous listener ends only now, so that there is no time without one.
        if (!isConnected && unsubscribers.length > 1) unsubscribers.shift()?.();
        isConnected = true;

        if (snapshot.size === MAX_WATCHED_DOCUMENTS) return resolve();
        if (isReplaced || snapshot.size < REPLACEMENT_DOCUMENT_COUNT) return;
        isReplaced = true;
        replacementTimer = setTimeout(() => listenAfter(snapshot.docs[0]), REPLACEMENT_DELAY_MS);
      }

      const bounds = [...(cursor ? [endBefore(cursor)] : []), limit(MAX_WATCHED_DOCUMENTS)];
      unsubscribers.push(onSnapshot(query(toQuery(db, head.lookup), ...bounds), WITH_METADATA, handleSnapshot, reject));
    }

    listenAfter(head.snapshot);
    stop = () => {
      clearTimeout(replacementTimer);
      for (const unsubscribe of unsubscribers.splice(0)) unsubscribe();
      resolve();
    };
  });
  return { ended, stop };
}
