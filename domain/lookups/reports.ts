import { isAuditor, type Person } from "../access";
import { splitIntoChunks } from "../chunk";
import type { AuditEvent } from "../events";
import type { PurchaseRequest } from "../model";
import type { DatedEntry, DepartmentTotals, MonthlySpend, OverrunEntry } from "../reports/documents";
import { getMonth, type DateRange, type Month } from "../reports/periods";
import type { CountFilters, RegisterFilters, ReportFilters } from "../schemas/reports";
import { APPROVED_UNORDERED } from "../workflow";
import { getDayRangeConditions, compactConditions, is, type Condition, type Lookup } from "./lookup";

// Firestore expands `in` to one branch per value, and allows a query 100 filters and sort orders in total.
const MAX_IN_VALUES = 24;

/**
 * The department conditions for the caller, one list per query; the queries' results are disjoint.
 * An HOD is limited to the departments they head, whatever `departmentId` is.
 */
function getScopes(caller: Person, departmentId: string | null): Condition[][] {
  if (isAuditor(caller)) return [departmentId ? [is("departmentId", departmentId)] : []];

  const departmentIds = caller.headedDepartmentIds.filter((id) => departmentId === null || id === departmentId);
  return splitIntoChunks(departmentIds, MAX_IN_VALUES).map((ids) => [["departmentId", "in", ids]]);
}

const getRangeConditions = (field: string, { from, to }: DateRange): Condition[] => [
  [field, ">=", from],
  [field, "<=", to],
];

export const getTotalsLookups = (caller: Person, { from, to, departmentId }: ReportFilters) =>
  getScopes(caller, departmentId).map((scope): Lookup<DepartmentTotals> => ({
    collection: "reportTotals",
    anyOf: [[...scope, ...getRangeConditions("month", { from: getMonth(from), to: getMonth(to) })]],
    orderBy: ["month", "asc"],
  }));

export const getLargestOverrunLookups = (caller: Person, filters: ReportFilters) =>
  getScopes(caller, filters.departmentId).map((scope): Lookup<OverrunEntry> => ({
    collection: "overruns",
    anyOf: [[...scope, ["overrunPaise", ">=", 0], ...getRangeConditions("date", filters)]],
    orderBy: ["overrunPaise", "desc"],
  }));

export const getRegisterLookups = (
  caller: Person,
  { departmentId, costCentreId, flagged, ...range }: RegisterFilters,
) =>
  getScopes(caller, departmentId).map((scope): Lookup<DatedEntry> => ({
    collection: flagged ? "overruns" : "registerEntries",
    anyOf: [
      compactConditions(
        ...scope,
        costCentreId && is("costCentreId", costCentreId),
        ...getRangeConditions("date", range),
      ),
    ],
    orderBy: ["date", "asc"],
  }));

export const getEventRangeLookup = ({ from, to }: DateRange): Lookup<AuditEvent> => ({
  collection: "auditEvents",
  anyOf: [getDayRangeConditions("at", from, to)],
  orderBy: ["at", "asc"],
});

/** The requests created in the range that have `status`, or without one, those approved in the range. */
export function getCountedRequestLookups(viewer: Person, { from, to, departmentId, status }: CountFilters) {
  const timeField = status ? "createdAt" : "approvedAt";
  return getScopes(viewer, departmentId).map((scope): Lookup<PurchaseRequest> => ({
    collection: "purchaseRequests",
    anyOf: [compactConditions(...scope, status && is("status", status), ...getDayRangeConditions(timeField, from, to))],
    orderBy: [timeField, "desc"],
  }));
}

export const getMonthlySpendLookup = ({ from, to }: DateRange): Lookup<MonthlySpend> => ({
  collection: "monthlySpend",
  anyOf: [getRangeConditions("month", { from: getMonth(from), to: getMonth(to) })],
  orderBy: ["month", "asc"],
});

/** A query and not a read by ID, because the rules deny a read of a missing document. */
export const getDepartmentMonthLookup = (departmentId: string, month: Month): Lookup<DepartmentTotals> => ({
  collection: "reportTotals",
  anyOf: [[is("departmentId", departmentId), ...getRangeConditions("month", { from: month, to: month })]],
  orderBy: ["month", "asc"],
});

/** For a sum of its sort field. `departmentId` is null for the whole company. */
export const getUnorderedAmountLookup = (departmentId: string | null): Lookup<PurchaseRequest> => ({
  collection: "purchaseRequests",
  anyOf: [compactConditions(departmentId && is("departmentId", departmentId), ["status", "in", APPROVED_UNORDERED])],
  orderBy: ["approvedTotalPaise", "asc"],
});
