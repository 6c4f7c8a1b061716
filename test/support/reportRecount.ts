import assert from "node:assert/strict";
import type { PurchaseRequest } from "../../domain/model";
import type { RegisterRow, Report } from "../../domain/reports/model";
import { getRegister } from "../../functions/src/reports/register";
import { getReport } from "../../functions/src/reports/report";
import type { Backend } from "./backend";

interface Filters {
  from: string;
  to: string;
  departmentId?: string;
}

const ALL_TIME = { from: "2000-01-01", to: "2099-12-31" };
const INDIAN_DAY_FORMAT = new Intl.DateTimeFormat("en-CA", { timeZone: "Asia/Kolkata" });

export const toIndianDay = (time: number) => INDIAN_DAY_FORMAT.format(time);

const sumValues = (values: number[]) => values.reduce((sum, value) => sum + value, 0);

export const sumRows = (rows: RegisterRow[]) => sumValues(rows.map((row) => row.actualAmountPaise));

/** The sum of each key's values, without the keys whose sum is 0. */
function sumByKey(pairs: [key: string, value: number][]): Record<string, number> {
  const sums = new Map<string, number>();
  for (const [key, value] of pairs) sums.set(key, (sums.get(key) ?? 0) + value);
  return Object.fromEntries([...sums].filter(([, sum]) => sum !== 0));
}

/** A report's figures, calculated from the requests without any of the product's report code. */
export function recountReport(allRequests: PurchaseRequest[], { from, to, departmentId }: Filters) {
  const isInRange = (day: string) => from <= day && day <= to;
  const requests = allRequests.filter((request) => !departmentId || request.departmentId === departmentId);

  const rows = requests
    .flatMap((request) => [
      ...request.orders.map(({ orderDate, cancelledAt, actualAmountPaise }) => {
        const isStandingOrder = cancelledAt === null;
        return { request, day: orderDate, paise: isStandingOrder ? actualAmountPaise : 0, isStandingOrder };
      }),
      ...request.refunds.map(({ refundDate, amountPaise }) => {
        return { request, day: refundDate, paise: -amountPaise, isStandingOrder: false };
      }),
    ])
    .filter(({ day }) => isInRange(day));
  const created = requests.filter((request) => isInRange(toIndianDay(request.createdAt)));
  const approved = requests.filter((request) => request.approvedAt && isInRange(toIndianDay(request.approvedAt)));
  const approvalMs = sumValues(approved.map((request) => request.approvedAt - request.firstSubmittedAt));
  const flagged = requests.filter(({ orders, lines, declinedLineIds }) => {
    const standingOrders = orders.filter((order) => order.cancelledAt === null);
    const approvedLines = lines.filter((line) => !declinedLineIds.includes(line.id));
    const costPaise = sumValues(standingOrders.map((order) => order.actualAmountPaise));
    const approvedPaise = sumValues(approvedLines.map((line) => line.quantity * line.unitEstimatePaise));
    return costPaise * 100 > approvedPaise * 110 && isInRange(standingOrders[0].orderDate);
  });

  return {
    figures: {
      totalSpendPaise: sumValues(rows.map(({ paise }) => paise)),
      orderCount: rows.filter(({ isStandingOrder }) => isStandingOrder).length,
      byMonth: sumByKey(rows.map(({ day, paise }) => [day.slice(0, 7), paise])),
      byDepartment: sumByKey(rows.map(({ request, paise }) => [request.departmentId, paise])),
      byCostCentre: sumByKey(rows.map(({ request, paise }) => [request.costCentreId, paise])),
      byStatus: sumByKey(created.map(({ status }) => [status, 1])),
      approvalCount: approved.length,
      averageApprovalDays: approved.length ? Math.round((approvalMs / approved.length / 86_400_000) * 10) / 10 : null,
      flaggedCount: flagged.length,
    },
    registerRows: rows.map(({ request, day, paise }) => `${day} ${request.number} ${paise}`).sort(),
    flaggedNumbers: flagged.map((request) => request.number).sort(),
    monthlySpend: sumByKey(
      rows.map(({ request, day, paise }) => [`${day.slice(0, 7)} ${request.departmentId}`, paise]),
    ),
  };
}

const extractFigures = (report: Report) => ({
  totalSpendPaise: report.totalSpendPaise,
  orderCount: report.orderCount,
  byMonth: sumByKey(report.spendByMonth.map((row) => [row.month, row.spendPaise])),
  byDepartment: sumByKey(report.spendByDepartment.map((row) => [row.id, row.spendPaise])),
  byCostCentre: sumByKey(report.spendByCostCentre.map((row) => [row.id, row.spendPaise])),
  byStatus: sumByKey(report.statusCounts.map((row) => [row.status, row.requestCount])),
  approvalCount: report.approvalCount,
  averageApprovalDays: report.averageApprovalDays,
  flaggedCount: report.flaggedCount,
});

export async function readWholeRegister(backend: Backend, caller: { id: string }, input: object) {
  const rows: RegisterRow[] = [];
  let cursor = null;
  do {
    const page = await getRegister(backend.context(), caller.id, { ...input, cursor });
    rows.push(...page.rows);
    cursor = page.nextCursor;
  } while (cursor);
  return rows;
}

/** From the 2nd of the first request's month to the 27th of the last one's, so that it is read from totals by day. */
function getMidMonthRange(requests: PurchaseRequest[]): Filters {
  const months = requests.map(({ createdAt }) => toIndianDay(createdAt).slice(0, 7)).sort();
  return months.length > 0 ? { from: `${months[0]}-02`, to: `${months.at(-1)}-27` } : ALL_TIME;
}

/**
 * Compares the report, the register, the flagged list and Home's monthly spend with a recount of every request.
 * `auditor` has the finance or admin role. Without `filters`, it checks all time and a range that cuts months.
 */
export async function assertReportsMatchRecount(backend: Backend, auditor: { id: string }, filters?: Filters) {
  const [requests, monthlySpend] = await Promise.all([backend.all("purchaseRequests"), backend.all("monthlySpend")]);

  for (const input of filters ? [filters] : [ALL_TIME, getMidMonthRange(requests)]) {
    const expected = recountReport(requests, input);
    const [report, rows, flaggedRows] = await Promise.all([
      getReport(backend.context(), auditor.id, input),
      readWholeRegister(backend, auditor, input),
      readWholeRegister(backend, auditor, { ...input, flagged: true }),
    ]);

    assert.deepEqual(extractFigures(report), expected.figures);
    assert.deepEqual(
      rows.map((row) => `${row.spendDate} ${row.number} ${row.actualAmountPaise}`).sort(),
      expected.registerRows,
    );
    assert.equal(sumRows(rows), report.totalSpendPaise);
    assert.deepEqual(flaggedRows.map((row) => row.number).sort(), expected.flaggedNumbers);
  }

  const storedSpend = monthlySpend.flatMap(({ month, sums }) =>
    Object.entries(sums).map(([departmentId, paise]): [string, number] => [`${month} ${departmentId}`, paise]),
  );
  assert.deepEqual(sumByKey(storedSpend), recountReport(requests, ALL_TIME).monthlySpend);
}
