import { useState } from "react";
import { lengths } from "../../domain/limits";
import { activeUsersWith } from "../../domain/lookups/administered";
import { waitingIn } from "../../domain/lookups/records";
import type { Department } from "../../domain/model";
import { departmentFields } from "../../domain/schemas/admin";
import type { Receipt } from "../../domain/schemas/commands";
import { dotted } from "../../domain/text";
import { fieldLabels } from "../../domain/words/labels";
import { useDepartmentNames } from "../../lib/admin/useDepartmentNames";
import { useEditForm } from "../../lib/forms/useEditForm";
import { useAll } from "../../lib/reading/hooks";
import { RerouteOffer } from "../approvals/RerouteOffer";
import { DepartmentEntry } from "../kit/DepartmentEntry";
import { TextEntry } from "../kit/TextEntry";
import { AdminList } from "./AdminList";
import { EditorPanel, type EditorProps } from "./EditorPanel";
import { HodPicker } from "./HodPicker";

interface DepartmentEditorProps extends EditorProps<Department> {
  onHodChanged: (department: Receipt) => void;
}

function DepartmentEditor({ item, onClose, onHodChanged }: DepartmentEditorProps) {
  const storedValues = {
    name: item?.name ?? "",
    hodUserId: item?.hodUserId ?? null,
    parentDepartmentId: item?.parentDepartmentId ?? null,
    active: item?.active ?? true,
  };
  const form = useEditForm(storedValues, departmentFields);

  return (
    <EditorPanel
      collection="departments"
      item={item}
      buildIntent={() => form.whenValid((fields) => ({ name: "saveDepartment", fields }))}
      formState={form.formik}
      activeField={form.bind("active")}
      onClose={onClose}
      onSaved={form.values.hodUserId === storedValues.hodUserId ? undefined : onHodChanged}
    >
      <TextEntry label={fieldLabels.name} limit={lengths.name.max} autoCapitalize="words" {...form.bind("name")} />
      <DepartmentEntry
        label={fieldLabels.parentDepartmentId}
        hint="Its head is the backup approver."
        none="None"
        filter={({ id, active }) => active && id !== item?.id}
        {...form.bind("parentDepartmentId")}
      />
      <HodPicker {...form.bind("hodUserId")} />
    </EditorPanel>
  );
}

export function DepartmentsScreen() {
  const departmentNames = useDepartmentNames();
  const hods = useAll(activeUsersWith("hod")).data;
  const [reassignedDepartment, setReassignedDepartment] = useState<Receipt | null>(null);

  function describeDepartment({ name, hodUserId, parentDepartmentId }: Department) {
    const hodName = hods && (hods.find(({ id }) => id === hodUserId)?.displayName ?? "No approver");
    const parentName = departmentNames.get(parentDepartmentId);
    return { title: name, detail: dotted(hodName, parentName && `Under ${parentName}`) };
  }

  const rerouteOffer = reassignedDepartment && (
    <RerouteOffer
      key={`${reassignedDepartment.id}/${reassignedDepartment.version}`}
      waiting={waitingIn(reassignedDepartment.id)}
      where={`in ${departmentNames.get(reassignedDepartment.id) ?? "this department"}`}
      label="Reroute"
    />
  );

  return (
    <AdminList
      collection="departments"
      header={rerouteOffer}
      describeItem={describeDepartment}
      renderEditor={(props) => <DepartmentEditor {...props} onHodChanged={setReassignedDepartment} />}
    />
  );
}
