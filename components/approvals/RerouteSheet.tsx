import { useApprovalRoute } from "../../lib/reading/useApprovalRoute";
import { useViewer } from "../../lib/session/viewer";
import { CommandSheet } from "../kit/CommandSheet";
import { Txt } from "../kit/Txt";
import type { SheetProps } from "../actions/NoteSheet";
import { useUnavailableReason } from "../actions/useUnavailableReason";

export function RerouteSheet({ record, label, onClose }: SheetProps) {
  const viewer = useViewer();
  const unavailableReason = useUnavailableReason(record, "reroute");
  const next = useApprovalRoute(record.departmentId, record.requesterId).data?.approver;
  const from = record.hodId === viewer.id ? "you" : record.hodName;
  const to = next?.id === viewer.id ? "you" : (next?.name ?? "whoever decides it now");
  return (
    <CommandSheet
      title={`${label} ${record.number}?`}
      target={record}
      name="reroute"
      callable="rerouteApproval"
      unavailableReason={unavailableReason}
      intent={() => ({ name: "rerouteApproval", entityType: record.kind })}
      confirm={label}
      success={`${record.number} is now with ${to}`}
      onClose={onClose}
    >
      <Txt>
        It moves from {from} to {to}. The timeline records the move.
      </Txt>
    </CommandSheet>
  );
}
