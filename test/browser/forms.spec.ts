import type { Page } from "@playwright/test";
import type { Nfa } from "../../domain/model";
import type { Company } from "../support/company";
import { REMARKS } from "../support/records";
import { expect, test } from "./support/fixtures";
import { fillLine, fillNfaForm, getLine } from "./support/forms";
import {
  confirmSheet,
  getButton,
  getField,
  getRecordHeading,
  getRecordPath,
  getScreen,
  readStorage,
  selectOption,
  tapButton,
} from "./support/ui";

const SAVED_LOCALLY = "Saved on this phone";

test("the NFA form names the approver", async ({ company, openAs }) => {
  const page = await openAs(company.requester, "/nfa/new");

  await expect(getScreen(page)).toContainText(`Goes to ${company.hod.displayName}`);
});

test("submitting without an approver is refused and keeps the input", async ({ company, openAs }) => {
  await company.change("departments", company.department, { hodUserId: null });
  const page = await openAs(company.requester, "/nfa/new");
  await fillNfaForm(page, company.costCentre.code);

  await tapButton(page, "Submit");

  await expect(page.getByRole("alert")).toContainText("No approver configured");
  await expect(getField(page, "Budget reference")).toHaveValue("OPEX/26-27/ENG");
});

test("a draft needs only a title", async ({ company, openAs }) => {
  const page = await openAs(company.requester, "/nfa/new");

  await getField(page, "Title").fill("पेन");
  await tapButton(page, "Save draft");

  await expect(getRecordHeading(page)).toContainText(/पेन.*Draft/);
});

test("Cancel asks first", async ({ company, openAs }) => {
  const page = await openAs(company.requester, getRecordPath(await company.nfaIn("draft")));

  await tapButton(page, "Cancel");
  await confirmSheet(page, "Cancel NFA");

  await expect(getRecordHeading(page)).toContainText("Cancelled");
});

test("the next NFA starts with the last cost centre", async ({ company, openAs }) => {
  await company.addCostCentre("ADM", company.department.id);
  const page = await openAs(company.requester, "/nfa/new");
  await fillNfaForm(page, company.costCentre.code);
  await tapButton(page, "Submit");
  await expect(getRecordHeading(page)).toBeVisible();

  await page.goto("/nfa/new");

  await expect(getButton(page, /^Cost centre: /)).toContainText(company.costCentre.code);
  await expect(getField(page, "Title")).toBeEmpty();
});

test("pasted share text fills a line's description and link", async ({ company, openAs }) => {
  const page = await openAs(company.requester, `/request/new?nfa=${(await company.nfaIn("approved")).id}`);

  await getField(page, "Description").fill("Wireless mouse https://amzn.in/d/aB3");

  await expect(getField(page, "Description")).toHaveValue("Wireless mouse");
  await expect(getField(page, "Item link")).toHaveValue("https://amzn.in/d/aB3");
});

test("a duplicated line is inserted below its original", async ({ company, openAs }) => {
  const page = await openAs(company.requester, `${getRecordPath(await company.requestIn("draft"))}/edit`);

  await tapButton(page, "Duplicate line 1");

  await expect(getField(getLine(page, 2), "Description")).toHaveValue("USB keyboard");
  await expect(page.getByRole("group", { name: "Total" })).toHaveText("₹2,699.50");
});

test("Undo restores a removed line at its index", async ({ company, openAs }) => {
  const page = await openAs(company.requester, `${getRecordPath(await company.requestIn("draft"))}/edit`);
  await tapButton(page, "Remove line 1");
  await expect(getField(page, "Description")).toHaveValue("Wireless mouse");

  await tapButton(page, "Undo");

  await expect(getField(getLine(page, 1), "Description")).toHaveValue("USB keyboard");
});

test("the approver's remarks stay in view while the form scrolls", async ({ company, openAs }) => {
  const page = await openAs(company.requester, `${getRecordPath(await company.requestIn("sent_back"))}/edit`);

  await getButton(page, /^Delivery location: /).scrollIntoViewIfNeeded();

  await expect(getScreen(page).getByText(REMARKS)).toBeInViewport();
});

test("Submit scrolls to the first error, also in the height that a keyboard leaves", async ({ company, openAs }) => {
  const viewport = { width: 360, height: 300 };
  const page = await openAs(company.requester, `${getRecordPath(await company.requestIn("draft"))}/edit`, { viewport });
  await getField(getLine(page, 1), "Unit estimate (₹)").fill("12,50");
  await tapButton(page, "Add line");
  await getButton(page, /^Delivery location: /).scrollIntoViewIfNeeded();

  await tapButton(page, "Submit");

  await expect(getLine(page, 1).getByText("Enter an amount in rupees, like 1,199.50")).toBeInViewport({ ratio: 1 });
});

test("Raise again copies a request into a new one", async ({ company, openAs }) => {
  const rejected = await company.requestIn("rejected");
  const page = await openAs(company.requester, getRecordPath(rejected));

  await tapButton(page, "Raise again");
  await tapButton(page, "Submit");

  await expect(getRecordHeading(page)).toContainText(/₹1,949.50.*Submitted/);
  await expect(page.getByRole("heading", { level: 1 })).not.toHaveText(rejected.number);
});

test("three typed lines are restored after the app is killed", async ({ company, openAs }) => {
  const page = await openAs(company.requester, `/request/new?nfa=${(await company.nfaIn("approved")).id}`);
  await fillLine(page, 1, ["Pens", "10", "12"]);
  await tapButton(page, "Add line");
  await fillLine(page, 2, ["Paper", "2", "300"]);
  await tapButton(page, "Add line");
  await fillLine(page, 3, ["Stapler", "1", "not sure"]);
  await expect(getScreen(page)).toContainText(SAVED_LOCALLY);

  await page.goto("/");
  await tapButton(page, /Unsent, on this phone/);

  await expect(page.getByRole("group", { name: "Total" })).toHaveText("₹720.00");
  await expect(getField(getLine(page, 3), "Unit estimate (₹)")).toHaveValue("not sure");
});

test("Discard removes the unsent form from the phone", async ({ company, openAs }) => {
  const page = await openAs(company.requester, "/nfa/new");
  await getField(page, "Title").fill("Abandoned idea");
  await expect(getScreen(page)).toContainText(SAVED_LOCALLY);

  await tapButton(page, "Discard");
  await confirmSheet(page, "Discard");

  await expect(getField(page, "Title")).toBeEmpty();
  await expect.poll(() => readStorage(page)).not.toContain("Abandoned idea");
});

for (const [choice, expectedTitle] of [
  ["Keep what I typed", "Typed here"],
  ["Use the saved record", "Saved elsewhere"],
]) {
  test(`an unsent form older than its record offers "${choice}"`, async ({ company, openAs }) => {
    const nfa = await company.nfaIn("draft");
    const page = await openAs(company.requester, `${getRecordPath(nfa)}/edit`);
    await getField(page, "Title").fill("Typed here");
    await expect(getScreen(page)).toContainText(SAVED_LOCALLY);
    await company.act("editNfa", company.requester, nfa, { fields: company.nfaFields({ title: "Saved elsewhere" }) });
    await page.reload();

    await tapButton(page, choice);
    await tapButton(page, "Submit");

    await expect(getRecordHeading(page)).toContainText(new RegExp(`${expectedTitle}.*Submitted`));
  });
}

test("an old form saved after approval is refused and keeps its input", async ({ company, openAs }) => {
  const draft = await company.requestIn("draft");
  const page = await openAs(company.requester, `${getRecordPath(draft)}/edit`);
  await getField(getLine(page, 1), "Quantity").fill("30");
  const submitted = await company.act("submitRequest", company.requester, draft);
  await company.act("decideRequest", company.hod, submitted, { decision: "approve" });

  await tapButton(page, "Save draft");

  await expect(getScreen(page)).toContainText("This record changed; reloaded");
  await expect(getField(getLine(page, 1), "Quantity")).toHaveValue("30");
  expect((await company.reload(draft)).estimatedTotalPaise).toBe(194_950);
});

test("Submit on a record with unsent edits leads to them", async ({ company, openAs }) => {
  const page = await openAs(company.requester, getRecordPath(await company.nfaIn("draft")));
  await tapButton(page, "Edit");
  await getField(page, "Title").fill("Corrected title");
  await tapButton(page, "Back");
  await expect(getRecordHeading(page)).toBeVisible();

  await tapButton(page, "Submit");
  await tapButton(page, "Open my changes");

  await expect(getField(page, "Title")).toHaveValue("Corrected title");
});

test("a double tap on Edit and resubmit only opens the form", async ({ company, openAs }) => {
  const page = await openAs(company.requester, getRecordPath(await company.nfaIn("sent_back")));
  await getButton(page, "Edit and resubmit").waitFor();
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 5000);

  await tapButton(page, "Edit and resubmit");
  await page.clock.runFor(200);

  await expect(getButton(page, "Resubmit")).toBeDisabled();
});

test("share text pasted over a linked line offers its link", async ({ company, openAs }) => {
  const page = await openAs(company.requester, `${getRecordPath(await company.requestIn("draft"))}/edit`);
  await getField(getLine(page, 2), "Description").fill("Cheaper mouse https://amzn.in/d/new");

  await tapButton(page, "Use it as the item link");

  await expect(getField(getLine(page, 2), "Item link")).toHaveValue("https://amzn.in/d/new");
});

test("the request form warns that its NFA's cost centre is deactivated", async ({ company, openAs }) => {
  const nfa = await company.nfaIn("approved");
  await company.change("costCentres", company.costCentre, { active: false });

  const page = await openAs(company.requester, `/request/new?nfa=${nfa.id}`);

  await expect(page.getByRole("alert")).toContainText(`${nfa.costCentreName} is no longer in use`);
});

/** Starts from the NFA's edit form. Resubmits the NFA elsewhere, then moves the form's input to a new form. */
async function moveEditToNewForm(page: Page, company: Company, sentBackNfa: Nfa) {
  await getField(page, "Title").fill("Typed here");
  const submittedNfa = await company.act("submitNfa", company.requester, sentBackNfa);
  await tapButton(page, "Use this in a new one");
  await expect(page.getByRole("heading", { name: "New NFA" })).toBeVisible();
  return submittedNfa;
}

test("an edit that moves to a new form keeps its input", async ({ company, openAs }) => {
  const nfa = await company.nfaIn("sent_back");
  const page = await openAs(company.requester, `${getRecordPath(nfa)}/edit`);

  await moveEditToNewForm(page, company, nfa);

  await expect(getField(page, "Title")).toHaveValue("Typed here");
});

test("after an edit moved to a new form, Edit and resubmit resubmits the original", async ({ company, openAs }) => {
  const nfa = await company.nfaIn("sent_back");
  const page = await openAs(company.requester, `${getRecordPath(nfa)}/edit`);
  const submittedNfa = await moveEditToNewForm(page, company, nfa);
  await company.act("decideNfa", company.hod, submittedNfa, { decision: "send_back", remarks: REMARKS });
  await page.goto(getRecordPath(nfa));

  await tapButton(page, "Edit and resubmit");
  await tapButton(page, "Resubmit");

  await expect.poll(() => company.reload(nfa)).toMatchObject({ title: nfa.title, round: 3 });
});

test("a refusal disappears once the input is corrected", async ({ company, openAs }) => {
  const request = await company.requestIn("draft");
  const otherLocation = await company.addLocation("Annexe");
  await company.change("deliveryLocations", company.location, { active: false });
  const page = await openAs(company.requester, `${getRecordPath(request)}/edit`);
  await tapButton(page, "Submit");
  await expect(page.getByRole("alert")).toContainText("This delivery location is no longer in use");

  await selectOption(page, "Delivery location", otherLocation.label);

  await expect(page.getByRole("alert")).toBeHidden();
});
