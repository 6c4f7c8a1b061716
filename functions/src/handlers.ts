import type { CommandName, Receipt } from "../../domain/schemas/commands";
import { saveDepartment } from "./admin/departments";
import { saveCostCentre, saveLocation } from "./admin/masters";
import { setAway, setUpUser } from "./admin/users";
import type { Handler } from "./context";
import { nfaRules, requestRules } from "./records/contents";
import { comment, decide } from "./records/deciding";
import { assign, recordOrder } from "./records/ordering";
import { raising } from "./records/raising";
import { recordCommand } from "./records/recordCommand";
import { reroute } from "./records/routing";
import { confirmDelivery, updateStatus } from "./records/tracking";
import { findOwnerId } from "./reservations";

const nfa = raising(nfaRules);
const request = raising(requestRules);

/** Every command, by the name of its callable. */
export const handlers: Record<CommandName, Handler<Receipt>> = {
  createNfa: recordCommand("createNfa", nfa.create),
  editNfa: recordCommand("editNfa", nfa.edit),
  submitNfa: recordCommand("submitNfa", nfa.submit),
  cancelNfa: recordCommand("cancelNfa", nfa.cancel),
  decideNfa: recordCommand("decideNfa", { kind: "nfa", moves: decide }),

  createRequest: recordCommand("createRequest", request.create),
  editRequest: recordCommand("editRequest", request.edit),
  submitRequest: recordCommand("submitRequest", request.submit),
  cancelRequest: recordCommand("cancelRequest", request.cancel),
  decideRequest: recordCommand("decideRequest", { kind: "pr", moves: decide }),

  rerouteApproval: recordCommand("rerouteApproval", { kind: (input) => input.entityType, moves: reroute }),
  addComment: recordCommand("addComment", { kind: (input) => input.entityType, moves: comment }),

  assignBuyer: recordCommand("assignBuyer", { kind: "pr", moves: assign }),
  recordOrder: recordCommand("recordOrder", {
    kind: "pr",
    prefetch: ({ order }, store) => [findOwnerId(store, "orderIds", order.marketplaceOrderId)],
    moves: recordOrder,
  }),
  updateStatus: recordCommand("updateStatus", { kind: "pr", moves: updateStatus }),
  confirmDelivery: recordCommand("confirmDelivery", { kind: "pr", moves: confirmDelivery }),

  setUpUser,
  setAway,
  saveDepartment,
  saveCostCentre,
  saveLocation,
};
