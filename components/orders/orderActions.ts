import { TRACKING_ACTIONS } from "../../domain/workflow";
import { can, not, type ActionPredicate, type ActionRule, type MenuAction } from "../actions/actionRules";
import { ReportProblemSheet, UndoStatusSheet } from "./CorrectionSheets";
import { AddOrderSheet, RecordOrderSheet } from "./OrderSheet";
import { StatusSheet } from "./StatusSheet";
import { ConfirmDeliverySheet, TakeOverSheet } from "./TrackingSheets";

const isClosed: ActionPredicate = ({ record }) => record.status === "closed";
const isWithBuyer: ActionPredicate = ({ record }) => record.status === "with_buyer";

/** The ordering and tracking buttons in a record's footer. */
export const orderFooterRules: ActionRule[] = [
  {
    label: "Assign to me",
    variant: "primary",
    when: [can("assign")],
    intent: { name: "assignBuyer" },
    success: "Assigned to you",
  },
  { label: "Take over", when: [can("take_over"), not(isClosed)], SheetComponent: TakeOverSheet },
  { label: "Record order", variant: "primary", when: [can("record_order")], SheetComponent: RecordOrderSheet },
  { label: "Update status", variant: "primary", when: [can(...TRACKING_ACTIONS)], SheetComponent: StatusSheet },
  { label: "Report a problem", when: [can("report_problem")], SheetComponent: ReportProblemSheet },
  {
    label: "Confirm delivery",
    variant: "primary",
    when: [can("confirm_delivery")],
    SheetComponent: ConfirmDeliverySheet,
  },
];

const undoLastStep = { label: "Undo last step", icon: "rotate-ccw", SheetComponent: UndoStatusSheet } as const;

/** The ordering and tracking rows of a record's More menu. */
export const orderMenuRules: ActionRule<MenuAction>[] = [
  {
    label: "Add another order",
    detail: "The cart was split, or a replacement is coming",
    icon: "plus",
    when: [can("add_order")],
    SheetComponent: AddOrderSheet,
  },
  { ...undoLastStep, detail: "Put it back in Ready to order", when: [can("undo_status"), isWithBuyer] },
  { ...undoLastStep, detail: "Go back to the status before", when: [can("undo_status"), not(isWithBuyer)] },
  {
    label: "Take over",
    detail: "To correct an order or record a refund",
    icon: "user-check",
    when: [can("take_over"), isClosed],
    SheetComponent: TakeOverSheet,
  },
];
