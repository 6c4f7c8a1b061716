import { addDays, getMonthStart } from "../days";
import type { Day } from "../model";

/** Both ends are inclusive. */
interface DateRange {
  from: Day;
  to: Day;
}

function getMonthRange(day: Day): DateRange {
  const from = getMonthStart(day);
  const nextMonthStart = getMonthStart(addDays(from, 31));
  return { from, to: addDays(nextMonthStart, -1) };
}

/** The Indian financial year, 1 April to 31 March, that contains `day`. */
export function getFinancialYearRange(day: Day): DateRange {
  const calendarYear = Number(day.slice(0, 4));
  const startYear = day >= `${calendarYear}-04-01` ? calendarYear : calendarYear - 1;
  return { from: `${startYear}-04-01`, to: `${startYear + 1}-03-31` };
}

export function getPresetPeriods(today: Day): (DateRange & { label: string })[] {
  const month = getMonthRange(today);
  const financialYear = getFinancialYearRange(today);
  return [
    { label: "This month", ...month },
    { label: "Last month", ...getMonthRange(addDays(month.from, -1)) },
    { label: "This financial year", ...financialYear },
    { label: "Last financial year", ...getFinancialYearRange(addDays(financialYear.from, -1)) },
  ];
}
