import { getDay } from "../days";
import type { Day, PurchaseRequest } from "../model";
import { getOrderedPaise, isFlagged } from "../orders";
import { getEntryId, getSpend, type DatedEntry, type ReportDocuments, type Totals } from "./documents";
import { getMonth } from "./periods";
import { listPostings } from "./registerRows";
import { addSums } from "./sums";

type ReportContribution = { [C in keyof ReportDocuments]: ReportDocuments[C][] };

export const NO_CONTRIBUTION: ReportContribution = {
  reportTotals: [],
  monthlySpend: [],
  registerEntries: [],
  overruns: [],
};

function getOverrun(request: PurchaseRequest): { date: Day; overrunPaise: number } | null {
  const { order, approvedTotalPaise } = request;
  if (!order || !isFlagged(request)) return null;
  return { date: order.orderDate, overrunPaise: getOrderedPaise(request) - (approvedTotalPaise ?? 0) };
}

/** Each figure has its own date: creation for a count, approval for its duration, and a posting's for spend. */
function getTotalsByDay(request: PurchaseRequest, costCentreId: string): Record<Day, Totals> {
  const { status, createdAt, firstSubmittedAt, approvedAt } = request;
  const terms: Record<Day, Totals>[] = [{ [getDay(createdAt)]: { requestCountByStatus: { [status]: 1 } } }];

  if (approvedAt !== null && firstSubmittedAt !== null) {
    terms.push({ [getDay(approvedAt)]: { approvalCount: 1, approvalDurationMs: approvedAt - firstSubmittedAt } });
  }
  for (const { type, spendDate, actualAmountPaise } of listPostings(request)) {
    const spend = { spendPaise: actualAmountPaise, orderCount: type === "order" ? 1 : 0 };
    terms.push({ [spendDate]: { spendByCostCentreId: { [costCentreId]: spend }, registerRowCount: 1 } });
  }
  const overrun = getOverrun(request);
  if (overrun) terms.push({ [overrun.date]: { flaggedCount: 1 } });
  return addSums(terms);
}

/** A request's share of every figure: the report documents as they would be if it were the only request. */
export function getReportContribution(request: PurchaseRequest): ReportContribution {
  const { id: requestId, departmentId, costCentreId } = request;
  if (departmentId === null || costCentreId === null) {
    throw new Error(`Request ${requestId} has no departmentId or no costCentreId`);
  }

  const days = Object.entries(getTotalsByDay(request, costCentreId));
  const months = Array.from(new Set(days.map(([day]) => getMonth(day))), (month) => {
    const byDay = Object.fromEntries(days.filter(([day]) => getMonth(day) === month));
    return { month, sums: { wholeMonth: addSums(Object.values(byDay)), byDay } };
  });
  const createEntry = (date: Day): DatedEntry => ({
    id: getEntryId(date, requestId),
    requestId,
    departmentId,
    costCentreId,
    date,
  });
  const overrun = getOverrun(request);

  return {
    reportTotals: months.map(({ month, sums }) => ({ id: `${departmentId}_${month}`, departmentId, month, sums })),
    monthlySpend: months.map(({ month, sums }) => ({
      id: month,
      month,
      sums: { [departmentId]: getSpend(sums.wholeMonth).spendPaise },
    })),
    registerEntries: days.filter(([, totals]) => totals.registerRowCount).map(([day]) => createEntry(day)),
    overruns: overrun ? [{ ...createEntry(overrun.date), ...overrun }] : [],
  };
}
