import { AggregateField, type Firestore } from "firebase-admin/firestore";
import { DAY_MS } from "../../../domain/days";
import { MAX_REPORT_REQUESTS } from "../../../domain/limits";
import type { ReportLookups, RequestLookup } from "../../../domain/lookups/reports";
import { STATUSES } from "../../../domain/model";
import { Refusal } from "../../../domain/refusals";
import type { Report } from "../../../domain/reports/model";
import { toQuery } from "../store/queries";

// Firestore computes aggregations from its indexes, at one read per 1,000 requests.

const sumValues = (values: number[]) => values.reduce((total, value) => total + value, 0);

async function countRequests(db: Firestore, lookups: RequestLookup[]): Promise<number> {
  const snapshots = await Promise.all(lookups.map((lookup) => toQuery(db, lookup).count().get()));
  return sumValues(snapshots.map((snapshot) => snapshot.data().count));
}

export async function checkReportSize(db: Firestore, lookups: ReportLookups): Promise<void> {
  if ((await countRequests(db, lookups.ordered)) > MAX_REPORT_REQUESTS) throw new Refusal("report-too-large");
}

export async function countByStatus(db: Firestore, lookups: ReportLookups): Promise<Report["statusCounts"]> {
  const statusCounts = await Promise.all(
    STATUSES.pr.map(async (status) => ({
      status,
      requestCount: await countRequests(db, lookups.getCreatedWithStatus(status)),
    })),
  );
  return statusCounts.filter(({ requestCount }) => requestCount > 0);
}

export async function measureApprovalTime(db: Firestore, lookups: ReportLookups) {
  const snapshots = await Promise.all(
    lookups.approved.map((lookup) =>
      toQuery(db, lookup)
        .aggregate({ count: AggregateField.count(), durationMs: AggregateField.sum(lookup.sumField) })
        .get(),
    ),
  );
  const approvalCount = sumValues(snapshots.map((snapshot) => snapshot.data().count));
  if (approvalCount === 0) return { approvalCount, averageApprovalDays: null };

  const averageDays = sumValues(snapshots.map((snapshot) => snapshot.data().durationMs)) / approvalCount / DAY_MS;
  return { approvalCount, averageApprovalDays: Math.round(averageDays * 10) / 10 };
}
