import type { Department } from "../model";
import { Refusal } from "../refusals";
import type { MonthlySpend } from "./documents";
import { listMonths, type DateRange } from "./periods";
import { addExactly } from "./sums";

/** The spend of every month of `range`, or null if one of them is too large to be exact. */
export function listMonthTotals(range: DateRange, monthlySpend: MonthlySpend[]) {
  try {
    return listMonths(range).map((month) => {
      const amounts = Object.values(monthlySpend.find((spend) => spend.month === month)?.sums ?? {});
      return { month, spendPaise: amounts.reduce(addExactly, 0) };
    });
  } catch (error) {
    if (error instanceof Refusal) return null;
    throw error;
  }
}

/** The departments whose spend in the month is not 0, largest first. */
export function listDepartmentSpend(monthlySpend: MonthlySpend | undefined, departments: Department[]) {
  const paiseById = new Map(Object.entries(monthlySpend?.sums ?? {}));
  return departments
    .map(({ id, name }) => ({ id, name, spendPaise: paiseById.get(id) ?? 0 }))
    .filter(({ spendPaise }) => spendPaise !== 0)
    .sort((a, b) => b.spendPaise - a.spendPaise);
}
