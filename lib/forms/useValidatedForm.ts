import { setIn, useFormik, type FormikTouched } from "formik";
import { useMemo, useState } from "react";
import type * as z from "zod";
import type { UserMessage } from "../../domain/refusals";
import { getIssueMessage } from "../../domain/schemas/issues";

/** What an input needs from its form. */
export interface Binding<Value> {
  value: Value;
  onChange: (value: Value) => void;
  onBlur?: () => void;
  error?: UserMessage;
  /** Changes each time that a refused submit finds this input to be the first with an error. */
  focusRequest?: number;
}

interface FocusRequest {
  field: string;
  count: number;
}

const getIssuePath = (issue: z.core.$ZodIssue) => issue.path.join(".");

/** The dotted path of every leaf in `values`, in key order, which each form keeps equal to its order on screen. */
function listFieldPaths(values: object, prefix = ""): string[] {
  return Object.entries(values).flatMap(([key, value]: [string, unknown]) =>
    typeof value === "object" && value !== null ? listFieldPaths(value, `${prefix}${key}.`) : `${prefix}${key}`,
  );
}

/** The first error of each invalid field, by its dotted path. */
type FieldErrors = Partial<Record<string, UserMessage>>;

function getFieldErrors(schema: z.ZodType, values: object): FieldErrors {
  const errors: FieldErrors = {};
  for (const issue of schema.safeParse(values).error?.issues ?? [])
    errors[getIssuePath(issue)] ??= getIssueMessage(issue);
  return errors;
}

/** Formik with a zod schema. An error shows once its field has been left with something in it, or on submit. */
export function useValidatedForm<Values extends object, Output>(initialValues: Values, schema: z.ZodType<Output>) {
  const formik = useFormik({
    initialValues,
    validateOnChange: false,
    validateOnBlur: false,
    onSubmit: () => undefined,
  });
  const [focusRequest, setFocusRequest] = useState<FocusRequest>();
  const [refusal, setRefusal] = useState<{ field: string; value: unknown; error: UserMessage }>();
  const { values, touched } = formik;
  // Formik's own `errors` hold only strings, and arrive one render after the values.
  const errors = useMemo(() => getFieldErrors(schema, values), [schema, values]);

  /** `normalize` rewrites the value when the input is left, never while it is typed. */
  function bind<Name extends keyof Values & string>(
    field: Name,
    normalize?: (value: Values[Name]) => Values[Name],
  ): Binding<Values[Name]> {
    const isRefused = refusal?.field === field && refusal.value === values[field];
    const validationError = touched[field] ? errors[field] : undefined;
    return {
      value: values[field],
      onChange: (value) => void formik.setFieldValue(field, value),
      onBlur: () => {
        if (values[field] !== "") void formik.setFieldTouched(field);
        if (normalize) void formik.setFieldValue(field, normalize(values[field]));
      },
      error: isRefused ? refusal.error : validationError,
      focusRequest: focusRequest?.field === field ? focusRequest.count : undefined,
    };
  }

  /** The values as the schema cleans them; or null, with the errors shown and the first one brought into view. */
  function checkAgainst<Checked>(rules: z.ZodType<Checked>): Checked | null {
    const { data, error } = rules.safeParse(values);
    if (!error) return data;
    const fields = error.issues.map(getIssuePath);
    void formik.setTouched(fields.reduce((all, field) => setIn(all, field, true) as FormikTouched<Values>, touched));
    const topmostField = listFieldPaths(values).find((path) => fields.includes(path));
    setFocusRequest({ field: topmostField ?? "", count: (focusRequest?.count ?? 0) + 1 });
    return null;
  }

  function whenValid<const Result>(next: (checked: Output) => Result): Result | null {
    const checked = checkAgainst(schema);
    return checked === null ? null : next(checked);
  }

  /** Shows the server's refusal on `field`, and brings it into view. It stays until the field's value changes. */
  function showRefusal(field: keyof Values & string, error: UserMessage) {
    setRefusal({ field, value: values[field], error });
    setFocusRequest({ field, count: (focusRequest?.count ?? 0) + 1 });
  }

  return { formik, values, errors, focusRequest, bind, checkAgainst, whenValid, showRefusal };
}

export type ValidatedForm<Values extends object> = ReturnType<typeof useValidatedForm<Values, unknown>>;
