import { lengths } from "./limits";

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
  "department-inactive": { message: "This department is no longer in use" },
  "cost-centre-inactive": { message: "This cost centre is no longer in use" },
  "cost-centre-elsewhere": { message: "This cost centre belongs to another department" },
  "location-inactive": { message: "This delivery location is no longer in use", help: "Choose another one." },
  "order-id-taken": { message: "Order ID already recorded", help: "Search for it to see which request has it." },
  "order-closed": { message: "Only the invoice reference can change after closing" },
  "already-confirmed": { message: "Delivery is already confirmed" },
  "too-early-to-close": {
    message: "It cannot be closed yet",
    help: "Closing needs the requester's confirmation, or 7 days since delivery.",
  },
  "sum-too-large": { message: "The total is too large to record exactly" },
  "report-too-large": { message: "Too many requests for one report", help: "Choose a shorter date range." },
  "name-taken": { message: "A department with this name already exists" },
  "code-taken": { message: "A cost centre with this code already exists" },
  "email-taken": { message: "Someone already has this e-mail address" },
  "parent-cycle": { message: "A department cannot be under itself", help: "Choose a parent that is not below it." },
  "user-inactive": { message: "This person is deactivated", help: "Choose someone else, or reactivate them first." },
  "last-admin": { message: "The last active admin cannot be removed", help: "Make someone else an admin first." },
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
