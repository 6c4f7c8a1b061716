import { useEffect, useRef, useState } from "react";
import { canFetchNextPage, type ListQueryResult } from "./hooks";
import type { Listed } from "./paging";

// A search for several words filters each page on the phone, so a page can add no rows.
const MAX_CONSECUTIVE_EMPTY_PAGES = 4;

/** Returns a list's `onEndReached` handler. The next page is fetched as soon as no refetch is in flight. */
export function useAutoPaging<T extends Listed>(list: ListQueryResult<T>) {
  const { fetchNextPage } = list;
  const rowCount = list.data?.length;
  const [rowCountAtEnd, setRowCountAtEnd] = useState(0);
  const fetchesSinceNewRows = useRef(0);

  useEffect(() => {
    fetchesSinceNewRows.current = 0;
  }, [rowCount]);

  const needsNextPage = canFetchNextPage(list) && rowCountAtEnd === rowCount;
  useEffect(() => {
    if (!needsNextPage || fetchesSinceNewRows.current >= MAX_CONSECUTIVE_EMPTY_PAGES) return;
    fetchesSinceNewRows.current += 1;
    void fetchNextPage();
  }, [needsNextPage, fetchNextPage]);

  return () => setRowCountAtEnd(rowCount ?? 0);
}
