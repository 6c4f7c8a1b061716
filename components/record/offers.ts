import { router } from "expo-router";
import type { ComponentType } from "react";
import type { AnyRecord, Instant, User } from "../../domain/model";
import type { Route } from "../../domain/routing";
import { isRequesterOf, may, mayRequestOn, TRACKING_ACTIONS, type Action } from "../../domain/workflow";
import type { Intent } from "../../lib/commands/useCommand";
import { paths } from "../../lib/paths";
import { remind } from "../../lib/remind";
import { ApprovePanel, RejectPanel, SendBackPanel } from "../approvals/DecisionPanels";
import { ReroutePanel } from "../approvals/ReroutePanel";
import type { ActionButtonProps } from "../kit/ActionButton";
import { OrderPanel } from "../orders/OrderPanel";
import { ConfirmDeliveryPanel, StatusPanel, TakeOverPanel } from "../orders/TrackingPanels";
import { CancelPanel } from "../raising/CancelPanel";
import { SubmitPanel } from "../raising/SubmitPanel";
import { AskToSendBackPanel, CommentPanel } from "./CommentPanels";
import type { PanelProps } from "./NotePanel";

interface ActionContext {
  record: AnyRecord;
  viewer: User;
  now: Instant;
  /** Who would get the record if it were rerouted. */
  route?: Route | null;
}

type Test = (context: ActionContext) => boolean;

/** A button on a record: when it shows, and the sheet that it opens, the command that it sends or what it does. */
export type Offer = Pick<ActionButtonProps, "label" | "look" | "glyph"> & { when: Test[] } & (
    { Panel: ComponentType<PanelProps> } | { intent: Intent; success: string } | { run: (record: AnyRecord) => void }
  );

const can =
  (...actions: Action[]): Test =>
  ({ viewer, record, now }) =>
    actions.some((action) => may(viewer, action, record, now));
const not =
  (test: Test): Test =>
  (context) =>
    !test(context);
const raisedIt: Test = ({ viewer, record }) => isRequesterOf(viewer, record);
const canRequest: Test = ({ viewer, record }) => mayRequestOn(viewer, record);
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
    { label: "Reject", look: "wary", when: [can("reject")], Panel: RejectPanel },
    { label: "Send back", when: [can("send_back")], Panel: SendBackPanel },
    { label: "Approve", look: "primary", glyph: "check", when: [can("approve")], Panel: ApprovePanel },

    { label: "Cancel", look: "wary", when: [can("cancel")], Panel: CancelPanel },
    { label: "Edit", when: [can("edit"), not(cameBack)], run: edit },
    { label: "Submit", look: "primary", when: [can("submit"), not(cameBack)], Panel: SubmitPanel },
    { label: "Edit and resubmit", look: "primary", when: [can("edit"), cameBack], run: edit },
    { label: "Create purchase request", look: "primary", glyph: "plus", when: [canRequest], run: request },

    {
      label: "Assign to me",
      look: "primary",
      when: [can("assign")],
      intent: { name: "assignBuyer" },
      success: "Assigned to you",
    },
    { label: "Take over", when: [can("take_over")], Panel: TakeOverPanel },
    { label: "Record order", look: "primary", when: [can("record_order")], Panel: OrderPanel },
    { label: "Update status", look: "primary", when: [can(...TRACKING_ACTIONS)], Panel: StatusPanel },
    { label: "Confirm delivery", look: "primary", when: [can("confirm_delivery")], Panel: ConfirmDeliveryPanel },
  ],
  standing: [
    { label: "Remind", glyph: "share", when: [raisedIt, waits], run: remind },
    { label: "Ask to send back", glyph: "corner-up-left", when: [raisedIt, waits], Panel: AskToSendBackPanel },
    { label: "Submit as it is", glyph: "send", when: [can("submit"), cameBack], Panel: SubmitPanel },
    { label: "Raise again", glyph: "copy", when: [raisedIt, not(can("edit")), not(waits)], run: copy },
    { label: "Hand over", glyph: "shuffle", when: [wouldMove, can("approve")], Panel: ReroutePanel },
    { label: "Take over", glyph: "shuffle", when: [wouldMove, movesToViewer], Panel: ReroutePanel },
    {
      label: "Reroute",
      glyph: "shuffle",
      when: [wouldMove, not(can("approve")), not(movesToViewer)],
      Panel: ReroutePanel,
    },
  ],
  comment: [{ label: "Reply", when: [can("comment")], Panel: CommentPanel }],
  order: [{ label: "Correct order", glyph: "edit-2", when: [can("correct_order")], Panel: OrderPanel }],
  timeline: [{ label: "Add a comment", glyph: "message-circle", when: [can("comment")], Panel: CommentPanel }],
} satisfies Record<string, Offer[]>;

export type Place = keyof typeof offers;

export const offersAt = (place: Place, context: ActionContext): Offer[] =>
  offers[place].filter(({ when }) => when.every((test) => test(context)));
