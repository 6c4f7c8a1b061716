import { router } from "expo-router";
import type { Department } from "../../domain/model";
import { planRerouting, type RoutedRecord } from "../../domain/rerouting";
import { useAttentionItems, type AttentionItems } from "../../lib/admin/useAttentionItems";
import { paths } from "../../lib/paths";
import { RerouteCallout } from "../approvals/RerouteOffer";
import { ActionButton } from "../kit/ActionButton";
import { Callout } from "../kit/Callout";
import { RowsCard } from "../kit/layout";
import { NotLoaded, Staleness } from "../kit/Loaded";
import { MenuRow } from "../kit/MenuRow";
import { DepartureRow } from "../leavers/DepartureRow";
import { useDepartmentEditor } from "./DepartmentEditor";
import { DepartmentProblemRow } from "./DepartmentProblemRow";

function MisroutedRow({ record, route }: RoutedRecord) {
  return (
    <MenuRow
      icon="shuffle"
      tone="waiting"
      title={`${record.number} ${record.title}`}
      detail={`With ${record.hodName}; would now go to ${route?.approver.name}`}
      onPress={() => router.navigate(paths.record(record))}
    />
  );
}

/** The most urgent first. */
function renderRows(items: AttentionItems, editDepartment: (department: Department) => void) {
  const renderDepartments = ({ lacksHead }: { lacksHead: boolean }) =>
    items.departmentProblems
      .filter(({ cause }) => (cause === "no-head") === lacksHead)
      .map(({ department, cause }) => (
        <DepartmentProblemRow
          key={department.id}
          department={department}
          cause={cause}
          onPress={() => editDepartment(department)}
        />
      ));
  return [
    ...renderDepartments({ lacksHead: true }),
    ...items.departureCounts.map((departure) => <DepartureRow key={departure.role} {...departure} />),
    ...items.misroutedRecords.map((misrouted) => <MisroutedRow key={misrouted.record.id} {...misrouted} />),
    ...renderDepartments({ lacksHead: false }),
  ];
}

/** What only an admin can set moving again. Rows beyond `maxRowCount` are left to the Admin screen. */
export function AttentionList({ maxRowCount = Infinity }: { maxRowCount?: number }) {
  const { items, statusQuery, pendingList } = useAttentionItems();
  const { editDepartment, departmentEditor } = useDepartmentEditor();
  if (!items) return <NotLoaded query={statusQuery} what="what needs attention" />;

  const rows = renderRows(items, editDepartment);
  return (
    <>
      <Staleness query={statusQuery} />
      {planRerouting(items.misroutedRecords).groups.map((group) => (
        <RerouteCallout key={group.approver.id} group={group} />
      ))}
      {rows.length === 0 && !pendingList.hasNextPage && (
        <Callout tone="good" icon="check" message="Nothing needs your attention" />
      )}
      {rows.length > 0 && (
        <RowsCard>
          {rows.slice(0, maxRowCount)}
          {rows.length > maxRowCount && (
            <MenuRow
              icon="more-horizontal"
              title={`See ${rows.length - maxRowCount} more`}
              onPress={() => router.navigate("/admin")}
            />
          )}
        </RowsCard>
      )}
      {pendingList.hasNextPage && (
        <Callout tone="quiet" message="Routing was checked for the records that have waited longest">
          <ActionButton
            small
            online
            label="Check more"
            loading={pendingList.isFetchingNextPage}
            onPress={() => void pendingList.fetchNextPage()}
          />
        </Callout>
      )}
      {departmentEditor}
    </>
  );
}
