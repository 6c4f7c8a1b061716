import type { Page } from "@playwright/test";
import { expect, test } from "./support/fixtures";
import { delayNextRequest } from "./support/network";
import { selectOrderAction } from "./support/orders";
import { confirmSheet, fillFields, getField, getRecordPath, getSheet, readStorage, tapButton } from "./support/ui";

const COMMENT = "Which lab is this for?";

async function typeStoredComment(page: Page) {
  await tapButton(page, "Add a comment");
  await getField(page, "Comment").fill(COMMENT);
  await expect.poll(() => readStorage(page)).toContain(COMMENT);
}

test("a typed comment is restored after the app is killed", async ({ company, openAs }) => {
  const page = await openAs(company.hod, getRecordPath(await company.nfaIn("submitted")));
  await typeStoredComment(page);

  await page.reload();
  await tapButton(page, "Add a comment");

  await expect(getField(page, "Comment")).toHaveValue(COMMENT);
});

test("an unconfirmed comment is posted once when retried after a restart", async ({ company, openAs }) => {
  const nfa = await company.nfaIn("submitted");
  const page = await openAs(company.hod, getRecordPath(nfa));
  await typeStoredComment(page);
  const deliverRequest = await delayNextRequest(page, "addComment");
  await tapButton(page, "Post comment");
  await expect(getSheet(page)).toContainText("Could not confirm that this was saved");

  await page.reload();
  await tapButton(page, "Add a comment");
  await confirmSheet(page, "Post comment");
  await deliverRequest();

  expect((await company.backend.timeline(nfa)).map((event) => event.action)).toEqual(["submit", "comment"]);
});

test("a restored order correction keeps a field that changed meanwhile", async ({ company, openAs }) => {
  const request = await company.requestIn("placed");
  const page = await openAs(company.buyer, getRecordPath(request));
  await selectOrderAction(page, "Correct order");
  await fillFields(page, { "Invoice reference (optional)": "INV-7" });
  await expect.poll(() => readStorage(page)).toContain("INV-7");
  const order = { ...request.order, sellerName: "Malabar Traders" };
  await company.act("recordOrder", company.buyer, request, { order, note: "Wrong seller" });

  await page.reload();
  await selectOrderAction(page, "Correct order");

  await expect(getField(page, "Seller name")).toHaveValue("Malabar Traders");
  await expect(getField(page, "Invoice reference (optional)")).toHaveValue("INV-7");
});

test("posting a comment deletes its draft", async ({ company, openAs }) => {
  const page = await openAs(company.hod, getRecordPath(await company.nfaIn("submitted")));
  await typeStoredComment(page);

  await confirmSheet(page, "Post comment");

  await expect.poll(() => readStorage(page)).not.toContain("mohar/attempt/");
});

test("discarding a comment deletes its draft", async ({ company, openAs }) => {
  const page = await openAs(company.hod, getRecordPath(await company.nfaIn("submitted")));
  await typeStoredComment(page);

  await tapButton(page, "Close");
  await confirmSheet(page, "Discard");

  await expect.poll(() => readStorage(page)).not.toContain(COMMENT);
});

test("deactivation keeps the user's sheet drafts", async ({ company, openAs }) => {
  const page = await openAs(company.hod, getRecordPath(await company.nfaIn("submitted")));
  await typeStoredComment(page);

  await company.change("users", company.hod, { active: false });

  await expect.poll(() => readStorage(page)).not.toContain("mohar/viewer");
  expect(await readStorage(page)).toContain(COMMENT);
});
