import { isAuditor, type Person } from "../access";
import { getDayEnd, getDayStart } from "../days";
import type { PurchaseRequest } from "../model";
import type { ReportFilters } from "../schemas/reports";
import { is, type Condition, type Lookup } from "./lookup";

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
  const buildLookups = (sortField: string, conditions: Condition[]): RequestLookup[] =>
    getScopes(caller, departmentId).map((scope) => ({
      collection: "purchaseRequests",
      anyOf: [[...scope, ...conditions]],
      orderBy: [sortField, "asc"],
    }));

  const [start, end] = [getDayStart(from), getDayEnd(to)];
  const buildOrderLookups = (...conditions: Condition[]) =>
    buildLookups("order.orderDate", [["order.orderDate", ">=", from], ["order.orderDate", "<=", to], ...conditions]);

  return {
    ordered: buildOrderLookups(),
    /** Requests whose `createdAt` to `updatedAt` overlaps the range, which includes all created or approved in it. */
    overlapping: buildLookups("updatedAt", [
      ["updatedAt", ">=", start],
      ["createdAt", "<", end],
    ]),
    /** The part of `ordered` that is not in `overlapping`. It exists because the buyer chooses the order date. */
    otherOrdered: [...buildOrderLookups(["updatedAt", "<", start]), ...buildOrderLookups(["createdAt", ">=", end])],
  };
}

export type ReportLookups = ReturnType<typeof getReportLookups>;
