import type { Page } from "@playwright/test";
import { expect, test } from "./support/fixtures";
import {
  confirmSheet,
  getButton,
  getRecordHeading,
  getRecordPath,
  getScreen,
  getSheet,
  getTimelineEvents,
  tapButton,
} from "./support/ui";

async function selectMenuAction(page: Page, label: string) {
  await tapButton(page, "More");
  await tapButton(getSheet(page), label);
}

const toggleCheckbox = (page: Page, name: string) => getSheet(page).getByRole("checkbox", { name }).click();

test("a wrong send-back is undone and approved, with all three on the timeline", async ({ company, openAs }) => {
  const page = await openAs(company.hod, getRecordPath(await company.requestIn("submitted")));
  await tapButton(page, "Send back");
  await toggleCheckbox(page, "Reduce the quantity");
  await confirmSheet(page, "Send back");
  await expect(getRecordHeading(page)).toContainText("Sent back");

  await selectMenuAction(page, "Undo");
  await confirmSheet(page, "Undo send-back");
  await tapButton(page, "Approve");
  await confirmSheet(page, "Approve");

  await expect(getTimelineEvents(page)).toHaveText([
    /submitted it/,
    /sent it back/,
    /undid the send-back/,
    /approved it/,
  ]);
});

test("an approver who has a record open is told that it was withdrawn", async ({ company, openAs }) => {
  const nfa = await company.nfaIn("submitted");
  const page = await openAs(company.hod, getRecordPath(nfa));
  await expect(getTimelineEvents(page)).toHaveCount(1);

  await company.act("withdrawRecord", company.requester, nfa);

  await expect(getScreen(page).getByRole("alert")).toContainText(`${nfa.requesterName} withdrew this NFA`);
  await expect(getButton(page, "Approve")).toHaveCount(0);
});

test("the HOD sees a buyer's return remarks and what changed since the approval", async ({ company, openAs }) => {
  const assigned = await company.requestIn("with_buyer");
  const returned = await company.act("returnRequest", company.buyer, assigned, { remarks: "Out of stock." });
  const fields = company.requestFields(returned.nfaId, { lines: returned.lines.slice(0, 1) });
  await company.act("submitRequest", company.requester, returned, { fields });

  const page = await openAs(company.hod, getRecordPath(returned));

  await expect(getScreen(page)).toContainText(
    `Changed since it was approvedReturned by ${company.buyer.displayName}, the buyer: “Out of stock.”Removed Wireless mouse`,
  );
});

test("a buyer sees a declined line struck through, under the approved total", async ({ company, openAs }) => {
  const request = await company.requestIn("submitted");
  const approval = { decision: "approve", declinedLineIds: [request.lines[1].id], remarks: "Already in stock." };
  await company.act("decideRequest", company.hod, request, approval);

  const page = await openAs(company.buyer, getRecordPath(request));

  await expect(getRecordHeading(page)).toContainText(/^₹750\.00/);
  await expect(page.getByTestId("record-line").getByText("Wireless mouse")).toHaveCSS(
    "text-decoration-line",
    "line-through",
  );
});

test("the HOD cancels the sent-back record of a requester who has left", async ({ company, openAs }) => {
  const nfa = await company.nfaIn("sent_back");
  await company.change("users", company.requester, { active: false });
  const page = await openAs(company.hod, getRecordPath(nfa));
  await expect(getScreen(page)).toContainText(`${nfa.requesterName} has left or changed role`);

  await tapButton(page, "No longer needed");
  await toggleCheckbox(page, "The requester has left");
  await confirmSheet(page, "Cancel NFA");

  await expect(getScreen(page)).toContainText("Cancelled by you");
});

test("Undo in the toast returns the queue to the record", async ({ company, openAs }) => {
  const nfa = await company.nfaIn("submitted");
  await company.nfaIn("submitted");
  const page = await openAs(company.hod, `/queue?kind=nfa&id=${nfa.id}`);
  await expect(getScreen(page)).toContainText("1 of 2");
  await tapButton(page, "Approve");
  await confirmSheet(page, "Approve");
  await expect(getScreen(page)).toContainText("2 of 2");

  await tapButton(page, "Undo");

  await expect(getScreen(page)).toContainText(`${nfa.number}1 of 2`);
});
