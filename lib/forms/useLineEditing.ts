import { randomUUID } from "expo-crypto";
import { useMemo, useState } from "react";
import type { TypedLine, TypedRequest } from "./requestForm";
import type { ValidatedForm } from "./useValidatedForm";

function spliced<T>(items: T[], at: number, removing: number, ...adding: T[]): T[] {
  return [...items.slice(0, at), ...adding, ...items.slice(at + removing)];
}

/** What can be done to a request's lines. `actions` never changes, so a keystroke redraws only its own line. */
export function useLineEditing({
  formik: { setFieldValue, setFieldTouched, setFormikState, setValues },
}: ValidatedForm<TypedRequest>) {
  const [removed, setRemoved] = useState<{ at: number; line: TypedLine } | null>(null);

  const actions = useMemo(() => {
    function splice(at: number, removing: number, ...adding: TypedLine[]) {
      // Which errors show is kept by position, so it moves with the lines.
      setFormikState(({ touched, ...state }) => ({
        ...state,
        touched: {
          ...touched,
          lines: spliced(Array.from(touched.lines ?? []), at, removing, ...adding.map(() => ({}))),
        },
      }));
      void setValues((values) => ({ ...values, lines: spliced(values.lines, at, removing, ...adding) }));
      setRemoved(null);
    }
    return {
      change: (at: number, line: TypedLine) => void setFieldValue(`lines.${at}`, line),
      touch: (at: number, field: keyof TypedLine) => void setFieldTouched(`lines.${at}.${field}`, true, false),
      insert: (at: number, line: TypedLine) => splice(at, 0, line),
      duplicate: (at: number, line: TypedLine) => splice(at + 1, 0, { ...line, id: randomUUID() }),
      remove: (at: number, line: TypedLine) => {
        splice(at, 1);
        setRemoved({ at, line });
      },
    };
  }, [setFieldValue, setFieldTouched, setFormikState, setValues]);

  return { actions, removed };
}

export type LineActions = ReturnType<typeof useLineEditing>["actions"];
