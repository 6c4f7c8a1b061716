import equal from "fast-deep-equal";
import { FieldValue } from "firebase-admin/firestore";
import type { PurchaseRequest } from "../../../domain/model";
import { getReportContribution, NO_CONTRIBUTION } from "../../../domain/reports/contribution";
import type { ReportDocuments } from "../../../domain/reports/documents";
import { mapSums, subtractSums, type Sums } from "../../../domain/reports/sums";
import type { Store } from "../store/store";

const indexById = <T extends { id: string }>(documents: T[]) =>
  new Map(documents.map((document) => [document.id, document]));

const toIncrements = (sums: Sums) => mapSums(sums, (value) => FieldValue.increment(value));

/** Increments need no read and have no precondition, so commands on different requests never conflict over them. */
function updateSums<C extends "reportTotals" | "monthlySpend">(
  store: Store,
  collection: C,
  before: ReportDocuments[C][],
  after: ReportDocuments[C][],
) {
  const [beforeById, afterById] = [indexById(before), indexById(after)];
  // Sorted, so that concurrent commits lock shared documents in the same order.
  const documents = [...indexById([...before, ...after]).values()].sort((a, b) => (a.id < b.id ? -1 : 1));
  for (const { id, ...fields } of documents) {
    const difference = subtractSums(afterById.get(id)?.sums ?? {}, beforeById.get(id)?.sums ?? {});
    if (Object.keys(difference).length > 0)
      store.upsert(collection, id, { ...fields, id, sums: toIncrements(difference) });
  }
}

function updateEntries(
  store: Store,
  collection: "registerEntries" | "overruns",
  before: ReportDocuments[typeof collection][],
  after: ReportDocuments[typeof collection][],
) {
  const [beforeById, afterById] = [indexById(before), indexById(after)];
  for (const { id } of before) if (!afterById.has(id)) store.remove(collection, id);
  for (const entry of after) if (!equal(entry, beforeById.get(entry.id))) store.set(collection, entry);
}

/**
 * Writes the difference between two states of a request. `before` is null if the request has contributed nothing yet.
 * The same commit must write the request with a precondition, which is what applies the difference exactly once.
 */
export function updateReportDocuments(store: Store, before: PurchaseRequest | null, after: PurchaseRequest): void {
  const previous = before ? getReportContribution(before) : NO_CONTRIBUTION;
  const current = getReportContribution(after);
  updateSums(store, "reportTotals", previous.reportTotals, current.reportTotals);
  updateSums(store, "monthlySpend", previous.monthlySpend, current.monthlySpend);
  updateEntries(store, "registerEntries", previous.registerEntries, current.registerEntries);
  updateEntries(store, "overruns", previous.overruns, current.overruns);
}
