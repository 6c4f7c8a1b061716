import { useEffect } from "react";
import { getTimelineLookup } from "../../domain/lookups/events";
import type { AnyRecord } from "../../domain/model";
import { useAll } from "./hooks";

/** A record's events. They need no listener of their own: the live record says when there are more. */
export function useTimeline({ kind, id, lastSeq }: AnyRecord) {
  const timeline = useAll(getTimelineLookup(kind, id));
  const { data, isSuccess, fetchStatus, refetch } = timeline;
  const behind = isSuccess && fetchStatus === "idle" && (data.at(-1)?.seq ?? lastSeq) < lastSeq;
  useEffect(() => {
    if (behind) void refetch();
  }, [behind, refetch]);
  return timeline;
}
