import { router } from "expo-router";
import type { AnyRecord } from "../../domain/model";
import { isRecordRequester, canCreateRequest } from "../../domain/workflow";
import { paths } from "../../lib/paths";
import { remind } from "../../lib/remind";
import { can, not, type ActionPredicate, type ActionRule, type MenuAction } from "../actions/actionRules";
import { ApproveSheet, RejectSheet, SendBackSheet } from "../approvals/DecisionSheets";
import { rerouteRules } from "../approvals/rerouteActions";
import { orderFooterRules, orderMenuRules } from "../orders/orderActions";
import { CancelSheet } from "../raising/CancelSheet";
import { SubmitSheet } from "../raising/SubmitSheet";
import { AskToSendBackSheet, CommentSheet } from "./CommentSheets";

const isRequester: ActionPredicate = ({ viewer, record }) => isRecordRequester(viewer, record);
const canRequest: ActionPredicate = ({ viewer, record }) => canCreateRequest(viewer, record);
const isSubmitted: ActionPredicate = ({ record }) => record.status === "submitted";
const isSentBack: ActionPredicate = ({ record }) => record.status === "sent_back";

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

export const menuRules: ActionRule<MenuAction>[] = [...orderMenuRules];

/** The buttons in the card that says who has the record. */
export const standingRules: ActionRule[] = [
  { label: "Remind", icon: "share", when: [isRequester, isSubmitted], run: remind },
  {
    label: "Ask to send back",
    icon: "corner-up-left",
    when: [isRequester, isSubmitted],
    SheetComponent: AskToSendBackSheet,
  },
  { label: "Submit as it is", icon: "send", when: [can("submit"), isSentBack], SheetComponent: SubmitSheet },
  { label: "Raise again", icon: "copy", when: [isRequester, not(can("edit")), not(isSubmitted)], run: openCopyForm },
  ...rerouteRules,
];

export const replyRules: ActionRule[] = [{ label: "Reply", when: [can("comment")], SheetComponent: CommentSheet }];

export const timelineRules: ActionRule[] = [
  { label: "Add a comment", icon: "message-circle", when: [can("comment")], SheetComponent: CommentSheet },
];
