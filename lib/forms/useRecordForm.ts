import { randomUUID } from "expo-crypto";
import { router, useNavigation } from "expo-router";
import equal from "fast-deep-equal";
import { useRef, useState } from "react";
import type { Kind } from "../../domain/model";
import type { Receipt } from "../../domain/schemas/commands";
import { announce } from "../announce";
import type { Failure } from "../commands/failure";
import { useCommand } from "../commands/useCommand";
import { paths } from "../paths";
import { useRecord } from "../reading/useRecord";
import { useViewer } from "../session/viewer";
import { lastChoicesOf } from "../storage/lastChoices";
import { dropUnsentForm, keepUnsentForm } from "../storage/unsentForms";
import type { FormRules, FormStep } from "./formRules";
import type { FormStart } from "./formStart";
import { useAutosave } from "./useAutosave";
import { useValidatedForm } from "./useValidatedForm";

/** A form for an NFA or a request: kept on the phone while it is typed, and sent as a draft or for approval. */
export function useRecordForm<K extends Kind, Values extends object, Fields>(
  rules: FormRules<K, Values, Fields>,
  start: FormStart<Values>,
  titleOf: (values: Values) => string,
) {
  const { path } = start;
  const [id, setId] = useState(start.id);
  const viewer = useViewer();
  const navigation = useNavigation();
  const form = useValidatedForm(start.values, rules.complete);
  const [pristine, setPristine] = useState(start.pristine);
  const [finished, setFinished] = useState(false);

  function announceIfClosed({ message }: Failure) {
    if (!navigation.isFocused()) announce(message, "error");
  }

  // A new form can turn out to have a record: one that an unanswered attempt did store.
  const [exists, setExists] = useState(start.version > 0);
  const isRestored = start.leftAt !== null;
  const stored = useRecord(rules.kind, exists || isRestored ? id : null).data;
  const command = useCommand(
    { id, version: stored?.version ?? start.version },
    { initialVersion: start.version, values: form.values, onFailure: announceIfClosed },
  );
  if (command.failure?.reason === "changed" && !exists) setExists(true);

  const attempt = useRef({ values: start.values, opId: start.opId });
  function opIdFor(values: Values) {
    const meaning = (typed: Values) => rules.draft.safeParse(typed).data;
    if (!equal(meaning(values), meaning(attempt.current.values))) attempt.current = { values, opId: randomUUID() };
    return attempt.current.opId;
  }

  const forget = () => dropUnsentForm(viewer.id, path);
  const storeForm = (values: Values, target: Receipt & { path: string; opId: string }) =>
    keepUnsentForm(viewer.id, { format: 1, ...target, savedAt: Date.now(), title: titleOf(values), values });

  const autosave = useAutosave(form.values, (values) => {
    if (finished || equal(values, pristine)) return forget();
    return storeForm(values, { path, id, version: command.seenVersion, opId: opIdFor(values) });
  });

  async function send(step: FormStep) {
    const fields = form.checkAgainst(step === "submit" ? rules.complete : rules.draft);
    if (!fields) return;
    void autosave.flush();
    if (!(await command.send({ ...rules.intent(step, fields), opId: `${opIdFor(form.values)}-${step}` }))) return;

    setFinished(true);
    autosave.cancel();
    const choice = rules.remembered(form.values);
    await Promise.allSettled([forget(), lastChoicesOf(viewer.id).put(choice.name, choice.id)]);
    announce(step === "submit" ? "Submitted for approval" : "Draft saved");
    // Returns to the record if the form was opened from it, and otherwise takes the form's place.
    if (navigation.isFocused()) router.dismissTo(paths.record({ kind: rules.kind, id }));
  }

  /** Bases the input on `version`. The `opId` is renewed, because the server may already have stored the old one. */
  function rebase(version: number) {
    command.resetToVersion(version);
    attempt.current = { values: form.values, opId: randomUUID() };
  }

  /** Keeps the input, but for a new record. */
  function detachFromRecord() {
    setId(randomUUID());
    setExists(false);
    rebase(0);
  }

  /** An edit moves to the copy route, because a form stored under the edit route must refer to that route's record. */
  async function moveToNewRecord() {
    if (!start.isEdit || !stored) return detachFromRecord();
    const copyPath = paths.copy(stored);
    await storeForm(form.values, { path: copyPath, id: randomUUID(), version: 0, opId: randomUUID() });
    setFinished(true);
    await forget();
    router.replace(copyPath);
  }

  /** Reverts an edit to the stored record. A new form also gets a new ID, since an unconfirmed call may have used it. */
  function discard() {
    const editedRecord = start.isEdit ? stored : null;
    const values = editedRecord ? rules.valuesOf(editedRecord) : pristine;
    setPristine(values);
    form.formik.resetForm({ values });
    if (editedRecord) rebase(editedRecord.version);
    else detachFromRecord();
  }

  const sending = finished ? "submit" : command.sending && (command.sending.startsWith("submit") ? "submit" : "draft");
  return {
    form,
    stored,
    sending,
    failure: command.failure,
    isEdit: start.isEdit,
    leftAt: start.leftAt,
    onPhone: equal(form.values, pristine) ? null : autosave.state,
    isBehind: !sending && (stored?.version ?? 0) > command.seenVersion,
    submit: () => void send("submit"),
    saveDraft: () => void send(exists || command.seenVersion > 0 ? "edit" : "create"),
    keepTyping: () => rebase(stored?.version ?? 0),
    moveToNewRecord: () => void moveToNewRecord().catch(() => announce("Could not save on this phone", "error")),
    discard,
  };
}

export type RecordForm = Omit<ReturnType<typeof useRecordForm<Kind, object, unknown>>, "form">;
