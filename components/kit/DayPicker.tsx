import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { formatISO } from "date-fns/formatISO";
import { parseISO } from "date-fns/parseISO";
import { use, useRef, useState } from "react";
import { Keyboard, Platform, StyleSheet, View } from "react-native";
import { getDay, formatDay } from "../../domain/days";
import { palette, sizes } from "../../lib/tokens";
import { useNow } from "../../lib/useNow";
import type { DayPickerProps } from "./dayPickerProps";
import { fieldStyles } from "./FieldFrame";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { HStack } from "./layout";
import { ScrollIntoViewContext } from "./Scroller";
import { Tappable } from "./Tappable";
import { Txt } from "./Txt";

/**
 * A date field with the system's picker: a dialog on Android, and on iOS a calendar that expands below the field.
 * `value` is parsed and formatted in the device's time zone, so the day is the same in every zone.
 */
export function DayPicker({ label, value, onChange, earliest, invalid }: DayPickerProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  const fieldRef = useRef<View>(null);
  const scrollIntoView = use(ScrollIntoViewContext);
  const today = getDay(useNow());

  const preferredDay = value ?? today;
  const selectedDay = earliest && earliest > preferredDay ? earliest : preferredDay;
  const displayText = value ? formatDay(value) : "Choose a date";

  const pickerProps = {
    mode: "date",
    value: parseISO(selectedDay),
    minimumDate: earliest ? parseISO(earliest) : undefined,
    onValueChange: (_event: unknown, date: Date) => onChange(formatISO(date, { representation: "date" })),
  } as const;

  function toggleCalendar() {
    // The calendar reports only changes, so its initial selection has to be committed here.
    if (!isExpanded && selectedDay !== value) onChange(selectedDay);
    setIsExpanded(!isExpanded);
  }

  function handlePress() {
    Keyboard.dismiss();
    // On Android the component API reopens the dialog on each render, which resets the user's selection.
    if (Platform.OS === "android") DateTimePickerAndroid.open(pickerProps);
    else toggleCalendar();
  }

  function clearValue() {
    setIsExpanded(false);
    onChange(null);
  }

  function scrollToField() {
    if (fieldRef.current) scrollIntoView?.(fieldRef.current);
  }

  return (
    <>
      <View ref={fieldRef} collapsable={false} style={styles.field}>
        <Tappable
          aria-label={`${label}: ${displayText}`}
          onPress={handlePress}
          style={[fieldStyles.box, styles.input, invalid && fieldStyles.invalid]}
        >
          <HStack>
            <Icon name="calendar" />
            <Txt fill color={value ? palette.ink : palette.hint}>
              {displayText}
            </Txt>
          </HStack>
        </Tappable>
        {value !== null && (
          <View style={styles.clearButton}>
            <IconButton icon="x" size={16} label={`Clear ${label}`} onPress={clearValue} />
          </View>
        )}
      </View>
      {/* Stays expanded after a change, because turning the month or year wheel is reported as one too. */}
      {isExpanded && (
        <View onLayout={scrollToField}>
          <DateTimePicker {...pickerProps} display="inline" themeVariant="light" accentColor={palette.action} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: { justifyContent: "center" },
  input: { paddingRight: sizes.touch },
  clearButton: { position: "absolute", right: 0 },
});
