import type { CommandName, Receipt } from "../../domain/schemas/commands";
import { saveDepartment } from "./admin/departments";
import { saveCostCentre, saveLocation } from "./admin/masters";
import { setAway, setUpUser } from "./admin/users";
import type { Handler } from "./context";
import { assignBuyer, returnRequest } from "./records/assigning";
import { addComment } from "./records/commenting";
import { decideNfa, decideRequest, undoDecision } from "./records/deciding";
import { addOrder, cancelOrder, recordOrder } from "./records/ordering";
import { createNfa, createRequest, editNfa, editRequest, submitNfa, submitRequest } from "./records/raising";
import { recordRefund, removeRefund } from "./records/refunding";
import { rerouteApproval } from "./records/routing";
import { cancelNfa, cancelRequest, voidRecord, withdrawRecord } from "./records/cancelling";
import { confirmDelivery, reportProblem, undoStatus, updateStatus } from "./records/tracking";

/** Every command, by the name of its callable. */
export const handlers: Record<CommandName, Handler<Receipt>> = {
  createNfa,
  editNfa,
  submitNfa,
  cancelNfa,
  decideNfa,

  createRequest,
  editRequest,
  submitRequest,
  cancelRequest,
  decideRequest,

  rerouteApproval,
  addComment,
  withdrawRecord,
  undoDecision,
  voidRecord,

  assignBuyer,
  returnRequest,
  recordOrder,
  addOrder,
  cancelOrder,
  recordRefund,
  removeRefund,
  updateStatus,
  undoStatus,
  confirmDelivery,
  reportProblem,

  setUpUser,
  setAway,
  saveDepartment,
  saveCostCentre,
  saveLocation,
};
