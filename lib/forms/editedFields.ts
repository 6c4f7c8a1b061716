import equal from "fast-deep-equal";

/** The fields of `values` that differ from `initialValues`. */
export function getEditedFields<Values extends object>(values: Values, initialValues: Values): Partial<Values> {
  const editedEntries = Object.entries(values).filter(
    ([field, value]) => !equal(value, initialValues[field as keyof Values]),
  );
  return Object.fromEntries(editedEntries) as Partial<Values>;
}
