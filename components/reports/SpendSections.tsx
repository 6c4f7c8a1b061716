import { getSpendColumns, monthColumns } from "../../domain/reports/columns";
import { buildCsv } from "../../domain/reports/csv";
import type { Report, SpendRow } from "../../domain/reports/model";
import { clampMonth, formatMonth, formatRange, getMonthRange, listMonths } from "../../domain/reports/periods";
import { formatCount } from "../../domain/text";
import { fieldLabels } from "../../domain/words/labels";
import { openSpend } from "../../lib/reports/figureRoutes";
import { palette } from "../../lib/tokens";
import { AmountLine } from "../kit/Fact";
import { Card, Divider } from "../kit/layout";
import { Txt } from "../kit/Txt";
import { ReportSection, type LoadedReport } from "./ReportSection";
import { SpendBars } from "./SpendBars";
import { SpendChart } from "./SpendChart";
import { SpendHeadline } from "./SpendHeadline";

const MAX_CHART_MONTHS = 12;
const INITIAL_ROW_COUNT = 12;
const REPORT_FIELDS = { departmentId: "spendByDepartment", costCentreId: "spendByCostCentre" } as const;

/** Every month from the first with spend to the last, or none if they are too many for their labels to fit. */
function listChartMonths({ spendByMonth }: Report) {
  const [first, last] = [spendByMonth[0], spendByMonth.at(-1)];
  if (!first || !last) return [];
  const months = listMonths({ from: getMonthRange(first.month).from, to: getMonthRange(last.month).to });
  if (months.length > MAX_CHART_MONTHS) return [];
  return months.map((month) => spendByMonth.find((row) => row.month === month) ?? { month, spendPaise: 0 });
}

export function TotalSpendCard({ source: { report, filters } }: { source: LoadedReport }) {
  return (
    <Card gap="xs" role="region" aria-label="Total spend">
      <SpendHeadline
        label={`Spend, ${formatRange(filters)}`}
        paise={report.totalSpendPaise}
        onPress={() => openSpend(filters)}
      />
      <SpendChart months={listChartMonths(report)} />
      <Txt as="fine">
        Paid for {formatCount(report.orderCount, "order")} by order date, less refunds by refund date, including GST and
        delivery. A cancelled order counts nothing. The first and last day are included.
      </Txt>
    </Card>
  );
}

function SpendRows({
  rows,
  totalPaise,
  onOpen,
}: {
  rows: SpendRow[];
  totalPaise: number;
  onOpen: (id: string) => void;
}) {
  if (rows.length === 0) return <Txt color={palette.second}>No orders in these dates</Txt>;
  return (
    <>
      <SpendBars rows={rows} initialRowCount={INITIAL_ROW_COUNT} onOpen={onOpen} />
      <Divider />
      <AmountLine strong label="Total" paise={totalPaise} />
    </>
  );
}

export function GroupSpendSection({
  source,
  groupField,
}: {
  source: LoadedReport;
  groupField: keyof typeof REPORT_FIELDS;
}) {
  const groupLabel = fieldLabels[groupField];
  const getRows = (report: Report) => report[REPORT_FIELDS[groupField]];
  return (
    <ReportSection
      title={`Spend by ${groupLabel.toLowerCase()}`}
      source={source}
      createCsv={(report) => buildCsv(getSpendColumns(groupLabel), getRows(report))}
    >
      <SpendRows
        rows={getRows(source.report)}
        totalPaise={source.report.totalSpendPaise}
        onOpen={(id) => openSpend({ ...source.filters, [groupField]: id })}
      />
    </ReportSection>
  );
}

export function MonthSpendSection({ source }: { source: LoadedReport }) {
  const { report, filters } = source;
  return (
    <ReportSection
      title="Spend by month"
      source={source}
      createCsv={({ spendByMonth }) => buildCsv(monthColumns, spendByMonth)}
    >
      <SpendRows
        rows={report.spendByMonth.map(({ month, ...spend }) => ({
          id: month,
          name: formatMonth(month, "withYear"),
          ...spend,
        }))}
        totalPaise={report.totalSpendPaise}
        onOpen={(month) => openSpend({ ...filters, ...clampMonth(month, filters) })}
      />
    </ReportSection>
  );
}
