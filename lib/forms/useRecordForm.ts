import { router } from "expo-router";
import equal from "fast-deep-equal";
import { useEffect, useEffectEvent, useState } from "react";
import type { Kind } from "../../domain/model";
import { canPerformAction } from "../../domain/workflow";
import { useAnnounceHandoff } from "../alerts/useAnnounceHandoff";
import { announce } from "../announce";
import type { Call } from "../commands/attempt";
import { useWarmUp } from "../commands/useWarmUp";
import { paths } from "../paths";
import { useViewer } from "../session/viewer";
import { getSentCopyStore } from "../storage/sentCopies";
import { useNow } from "../useNow";
import type { FormRules, FormStep } from "./formRules";
import type { FormStart } from "./formStart";
import { useFormAttempt } from "./useFormAttempt";
import { useFormRoute } from "./useFormRoute";
import { useValidatedForm } from "./useValidatedForm";

const SUBMIT_CALLABLES = { nfa: "submitNfa", pr: "submitRequest" } as const;

/** A form for an NFA or a request: kept on the phone while it is typed, and sent as a draft or for approval. */
export function useRecordForm<K extends Kind, Values extends object, Fields>(
  rules: FormRules<K, Values, Fields>,
  start: FormStart<Values>,
  getTitle: (values: Values) => string,
) {
  const { isEdit, originPath } = start;
  const submitCallable = SUBMIT_CALLABLES[rules.kind];
  const viewer = useViewer();
  const now = useNow();
  const announceHandoff = useAnnounceHandoff();
  const form = useValidatedForm(start.values, rules.complete);
  const [pristine, setPristine] = useState(start.pristine);
  const [restoredEditedAt, setRestoredEditedAt] = useState(start.editedAt);
  const [storedCall, setStoredCall] = useState<Call | null>(null);
  const attempt = useFormAttempt(rules.kind, start, handleStored);
  const { id, stored, failure } = attempt;
  useFormRoute({ kind: rules.kind, id }, { isEdit, isStored: storedCall !== null });
  useWarmUp(submitCallable);

  const content = { title: getTitle(form.values), values: form.values };
  const isPristine = equal(form.values, pristine);
  const [valuesAtMount] = useState(form.values);
  const storeEdit = useEffectEvent(() => attempt.setContent(isPristine ? null : content));
  useEffect(() => {
    if (form.values !== valuesAtMount) storeEdit();
  }, [form.values, valuesAtMount]);

  function handleStored(call: Call) {
    setStoredCall(call);
    if (call.intent?.name === submitCallable) announceHandoff(call.success, { kind: rules.kind, id: call.target.id });
    else announce(call.success);
    void Promise.allSettled([getSentCopyStore(viewer.id).remove(originPath)]);
  }

  function send(step: FormStep) {
    const fields = form.checkAgainst(step === "submit" ? rules.complete : rules.draft);
    if (!fields) return;
    if (start.isCopy) void Promise.allSettled([getSentCopyStore(viewer.id).put(originPath, id)]);
    attempt.setContent(content);
    const success = step === "submit" ? "Submitted for approval" : "Draft saved";
    attempt.send({ intent: rules.intent(step, fields), success, subject: content.title });
  }

  function resetValues(values: Values) {
    setPristine(values);
    setRestoredEditedAt(null);
    form.formik.resetForm({ values });
  }

  /** Leaves the present input as an unsent form. */
  function startAnother() {
    attempt.switchToNewRecord();
    resetValues(start.pristine);
  }

  function revertToStored() {
    if (!stored) return;
    attempt.discardInput();
    attempt.rebase(stored.version);
    resetValues(rules.getValues(stored));
  }

  /** A new form also gets a new ID, since an unconfirmed call may have used the present one. */
  function discard() {
    if (isEdit) return revertToStored();
    attempt.discardInput();
    startAnother();
  }

  /** An edit moves to the copy route, because a form on the edit route must refer to that route's record. */
  function moveToNewRecord() {
    const newForm = attempt.createUnsentForm(content, isEdit && stored ? paths.copy(stored) : originPath);
    attempt.discardInput();
    if (isEdit) router.replace(newForm.path);
    else attempt.switchToNewRecord(newForm.id);
  }

  const activeCall = storedCall ?? attempt.pendingCall;
  const isLocked = !activeCall && stored != null && !canPerformAction(viewer, "edit", stored, now);

  /** A preselection is no edit. It never replaces the user's own choice, nor input that was restored or sent. */
  const bindPreselection = <Field extends keyof Values & string>(field: Field) => ({
    preselectedId: pristine[field],
    onPreselect: (selectedId: string | null) => {
      if (isEdit) return;
      setPristine((values) => ({ ...values, [field]: selectedId }));
      const isUserChoice = form.values[field] !== null && form.values[field] !== pristine[field];
      if (!isUserChoice && restoredEditedAt === null && !activeCall && !failure)
        void form.formik.setFieldValue(field, selectedId);
    },
  });

  return {
    form,
    id,
    bindPreselection,
    stored,
    failure,
    isEdit,
    sending: activeCall && (activeCall.intent?.name === submitCallable ? "submit" : "draft"),
    restoredEditedAt,
    saveState: isPristine && restoredEditedAt === null ? null : attempt.saveState,
    /** The record has left the statuses in which it can be edited. */
    isLocked,
    // If the record is locked while the form is open, the next tap reports the conflict.
    canSend: !(isLocked && (start.isResumed || failure !== null)),
    isBehind: !activeCall && (stored?.version ?? 0) > attempt.baseVersion,
    submit: () => send("submit"),
    saveDraft: () => send(stored || attempt.baseVersion > 0 ? "edit" : "create"),
    keepInput: () => attempt.rebase(stored?.version ?? 0),
    revertToStored,
    startAnother,
    moveToNewRecord,
    discard,
  };
}

export type RecordForm = Omit<ReturnType<typeof useRecordForm<Kind, object, unknown>>, "form">;
