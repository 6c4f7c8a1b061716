import { Filter, type Firestore, type Query, type QueryDocumentSnapshot } from "firebase-admin/firestore";
import type { Condition, Lookup } from "../../../domain/lookups/lookup";
import { toStoredValue } from "../../../domain/stored";

const toFilter = ([field, op, value]: Condition) => Filter.where(field, op, toStoredValue(field, value));

export const toQuery = (db: Firestore, { collection, anyOf, orderBy }: Lookup<unknown>): Query =>
  db
    .collection(collection)
    .where(Filter.or(...anyOf.map((branch) => Filter.and(...branch.map(toFilter)))))
    .orderBy(...orderBy);

/** Walks a query of any size while holding one page. */
export async function* pagesOf(query: Query, size: number): AsyncGenerator<QueryDocumentSnapshot[]> {
  let rest: Query | undefined = query.limit(size);
  while (rest) {
    const docs: QueryDocumentSnapshot[] = (await rest.get()).docs;
    yield docs;
    rest = docs.length === size ? query.startAfter(docs.at(-1)).limit(size) : undefined;
  }
}
