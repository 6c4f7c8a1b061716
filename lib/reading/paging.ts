import type { Lookup } from "../../domain/lookups/lookup";
import type { Instant } from "../../domain/model";
import { getField, type SortValue } from "./matching";

export const PAGE_SIZE = 25;

export interface Listed {
  id: string;
  lastSeq?: number;
  /** Missing from a record in a command's result. */
  writtenAt?: Instant;
}

/** A position in a lookup's order. */
export interface Cursor {
  value: SortValue | null;
  id: string;
}

export interface ListPage<T> {
  rows: T[];
  /** The position at which this page ends, inclusive; null for the last page. */
  next: Cursor | null;
}

type SortOrder = Lookup<unknown>["orderBy"];

/** As in Firestore, null sorts before every other value. */
const compareValues = (a: Cursor["value"], b: Cursor["value"]) =>
  a === null || b === null ? Number(b === null) - Number(a === null) : Number(a > b) - Number(a < b);

export const getCursor = (row: Listed, [field]: SortOrder): Cursor => ({
  value: getField(row, field) as Cursor["value"],
  id: row.id,
});

export const compareCursors = (a: Cursor, b: Cursor, [, direction]: SortOrder) =>
  (direction === "asc" ? 1 : -1) * (compareValues(a.value, b.value) || compareValues(a.id, b.id));

export const sortRows = <T extends Listed>(rows: T[], order: SortOrder) =>
  [...rows].sort((a, b) => compareCursors(getCursor(a, order), getCursor(b, order), order));

/**
 * One page from several lookups that share an order. Each must have been read from the same cursor, to one more than
 * `size`; the extra row tells whether another page follows.
 */
export function mergePage<T extends Listed>(results: T[][], { orderBy }: Lookup<T>, size: number): ListPage<T> {
  const uniqueRows = [...new Map(results.flat().map((row) => [row.id, row])).values()];
  const sortedRows = results.length > 1 ? sortRows(uniqueRows, orderBy) : uniqueRows;

  const lastRow = sortedRows.length > size ? sortedRows[size - 1] : undefined;
  const rows = sortedRows.slice(0, size);
  return { rows, next: lastRow ? getCursor(lastRow, orderBy) : null };
}
