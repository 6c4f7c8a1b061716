import type { Day, Status } from "../model";
import type { Month } from "./periods";
import { addSums } from "./sums";

export type Spend = { spendPaise: number; orderCount: number };

/** One department's figures for a day or a month. An absent figure is 0. */
export type Totals = {
  spendByCostCentreId?: Record<string, Partial<Spend>>;
  requestCountByStatus?: Partial<Record<Status, number>>;
  approvalCount?: number;
  approvalDurationMs?: number;
  flaggedCount?: number;
  registerRowCount?: number;
};

/** A month and its days share a document, so that a command usually writes one. */
export interface DepartmentTotals {
  id: string;
  departmentId: string;
  month: Month;
  sums: { wholeMonth?: Totals; byDay?: Record<Day, Totals> };
}

/** The whole company's spend in one small document, for Home. Only orders and refunds write it. */
export interface MonthlySpend {
  id: string;
  month: Month;
  /** Paise by department ID. */
  sums: Record<string, number>;
}

/** Indexes a request by a date, because Firestore cannot query a range of the dates inside an array. */
export interface DatedEntry {
  id: string;
  requestId: string;
  departmentId: string;
  costCentreId: string;
  date: Day;
}

export interface OverrunEntry extends DatedEntry {
  /** What the standing orders cost beyond the approved total. */
  overrunPaise: number;
}

/** The documents from which reports are read, by collection. */
export interface ReportDocuments {
  reportTotals: DepartmentTotals;
  monthlySpend: MonthlySpend;
  /** One for each day on which a request has an order or a refund. */
  registerEntries: DatedEntry;
  /** One for each flagged request, on the date of its first standing order. */
  overruns: OverrunEntry;
}

export const getEntryId = (date: Day, requestId: string) => `${date}_${requestId}`;

/** The spend of one cost centre, or of all if `costCentreId` is null. */
export function getSpend({ spendByCostCentreId = {} }: Totals, costCentreId: string | null = null): Spend {
  const entries = Object.entries(spendByCostCentreId).filter(([id]) => costCentreId === null || id === costCentreId);
  return { spendPaise: 0, orderCount: 0, ...addSums(entries.map(([, spend]) => spend)) };
}
