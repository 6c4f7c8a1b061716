import type { Firestore } from "firebase/firestore/lite";
import { getDepartmentMonthLookup, getUnorderedAmountLookup } from "../../domain/lookups/reports";
import { getSpend } from "../../domain/reports/documents";
import type { Month } from "../../domain/reports/periods";
import { checkExact } from "../../domain/reports/sums";
import { readMany, readSum } from "../reading/firestore";

/** What is approved and has no order yet, whenever it was approved. `departmentId` is null for the whole company. */
export const readUnorderedPaise = async (db: Firestore, departmentId: string | null) =>
  checkExact(await readSum(db, getUnorderedAmountLookup(departmentId)));

export async function readDepartmentSpendPaise(db: Firestore, departmentId: string, month: Month) {
  const [totals] = await readMany(db, getDepartmentMonthLookup(departmentId, month));
  return getSpend(totals?.sums.wholeMonth ?? {}).spendPaise;
}
