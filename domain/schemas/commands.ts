import * as z from "zod";
import type { RecordEvent } from "../events";
import { MAX_LINES } from "../limits";
import { KINDS, STATUSES, type AnyRecord } from "../model";
import { prefetchIdsSchema } from "../prefetchIds";
import { costCentreFields, departmentFields, locationFields, userFields } from "./admin";
import { nfaComplete, nfaDraft, orderDetails, refundDetails, requestComplete, requestDraft } from "./records";
import { commentText, day, id, noteText, orderId, orNull } from "./text";

const version = z.int("A version is a whole number").min(0, "A version is 0 or more");

const returnRecord = z.boolean("Must be true or false").nullish();

const command = <Shape extends z.ZodRawShape>(shape: Shape) =>
  z.object({ id: id(), version, opId: id(), returnRecord, prefetchIds: prefetchIdsSchema.nullish(), ...shape });

const entityType = z.enum(KINDS);
const note = noteText();
const decision = command({ decision: z.enum(["approve", "reject", "send_back"]), remarks: note });

const declinedLineIds = z
  .array(z.unknown(), "Must be a list of line IDs")
  .max(MAX_LINES, `A request holds at most ${MAX_LINES} lines`)
  .pipe(z.array(id()))
  .nullish()
  .transform((lineIds) => lineIds ?? []);

/** The callables that change something. Installed apps outlive server releases, so these shapes only ever grow. */
export const commands = {
  createNfa: command({ fields: nfaDraft }),
  editNfa: command({ fields: nfaDraft }),
  submitNfa: command({ fields: orNull(nfaComplete) }),
  decideNfa: decision,
  cancelNfa: command({}),

  createRequest: command({ fields: requestDraft }),
  editRequest: command({ fields: requestDraft }),
  submitRequest: command({ fields: orNull(requestComplete) }),
  decideRequest: decision.extend({ declinedLineIds }),
  cancelRequest: command({}),

  rerouteApproval: command({ entityType }),
  addComment: command({ entityType, text: commentText }),
  withdrawRecord: command({ entityType, remarks: note }),
  undoDecision: command({ entityType, remarks: note }),
  voidRecord: command({ entityType, remarks: note }),

  assignBuyer: command({ note }),
  returnRequest: command({ remarks: note }),
  recordOrder: command({ order: orderDetails, note, replacesOrderId: orNull(orderId) }),
  addOrder: command({ order: orderDetails, note }),
  cancelOrder: command({ marketplaceOrderId: orderId, note }),
  recordRefund: command({ refundId: id(), ...refundDetails.shape, note }),
  removeRefund: command({ refundId: id(), note }),
  updateStatus: command({ status: z.enum(STATUSES.pr), note }),
  undoStatus: command({ note }),
  confirmDelivery: command({ note }),
  reportProblem: command({ note }),

  setUpUser: command({ fields: userFields }),
  setAway: command({ until: orNull(day()) }),
  saveDepartment: command({ fields: departmentFields }),
  saveCostCentre: command({ fields: costCentreFields }),
  saveLocation: command({ fields: locationFields }),
};

export type CommandName = keyof typeof commands;
/** What a caller sends. */
export type CommandInput<Name extends CommandName> = z.input<(typeof commands)[Name]>;
/** What a handler gets. */
export type Command<Name extends CommandName> = z.output<(typeof commands)[Name]>;

export interface Receipt {
  id: string;
  version: number;
}

/** What a command on an NFA or a request returns when its input has `returnRecord: true`. */
export interface RecordReceipt extends Receipt {
  /** As stored now. For a repeated call it can be newer than `version`. */
  record: AnyRecord;
  /** The call's own events, oldest first. Empty if it changed nothing. */
  events: RecordEvent[];
}

/** Every callable answers this input with null and without a read or write, which starts an instance of it. */
export const WARM_UP_INPUT = { warmUp: true };

/** `previewApprover` answers for the caller's own record unless another requester is named. */
export const previewApproverInput = z.object({ departmentId: id(), requesterId: orNull(id()) });
