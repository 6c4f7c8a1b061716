import { router } from "expo-router";
import type { AnyRecord } from "../../domain/model";
import { getDeclinedLines } from "../../domain/words/remarks";
import { canCreateRequest, getBuyerId, IN_TRANSIT, isLive, isRecordRequester } from "../../domain/workflow";
import { paths } from "../../lib/paths";
import { shareRecord } from "../../lib/shareRecord";
import { can, not, type ActionPredicate, type ActionRule, type MenuAction } from "../actions/actionRules";
import { ApproveSheet } from "../approvals/ApproveSheet";
import { RejectSheet, SendBackSheet, UndoDecisionSheet } from "../approvals/DecisionSheets";
import { rerouteRules } from "../approvals/rerouteActions";
import { orderFooterRules, orderMenuRules } from "../orders/orderActions";
import { CancelSheet } from "../raising/CancelSheet";
import { SubmitSheet } from "../raising/SubmitSheet";
import { AskBuyerToStopSheet, CommentSheet } from "./CommentSheets";
import {
  CannotBeBoughtSheet,
  NoLongerNeededSheet,
  ReturnSheet,
  VoidForRequesterSheet,
  WithdrawSheet,
} from "./CorrectionSheets";

const isRequester: ActionPredicate = ({ viewer, record }) => isRecordRequester(viewer, record);
const canRequest: ActionPredicate = ({ viewer, record }) => canCreateRequest(viewer, record);
const isSubmitted: ActionPredicate = ({ record }) => record.status === "submitted";
const isSentBack: ActionPredicate = ({ record }) => record.status === "sent_back";

const isBeingBought: ActionPredicate = ({ record }) =>
  record.status === "with_buyer" || IN_TRANSIT.some((status) => status === record.status);
const isAssignedBuyer: ActionPredicate = ({ viewer, record }) => getBuyerId(record) === viewer.id;
const canRaiseAgain: ActionPredicate = (context) => isRequester(context) && !can("edit", "withdraw")(context);
const hasEnded: ActionPredicate = ({ record }) => !isLive(record.status) || record.status === "closed";
const hasDeclinedLines: ActionPredicate = ({ record }) => getDeclinedLines(record).length > 0;

const openEditForm = (record: AnyRecord) => router.navigate(paths.edit(record));
const openCopyForm = (record: AnyRecord) => router.navigate(paths.copy(record));
const openRequestForm = (nfa: AnyRecord) => router.navigate(paths.newRequest(nfa.id));

export const footerRules: ActionRule[] = [
  { label: "Reject", variant: "destructive", when: [can("reject")], SheetComponent: RejectSheet },
  { label: "Send back", when: [can("send_back")], SheetComponent: SendBackSheet },
  { label: "Approve", variant: "primary", icon: "check", when: [can("approve")], SheetComponent: ApproveSheet },

  { label: "Cancel", variant: "destructive", when: [can("cancel")], SheetComponent: CancelSheet },
  { label: "Edit", when: [can("edit"), not(isSentBack)], run: openEditForm },
  { label: "Submit", variant: "primary", when: [can("submit"), not(isSentBack)], SheetComponent: SubmitSheet },
  { label: "Edit and resubmit", variant: "primary", when: [can("edit"), isSentBack], run: openEditForm },
  { label: "Create purchase request", variant: "primary", icon: "plus", when: [canRequest], run: openRequestForm },

  ...orderFooterRules,
];

const raiseAgain = { label: "Raise again", icon: "copy", run: openCopyForm } as const;
const noLongerNeeded = {
  label: "No longer needed",
  detail: "Cancel it for good",
  icon: "slash",
  variant: "destructive",
} as const;
const voidForRequester = {
  ...noLongerNeeded,
  when: [can("void_for_requester")],
  SheetComponent: VoidForRequesterSheet,
};

export const menuRules: ActionRule<MenuAction>[] = [
  {
    label: "Withdraw",
    detail: "Take it back, to change or cancel it",
    icon: "corner-down-left",
    when: [can("withdraw")],
    SheetComponent: WithdrawSheet,
  },
  {
    label: "Undo",
    detail: "Take back your decision",
    icon: "rotate-ccw",
    when: [can("undo_decision")],
    SheetComponent: UndoDecisionSheet,
  },
  {
    label: "Ask the buyer to stop",
    detail: "Only they can cancel it now",
    icon: "message-circle",
    when: [isRequester, isBeingBought, can("comment"), not(isAssignedBuyer)],
    SheetComponent: AskBuyerToStopSheet,
  },
  {
    label: "Return to requester",
    detail: "For a change and a new approval",
    icon: "corner-up-left",
    when: [can("return")],
    SheetComponent: ReturnSheet,
  },
  ...orderMenuRules,
  { ...raiseAgain, detail: "Start a new one from a copy", when: [canRaiseAgain, not(hasEnded), not(hasDeclinedLines)] },
  { ...noLongerNeeded, when: [can("void")], SheetComponent: NoLongerNeededSheet },
  voidForRequester,
  { ...noLongerNeeded, label: "Cannot be bought", when: [can("void_by_buyer")], SheetComponent: CannotBeBoughtSheet },
];

/** The buttons in the card that says who has the record. */
export const standingRules: ActionRule[] = [
  { label: "Remind", icon: "share", when: [isRequester, isSubmitted], run: shareRecord },
  { label: "Submit as it is", icon: "send", when: [can("submit"), isSentBack], SheetComponent: SubmitSheet },
  { ...raiseAgain, when: [canRaiseAgain, hasEnded, not(hasDeclinedLines)] },
  voidForRequester,
  ...rerouteRules,
];

/** The buttons below the remarks. After a partial approval, Raise again starts from the declined lines. */
export const remarksRules: ActionRule[] = [{ ...raiseAgain, when: [canRaiseAgain, hasDeclinedLines] }];

export const replyRules: ActionRule[] = [{ label: "Reply", when: [can("comment")], SheetComponent: CommentSheet }];

export const timelineRules: ActionRule[] = [
  { label: "Add a comment", icon: "message-circle", when: [can("comment")], SheetComponent: CommentSheet },
];
