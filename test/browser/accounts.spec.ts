import { expect, test } from "./support/fixtures";
import { countPasswordMails } from "./support/mail";
import { confirmSheet, getButton, getField, getScreen, getSheet, tapButton } from "./support/ui";

test("correcting a user's address signs their open app out", async ({ company, openAs }) => {
  const page = await openAs(company.requester, "/account");
  await expect(getScreen(page)).toContainText(company.department.name);

  await company.change("users", company.requester, { email: `right.${company.requester.email}` });

  await expect(getButton(page, "Sign in")).toBeVisible();
});

test("correcting a user's address mails a password link to the new one", async ({ company, openAs }) => {
  const email = `right.${company.finance.email}`;
  const page = await openAs(company.admin, `/admin/users/${company.finance.id}`);
  await tapButton(page, "Edit");

  await getField(page, "Work e-mail").fill(email);
  await expect(getSheet(page)).toContainText(/expires in an hour.*Set or reset password/);
  await confirmSheet(page, "Save");

  await expect.poll(() => countPasswordMails(email)).toBe(1);
});

test("Sign-in tells a new user how to get a password", async ({ openApp }) => {
  await expect(getScreen(await openApp())).toContainText("New here, or has your link expired?");
});

test("a user's row names their department", async ({ company, openAs }) => {
  const { displayName } = company.requester;
  const page = await openAs(company.admin, "/admin/users");

  await page.getByRole("searchbox").fill(displayName);

  await expect(getButton(page, new RegExp(`^${displayName}`))).toContainText(company.department.name);
});
