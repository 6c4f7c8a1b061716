import { connect } from "../../support/backend";
import { expect, test } from "../support/fixtures";
import { confirmSheet, getButton, getRecordRows, getScreen, getSheet, tapButton } from "../support/ui";

// Needs attention and a buyer's Home count the whole project, so each test needs exclusive access to it.
test.beforeEach(() => connect().wipe());

test("before a deactivation, the admin sees what the user holds in each role", async ({ company, openAs }) => {
  const { hod } = company;
  await company.change("users", hod, { roles: ["requester", "hod", "buyer"] });
  await company.nfaIn("draft", { by: hod });
  await company.nfaIn("submitted");
  await company.act("assignBuyer", hod, await company.requestIn("hod_approved"));
  const page = await openAs(company.admin, `/admin/users/${hod.id}`);
  await tapButton(page, "Edit");

  await page.getByRole("radio", { name: "Deactivated" }).click();

  await expect(getSheet(page)).toContainText(
    /1 record as requester.*1 record as approver.*1 record as buyer.*1 department will need a new head/s,
  );
});

test("an order is under Needs attention after its buyer loses the role", async ({ company, openAs }) => {
  const request = await company.requestIn("with_buyer");
  const page = await openAs(company.admin, `/admin/users/${company.buyer.id}`);
  await tapButton(page, "Edit");
  await page.getByRole("checkbox", { name: "Buyer" }).click();
  await expect(getSheet(page)).toContainText("1 record as buyer");
  await confirmSheet(page, "Save");

  await page.goto("/");
  await tapButton(page, /^1 record whose buyer has left/);

  await expect(getRecordRows(page)).toContainText([request.number]);
});

test("an HOD's Home lists a leaver's record until they are reactivated", async ({ company, openAs }) => {
  const nfa = await company.nfaIn("sent_back");
  await company.change("users", company.requester, { active: false });
  const page = await openAs(company.hod);
  await tapButton(page, /^1 record whose requester has left/);
  await expect(getRecordRows(page)).toContainText([nfa.number]);

  await company.change("users", company.requester, { active: true });

  await expect(getScreen(page)).toContainText("Nothing is waiting");
});

test("a buyer's Home counts the orders of a buyer who has left", async ({ company, openAs }) => {
  await company.requestIn("with_buyer");
  await company.change("users", company.buyer, { active: false });

  const page = await openAs(company.otherBuyer);

  await expect(getButton(page, /^1 record whose buyer has left/)).toBeVisible();
});
