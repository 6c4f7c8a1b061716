import { useState } from "react";
import type { Kind } from "../../domain/model";
import { kindNouns } from "../../domain/words/labels";
import { NoteSheet, type SheetProps } from "../actions/NoteSheet";
import { formatUndoSuccess, useDecisionProps } from "./useDecisionProps";

const commonReasons: Record<"send_back" | "reject", Record<Kind, string[]>> = {
  send_back: {
    nfa: ["Explain the need further", "Check the budget reference", "Use another cost centre"],
    pr: ["Find a cheaper option", "Reduce the quantity", "Add the item link"],
  },
  reject: {
    nfa: ["No budget for this", "Not needed now", "Already raised"],
    pr: ["Too expensive", "Already in stock", "Not covered by the NFA"],
  },
};

function useRemarksSheetProps(action: "send_back" | "reject", props: SheetProps) {
  const { record } = props;
  const decisionProps = useDecisionProps(action, props);
  const intent = (remarks: string | null) => ({ name: decisionProps.callable, decision: action, remarks });
  return { ...decisionProps, record, action, label: "Remarks", reasons: commonReasons[action][record.kind], intent };
}

export function SendBackSheet(props: SheetProps) {
  const { record } = props;
  return (
    <NoteSheet
      {...useRemarksSheetProps("send_back", props)}
      title="Send back for corrections"
      intro={`${record.requesterName} can edit ${record.number} and resubmit it.`}
      confirm="Send back"
      success={`${record.number} sent back`}
    />
  );
}

export function RejectSheet(props: SheetProps) {
  const { record } = props;
  return (
    <NoteSheet
      {...useRemarksSheetProps("reject", props)}
      title={`Reject this ${kindNouns[record.kind]}`}
      intro={`This is final: ${record.number} cannot be resubmitted. To ask for changes, send it back instead.`}
      variant="destructiveSolid"
      confirm="Reject"
      success={`${record.number} rejected`}
    />
  );
}

export function UndoDecisionSheet({ record, onClose }: SheetProps) {
  const [decisionName] = useState(record.status === "sent_back" ? "send-back" : "approval");
  return (
    <NoteSheet
      {...{ record, onClose }}
      action="undo_decision"
      callable="undoDecision"
      title={`Undo your ${decisionName}?`}
      intro={`${record.number} returns to its place in your queue. The timeline keeps both steps.`}
      label="Remarks"
      reasons={["Wrong button", "I need another look"]}
      intent={(remarks) => ({ name: "undoDecision", entityType: record.kind, remarks })}
      confirm={`Undo ${decisionName}`}
      success={formatUndoSuccess(record.number)}
    />
  );
}
