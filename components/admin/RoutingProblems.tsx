import { router } from "expo-router";
import { useState } from "react";
import type { DepartmentProblem, MisroutedRecord } from "../../domain/routingProblems";
import { useRoutingProblems } from "../../lib/admin/useRoutingProblems";
import { paths } from "../../lib/paths";
import { RerouteCallout } from "../approvals/RerouteOffer";
import { ActionButton } from "../kit/ActionButton";
import { Callout } from "../kit/Callout";
import { Caption, RowsCard } from "../kit/layout";
import { NotLoaded, Staleness } from "../kit/Loaded";
import { MenuRow } from "../kit/MenuRow";
import { adminCollections } from "./collections";

const INITIAL_RECORD_LIMIT = 25;
const RECORD_LIMIT_MULTIPLIER = 4;

const problemStyles = {
  approver: { tone: "bad", icon: "alert-circle", detail: "No approver. Name an active head of department." },
  backup: { tone: "waiting", icon: "user-x", detail: "No backup for its head's own purchases and time away." },
} as const;

function DepartmentRow({ department, missingRole }: DepartmentProblem) {
  const openDepartments = () => router.navigate(adminCollections.departments.path);
  return <MenuRow title={department.name} {...problemStyles[missingRole]} onPress={openDepartments} />;
}

function MisroutedRow({ record, approverName }: MisroutedRecord) {
  return (
    <MenuRow
      icon="shuffle"
      tone={approverName === null ? "bad" : "waiting"}
      title={`${record.number} ${record.title}`}
      detail={`With ${record.hodName}; would now go to ${approverName ?? "nobody"}`}
      onPress={() => router.navigate(paths.record(record))}
    />
  );
}

export function RoutingProblems() {
  const [recordLimit, setRecordLimit] = useState(INITIAL_RECORD_LIMIT);
  const query = useRoutingProblems(recordLimit);
  if (!query.data) return <NotLoaded query={query} what="what needs attention" />;

  const { departmentProblems, misroutedRecords, isTruncated } = query.data;
  const reroutableRecords = misroutedRecords
    .filter(({ approverName }) => approverName !== null)
    .map(({ record }) => record);
  const problemCount = departmentProblems.length + misroutedRecords.length;

  const renderDepartmentsMissing = (role: DepartmentProblem["missingRole"]) =>
    departmentProblems
      .filter(({ missingRole }) => missingRole === role)
      .map((problem) => <DepartmentRow key={problem.department.id} {...problem} />);

  return (
    <>
      <Caption>Needs attention</Caption>
      <Staleness query={query} />
      <RerouteCallout
        key={recordLimit}
        recordCount={reroutableRecords.length}
        loadRecords={() => reroutableRecords}
        where="for a new approver"
        label="Reroute"
      />
      {problemCount === 0 && !isTruncated && <Callout tone="good" icon="check" message="Nothing is stuck" />}
      {problemCount > 0 && (
        <RowsCard>
          {renderDepartmentsMissing("approver")}
          {misroutedRecords.map((problem) => (
            <MisroutedRow key={problem.record.id} {...problem} />
          ))}
          {renderDepartmentsMissing("backup")}
        </RowsCard>
      )}
      {isTruncated && (
        <Callout tone="quiet" message="Only the records that have waited longest were checked">
          <ActionButton
            small
            online
            label="Check more"
            loading={query.isFetching}
            onPress={() => setRecordLimit(recordLimit * RECORD_LIMIT_MULTIPLIER)}
          />
        </Callout>
      )}
    </>
  );
}
