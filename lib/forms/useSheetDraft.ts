import { useEffect, useRef, useState } from "react";
import type { AnyRecord } from "../../domain/model";
import { useViewer } from "../session/viewer";
import { getSheetDraftStore } from "../storage/sheetDrafts";
import { useFromStorage } from "../storage/useFromStorage";
import { getEditedFields } from "./editedFields";
import { useAutosave } from "./useAutosave";
import type { CheckedForm } from "./useCheckedForm";

/**
 * Stores a sheet's input as it is typed and restores it when the sheet reopens, since the system can kill the app
 * while the user is in another one. Returns the function that deletes the draft, to call when the sheet is closed.
 */
export function useSheetDraft<Values extends Record<string, string | null>>(
  record: AnyRecord,
  sheetName: string,
  form: CheckedForm<Values>,
): () => void {
  const { values, initialValues, dirty, setValues } = form.formik;
  const store = getSheetDraftStore(useViewer().id);
  // The status is part of the key, because it determines which fields the sheet has.
  const [key] = useState(`${record.id}/${record.status}/${sheetName}`);
  const storedDraft = useFromStorage(() => store.get(key));
  const isDeleted = useRef(false);

  useEffect(() => {
    if (storedDraft) void setValues((currentValues) => ({ ...currentValues, ...storedDraft.editedFields }));
  }, [storedDraft, setValues]);

  useAutosave(values, async (latestValues) => {
    const isLoading = storedDraft === undefined;
    if (isLoading || isDeleted.current) return;
    if (dirty) await store.put(key, { format: 1, editedFields: getEditedFields(latestValues, initialValues) });
    else await store.remove(key);
  });

  return function deleteDraft() {
    isDeleted.current = true;
    void store.remove(key);
  };
}
