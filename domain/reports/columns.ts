import { fieldLabels, statusLabels } from "../words/labels";
import { toAmountCell, toDateCell, type Columns } from "./csv";
import type { RegisterRow, Report, SpendRow } from "./model";

export const getSpendColumns = (groupHeader: string): Columns<SpendRow> => ({
  [groupHeader]: (row) => row.name,
  Orders: (row) => row.orderCount,
  "Spend (INR)": (row) => toAmountCell(row.spendPaise),
});

export const statusColumns: Columns<Report["statusCounts"][number]> = {
  Status: (row) => statusLabels[row.status],
  Requests: (row) => row.requestCount,
};

export const approvalColumns: Columns<Report> = {
  "Requests approved": (report) => report.approvalCount,
  "Average days from submission to approval": (report) => report.averageApprovalDays,
};

const rowTypeLabels: Record<RegisterRow["type"], string> = {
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
