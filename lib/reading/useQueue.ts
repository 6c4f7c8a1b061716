import { useEffect, useState } from "react";
import type { AnyRecord } from "../../domain/model";
import type { RecordRef } from "../paths";
import { canFetchNextPage, useCount, useList } from "./hooks";
import { compareCursors, getCursor } from "./paging";
import { useRecord } from "./useRecord";
import { useView } from "./useView";

const QUEUE_ORDER = ["lastSubmittedAt", "asc"] as const;

const isAfter = (record: AnyRecord, other: AnyRecord) =>
  compareCursors(getCursor(record, QUEUE_ORDER), getCursor(other, QUEUE_ORDER), QUEUE_ORDER) > 0;

/** The approval queue around the record `opened`. Decided records still count, so "3 of 7" leads to "4 of 7". */
export function useQueue(opened: RecordRef) {
  const lookups = useView("pending");
  const list = useList(lookups);
  const serverCount = useCount(list.hasNextPage ? lookups : []).data ?? 0;
  const openedRecord = useRecord(opened.kind, opened.id).data;
  const [decisions, setDecisions] = useState<AnyRecord[]>([]);

  const pendingRecords = list.data ?? [];
  // An undone decision returns in the same round; a resubmission is a new entry in the queue.
  const decidedRecords = decisions.filter(
    ({ id, round }) => !pendingRecords.some((record) => record.id === id && record.round === round),
  );

  /** Wraps around at the end of the queue. Undefined if the following page is not loaded yet. */
  function findNext(record: AnyRecord | null | undefined) {
    const otherRecords = pendingRecords.filter(({ id }) => id !== (record ?? opened).id);
    if (!record) return otherRecords[0];
    return otherRecords.find((other) => isAfter(other, record)) ?? (list.hasNextPage ? undefined : otherRecords[0]);
  }

  const isOpenedPending = pendingRecords.some(({ id }) => id === opened.id);
  const isOpenedDecided = !isOpenedPending && decidedRecords.some(({ id }) => id === opened.id);
  const currentRecord = isOpenedDecided ? findNext(openedRecord) : openedRecord;
  const next = findNext(currentRecord ?? openedRecord);

  const { fetchNextPage } = list;
  const needsNextPage = !next && canFetchNextPage(list);
  useEffect(() => {
    if (needsNextPage) void fetchNextPage({ cancelRefetch: false });
  }, [needsNextPage, fetchNextPage]);

  const index = pendingRecords.findIndex(({ id }) => id === currentRecord?.id);
  const earlierDecidedCount = decidedRecords.filter((record) => currentRecord && isAfter(currentRecord, record)).length;
  const totalCount = decidedRecords.length + Math.max(pendingRecords.length, serverCount);

  return {
    list,
    /** The record to show. Undefined once `opened` is decided and no other is loaded. */
    current: isOpenedDecided ? (currentRecord ?? undefined) : opened,
    next,
    positionLabel: index < 0 ? null : `${earlierDecidedCount + index + 1} of ${totalCount}`,
    /** The record of the latest decision, once that decision is undone. */
    undone: pendingRecords.find(
      ({ id, lastChange }) => id === decisions.at(-1)?.id && lastChange.action === "undo_decision",
    ),
    decidedCount: decidedRecords.length,
    markDecided: (record: AnyRecord) =>
      setDecisions((records) => [
        ...records.filter(({ id, round }) => id !== record.id || round !== record.round),
        record,
      ]),
  };
}
