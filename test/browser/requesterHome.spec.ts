import { expect, test } from "./support/fixtures";
import { getButton, getField, getRecordPath, getScreen } from "./support/ui";

test("a request's prompt has its number, items and amount", async ({ company, openAs }) => {
  const request = await company.requestIn("sent_back");

  const page = await openAs(company.requester);

  await expect(getButton(page, /Correct and resubmit/)).toContainText(
    `${request.number} · ₹1,949.50 · USB keyboard and 1 more`,
  );
});

test("a sent-back record with unsent edits has one row", async ({ company, openAs }) => {
  const otherNfa = await company.nfaIn("sent_back", { fields: { title: "Desk lamps" } });
  const nfa = await company.nfaIn("sent_back");
  const page = await openAs(company.requester, `${getRecordPath(nfa)}/edit`);
  await getField(page, "Budget reference").fill("OPEX/26-27/015");
  await expect(getScreen(page)).toContainText("Saved on this phone");

  await page.goto("/");

  await expect(getButton(page, new RegExp(`${otherNfa.title}.*Correct and resubmit`))).toBeVisible();
  await expect(getButton(page, new RegExp(nfa.title))).toHaveCount(1);
});

test("an NFA whose only request was cancelled prompts for a request again", async ({ company, openAs }) => {
  await company.requestIn("cancelled");

  const page = await openAs(company.requester);

  await expect(getButton(page, /Create its purchase request/)).toBeVisible();
});
