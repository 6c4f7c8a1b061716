import { allOf } from "../../domain/lookups/administered";
import type { Department } from "../../domain/model";
import { fieldLabels } from "../../domain/words/labels";
import type { Binding } from "../../lib/forms/useCheckedForm";
import { useAll } from "../../lib/reading/hooks";
import { MasterEntry } from "./MasterEntry";

interface Props extends Binding<string | null> {
  label?: string;
  hint?: string;
  /** Adds null as an option, with this label. */
  none?: string;
  /** Selects the departments to list; by default the active ones. */
  filter?: (department: Department) => boolean;
}

export function DepartmentEntry({ label = fieldLabels.departmentId, filter, ...props }: Props) {
  const departments = useAll(allOf("departments"));
  return <MasterEntry label={label} reading={departments} nameOf={({ name }) => name} offers={filter} {...props} />;
}
