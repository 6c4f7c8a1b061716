import type { ActorRole, CostCentre, Kind, Role, Status } from "../model";

export const statusLabels: Record<Status, string> = {
  draft: "Draft",
  submitted: "Submitted",
  sent_back: "Sent back",
  approved: "Approved",
  hod_approved: "Approved",
  rejected: "Rejected",
  cancelled: "Cancelled",
  with_buyer: "With buyer",
  placed: "Placed",
  shipped: "Shipped",
  out_for_delivery: "Out for delivery",
  delivered: "Delivered",
  closed: "Closed",
};

export const roleLabels: Record<ActorRole, string> = {
  requester: "Requester",
  hod: "HOD",
  buyer: "Buyer",
  finance: "Finance",
  admin: "Admin",
  system: "System",
};

export const formatRoles = (roles: Role[]) => roles.map((role) => roleLabels[role]).join(", ") || "No role";

/** As they stand inside a sentence. */
export const kindNouns: Record<Kind, string> = { nfa: "NFA", pr: "request" };

export const administeredLabels = {
  users: "User",
  departments: "Department",
  costCentres: "Cost centre",
  deliveryLocations: "Delivery location",
} as const;

export const fieldLabels = {
  title: "Title",
  justification: "Justification",
  requirementDetails: "Requirement details",
  budgetRef: "Budget reference",
  departmentId: "Department",
  costCentreId: "Cost centre",
  deliveryLocationId: "Delivery location",
  estimatedTotalPaise: "Total",
  description: "Description",
  itemUrl: "Item link",
  quantity: "Quantity",
  unitEstimatePaise: "Unit estimate",
  hodId: "Approver",
  buyerId: "Buyer",
  marketplaceOrderId: "Marketplace order ID",
  orderDate: "Order date",
  sellerName: "Seller name",
  expectedDeliveryDate: "Expected delivery date",
  invoiceRef: "Invoice reference",
  actualAmountPaise: "Actual amount paid",
  approvedTotalPaise: "Approved total",
  refundPaise: "Refund amount",
  refundDate: "Refund date",
  email: "Work e-mail",
  displayName: "Name",
  roles: "Roles",
  active: "Active",
  awayUntil: "Last day away",
  name: "Name",
  code: "Code",
  label: "Label",
  addressText: "Address",
  hodUserId: "Head of department",
  parentDepartmentId: "Parent department",
  headedDepartmentId: "Head of",
} as const;

export const formatCostCentre = ({ code, name }: Pick<CostCentre, "code" | "name">) => `${code} ${name}`;
