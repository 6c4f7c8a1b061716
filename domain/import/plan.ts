import type * as z from "zod";
import type { Department } from "../model";
import type { Command } from "../schemas/commands";
import { foldText } from "../text";
import type { Table, TableRow } from "./table";

/** The existing command that stores one row. */
type ImportCommand =
  | { name: "setUpUser"; fields: Command<"setUpUser">["fields"] }
  | { name: "saveCostCentre"; fields: Command<"saveCostCentre">["fields"] };

interface RowResult {
  /** The stored item that the row matches; null if it is new. */
  match: { id: string; version: number } | null;
  command: ImportCommand;
  /** What a new item holds, or what changes in a stored one. Empty if nothing does. */
  details: string[];
  /** What the admin should check before importing, such as the grant of a role. */
  warnings: string[];
}

/** The name and the key (an e-mail or a code) of a row, as the table has them. */
interface RowLabels {
  name: string;
  key: string;
}

export type PlannedRow = { rowNumber: number; labels: RowLabels } & (
  ({ status: "new" | "changed" | "unchanged" } & RowResult) | { status: "faulty"; cause: string }
);

export type ValidRow = Exclude<PlannedRow, { status: "faulty" }>;

export interface ImportPlan {
  rows: PlannedRow[];
  unusedHeadings: string[];
}

export const needsSaving = (row: PlannedRow): row is ValidRow => row.status === "new" || row.status === "changed";

/** Makes one row faulty. `message` is for the user. */
export class RowError extends Error {}

/** `value` as `schema` parses it. Throws a `RowError` that names the column `heading` otherwise. */
export function parseCell<Output>(heading: string, schema: z.ZodType<Output>, value: string): Output {
  const result = schema.safeParse(value);
  if (!result.success) throw new RowError(`${heading}: ${result.error.issues[0]?.message}`);
  return result.data;
}

export const describeChange = (label: string, from: string, to: string) =>
  from === to ? [] : [`${label}: ${to} (was ${from})`];

export function createDepartmentIndex(departments: Department[]) {
  const departmentsByName = new Map(departments.map((department) => [foldText(department.name), department]));
  const namesById = new Map<string | null, string>(departments.map(({ id, name }) => [id, name]));

  /** The ID for a department cell. An empty `name` keeps `storedId`. */
  function resolveId(name: string, storedId: string | null): string | null {
    if (name === "") return storedId;
    const department = departmentsByName.get(foldText(name));
    if (!department) throw new RowError(`No department is named "${name}". Add it under Departments first.`);
    if (!department.active && department.id !== storedId) throw new RowError(`${department.name} is deactivated.`);
    return department.id;
  }

  return { resolveId, getName: (id: string | null) => namesById.get(id) ?? "No department" };
}

export type DepartmentIndex = ReturnType<typeof createDepartmentIndex>;

interface RowPlanner<Column extends string> {
  /** The key's name in "Row 2 has the same …". */
  keyName: string;
  getLabels: (cells: Record<Column, string>) => RowLabels;
  parseKey: (cells: Record<Column, string>) => string;
  planRow: (cells: Record<Column, string>, key: string) => RowResult;
}

function getStatus({ match, details }: RowResult) {
  if (!match) return "new";
  return details.length > 0 ? "changed" : "unchanged";
}

/** Plans each row on its own, so that a faulty one does not hold up the others. */
export function planRows<Column extends string>(table: Table<Column>, planner: RowPlanner<Column>): ImportPlan {
  const rowNumbersByKey = new Map<string, number>();

  function planUniqueRow({ rowNumber, cells, hasExtraCells }: TableRow<Column>): RowResult {
    if (hasExtraCells)
      throw new RowError("It has more cells than there are headings. Put text with a comma in quotes.");
    const key = planner.parseKey(cells);
    const earlierRowNumber = rowNumbersByKey.get(key);
    if (earlierRowNumber) throw new RowError(`Row ${earlierRowNumber} has the same ${planner.keyName}.`);
    rowNumbersByKey.set(key, rowNumber);
    return planner.planRow(cells, key);
  }

  const rows = table.rows.map((row): PlannedRow => {
    const identity = { rowNumber: row.rowNumber, labels: planner.getLabels(row.cells) };
    try {
      const result = planUniqueRow(row);
      return { ...identity, ...result, status: getStatus(result) };
    } catch (error) {
      if (!(error instanceof RowError)) throw error;
      return { ...identity, status: "faulty", cause: error.message };
    }
  });
  return { rows, unusedHeadings: table.unusedHeadings };
}
