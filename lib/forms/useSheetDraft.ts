import { randomUUID } from "expo-crypto";
import equal from "fast-deep-equal";
import { useEffect, useRef, useState } from "react";
import { useViewer } from "../session/viewer";
import { getSheetDraftStore, type StoredSheetDraft } from "../storage/sheetDrafts";
import { useFromStorage } from "../storage/useFromStorage";
import { getEditedFields } from "./editedFields";
import { useAutosave } from "./useAutosave";
import type { ValidatedForm } from "./useValidatedForm";

export interface SheetDraft {
  /** The `opId` of the current input, which is the same after a restart. */
  getOpId: () => string;
  remove: () => void;
}

/**
 * Stores a sheet's input as it is typed and restores it when the sheet reopens, since the system can kill the app
 * while the user is in another one. `recordId` and `sheetName` are read once, at mount.
 */
export function useSheetDraft<Values extends Record<string, string | null>>(
  recordId: string,
  sheetName: string,
  form: ValidatedForm<Values>,
): SheetDraft {
  const { values, initialValues, dirty, setValues } = form.formik;
  const store = getSheetDraftStore(useViewer().id);
  const [key] = useState(`${recordId}/${sheetName}`);
  const restoredDraft = useFromStorage(() => store.get(key));
  const latestDraft = useRef<StoredSheetDraft>(null);
  const isRemoved = useRef(false);

  useEffect(() => {
    if (!restoredDraft) return;
    latestDraft.current = restoredDraft;
    void setValues((currentValues) => ({ ...currentValues, ...restoredDraft.editedFields }));
  }, [restoredDraft, setValues]);

  function getCurrentDraft(): StoredSheetDraft {
    const editedFields = getEditedFields(values, initialValues);
    if (!latestDraft.current || !equal(editedFields, latestDraft.current.editedFields)) {
      latestDraft.current = { format: 1, opId: randomUUID(), editedFields };
    }
    return latestDraft.current;
  }

  useAutosave(values, async () => {
    const isLoading = restoredDraft === undefined;
    if (isLoading || isRemoved.current) return;
    if (dirty) await store.put(key, getCurrentDraft());
    else await store.remove(key);
  });

  function removeDraft() {
    isRemoved.current = true;
    void store.remove(key);
  }

  return { getOpId: () => getCurrentDraft().opId, remove: removeDraft };
}
