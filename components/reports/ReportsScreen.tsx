import { useDebounce } from "use-debounce";
import { getDay, formatDay } from "../../domain/days";
import { getFinancialYearRange } from "../../domain/reports/periods";
import { reportFilters, type ReportFilters } from "../../domain/schemas/reports";
import { formatCount } from "../../domain/text";
import { fieldLabels } from "../../domain/words/labels";
import { toFailure } from "../../lib/commands/failure";
import { useValidatedForm } from "../../lib/forms/useValidatedForm";
import { useReport } from "../../lib/reports/useReport";
import { useNow } from "../../lib/useNow";
import { FailureCallout } from "../kit/Callout";
import { HeadlineAmount } from "../kit/HeadlineAmount";
import { Card } from "../kit/layout";
import { NotLoaded, Staleness } from "../kit/Loaded";
import { TabPage } from "../kit/Page";
import { Scroller } from "../kit/Scroller";
import { Txt } from "../kit/Txt";
import { ReportFilterForm, type FilterValues } from "./ReportFilterForm";
import { ApprovalTimeSection, FlaggedSection, RegisterSection, SpendSection, StatusSection } from "./ReportSections";

// The iOS calendar reports every turn of its month wheel as a change.
const FILTER_DEBOUNCE_MS = 300;

function ReportResults({ filters }: { filters: ReportFilters }) {
  const query = useReport(filters);
  const report = query.data;

  const failure = query.error && toFailure(query.error);
  if (failure && failure.reason !== "unconfirmed") return <FailureCallout failure={failure} />;
  if (!report) return <NotLoaded query={query} what="the report" />;

  return (
    <>
      <Staleness query={query} />
      <Card gap="xs" role="region" aria-label="Total spend">
        <Txt as="detail">
          Spend, {formatDay(filters.from)} to {formatDay(filters.to)}
        </Txt>
        <HeadlineAmount paise={report.totalSpendPaise} />
        <Txt as="fine">
          Paid for {formatCount(report.orderCount, "order")}, from placed to closed, including GST and delivery. Counted
          by order date, the first and last day included.
        </Txt>
      </Card>
      <SpendSection
        report={report}
        filters={filters}
        groupLabel={fieldLabels.departmentId}
        rows={report.spendByDepartment}
      />
      <SpendSection
        report={report}
        filters={filters}
        groupLabel={fieldLabels.costCentreId}
        rows={report.spendByCostCentre}
      />
      <StatusSection report={report} filters={filters} />
      <ApprovalTimeSection report={report} filters={filters} />
      <FlaggedSection report={report} filters={filters} />
      <RegisterSection filters={filters} refetchReport={query.refetch} />
    </>
  );
}

export function ReportsScreen() {
  const today = getDay(useNow());
  const initialValues: FilterValues = { ...getFinancialYearRange(today), departmentId: null };
  const form = useValidatedForm(initialValues, reportFilters);
  const [debouncedValues] = useDebounce(form.values, FILTER_DEBOUNCE_MS, { leading: true });
  const filters = reportFilters.safeParse(debouncedValues).data;

  return (
    <TabPage title="Reports">
      <Scroller refreshable>
        <ReportFilterForm form={form} today={today} />
        {filters && <ReportResults filters={filters} />}
      </Scroller>
    </TabPage>
  );
}
