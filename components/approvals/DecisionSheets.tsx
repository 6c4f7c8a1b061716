import type { Kind } from "../../domain/model";
import { formatRupees } from "../../domain/money";
import { kindNouns } from "../../domain/words/labels";
import { NoteSheet, type SheetProps } from "../actions/NoteSheet";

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

function deciding(action: "approve" | "send_back" | "reject", { record, onClose, onDecided }: SheetProps) {
  const name = record.kind === "nfa" ? "decideNfa" : "decideRequest";
  const intent = (remarks: string | null) => ({ name, decision: action, remarks }) as const;
  return {
    record,
    action,
    callable: name,
    label: "Remarks",
    intent,
    onClose,
    onDone: () => onDecided?.(record),
  } as const;
}

export function ApproveSheet(props: SheetProps) {
  const { record } = props;
  return (
    <NoteSheet
      {...deciding("approve", props)}
      title={record.kind === "pr" ? `Approve ${formatRupees(record.estimatedTotalPaise)}?` : "Approve this NFA?"}
      intro={
        record.kind === "pr"
          ? `${record.number} from ${record.requesterName} goes to the buying team.`
          : `${record.requesterName} can then raise purchase requests on ${record.number}.`
      }
      confirm="Approve"
      success={`${record.number} approved`}
    />
  );
}

export function SendBackSheet(props: SheetProps) {
  const { record } = props;
  return (
    <NoteSheet
      {...deciding("send_back", props)}
      title="Send back for corrections"
      intro={`${record.requesterName} can edit ${record.number} and resubmit it.`}
      reasons={commonReasons.send_back[record.kind]}
      confirm="Send back"
      success={`${record.number} sent back`}
    />
  );
}

export function RejectSheet(props: SheetProps) {
  const { record } = props;
  return (
    <NoteSheet
      {...deciding("reject", props)}
      title={`Reject this ${kindNouns[record.kind]}`}
      intro={`This is final: ${record.number} cannot be resubmitted. To ask for changes, send it back instead.`}
      reasons={commonReasons.reject[record.kind]}
      variant="destructiveSolid"
      confirm="Reject"
      success={`${record.number} rejected`}
    />
  );
}
