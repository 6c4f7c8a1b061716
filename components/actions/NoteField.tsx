import { lengths } from "../../domain/limits";
import { addReason, hasReason, removeReason } from "../../domain/words/reasons";
import type { Binding } from "../../lib/forms/useValidatedForm";
import { ChipGroup, ChoiceChip } from "../kit/ChoiceChip";
import { TextField } from "../kit/TextField";

interface Props {
  form: { bind: (field: "note") => Binding<string> };
  label: string;
  optional?: boolean;
  /** Sentences that a tap adds to the note, or takes out again. */
  reasons?: string[];
}

/** The input for the `note` field of `form`. */
export function NoteField({ form, label, optional, reasons = [] }: Props) {
  const binding = form.bind("note");

  function renderChip(reason: string) {
    const selected = hasReason(binding.value, reason);
    const toggleReason = () => binding.onChange((selected ? removeReason : addReason)(binding.value, reason));
    return <ChoiceChip key={reason} role="checkbox" label={reason} selected={selected} onPress={toggleReason} />;
  }

  return (
    <>
      {reasons.length > 0 && <ChipGroup label="Common reasons">{reasons.map(renderChip)}</ChipGroup>}
      <TextField label={optional ? `${label} (optional)` : label} multiline limit={lengths.note.max} {...binding} />
    </>
  );
}
