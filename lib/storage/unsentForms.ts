import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";
import * as z from "zod";
import { forgetCopies } from "./copies";
import { createJsonStore } from "./jsonStore";

const unsentForm = z.object({
  format: z.literal(1),
  /** The route of the form, which is also its name in storage. */
  path: z.string(),
  title: z.string(),
  /** The record that it will create or change, and the version that the typing started from. */
  id: z.string(),
  version: z.number(),
  /** Belongs to these values, so that sending them again after a restart cannot act twice. */
  opId: z.string(),
  savedAt: z.number(),
  values: z.unknown(),
});

type UnsentForm = z.output<typeof unsentForm>;

export const unsentFormsOf = (userId: string) => createJsonStore(`mohar/form/${userId}/`, unsentForm);

const watchers = new Set<() => unknown>();
const tellWatchers = () => watchers.forEach((watcher) => watcher());

export async function keepUnsentForm(userId: string, form: UnsentForm) {
  const put = () => unsentFormsOf(userId).put(form.path, form);
  // When storage is full, what can be loaded again makes way for what cannot.
  await put().catch(() => forgetCopies().then(put));
  tellWatchers();
}

export const dropUnsentForm = (userId: string, path: string) => unsentFormsOf(userId).remove(path).then(tellWatchers);

/** Newest first. */
export function useUnsentForms(userId: string): UnsentForm[] {
  const [forms, setForms] = useState<UnsentForm[]>([]);
  useFocusEffect(
    useCallback(() => {
      const load = async () => setForms((await unsentFormsOf(userId).all()).sort((a, b) => b.savedAt - a.savedAt));
      void load();
      // A form saves for the last time as it closes, which is after this screen has come back.
      watchers.add(load);
      return () => void watchers.delete(load);
    }, [userId]),
  );
  return forms;
}
