import type { Functions } from "firebase/functions";
import type { RegisterPage, RegisterRow } from "../../domain/reports/model";
import type { RegisterCursor, ReportFilters } from "../../domain/schemas/reports";
import { call } from "../commands/call";

/** Every page of the register, sorted by order date. */
export async function fetchRegister(functions: Functions, filters: ReportFilters): Promise<RegisterRow[]> {
  const rows: RegisterRow[] = [];
  let cursor: RegisterCursor | null = null;
  do {
    const page: RegisterPage = await call(functions, "getRegister", { ...filters, cursor });
    rows.push(...page.rows);
    cursor = page.nextCursor;
  } while (cursor);
  return rows;
}
