import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { parseISO } from "date-fns/parseISO";
import { router } from "expo-router";
import { FlatList, Keyboard, NativeModules, Platform, StyleSheet } from "react-native";
import { getDay, addDays, formatDay } from "../../domain/days";
import type { Nfa, PurchaseRequest } from "../../domain/model";
import { paths } from "../../lib/paths";
import {
  expectRecordStatus,
  fillInput,
  findEnabledControl,
  getOpenModals,
  openPicker,
  pressButton,
  requestModalClose,
  selectOption,
  getTopLayerQueries,
} from "./support/actions";
import { launchAppAs } from "./support/app";
import { company } from "./support/company";
import { openDatePicker, queryIosCalendar, selectDate } from "./support/datePicker";
import { showKeyboard } from "./support/device";

async function openFiltersSheet() {
  await launchAppAs(company.requester, "/nfas");
  await pressButton("Filter");
}

describe("the dropdown picker in the filters sheet", () => {
  beforeEach(openFiltersSheet);

  test("shows the selected option in its field", async () => {
    await selectOption("Department", company.department.name);

    expect(await findEnabledControl("button", `Department: ${company.department.name}`)).toBeOnTheScreen();
  });

  test("closes on Back and leaves the sheet open", async () => {
    await openPicker("Department");
    await findEnabledControl("radio", "All departments");

    requestModalClose();

    expect(getTopLayerQueries().getByRole("heading", { name: "Filter the list" })).toBeOnTheScreen();
  });

  test("pads its list so that the last option scrolls above the keyboard", async () => {
    await openPicker("Department");

    showKeyboard(300);

    const { contentContainerStyle } = getTopLayerQueries().UNSAFE_getByType(FlatList).props;
    expect(StyleSheet.flatten(contentContainerStyle).paddingBottom).toBe(300);
  });
});

test("a form's footer omits the approver while the keyboard is open", async () => {
  await launchAppAs(company.requester, paths.newNfa());
  await screen.findByText(`Goes to ${company.hod.displayName}`);

  showKeyboard(300);

  expect(screen.queryByText(/^Goes to/)).not.toBeOnTheScreen();
});

test("a date filter can be cleared", async () => {
  await openFiltersSheet();
  await selectDate("Created from", "2026-04-01");

  await pressButton("Clear Created from");

  expect(await findEnabledControl("button", "Created from: Choose a date")).toBeOnTheScreen();
});

describe("the date picker in the Record order sheet", () => {
  const today = getDay(Date.now());
  const lastWeek = addDays(today, -7);
  const nextWeek = addDays(today, 7);
  let unorderedRequest: PurchaseRequest;

  async function openOrderSheet(request: PurchaseRequest) {
    await launchAppAs(company.buyer, paths.record(request));
    await pressButton("Record order");
  }

  beforeAll(async () => {
    unorderedRequest = await company.requestIn("with_buyer");
  });

  test("stores the selected days, whatever the phone's time zone", async () => {
    const request = await company.requestIn("with_buyer");
    await openOrderSheet(request);

    await fillInput("Marketplace order ID", company.orderFields().marketplaceOrderId);
    await selectDate("Order date", lastWeek);
    await fillInput("Seller name", "Deccan Office Supplies");
    await selectDate("Expected delivery date", nextWeek);
    await fillInput("Actual amount paid (₹)", "1949.50");
    await fillInput("Note", "Ordered in an emergency");
    await pressButton("Save order");

    await expectRecordStatus("Placed");
    const { order } = await company.reload(request);
    expect(order).toMatchObject({ orderDate: lastWeek, expectedDeliveryDate: nextWeek });
  });

  test("offers no delivery date before the order date", async () => {
    await openOrderSheet(unorderedRequest);
    await selectDate("Order date", lastWeek);

    const picker = await openDatePicker("Expected delivery date");

    expect(picker.minimumTimestamp).toBe(parseISO(lastWeek).getTime());
  });

  if (Platform.OS === "android") {
    test("does not reset the open dialog when the form renders again", async () => {
      await openOrderSheet(unorderedRequest);
      await openDatePicker("Order date");

      await fillInput("Seller name", "Deccan Office Supplies");

      expect(NativeModules.RNCDatePicker.open).toHaveBeenCalledTimes(1);
    });
  }

  if (Platform.OS === "ios") {
    test("stays open after a change, which the month and year wheels also report", async () => {
      await openOrderSheet(unorderedRequest);
      const picker = await openDatePicker("Order date");

      await picker.selectDay(lastWeek);

      expect(queryIosCalendar()).not.toBeNull();
    });

    test("moves a delivery date that precedes the order date to the day that the calendar shows", async () => {
      await openOrderSheet(unorderedRequest);
      await selectDate("Expected delivery date", today);
      await selectDate("Order date", nextWeek);

      await openDatePicker("Expected delivery date");

      expect(screen.getByLabelText(`Expected delivery date: ${formatDay(nextWeek)}`)).toBeOnTheScreen();
    });
  }
});

describe("a sheet", () => {
  let nfa: Nfa;

  beforeAll(async () => {
    nfa = await company.nfaIn("submitted");
  });

  beforeEach(() => launchAppAs(company.hod, paths.record(nfa)));

  test("dismisses the keyboard when it opens", async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, "dismiss");

    await pressButton("Send back");

    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  });

  test("closes on Back", async () => {
    await pressButton("Send back");

    requestModalClose();

    expect(getOpenModals()).toHaveLength(0);
  });

  test("closes when a link opens another screen", async () => {
    await pressButton("Send back");

    act(() => router.navigate("/updates"));

    await waitFor(() => expect(getOpenModals()).toHaveLength(0));
  });

  test("asks before Back discards typed text", async () => {
    await pressButton("Send back");
    await fillInput("Remarks", "Which budget is this?");

    requestModalClose();

    expect(screen.getByText("Discard what you typed?")).toBeOnTheScreen();
  });

  test("closes on the screen reader's escape gesture", async () => {
    await pressButton("Send back");

    fireEvent(screen.getByLabelText("Remarks"), "accessibilityEscape");

    expect(screen.queryByLabelText("Remarks")).not.toBeOnTheScreen();
  });
});
