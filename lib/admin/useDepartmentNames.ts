import { allOf } from "../../domain/lookups/administered";
import { useAll } from "../reading/hooks";

/** Department names by ID; empty until the departments have loaded. */
export function useDepartmentNames(): Map<string | null, string> {
  const departments = useAll(allOf("departments")).data ?? [];
  return new Map(departments.map(({ id, name }) => [id, name]));
}
