import { FirebaseError } from "firebase/app";
import {
  and,
  collection,
  doc,
  documentId,
  getCountFromServer,
  getDocFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  or,
  orderBy,
  query,
  startAfter,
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
const WITH_METADATA = { includeMetadataChanges: true };

const inTime = <T>(read: Promise<T>) => pTimeout(read, { milliseconds: 12_000 });

const toFilter = ([field, op, value]: Condition) => where(field, op, toStoredValue(field, value));

function toQuery(db: Firestore, lookup: Lookup<unknown>) {
  const [field, direction] = lookup.orderBy;
  const filter = or(...lookup.anyOf.map((branch) => and(...branch.map(toFilter))));
  return query(collection(db, lookup.collection), filter, orderBy(field, direction), orderBy(documentId(), direction));
}

const contentsOf = <T>(snapshot: DocumentSnapshot) => (snapshot.exists() ? fromStored<T>(snapshot.data()) : null);

/** The rules cannot tell a missing document from a forbidden one, and neither does the app. */
const isDenied = (error: unknown) => error instanceof FirebaseError && error.code === "permission-denied";

export async function readOne<C extends Collection>(
  db: Firestore,
  path: DocumentPath<C>,
): Promise<Documents[C] | null> {
  try {
    return contentsOf(await inTime(getDocFromServer(doc(db, ...path))));
  } catch (error) {
    if (isDenied(error)) return null;
    throw error;
  }
}

export async function readMany<T>(
  db: Firestore,
  lookup: Lookup<T>,
  most?: number,
  after?: Cursor | null,
): Promise<T[]> {
  const bounded = query(
    toQuery(db, lookup),
    ...(after ? [startAfter(toStoredValue(lookup.orderBy[0], after.value), after.id)] : []),
    ...(most ? [limit(most)] : []),
  );
  return (await inTime(getDocsFromServer(bounded))).docs.map((snapshot) => fromStored<T>(snapshot.data()));
}

export const readCount = async (db: Firestore, lookup: Lookup<unknown>) =>
  (await inTime(getCountFromServer(toQuery(db, lookup)))).data().count;

export const watchOne = <C extends Collection>(
  db: Firestore,
  path: DocumentPath<C>,
  onDocument: (document: Documents[C] | null) => void,
  onFailure: () => void,
) =>
  onSnapshot(
    doc(db, ...path),
    WITH_METADATA,
    (snapshot) => {
      if (!snapshot.metadata.fromCache) onDocument(contentsOf(snapshot));
    },
    onFailure,
  );

export const watchQuery = <T>(
  db: Firestore,
  lookup: Lookup<T>,
  maxCount: number,
  onDocuments: (documents: T[]) => void,
  onFailure: () => void,
) =>
  onSnapshot(
    query(toQuery(db, lookup), limit(maxCount)),
    WITH_METADATA,
    ({ metadata, docs }) => {
      if (!metadata.fromCache) onDocuments(docs.map((snapshot) => fromStored<T>(snapshot.data())));
    },
    onFailure,
  );
