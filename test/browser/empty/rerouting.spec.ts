import type { Page } from "@playwright/test";
import { DAY_MS, getDay } from "../../../domain/days";
import { connect } from "../../support/backend";
import { expect, test } from "../support/fixtures";
import { confirmSheet, getButton, getField, getRecordRows, getScreen, tapButton } from "../support/ui";

const LAST_DAY_AWAY = "2099-03-12";

// Admin screens list the whole project, so each test needs exclusive access to it.
test.beforeEach(() => connect().wipe());

async function setTimeAway(page: Page) {
  await tapButton(page, "Set time away");
  await getField(page, "Last day away").fill(LAST_DAY_AWAY);
  await confirmSheet(page, "Save");
}

test("going away offers Hand over with the count and the backup's name", async ({ company, openAs }) => {
  const nfa = await company.nfaIn("submitted");
  const page = await openAs(company.hod, "/account");
  await setTimeAway(page);
  await expect(getScreen(page)).toContainText(`1 record can go to ${company.parentHod.displayName}`);

  await tapButton(page, "Hand over");

  await expect.poll(async () => (await company.reload(nfa)).hodId).toBe(company.parentHod.id);
});

test("without a backup, the next step replaces Hand over", async ({ company, openAs }) => {
  await company.change("departments", company.department, { parentDepartmentId: null });
  await company.nfaIn("submitted");
  await company.setAway(company.hod, LAST_DAY_AWAY);

  const page = await openAs(company.hod, "/account");

  await expect(getScreen(page)).toContainText("1 record stays with you");
  await expect(getButton(page, "Hand over")).toBeHidden();
});

test("Hand over is not offered when the records would go to a head who is away too", async ({ company, openAs }) => {
  await company.setAway(company.hod, LAST_DAY_AWAY);
  await company.nfaIn("submitted");
  await company.setAway(company.parentHod, LAST_DAY_AWAY);

  const page = await openAs(company.parentHod, "/account");

  await expect(getScreen(page)).toContainText("1 record stays with you");
  await expect(getButton(page, "Hand over")).toBeHidden();
});

test("an HOD whose last day away has passed takes everything back from Home", async ({ company, openAs }) => {
  const yesterday = Date.now() - DAY_MS;
  await company.setAway(company.hod, getDay(yesterday), yesterday);
  await company.nfaIn("submitted", { now: yesterday });
  await company.requestIn("submitted", { now: yesterday });
  const page = await openAs(company.hod);
  await expect(getScreen(page)).toContainText(`2 records can go to youThey are with ${company.parentHod.displayName}`);

  await tapButton(page, "Take over");

  await expect(page.getByText("2 records rerouted to you")).toBeVisible();
  await expect(getRecordRows(page)).toHaveCount(2);
});

test("the Take over offer replaces the empty text of the HOD's queue", async ({ company, openAs }) => {
  await company.setAway(company.hod, LAST_DAY_AWAY);
  await company.nfaIn("submitted");
  await company.setAway(company.hod, null);

  const page = await openAs(company.hod);

  await expect(getButton(page, "Take over")).toBeVisible();
  await expect(page.getByRole("progressbar")).toHaveCount(0);
  // The requester's cards below have the same empty text.
  const [queueText] = (await getScreen(page).textContent()).split("Raised by you");
  expect(queueText).not.toContain("Nothing here yet");
});

test("a deactivated head's page asks for a new head, and then offers Reroute", async ({ company, openAs }) => {
  const nfa = await company.nfaIn("submitted");
  await company.change("users", company.hod, { active: false });
  const page = await openAs(company.admin, `/admin/users/${company.hod.id}`);
  await expect(getScreen(page)).toContainText("1 record has no approver");
  await expect(getButton(page, "Reroute")).toBeHidden();

  await tapButton(page, `Edit ${company.department.name}`);
  await tapButton(page, "Change the head of department");
  await page.getByRole("searchbox").fill("leela");
  await tapButton(page, new RegExp(company.otherBuyer.displayName));
  await confirmSheet(page, "Save");
  await expect(getScreen(page)).toContainText(`1 record can go to ${company.otherBuyer.displayName}`);
  await tapButton(page, "Reroute");

  await expect.poll(async () => (await company.reload(nfa)).hodId).toBe(company.otherBuyer.id);
});
