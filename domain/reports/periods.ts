import { addMonths } from "date-fns/addMonths";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { addDays, formatDay, getMonthStart } from "../days";
import type { Day } from "../model";

/** A month in Indian Standard Time, as `YYYY-MM`. */
export type Month = string;

/** Both ends are inclusive. */
export interface DateRange {
  from: Day;
  to: Day;
}

export const getMonth = (day: Day): Month => day.slice(0, 7);

export function getMonthRange(month: Month): DateRange {
  const from = `${month}-01`;
  const nextMonthStart = getMonthStart(addDays(from, 31));
  return { from, to: addDays(nextMonthStart, -1) };
}

/** The days of `month` that are within `range`, which must overlap it. */
export function clampMonth(month: Month, range: DateRange): DateRange {
  const { from, to } = getMonthRange(month);
  return { from: from < range.from ? range.from : from, to: to > range.to ? range.to : to };
}

export function containsMonth(range: DateRange, month: Month): boolean {
  const { from, to } = getMonthRange(month);
  return range.from <= from && to <= range.to;
}

/** Every month that overlaps the range, in order. */
export function listMonths({ from, to }: DateRange): Month[] {
  const months: Month[] = [];
  for (let day = from; day <= to; day = addDays(getMonthRange(getMonth(day)).to, 1)) months.push(getMonth(day));
  return months;
}

/** The days of `range` whose month it contains only in part: at most 60, at its two ends. */
export function listPartialMonthDays(range: DateRange): Day[] {
  const days: Day[] = [];
  for (const month of new Set([getMonth(range.from), getMonth(range.to)])) {
    if (containsMonth(range, month)) continue;
    const { from, to } = clampMonth(month, range);
    for (let day = from; day <= to; day = addDays(day, 1)) days.push(day);
  }
  return days;
}

const MONTH_PATTERNS = { short: "MMM", long: "MMMM", withYear: "MMMM yyyy" };

/** "Jan", "January" or "January 2027" */
export const formatMonth = (month: Month, style: keyof typeof MONTH_PATTERNS) =>
  format(parseISO(month), MONTH_PATTERNS[style]);

/** "January 2027" for exactly one month, otherwise "1 Apr 2026 to 31 Mar 2027" */
export function formatRange({ from, to }: DateRange): string {
  const month = getMonth(from);
  const isOneMonth = month === getMonth(to) && containsMonth({ from, to }, month);
  return isOneMonth ? formatMonth(month, "withYear") : `${formatDay(from)} to ${formatDay(to)}`;
}

/** The Indian financial year, 1 April to 31 March, that contains `day`. */
export function getFinancialYearRange(day: Day): DateRange {
  const calendarYear = Number(day.slice(0, 4));
  const startYear = day >= `${calendarYear}-04-01` ? calendarYear : calendarYear - 1;
  return { from: `${startYear}-04-01`, to: `${startYear + 1}-03-31` };
}

/** The financial year so far, extended backwards to at least six months. */
export function getRecentRange(today: Day): DateRange {
  const sixMonthsStart = format(addMonths(parseISO(today), -5), "yyyy-MM-01");
  const yearStart = getFinancialYearRange(today).from;
  return { from: sixMonthsStart < yearStart ? sixMonthsStart : yearStart, to: today };
}

export function getPresetPeriods(today: Day): (DateRange & { label: string })[] {
  const month = getMonthRange(getMonth(today));
  const financialYear = getFinancialYearRange(today);
  return [
    { label: "This financial year", ...financialYear },
    { label: "Last financial year", ...getFinancialYearRange(addDays(financialYear.from, -1)) },
    { label: "This month", ...month },
    { label: "Last month", ...getMonthRange(getMonth(addDays(month.from, -1))) },
  ];
}
