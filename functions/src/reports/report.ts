import type { Report, SpendRow } from "../../../domain/reports/model";
import { reportFilters } from "../../../domain/schemas/reports";
import { costCentreLabel } from "../../../domain/words/labels";
import { checkInput } from "../checks";
import type { Handler } from "../context";
import { Reader } from "../store/reader";
import { checkReportSize, countByStatus, measureApprovalTime } from "./aggregates";
import { readRegisterRows } from "./register";
import { loadReportLookups } from "./scope";
import { sumSpend, type Subtotals } from "./spend";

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
      return { id, name: "code" in item ? costCentreLabel(item) : item.name, ...subtotal };
    }),
  );
  return rows.sort((a, b) => b.spendPaise - a.spendPaise);
}

export const getReport: Handler<Report> = async ({ db }, callerId, data) => {
  const lookups = await loadReportLookups(db, callerId, checkInput(reportFilters, data));
  await checkReportSize(db, lookups);

  const [spend, statusCounts, approvalTime] = await Promise.all([
    sumSpend(db, lookups.ordered),
    countByStatus(db, lookups),
    measureApprovalTime(db, lookups),
  ]);

  const reader = new Reader(db);
  const flaggedIds = spend.largestOverruns.map(({ requestId }) => requestId);
  const [spendByDepartment, spendByCostCentre, flaggedRequests] = await Promise.all([
    buildSpendRows(reader, "departments", spend.byDepartment),
    buildSpendRows(reader, "costCentres", spend.byCostCentre),
    readRegisterRows(db, flaggedIds),
  ]);

  return {
    totalSpendPaise: spend.totalSpendPaise,
    orderCount: spend.orderCount,
    spendByDepartment,
    spendByCostCentre,
    statusCounts,
    ...approvalTime,
    flaggedCount: spend.flaggedCount,
    flaggedRequests,
  };
};
