import equal from "fast-deep-equal";
import { useEffect } from "react";
import type * as z from "zod";
import { mergeEdits } from "./mergeEdits";
import { useValidatedForm } from "./useValidatedForm";

/**
 * A form on a document that others can change meanwhile. Fields that the user has not edited follow `storedValues`,
 * so that saving after a version conflict does not revert the other change.
 */
export function useEditForm<Values extends object, Output>(storedValues: Values, schema: z.ZodType<Output>) {
  const form = useValidatedForm(storedValues, schema);
  const { initialValues, values, resetForm, setValues } = form.formik;

  useEffect(() => {
    if (equal(storedValues, initialValues)) return;
    resetForm({ values: storedValues });
    void setValues(mergeEdits(initialValues, values, storedValues));
  }, [storedValues, initialValues, values, resetForm, setValues]);

  return form;
}
