import { callable, hourly } from "./callable";
import { handlers } from "./handlers";
import * as routing from "./records/routing";
import { closeOverdue } from "./records/tracking";
import * as register from "./reports/register";
import * as report from "./reports/report";

export const createNfa = callable(handlers.createNfa);
export const editNfa = callable(handlers.editNfa);
export const submitNfa = callable(handlers.submitNfa);
export const cancelNfa = callable(handlers.cancelNfa);
export const decideNfa = callable(handlers.decideNfa);

export const createRequest = callable(handlers.createRequest);
export const editRequest = callable(handlers.editRequest);
export const submitRequest = callable(handlers.submitRequest);
export const cancelRequest = callable(handlers.cancelRequest);
export const decideRequest = callable(handlers.decideRequest);

export const rerouteApproval = callable(handlers.rerouteApproval);
export const addComment = callable(handlers.addComment);
export const previewApprover = callable(routing.previewApprover);

export const assignBuyer = callable(handlers.assignBuyer);
export const recordOrder = callable(handlers.recordOrder);
export const updateStatus = callable(handlers.updateStatus);
export const confirmDelivery = callable(handlers.confirmDelivery);
export const closeOverdueRequests = hourly(closeOverdue);

export const getReport = callable(report.getReport);
export const getRegister = callable(register.getRegister);

export const setUpUser = callable(handlers.setUpUser);
export const setAway = callable(handlers.setAway);
export const saveDepartment = callable(handlers.saveDepartment);
export const saveCostCentre = callable(handlers.saveCostCentre);
export const saveLocation = callable(handlers.saveLocation);
