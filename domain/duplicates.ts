import { DAY_MS } from "./days";
import { getHeldLines } from "./derivedFields";
import { getItemQueryKeys, isSameItem, type Item } from "./items";
import type { AnyRecord, Instant, Line, Nfa } from "./model";

export const DUPLICATE_WINDOW_DAYS = 30;

/** The newest of `records` that is live, was submitted within `DUPLICATE_WINDOW_DAYS` of `now`, and holds `item`. */
export function findDuplicate<R extends AnyRecord>(item: Item, records: R[], now: Instant): R | undefined {
  const queryKeys = getItemQueryKeys(item);
  const getSubmittedAt = (record: R) => record.lastSubmittedAt ?? 0;
  return records
    .filter((record) => getSubmittedAt(record) >= now - DUPLICATE_WINDOW_DAYS * DAY_MS)
    .filter((record) => queryKeys.some((key) => record.itemKeys.includes(key)))
    .sort((a, b) => getSubmittedAt(b) - getSubmittedAt(a))
    .find((record) => getHeldLines(record).some((line) => isSameItem(item, line)));
}

/**
 * The items of `nfa` that none of its live `requests` holds. A line that was filled in from an item keeps that item's
 * ID, so it still holds the item after its description or its link is changed.
 */
export function getUnrequestedLines(nfa: Pick<Nfa, "lines">, requests: AnyRecord[]): Line[] {
  const heldLines = requests.flatMap(getHeldLines);
  const addedLines = heldLines.filter((line) => !nfa.lines.some(({ id }) => id === line.id));
  return nfa.lines.filter(
    (item) => !heldLines.some(({ id }) => id === item.id) && !addedLines.some((line) => isSameItem(item, line)),
  );
}
