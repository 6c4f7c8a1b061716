import type { Firestore } from "firebase-admin/firestore";
import { seesReports } from "../../../domain/access";
import { getReportLookups, type ReportLookups } from "../../../domain/lookups/reports";
import { Refusal } from "../../../domain/refusals";
import type { ReportFilters } from "../../../domain/schemas/reports";
import { checkCaller } from "../checks";
import { Reader } from "../store/reader";

/** The report's lookups, scoped by the caller's live user document. Refuses a caller without a reporting role. */
export async function loadReportLookups(
  db: Firestore,
  callerId: string,
  filters: ReportFilters,
): Promise<ReportLookups> {
  const caller = await checkCaller(new Reader(db), callerId);
  if (!seesReports(caller)) throw new Refusal("not-allowed");
  return getReportLookups(caller, filters);
}
