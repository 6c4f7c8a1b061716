import type { ViewName } from "../../domain/lookups/records";
import type { Role } from "../../domain/model";
import type { GlyphName } from "../kit/Glyph";

interface Face {
  title: string;
  glyph: GlyphName;
  role: Role;
  /** Said when the list is empty. */
  fills: string;
}

export const viewFaces: Record<ViewName, Face> = {
  pending: {
    title: "Pending my approval",
    glyph: "inbox",
    role: "hod",
    fills: "NFAs and requests appear here as soon as they are submitted to you.",
  },
  "my-nfas": {
    title: "My NFAs",
    glyph: "file-text",
    role: "requester",
    fills: "Every purchase starts with an NFA. Raise one with + on Home.",
  },
  "my-requests": {
    title: "My Requests",
    glyph: "shopping-bag",
    role: "requester",
    fills: "Create a purchase request from one of your approved NFAs.",
  },
  drafts: {
    title: "My drafts",
    glyph: "edit-2",
    role: "requester",
    fills: "What you save as a draft stays here until you submit or cancel it.",
  },
  "sent-back": {
    title: "Sent back to me",
    glyph: "corner-up-left",
    role: "requester",
    fills: "Whatever an approver asks you to correct appears here.",
  },
  "approved-nfas": {
    title: "My approved NFAs",
    glyph: "check-circle",
    role: "requester",
    fills: "A purchase request needs an approved NFA first.",
  },
  "unused-nfas": {
    title: "Ready for a request",
    glyph: "check-circle",
    role: "requester",
    fills: "Your approved NFAs stay here until they have a request.",
  },
  "to-confirm": {
    title: "Deliveries to confirm",
    glyph: "package",
    role: "requester",
    fills: "Your orders appear here once they are marked delivered.",
  },
  "ready-to-order": {
    title: "Ready to order",
    glyph: "shopping-cart",
    role: "buyer",
    fills: "Requests appear here once they are approved.",
  },
  "open-orders": {
    title: "Open orders",
    glyph: "truck",
    role: "buyer",
    fills: "Requests stay here from assignment until closing.",
  },
  "all-open": {
    title: "All open",
    glyph: "layers",
    role: "finance",
    fills: "Requests stay here from submission until closing.",
  },
  "closed-this-month": {
    title: "Closed this month",
    glyph: "archive",
    role: "finance",
    fills: "Requests appear here as they are closed.",
  },
};
