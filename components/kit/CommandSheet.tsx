import { useState, type PropsWithChildren } from "react";
import { refusals } from "../../domain/refusals";
import type { CommandName, Receipt } from "../../domain/schemas/commands";
import { announce } from "../../lib/announce";
import type { Outcome } from "../../lib/commands/attemptManager";
import { useAttemptManager } from "../../lib/commands/AttemptsProvider";
import { isRefusal, type Failure } from "../../lib/commands/failure";
import type { CommandTarget, Intent } from "../../lib/commands/intent";
import { useAttempt } from "../../lib/commands/useAttempt";
import { useWarmUp } from "../../lib/commands/useWarmUp";
import { useSheetInput } from "../../lib/forms/useSheetInput";
import type { ValidatedForm } from "../../lib/forms/useValidatedForm";
import { getSheetKey } from "../../lib/storage/attemptInputs";
import { useDoubleTapGuard } from "../../lib/useDoubleTapGuard";
import { ActionButton, type ButtonVariant } from "./ActionButton";
import { BottomSheet } from "./BottomSheet";
import { Callout, FailureCallout } from "./Callout";
import { Fieldset } from "./Fieldset";

export interface CommandSheetProps<Values extends object = object> extends PropsWithChildren {
  title: string;
  /** The document as it now is; for something new, a fresh ID and version 0. */
  target: CommandTarget;
  /** One input is stored for each `target` and `name`. Both are read once, at mount. */
  name: string;
  /** Warmed up when the sheet opens. */
  callable: CommandName;
  /** Its values, which must be JSON, are stored as they are typed and restored when the sheet reopens. */
  form?: ValidatedForm<Values>;
  /** A field of `form` that defaults to the current date, and so is restored even if it was not edited. */
  pinnedField?: NoInfer<keyof Values & string>;
  /** The command to send, or null if the form has errors to show. `attemptId` is the same in every retry. */
  intent: (attemptId: string) => Intent | null;
  confirm: string;
  variant?: ButtonVariant;
  /** Announced once it is stored. */
  success: string;
  /** Replaces the plain toast. */
  announceSuccess?: (message: string, receipt: Receipt) => void;
  /** Whether closing asks what to do with the input; by default, whether `form` is dirty. */
  dirty?: boolean;
  /** The field of `form` that shows a refusal, by the refusal's reason. */
  refusalFields?: Partial<Record<Failure["reason"], NoInfer<keyof Values & string>>>;
  /** Why the command no longer applies to `target`, if it does not. Disables the button. */
  unavailableReason?: string;
  onClose: () => void;
  onDone?: (receipt: Receipt) => void;
}

/** A sheet that sends one command. A failure shows inside it, beside what was typed. */
export function CommandSheet<Values extends object>(props: CommandSheetProps<Values>) {
  const { target, form, success, unavailableReason, onClose } = props;
  const manager = useAttemptManager();
  // A new document gets another ID each time that its sheet opens.
  const [key] = useState(getSheetKey(target.version === 0 ? "new" : target.id, props.name));
  const { attemptId, isRestored } = useSheetInput(key, form, props.pinnedField);
  const { send, pendingCall, failure } = useAttempt(key, { target, onOutcome: handleOutcome });
  const ignoresTaps = useDoubleTapGuard();
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  useWarmUp(props.callable);

  function handleOutcome(outcome: Outcome) {
    if ("failure" in outcome) {
      const field = props.refusalFields?.[outcome.failure.reason];
      if (field) form?.showRefusal(field, outcome.failure);
      return;
    }
    onClose();
    if (props.announceSuccess) props.announceSuccess(outcome.call.success, outcome.receipt);
    else announce(outcome.call.success);
    props.onDone?.(outcome.receipt);
  }

  function submit() {
    const intent = props.intent(attemptId);
    if (intent) send({ intent, success, subject: target.number });
  }

  function discardAndClose() {
    manager.discardInput(key);
    onClose();
  }

  function keepAndClose() {
    onClose();
    announce("What you typed is kept for later");
  }

  function requestClose() {
    if (pendingCall) return;
    if (!(props.dirty ?? form?.formik.dirty)) discardAndClose();
    // After a refusal, the user closes the sheet to look up what to correct.
    else if (isRefusal(failure) && unavailableReason === undefined) keepAndClose();
    else setIsConfirmingClose(true);
  }

  // While a call is pending or unconfirmed, that call may be what changed `target`.
  const isUnavailable = unavailableReason !== undefined && !pendingCall && failure?.reason !== "unconfirmed";

  function getFooterFailure() {
    if (failure?.reason === "superseded") return failure;
    if (isUnavailable) return { message: refusals.changed.message, help: unavailableReason };
    return failure && props.refusalFields?.[failure.reason] ? null : failure;
  }

  const footer = isConfirmingClose ? (
    <Callout role="alert" message="Discard what you typed?">
      <ActionButton small label="Keep editing" onPress={() => setIsConfirmingClose(false)} />
      {!isUnavailable && <ActionButton small label="Keep for later" onPress={keepAndClose} />}
      <ActionButton small variant="destructive" label="Discard" onPress={discardAndClose} />
    </Callout>
  ) : (
    <>
      <FailureCallout failure={getFooterFailure()} />
      <ActionButton
        online
        variant={props.variant ?? "primary"}
        label={props.confirm}
        loading={pendingCall !== null}
        ignoresTaps={ignoresTaps}
        disabled={isUnavailable}
        onPress={submit}
      />
    </>
  );

  return (
    <BottomSheet title={props.title} onClose={requestClose} footer={footer}>
      {isRestored && <Callout tone="quiet" icon="edit-2" message="Restored what you typed" />}
      <Fieldset readOnly={pendingCall !== null}>{props.children}</Fieldset>
    </BottomSheet>
  );
}
