import type { AuditEvent } from "../events";
import type { Day, Instant, OrderDetails, Status } from "../model";
import type { RegisterCursor, TrailCursor } from "../schemas/reports";
import type { Spend } from "./documents";
import type { Month } from "./periods";

/** The spend of one department or cost centre. */
export interface SpendRow extends Spend {
  id: string;
  name: string;
}

/** One order or refund. `actualAmountPaise` is 0 for a cancelled order, and negative for a refund. */
export interface RegisterRow extends OrderDetails {
  type: "order" | "cancelled_order" | "refund";
  /** The day on which the amount counts: the order's date, or the refund's. */
  spendDate: Day;
  refundId: string | null;
  /** The request's ID, which its rows share. */
  id: string;
  number: string;
  nfaNumber: string;
  title: string;
  status: Status;
  departmentName: string | null;
  costCentreName: string | null;
  budgetRef: string;
  requesterName: string;
  hodName: string | null;
  buyerName: string | null;
  firstSubmittedAt: Instant | null;
  approvedAt: Instant | null;
  deliveredAt: Instant | null;
  deliveredConfirmedAt: Instant | null;
  closedAt: Instant | null;
  estimatedTotalPaise: number;
  approvedTotalPaise: number;
  /** Whether the request's standing orders together cost more than 110% of `approvedTotalPaise`. */
  isOverEstimate: boolean;
  /** The labels from `getAuditMarks`. */
  marks: string[];
}

/** The response of `getReport`. */
export interface Report {
  /** The present name of the department that the report is filtered to. */
  departmentName: string | null;
  totalSpendPaise: number;
  orderCount: number;
  /** In order. Months with neither an order nor a refund are omitted. */
  spendByMonth: (Spend & { month: Month })[];
  /** Sorted by `spendPaise`, descending. */
  spendByDepartment: SpendRow[];
  spendByCostCentre: SpendRow[];
  /** In workflow order. Statuses with a count of 0 are omitted. */
  statusCounts: { status: Status; requestCount: number }[];
  approvalCount: number;
  /** Rounded to one decimal; null when `approvalCount` is 0. */
  averageApprovalDays: number | null;
  flaggedCount: number;
  /** The largest overruns, at most `MAX_FLAGGED_ROWS`. `actualAmountPaise` covers all standing orders. */
  flaggedRequests: RegisterRow[];
}

/** The response of `getRegister`. `nextCursor` is null on the last page. */
export interface RegisterPage {
  rows: RegisterRow[];
  nextCursor: RegisterCursor | null;
  /** The spend in the range, department and cost centre. It is null after the first page. */
  totalSpendPaise: number | null;
}

export interface TrailRow {
  event: AuditEvent;
  /** The NFA of the event's record. Like `departmentName`, it is null for an admin's event. */
  nfaNumber: string | null;
  departmentName: string | null;
}

/** The response of `getAuditTrail`. A page can be empty without being the last. */
export interface TrailPage {
  rows: TrailRow[];
  nextCursor: TrailCursor | null;
}

export const MAX_FLAGGED_ROWS = 20;
