import type { Department } from "../../domain/model";
import { fieldLabels } from "../../domain/words/labels";
import type { Binding } from "../../lib/forms/useValidatedForm";
import { useDepartments } from "../../lib/reading/masterData";
import { MasterDataField } from "./MasterDataField";

interface Props extends Binding<string | null> {
  label?: string;
  hint?: string;
  /** Adds null as an option, with this label. */
  none?: string;
  /** Selects the departments to list; by default the active ones. */
  filter?: (department: Department) => boolean;
}

export function DepartmentField({ label = fieldLabels.departmentId, filter, ...props }: Props) {
  const departments = useDepartments();
  return <MasterDataField label={label} query={departments} getName={({ name }) => name} filter={filter} {...props} />;
}
