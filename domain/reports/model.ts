import type { Instant, OrderDetails, Status } from "../model";
import type { RegisterCursor } from "../schemas/reports";

/** The spend of one department or cost centre. */
export interface SpendRow {
  id: string;
  name: string;
  orderCount: number;
  spendPaise: number;
}

/** One ordered request. */
export interface RegisterRow extends OrderDetails {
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
  isOverEstimate: boolean;
}

/** The response of `getReport`. */
export interface Report {
  totalSpendPaise: number;
  orderCount: number;
  /** Sorted by `spendPaise`, descending. */
  spendByDepartment: SpendRow[];
  spendByCostCentre: SpendRow[];
  /** In workflow order. Statuses with a count of 0 are omitted. */
  statusCounts: { status: Status; requestCount: number }[];
  approvalCount: number;
  /** Rounded to one decimal; null when `approvalCount` is 0. */
  averageApprovalDays: number | null;
  flaggedCount: number;
  /** The largest overruns, at most `MAX_FLAGGED_ROWS`. The register has all of them. */
  flaggedRequests: RegisterRow[];
}

/** The response of `getRegister`. `nextCursor` is null on the last page. */
export interface RegisterPage {
  rows: RegisterRow[];
  nextCursor: RegisterCursor | null;
}

export const MAX_FLAGGED_ROWS = 20;
