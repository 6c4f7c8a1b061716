import { router } from "expo-router";
import { formatMoment } from "../../domain/days";
import { statusLabels } from "../../domain/words/labels";
import type { RecordForm } from "../../lib/forms/useRecordForm";
import { paths } from "../../lib/paths";
import { useNow } from "../../lib/useNow";
import { ActionButton } from "../kit/ActionButton";
import { Callout } from "../kit/Callout";

/** Says how what is in the form stands to the stored record. */
export function FormNotices({ state }: { state: RecordForm }) {
  const now = useNow();
  const { stored, sending, restoredEditedAt } = state;

  if (stored && state.isLocked) {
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
        <ActionButton small label="Keep what I typed" onPress={state.keepInput} />
        <ActionButton small label="Use the saved record" onPress={state.revertToStored} />
      </Callout>
    );
  }

  if (restoredEditedAt === null) return null;
  return (
    <Callout tone="quiet" icon="edit-2" message={`Restored what you typed on ${formatMoment(restoredEditedAt, now)}`}>
      {!state.isEdit && !sending && (
        <ActionButton small label="Keep it and start another" onPress={state.startAnother} />
      )}
    </Callout>
  );
}
