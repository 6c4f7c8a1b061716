import type { Day } from "../../domain/model";

export interface DayPickerProps {
  label: string;
  value: Day | null;
  onChange: (day: Day | null) => void;
  earliest?: Day | null;
  invalid: boolean;
}
