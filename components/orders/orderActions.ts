import { TRACKING_ACTIONS } from "../../domain/workflow";
import { can, not, type ActionPredicate, type ActionRule, type MenuAction } from "../actions/actionRules";
import { ReportProblemSheet, UndoStatusSheet } from "./CorrectionSheets";
import { AddOrderSheet, RecordOrderSheet } from "./OrderSheet";
import { StatusSheet } from "./StatusSheet";
import { ConfirmDeliverySheet, TakeOverSheet } from "./TrackingSheets";

const isClosed: ActionPredicate = ({ record }) => record.status === "closed";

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

/** The ordering and tracking rows of a record's More menu. */
export const orderMenuRules: ActionRule<MenuAction>[] = [
  {
    label: "Add another order",
    detail: "The cart was split, or a replacement is coming",
    icon: "plus",
    when: [can("add_order")],
    SheetComponent: AddOrderSheet,
  },
  {
    label: "Undo last step",
    detail: "Go back to the status before",
    icon: "rotate-ccw",
    when: [can("undo_status")],
    SheetComponent: UndoStatusSheet,
  },
  {
    label: "Take over",
    detail: "To correct an order or record a refund",
    icon: "user-check",
    when: [can("take_over"), isClosed],
    SheetComponent: TakeOverSheet,
  },
];
