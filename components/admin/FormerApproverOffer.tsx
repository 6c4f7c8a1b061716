import { getApproverPendingLookups } from "../../domain/lookups/records";
import type { AnyRecord, Department, User } from "../../domain/model";
import { formatCount } from "../../domain/text";
import { useDepartment } from "../../lib/reading/masterData";
import { RerouteOffer } from "../approvals/RerouteOffer";
import { ActionButton } from "../kit/ActionButton";
import { Callout } from "../kit/Callout";
import { useDepartmentEditor } from "./DepartmentEditor";

function EditDepartmentButton({
  departmentId,
  onPress,
}: {
  departmentId: string;
  onPress: (department: Department) => void;
}) {
  const department = useDepartment(departmentId).data;
  return (
    department && <ActionButton small online label={`Edit ${department.name}`} onPress={() => onPress(department)} />
  );
}

/** The departments whose settings leave `records` without an approver. */
function getDepartmentIdsToEdit({ headedDepartmentIds }: User, records: AnyRecord[]) {
  if (headedDepartmentIds.length > 0) return headedDepartmentIds;
  return [...new Set(records.flatMap(({ departmentId }) => departmentId ?? []))];
}

/** The next step for the submitted records of a user who can no longer decide them. */
export function FormerApproverOffer({ user }: { user: User }) {
  const { editDepartment, departmentEditor } = useDepartmentEditor();

  const renderRemaining = (records: AnyRecord[]) => (
    <Callout
      tone="bad"
      icon="alert-circle"
      message={`${formatCount(records.length, "record has", "records have")} no approver`}
      help="Name a new head of department, then reroute here. A head's own records go to the parent department's head."
    >
      {getDepartmentIdsToEdit(user, records).map((id) => (
        <EditDepartmentButton key={id} departmentId={id} onPress={editDepartment} />
      ))}
    </Callout>
  );

  return (
    <>
      <RerouteOffer lookups={getApproverPendingLookups(user.id)} renderRemaining={renderRemaining} />
      {departmentEditor}
    </>
  );
}
