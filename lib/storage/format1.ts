import * as z from "zod";
import type { StoredAttempt } from "../commands/attemptManager";
import { getFormKey, getNewFormPath, getSheetKey, type FormInput, type SheetInput } from "./attemptInputs";

// Format 1 stored an `opId` with each input, but not whether it had been sent. So each call that could have been made
// with it becomes an unconfirmed one, and the first read of its outcome settles it.

export const format1FormSchema = z.object({
  format: z.literal(1),
  path: z.string(),
  title: z.string(),
  id: z.string(),
  version: z.number(),
  opId: z.string(),
  savedAt: z.number(),
  values: z.record(z.string(), z.unknown()),
});

export const format1SheetSchema = z.object({
  format: z.literal(1),
  opId: z.string(),
  editedFields: z.record(z.string(), z.string().nullish()),
});

type Format1Form = z.output<typeof format1FormSchema>;
type Format1Sheet = z.output<typeof format1SheetSchema>;

const SUCCESS_BY_OP_ID_SUFFIX = { create: "Draft saved", edit: "Draft saved", submit: "Submitted for approval" };

const RENAMED_SHEETS: Partial<Record<string, string>> = {
  ready_made_comment: "withdraw",
  correct_invoice: "correct_order",
};

function migrateForm(form: Format1Form): StoredAttempt {
  const { id, version, title } = form;
  const kind = form.path.startsWith("/nfa/") ? "nfa" : "pr";
  const path = form.path.endsWith("/edit") ? form.path : getNewFormPath(form.path, id);
  const values = { lines: [], ...form.values };
  const input: FormInput = { kind, originPath: form.path, path, title, id, version, values };
  const calls = Object.entries(SUCCESS_BY_OP_ID_SUFFIX).map(([suffix, success]) => ({
    opId: `${form.opId}-${suffix}`,
    target: { id, version },
    intent: null,
    input,
    success,
    subject: title,
    missCount: 0,
  }));
  return { format: 2, key: getFormKey(path), input, editedAt: form.savedAt, calls };
}

export const migrateForms = (entries: [path: string, form: Format1Form][]) =>
  entries.map(([, form]) => migrateForm(form));

/** Two sheets of format 1 can map to one name. Both notes are kept. */
function mergeSheets(first: Format1Sheet | undefined, second: Format1Sheet): Format1Sheet {
  if (!first) return second;
  const note = [first.editedFields.note, second.editedFields.note].filter(Boolean).join("\n");
  return { ...second, editedFields: { ...first.editedFields, ...second.editedFields, note } };
}

/** Each `storageName` is a record's ID and a sheet's name, joined by a slash. */
export function migrateSheets(entries: [storageName: string, sheet: Format1Sheet][]): StoredAttempt[] {
  const sheetsByKey = new Map<string, Format1Sheet & { id: string; success: string }>();
  for (const [storageName, sheet] of entries) {
    const [id = "", sheetName = ""] = storageName.split("/");
    const key = getSheetKey(id, RENAMED_SHEETS[sheetName] ?? sheetName);
    const success = sheetName.endsWith("comment") ? "Comment posted" : "Your last change was saved";
    sheetsByKey.set(key, { ...mergeSheets(sheetsByKey.get(key), sheet), id, success });
  }

  return [...sheetsByKey].map(([key, { id, opId, editedFields, success }]) => {
    const input: SheetInput = { attemptId: opId, initialValues: {}, values: editedFields };
    const call = { opId, target: { id, version: 0 }, intent: null, input, success, missCount: 0 };
    return { format: 2, key, input, editedAt: 0, calls: [call] };
  });
}
