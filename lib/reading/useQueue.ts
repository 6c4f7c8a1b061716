import { useState } from "react";
import { useCount, useList } from "./hooks";
import { useView } from "./useView";

/** An approver's walk through what waits for them. Decided records keep their places, so "3 of 7" leads to "4 of 7". */
export function useQueue(currentId: string) {
  const pending = useView("pending");
  const list = useList(pending);
  const count = useCount(list.hasNextPage ? pending : []).data ?? 0;
  const [decidedIds, setDecidedIds] = useState<string[]>([]);

  const waiting = (list.data ?? []).filter(({ id }) => !decidedIds.includes(id));
  const index = waiting.findIndex(({ id }) => id === currentId);
  const total = decidedIds.length + Math.max(waiting.length, count);

  return {
    place: index < 0 ? null : `${decidedIds.length + index + 1} of ${total}`,
    next: waiting[index + 1] ?? waiting.find(({ id }) => id !== currentId),
    markDecided: () => setDecidedIds([...decidedIds, currentId]),
  };
}
