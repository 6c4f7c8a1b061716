import { kindNouns } from "../../domain/words/labels";
import { CommandPanel } from "../kit/CommandPanel";
import { Txt } from "../kit/Txt";
import type { PanelProps } from "../record/NotePanel";
import { useUnavailableReason } from "../record/useUnavailableReason";

export function CancelPanel({ record, onClose }: PanelProps) {
  const unavailableReason = useUnavailableReason(record, "cancel");
  return (
    <CommandPanel
      title={`Cancel ${record.number}?`}
      target={record}
      unavailableReason={unavailableReason}
      intent={() => ({ name: record.kind === "nfa" ? "cancelNfa" : "cancelRequest" })}
      look="final"
      confirm={`Cancel ${kindNouns[record.kind]}`}
      success={`${record.number} cancelled`}
      onClose={onClose}
    >
      <Txt>This is final. It stays on record for audit, and you can raise it again as a new one.</Txt>
    </CommandPanel>
  );
}
