import { useEffect, useState } from "react";
import type { AnyRecord } from "../../domain/model";
import { canFetchNextPage, useCount, useList } from "./hooks";
import { useView } from "./useView";

// The queue is read again after every decision, so its pages are smaller than a list's.
const QUEUE_PAGE_SIZE = 10;

/** The position of `currentId` in the approval queue. Decided records still count, so "3 of 7" leads to "4 of 7". */
export function useQueue(currentId: string) {
  const lookups = useView("pending");
  const list = useList(lookups, QUEUE_PAGE_SIZE);
  const serverCount = useCount(list.hasNextPage ? lookups : []).data ?? 0;
  const [decidedRecords, setDecidedRecords] = useState<AnyRecord[]>([]);

  const loadedRecords = list.data ?? [];
  const unloadedCount = Math.max(0, serverCount - loadedRecords.length);
  const pendingRecords = loadedRecords.filter(({ id }) => !decidedRecords.some((decided) => decided.id === id));
  const index = pendingRecords.findIndex(({ id }) => id === currentId);
  const totalCount = decidedRecords.length + pendingRecords.length + unloadedCount;
  const submittedAt = pendingRecords[index]?.lastSubmittedAt ?? 0;
  const earlierDecidedCount = decidedRecords.filter((record) => (record.lastSubmittedAt ?? 0) <= submittedAt).length;

  const { fetchNextPage } = list;
  const isNextRecordLoaded = index >= 0 && index + 1 < pendingRecords.length;
  const needsNextPage = !isNextRecordLoaded && canFetchNextPage(list);
  useEffect(() => {
    if (needsNextPage) void fetchNextPage();
  }, [needsNextPage, fetchNextPage]);

  return {
    positionLabel: index < 0 ? null : `${earlierDecidedCount + index + 1} of ${totalCount}`,
    next: pendingRecords[index + 1] ?? pendingRecords.find(({ id }) => id !== currentId),
    markDecided: (record: AnyRecord) => setDecidedRecords([...decidedRecords, record]),
  };
}
