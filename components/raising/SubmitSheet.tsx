import { router } from "expo-router";
import { nfaComplete, requestComplete } from "../../domain/schemas/records";
import { fieldLabels } from "../../domain/words/labels";
import { useAnnounceHandoff } from "../../lib/alerts/useAnnounceHandoff";
import { useUnsentForms } from "../../lib/forms/useUnsentForms";
import { paths } from "../../lib/paths";
import { ActionButton } from "../kit/ActionButton";
import { BottomSheet } from "../kit/BottomSheet";
import { CommandSheet } from "../kit/CommandSheet";
import { Txt } from "../kit/Txt";
import type { SheetProps } from "../actions/NoteSheet";
import { useUnavailableReason } from "../actions/useUnavailableReason";
import { GoesTo } from "./GoesTo";

const labels: Record<string, string> = fieldLabels;

/** Submits a stored record as it stands, or says what it still lacks. */
export function SubmitSheet({ record, onClose }: SheetProps) {
  const issues = (record.kind === "nfa" ? nfaComplete : requestComplete).safeParse(record).error?.issues;
  const unavailableReason = useUnavailableReason(record, "submit");
  const hasUnsentEdits = useUnsentForms().some(({ path }) => path === paths.edit(record));
  const announceHandoff = useAnnounceHandoff();

  function openForm() {
    onClose();
    router.navigate(paths.edit(record));
  }

  if (hasUnsentEdits) {
    return (
      <BottomSheet
        title="You have unsent changes"
        onClose={onClose}
        footer={<ActionButton variant="primary" label="Open my changes" onPress={openForm} />}
      >
        <Txt>They are saved on this phone only. Submit or discard them from the form.</Txt>
      </BottomSheet>
    );
  }

  if (issues) {
    const missingLabels = new Set(issues.map(({ path }) => labels[String(path.at(-1))] ?? "Lines"));
    return (
      <BottomSheet
        title="Not ready to submit"
        onClose={onClose}
        footer={<ActionButton variant="primary" label="Complete it" onPress={openForm} />}
      >
        <Txt>Still needed: {[...missingLabels].join(", ").toLowerCase()}.</Txt>
      </BottomSheet>
    );
  }

  const callable = record.kind === "nfa" ? "submitNfa" : "submitRequest";
  return (
    <CommandSheet
      title={`Submit ${record.number}?`}
      target={record}
      name="submit"
      callable={callable}
      unavailableReason={unavailableReason}
      intent={() => ({ name: callable })}
      confirm="Submit"
      success="Submitted for approval"
      announceSuccess={(message) => announceHandoff(message, record)}
      onClose={onClose}
    >
      <Txt>Until it is decided, you can withdraw it to make changes.</Txt>
      <GoesTo departmentId={record.departmentId} />
    </CommandSheet>
  );
}
