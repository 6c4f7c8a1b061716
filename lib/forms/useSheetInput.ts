import { randomUUID } from "expo-crypto";
import { useEffect, useRef, useState } from "react";
import { getOpenCalls } from "../commands/attempt";
import { useAttemptManager } from "../commands/AttemptsProvider";
import { sheetInputSchema, type SheetInput } from "../storage/attemptInputs";
import { mergeEdits } from "./mergeEdits";
import type { ValidatedForm } from "./useValidatedForm";

function restoreValues<Values extends object>(input: SheetInput, currentValues: Values, pinnedField?: string) {
  const baseValues = pinnedField ? { ...input.initialValues, [pinnedField]: undefined } : input.initialValues;
  return mergeEdits(baseValues as Values, input.values as Values, currentValues);
}

/**
 * Restores the input of the attempt under `key` into `form` at mount, and passes each edit on to the attempt. Only the
 * edited fields and `pinnedField` are restored.
 */
export function useSheetInput<Values extends object>(key: string, form?: ValidatedForm<Values>, pinnedField?: string) {
  const manager = useAttemptManager();
  const { values, initialValues, dirty, setValues } = form?.formik ?? {};

  const [{ attemptId, restoredValues }] = useState(() => {
    const attempt = manager.getAttempt(key);
    const input = sheetInputSchema.safeParse(attempt.input).data;
    return {
      // Only a retry needs the stored ID. Otherwise an earlier call may have used it.
      attemptId: input && getOpenCalls(attempt).length > 0 ? input.attemptId : randomUUID(),
      restoredValues: input && values && restoreValues(input, values, pinnedField),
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
