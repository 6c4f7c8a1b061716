import { FirebaseError } from "firebase/app";
import {
  and,
  collection,
  doc,
  documentId,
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
} from "firebase/firestore";
import pTimeout from "p-timeout";
import type { Condition, Lookup } from "../../domain/lookups/lookup";
import { fromStored, toStoredValue, type Collection, type Documents } from "../../domain/stored";
import type { Cursor } from "./paging";

type DocumentPath<C extends Collection> = readonly [collection: C, id: string];

// Without a server, Firestore's plain reads and listeners answer from an empty cache as if nothing existed.
// So reads insist on the server, and listeners pass on only what it has confirmed.
export const WITH_METADATA = { includeMetadataChanges: true };

export const withTimeout = <T>(read: Promise<T>) => pTimeout(read, { milliseconds: 12_000 });

const toFilter = ([field, op, value]: Condition) => where(field, op, toStoredValue(field, value));

export function toQuery(db: Firestore, lookup: Lookup<unknown>) {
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
