import { getDay } from "../../../domain/days";
import { connect } from "../../support/backend";
import { expect, test } from "../support/fixtures";
import { delayNextRequest } from "../support/network";
import { confirmSheet, getButton, getField, getScreen, getSheet, tapButton } from "../support/ui";

// Admin screens list the whole project, so each test needs exclusive access to it.
test.beforeEach(() => connect().wipe());

test("users are found by the start of a name", async ({ company, openAs }) => {
  const page = await openAs(company.admin, "/admin/users");

  await page.getByRole("searchbox").fill("imr");

  await expect(getButton(page, /@example.com/)).toHaveText([new RegExp(company.buyer.displayName)]);
});

test("a department name that differs only in letter case is refused", async ({ company, openAs }) => {
  const page = await openAs(company.admin, "/admin/departments");
  await tapButton(page, "Add department");

  await getField(page, "Name").fill(company.department.name.toUpperCase());
  await tapButton(page, "Save");

  await expect(getSheet(page).getByRole("alert")).toContainText("A department with this name already exists");
});

test("deactivating a location is in the admin log that finance reads", async ({ company, openAs }) => {
  const page = await openAs(company.admin, "/admin/locations");
  await tapButton(page, new RegExp(company.location.label));

  await page.getByRole("radio", { name: "Deactivated" }).click();
  await confirmSheet(page, "Save");

  const financePage = await openAs(company.finance, "/admin-log");
  await expect(financePage.getByTestId("admin-event").first()).toContainText(
    new RegExp(`${company.location.label}.*Deactivated by ${company.admin.displayName}`),
  );
});

test("changing a department's HOD offers to reroute its waiting records", async ({ company, openAs }) => {
  const nfa = await company.nfaIn("submitted");
  const page = await openAs(company.admin, "/admin/departments");
  await tapButton(page, new RegExp(`^${company.department.name}`));
  await tapButton(page, "Change the head of department");
  await page.getByRole("searchbox").fill("leela");
  await tapButton(page, new RegExp(company.otherBuyer.displayName));
  await confirmSheet(page, "Save");
  await expect(getScreen(page)).toContainText(`1 record can go to ${company.otherBuyer.displayName}`);

  await tapButton(page, "Reroute");

  await expect(page.getByText(`1 record rerouted to ${company.otherBuyer.displayName}`)).toBeVisible();
  expect((await company.reload(nfa)).hodId).toBe(company.otherBuyer.id);
});

test("deactivating an HOD shows how many records wait with them", async ({ company, openAs }) => {
  await company.nfaIn("submitted");
  const page = await openAs(company.admin, `/admin/users/${company.hod.id}`);

  await tapButton(page, "Edit");
  await page.getByRole("radio", { name: "Deactivated" }).click();
  await confirmSheet(page, "Save");

  await expect(getScreen(page)).toContainText("1 record has no approver");
});

test("an admin sets time away for an HOD", async ({ company, openAs }) => {
  const page = await openAs(company.admin, `/admin/users/${company.hod.id}`);

  await tapButton(page, "Set time away");
  await getField(page, "Last day away").fill("2099-03-12");
  await confirmSheet(page, "Save");

  await expect(getScreen(page)).toContainText("Away through 12 Mar 2099");
});

test("Admin lists a record that would now go to someone else, and reroutes it", async ({ company, openAs }) => {
  const nfa = await company.nfaIn("submitted");
  await company.setAway(company.hod, getDay(Date.now() + 86_400_000));
  const page = await openAs(company.admin, "/admin");
  await expect(getButton(page, new RegExp(nfa.number))).toContainText(`go to ${company.parentHod.displayName}`);

  await tapButton(page, "Reroute");

  await expect(getButton(page, new RegExp(nfa.number))).toBeHidden();
  expect((await company.reload(nfa)).hodId).toBe(company.parentHod.id);
});

test("saving after a conflict keeps another admin's change", async ({ company, openAs }) => {
  const page = await openAs(company.admin, `/admin/users/${company.buyer.id}`);
  await tapButton(page, "Edit");
  await getField(page, "Name").fill("Imran Shaikh");
  await company.change("users", company.buyer, { active: false });

  await tapButton(page, "Save");
  await expect(page.getByRole("radio", { name: "Deactivated" })).toBeChecked();
  await confirmSheet(page, "Save");

  const user = await company.backend.read("users", company.buyer.id);
  expect(user).toMatchObject({ displayName: "Imran Shaikh", active: false });
});

test("a department's row names its head and its parent", async ({ company, openAs }) => {
  const page = await openAs(company.admin, "/admin/departments");

  await expect(getButton(page, new RegExp(`^${company.department.name}`))).toContainText(
    `${company.hod.displayName} · Under ${company.parentDepartment.name}`,
  );
});

test("a department whose head is deactivated shows No approver", async ({ company, openAs }) => {
  await company.change("users", company.hod, { active: false });

  const page = await openAs(company.admin, "/admin/departments");

  await expect(getButton(page, new RegExp(`^${company.department.name}`))).toContainText("No approver");
});

test("an Add that is corrected after a lost response stores one department", async ({ company, openAs }) => {
  const page = await openAs(company.admin, "/admin/departments");
  const deliverRequest = await delayNextRequest(page, "saveDepartment");
  await tapButton(page, "Add department");
  await getField(page, "Name").fill("Legl");
  await tapButton(page, "Save");
  await expect(getSheet(page)).toContainText("Could not confirm that this was saved");
  await getField(page, "Name").fill("Legal");
  await deliverRequest();
  await expect(getSheet(page)).toContainText("Your earlier attempt went through");
  await expect(getButton(page, /^Legl/)).toBeVisible();

  await tapButton(page, "Save");
  await expect(getSheet(page)).toContainText("This record changed; reloaded");
  await confirmSheet(page, "Save");

  await expect(getButton(page, /^Leg/)).toHaveText([/^Legal/]);
});

test("a head whose name is typed but not selected is refused", async ({ company, openAs }) => {
  const page = await openAs(company.admin, "/admin/departments");
  await tapButton(page, new RegExp(`^${company.department.name}`));
  await tapButton(page, "Change the head of department");
  await page.getByRole("searchbox").fill(company.otherBuyer.displayName);

  await tapButton(page, "Save");

  await expect(getSheet(page).getByRole("alert")).toHaveText("Choose a person from the list");
});
