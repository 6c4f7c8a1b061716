import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";
import type { AttemptManager } from "../commands/attemptManager";
import { useAttemptManager } from "../commands/AttemptsProvider";
import { formInputSchema, type FormInput } from "../storage/attemptInputs";

export interface UnsentForm extends FormInput {
  editedAt: number;
  isSending: boolean;
  isUnconfirmed: boolean;
}

/** Newest first. */
export function listUnsentForms(manager: AttemptManager): UnsentForm[] {
  const forms = manager.listAttempts().flatMap(({ input, editedAt, pendingCall, failure }) => {
    const form = formInputSchema.safeParse(input).data;
    if (!form) return [];
    return { ...form, editedAt, isSending: pendingCall !== null, isUnconfirmed: failure?.reason === "unconfirmed" };
  });
  return forms.sort((a, b) => b.editedAt - a.editedAt);
}

/** Subscribes only while the screen is focused, so that typing in a form does not render the screens behind it. */
export function useUnsentForms(): UnsentForm[] {
  const manager = useAttemptManager();
  const [forms, setForms] = useState(() => listUnsentForms(manager));
  useFocusEffect(
    useCallback(() => {
      const updateForms = () => setForms(listUnsentForms(manager));
      updateForms();
      return manager.subscribe(updateForms);
    }, [manager]),
  );
  return forms;
}
