import { isAuditor, type Person } from "../access";
import type { PurchaseRequest, Status } from "../model";
import type { ReportFilters } from "../schemas/reports";
import { getDayRangeConditions, is, type Condition, type Lookup } from "./lookup";

export type RequestLookup = Lookup<PurchaseRequest>;

// Firestore expands `in` to one branch per value, and allows a query 100 filters and sort orders in total.
const MAX_IN_VALUES = 24;

/**
 * The department conditions for the caller, one list per query; the queries' results are disjoint.
 * An HOD is limited to the departments they head, whatever `departmentId` is.
 */
function getScopes(caller: Person, departmentId: string | null): Condition[][] {
  if (isAuditor(caller)) return [departmentId ? [is("departmentId", departmentId)] : []];

  const departmentIds = caller.headedDepartmentIds.filter((id) => departmentId === null || id === departmentId);
  const scopes: Condition[][] = [];
  for (let start = 0; start < departmentIds.length; start += MAX_IN_VALUES) {
    scopes.push([["departmentId", "in", departmentIds.slice(start, start + MAX_IN_VALUES)]]);
  }
  return scopes;
}

export function getReportLookups(caller: Person, { from, to, departmentId }: ReportFilters) {
  const buildLookups = (orderBy: RequestLookup["orderBy"], conditions: Condition[]): RequestLookup[] =>
    getScopes(caller, departmentId).map((scope) => ({
      collection: "purchaseRequests",
      anyOf: [[...scope, ...conditions]],
      orderBy,
    }));

  const orderDateRange: Condition[] = [
    ["order.orderDate", ">=", from],
    ["order.orderDate", "<=", to],
  ];

  return {
    ordered: buildLookups(["order.orderDate", "asc"], orderDateRange),
    approved: buildLookups(["approvedAt", "asc"], getDayRangeConditions("approvedAt", from, to)).map((lookup) => ({
      ...lookup,
      sumField: "approvalDurationMs",
    })),
    getCreatedWithStatus: (status: Status) =>
      buildLookups(["createdAt", "desc"], [is("status", status), ...getDayRangeConditions("createdAt", from, to)]),
  };
}

export type ReportLookups = ReturnType<typeof getReportLookups>;
