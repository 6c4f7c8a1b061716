import { expect, test } from "./support/fixtures";
import {
  confirmSheet,
  fillFields,
  getButton,
  getRecordPath,
  getRecordRows,
  getScreen,
  getTimelineEvents,
  selectOption,
  tapButton,
} from "./support/ui";

test("search finds a request by number, order ID or word prefix", async ({ company, openAs }) => {
  const { number, order } = await company.requestIn("placed");
  const serial = String(Number(number.split("-")[2]));
  const page = await openAs(company.requester);

  for (const text of [serial, `pr ${serial}`, number.toLowerCase(), order.marketplaceOrderId, "wirel"]) {
    await page.getByRole("searchbox").fill("zzzz");
    await expect(getScreen(page)).toContainText("Nothing matches");
    await page.getByRole("searchbox").fill(text);
    await expect(getRecordRows(page).filter({ hasText: number })).toBeVisible();
  }
});

test("search does not find a colleague's record", async ({ company, openAs }) => {
  const { number } = await company.nfaIn("submitted");
  const page = await openAs(await company.addPerson("Omar", ["requester"], company.department.id));

  await page.getByRole("searchbox").fill(number);

  await expect(getScreen(page)).toContainText("Nothing matches");
});

test("a list combines the status, department and date filters", async ({ company, openAs }) => {
  const now = Date.parse("2026-03-05T10:00:00+05:30");
  const expected = await company.nfaIn("approved", { now });
  await company.nfaIn("submitted", { now });
  await company.nfaIn("approved");
  const page = await openAs(company.finance, "/nfas");

  await tapButton(page, "Filter");
  await page.getByRole("radio", { name: "Approved" }).click();
  await selectOption(page, "Department", company.department.name);
  await fillFields(page, { "Created from": "2026-03-05", "Created to": "2026-03-05" });
  await confirmSheet(page, "Apply filters");

  await expect(getRecordRows(page)).toHaveText([new RegExp(expected.number)]);
});

test("scrolling to the end of a list loads its next page", async ({ company, openAs }) => {
  const oldest = await company.nfaIn("draft");
  for (let count = 0; count < 26; count += 1) await company.nfaIn("draft");
  const page = await openAs(company.requester, "/nfas");

  await expect(async () => {
    await getRecordRows(page).last().scrollIntoViewIfNeeded();
    expect(await getRecordRows(page).last().textContent()).toContain(oldest.number);
  }).toPass({ intervals: [200] });
});

test("opening Updates clears the unread mark on Home", async ({ company, openAs }) => {
  await company.nfaIn("approved");
  const page = await openAs(company.requester);

  await tapButton(page, "Updates, with unread ones");
  await expect(page.getByTestId("update-row")).toHaveText([new RegExp(`${company.hod.displayName} approved it`)]);
  await tapButton(page, "Back");

  await expect(getButton(page, "Updates")).toBeVisible();
});

test("Remind shares one line with a link to the record", async ({ company, openAs }) => {
  const nfa = await company.nfaIn("submitted");
  const permissions = ["clipboard-read", "clipboard-write"];
  const page = await openAs(company.requester, getRecordPath(nfa), { permissions });

  await tapButton(page, "Remind");

  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe(`${nfa.number}, “${nfa.title}”, is waiting for your approval: ${page.url()}`);
});

test("a phone set to Los Angeles shows the day in India", async ({ company, openAs }) => {
  const request = await company.requestIn("closed", { now: Date.parse("2026-03-31T18:40:00Z") });

  const page = await openAs(company.requester, getRecordPath(request), { timezoneId: "America/Los_Angeles" });

  await expect(getTimelineEvents(page).last()).toContainText("1 Apr 2026, 00:10");
  await expect(getScreen(page)).not.toContainText("31 Mar");
});
