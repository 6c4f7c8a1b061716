import equal from "fast-deep-equal";
import type { AnyRecord, CostCentre, User } from "../../../domain/model";
import {
  createRecordSearchEntry,
  createDirectorySearchEntry,
  getRecordSearchSource,
} from "../../../domain/search/entries";
import type { Store } from "../store/store";

/** `before` is null if the record has no entry yet. */
export function updateRecordSearchEntry(store: Store, before: AnyRecord | null, after: AnyRecord): void {
  const source = getRecordSearchSource(after);
  if (before && equal(getRecordSearchSource(before), source)) return;
  store.set("recordSearch", createRecordSearchEntry(source));
}

/** `before` is null if the user or cost centre has no entry yet. */
export function updateDirectorySearchEntry(
  store: Store,
  before: User | CostCentre | null,
  after: User | CostCentre,
): void {
  const previousEntry = before && createDirectorySearchEntry(before);
  const entry = createDirectorySearchEntry(after);
  if (equal(previousEntry, entry)) return;
  // The ID contains the name.
  if (previousEntry && previousEntry.id !== entry.id) store.remove("directorySearch", previousEntry.id);
  store.set("directorySearch", entry);
}
