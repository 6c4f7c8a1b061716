import { randomUUID } from "expo-crypto";
import type { Kind } from "../../domain/model";
import type { Receipt } from "../../domain/schemas/commands";
import { getSentCopyStore } from "../storage/sentCopies";
import type { FormRules } from "./formRules";
import type { UnsentForm } from "./useUnsentForms";

/** What a form is opened on. */
export interface FormSource<Values> {
  path: string;
  values: Values;
  /** The record being edited, if it is not a new one. */
  stored?: Receipt;
  isCopy?: boolean;
  /** The record ID of the unsent form to reopen. */
  unsentId?: string;
}

export interface FormStart<Values> extends Receipt {
  originPath: string;
  /** False if the form was opened to create a record. */
  isEdit: boolean;
  isCopy: boolean;
  /** Whether `id` comes from an earlier form, which may have stored its record. */
  isResumed: boolean;
  values: Values;
  /** What discarding returns to. */
  pristine: Values;
  /** When `values` were last edited, if they are restored ones. */
  editedAt: number | null;
}

/** A form that starts from a record resumes the last one that did. A blank NFA form resumes only by `unsentId`. */
function findUnsentForm(forms: UnsentForm[], kind: Kind, { path, stored, isCopy, unsentId }: FormSource<unknown>) {
  const candidates = forms.filter(({ originPath }) => originPath === path);
  if (unsentId) return candidates.find(({ id }) => id === unsentId);
  return kind === "pr" || stored || isCopy ? candidates[0] : undefined;
}

/** The initial state of a form: an unsent input if `source` leads to one, and otherwise `source.values`. */
export async function loadFormStart<K extends Kind, Values, Fields>(
  rules: FormRules<K, Values, Fields>,
  source: FormSource<Values>,
  unsentForms: UnsentForm[],
  userId: string,
): Promise<FormStart<Values>> {
  const { path, values: pristine, stored, isCopy = false } = source;
  const sentCopyId = await getSentCopyStore(userId).get(path);
  const common = { originPath: path, isEdit: stored !== undefined, isCopy, pristine };

  const unsent = findUnsentForm(unsentForms, rules.kind, source);
  const restoredValues = rules.typed.safeParse(unsent?.values).data;
  if (unsent && restoredValues) {
    const { id, version, editedAt } = unsent;
    return { ...common, id, version, isResumed: true, values: restoredValues, editedAt };
  }

  const resumedId = source.unsentId ?? sentCopyId;
  const { id, version } = stored ?? { id: resumedId ?? randomUUID(), version: 0 };
  return { ...common, id, version, isResumed: resumedId !== null, values: pristine, editedAt: null };
}
