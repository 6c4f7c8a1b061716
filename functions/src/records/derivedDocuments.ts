import type { AnyRecord } from "../../../domain/model";
import { updateReportDocuments } from "../reports/updateReportDocuments";
import { updateRecordSearchEntry } from "../search/entries";
import type { Store } from "../store/store";
import { updateNfaTotals } from "./nfaTotals";

/** Writes every other document that follows from a record, in the record's commit. `before` is null for a new one. */
export async function updateDerivedDocuments(store: Store, before: AnyRecord | null, after: AnyRecord) {
  updateRecordSearchEntry(store, before, after);
  if (before?.kind === "nfa" || after.kind === "nfa") return;
  await updateNfaTotals(store, before, after);
  updateReportDocuments(store, before, after);
}
