import {
  lengths,
  MAX_COMMENTS,
  MAX_DAYS_ORDERED_BEFORE_APPROVAL,
  MAX_NEW_RECORDS_PER_DAY,
  MAX_ORDERS,
  MAX_REFUNDS,
} from "./limits";

export interface UserMessage {
  message: string;
  /** A second line: the cause, or the next step. */
  help?: string;
}

/** The keys are the `details.reason` of the callables' errors, so installed apps depend on them. */
export const refusals = {
  "no-access": { message: "Access not set up; contact your administrator" },
  "not-allowed": { message: "This step is someone else's to take" },
  "not-found": { message: "Record not available", help: "It does not exist, or your role does not let you see it." },
  invalid: { message: "Some details need correcting" },
  changed: { message: "This record changed; reloaded", help: "Check it, then try again." },
  "op-reused": {
    message: "This attempt was already used for another change",
    help: "Reopen the record and try again.",
  },
  "wrong-status": { message: "This step is not possible at the present status" },
  "remarks-required": { message: "Remarks required", help: `Write at least ${lengths.note.min} characters.` },
  "note-required": { message: "Note required", help: `Write at least ${lengths.note.min} characters.` },
  "no-approver": { message: "No approver configured", help: "Ask your administrator to name one for this department." },
  "same-approver": { message: "It is already with the right approver" },
  "nfa-not-usable": { message: "A request needs an approved NFA of your own" },
  "nfa-has-requests": {
    message: "This NFA has a purchase request",
    help: "Every request on it, drafts included, must first be cancelled or rejected.",
  },
  "undo-too-late": { message: "This decision can no longer be undone", help: "The record has changed since." },
  "all-lines-declined": { message: "Keep at least one line", help: "To approve nothing, reject it or send it back." },
  "too-many-records": {
    message: `You have raised ${MAX_NEW_RECORDS_PER_DAY} records today`,
    help: "That is the limit for one day. You can raise more tomorrow.",
  },
  "too-many-comments": {
    message: `This record has ${MAX_COMMENTS} comments`,
    help: "That is the limit for one record. Its other steps still work.",
  },
  "department-inactive": { message: "This department is no longer in use" },
  "cost-centre-inactive": { message: "This cost centre is no longer in use" },
  "cost-centre-elsewhere": { message: "This cost centre belongs to another department" },
  "location-inactive": { message: "This delivery location is no longer in use", help: "Choose another one." },
  "order-id-taken": { message: "Order ID already recorded" },
  "order-not-found": { message: "This request has no such order", help: "It may have been cancelled or corrected." },
  "too-many-orders": { message: `A request holds at most ${MAX_ORDERS} orders`, help: "Cancelled orders count too." },
  "order-date-in-future": { message: "The order date is in the future", help: "Choose today or an earlier day." },
  "order-date-after-delivery": { message: "The order date is after the delivery" },
  "order-date-after-refund": { message: "The order date is after a refund of this order" },
  "order-date-too-early": {
    message: `The order date is more than ${MAX_DAYS_ORDERED_BEFORE_APPROVAL} days before the approval`,
  },
  "order-has-refund": {
    message: "An order with a refund cannot be cancelled",
    help: "Remove the refund first, or record the rest as a refund too.",
  },
  "refunds-exceed-order": { message: "Refunds cannot be more than the order's amount" },
  "refund-date-in-future": { message: "The refund date is in the future", help: "Choose today or an earlier day." },
  "refund-date-before-order": { message: "The refund date is before the order date" },
  "refund-id-taken": { message: "This refund is already recorded" },
  "refund-not-found": { message: "This request has no such refund", help: "It may have been removed." },
  "too-many-refunds": { message: `A request holds at most ${MAX_REFUNDS} refunds` },
  "already-confirmed": { message: "Delivery is already confirmed" },
  "too-early-to-close": {
    message: "It cannot be closed yet",
    help: "Closing needs the requester's confirmation, or 7 days since delivery.",
  },
  "sum-too-large": { message: "The total is too large to record exactly" },
  "report-too-large": { message: "Too many rows for one export", help: "Choose a shorter date range." },
  "name-taken": { message: "A department with this name already exists" },
  "code-taken": { message: "A cost centre with this code already exists" },
  "label-taken": { message: "A delivery location with this label already exists" },
  "email-taken": { message: "Someone already has this e-mail address" },
  "parent-cycle": { message: "A department cannot be under itself", help: "Choose a parent that is not below it." },
  "user-inactive": { message: "This person is deactivated", help: "Choose someone else, or reactivate them first." },
  "last-admin": { message: "The last active admin cannot be removed", help: "Make someone else an admin first." },
  "upgrade-pending": {
    message: "Mohar is being upgraded",
    help: "It works again once your administrator has finished the upgrade. Nothing is lost.",
  },
  busy: { message: "Too many changes at once", help: "Nothing was saved. Try again in a moment." },
} as const satisfies Record<string, UserMessage>;

export const OVER_ESTIMATE_HELP = "The amount paid is more than 110% of the estimate. Say why.";

export type Reason = keyof typeof refusals;

export class Refusal extends Error implements UserMessage {
  readonly reason: Reason;
  readonly help?: string;

  constructor(reason: Reason, help?: string) {
    const words: UserMessage = refusals[reason];
    super(words.message);
    this.reason = reason;
    this.help = help ?? words.help;
  }
}
