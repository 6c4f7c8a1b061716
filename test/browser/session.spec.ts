import { PASSWORD } from "../support/backend";
import { expect, FIRESTORE_UNREACHABLE, test } from "./support/fixtures";
import { countPasswordMails } from "./support/mail";
import { hangRequest, matchEmulators } from "./support/network";
import {
  getButton,
  getField,
  getRecordPath,
  getRecordRows,
  getScreen,
  openTab,
  readStorage,
  signOut,
  submitSignIn,
  tapButton,
} from "./support/ui";

const NO_ACCESS = "Access not set up; contact your administrator";

test("a wrong password is refused", async ({ company, openApp }) => {
  const page = await openApp();

  await submitSignIn(page, company.requester.email, PASSWORD.toLowerCase());

  await expect(page.getByRole("alert")).toContainText("Incorrect e-mail or password");
});

for (const [description, changes] of Object.entries({
  "without a role": { roles: [] },
  deactivated: { active: false },
})) {
  test(`a user who is ${description} cannot sign in`, async ({ company, openApp }) => {
    await company.change("users", company.buyer, changes);
    const page = await openApp();

    await submitSignIn(page, company.buyer.email);

    await expect(page.getByRole("alert")).toContainText(NO_ACCESS);
  });
}

test("Set or reset password sends a mail to the normalised address", async ({ company, openApp }) => {
  const page = await openApp();
  await getField(page, "Work e-mail").fill(` ${company.buyer.email.toUpperCase()} `);

  await tapButton(page, "Set or reset password");

  await expect(page.getByRole("alert")).toContainText("Check your e-mail");
  expect(await countPasswordMails(company.buyer.email)).toBe(1);
});

test("a sign-in that takes ten seconds shows the banner and can be retried", async ({ company, openApp }) => {
  const page = await openApp();
  await page.clock.install();
  await page.route(matchEmulators("auth"), hangRequest, { times: 1 });
  await submitSignIn(page, company.requester.email);

  await page.clock.fastForward(10_000);

  await expect(page.getByRole("alert")).toContainText("Connect to continue");
  await tapButton(page, "Try again");
  await expect(getButton(page, "Account")).toBeVisible();
});

test("a deactivated user's open app signs out", async ({ company, openAs }) => {
  const page = await openAs(company.requester);

  await company.change("users", company.requester, { active: false });

  await expect(page.getByRole("alert")).toContainText(NO_ACCESS);
});

test("deactivation keeps the user's unsent forms on the phone", async ({ company, openAs }) => {
  const page = await openAs(company.requester, "/nfa/new");
  await getField(page, "Title").fill("Private idea");
  await expect.poll(() => readStorage(page)).toContain("Private idea");

  await company.change("users", company.requester, { active: false });

  await expect(getScreen(page)).toContainText("Access not set up");
  await expect.poll(() => readStorage(page)).not.toContain("mohar/viewer");
  expect(await readStorage(page)).toContain("Private idea");
});

test("losing a role removes what was read with it", async ({ company, openAs }) => {
  const nfa = await company.nfaIn("submitted");
  const page = await openAs(company.finance, getRecordPath(nfa));
  await expect.poll(() => readStorage(page)).toContain(nfa.justification);

  await company.change("users", company.finance, { roles: ["requester"] });

  await expect(getScreen(page)).toContainText("Record not available");
  await expect.poll(() => readStorage(page)).not.toContain(nfa.number);
});

test("a granted role appears without signing in again", async ({ company, openAs }) => {
  await company.requestIn("hod_approved");
  const page = await openAs(company.requester);

  await company.change("users", company.requester, { roles: ["requester", "buyer"] });

  await expect(getButton(page, /^Ready to order: \d/)).toBeVisible();
});

test("sign-out works offline", async ({ company, openAs, allowedConsoleErrors }) => {
  allowedConsoleErrors.push(FIRESTORE_UNREACHABLE);
  const page = await openAs(company.requester);
  await page.context().setOffline(true);

  await signOut(page);

  await expect(getButton(page, "Sign in")).toBeDisabled();
});

test("nothing that finance loaded is shown or stored for the next user", async ({ company, openAs }) => {
  await company.requestIn("submitted", { by: company.hod });
  const page = await openAs(company.finance, "/nfas");
  await expect(getRecordRows(page).first()).toBeVisible();
  await openTab(page, "Requests");
  await openTab(page, "Home");
  await signOut(page);

  await submitSignIn(page, company.requester.email);
  await expect(getButton(page, "My NFAs: Nothing here yet")).toBeVisible();
  await page.context().setOffline(true);
  await openTab(page, "NFAs");

  await expect(getScreen(page)).toContainText("Not saved on this phone");
  expect(await readStorage(page)).not.toMatch(/(NFA|PR)-\d{4}-\d{5}/);
});

test("an unsent form returns only to its owner", async ({ company, openAs }) => {
  const page = await openAs(company.requester, "/nfa/new");
  await getField(page, "Title").fill("Private idea");
  await tapButton(page, "Back");
  await signOut(page);

  await submitSignIn(page, company.hod.email);
  await expect(getButton(page, /^Raise your first NFA/)).toBeVisible();
  await expect(getScreen(page)).not.toContainText("Private idea");
  await signOut(page);

  await submitSignIn(page, company.requester.email);
  await expect(getScreen(page)).toContainText("Private idea");
});

test("a link to a forbidden record says that it is not available", async ({ company, openAs }) => {
  const page = await openAs(company.requester, getRecordPath(await company.nfaIn("submitted", { by: company.hod })));

  await expect(getScreen(page)).toContainText("Record not available");
});

test("Back from a screen that a link opened leads Home", async ({ company, openAs }) => {
  const page = await openAs(company.requester, "/no-such-page");

  await tapButton(page, "Back");

  await expect(getButton(page, "Account")).toBeVisible();
});

test("a requester's link to reports or admin is refused", async ({ company, openAs }) => {
  const page = await openAs(company.requester);

  for (const path of ["/reports", "/admin/users", "/admin-log"]) {
    await page.goto(path);
    await expect(getScreen(page)).toContainText("Your role does not include this");
    await tapButton(page, "Go to Home");
    await expect(getButton(page, "Account")).toBeVisible();
  }
});
