import { kindNouns } from "../../domain/words/labels";
import { CommandSheet } from "../kit/CommandSheet";
import { Txt } from "../kit/Txt";
import type { SheetProps } from "../actions/NoteSheet";
import { useUnavailableReason } from "../actions/useUnavailableReason";

export function CancelSheet({ record, onClose }: SheetProps) {
  const unavailableReason = useUnavailableReason(record, "cancel");
  const callable = record.kind === "nfa" ? "cancelNfa" : "cancelRequest";
  return (
    <CommandSheet
      title={`Cancel ${record.number}?`}
      target={record}
      name="cancel"
      callable={callable}
      unavailableReason={unavailableReason}
      intent={() => ({ name: callable })}
      variant="destructiveSolid"
      confirm={`Cancel ${kindNouns[record.kind]}`}
      success={`${record.number} cancelled`}
      onClose={onClose}
    >
      <Txt>This is final. It stays on record for audit, and you can raise it again as a new one.</Txt>
    </CommandSheet>
  );
}
