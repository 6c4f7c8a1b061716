import type { ComponentProps } from "react";
import * as z from "zod";
import { lengths } from "../../domain/limits";
import type { Action, AnyRecord } from "../../domain/model";
import { commentText, noteText } from "../../domain/schemas/text";
import { addReason, hasReason, removeReason } from "../../domain/words/reasons";
import { workflow } from "../../domain/workflow";
import type { Intent } from "../../lib/commands/useCommand";
import { useValidatedForm } from "../../lib/forms/useValidatedForm";
import { useSheetDraft } from "../../lib/forms/useSheetDraft";
import { ChipGroup, ChoiceChip } from "../kit/ChoiceChip";
import { CommandSheet } from "../kit/CommandSheet";
import { TextField } from "../kit/TextField";
import { Txt } from "../kit/Txt";
import { useUnavailableReason } from "./useUnavailableReason";

/** What every sheet on a record is given. */
export interface SheetProps {
  record: AnyRecord;
  /** Of the button that opened it. */
  label: string;
  onClose: () => void;
  onDecided?: (record: AnyRecord) => void;
}

interface Props extends Omit<ComponentProps<typeof CommandSheet>, "target" | "intent" | "dirty" | "draft"> {
  record: AnyRecord;
  /** Its row of the workflow says whether the note is required. */
  action: Action;
  intro?: string;
  label: string;
  readyMade?: string;
  /** Sentences that a tap adds to the note, or takes out again. */
  reasons?: string[];
  intent: (note: string | null) => Intent;
}

/** A step on a record that takes one piece of text. */
export function NoteSheet({
  record,
  action,
  intro,
  label,
  readyMade = "",
  reasons = [],
  intent,
  children,
  ...panel
}: Props) {
  const note = action === "comment" ? commentText : noteText(workflow[action].needs);
  const form = useValidatedForm({ note: readyMade }, z.object({ note }));
  const draft = useSheetDraft(record.id, readyMade ? `ready_made_${action}` : action, form);
  const entry = form.bind("note");
  const optional = note.safeParse("").success;
  const unavailableReason = useUnavailableReason(record, action);

  function chip(reason: string) {
    const selected = hasReason(entry.value, reason);
    const toggle = () => entry.onChange(selected ? removeReason(entry.value, reason) : addReason(entry.value, reason));
    return <ChoiceChip key={reason} role="checkbox" label={reason} selected={selected} onPress={toggle} />;
  }

  return (
    <CommandSheet
      {...panel}
      target={record}
      unavailableReason={unavailableReason}
      intent={() => form.whenValid((fields) => intent(fields.note))}
      draft={draft}
      dirty={form.formik.dirty && reasons.reduce(removeReason, entry.value) !== ""}
    >
      {intro ? <Txt as="detail">{intro}</Txt> : null}
      {children}
      {reasons.length > 0 && <ChipGroup label="Common reasons">{reasons.map(chip)}</ChipGroup>}
      <TextField label={optional ? `${label} (optional)` : label} multiline limit={lengths.note.max} {...entry} />
    </CommandSheet>
  );
}
