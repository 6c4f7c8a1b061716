import { fireEvent, screen, waitFor, within } from "@testing-library/react-native";
import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { findEnabledControl, pressButton } from "./support/actions";
import { launchAppAs } from "./support/app";
import { company } from "./support/company";

const UTF8_BYTE_ORDER_MARK = [0xef, 0xbb, 0xbf];

/** Exports the order register and returns the file that the share sheet received. */
async function exportRegister(): Promise<File> {
  const share = jest.mocked(shareAsync).mockClear();
  await pressButton("Export order register as CSV");
  await waitFor(() => expect(share).toHaveBeenCalledTimes(1));
  const [uri] = share.mock.calls[0];
  return new File(uri);
}

beforeAll(() => company.requestIn("placed"));

beforeEach(() => launchAppAs(company.hod, "/reports"));

test("a single department's amount has no bar", async () => {
  const row = await screen.findByLabelText(new RegExp(`^${company.department.name}: ₹`));

  expect(within(row).queryByTestId("spend-bar")).toBeNull();
});

test("an amount opens the orders behind it", async () => {
  fireEvent.press(await screen.findByLabelText(new RegExp(`^${company.department.name}: ₹`)));

  expect(await screen.findAllByTestId("spend-row")).not.toHaveLength(0);
});

test("an export opens the share sheet with a CSV file", async () => {
  await exportRegister();

  expect(shareAsync).toHaveBeenCalledWith(
    expect.stringMatching(/^file:.*\.csv$/),
    expect.objectContaining({ mimeType: "text/csv", UTI: "public.comma-separated-values-text" }),
  );
});

test("an exported file starts with a byte-order mark", async () => {
  const file = await exportRegister();

  expect([...file.bytesSync().slice(0, 3)]).toEqual(UTF8_BYTE_ORDER_MARK);
});

test("a second export overwrites the first file", async () => {
  const firstFile = await exportRegister();
  const [headerRow] = firstFile.textSync().split("\n");
  const newRequest = await company.requestIn("placed");

  const secondFile = await exportRegister();

  const rows = secondFile.textSync().split("\n");
  expect(secondFile.uri).toBe(firstFile.uri);
  expect(rows.filter((row) => row.includes(headerRow))).toHaveLength(1);
  expect(rows.filter((row) => row.includes(newRequest.number))).toHaveLength(1);
});

test("signing out deletes exported files", async () => {
  const file = await exportRegister();
  expect(file.exists).toBe(true);

  fireEvent.press(await findEnabledControl("link", "Home"));
  await pressButton("Account");
  await pressButton("Sign out");

  await waitFor(() => expect(file.exists).toBe(false));
});
