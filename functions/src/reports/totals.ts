import type { Firestore } from "firebase-admin/firestore";
import type { Person } from "../../../domain/access";
import { getTotalsLookups } from "../../../domain/lookups/reports";
import type { DepartmentTotals, Totals } from "../../../domain/reports/documents";
import { containsMonth, listPartialMonthDays, type Month } from "../../../domain/reports/periods";
import { addSums } from "../../../domain/reports/sums";
import type { ReportFilters } from "../../../domain/schemas/reports";
import { toQuery } from "../store/queries";

/** One department's totals for those days of `month` that are within the report's range. */
export interface Subtotal {
  departmentId: string;
  month: Month;
  totals: Totals;
}

/** Reads one document for each department and month, however many requests there are. */
export async function readSubtotals(db: Firestore, caller: Person, filters: ReportFilters): Promise<Subtotal[]> {
  const dayFields = listPartialMonthDays(filters).map((day) => `sums.byDay.${day}`);
  const snapshots = await Promise.all(
    getTotalsLookups(caller, filters).map((lookup) =>
      toQuery(db, lookup)
        .select("departmentId", "month", "sums.wholeMonth", ...dayFields)
        .get(),
    ),
  );

  return snapshots
    .flatMap(({ docs }) => docs.map((snapshot) => snapshot.data() as DepartmentTotals))
    .map(({ departmentId, month, sums: { wholeMonth = {}, byDay = {} } }) => ({
      departmentId,
      month,
      totals: containsMonth(filters, month) ? wholeMonth : addSums(Object.values(byDay)),
    }));
}

export const addSubtotals = (subtotals: Subtotal[]): Totals => addSums(subtotals.map(({ totals }) => totals));
