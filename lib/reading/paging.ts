import type { Lookup } from "../../domain/lookups/lookup";

export interface Listed {
  id: string;
  searchTerms?: string[];
}

export interface Cursor {
  value: string | number;
  id: string;
}

export interface ListPage<T> {
  rows: T[];
  next: Cursor | null;
}

const ascending = (a: string | number, b: string | number) => Number(a > b) - Number(a < b);

/**
 * One page from several lookups that share an order. Each must have been read from the same cursor, to one more than
 * `size`; the one more tells whether another page follows.
 */
export function mergePage<T extends Listed>(
  found: T[][],
  { orderBy, alsoTerms = [] }: Lookup<T>,
  size: number,
): ListPage<T> {
  const [field, direction] = orderBy;
  const valueOf = (row: T) => row[field as keyof T] as Cursor["value"];
  const sign = direction === "asc" ? 1 : -1;

  const merged = [...new Map(found.flat().map((row) => [row.id, row])).values()];
  if (found.length > 1) merged.sort((a, b) => sign * (ascending(valueOf(a), valueOf(b)) || ascending(a.id, b.id)));

  const last = merged.length > size ? merged[size - 1] : undefined;
  const rows = merged
    .slice(0, size)
    .filter((row) => alsoTerms.every((term) => row.searchTerms?.includes(term)))
    // The terms have done their work, and would be most of what the phone saves.
    .map((row) => (row.searchTerms ? { ...row, searchTerms: [] } : row));
  return { rows, next: last ? { value: valueOf(last), id: last.id } : null };
}
