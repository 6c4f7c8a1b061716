import { router, useIsFocused } from "expo-router";
import { useEffect } from "react";
import { paths, type RecordRef } from "../paths";

/** Keeps a new form's record ID in its route, and leads to the record once it is stored. */
export function useFormRoute({ kind, id }: RecordRef, { isEdit, isStored }: { isEdit: boolean; isStored: boolean }) {
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isFocused && !isEdit) router.setParams({ unsent: id });
  }, [isFocused, isEdit, id]);

  // Returns to the record if the form was opened from it, and otherwise replaces the form.
  useEffect(() => {
    if (isFocused && isStored) router.dismissTo(paths.record({ kind, id }));
  }, [isFocused, isStored, kind, id]);
}
