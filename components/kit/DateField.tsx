import type { Day } from "../../domain/model";
import type { Binding } from "../../lib/forms/useValidatedForm";
import { DayPicker } from "./DayPicker";
import { FieldFrame, type LabelProps } from "./FieldFrame";

export function DateField({
  value,
  onChange,
  earliest,
  ...frame
}: LabelProps & Binding<Day | null> & { earliest?: Day | null }) {
  return (
    <FieldFrame {...frame}>
      <DayPicker label={frame.label} invalid={Boolean(frame.error)} {...{ value, onChange, earliest }} />
    </FieldFrame>
  );
}
