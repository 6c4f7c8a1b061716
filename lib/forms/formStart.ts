import { randomUUID } from "expo-crypto";
import type { Kind } from "../../domain/model";
import type { Receipt } from "../../domain/schemas/commands";
import { lastChoicesOf } from "../storage/lastChoices";
import { unsentFormsOf } from "../storage/unsentForms";
import type { FormRules } from "./formRules";

/** What a form is opened on. */
export interface FormSource<Values> {
  path: string;
  values: Values;
  /** The record being edited, if it is not a new one. */
  stored?: Receipt;
}

export interface FormStart<Values> extends Receipt {
  path: string;
  opId: string;
  /** False if the form was opened to create a record. */
  isEdit: boolean;
  values: Values;
  /** What discarding returns to. */
  pristine: Values;
  /** When the typing that it carries on from was left, if there is any. */
  leftAt: number | null;
}

/** Where a form begins: with what was typed here before and never sent, or else afresh. */
export async function loadFormStart<K extends Kind, Values, Fields>(
  rules: FormRules<K, Values, Fields>,
  { path, values, stored }: FormSource<Values>,
  userId: string,
): Promise<FormStart<Values>> {
  const { name, field, id } = rules.remembered(values);
  const [unsent, lastChoice] = await Promise.all([unsentFormsOf(userId).get(path), lastChoicesOf(userId).get(name)]);
  const pristine = stored ? values : { ...values, [field]: id ?? lastChoice };
  const isEdit = stored !== undefined;

  const typed = rules.typed.safeParse(unsent?.values).data;
  if (unsent && typed) return { ...unsent, path, isEdit, values: typed, pristine, leftAt: unsent.savedAt };
  const target = stored ?? { id: randomUUID(), version: 0 };
  return {
    id: target.id,
    version: target.version,
    path,
    isEdit,
    opId: randomUUID(),
    values: pristine,
    pristine,
    leftAt: null,
  };
}
