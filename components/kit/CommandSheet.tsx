import { useState, type PropsWithChildren } from "react";
import { refusals } from "../../domain/refusals";
import type { Receipt } from "../../domain/schemas/commands";
import { announce } from "../../lib/announce";
import { useCommand, type Intent } from "../../lib/commands/useCommand";
import type { SheetDraft } from "../../lib/forms/useSheetDraft";
import { useDoubleTapGuard } from "../../lib/useDoubleTapGuard";
import { ActionButton, type ButtonVariant } from "./ActionButton";
import { BottomSheet } from "./BottomSheet";
import { Callout, FailureCallout } from "./Callout";
import { Fieldset } from "./Fieldset";

interface Props extends PropsWithChildren {
  title: string;
  /** The document as it now is; for something new, a fresh ID and version 0. */
  target: Receipt;
  /** The command to send, or null if the form has errors to show. */
  intent: () => Intent | null;
  confirm: string;
  variant?: ButtonVariant;
  /** Announced once it is stored. */
  success: string;
  /** Whether closing would lose typing, and so must ask first. */
  dirty?: boolean;
  /** The form's values. A refusal is hidden once they change. */
  values?: object;
  /** Why the command no longer applies to `target`, if it does not. Disables the button. */
  unavailableReason?: string;
  /** The stored copy of the input. It is removed when the sheet is closed, but not when it merely unmounts. */
  draft?: SheetDraft;
  onClose: () => void;
  onDone?: (receipt: Receipt) => void;
}

/** A sheet that sends one command. A failure shows inside it, beside what was typed. */
export function CommandSheet({ title, target, intent, confirm, variant = "primary", success, dirty, ...props }: Props) {
  const { send, sending, failure } = useCommand(target, { values: props.values, getOpId: props.draft?.getOpId });
  const ignoresTaps = useDoubleTapGuard();
  const [leaving, setLeaving] = useState(false);

  // While a call is pending or unconfirmed, that call may be what changed `target`, and a retry will succeed.
  const isUnavailable = props.unavailableReason !== undefined && !sending && failure?.reason !== "unconfirmed";
  const visibleFailure = isUnavailable ? { message: refusals.changed.message, help: props.unavailableReason } : failure;

  function closeSheet() {
    props.draft?.remove();
    props.onClose();
  }

  async function submit() {
    const validIntent = intent();
    if (!validIntent) return;
    const receipt = await send(validIntent);
    if (!receipt) return;
    closeSheet();
    announce(success);
    props.onDone?.(receipt);
  }

  function requestClose() {
    // Stays open while it waits, since a failure would have nowhere to show.
    if (sending) return;
    if (dirty) setLeaving(true);
    else closeSheet();
  }

  const footer = leaving ? (
    <Callout role="alert" message="Discard what you typed?">
      <ActionButton small label="Keep editing" onPress={() => setLeaving(false)} />
      <ActionButton small variant="destructive" label="Discard" onPress={closeSheet} />
    </Callout>
  ) : (
    <>
      <FailureCallout failure={visibleFailure} />
      <ActionButton
        online
        variant={variant}
        label={confirm}
        loading={sending !== null}
        ignoresTaps={ignoresTaps}
        disabled={isUnavailable}
        onPress={() => void submit()}
      />
    </>
  );

  return (
    <BottomSheet title={title} onClose={requestClose} footer={footer}>
      <Fieldset readOnly={sending !== null}>{props.children}</Fieldset>
    </BottomSheet>
  );
}
