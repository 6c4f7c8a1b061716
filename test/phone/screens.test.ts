import { screen } from "@testing-library/react-native";
import { pressButton } from "./support/actions";
import { launchAppAs } from "./support/app";
import { company } from "./support/company";

// The screens that no other phone test opens. The hooks also fail each on a console error or a string outside <Text>.

beforeAll(() => company.nfaIn("submitted"));

test.each(["/nfas", "/list/pending", "/updates"])("%s lists records for the HOD", async (path) => {
  await launchAppAs(company.hod, path);

  expect(await screen.findAllByText(/(NFA|PR)-\d{4}-\d{5}/)).not.toHaveLength(0);
});

test.each([
  ["/admin/users", "Add user"],
  ["/admin/departments", "Add department"],
  ["/admin/cost-centres", "Add cost centre"],
  ["/admin/locations", "Add delivery location"],
])("%s opens its editor", async (path, editorTitle) => {
  await launchAppAs(company.admin, path);

  await pressButton(editorTitle);

  expect(screen.getByRole("heading", { name: editorTitle })).toBeOnTheScreen();
});

test("the admin log lists changes", async () => {
  await launchAppAs(company.admin, "/admin-log");

  expect(await screen.findAllByTestId("admin-event")).not.toHaveLength(0);
});
