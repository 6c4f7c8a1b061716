import { router } from "expo-router";
import { nfaComplete, requestComplete } from "../../domain/schemas/records";
import { fieldLabels } from "../../domain/words/labels";
import { paths } from "../../lib/paths";
import { useViewer } from "../../lib/session/viewer";
import { useUnsentForms } from "../../lib/storage/unsentForms";
import { ActionButton } from "../kit/ActionButton";
import { BottomPanel } from "../kit/BottomPanel";
import { CommandPanel } from "../kit/CommandPanel";
import { Txt } from "../kit/Txt";
import type { PanelProps } from "../record/NotePanel";
import { useUnavailableReason } from "../record/useUnavailableReason";
import { GoesTo } from "./GoesTo";

const labels: Record<string, string> = fieldLabels;

/** Submits a stored record as it stands, or says what it still lacks. */
export function SubmitPanel({ record, onClose }: PanelProps) {
  const issues = (record.kind === "nfa" ? nfaComplete : requestComplete).safeParse(record).error?.issues;
  const unavailableReason = useUnavailableReason(record, "submit");
  const hasUnsentEdits = useUnsentForms(useViewer().id).some(({ path }) => path === paths.edit(record));

  function openForm() {
    onClose();
    router.navigate(paths.edit(record));
  }

  if (hasUnsentEdits) {
    return (
      <BottomPanel
        title="You have unsent changes"
        onClose={onClose}
        footer={<ActionButton look="primary" label="Open my changes" onPress={openForm} />}
      >
        <Txt>They are saved on this phone only. Submit or discard them from the form.</Txt>
      </BottomPanel>
    );
  }

  if (issues) {
    const lacking = new Set(issues.map(({ path }) => labels[String(path.at(-1))] ?? "Lines"));
    return (
      <BottomPanel
        title="Not ready to submit"
        onClose={onClose}
        footer={<ActionButton look="primary" label="Complete it" onPress={openForm} />}
      >
        <Txt>Still needed: {[...lacking].join(", ").toLowerCase()}.</Txt>
      </BottomPanel>
    );
  }

  return (
    <CommandPanel
      title={`Submit ${record.number}?`}
      target={record}
      unavailableReason={unavailableReason}
      intent={() => ({ name: record.kind === "nfa" ? "submitNfa" : "submitRequest" })}
      confirm="Submit"
      success="Submitted for approval"
      onClose={onClose}
    >
      <Txt>Once submitted, it cannot be changed unless it is sent back.</Txt>
      <GoesTo departmentId={record.departmentId} />
    </CommandPanel>
  );
}
