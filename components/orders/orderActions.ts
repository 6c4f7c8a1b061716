import { TRACKING_ACTIONS } from "../../domain/workflow";
import { can, type ActionRule, type MenuAction } from "../actions/actionRules";
import { OrderSheet } from "./OrderSheet";
import { StatusSheet } from "./StatusSheet";
import { ConfirmDeliverySheet, TakeOverSheet } from "./TrackingSheets";

/** The ordering and tracking buttons in a record's footer. */
export const orderFooterRules: ActionRule[] = [
  {
    label: "Assign to me",
    variant: "primary",
    when: [can("assign")],
    intent: { name: "assignBuyer" },
    success: "Assigned to you",
  },
  { label: "Take over", when: [can("take_over")], SheetComponent: TakeOverSheet },
  { label: "Record order", variant: "primary", when: [can("record_order")], SheetComponent: OrderSheet },
  { label: "Update status", variant: "primary", when: [can(...TRACKING_ACTIONS)], SheetComponent: StatusSheet },
  {
    label: "Confirm delivery",
    variant: "primary",
    when: [can("confirm_delivery")],
    SheetComponent: ConfirmDeliverySheet,
  },
];

/** The ordering and tracking rows of a record's More menu. */
export const orderMenuRules: ActionRule<MenuAction>[] = [];

export const orderCardRules: ActionRule[] = [
  { label: "Correct order", icon: "edit-2", when: [can("correct_order")], SheetComponent: OrderSheet },
];
