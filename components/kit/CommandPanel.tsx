import { useState, type PropsWithChildren } from "react";
import type { Receipt } from "../../domain/schemas/commands";
import { announce } from "../../lib/announce";
import { useCommand, type Intent } from "../../lib/commands/useCommand";
import { useElapsed } from "../../lib/useElapsed";
import { ActionButton, type ButtonLook } from "./ActionButton";
import { BottomPanel } from "./BottomPanel";
import { Callout, FailureCallout } from "./Callout";

// The panel's button appears under the finger that opened it, so the second half of a double tap must not count.
const DOUBLE_TAP_MS = 400;

interface Props extends PropsWithChildren {
  title: string;
  /** The document as it now is; for something new, a fresh ID and version 0. */
  target: Receipt;
  /** The command to send, or null if the form has errors to show. */
  intent: () => Intent | null;
  confirm: string;
  look?: ButtonLook;
  /** Announced once it is stored. */
  success: string;
  /** Whether closing would lose typing, and so must ask first. */
  dirty?: boolean;
  onClose: () => void;
  onDone?: (receipt: Receipt) => void;
}

/** A sheet that sends one command. A failure shows inside it, beside what was typed. */
export function CommandPanel({ title, target, intent, confirm, look = "primary", success, dirty, ...props }: Props) {
  const { send, sending, failure } = useCommand(target);
  const settled = useElapsed(DOUBLE_TAP_MS);
  const [leaving, setLeaving] = useState(false);

  async function submit() {
    const wanted = intent();
    const receipt = wanted && (await send(wanted));
    if (!receipt) return;
    props.onClose();
    announce(success);
    props.onDone?.(receipt);
  }

  function close() {
    // Stays open while it waits, since a failure would have nowhere to show.
    if (sending) return;
    if (dirty) setLeaving(true);
    else props.onClose();
  }

  const footer = leaving ? (
    <Callout role="alert" message="Discard what you typed?">
      <ActionButton small label="Keep editing" onPress={() => setLeaving(false)} />
      <ActionButton small look="wary" label="Discard" onPress={props.onClose} />
    </Callout>
  ) : (
    <>
      <FailureCallout failure={failure} />
      <ActionButton
        online
        look={look}
        label={confirm}
        busy={sending !== null}
        held={!settled}
        onPress={() => void submit()}
      />
    </>
  );

  return (
    <BottomPanel title={title} onClose={close} footer={footer}>
      {props.children}
    </BottomPanel>
  );
}
