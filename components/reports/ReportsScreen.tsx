import { useDebounce } from "use-debounce";
import { getDay } from "../../domain/days";
import { getFinancialYearRange } from "../../domain/reports/periods";
import { reportFilters, type ReportFilters } from "../../domain/schemas/reports";
import { toFailure } from "../../lib/commands/failure";
import { useValidatedForm } from "../../lib/forms/useValidatedForm";
import { useReport } from "../../lib/reports/useReport";
import { useNow } from "../../lib/useNow";
import { FailureCallout } from "../kit/Callout";
import { NotLoaded, Staleness } from "../kit/Loaded";
import { TabPage } from "../kit/Page";
import { Scroller } from "../kit/Scroller";
import { LoadedTime } from "./LoadedTime";
import { ReportFilterForm, type FilterValues } from "./ReportFilterForm";
import {
  ApprovalTimeSection,
  AuditTrailSection,
  FlaggedSection,
  RegisterSection,
  StatusSection,
} from "./ReportSections";
import { GroupSpendSection, MonthSpendSection, TotalSpendCard } from "./SpendSections";

// The iOS calendar reports every turn of its month wheel as a change.
const FILTER_DEBOUNCE_MS = 300;

function ReportResults({ filters }: { filters: ReportFilters }) {
  const query = useReport(filters);
  const report = query.data;

  const failure = query.error && toFailure(query.error);
  if (failure && failure.reason !== "unconfirmed") return <FailureCallout failure={failure} />;
  if (!report) return <NotLoaded query={query} what="the report" />;

  async function refetchReport() {
    const result = await query.refetch();
    if (!result.isSuccess) throw result.error ?? new Error("The report's refetch was cancelled");
    return result.data;
  }

  const source = { report, filters, refetchReport };
  return (
    <>
      <Staleness query={query} />
      <LoadedTime query={query} />
      <TotalSpendCard source={source} />
      <GroupSpendSection source={source} groupField="departmentId" />
      <GroupSpendSection source={source} groupField="costCentreId" />
      <MonthSpendSection source={source} />
      <StatusSection source={source} />
      <ApprovalTimeSection source={source} />
      <FlaggedSection source={source} />
      <RegisterSection source={source} />
      <AuditTrailSection source={source} />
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
