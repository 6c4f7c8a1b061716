import type { Timestamp } from "firebase-admin/firestore";
import { getDayEnd, getDayStart } from "../../../domain/days";
import type { Day, Status } from "../../../domain/model";
import { addPaise, isOverEstimate } from "../../../domain/money";
import { MAX_FLAGGED_ROWS, type SpendRow } from "../../../domain/reports/model";
import type { ReportFilters } from "../../../domain/schemas/reports";

// The SDK needs each query's sort fields, updatedAt among them, to resume an interrupted stream.
export const PROJECTED_FIELDS = [
  "status",
  "departmentId",
  "costCentreId",
  "estimatedTotalPaise",
  "createdAt",
  "updatedAt",
  "firstSubmittedAt",
  "approvedAt",
  "order.actualAmountPaise",
  "order.orderDate",
];

export interface ProjectedRequest {
  status: Status;
  departmentId: string;
  costCentreId: string;
  estimatedTotalPaise: number;
  createdAt: Timestamp;
  firstSubmittedAt: Timestamp | null;
  approvedAt: Timestamp | null;
  order?: { actualAmountPaise: number; orderDate: Day };
}

/** Subtotals by department ID or cost centre ID. */
export type Subtotals = Map<string, Pick<SpendRow, "orderCount" | "spendPaise">>;

function addToSubtotal(subtotals: Subtotals, id: string, paise: number) {
  const { orderCount, spendPaise } = subtotals.get(id) ?? { orderCount: 0, spendPaise: 0 };
  subtotals.set(id, { orderCount: orderCount + 1, spendPaise: addPaise(spendPaise, paise) });
}

/** Accumulates a report's figures. Its size does not grow with the number of requests. */
export class ReportTotals {
  spendPaise = 0;
  orderCount = 0;
  readonly byDepartment: Subtotals = new Map();
  readonly byCostCentre: Subtotals = new Map();
  readonly countByStatus = new Map<Status, number>();
  approvalCount = 0;
  approvalDurationMs = 0;
  flaggedCount = 0;
  /** Sorted by `overrunPaise`, descending; at most `MAX_FLAGGED_ROWS`. */
  largestOverruns: { requestId: string; overrunPaise: number }[] = [];

  constructor(private readonly range: Pick<ReportFilters, "from" | "to">) {}

  /** Each figure has its own date, so a request can count towards some figures and not others. */
  addRequest(requestId: string, request: ProjectedRequest) {
    const { status, createdAt, firstSubmittedAt, approvedAt, order } = request;
    if (this.isInRange(createdAt)) this.countByStatus.set(status, (this.countByStatus.get(status) ?? 0) + 1);
    if (firstSubmittedAt && approvedAt && this.isInRange(approvedAt)) {
      this.approvalCount += 1;
      this.approvalDurationMs += approvedAt.toMillis() - firstSubmittedAt.toMillis();
    }
    if (order && this.range.from <= order.orderDate && order.orderDate <= this.range.to) {
      this.addOrder(requestId, request, order.actualAmountPaise);
    }
  }

  private isInRange(time: Timestamp): boolean {
    return getDayStart(this.range.from) <= time.toMillis() && time.toMillis() < getDayEnd(this.range.to);
  }

  private addOrder(requestId: string, request: ProjectedRequest, paidPaise: number) {
    this.spendPaise = addPaise(this.spendPaise, paidPaise);
    this.orderCount += 1;
    addToSubtotal(this.byDepartment, request.departmentId, paidPaise);
    addToSubtotal(this.byCostCentre, request.costCentreId, paidPaise);

    if (isOverEstimate(paidPaise, request.estimatedTotalPaise)) {
      const overrun = { requestId, overrunPaise: paidPaise - request.estimatedTotalPaise };
      this.flaggedCount += 1;
      this.largestOverruns = [...this.largestOverruns, overrun]
        .sort((a, b) => b.overrunPaise - a.overrunPaise)
        .slice(0, MAX_FLAGGED_ROWS);
    }
  }
}
