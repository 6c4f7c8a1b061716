import { act, fireEvent, screen } from "@testing-library/react-native";
import { parseISO } from "date-fns/parseISO";
import { NativeModules, Platform } from "react-native";
import type { Day } from "../../../domain/model";
import { openPicker } from "./actions";

interface NativeDatePicker {
  selectDay: (day: Day) => Promise<void>;
  minimumTimestamp: number | undefined;
}

export const queryIosCalendar = () => screen.UNSAFE_queryAllByProps({ displayIOS: "inline" }).at(-1) ?? null;

async function openIosCalendar(label: string): Promise<NativeDatePicker> {
  await openPicker(label);
  return {
    selectDay: async (day) =>
      fireEvent(queryIosCalendar(), "change", { nativeEvent: { timestamp: parseISO(day).getTime() } }),
    minimumTimestamp: queryIosCalendar().props.minimumDate,
  };
}

async function openAndroidDialog(label: string): Promise<NativeDatePicker> {
  const { open } = NativeModules.RNCDatePicker;
  let closeDialog: (result: object) => void;
  open.mockImplementation(() => new Promise((resolve) => (closeDialog = resolve)));
  await openPicker(label);
  return {
    selectDay: (day) => act(async () => closeDialog({ action: "dateSetAction", timestamp: parseISO(day).getTime() })),
    minimumTimestamp: open.mock.lastCall[0].minimumDate,
  };
}

/** Presses a date field and returns the native side of the picker that opens. */
export const openDatePicker = Platform.OS === "ios" ? openIosCalendar : openAndroidDialog;

export async function selectDate(label: string, day: Day) {
  const picker = await openDatePicker(label);
  await picker.selectDay(day);
  if (Platform.OS === "ios") await openPicker(label);
}
