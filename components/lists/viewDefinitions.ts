import type { ViewName } from "../../domain/lookups/records";
import type { Role } from "../../domain/model";
import type { IconName } from "../kit/Icon";

interface Face {
  title: string;
  icon: IconName;
  role: Role;
  /** Said when the list is empty. */
  fills: string;
}

export const viewDefinitions: Record<ViewName, Face> = {
  pending: {
    title: "Pending my approval",
    icon: "inbox",
    role: "hod",
    fills: "NFAs and requests appear here as soon as they are submitted to you.",
  },
  "my-nfas": {
    title: "My NFAs",
    icon: "file-text",
    role: "requester",
    fills: "Every purchase starts with an NFA. Raise one with + on Home.",
  },
  "my-requests": {
    title: "My Requests",
    icon: "shopping-bag",
    role: "requester",
    fills: "Create a purchase request from one of your approved NFAs.",
  },
  drafts: {
    title: "My drafts",
    icon: "edit-2",
    role: "requester",
    fills: "What you save as a draft stays here until you submit or cancel it.",
  },
  "sent-back": {
    title: "Sent back to me",
    icon: "corner-up-left",
    role: "requester",
    fills: "Whatever an approver asks you to correct appears here.",
  },
  "approved-nfas": {
    title: "My approved NFAs",
    icon: "check-circle",
    role: "requester",
    fills: "A purchase request needs an approved NFA first.",
  },
  "unused-nfas": {
    title: "Ready for a request",
    icon: "check-circle",
    role: "requester",
    fills: "Your approved NFAs stay here until they have a request.",
  },
  "to-confirm": {
    title: "Deliveries to confirm",
    icon: "package",
    role: "requester",
    fills: "Your orders appear here once they are marked delivered.",
  },
  "ready-to-order": {
    title: "Ready to order",
    icon: "shopping-cart",
    role: "buyer",
    fills: "Requests appear here once they are approved.",
  },
  "open-orders": {
    title: "Open orders",
    icon: "truck",
    role: "buyer",
    fills: "Requests stay here from assignment until closing.",
  },
  "all-open": {
    title: "All open",
    icon: "layers",
    role: "finance",
    fills: "Requests stay here from submission until closing.",
  },
  "closed-this-month": {
    title: "Closed this month",
    icon: "archive",
    role: "finance",
    fills: "Requests appear here as they are closed.",
  },
};
