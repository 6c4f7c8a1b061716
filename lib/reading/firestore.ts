// One-off reads use Firestore Lite, where each is one HTTP request. The full SDK would run each as a listener, which
// needs a handshake first and cannot be cancelled while it waits for the SDK's local cache to agree with the server.
import { FirebaseError } from "firebase/app";
import * as sdk from "firebase/firestore/lite";
import pTimeout from "p-timeout";
import type { Lookup } from "../../domain/lookups/lookup";
import type { Instant } from "../../domain/model";
import { fromStoredWithWriteTime, type Collection, type Documents } from "../../domain/stored";
import type { Cursor } from "./paging";
import { createQueryBuilder, toCursorValues } from "./queryBuilder";

export type DocumentPath<C extends Collection> = readonly [collection: C, id: string];

const toQuery = createQueryBuilder(sdk);

export const withTimeout = <T>(read: Promise<T>) => pTimeout(read, { milliseconds: 12_000 });

export const isPermissionDenied = (error: unknown) =>
  error instanceof FirebaseError && error.code === "permission-denied";

/** Null for a missing or a forbidden document: the rules cannot tell them apart. */
export async function readOne<C extends Collection>(
  db: sdk.Firestore,
  path: DocumentPath<C>,
): Promise<Documents[C] | null> {
  try {
    const snapshot = await withTimeout(sdk.getDoc(sdk.doc(db, ...path)));
    return snapshot.exists() ? fromStoredWithWriteTime(snapshot.data()) : null;
  } catch (error) {
    if (isPermissionDenied(error)) return null;
    throw error;
  }
}

const runQuery = async <T>(query: sdk.Query) =>
  (await withTimeout(sdk.getDocs(query))).docs.map((snapshot) => fromStoredWithWriteTime<T>(snapshot.data()));

export async function readMany<T>(
  db: sdk.Firestore,
  lookup: Lookup<T>,
  maxCount?: number,
  after?: Cursor | null,
): Promise<T[]> {
  const bounded = sdk.query(
    toQuery(db, lookup),
    ...(after ? [sdk.startAfter(...toCursorValues(lookup, after))] : []),
    ...(maxCount ? [sdk.limit(maxCount)] : []),
  );
  return runQuery<T>(bounded);
}

/** For a lookup that sorts by a time, newest first. */
export const readSince = async <T>(db: sdk.Firestore, lookup: Lookup<T>, since: Instant, maxCount: number) =>
  runQuery<T>(sdk.query(toQuery(db, lookup), sdk.endAt(new Date(since)), sdk.limit(maxCount)));

export const readCount = async (db: sdk.Firestore, lookup: Lookup<unknown>) =>
  (await withTimeout(sdk.getCount(toQuery(db, lookup)))).data().count;

/** The sum of the lookup's sort field, which the lookup's own index can serve. */
export async function readSum(db: sdk.Firestore, lookup: Lookup<unknown>): Promise<number> {
  const aggregate = sdk.getAggregate(toQuery(db, lookup), { total: sdk.sum(lookup.orderBy[0]) });
  return (await withTimeout(aggregate)).data().total;
}
