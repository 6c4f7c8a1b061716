import * as z from "zod";
import type { Action, AnyRecord } from "../../domain/model";
import { commentText, noteText } from "../../domain/schemas/text";
import { removeReason } from "../../domain/words/reasons";
import { workflow } from "../../domain/workflow";
import type { Intent } from "../../lib/commands/intent";
import { useValidatedForm } from "../../lib/forms/useValidatedForm";
import { CommandSheet, type CommandSheetProps } from "../kit/CommandSheet";
import { Txt } from "../kit/Txt";
import { NoteField } from "./NoteField";
import { useUnavailableReason } from "./useUnavailableReason";

/** What every sheet on a record is given. */
export interface SheetProps {
  record: AnyRecord;
  /** Of the button that opened it. */
  label: string;
  onClose: () => void;
  onDecided?: (record: AnyRecord) => void;
}

interface Props extends Omit<CommandSheetProps, "target" | "name" | "form" | "intent" | "dirty"> {
  record: AnyRecord;
  /** Its row of the workflow says whether the note is required. */
  action: Action;
  /** The name of the stored input; by default `action`. */
  name?: string;
  intro?: string;
  label: string;
  initialNote?: string;
  /** Sentences that a tap adds to the note, or takes out again. */
  reasons?: string[];
  intent: (note: string | null) => Intent;
}

/** A step on a record that takes one piece of text. */
export function NoteSheet(props: Props) {
  const { record, action, intro, label, initialNote = "", reasons = [], intent, children, ...sheetProps } = props;
  const note = action === "comment" ? commentText : noteText(workflow[action].needs);
  const form = useValidatedForm({ note: initialNote }, z.object({ note }));
  const unavailableReason = useUnavailableReason(record, action);

  return (
    <CommandSheet
      name={initialNote ? `ready_made_${action}` : action}
      {...sheetProps}
      target={record}
      unavailableReason={unavailableReason}
      form={form}
      intent={() => form.whenValid((fields) => intent(fields.note))}
      dirty={form.formik.dirty && reasons.reduce(removeReason, form.values.note) !== ""}
    >
      {intro ? <Txt as="detail">{intro}</Txt> : null}
      {children}
      <NoteField form={form} label={label} optional={note.safeParse("").success} reasons={reasons} />
    </CommandSheet>
  );
}
