import { getDay, addDays } from "../../domain/days";
import { createLine } from "../support/records";
import { expect, test } from "./support/fixtures";
import {
  confirmSheet,
  getButton,
  getField,
  getRecordHeading,
  getRecordPath,
  getRecordRows,
  getScreen,
  getSheet,
  getTimelineEvents,
  tapButton,
} from "./support/ui";

test("from Home the first approval takes 3 taps and the next one 2", async ({ company, openAs }) => {
  const records = [await company.requestIn("submitted"), await company.nfaIn("submitted")];
  const page = await openAs(company.hod);

  await getRecordRows(page).first().click();
  await expect(getScreen(page)).toContainText("1 of 2");
  await tapButton(page, "Approve");
  await expect(getSheet(page)).toContainText("Approve ₹1,949.50?");
  await confirmSheet(page, "Approve");

  await expect(getScreen(page)).toContainText("2 of 2");
  await tapButton(page, "Approve");
  await confirmSheet(page, "Approve");

  expect((await company.reload(records[0])).status).toBe("hod_approved");
  expect((await company.reload(records[1])).status).toBe("approved");
});

test("the queue finds the position of a record beyond its first page", async ({ company, openAs }) => {
  const nfas = [];
  for (let count = 0; count < 23; count += 1) nfas.push(await company.nfaIn("submitted"));

  const page = await openAs(company.hod, `/queue?kind=nfa&id=${nfas[21].id}`);

  await expect(getScreen(page)).toContainText("22 of 23");
});

test("deciding the last record first opens the first at its own position", async ({ company, openAs }) => {
  await company.nfaIn("submitted");
  const lastNfa = await company.nfaIn("submitted");
  const page = await openAs(company.hod, `/queue?kind=nfa&id=${lastNfa.id}`);
  await expect(getScreen(page)).toContainText("2 of 2");

  await tapButton(page, "Approve");
  await confirmSheet(page, "Approve");

  await expect(getScreen(page)).toContainText("1 of 2");
});

test("a send-back with a common reason takes 3 taps and no typing", async ({ company, openAs }) => {
  const request = await company.requestIn("submitted");
  const page = await openAs(company.hod, getRecordPath(request));

  await tapButton(page, "Send back");
  await page.getByRole("checkbox", { name: "Reduce the quantity" }).click();
  await confirmSheet(page, "Send back");

  expect(await company.reload(request)).toMatchObject({ status: "sent_back", remarks: "Reduce the quantity." });
});

test("a rejection puts its remarks on the timeline as typed", async ({ company, openAs }) => {
  const remarks = 'बजट नहीं, qty <5 & "blue"';
  const page = await openAs(company.hod, getRecordPath(await company.nfaIn("submitted")));

  await tapButton(page, "Reject");
  await expect(getSheet(page)).toContainText("This is final");
  await getField(page, "Remarks").fill(remarks);
  await confirmSheet(page, "Reject");

  await expect(getTimelineEvents(page).last()).toContainText(remarks);
});

test("a double tap on Approve does not decide the next record", async ({ company, openAs }) => {
  await company.nfaIn("submitted");
  const nextNfa = await company.nfaIn("submitted");
  const page = await openAs(company.hod);
  await getRecordRows(page).first().click();
  await expect(getScreen(page)).toContainText("1 of 2");
  await tapButton(page, "Approve");

  await getButton(getSheet(page), "Approve").dblclick({ delay: 120 });

  await expect(getScreen(page)).toContainText("2 of 2");
  expect((await company.reload(nextNfa)).status).toBe("submitted");
});

test("after two of three are decided, the card and the list both show one", async ({ company, openAs }) => {
  for (let count = 0; count < 3; count += 1) await company.nfaIn("submitted");
  const page = await openAs(company.hod);
  await tapButton(page, "Pending my approval: 3");
  await expect(page.getByRole("heading", { name: "Pending my approval" })).toBeVisible();
  await getRecordRows(page).first().click();

  for (const position of ["1 of 3", "2 of 3"]) {
    await expect(getScreen(page)).toContainText(position);
    await tapButton(page, "Approve");
    await confirmSheet(page, "Approve");
  }

  await tapButton(page, "Back");
  await expect(getRecordRows(page)).toHaveCount(1);
  await tapButton(page, "Back");
  await expect(getButton(page, "Pending my approval: 1")).toBeVisible();
});

test("at 360×640 a request shows requester, total, reason and buttons unscrolled", async ({ company, openAs }) => {
  const request = await company.requestIn("submitted");
  const page = await openAs(company.hod, getRecordPath(request), { viewport: { width: 360, height: 640 } });

  await expect(getRecordHeading(page).getByText(request.requesterName)).toBeInViewport({ ratio: 1 });
  await expect(getRecordHeading(page).getByText("₹1,949.50")).toBeInViewport({ ratio: 1 });
  await expect(getScreen(page).getByText(request.justification)).toBeInViewport({ ratio: 1 });
  for (const name of ["Reject", "Send back", "Approve"])
    await expect(getButton(page, name)).toBeInViewport({ ratio: 1 });
});

test("a submission and its decision reach the other open app without a refresh", async ({ company, openAs }) => {
  const requesterPage = await openAs(company.requester, getRecordPath(await company.nfaIn("draft")));
  const hodPage = await openAs(company.hod, "/list/pending");
  await expect(getScreen(hodPage)).toContainText("Nothing here yet");

  await tapButton(requesterPage, "Submit");
  await confirmSheet(requesterPage, "Submit");
  await getRecordRows(hodPage).click();
  await tapButton(hodPage, "Approve");
  await confirmSheet(hodPage, "Approve");

  await expect(getRecordHeading(requesterPage)).toContainText("Approved");
});

test("a resubmission shows the net change across several saves", async ({ company, openAs }) => {
  const sentBack = await company.requestIn("sent_back");
  const [keyboard] = sentBack.lines;
  const buildEditInput = (...lines) => ({ fields: company.requestFields(sentBack.nfaId, { lines }) });
  const edited = await company.act(
    "editRequest",
    company.requester,
    sentBack,
    buildEditInput({ ...keyboard, quantity: 9 }),
  );
  const finalLines = buildEditInput({ ...keyboard, quantity: 2 }, createLine("Mouse pad", 1, 9900));
  await company.act("submitRequest", company.requester, edited, finalLines);

  const page = await openAs(company.hod, getRecordPath(sentBack));

  await expect(getScreen(page)).toContainText("Changed since you sent it back");
  await expect(getScreen(page).getByRole("list").first().getByRole("listitem")).toHaveText([
    /Removed Wireless mouse/,
    /USB keyboard: quantity3 → 2/,
    /Added Mouse pad/,
    /Total₹1,949.50 → ₹599.00/,
  ]);
});

test("a resubmission without changes says so", async ({ company, openAs }) => {
  const request = await company.act("submitRequest", company.requester, await company.requestIn("sent_back"));

  const page = await openAs(company.hod, getRecordPath(request));

  await expect(getScreen(page)).toContainText("Nothing changed since you sent it back");
});

test("a version conflict keeps the remarks and needs a new tap", async ({ company, openAs }) => {
  const nfa = await company.nfaIn("submitted");
  const page = await openAs(company.hod, getRecordPath(nfa));
  await tapButton(page, "Approve");
  await getField(page, "Remarks (optional)").fill("Fine by me");
  const sentBack = await company.act("decideNfa", company.hod, nfa, { decision: "send_back", remarks: "Too vague" });
  await company.act("submitNfa", company.requester, sentBack, { fields: company.nfaFields({ title: "Laptops" }) });
  await expect(page.getByText("This was edited while you had it open")).toBeVisible();

  await tapButton(getSheet(page), "Approve");
  await expect(getSheet(page)).toContainText("This record changed; reloaded");
  await confirmSheet(page, "Approve");

  expect(await company.reload(nfa)).toMatchObject({ status: "approved", remarks: "Fine by me" });
});

test("an HOD who goes away hands the waiting records to the backup", async ({ company, openAs }) => {
  const nfa = await company.nfaIn("submitted");
  const page = await openAs(company.hod, "/account");
  await tapButton(page, "Set time away");
  await getField(page, "Last day away").fill(addDays(getDay(Date.now()), 5));
  await confirmSheet(page, "Save");

  await tapButton(page, "Hand over");

  await expect(page.getByRole("status")).toContainText(`1 record rerouted to ${company.parentHod.displayName}`);
  expect((await company.reload(nfa)).hodId).toBe(company.parentHod.id);
});

test("an HOD who is back takes a record over from the backup", async ({ company, openAs }) => {
  await company.setAway(company.hod, "2099-01-01");
  const nfa = await company.nfaIn("submitted");
  await company.setAway(company.hod, null);
  const page = await openAs(company.hod, getRecordPath(nfa));

  await tapButton(page, "Take over");
  await confirmSheet(page, "Take over");

  await expect(getTimelineEvents(page).last()).toContainText("rerouted it");
  await expect(getButton(page, "Approve")).toBeVisible();
});

test("the queue marks a record on which its requester has commented", async ({ company, openAs }) => {
  const requesterPage = await openAs(company.requester, getRecordPath(await company.nfaIn("submitted")));
  const hodPage = await openAs(company.hod);
  await expect(getRecordRows(hodPage)).toHaveCount(1);

  await tapButton(requesterPage, "Add a comment");
  await getField(requesterPage, "Comment").fill("It is needed by Friday");
  await confirmSheet(requesterPage, "Post comment");

  await expect(getRecordRows(hodPage)).toContainText("Commented");
});

test("a sheet says when its record was decided elsewhere", async ({ company, openAs }) => {
  const nfa = await company.nfaIn("submitted");
  const page = await openAs(company.hod, getRecordPath(nfa));
  await tapButton(page, "Send back");

  await company.act("decideNfa", company.hod, nfa, { decision: "approve" });

  await expect(getSheet(page).getByRole("alert")).toContainText(/This record changed; reloaded.*Approved/);
});

test("an approver's question is shown above the requester's record", async ({ company, openAs }) => {
  const nfa = await company.act("addComment", company.hod, await company.nfaIn("submitted"), { text: "Which lab?" });

  const page = await openAs(company.requester, getRecordPath(nfa));

  await expect(getScreen(page).getByText("Which lab?").first()).toBeInViewport();
  await expect(getButton(page, "Reply")).toBeInViewport();
});
