import type { Day } from "../../domain/model";
import type { Binding } from "../../lib/forms/useCheckedForm";
import { DayPicker } from "./DayPicker";
import { EntryFrame, type Labelled } from "./EntryFrame";

export function DayEntry({
  value,
  onChange,
  earliest,
  ...frame
}: Labelled & Binding<Day | null> & { earliest?: Day | null }) {
  return (
    <EntryFrame {...frame}>
      <DayPicker label={frame.label} wrong={Boolean(frame.error)} {...{ value, onChange, earliest }} />
    </EntryFrame>
  );
}
