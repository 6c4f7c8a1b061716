import { useState } from "react";
import { getDay } from "../../domain/days";
import { getMonthlySpendLookup } from "../../domain/lookups/reports";
import type { Department } from "../../domain/model";
import { refusals } from "../../domain/refusals";
import type { MonthlySpend } from "../../domain/reports/documents";
import { listDepartmentSpend, listMonthTotals } from "../../domain/reports/monthlySpend";
import {
  formatMonth,
  getMonth,
  getMonthRange,
  getRecentRange,
  type DateRange,
  type Month,
} from "../../domain/reports/periods";
import { useAll } from "../../lib/reading/hooks";
import { useDepartments } from "../../lib/reading/masterData";
import { openSpend } from "../../lib/reports/figureRoutes";
import { useNow } from "../../lib/useNow";
import { Card, Divider } from "../kit/layout";
import { NotLoaded } from "../kit/Loaded";
import { Txt } from "../kit/Txt";
import { SpendBars } from "../reports/SpendBars";
import { SpendChart } from "../reports/SpendChart";
import { SpendHeadline } from "../reports/SpendHeadline";

const INITIAL_DEPARTMENT_COUNT = 3;

interface Props {
  range: DateRange;
  monthlySpend: MonthlySpend[];
  departments: Department[];
}

function SpendFigures({ range, monthlySpend, departments }: Props) {
  const [pressedMonth, setPressedMonth] = useState<Month | null>(null);
  const months = listMonthTotals(range, monthlySpend);
  if (!months) return <Txt>{refusals["sum-too-large"].message}</Txt>;

  const month = pressedMonth ?? getMonth(range.to);
  const departmentRows = listDepartmentSpend(
    monthlySpend.find((spend) => spend.month === month),
    departments,
  );
  return (
    <>
      <SpendHeadline
        label={`Spend in ${formatMonth(month, "long")}`}
        paise={months.find((total) => total.month === month)?.spendPaise ?? 0}
        onPress={() => openSpend(getMonthRange(month))}
      />
      <SpendChart months={months} selection={{ month, onChange: setPressedMonth }} />
      {departmentRows.length > 0 && <Divider />}
      <SpendBars
        rows={departmentRows}
        initialRowCount={INITIAL_DEPARTMENT_COUNT}
        onOpen={(departmentId) => openSpend({ ...getMonthRange(month), departmentId })}
      />
    </>
  );
}

/** The company's recent spend by month, and the selected month's by department. */
export function SpendCard() {
  const range = getRecentRange(getDay(useNow()));
  const monthlySpend = useAll(getMonthlySpendLookup(range));
  const departments = useDepartments();
  return (
    <Card gap="xs" role="region" aria-label="Spend">
      {monthlySpend.data && departments.data ? (
        <SpendFigures range={range} monthlySpend={monthlySpend.data} departments={departments.data} />
      ) : (
        <NotLoaded query={monthlySpend.data ? departments : monthlySpend} what="the spend" />
      )}
    </Card>
  );
}
