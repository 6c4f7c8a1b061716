import { useMemo } from "react";
import { useDebounce } from "use-debounce";
import { getDay } from "../../domain/days";
import { findDuplicate } from "../../domain/duplicates";
import { getItemQueryKeys } from "../../domain/items";
import { MAX_LINES } from "../../domain/limits";
import { getOwnDuplicateLookups } from "../../domain/lookups/duplicates";
import type { AnyRecord, Kind, Line } from "../../domain/model";
import { useList } from "../reading/hooks";
import { useViewer } from "../session/viewer";
import { useNow } from "../useNow";
import { parseTypedLine, type TypedLine } from "./typedLines";

const DEBOUNCE_MS = 600;

export interface OwnDuplicates {
  /** Each earlier record, with the form's lines that it already holds. */
  groups: { record: AnyRecord; lines: Line[] }[];
  hasFailed: boolean;
}

/** Looks for `typedLines` on the viewer's other records of `kinds`. `recordId` is the form's own record. */
export function useOwnDuplicates(kinds: readonly Kind[], recordId: string, typedLines: TypedLine[]): OwnDuplicates {
  const viewer = useViewer();
  const now = useNow();
  const [debouncedLines] = useDebounce(typedLines, DEBOUNCE_MS);
  const lines = useMemo(() => debouncedLines.map(parseTypedLine), [debouncedLines]);
  const itemKeys = useMemo(() => [...new Set(lines.flatMap(getItemQueryKeys))], [lines]);
  const { data, isError, fetchStatus } = useList(
    getOwnDuplicateLookups(kinds, viewer.id, itemKeys, getDay(now)),
    MAX_LINES,
    { isTransient: true },
  );

  const groups = useMemo(() => {
    const otherRecords = (data ?? []).filter(({ id }) => id !== recordId);
    const duplicates = lines.map((line) => findDuplicate(line, otherRecords, now));
    return otherRecords
      .filter((record) => duplicates.includes(record))
      .map((record) => ({ record, lines: lines.filter((_, index) => duplicates[index] === record) }));
  }, [data, recordId, lines, now]);

  return { groups, hasFailed: itemKeys.length > 0 && !data && (isError || fetchStatus === "paused") };
}
