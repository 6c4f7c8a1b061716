import * as z from "zod";
import { KINDS, STATUSES } from "../model";
import { costCentreFields, departmentFields, locationFields, userFields } from "./admin";
import { nfaComplete, nfaDraft, orderDetails, requestComplete, requestDraft } from "./records";
import { commentText, day, id, noteText, orNull } from "./text";

const version = z.int("A version is a whole number").min(0, "A version is 0 or more");

const command = <Shape extends z.ZodRawShape>(shape: Shape) => z.object({ id: id(), version, opId: id(), ...shape });

const entityType = z.enum(KINDS);
const note = noteText();
const decision = command({ decision: z.enum(["approve", "reject", "send_back"]), remarks: note });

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
  decideRequest: decision,
  cancelRequest: command({}),

  rerouteApproval: command({ entityType }),
  addComment: command({ entityType, text: commentText }),

  assignBuyer: command({ note }),
  recordOrder: command({ order: orderDetails, note }),
  updateStatus: command({ status: z.enum(STATUSES.pr), note }),
  confirmDelivery: command({ note }),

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

/** `previewApprover` answers for the caller's own record unless another requester is named. */
export const approverQuestion = z.object({ departmentId: id(), requesterId: orNull(id()) });
