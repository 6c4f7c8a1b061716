import DateTimePicker from "@react-native-community/datetimepicker";
import { formatISO } from "date-fns/formatISO";
import { parseISO } from "date-fns/parseISO";
import { useState } from "react";
import { Keyboard, Platform } from "react-native";
import { dayOf, formatDay } from "../../domain/days";
import { palette } from "../../lib/tokens";
import { useNow } from "../../lib/useNow";
import type { DayPickerProps } from "./dayPickerProps";
import { entryStyles } from "./EntryFrame";
import { Glyph } from "./Glyph";
import { Across } from "./layout";
import { Tappable } from "./Tappable";
import { Txt } from "./Txt";

/** The system's calendar. A day goes in and comes out in the phone's own zone, so it is the same day in any zone. */
export function DayPicker({ label, value, onChange, earliest, wrong }: DayPickerProps) {
  const [open, setOpen] = useState(false);
  const today = dayOf(useNow());
  const shown = value ?? (earliest && earliest > today ? earliest : today);
  const words = value ? formatDay(value) : "Choose a date";
  const inline = Platform.OS === "ios";

  function toggle() {
    Keyboard.dismiss();
    // The inline calendar reports only a change, so the day that it opens on could never be chosen.
    if (inline && !open) onChange(shown);
    setOpen(!open);
  }

  return (
    <>
      <Tappable
        aria-label={`${label}: ${words}`}
        onPress={toggle}
        style={[entryStyles.box, wrong && entryStyles.wrong]}
      >
        <Across>
          <Txt fill color={value ? palette.ink : palette.hint}>
            {words}
          </Txt>
          <Glyph name="calendar" />
        </Across>
      </Tappable>
      {open && (
        <DateTimePicker
          mode="date"
          display={inline ? "inline" : "default"}
          themeVariant="light"
          accentColor={palette.action}
          value={parseISO(shown)}
          minimumDate={earliest ? parseISO(earliest) : undefined}
          onValueChange={(_event, date) => {
            setOpen(false);
            onChange(formatISO(date, { representation: "date" }));
          }}
          onDismiss={() => setOpen(false)}
        />
      )}
    </>
  );
}
