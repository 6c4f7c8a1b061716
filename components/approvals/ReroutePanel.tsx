import { useApprovalRoute } from "../../lib/reading/useApprovalRoute";
import { useViewer } from "../../lib/session/viewer";
import { CommandPanel } from "../kit/CommandPanel";
import { Txt } from "../kit/Txt";
import type { PanelProps } from "../record/NotePanel";
import { useUnavailableReason } from "../record/useUnavailableReason";

export function ReroutePanel({ record, label, onClose }: PanelProps) {
  const viewer = useViewer();
  const unavailableReason = useUnavailableReason(record, "reroute");
  const next = useApprovalRoute(record.departmentId, record.requesterId).data?.approver;
  const from = record.hodId === viewer.id ? "you" : record.hodName;
  const to = next?.id === viewer.id ? "you" : (next?.name ?? "whoever decides it now");
  return (
    <CommandPanel
      title={`${label} ${record.number}?`}
      target={record}
      unavailableReason={unavailableReason}
      intent={() => ({ name: "rerouteApproval", entityType: record.kind })}
      confirm={label}
      success={`${record.number} is now with ${to}`}
      onClose={onClose}
    >
      <Txt>
        It moves from {from} to {to}. The timeline records the move.
      </Txt>
    </CommandPanel>
  );
}
