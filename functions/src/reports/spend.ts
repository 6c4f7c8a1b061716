import type { Firestore, QueryDocumentSnapshot } from "firebase-admin/firestore";
import type { RequestLookup } from "../../../domain/lookups/reports";
import { addPaise, isOverEstimate } from "../../../domain/money";
import { MAX_FLAGGED_ROWS, type SpendRow } from "../../../domain/reports/model";
import { toQuery } from "../store/queries";

// The SDK needs order.orderDate, the sort field, to resume an interrupted stream.
const PROJECTED_FIELDS = [
  "departmentId",
  "costCentreId",
  "estimatedTotalPaise",
  "order.actualAmountPaise",
  "order.orderDate",
];

interface ProjectedRequest {
  departmentId: string;
  costCentreId: string;
  estimatedTotalPaise: number;
  order: { actualAmountPaise: number };
}

/** Subtotals by department ID or cost centre ID. */
export type Subtotals = Map<string, Pick<SpendRow, "orderCount" | "spendPaise">>;

interface SpendTotals {
  totalSpendPaise: number;
  orderCount: number;
  byDepartment: Subtotals;
  byCostCentre: Subtotals;
  flaggedCount: number;
  /** Sorted by `overrunPaise`, descending; at most `MAX_FLAGGED_ROWS`. */
  largestOverruns: { requestId: string; overrunPaise: number }[];
}

function addToSubtotal(subtotals: Subtotals, id: string, paise: number) {
  const { orderCount, spendPaise } = subtotals.get(id) ?? { orderCount: 0, spendPaise: 0 };
  subtotals.set(id, { orderCount: orderCount + 1, spendPaise: addPaise(spendPaise, paise) });
}

function addRequest(totals: SpendTotals, requestId: string, request: ProjectedRequest) {
  const paidPaise = request.order.actualAmountPaise;
  totals.totalSpendPaise = addPaise(totals.totalSpendPaise, paidPaise);
  totals.orderCount += 1;
  addToSubtotal(totals.byDepartment, request.departmentId, paidPaise);
  addToSubtotal(totals.byCostCentre, request.costCentreId, paidPaise);

  if (isOverEstimate(paidPaise, request.estimatedTotalPaise)) {
    const overrun = { requestId, overrunPaise: paidPaise - request.estimatedTotalPaise };
    totals.flaggedCount += 1;
    totals.largestOverruns = [...totals.largestOverruns, overrun]
      .sort((a, b) => b.overrunPaise - a.overrunPaise)
      .slice(0, MAX_FLAGGED_ROWS);
  }
}

/** Streams the ordered requests, so that only the totals are kept in memory. */
export async function sumSpend(db: Firestore, lookups: RequestLookup[]): Promise<SpendTotals> {
  const totals: SpendTotals = {
    totalSpendPaise: 0,
    orderCount: 0,
    byDepartment: new Map(),
    byCostCentre: new Map(),
    flaggedCount: 0,
    largestOverruns: [],
  };
  for (const lookup of lookups) {
    const query = toQuery(db, lookup).select(...PROJECTED_FIELDS);
    for await (const snapshot of query.stream() as AsyncIterable<QueryDocumentSnapshot>) {
      addRequest(totals, snapshot.id, snapshot.data() as ProjectedRequest);
    }
  }
  return totals;
}
