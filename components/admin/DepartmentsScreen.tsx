import { useState } from "react";
import * as z from "zod";
import { isActiveHod } from "../../domain/access";
import { lengths } from "../../domain/limits";
import { getDepartmentPendingLookups } from "../../domain/lookups/records";
import type { Department } from "../../domain/model";
import { departmentFields } from "../../domain/schemas/admin";
import type { Receipt } from "../../domain/schemas/commands";
import { joinWithDots } from "../../domain/text";
import { fieldLabels } from "../../domain/words/labels";
import { useEditForm } from "../../lib/forms/useEditForm";
import { useOne } from "../../lib/reading/hooks";
import { RerouteOffer } from "../approvals/RerouteOffer";
import { DepartmentField } from "../kit/DepartmentField";
import { TextField } from "../kit/TextField";
import { AdminList } from "./AdminList";
import { EditorSheet, type EditorProps } from "./EditorSheet";
import { HodPicker } from "./HodPicker";
import { ItemRow, type ItemRowProps } from "./ItemRow";

interface DepartmentEditorProps extends EditorProps<Department> {
  onHodChanged: (department: Receipt) => void;
}

const editorSchema = departmentFields.extend({
  hodSearchText: z.string().trim().max(0, "Choose a person from the list"),
});

function DepartmentEditor({ item, onClose, onHodChanged }: DepartmentEditorProps) {
  const storedValues = {
    name: item?.name ?? "",
    hodUserId: item?.hodUserId ?? null,
    parentDepartmentId: item?.parentDepartmentId ?? null,
    hodSearchText: "",
    active: item?.active ?? true,
  };
  const form = useEditForm(storedValues, editorSchema);

  return (
    <EditorSheet
      collection="departments"
      item={item}
      buildIntent={() =>
        form.whenValid((values) => ({ name: "saveDepartment", fields: departmentFields.parse(values) }))
      }
      form={form}
      activeField={form.bind("active")}
      onClose={onClose}
      onSaved={form.values.hodUserId === storedValues.hodUserId ? undefined : onHodChanged}
    >
      <TextField label={fieldLabels.name} limit={lengths.name.max} autoCapitalize="words" {...form.bind("name")} />
      <DepartmentField
        label={fieldLabels.parentDepartmentId}
        hint="Its head is the backup approver."
        none="None"
        filter={({ id, active }) => active && id !== item?.id}
        {...form.bind("parentDepartmentId")}
      />
      <HodPicker userIdField={form.bind("hodUserId")} searchField={form.bind("hodSearchText")} />
    </EditorSheet>
  );
}

function DepartmentRow({ item, onPress }: ItemRowProps<Department>) {
  const head = useOne("users", item.hodUserId).data;
  const parent = useOne("departments", item.parentDepartmentId).data;
  const lacksApprover = item.hodUserId === null || (head && !isActiveHod(head));
  const detail = joinWithDots(lacksApprover ? "No approver" : head?.displayName, parent && `Under ${parent.name}`);
  return <ItemRow item={item} title={item.name} detail={detail} onPress={onPress} />;
}

export function DepartmentsScreen() {
  const [reassignedDepartment, setReassignedDepartment] = useState<Receipt | null>(null);
  const reassignedName = useOne("departments", reassignedDepartment?.id ?? null).data?.name;

  const rerouteOffer = reassignedDepartment && (
    <RerouteOffer
      key={`${reassignedDepartment.id}/${reassignedDepartment.version}`}
      waiting={getDepartmentPendingLookups(reassignedDepartment.id)}
      where={`in ${reassignedName ?? "this department"}`}
      label="Reroute"
    />
  );

  return (
    <AdminList
      collection="departments"
      header={rerouteOffer}
      renderRow={(props) => <DepartmentRow {...props} />}
      renderEditor={(props) => <DepartmentEditor {...props} onHodChanged={setReassignedDepartment} />}
    />
  );
}
