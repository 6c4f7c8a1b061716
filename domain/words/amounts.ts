import { getCurrentAmount } from "../amounts";
import type { AnyRecord } from "../model";
import { formatRupees } from "../money";

/** What the current amount of `record` is, with the amount before it. Null where its status says enough. */
export function describeCurrentAmount(record: AnyRecord): string | null {
  const estimate = formatRupees(record.estimatedTotalPaise);
  const basis = getCurrentAmount(record)?.basis;
  if (record.kind === "nfa") {
    if (basis !== "requested") return basis ? "Expected cost" : null;
    return record.estimatedTotalPaise > 0 ? `Requested so far. Expected at ${estimate}` : "Requested so far";
  }
  if (basis === "paid") {
    const approvedPaise = record.approvedTotalPaise ?? record.estimatedTotalPaise;
    const approval = `Approved at ${formatRupees(approvedPaise)}`;
    if (record.refunds.length > 0) return `Paid, less refunds. ${approval}`;
    return record.paidPaise === approvedPaise ? "Paid, as approved" : `Paid. ${approval}`;
  }
  return record.declinedLineIds.length > 0 ? `Approved, of ${estimate} requested` : null;
}
