import type { Page, Route } from "@playwright/test";
import { WRITE_TIME_FIELD } from "../../domain/stored";
import type { Company } from "../support/company";
import { times } from "../support/races";
import { createLine } from "../support/records";
import { expect, FIRESTORE_UNREACHABLE, test } from "./support/fixtures";
import { holdQueries, restartOffline } from "./support/network";
import {
  confirmSheet,
  getButton,
  getRecordHeading,
  getRecordPath,
  getRecordRows,
  getScreen,
  getTimelineEvents,
  readStorage,
  submitSignIn,
  tapButton,
} from "./support/ui";

const DAY_MS = 24 * 60 * 60 * 1000;

async function approveOpenRecord(page: Page) {
  await tapButton(page, "Approve");
  await confirmSheet(page, "Approve");
}

async function submitNfas(company: Company, count: number) {
  const nfas = [];
  while (nfas.length < count) nfas.push(await company.nfaIn("submitted"));
  return nfas;
}

test("a copy read while the phone's clock was fast gives way to a newer record", async ({ company, openAs }) => {
  const sentBack = await company.requestIn("sent_back");
  const page = await openAs(company.hod, "/requests");
  await expect(getRecordRows(page)).toHaveCount(1);
  await page.clock.setSystemTime(Date.now() + DAY_MS);
  await page.reload();
  await getRecordRows(page).click();
  await expect(getTimelineEvents(page)).toHaveCount(2);
  await page.clock.setSystemTime(Date.now());

  const fields = company.requestFields(sentBack.nfaId, { lines: [createLine("Monitor", 1, 900_000)] });
  await company.act("submitRequest", company.requester, sentBack, { fields });
  await page.reload();

  await expect(getRecordHeading(page)).toContainText("₹9,000.00");
});

test("a submission between Home's first read and the start of the change feed appears", async ({
  company,
  openApp,
}) => {
  await company.nfaIn("submitted");
  const page = await openApp();
  const startFeed = await holdQueries(page, WRITE_TIME_FIELD);
  await submitSignIn(page, company.hod.email);
  await expect(getRecordRows(page)).toHaveCount(1);
  await company.nfaIn("submitted");

  startFeed();

  await expect(getRecordRows(page)).toHaveCount(2);
});

test("a write that commits late, behind the point where the change feed started, appears", async ({
  company,
  openApp,
}) => {
  const [older, newest] = (await submitNfas(company, 2)).map(({ id }) => company.backend.db.doc(`nfas/${id}`));
  const page = await openApp();
  const releaseRecheck = await holdQueries(page, "endAt");
  await submitSignIn(page, company.hod.email);
  await expect(getButton(page, "Updates, with unread ones")).toBeVisible();
  await expect(getRecordRows(page)).toHaveCount(2);
  const startTime = (await newest.get()).get(WRITE_TIME_FIELD).toMillis();

  await older.update({ title: "Committed late", [WRITE_TIME_FIELD]: new Date(startTime - 1) });
  releaseRecheck();

  await expect(getRecordRows(page).first()).toContainText("Committed late");
});

test("a record resubmitted while its approver is in the queue comes up again", async ({ company, openAs }) => {
  const [first] = await submitNfas(company, 2);
  const page = await openAs(company.hod, `/queue?kind=nfa&id=${first.id}`);
  await expect(getScreen(page)).toContainText("1 of 2");
  await tapButton(page, "Send back");
  await page.getByRole("checkbox", { name: "Explain the need further" }).click();
  await confirmSheet(page, "Send back");

  await company.act("submitNfa", company.requester, await company.reload(first));
  await expect(getScreen(page)).toContainText("2 of 3");
  await approveOpenRecord(page);

  await expect(getScreen(page)).toContainText(new RegExp(`${first.number}.*3 of 3`));
});

test("deciding a record before its page of the queue has loaded opens the one after it", async ({
  company,
  openAs,
}) => {
  const nfas = await submitNfas(company, 28);
  const page = await openAs(company.hod, "/list/pending");
  const row = getRecordRows(page).filter({ hasText: nfas[26].number });
  await expect(async () => {
    await getRecordRows(page).last().scrollIntoViewIfNeeded();
    expect(await row.count()).toBe(1);
  }).toPass({ intervals: [200] });
  // Only the query for a page after the first has a cursor.
  await holdQueries(page, "startAt");

  await row.click();
  await approveOpenRecord(page);

  await expect(page.getByRole("heading", { name: nfas[27].number })).toBeVisible();
});

test("after missed writes, the queue's next record is read again before it is opened", async ({ company, openApp }) => {
  const [first, next] = [await company.requestIn("submitted"), await company.requestIn("submitted")];
  const page = await openApp(`/queue?kind=pr&id=${first.id}`);
  const waitForNextNfa = () =>
    page.waitForResponse(
      (response) => response.url().includes(":batchGet") && response.request().postData().includes(next.nfaId),
    );
  const startFeed = await holdQueries(page, WRITE_TIME_FIELD);
  await Promise.all([waitForNextNfa(), submitSignIn(page, company.hod.email)]);
  await company.requestIn("submitted", { fields: { nfaId: next.nfaId } });

  const [response] = await Promise.all([waitForNextNfa(), startFeed()]);

  expect(await response.json()).toMatchObject([{ found: { fields: { requestCount: { integerValue: "2" } } } }]);
});

test("the queue says that all is done after its last record", async ({ company, openAs }) => {
  const [nfa] = await submitNfas(company, 1);
  const page = await openAs(company.hod, `/queue?kind=nfa&id=${nfa.id}`);

  await approveOpenRecord(page);

  await expect(getScreen(page)).toContainText(/All done.*You decided 1 record\./);
});

test("reading a comment on its record clears the bell", async ({ company, openAs }) => {
  await company.act("addComment", company.requester, await company.nfaIn("submitted"), { text: "Urgent, please" });
  const page = await openAs(company.hod);
  await expect(getButton(page, "Updates, with unread ones")).toBeVisible();

  await getRecordRows(page).click();
  await expect(getTimelineEvents(page)).toHaveCount(2);
  await tapButton(page, "Back");

  await expect(getButton(page, "Updates")).toBeVisible();
});

test("Home offers an NFA's request again once its only one is cancelled", async ({ company, openAs }) => {
  const draft = await company.requestIn("draft");
  const page = await openAs(company.requester);
  await expect(getButton(page, "My Requests: 1")).toBeVisible();

  await company.act("cancelRequest", company.requester, draft);

  await expect(getScreen(page)).toContainText("Create its purchase request");
});

test("a long timeline shows its newest 30 events, and earlier ones on demand", async ({ company, openAs }) => {
  const nfa = await company.nfaIn("submitted");
  for (const text of times(31, (index) => `Note ${index + 1}`))
    await company.act("addComment", company.hod, nfa, { text });
  const page = await openAs(company.requester, getRecordPath(nfa));
  await expect(getTimelineEvents(page).last()).toContainText("Note 31");
  await expect(getTimelineEvents(page)).toHaveCount(30);

  await tapButton(page, "Show 2 earlier events");

  await expect(getTimelineEvents(page)).toHaveCount(32);
});

test("the form's pickers and approver are on the phone before the form is first opened", async ({
  company,
  openAs,
  allowedConsoleErrors,
}) => {
  allowedConsoleErrors.push(FIRESTORE_UNREACHABLE);
  const page = await openAs(company.requester);
  for (const text of [company.costCentre.code, company.parentDepartment.name, company.hod.displayName])
    await expect.poll(() => readStorage(page)).toContain(text);
  await restartOffline(page);

  await tapButton(page, /^Raise your first NFA/);

  await expect(getScreen(page)).toContainText(`Goes to ${company.hod.displayName}`);
  await expect(getButton(page, /^Cost centre: /)).toBeEnabled();
});

test("a record opened from a list is not available once its role is lost", async ({ company, openAs }) => {
  const request = await company.requestIn("submitted");
  await company.change("users", company.finance, { roles: ["finance", "requester"] });
  const page = await openAs(company.finance, `/requests?departmentId=${company.department.id}`);
  await getRecordRows(page).filter({ hasText: request.number }).click();
  await expect(getTimelineEvents(page)).toHaveCount(1);

  await company.change("users", company.finance, { roles: ["requester"] });

  await expect(getScreen(page)).toContainText("Record not available");
});

test("a link opened after the last sign-in ended leads to its record", async ({ company, openAs }) => {
  const nfa = await company.nfaIn("submitted");
  const page = await openAs(company.requester);
  const accountLookup = new Promise<Route>((resolve) => page.route(/accounts:lookup/, resolve, { times: 1 }));
  await page.goto(getRecordPath(nfa));
  await expect(getButton(page, "Back")).toBeVisible();
  await (await accountLookup).fulfill({ status: 400, json: { error: { message: "TOKEN_EXPIRED" } } });

  await submitSignIn(page, company.requester.email);

  await expect(page.getByRole("heading", { name: nfa.number })).toBeVisible();
});
