import type { Lookup } from "../../domain/lookups/lookup";
import { matchesLookup } from "./matching";
import { compareCursors, getCursor, sortRows, type Listed, type ListPage } from "./paging";

/**
 * Whether `document` is known to predate `cached`. Derived fields, such as an NFA's sums, change without a new
 * `lastSeq`, so the server's write time decides between equal sequence numbers.
 */
export function isOlderCopy(document: Listed, cached: Listed | null | undefined): boolean {
  if (!cached) return false;
  if (document.lastSeq !== cached.lastSeq) return (document.lastSeq ?? 0) < (cached.lastSeq ?? 0);
  return (document.writtenAt ?? 0) < (cached.writtenAt ?? 0);
}

/**
 * The loaded `pages` of `lookups` after `document` was written: it is inserted, replaced, moved or removed. Returns
 * `pages` itself if they are unaffected. `lookups` must be on the document's collection.
 */
export function patchPages<T extends Listed>(
  pages: ListPage<T>[],
  lookups: readonly Lookup<unknown>[],
  pageSize: number,
  document: T,
): ListPage<T>[] {
  const order = lookups[0]?.orderBy;
  if (!order) return pages;

  const cachedRow = pages.flatMap(({ rows }) => rows).find(({ id }) => id === document.id);
  const targetIndex = lookups.some((lookup) => matchesLookup(document, lookup))
    ? pages.findIndex(({ next }) => !next || compareCursors(getCursor(document, order), next, order) <= 0)
    : -1;
  if (cachedRow ? isOlderCopy(document, cachedRow) : targetIndex < 0) return pages;

  return pages.map((page, index) => {
    const otherRows = page.rows.filter((row) => row !== cachedRow);
    if (index !== targetIndex) return { ...page, rows: otherRows };

    const rows = sortRows([...otherRows, document], order);
    // Only the last page can end earlier: every other page's end is where the next one starts.
    const lastRow = index === pages.length - 1 && rows.length > pageSize ? rows[pageSize - 1] : undefined;
    return lastRow ? { rows: rows.slice(0, pageSize), next: getCursor(lastRow, order) } : { ...page, rows };
  });
}
