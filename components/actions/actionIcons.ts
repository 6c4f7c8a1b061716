import type { Action } from "../../domain/workflow";
import type { IconName } from "../kit/Icon";

export const actionIcons: Record<Action, IconName> = {
  create: "file-plus",
  edit: "edit-2",
  submit: "send",
  cancel: "slash",
  approve: "check",
  reject: "x",
  send_back: "corner-up-left",
  reroute: "shuffle",
  comment: "message-circle",
  assign: "user-check",
  take_over: "user-check",
  record_order: "shopping-cart",
  correct_order: "edit-2",
  ship: "truck",
  send_out: "map-pin",
  deliver: "package",
  deliver_directly: "package",
  confirm_delivery: "check-circle",
  close: "archive",
  close_overdue: "archive",
};
