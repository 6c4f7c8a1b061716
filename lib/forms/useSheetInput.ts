import { randomUUID } from "expo-crypto";
import { useEffect, useRef, useState } from "react";
import { useAttemptManager } from "../commands/AttemptsProvider";
import { sheetInputSchema } from "../storage/attemptInputs";
import { mergeEdits } from "./mergeEdits";
import type { ValidatedForm } from "./useValidatedForm";

/** Restores the input of the attempt under `key` into `form` at mount, and passes each edit on to the attempt. */
export function useSheetInput<Values extends object>(key: string, form: ValidatedForm<Values> | undefined) {
  const manager = useAttemptManager();
  const { values, initialValues, dirty, setValues } = form?.formik ?? {};

  const [{ attemptId, restoredValues }] = useState(() => {
    const input = sheetInputSchema.safeParse(manager.getAttempt(key).input).data;
    return {
      attemptId: input?.attemptId ?? randomUUID(),
      restoredValues: input && values && mergeEdits(input.initialValues as Values, input.values as Values, values),
    };
  });

  useEffect(() => {
    if (restoredValues) void setValues?.(restoredValues);
  }, [restoredValues, setValues]);

  const previous = useRef({ values, initialValues });
  useEffect(() => {
    // `useEditForm` changes `values` together with `initialValues` when the document changes. That is no edit.
    const isEdit = values !== previous.current.values && initialValues === previous.current.initialValues;
    previous.current = { values, initialValues };
    if (isEdit && values !== restoredValues) manager.setInput(key, dirty ? { attemptId, initialValues, values } : null);
  }, [manager, key, attemptId, values, initialValues, restoredValues, dirty]);

  return { attemptId, isRestored: restoredValues !== undefined };
}
