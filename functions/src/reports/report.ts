import type { Firestore, QueryDocumentSnapshot } from "firebase-admin/firestore";
import { DAY_MS } from "../../../domain/days";
import type { ReportLookups, RequestLookup } from "../../../domain/lookups/reports";
import { STATUSES } from "../../../domain/model";
import type { Report, SpendRow } from "../../../domain/reports/model";
import { reportFilters, type ReportFilters } from "../../../domain/schemas/reports";
import { formatCostCentre } from "../../../domain/words/labels";
import { checkInput } from "../checks";
import type { Handler } from "../context";
import { toQuery } from "../store/queries";
import { Reader } from "../store/reader";
import { readRegisterRows } from "./register";
import { checkReportSize, loadReportLookups } from "./scope";
import { PROJECTED_FIELDS, ReportTotals, type ProjectedRequest, type Subtotals } from "./totals";

/**
 * Streams each request once, so that only the totals are in memory. The size check runs alongside, and its refusal
 * stops the reading. The SDK cannot cancel a stream, which then idles until its deadline.
 */
async function scanRequests(db: Firestore, lookups: ReportLookups, filters: ReportFilters): Promise<ReportTotals> {
  const totals = new ReportTotals(filters);
  const abortController = new AbortController();

  async function scanLookup(lookup: RequestLookup) {
    const query = toQuery(db, lookup).select(...PROJECTED_FIELDS);
    for await (const snapshot of query.stream() as AsyncIterable<QueryDocumentSnapshot>) {
      if (abortController.signal.aborted) return;
      totals.addRequest(snapshot.id, snapshot.data() as ProjectedRequest);
    }
  }

  const scans = [...lookups.overlapping, ...lookups.otherOrdered].map(scanLookup);
  await Promise.all([...scans, checkReportSize(db, lookups.overlapping)]).finally(() => abortController.abort());
  return totals;
}

function getAverageApprovalDays({ approvalCount, approvalDurationMs }: ReportTotals): number | null {
  if (approvalCount === 0) return null;
  const averageDays = approvalDurationMs / approvalCount / DAY_MS;
  return Math.round(averageDays * 10) / 10;
}

function listStatusCounts({ countByStatus }: ReportTotals): Report["statusCounts"] {
  return STATUSES.pr
    .map((status) => ({ status, requestCount: countByStatus.get(status) ?? 0 }))
    .filter(({ requestCount }) => requestCount > 0);
}

/** Uses current names, so a department or cost centre that was renamed during the period is still one row. */
async function buildSpendRows(
  reader: Reader,
  collection: "departments" | "costCentres",
  subtotals: Subtotals,
): Promise<SpendRow[]> {
  const rows = await Promise.all(
    [...subtotals].map(async ([id, subtotal]) => {
      const item = await reader.get(collection, id);
      if (!item) throw new Error(`An ordered request refers to ${collection}/${id}, which does not exist`);
      return { id, name: "code" in item ? formatCostCentre(item) : item.name, ...subtotal };
    }),
  );
  return rows.sort((a, b) => b.spendPaise - a.spendPaise);
}

export const getReport: Handler<Report> = async ({ db }, callerId, data) => {
  const filters = checkInput(reportFilters, data);
  const totals = await scanRequests(db, await loadReportLookups(db, callerId, filters), filters);

  const reader = new Reader(db);
  const flaggedIds = totals.largestOverruns.map(({ requestId }) => requestId);
  const [spendByDepartment, spendByCostCentre, flaggedRequests] = await Promise.all([
    buildSpendRows(reader, "departments", totals.byDepartment),
    buildSpendRows(reader, "costCentres", totals.byCostCentre),
    readRegisterRows(db, flaggedIds),
  ]);

  return {
    totalSpendPaise: totals.spendPaise,
    orderCount: totals.orderCount,
    spendByDepartment,
    spendByCostCentre,
    statusCounts: listStatusCounts(totals),
    approvalCount: totals.approvalCount,
    averageApprovalDays: getAverageApprovalDays(totals),
    flaggedCount: totals.flaggedCount,
    flaggedRequests,
  };
};
