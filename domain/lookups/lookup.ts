import { splitIntoChunks } from "../chunk";
import { getDayEnd, getDayStart } from "../days";
import type { Day } from "../model";
import type { Collection } from "../stored";

export type Condition = readonly [
  field: string,
  op: "==" | "!=" | "in" | "array-contains" | "array-contains-any" | ">=" | "<=" | "<",
  value: unknown,
];

/**
 * A Firestore query for documents of type `T`, as plain data. App and server run no other kind, so a test can hold
 * every possible query against `firestore.indexes.json`.
 */
export interface Lookup<T> {
  collection: Collection;
  /** A document matches when it meets every condition of at least one branch. */
  anyOf: Condition[][];
  orderBy: readonly [field: string, direction: "asc" | "desc"];
  /** Never set: it only carries the type. */
  found?: T;
}

export const is = (field: string, value: unknown): Condition => [field, "==", value];

// Firestore allows a query 30 branches and 100 parts in all; someone who heads more departments gets several queries.
const MAX_BRANCHES = 14;

/** Splits `branches` into groups that each fit in one query. */
export const splitBranches = (branches: Condition[][]) => splitIntoChunks(branches, MAX_BRANCHES);

/** The conditions of the filters that are set. */
export const compactConditions = (...conditions: (Condition | false | "" | null | undefined)[]) =>
  conditions.filter((condition): condition is Condition => Boolean(condition));

/** Conditions that keep the timestamp `field` within the IST days `from` and `to`, inclusive. Either may be absent. */
export const getDayRangeConditions = (field: string, from?: Day, to?: Day) =>
  compactConditions(from ? [field, ">=", getDayStart(from)] : null, to ? [field, "<", getDayEnd(to)] : null);
