import { useEffect, useState } from "react";
import { canFetchNextPage, type ListQueryResult } from "./hooks";
import type { Listed } from "./paging";

/** Returns a list's `onEndReached` handler. The next page is fetched as soon as no refetch is in flight. */
export function useAutoPaging<T extends Listed>(list: ListQueryResult<T>) {
  const { fetchNextPage } = list;
  const rowCount = list.data?.length;
  const [rowCountAtEnd, setRowCountAtEnd] = useState(0);

  const needsNextPage = canFetchNextPage(list) && rowCountAtEnd === rowCount;
  useEffect(() => {
    if (needsNextPage) void fetchNextPage();
  }, [needsNextPage, fetchNextPage]);

  return () => setRowCountAtEnd(rowCount ?? 0);
}
