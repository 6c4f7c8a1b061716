import type { AuditEvent, RecordEvent } from "../events";
import { describeChanges, getLineName } from "../words/changes";
import { adminActionLabels, describeEvent } from "../words/events";
import { fieldLabels, roleLabels, statusLabels } from "../words/labels";
import { toAmountCell, toDateCell, toTimeCell, type Columns } from "./csv";
import type { Spend } from "./documents";
import type { RegisterRow, Report, SpendRow, TrailRow } from "./model";

const spendColumns: Columns<Spend> = {
  Orders: (row) => row.orderCount,
  "Spend (INR)": (row) => toAmountCell(row.spendPaise),
};

export const getSpendColumns = (groupHeader: string): Columns<SpendRow> => ({
  [groupHeader]: (row) => row.name,
  ...spendColumns,
});

export const monthColumns: Columns<Report["spendByMonth"][number]> = {
  Month: (row) => ({ literal: row.month }),
  ...spendColumns,
};

export const statusColumns: Columns<Report["statusCounts"][number]> = {
  Status: (row) => statusLabels[row.status],
  Requests: (row) => row.requestCount,
};

export const approvalColumns: Columns<Report> = {
  "Requests approved": (report) => report.approvalCount,
  "Average days from submission to approval": (report) => report.averageApprovalDays,
};

export const rowTypeLabels: Record<RegisterRow["type"], string> = {
  order: "Order",
  cancelled_order: "Cancelled order",
  refund: "Refund",
};

export const registerColumns: Columns<RegisterRow> = {
  Request: (row) => row.number,
  NFA: (row) => row.nfaNumber,
  [fieldLabels.title]: (row) => row.title,
  Status: (row) => statusLabels[row.status],
  [fieldLabels.departmentId]: (row) => row.departmentName,
  [fieldLabels.costCentreId]: (row) => row.costCentreName,
  [fieldLabels.budgetRef]: (row) => row.budgetRef,
  Requester: (row) => row.requesterName,
  [fieldLabels.hodId]: (row) => row.hodName,
  [fieldLabels.buyerId]: (row) => row.buyerName,
  "First submitted": (row) => toDateCell(row.firstSubmittedAt),
  Approved: (row) => toDateCell(row.approvedAt),
  [fieldLabels.orderDate]: (row) => toDateCell(row.orderDate),
  [fieldLabels.expectedDeliveryDate]: (row) => toDateCell(row.expectedDeliveryDate),
  Delivered: (row) => toDateCell(row.deliveredAt),
  "Delivery confirmed": (row) => toDateCell(row.deliveredConfirmedAt),
  Closed: (row) => toDateCell(row.closedAt),
  [fieldLabels.marketplaceOrderId]: (row) => row.marketplaceOrderId,
  [fieldLabels.sellerName]: (row) => row.sellerName,
  [fieldLabels.invoiceRef]: (row) => row.invoiceRef,
  "Estimate (INR)": (row) => toAmountCell(row.estimatedTotalPaise),
  "Paid (INR)": (row) => toAmountCell(row.actualAmountPaise),
  "Above 110% of estimate": (row) => (row.isOverEstimate ? "Yes" : "No"),
  "Approved total (INR)": (row) => toAmountCell(row.approvedTotalPaise),
  Type: (row) => rowTypeLabels[row.type],
  "Spend date": (row) => toDateCell(row.spendDate),
  Marks: (row) => row.marks.join("; "),
};

const isRecordEvent = (event: AuditEvent): event is RecordEvent =>
  event.entityType === "nfa" || event.entityType === "pr";

/** One line for each changed value, and for each line that an approval left out. */
function formatChanges(event: AuditEvent): string {
  const changes = describeChanges(event.changes).map(
    ({ label, from, to }) => `${label}: ${from ?? "none"} → ${to ?? "none"}`,
  );
  const declinedLines = isRecordEvent(event) ? (event.declinedLines ?? []) : [];
  return [...changes, ...declinedLines.map((line) => `Left out: ${getLineName(line)}`)].join("\n");
}

export const trailColumns: Columns<TrailRow> = {
  "Time (IST)": ({ event }) => toTimeCell(event.at),
  Subject: ({ event }) => event.subject,
  Step: ({ event }) => event.seq,
  NFA: (row) => row.nfaNumber,
  [fieldLabels.title]: ({ event }) => event.title,
  [fieldLabels.departmentId]: (row) => row.departmentName,
  Person: ({ event }) => event.actorName,
  Role: ({ event }) => roleLabels[event.actorRole],
  Event: ({ event }) => (isRecordEvent(event) ? describeEvent(event) : adminActionLabels[event.action]),
  "Old status": ({ event }) => event.fromStatus && statusLabels[event.fromStatus],
  "New status": ({ event }) => event.toStatus && statusLabels[event.toStatus],
  Remarks: ({ event }) => event.remarks,
  Changes: ({ event }) => formatChanges(event),
};
