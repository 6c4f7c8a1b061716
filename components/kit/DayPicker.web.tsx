import type { CSSProperties } from "react";
import { corners, palette, sizes, space, textStyles } from "../../lib/tokens";
import type { DayPickerProps } from "./dayPickerProps";

const box: CSSProperties = {
  boxSizing: "border-box",
  width: "100%",
  minHeight: sizes.control,
  padding: `0 ${space.m}px`,
  borderRadius: corners.input,
  background: palette.card,
  color: palette.ink,
  fontFamily: textStyles.body.fontFamily,
  fontSize: textStyles.body.fontSize,
};

export function DayPicker({ label, value, onChange, earliest, invalid }: DayPickerProps) {
  return (
    <input
      type="date"
      aria-label={label}
      aria-invalid={invalid}
      value={value ?? ""}
      min={earliest ?? undefined}
      max="2099-12-31"
      onChange={(event) => onChange(event.target.value || null)}
      style={{ ...box, border: `1px solid ${invalid ? palette.danger : palette.inputEdge}` }}
    />
  );
}
