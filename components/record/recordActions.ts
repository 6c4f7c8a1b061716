import { router } from "expo-router";
import type { ComponentType } from "react";
import type { AnyRecord, Instant, User } from "../../domain/model";
import type { Route } from "../../domain/routing";
import {
  isRecordRequester,
  canPerformAction,
  canCreateRequest,
  TRACKING_ACTIONS,
  type Action,
} from "../../domain/workflow";
import type { Intent } from "../../lib/commands/useCommand";
import { paths } from "../../lib/paths";
import { remind } from "../../lib/remind";
import { ApproveSheet, RejectSheet, SendBackSheet } from "../approvals/DecisionSheets";
import { RerouteSheet } from "../approvals/RerouteSheet";
import type { ActionButtonProps } from "../kit/ActionButton";
import { OrderSheet } from "../orders/OrderSheet";
import { ConfirmDeliverySheet, StatusSheet, TakeOverSheet } from "../orders/TrackingSheets";
import { CancelSheet } from "../raising/CancelSheet";
import { SubmitSheet } from "../raising/SubmitSheet";
import { AskToSendBackSheet, CommentSheet } from "./CommentSheets";
import type { SheetProps } from "./NoteSheet";

interface ActionContext {
  record: AnyRecord;
  viewer: User;
  now: Instant;
  /** Who would get the record if it were rerouted. */
  route?: Route | null;
}

type Test = (context: ActionContext) => boolean;

/** A button on a record: when it shows, and the sheet that it opens, the command that it sends or what it does. */
export type RecordAction = Pick<ActionButtonProps, "label" | "variant" | "icon"> & { when: Test[] } & (
    | { SheetComponent: ComponentType<SheetProps> }
    | { intent: Intent; success: string }
    | { run: (record: AnyRecord) => void }
  );

const can =
  (...actions: Action[]): Test =>
  ({ viewer, record, now }) =>
    actions.some((action) => canPerformAction(viewer, action, record, now));
const not =
  (test: Test): Test =>
  (context) =>
    !test(context);
const raisedIt: Test = ({ viewer, record }) => isRecordRequester(viewer, record);
const canRequest: Test = ({ viewer, record }) => canCreateRequest(viewer, record);
const waits: Test = ({ record }) => record.status === "submitted";
const cameBack: Test = ({ record }) => record.status === "sent_back";
const wouldMove: Test = (context) =>
  can("reroute")(context) && Boolean(context.route && context.route.approver.id !== context.record.hodId);
const movesToViewer: Test = ({ viewer, route }) => route?.approver.id === viewer.id;

const edit = (record: AnyRecord) => router.navigate(paths.edit(record));
const copy = (record: AnyRecord) => router.navigate(paths.copy(record));
const request = (nfa: AnyRecord) => router.navigate(paths.newRequest(nfa.id));

/** By where they stand on the screen. */
const offers = {
  bar: [
    { label: "Reject", variant: "destructive", when: [can("reject")], SheetComponent: RejectSheet },
    { label: "Send back", when: [can("send_back")], SheetComponent: SendBackSheet },
    { label: "Approve", variant: "primary", icon: "check", when: [can("approve")], SheetComponent: ApproveSheet },

    { label: "Cancel", variant: "destructive", when: [can("cancel")], SheetComponent: CancelSheet },
    { label: "Edit", when: [can("edit"), not(cameBack)], run: edit },
    { label: "Submit", variant: "primary", when: [can("submit"), not(cameBack)], SheetComponent: SubmitSheet },
    { label: "Edit and resubmit", variant: "primary", when: [can("edit"), cameBack], run: edit },
    { label: "Create purchase request", variant: "primary", icon: "plus", when: [canRequest], run: request },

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
  ],
  standing: [
    { label: "Remind", icon: "share", when: [raisedIt, waits], run: remind },
    { label: "Ask to send back", icon: "corner-up-left", when: [raisedIt, waits], SheetComponent: AskToSendBackSheet },
    { label: "Submit as it is", icon: "send", when: [can("submit"), cameBack], SheetComponent: SubmitSheet },
    { label: "Raise again", icon: "copy", when: [raisedIt, not(can("edit")), not(waits)], run: copy },
    { label: "Hand over", icon: "shuffle", when: [wouldMove, can("approve")], SheetComponent: RerouteSheet },
    { label: "Take over", icon: "shuffle", when: [wouldMove, movesToViewer], SheetComponent: RerouteSheet },
    {
      label: "Reroute",
      icon: "shuffle",
      when: [wouldMove, not(can("approve")), not(movesToViewer)],
      SheetComponent: RerouteSheet,
    },
  ],
  comment: [{ label: "Reply", when: [can("comment")], SheetComponent: CommentSheet }],
  order: [{ label: "Correct order", icon: "edit-2", when: [can("correct_order")], SheetComponent: OrderSheet }],
  timeline: [{ label: "Add a comment", icon: "message-circle", when: [can("comment")], SheetComponent: CommentSheet }],
} satisfies Record<string, RecordAction[]>;

export type ActionSlot = keyof typeof offers;

export const getRecordActions = (place: ActionSlot, context: ActionContext): RecordAction[] =>
  offers[place].filter(({ when }) => when.every((test) => test(context)));
