import { router } from "expo-router";
import { formatMoment } from "../../domain/days";
import { statusLabels } from "../../domain/words/labels";
import { canPerformAction } from "../../domain/workflow";
import type { RecordForm } from "../../lib/forms/useRecordForm";
import { paths } from "../../lib/paths";
import { useViewer } from "../../lib/session/viewer";
import { useNow } from "../../lib/useNow";
import { ActionButton } from "../kit/ActionButton";
import { Callout } from "../kit/Callout";

/** Says how what is in the form stands to the stored record. */
export function FormNotices({ state }: { state: RecordForm }) {
  const viewer = useViewer();
  const now = useNow();
  const { stored, sending, onPhone, leftAt } = state;

  if (stored && !sending && !canPerformAction(viewer, "edit", stored, now)) {
    return (
      <Callout
        role="alert"
        icon="lock"
        message={
          state.isEdit ? `${stored.number} can no longer be edited` : `This was already submitted as ${stored.number}`
        }
        help={`Its status is now “${statusLabels[stored.status]}”.`}
      >
        <ActionButton small label="Open it" onPress={() => router.dismissTo(paths.record(stored))} />
        <ActionButton small label="Use this in a new one" onPress={state.moveToNewRecord} />
      </Callout>
    );
  }

  if (stored && state.isBehind) {
    return (
      <Callout
        role="alert"
        message={`${stored.number} was saved after you began this`}
        help={`It last changed ${formatMoment(stored.updatedAt, now)}. Which do you want to keep?`}
      >
        <ActionButton small label="Keep what I typed" onPress={state.keepTyping} />
        <ActionButton small label="Use the saved record" onPress={state.discard} />
      </Callout>
    );
  }

  return (
    leftAt !== null &&
    onPhone && (
      <Callout tone="quiet" icon="edit-2" message={`Restored what you typed on ${formatMoment(leftAt, now)}`} />
    )
  );
}
