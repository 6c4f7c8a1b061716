import { useState } from "react";
import * as z from "zod";
import { noteText } from "../../domain/schemas/text";
import { statusLabels } from "../../domain/words/labels";
import { canPerformAction, getNextStatus, TRACKING_ACTIONS, workflow } from "../../domain/workflow";
import type { Intent } from "../../lib/commands/intent";
import { useValidatedForm } from "../../lib/forms/useValidatedForm";
import { useViewer } from "../../lib/session/viewer";
import { useNow } from "../../lib/useNow";
import { NoteField } from "../actions/NoteField";
import type { SheetProps } from "../actions/NoteSheet";
import { useUnavailableReason } from "../actions/useUnavailableReason";
import { ChipGroup, ChoiceChip } from "../kit/ChoiceChip";
import { CommandSheet } from "../kit/CommandSheet";
import { Txt } from "../kit/Txt";

const statusFormSchema = z.discriminatedUnion("action", [
  z.object({ action: z.literal("deliver_directly"), note: noteText(workflow.deliver_directly.needs) }),
  z.object({ action: z.enum(TRACKING_ACTIONS).exclude(["deliver_directly"]), note: noteText() }),
]);

export function StatusSheet({ record, onClose }: SheetProps) {
  const viewer = useViewer();
  const now = useNow();
  // Fixed at mount: if the status changes meanwhile, the button must not come to mean the following step.
  const [actions] = useState(() => TRACKING_ACTIONS.filter((each) => canPerformAction(viewer, each, record, now)));
  const defaultAction = actions[0] ?? "ship";
  const form = useValidatedForm({ action: defaultAction, note: "" }, statusFormSchema);
  const { value: action, onChange: selectAction } = form.bind("action");
  const unavailableReason = useUnavailableReason(record, action);

  const status = getNextStatus(action, record);
  const statusLabel = statusLabels[status].toLowerCase();
  const skipsSteps = action === "deliver_directly";
  return (
    <CommandSheet
      title="Update status"
      target={record}
      name={defaultAction}
      callable="updateStatus"
      form={form}
      intent={() => form.whenValid(({ note }) => ({ name: "updateStatus", status, note }) as Intent)}
      dirty={form.values.note !== ""}
      unavailableReason={unavailableReason}
      confirm={`Mark as ${statusLabel}`}
      success={`Marked as ${statusLabel}`}
      onClose={onClose}
    >
      <Txt as="detail">
        {skipsSteps ? "This skips the steps between, so say why." : `The next step for ${record.number}:`}
      </Txt>
      <ChipGroup label="Next status">
        {actions.map((each) => (
          <ChoiceChip
            key={each}
            label={statusLabels[getNextStatus(each, record)]}
            selected={each === action}
            onPress={() => selectAction(each)}
          />
        ))}
      </ChipGroup>
      <NoteField form={form} label="Note" optional={!skipsSteps} />
    </CommandSheet>
  );
}
