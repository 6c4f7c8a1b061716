import type { CostCentre, Department } from "../model";
import { costCentreFields } from "../schemas/admin";
import { foldText } from "../text";
import { createDepartmentIndex, describeChange, parseCell, planRows, RowError, type ImportPlan } from "./plan";
import { parseTable } from "./table";

const headings = {
  code: ["Code", "Cost centre code", "Cost center code", "CC code", "Cost centre ID", "Cost center ID"],
  name: ["Cost centre name", "Cost center name", "CC name", "Name", "Cost centre", "Cost center", "Description"],
  department: ["Department name", "Department", "Dept name", "Dept"],
};

export const parseCostCentreTable = (text: string) =>
  parseTable<keyof typeof headings>(text, { headings, keyColumn: "code" });

/** Cost centres match by code, without letter case. An empty cell keeps the stored value. */
export function planCostCentreImport(
  table: ReturnType<typeof parseCostCentreTable>,
  company: { costCentres: CostCentre[]; departments: Department[] },
): ImportPlan {
  const costCentresByCode = new Map(company.costCentres.map((costCentre) => [foldText(costCentre.code), costCentre]));
  const departments = createDepartmentIndex(company.departments);

  return planRows(table, {
    keyName: "code",
    getLabels: (cells) => ({ name: cells.name, key: cells.code }),
    parseKey: (cells) => foldText(parseCell("Code", costCentreFields.shape.code, cells.code)),
    planRow: (cells, foldedCode) => {
      const stored = costCentresByCode.get(foldedCode) ?? null;
      const name = parseCell("Name", costCentreFields.shape.name, cells.name || (stored?.name ?? ""));
      const departmentId = departments.resolveId(cells.department, stored?.departmentId ?? null);
      if (departmentId === null) throw new RowError("Department: Enter a department");

      const fields = { code: stored?.code ?? cells.code, name, departmentId, active: stored?.active ?? true };
      const departmentName = departments.getName(departmentId);
      return {
        match: stored && { id: stored.id, version: stored.version },
        command: { name: "saveCostCentre", fields },
        details: stored
          ? [
              ...describeChange("Name", stored.name, name),
              ...describeChange("Department", departments.getName(stored.departmentId), departmentName),
            ]
          : [departmentName],
        warnings: fields.active ? [] : ["Stays deactivated"],
      };
    },
  });
}
