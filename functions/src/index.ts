import { resyncChangedUsers } from "./admin/syncUser";
import { callable, FULL_CPU, scheduleHourly } from "./callable";
import { handlers } from "./handlers";
import * as routing from "./records/routing";
import { closeOverdue } from "./records/closeOverdue";
import * as auditTrail from "./reports/auditTrail";
import * as register from "./reports/register";
import * as report from "./reports/report";
import * as search from "./search/search";

export const createNfa = callable(handlers.createNfa);
export const editNfa = callable(handlers.editNfa);
export const submitNfa = callable(handlers.submitNfa, FULL_CPU);
export const cancelNfa = callable(handlers.cancelNfa);
export const decideNfa = callable(handlers.decideNfa, FULL_CPU);

export const createRequest = callable(handlers.createRequest);
export const editRequest = callable(handlers.editRequest);
export const submitRequest = callable(handlers.submitRequest, FULL_CPU);
export const cancelRequest = callable(handlers.cancelRequest);
export const decideRequest = callable(handlers.decideRequest, FULL_CPU);

export const rerouteApproval = callable(handlers.rerouteApproval);
export const addComment = callable(handlers.addComment, FULL_CPU);
export const withdrawRecord = callable(handlers.withdrawRecord);
export const undoDecision = callable(handlers.undoDecision);
export const voidRecord = callable(handlers.voidRecord);
export const previewApprover = callable(routing.previewApprover, FULL_CPU);

export const assignBuyer = callable(handlers.assignBuyer, FULL_CPU);
export const returnRequest = callable(handlers.returnRequest);
export const recordOrder = callable(handlers.recordOrder, FULL_CPU);
export const addOrder = callable(handlers.addOrder);
export const cancelOrder = callable(handlers.cancelOrder);
export const recordRefund = callable(handlers.recordRefund);
export const removeRefund = callable(handlers.removeRefund);
export const updateStatus = callable(handlers.updateStatus, FULL_CPU);
export const undoStatus = callable(handlers.undoStatus);
export const confirmDelivery = callable(handlers.confirmDelivery);
export const reportProblem = callable(handlers.reportProblem);
// Both hourly jobs share one function, to keep a deploy within the CPU quota.
export const closeOverdueRequests = scheduleHourly((context) =>
  closeOverdue(context).finally(() => resyncChangedUsers(context)),
);

export const searchRecords = callable(search.searchRecords, FULL_CPU);
export const searchDirectory = callable(search.searchDirectory);

export const getReport = callable(report.getReport, FULL_CPU);
export const getRegister = callable(register.getRegister, FULL_CPU);
export const getAuditTrail = callable(auditTrail.getAuditTrail, FULL_CPU);

export const setUpUser = callable(handlers.setUpUser, FULL_CPU);
export const setAway = callable(handlers.setAway);
export const saveDepartment = callable(handlers.saveDepartment);
export const saveCostCentre = callable(handlers.saveCostCentre);
export const saveLocation = callable(handlers.saveLocation);
