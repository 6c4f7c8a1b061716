import type { Functions } from "firebase/functions";
import type { Kind } from "../../domain/model";
import type { RegisterRow, TrailRow } from "../../domain/reports/model";
import type { ReportFilters } from "../../domain/schemas/reports";
import { call } from "../commands/call";

// The callables' own timeout. A page of 1,000 rows is large for a slow network.
const PAGE_TIMEOUT_MS = 60_000;

async function fetchAllPages<Row>(functions: Functions, name: string, input: object): Promise<Row[]> {
  const rows: Row[] = [];
  let cursor: object | null = null;
  do {
    const page: { rows: Row[]; nextCursor: object | null } = await call(
      functions,
      name,
      { ...input, cursor },
      PAGE_TIMEOUT_MS,
    );
    for (const row of page.rows) rows.push(row);
    cursor = page.nextCursor;
  } while (cursor);
  return rows;
}

export const fetchRegister = (functions: Functions, input: ReportFilters & { flagged?: boolean }) =>
  fetchAllPages<RegisterRow>(functions, "getRegister", input);

export const fetchAuditTrail = (functions: Functions, input: ReportFilters | { entityType: Kind; id: string }) =>
  fetchAllPages<TrailRow>(functions, "getAuditTrail", input);
