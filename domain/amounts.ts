import type { AnyRecord } from "./model";

interface CurrentAmount {
  /** An NFA's amount is `expected`, then `requested`. A request's is `estimated`, `approved`, then `paid`. */
  basis: "expected" | "requested" | "estimated" | "approved" | "paid";
  paise: number;
}

/** The amount that describes `record` at its present stage. Null for an NFA with neither items nor requests that count. */
export function getCurrentAmount(record: AnyRecord): CurrentAmount | null {
  if (record.kind === "nfa") {
    if (record.requestedPaise > 0) return { basis: "requested", paise: record.requestedPaise };
    return record.estimatedTotalPaise > 0 ? { basis: "expected", paise: record.estimatedTotalPaise } : null;
  }
  if (record.paidPaise !== null) return { basis: "paid", paise: record.paidPaise };
  if (record.approvedTotalPaise !== null) return { basis: "approved", paise: record.approvedTotalPaise };
  return { basis: "estimated", paise: record.estimatedTotalPaise };
}
