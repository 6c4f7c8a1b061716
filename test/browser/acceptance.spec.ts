import { getOrderIdKey } from "../../domain/orderIds";
import { createLine, REMARKS } from "../support/records";
import { expect, test } from "./support/fixtures";
import { fillLine, fillNfaForm, fillOrderSheet, getLine, NFA_TITLE } from "./support/forms";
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
  selectOption,
  tapButton,
} from "./support/ui";

// Check 1 needs an empty back end, so it is in empty/.

test("check 2: NFA submission", async ({ company, openAs }) => {
  const page = await openAs(company.requester, "/nfa/new");
  await fillNfaForm(page, company.costCentre.code);

  await tapButton(page, "Submit");

  await expect(getRecordHeading(page)).toContainText("Submitted");
  await expect(getTimelineEvents(page)).toHaveText([/submitted it.*Draft to Submitted/]);
  const hodPage = await openAs(company.hod, "/list/pending");
  await expect(getRecordRows(hodPage)).toHaveText([new RegExp(NFA_TITLE)]);
});

test("check 3: remarks required on send back", async ({ company, openAs }) => {
  const nfa = await company.nfaIn("submitted");
  const page = await openAs(company.hod, getRecordPath(nfa));

  await tapButton(page, "Send back");
  await tapButton(getSheet(page), "Send back");

  await expect(getSheet(page).getByRole("alert")).toContainText("Remarks required");
  expect((await company.reload(nfa)).status).toBe("submitted");
});

test("check 4: a request needs an approved NFA", async ({ company, openAs }) => {
  const nfa = await company.nfaIn("submitted");
  const page = await openAs(company.requester, getRecordPath(nfa));

  await expect(getRecordHeading(page)).toContainText("Submitted");
  await expect(getButton(page, "Create purchase request")).toBeHidden();

  await company.act("decideNfa", company.hod, nfa, { decision: "approve" });
  await expect(getButton(page, "Create purchase request")).toBeVisible();
});

test("check 5: total calculation", async ({ company, openAs }) => {
  const page = await openAs(company.requester, getRecordPath(await company.nfaIn("approved")));
  await tapButton(page, "Create purchase request");

  await fillLine(page, 1, ["USB-C cable", "3", "₹250.00"]);
  await tapButton(page, "Add line");
  await fillLine(page, 2, ["Wireless keyboard", "1", "₹1,199.50"]);

  await expect(page.getByRole("group", { name: "Total" })).toHaveText("₹1,949.50");
});

test("check 6: rework after send back", async ({ company, openAs }) => {
  const page = await openAs(company.requester, getRecordPath(await company.requestIn("sent_back")));
  await tapButton(page, "Edit and resubmit");
  await getField(getLine(page, 1), "Quantity").fill("2");

  await tapButton(page, "Resubmit");

  await expect(getRecordHeading(page)).toContainText("Submitted");
  await expect(getTimelineEvents(page)).toHaveText([
    / submitted it/,
    new RegExp(`sent it back.*${REMARKS}`),
    /edited it.*quantity3 → 2/,
    /resubmitted it/,
  ]);
});

test("check 7: the buyer records the order", async ({ company, openAs }) => {
  const orderId = "408-1234567-1234567";
  // An earlier run against the same emulators may have reserved this fixed ID.
  await company.backend.db.doc(`orderIds/${getOrderIdKey(orderId)}`).delete();
  const path = getRecordPath(await company.requestIn("with_buyer"));
  const page = await openAs(company.buyer, path);

  await tapButton(page, "Record order");
  await fillOrderSheet(page, orderId);
  await confirmSheet(page, "Save order");

  await expect(getRecordHeading(page)).toContainText("Placed");
  const requesterPage = await openAs(company.requester, path);
  await expect(requesterPage.getByRole("region", { name: "Order" })).toContainText(orderId);
});

test("check 8: duplicate order ID", async ({ company, openAs }) => {
  const { order } = await company.requestIn("placed");
  const page = await openAs(company.buyer, getRecordPath(await company.requestIn("with_buyer")));

  await tapButton(page, "Record order");
  await fillOrderSheet(page, order.marketplaceOrderId);
  await tapButton(page, "Save order");

  await expect(getSheet(page).getByRole("alert")).toContainText("Order ID already recorded");
});

test("check 9: no status skipping", async ({ company, openAs }) => {
  const page = await openAs(company.buyer, getRecordPath(await company.requestIn("shipped")));

  await tapButton(page, "Update status");

  await expect(getSheet(page).getByRole("radio")).toHaveText(["Out for delivery"]);
});

test("check 10: finance is read-only", async ({ company, openAs }) => {
  const page = await openAs(company.finance);

  for (const status of ["draft", "submitted", "hod_approved", "placed", "delivered"] as const) {
    const request = await company.requestIn(status);
    await page.goto(getRecordPath(request));

    await expect(getTimelineEvents(page)).toHaveCount(request.lastSeq);
    // Apart from those that copy text, the buttons are Back and More, which have just an icon, and the link to the NFA.
    const buttons = getScreen(page).getByRole("button", { name: /^(?!Copy )/ });
    await expect(buttons).toHaveText([/^\W$/, /^\W$/, new RegExp(`^${request.nfaNumber}`)]);
    await tapButton(page, "More");
    await expect(getSheet(page).getByRole("button")).toHaveText([/^\W$/, /Export audit trail/]);
  }
});

test("check 11: offline", async ({ company, openAs }) => {
  const page = await openAs(company.hod, getRecordPath(await company.requestIn("submitted")));
  await expect(getTimelineEvents(page)).toHaveCount(1);

  await page.context().setOffline(true);

  await expect(getButton(page, "Approve")).toBeDisabled();
  await expect(page.getByRole("alert")).toContainText("Connect to continue");
});

test("check 12: report by department", async ({ company, openAs }) => {
  await company.requestIn("closed", { fields: { lines: [createLine("Chair", 1, 100_000)] } });
  await company.requestIn("closed", { fields: { lines: [createLine("Lamp", 1, 50_000)] } });
  const page = await openAs(company.finance, "/reports");

  await selectOption(page, "Department", company.department.name);

  await expect(page.getByRole("region", { name: "Total spend" })).toContainText("₹1,500.00");
});
