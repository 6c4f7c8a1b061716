import type { Receipt } from "../../domain/schemas/commands";
import { useAnnounceHandoff } from "../../lib/alerts/useAnnounceHandoff";
import { useSendCommand } from "../../lib/commands/useSendCommand";
import { playHapticTick } from "../../lib/device/haptics";
import type { SheetProps } from "../actions/NoteSheet";

type Decision = "approve" | "send_back" | "reject";

export const formatUndoSuccess = (recordNumber: string) => `${recordNumber} is waiting for you again`;

/** The props that the three decision sheets share. A rejection is final, so its toast offers no Undo. */
export function useDecisionProps(decision: Decision, { record, onClose, onDecided }: SheetProps) {
  const sendCommand = useSendCommand();
  const announceHandoff = useAnnounceHandoff();

  function announceSuccess(message: string, { id, version }: Receipt) {
    if (decision === "reject") return announceHandoff(message, record);
    if (decision === "approve") playHapticTick();
    const undoDecision = () =>
      sendCommand({
        target: { id, version },
        intent: { name: "undoDecision", entityType: record.kind },
        success: formatUndoSuccess(record.number),
        subject: record.number,
      });
    announceHandoff(message, record, [{ label: "Undo", needsConnection: true, onPress: undoDecision }]);
  }

  const callable = record.kind === "nfa" ? "decideNfa" : "decideRequest";
  return { callable, announceSuccess, onClose, onDone: () => onDecided?.(record) } as const;
}
