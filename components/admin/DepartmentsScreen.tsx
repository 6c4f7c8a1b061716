import { useState } from "react";
import { isActiveHod } from "../../domain/access";
import {
  getApproverPendingLookups,
  getDepartmentPendingLookups,
  type RecordLookups,
} from "../../domain/lookups/records";
import type { Department } from "../../domain/model";
import { joinWithDots } from "../../domain/text";
import { useDepartment, useUser } from "../../lib/reading/masterData";
import { RerouteOffer } from "../approvals/RerouteOffer";
import { AdminList } from "./AdminList";
import { DepartmentEditor } from "./DepartmentEditor";
import { ItemRow, type ItemRowProps } from "./ItemRow";

function DepartmentRow({ item, onPress }: ItemRowProps<Department>) {
  const head = useUser(item.hodUserId).data;
  const parent = useDepartment(item.parentDepartmentId).data;
  const lacksApprover = item.hodUserId === null || (head && !isActiveHod(head));
  const detail = joinWithDots(lacksApprover ? "No approver" : head?.displayName, parent && `Under ${parent.name}`);
  return <ItemRow item={item} title={item.name} detail={detail} onPress={onPress} />;
}

/** The records whose route a new head can change: the department's own, and those that its head held as a backup. */
const getAffectedLookups = ({ id, hodUserId }: Department) => [
  ...getDepartmentPendingLookups(id),
  ...(hodUserId ? getApproverPendingLookups(hodUserId) : []),
];

export function DepartmentsScreen() {
  const [affectedLookups, setAffectedLookups] = useState<RecordLookups | null>(null);
  return (
    <AdminList
      collection="departments"
      header={affectedLookups && <RerouteOffer lookups={affectedLookups} />}
      renderRow={(props) => <DepartmentRow {...props} />}
      renderEditor={(props) => (
        <DepartmentEditor
          {...props}
          onHodChanged={(department) => setAffectedLookups(getAffectedLookups(department))}
        />
      )}
    />
  );
}
