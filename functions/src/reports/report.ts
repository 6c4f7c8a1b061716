import type { Person } from "../../../domain/access";
import { DAY_MS } from "../../../domain/days";
import { getLargestOverrunLookups } from "../../../domain/lookups/reports";
import { STATUSES } from "../../../domain/model";
import { getSpend, type Spend, type Totals } from "../../../domain/reports/documents";
import { MAX_FLAGGED_ROWS, type Report, type SpendRow } from "../../../domain/reports/model";
import { listFlaggedRows } from "../../../domain/reports/registerRows";
import { addSums } from "../../../domain/reports/sums";
import { reportFilters, type ReportFilters } from "../../../domain/schemas/reports";
import { checkInput } from "../checks";
import type { Handler } from "../context";
import { Reader } from "../store/reader";
import { checkReportCaller } from "./checks";
import { readCurrentName } from "./names";
import { readEntryRequest } from "./register";
import { addSubtotals, readSubtotals, type Subtotal } from "./totals";

type SpendGroup = Spend & { id: string };

function getAverageApprovalDays({ approvalCount = 0, approvalDurationMs = 0 }: Totals): number | null {
  if (approvalCount === 0) return null;
  const averageDays = approvalDurationMs / approvalCount / DAY_MS;
  return Math.round(averageDays * 10) / 10;
}

function listStatusCounts({ requestCountByStatus = {} }: Totals): Report["statusCounts"] {
  return STATUSES.pr
    .map((status) => ({ status, requestCount: requestCountByStatus[status] ?? 0 }))
    .filter(({ requestCount }) => requestCount > 0);
}

/** Adds up the spend of each ID. An ID with neither an order nor a refund is omitted. */
function groupSpend(terms: Record<string, Partial<Spend>>[]): SpendGroup[] {
  return Object.entries(addSums(terms)).map(([id, spend]) => ({ id, orderCount: 0, spendPaise: 0, ...spend }));
}

async function buildSpendRows(
  reader: Reader,
  collection: "departments" | "costCentres",
  groups: SpendGroup[],
): Promise<SpendRow[]> {
  const rows = await Promise.all(
    groups.map(async (group) => ({ ...group, name: await readCurrentName(reader, collection, group.id) })),
  );
  return rows.sort((a, b) => b.spendPaise - a.spendPaise);
}

/** The requests with the largest overruns. */
async function readFlaggedRows(reader: Reader, caller: Person, filters: ReportFilters) {
  const lookups = getLargestOverrunLookups(caller, filters);
  const overruns = (await Promise.all(lookups.map((lookup) => reader.find(lookup, MAX_FLAGGED_ROWS)))).flat();
  const largestOverruns = overruns.sort((a, b) => b.overrunPaise - a.overrunPaise).slice(0, MAX_FLAGGED_ROWS);
  const requests = await Promise.all(largestOverruns.map((entry) => readEntryRequest(reader, entry)));
  return requests.flatMap(listFlaggedRows);
}

async function buildFigures(reader: Reader, subtotals: Subtotal[]) {
  const byMonth = groupSpend(subtotals.map(({ month, totals }) => ({ [month]: getSpend(totals) })));
  const byDepartment = groupSpend(subtotals.map(({ departmentId, totals }) => ({ [departmentId]: getSpend(totals) })));
  const byCostCentre = groupSpend(subtotals.map(({ totals }) => totals.spendByCostCentreId ?? {}));
  const [spendByDepartment, spendByCostCentre] = await Promise.all([
    buildSpendRows(reader, "departments", byDepartment),
    buildSpendRows(reader, "costCentres", byCostCentre),
  ]);

  const totals = addSubtotals(subtotals);
  const { spendPaise, orderCount } = getSpend(totals);
  return {
    totalSpendPaise: spendPaise,
    orderCount,
    spendByMonth: byMonth.sort((a, b) => a.id.localeCompare(b.id)).map(({ id, ...spend }) => ({ month: id, ...spend })),
    spendByDepartment,
    spendByCostCentre,
    statusCounts: listStatusCounts(totals),
    approvalCount: totals.approvalCount ?? 0,
    averageApprovalDays: getAverageApprovalDays(totals),
    flaggedCount: totals.flaggedCount ?? 0,
  };
}

export const getReport: Handler<Report> = async ({ db, signIn }, callerId, data) => {
  const filters = checkInput(reportFilters, data);
  const reader = new Reader(db);
  const caller = await checkReportCaller(reader, callerId, signIn);
  const [figures, flaggedRequests, department] = await Promise.all([
    readSubtotals(db, caller, filters).then((subtotals) => buildFigures(reader, subtotals)),
    readFlaggedRows(reader, caller, filters),
    reader.get("departments", filters.departmentId),
  ]);
  return { departmentName: department?.name ?? null, ...figures, flaggedRequests };
};
