import { getContent } from "../../../domain/changes";
import { getApprovedLines } from "../../../domain/derivedFields";
import type { AnyRecord, PurchaseRequest, SendBack } from "../../../domain/model";
import { getTotalPaise } from "../../../domain/money";
import { Refusal } from "../../../domain/refusals";
import type { Command } from "../../../domain/schemas/commands";
import { isValidNote } from "../../../domain/workflow";
import type { CommandContext } from "../commandContext";
import { defineRecordCommand } from "./recordCommand";
import { authoriseAction, saveAction, type AuthorisedAction } from "./transitions";

export const NO_DECISION = { remarks: null, decidedById: null, decidedAt: null, approvedAt: null };

export const createSendBack = (
  { before, summary }: AuthorisedAction<AnyRecord>,
  byRole: SendBack["byRole"],
): SendBack => ({
  byId: summary.actorId,
  byName: summary.actorName,
  byRole,
  remarks: summary.remarks ?? "",
  content: getContent(before),
  declinedLineIds: before.kind === "pr" ? before.declinedLineIds : [],
});

function applyDecision<R extends AnyRecord>(decision: AuthorisedAction<R>): R {
  const { action, actorId, remarks, at } = decision.summary;
  const record = decision.before;
  return {
    ...record,
    remarks,
    decidedById: actorId,
    decidedAt: at,
    ...(action === "approve" && { approvedAt: at }),
    ...(action === "send_back" && { sentBack: createSendBack(decision, "hod"), previousSentBack: record.sentBack }),
  };
}

function decideRecord({ decision, remarks }: Command<"decideNfa">, record: AnyRecord, context: CommandContext) {
  const action = authoriseAction(context, decision, record, remarks);
  return saveAction(context, action, applyDecision(action));
}

function approveSomeLines(input: Command<"decideRequest">, request: PurchaseRequest, context: CommandContext) {
  if (input.decision !== "approve")
    throw new Refusal("invalid", "declinedLineIds: Only an approval can leave lines out");
  const action = authoriseAction(context, "approve", request, input.remarks);

  const declinedLines = request.lines.filter((line) => input.declinedLineIds.includes(line.id));
  if (declinedLines.length < new Set(input.declinedLineIds).size) {
    throw new Refusal("invalid", "declinedLineIds: The request has no such line");
  }
  if (declinedLines.length === request.lines.length) throw new Refusal("all-lines-declined");
  if (!isValidNote(input.remarks)) throw new Refusal("remarks-required");

  const approved = { ...applyDecision(action), declinedLineIds: declinedLines.map((line) => line.id) };
  const approvedTotalPaise = getTotalPaise(getApprovedLines(approved));
  return saveAction(context, action, approved, {
    declinedLines,
    changes: [
      { type: "field", field: "approvedTotalPaise", from: request.estimatedTotalPaise, to: approvedTotalPaise },
    ],
  });
}

export const decideNfa = defineRecordCommand("decideNfa", { kind: "nfa", run: decideRecord });

export const decideRequest = defineRecordCommand("decideRequest", {
  kind: "pr",
  run: (input, request, context) =>
    input.declinedLineIds.length > 0
      ? approveSomeLines(input, request, context)
      : decideRecord(input, request, context),
});

export const undoDecision = defineRecordCommand("undoDecision", {
  kind: ({ entityType }) => entityType,
  run({ remarks }, record, context) {
    const action = authoriseAction(context, "undo_decision", record, remarks);
    // `lastSubmittedAt` stays, so the record returns to its old position in the queue.
    return saveAction(context, action, {
      ...record,
      ...NO_DECISION,
      ...(record.kind === "pr" && { declinedLineIds: [] }),
      ...(record.status === "sent_back" && { sentBack: record.previousSentBack }),
    });
  },
});
