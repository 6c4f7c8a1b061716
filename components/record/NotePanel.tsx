import type { ComponentProps } from "react";
import * as z from "zod";
import { lengths } from "../../domain/limits";
import type { AnyRecord } from "../../domain/model";
import { commentText, noteText } from "../../domain/schemas/text";
import { tidy } from "../../domain/text";
import { workflow, type Action } from "../../domain/workflow";
import type { Intent } from "../../lib/commands/useCommand";
import { useCheckedForm } from "../../lib/forms/useCheckedForm";
import { useSheetDraft } from "../../lib/forms/useSheetDraft";
import { ChipGroup, ChoiceChip } from "../kit/ChoiceChip";
import { CommandPanel } from "../kit/CommandPanel";
import { TextEntry } from "../kit/TextEntry";
import { Txt } from "../kit/Txt";
import { useUnavailableReason } from "./useUnavailableReason";

/** What every sheet on a record is given. */
export interface PanelProps {
  record: AnyRecord;
  /** Of the button that opened it. */
  label: string;
  onClose: () => void;
  onDecided?: (record: AnyRecord) => void;
}

interface Props extends Omit<ComponentProps<typeof CommandPanel>, "target" | "intent" | "dirty" | "draft"> {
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

const without = (text: string, reason: string) => tidy(text.replace(`${reason}. `, "").replace(`${reason}.`, ""));

/** A step on a record that takes one piece of text. */
export function NotePanel({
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
  const form = useCheckedForm({ note: readyMade }, z.object({ note }));
  const draft = useSheetDraft(record.id, readyMade ? `ready_made_${action}` : action, form);
  const entry = form.bind("note");
  const optional = note.safeParse("").success;
  const unavailableReason = useUnavailableReason(record, action);

  function chip(reason: string) {
    const chosen = entry.value.includes(`${reason}.`);
    const toggle = () =>
      entry.onChange(chosen ? without(entry.value, reason) : tidy(`${tidy(entry.value)} ${reason}.`));
    return <ChoiceChip key={reason} role="checkbox" label={reason} chosen={chosen} onPress={toggle} />;
  }

  return (
    <CommandPanel
      {...panel}
      target={record}
      unavailableReason={unavailableReason}
      intent={() => form.whenValid((fields) => intent(fields.note))}
      draft={draft}
      dirty={form.formik.dirty && reasons.reduce(without, entry.value) !== ""}
    >
      {intro ? <Txt as="detail">{intro}</Txt> : null}
      {children}
      {reasons.length > 0 && <ChipGroup label="Common reasons">{reasons.map(chip)}</ChipGroup>}
      <TextEntry label={optional ? `${label} (optional)` : label} multiline limit={lengths.note.max} {...entry} />
    </CommandPanel>
  );
}
