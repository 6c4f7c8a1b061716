import { fireEvent, screen, waitFor, within } from "@testing-library/react-native";
import { Modal } from "react-native";

export const getOpenModals = () => screen.UNSAFE_queryAllByType(Modal).filter((modal) => modal.props.visible !== false);

/** Queries limited to what the user can touch: the topmost modal, or the screen when none is open. */
export function getTopLayerQueries() {
  const modal = getOpenModals().at(-1);
  return modal ? within(modal) : screen;
}

export const findEnabledControl = (role: "button" | "radio" | "link", name: string | RegExp) =>
  waitFor(() => getTopLayerQueries().getByRole(role, { name, disabled: false }));

export async function pressButton(name: string | RegExp) {
  fireEvent.press(await findEnabledControl("button", name));
}

export async function fillInput(label: string, text: string) {
  fireEvent.changeText(await waitFor(() => getTopLayerQueries().getByLabelText(label)), text);
}

export const openPicker = (label: string) => pressButton(new RegExp(`^${label}: `));

export async function selectOption(pickerLabel: string, optionName: string) {
  await openPicker(pickerLabel);
  // Only a long list has a search box, and other tests' companies decide the length.
  const searchBox = getTopLayerQueries().queryByLabelText("Search this list");
  if (searchBox) fireEvent.changeText(searchBox, optionName);
  fireEvent.press(await findEnabledControl("radio", optionName));
}

/** Sends the event that Android's Back button sends to the topmost modal. */
export function requestModalClose() {
  fireEvent(getOpenModals().at(-1), "requestClose");
}

export async function expectRecordStatus(label: string) {
  await waitFor(() => expect(within(screen.getByTestId("record-heading")).getByText(label)).toBeOnTheScreen());
}
