import { useState } from "react";
import { statusLabels } from "../../domain/words/labels";
import { canPerformAction, getNextStatus, TRACKING_ACTIONS } from "../../domain/workflow";
import type { Intent } from "../../lib/commands/useCommand";
import { useViewer } from "../../lib/session/viewer";
import { useNow } from "../../lib/useNow";
import { ChipGroup, ChoiceChip } from "../kit/ChoiceChip";
import { NoteSheet, type SheetProps } from "../actions/NoteSheet";

export function StatusSheet({ record, onClose }: SheetProps) {
  const viewer = useViewer();
  const now = useNow();
  // Fixed on opening: if the record moves on meanwhile, the button must not come to mean the step after.
  const [steps] = useState(() => TRACKING_ACTIONS.filter((step) => canPerformAction(viewer, step, record, now)));
  const [action, setAction] = useState(steps[0]);
  if (!action) return null;

  const status = getNextStatus(action, record);
  const words = statusLabels[status].toLowerCase();
  return (
    <NoteSheet
      {...{ record, action, onClose }}
      title="Update status"
      intro={
        action === "deliver_directly"
          ? "This skips the steps between, so say why."
          : `The next step for ${record.number}:`
      }
      label="Note"
      intent={(note) => ({ name: "updateStatus", status, note }) as Intent}
      confirm={`Mark as ${words}`}
      success={`Marked as ${words}`}
    >
      <ChipGroup label="Next status">
        {steps.map((step) => (
          <ChoiceChip
            key={step}
            label={statusLabels[getNextStatus(step, record)]}
            selected={step === action}
            onPress={() => setAction(step)}
          />
        ))}
      </ChipGroup>
    </NoteSheet>
  );
}

export function TakeOverSheet({ record, onClose }: SheetProps) {
  return (
    <NoteSheet
      {...{ record, onClose }}
      action="take_over"
      title={`Take over ${record.number}?`}
      intro="You become its buyer. Say why, for the present buyer and for the audit."
      label="Note"
      intent={(note) => ({ name: "assignBuyer", note })}
      confirm="Take over"
      success="Assigned to you"
    />
  );
}

export function ConfirmDeliverySheet({ record, onClose }: SheetProps) {
  return (
    <NoteSheet
      {...{ record, onClose }}
      action="confirm_delivery"
      title="Has it all arrived?"
      intro="Your confirmation is the proof of delivery. If something is missing or damaged, add a comment instead."
      label="Note"
      intent={(note) => ({ name: "confirmDelivery", note })}
      confirm="Confirm delivery"
      success="Delivery confirmed"
    />
  );
}
