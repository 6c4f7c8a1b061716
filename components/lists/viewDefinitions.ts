import type { ViewName } from "../../domain/lookups/records";
import type { Role } from "../../domain/model";
import type { RowContext } from "../../lib/lists/rowContent";
import type { IconName } from "../kit/Icon";

interface ViewDefinition {
  title: string;
  icon: IconName;
  role: Role;
  rowContext?: RowContext;
  hasOrderFilters?: boolean;
  /** The second line of the empty state. */
  emptyHelp: string;
}

const OPEN_ORDERS = {
  title: "Open orders",
  icon: "truck",
  role: "buyer",
  rowContext: "order",
  hasOrderFilters: true,
} as const;

export const viewDefinitions: Record<ViewName, ViewDefinition> = {
  pending: {
    title: "Pending my approval",
    icon: "inbox",
    role: "hod",
    rowContext: "queue",
    emptyHelp: "NFAs and requests appear here as soon as they are submitted to you.",
  },
  decided: {
    title: "Decided by me",
    icon: "check-square",
    role: "hod",
    rowContext: "decided",
    emptyHelp: "What you approve, reject or send back appears here.",
  },
  "my-nfas": {
    title: "My NFAs",
    icon: "file-text",
    role: "requester",
    emptyHelp: "Every purchase starts with an NFA. Raise one with + on Home.",
  },
  "my-requests": {
    title: "My Requests",
    icon: "shopping-bag",
    role: "requester",
    emptyHelp: "Create a purchase request from one of your approved NFAs.",
  },
  drafts: {
    title: "My drafts",
    icon: "edit-2",
    role: "requester",
    rowContext: "one-status",
    emptyHelp: "What you save as a draft stays here until you submit or cancel it.",
  },
  "sent-back": {
    title: "Sent back to me",
    icon: "corner-up-left",
    role: "requester",
    rowContext: "one-status",
    emptyHelp: "Whatever an approver asks you to correct appears here.",
  },
  "approved-nfas": {
    title: "My approved NFAs",
    icon: "check-circle",
    role: "requester",
    rowContext: "one-status",
    emptyHelp: "A purchase request needs an approved NFA first.",
  },
  "unused-nfas": {
    title: "Ready for a request",
    icon: "check-circle",
    role: "requester",
    rowContext: "one-status",
    emptyHelp: "Your approved NFAs stay here until they have a request.",
  },
  "to-confirm": {
    title: "Deliveries to confirm",
    icon: "package",
    role: "requester",
    rowContext: "one-status",
    emptyHelp: "Your orders appear here once they are marked delivered.",
  },
  "ready-to-order": {
    title: "Ready to order",
    icon: "shopping-cart",
    role: "buyer",
    rowContext: "ready",
    emptyHelp: "Requests appear here once they are approved.",
  },
  "open-orders": { ...OPEN_ORDERS, emptyHelp: "Requests stay here from assignment until closing." },
  "problem-orders": {
    ...OPEN_ORDERS,
    emptyHelp: "An order appears here when a problem with its delivery is reported.",
  },
  "late-orders": { ...OPEN_ORDERS, emptyHelp: "An order appears here the day after it was due." },
  "orders-to-close": { ...OPEN_ORDERS, emptyHelp: "An order appears here once its delivery is confirmed." },
  "my-orders": { ...OPEN_ORDERS, rowContext: "own-order", emptyHelp: "Assign yourself a request from Ready to order." },
  "all-open": {
    title: "All open",
    icon: "layers",
    role: "finance",
    emptyHelp: "Requests stay here from submission until closing.",
  },
  "closed-this-month": {
    title: "Closed this month",
    icon: "archive",
    role: "finance",
    rowContext: "closed",
    emptyHelp: "Requests appear here as they are closed.",
  },
  unordered: {
    title: "Approved, not yet ordered",
    icon: "shopping-cart",
    role: "finance",
    rowContext: "ready",
    emptyHelp: "Requests stay here from approval until their first order.",
  },
  uninvoiced: {
    title: "Delivered without an invoice",
    icon: "file-minus",
    role: "finance",
    rowContext: "order",
    emptyHelp: "A delivered request stays here until each of its paid orders has an invoice reference.",
  },
};
