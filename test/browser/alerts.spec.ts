import { expect, test } from "./support/fixtures";
import { confirmSheet, getButton, getRecordRows, getScreen, tapButton } from "./support/ui";

test("Home's tab counts one less after a decision", async ({ company, openAs }) => {
  await company.nfaIn("submitted");
  await company.nfaIn("submitted");
  const page = await openAs(company.hod);
  await expect(page.getByTestId("tab-badge")).toHaveText("2");

  await getRecordRows(page).first().click();
  await tapButton(page, "Approve");
  await confirmSheet(page, "Approve");
  await tapButton(page, "Back");

  await expect(page.getByTestId("tab-badge")).toHaveText("1");
});

test("the web build offers no alerts", async ({ company, openAs }) => {
  // On a phone, a buyer gets the offer from the start.
  const page = await openAs(company.buyer);
  await expect(getButton(page, "Account")).toBeVisible();
  await expect(getButton(page, "Turn on alerts")).toHaveCount(0);

  await tapButton(page, "Account");

  await expect(getButton(page, "Sign out")).toBeVisible();
  await expect(getScreen(page)).not.toContainText("Alerts");
});
