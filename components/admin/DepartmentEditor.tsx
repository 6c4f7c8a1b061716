import { useState } from "react";
import * as z from "zod";
import { lengths } from "../../domain/limits";
import type { Department } from "../../domain/model";
import { departmentFields } from "../../domain/schemas/admin";
import { fieldLabels } from "../../domain/words/labels";
import { useEditForm } from "../../lib/forms/useEditForm";
import { useDepartment } from "../../lib/reading/masterData";
import { SheetHost } from "../kit/BottomSheet";
import { DepartmentField } from "../kit/DepartmentField";
import { TextField } from "../kit/TextField";
import { EditorSheet, type EditorProps } from "./EditorSheet";
import { HodPicker } from "./HodPicker";

interface DepartmentEditorProps extends EditorProps<Department> {
  /** Called after a save that changed the head, with the department as it was before. */
  onHodChanged?: (department: Department) => void;
}

const editorSchema = departmentFields.extend({
  hodSearchText: z.string().trim().max(0, "Choose a person from the list"),
});

export function DepartmentEditor({ item, onClose, onHodChanged }: DepartmentEditorProps) {
  const storedValues = {
    name: item?.name ?? "",
    hodUserId: item?.hodUserId ?? null,
    parentDepartmentId: item?.parentDepartmentId ?? null,
    hodSearchText: "",
    active: item?.active ?? true,
  };
  const form = useEditForm(storedValues, editorSchema);
  // `item` can already hold the saved head by the time that `onSaved` is called.
  const [initialItem] = useState(item);
  const hasNewHod = initialItem !== null && form.values.hodUserId !== initialItem.hodUserId;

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
      onSaved={hasNewHod ? () => onHodChanged?.(initialItem) : undefined}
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

/** Opens the editor from outside the Departments list. The caller renders `departmentEditor`. */
export function useDepartmentEditor() {
  const [openedDepartment, setOpenedDepartment] = useState<Department | null>(null);
  // After a version conflict the editor needs the refetched department.
  const currentDepartment = useDepartment(openedDepartment?.id ?? null).data;
  return {
    editDepartment: (department: Department) => setOpenedDepartment(department),
    departmentEditor: openedDepartment && (
      <SheetHost>
        <DepartmentEditor item={currentDepartment ?? openedDepartment} onClose={() => setOpenedDepartment(null)} />
      </SheetHost>
    ),
  };
}
