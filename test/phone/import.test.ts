import { screen, waitFor } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { pressButton } from "./support/actions";
import { launchAppAs } from "./support/app";
import { company } from "./support/company";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

const CSV = "\ufeffName,Email\r\nमीरा अय्यर,meera.import@example.com";

/** Picks a file with `content`, and returns the picker's cached copy. */
async function chooseFile(content: string | Uint8Array) {
  const file = new File(Paths.cache, "staff.csv");
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  const assets = [{ uri: file.uri, name: file.name, lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
  await pressButton("Choose CSV file");
  return file;
}

beforeEach(() => launchAppAs(company.admin, "/admin/import/people"));

test("a picked file is previewed, and its cached copy is deleted", async () => {
  const file = await chooseFile(CSV);

  expect(await screen.findByText("मीरा अय्यर")).toBeOnTheScreen();
  expect(file.exists).toBe(false);
});

test("a picked file that is not UTF-8 is refused with the way to save it", async () => {
  await chooseFile(Uint8Array.of(0x52, 0x65, 0x6e, 0xe9, 0x65));

  expect(await screen.findByText("Save it as CSV UTF-8, or paste the cells.")).toBeOnTheScreen();
});

test("the template is shared as a CSV file of headings", async () => {
  await pressButton("Get the template");

  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  expect(new File(jest.mocked(shareAsync).mock.lastCall[0]).textSync()).toContain("Name,Work e-mail,Department,Roles");
});
