import type { AdminAction, RecordEvent } from "../events";
import type { Action } from "../model";
import { formatCount } from "../text";
import { statusLabels } from "./labels";

export const adminActionLabels: Record<AdminAction, string> = {
  create: "Added",
  edit: "Edited",
  deactivate: "Deactivated",
  reactivate: "Reactivated",
  set_away: "Time away changed",
};

const actionPhrases: Record<Action, string> = {
  create: "saved a draft",
  edit: "edited it",
  submit: "submitted it",
  cancel: "cancelled it",
  approve: "approved it",
  reject: "rejected it",
  send_back: "sent it back",
  reroute: "rerouted it",
  comment: "commented",
  assign: "became its buyer",
  take_over: "took it over",
  record_order: "recorded the order",
  correct_order: "corrected the order",
  ship: "marked it shipped",
  send_out: "marked it out for delivery",
  deliver: "marked it delivered",
  deliver_directly: "marked it delivered",
  confirm_delivery: "confirmed delivery",
  withdraw: "withdrew it",
  undo_decision: "undid the decision",
  void: "cancelled it as no longer needed",
  void_for_requester: "cancelled it, as its requester has left",
  void_by_buyer: "cancelled it, as it cannot be bought",
  return: "returned it to the requester",
  add_order: "added another order",
  cancel_order: "marked an order cancelled",
  record_refund: "recorded a refund",
  remove_refund: "removed a refund",
  undo_status: "undid the last step",
  report_problem: "reported a problem",
  close: "closed it",
  close_overdue: "closed it after 7 days, unconfirmed",
};

/** For the actions on one of several orders, whose events name that order. */
const orderPhrases: Partial<Record<Action, (orderId: string) => string>> = {
  add_order: (orderId) => `added another order, ${orderId}`,
  correct_order: (orderId) => `corrected the order ${orderId}`,
  cancel_order: (orderId) => `marked an order cancelled, ${orderId}`,
  record_refund: (orderId) => `recorded a refund on ${orderId}`,
  remove_refund: (orderId) => `removed a refund from ${orderId}`,
};

function getEventPhrase({ action, fromStatus, changes, marketplaceOrderId, declinedLines }: RecordEvent): string {
  const phrase = actionPhrases[action];
  if (action === "submit" && fromStatus === "sent_back") return "resubmitted it";
  if (action === "undo_decision") return `undid the ${fromStatus === "sent_back" ? "send-back" : "approval"}`;
  if (declinedLines) return `${phrase}, leaving out ${formatCount(declinedLines.length, "line")}`;
  if (marketplaceOrderId) return orderPhrases[action]?.(marketplaceOrderId) ?? phrase;
  const approverChange = action === "reroute" ? changes.find((change) => change.type === "field") : undefined;
  return approverChange?.names ? `${phrase} to ${approverChange.names.to}` : phrase;
}

/** "Asha Rao sent it back" */
export const describeEvent = (event: RecordEvent) => `${event.actorName} ${getEventPhrase(event)}`;

/** "Submitted to Sent back", or null where the status stayed. */
export const describeStatusChange = ({ fromStatus, toStatus }: RecordEvent) =>
  fromStatus && toStatus && fromStatus !== toStatus ? `${statusLabels[fromStatus]} to ${statusLabels[toStatus]}` : null;
