import type { Firestore } from "firebase-admin/firestore";
import { canViewReports } from "../../../domain/access";
import { MAX_REPORT_REQUESTS } from "../../../domain/limits";
import { getReportLookups, type ReportLookups, type RequestLookup } from "../../../domain/lookups/reports";
import { Refusal } from "../../../domain/refusals";
import type { ReportFilters } from "../../../domain/schemas/reports";
import { checkCaller } from "../checks";
import { toQuery } from "../store/queries";
import { Reader } from "../store/reader";

/** The report's lookups, scoped by the caller's live user document. Refuses a caller without a reporting role. */
export async function loadReportLookups(
  db: Firestore,
  callerId: string,
  filters: ReportFilters,
): Promise<ReportLookups> {
  const caller = await checkCaller(new Reader(db), callerId);
  if (!canViewReports(caller)) throw new Refusal("not-allowed");
  return getReportLookups(caller, filters);
}

/** Counting costs one read per 1,000 requests. */
export async function checkReportSize(db: Firestore, lookups: RequestLookup[]): Promise<void> {
  const snapshots = await Promise.all(
    lookups.map((lookup) =>
      toQuery(db, lookup)
        .limit(MAX_REPORT_REQUESTS + 1)
        .count()
        .get(),
    ),
  );
  const requestCount = snapshots.reduce((total, snapshot) => total + snapshot.data().count, 0);
  if (requestCount > MAX_REPORT_REQUESTS) throw new Refusal("report-too-large");
}
