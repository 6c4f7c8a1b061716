import { Filter, type Firestore, type Query, type QueryDocumentSnapshot } from "firebase-admin/firestore";
import type { Condition, Lookup } from "../../../domain/lookups/lookup";
import { toStoredValue } from "../../../domain/stored";

const toFilter = ([field, op, value]: Condition) => Filter.where(field, op, toStoredValue(field, value));

export const toQuery = (db: Firestore, { collection, anyOf, orderBy }: Lookup<unknown>): Query =>
  db
    .collection(collection)
    .where(Filter.or(...anyOf.map((branch) => Filter.and(...branch.map(toFilter)))))
    .orderBy(...orderBy);

/** Yields every result of `query`, `pageSize` documents at a time. */
export async function* readPages(query: Query, pageSize: number): AsyncGenerator<QueryDocumentSnapshot[]> {
  let pageQuery: Query | undefined = query.limit(pageSize);
  while (pageQuery) {
    const docs: QueryDocumentSnapshot[] = (await pageQuery.get()).docs;
    yield docs;
    pageQuery = docs.length === pageSize ? query.startAfter(docs.at(-1)).limit(pageSize) : undefined;
  }
}
