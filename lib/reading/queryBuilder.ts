import type * as Sdk from "firebase/firestore/lite";
import type { Condition, Lookup } from "../../domain/lookups/lookup";
import { toStoredValue } from "../../domain/stored";
import type { Cursor } from "./paging";

type QueryFunctions = Pick<typeof Sdk, "and" | "collection" | "documentId" | "or" | "orderBy" | "query" | "where">;

/** Firestore Lite and the full SDK have the same query functions, but each accepts only its own objects. */
export function createQueryBuilder({ and, collection, documentId, or, orderBy, query, where }: QueryFunctions) {
  const toFilter = ([field, operator, value]: Condition) => where(field, operator, toStoredValue(field, value));

  return function toQuery(db: Sdk.Firestore, lookup: Lookup<unknown>) {
    const [field, direction] = lookup.orderBy;
    const filter = or(...lookup.anyOf.map((branch) => and(...branch.map(toFilter))));
    const order = [orderBy(field, direction), orderBy(documentId(), direction)];
    return query(collection(db, lookup.collection), filter, ...order);
  };
}

/** The arguments of `startAfter` or `endBefore` for a query of `lookup`. */
export const toCursorValues = ({ orderBy: [field] }: Lookup<unknown>, { value, id }: Cursor) => [
  toStoredValue(field, value),
  id,
];
