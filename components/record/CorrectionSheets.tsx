import { kindNouns } from "../../domain/words/labels";
import { hasRequesterDeparted } from "../../domain/workflow";
import { NoteSheet, type SheetProps } from "../actions/NoteSheet";

export function WithdrawSheet({ record, onClose }: SheetProps) {
  return (
    <NoteSheet
      {...{ record, onClose }}
      action="withdraw"
      callable="withdrawRecord"
      title={`Withdraw ${record.number}?`}
      intro="It leaves the approver's queue and becomes a draft again, which you can edit, submit or cancel."
      label="Remarks"
      reasons={["I need to correct it", "Submitted too early", "Plans changed"]}
      intent={(remarks) => ({ name: "withdrawRecord", entityType: record.kind, remarks })}
      confirm="Withdraw"
      success={`${record.number} withdrawn`}
    />
  );
}

interface VoidSheetProps extends SheetProps {
  action: "void" | "void_for_requester" | "void_by_buyer";
  intro: string;
  reasons: string[];
}

function VoidSheet({ record, label, action, intro, reasons, onClose }: VoidSheetProps) {
  return (
    <NoteSheet
      {...{ record, action, reasons, onClose }}
      callable="voidRecord"
      title={label}
      intro={`This cancels ${record.number}, and is final. ${intro}`}
      label="Remarks"
      intent={(remarks) => ({ name: "voidRecord", entityType: record.kind, remarks })}
      variant="destructiveSolid"
      confirm={`Cancel ${kindNouns[record.kind]}`}
      success={`${record.number} cancelled`}
    />
  );
}

const NOT_NEEDED_REASONS = ["Plans changed", "Found one in stock", "Raised twice"];
const DEPARTED_REQUESTER_REASONS = ["The requester has left", ...NOT_NEEDED_REASONS];

export function NoLongerNeededSheet(props: SheetProps) {
  const reasons = hasRequesterDeparted(props.record) ? DEPARTED_REQUESTER_REASONS : NOT_NEEDED_REASONS;
  return <VoidSheet {...props} action="void" intro="Nothing will be bought on it." reasons={reasons} />;
}

export function VoidForRequesterSheet(props: SheetProps) {
  return (
    <VoidSheet
      {...props}
      action="void_for_requester"
      intro="The timeline records it under your name."
      reasons={DEPARTED_REQUESTER_REASONS}
    />
  );
}

export function CannotBeBoughtSheet(props: SheetProps) {
  return (
    <VoidSheet
      {...props}
      action="void_by_buyer"
      intro="If a change would help, return it to the requester instead."
      reasons={["No longer sold", "No seller delivers there", "The requester asked to stop"]}
    />
  );
}

export function ReturnSheet({ record, label, onClose }: SheetProps) {
  return (
    <NoteSheet
      {...{ record, onClose }}
      action="return"
      callable="returnRequest"
      title={label}
      intro={`${record.requesterName} can edit ${record.number} and resubmit it. It then needs a new approval.`}
      label="Remarks"
      reasons={["Out of stock", "The price has gone up", "The link does not work", "Needs more detail"]}
      intent={(remarks) => ({ name: "returnRequest", remarks })}
      confirm={label}
      success={`${record.number} returned to ${record.requesterName}`}
    />
  );
}
