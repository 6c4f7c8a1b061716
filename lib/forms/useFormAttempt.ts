import { randomUUID } from "expo-crypto";
import { useState } from "react";
import type { Kind } from "../../domain/model";
import type { Call } from "../commands/attempt";
import { useAttemptManager } from "../commands/AttemptsProvider";
import { useAttempt } from "../commands/useAttempt";
import { useRecord } from "../reading/useRecord";
import { getFormKey, getNewFormPath, type FormInput } from "../storage/attemptInputs";
import type { FormStart } from "./formStart";

type FormContent = Pick<FormInput, "title" | "values">;

/** Connects a form to its attempt, and to the record that the attempt creates or changes. */
export function useFormAttempt<K extends Kind>(kind: K, start: FormStart<unknown>, onStored: (call: Call) => void) {
  const { originPath } = start;
  const manager = useAttemptManager();
  const [id, setId] = useState(start.id);
  const path = start.isEdit ? originPath : getNewFormPath(originPath, id);
  const key = getFormKey(path);

  const [mayExist, setMayExist] = useState(start.isEdit || start.isResumed);
  const stored = useRecord(kind, mayExist ? id : null).data;
  const attempt = useAttempt(key, {
    target: { id, version: stored?.version ?? start.version },
    initialVersion: start.version,
    onOutcome: (outcome) => "receipt" in outcome && onStored(outcome.call),
  });
  const reason = attempt.failure?.reason;
  if (!mayExist && (reason === "changed" || reason === "superseded")) setMayExist(true);

  function setContent(content: FormContent | null) {
    const input: FormInput | null = content && { ...content, kind, originPath, path, id, version: attempt.baseVersion };
    manager.setInput(key, input);
  }

  /** Stores `content` as another unsent form, for a new record. */
  function createUnsentForm(content: FormContent, newOriginPath: string): FormInput {
    const newId = randomUUID();
    const newPath = getNewFormPath(newOriginPath, newId);
    const input = { ...content, kind, originPath: newOriginPath, path: newPath, id: newId, version: 0 };
    manager.setInput(getFormKey(newPath), input);
    return input;
  }

  function switchToNewRecord(newId: string = randomUUID()) {
    setId(newId);
    setMayExist(false);
    attempt.rebase(0);
  }

  const discardInput = () => manager.discardInput(key);
  return { ...attempt, id, stored, setContent, discardInput, createUnsentForm, switchToNewRecord };
}
