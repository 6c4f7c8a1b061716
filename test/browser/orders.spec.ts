import { newOrderId } from "../support/records";
import { expect, test } from "./support/fixtures";
import { fillOrderSheet } from "./support/forms";
import { interceptNextCall } from "./support/network";
import { selectOrderAction } from "./support/orders";
import {
  confirmSheet,
  fillFields,
  getButton,
  getField,
  getRecordPath,
  getSheet,
  getTimelineEvents,
  tapButton,
} from "./support/ui";

test("an amount above 110% of the estimate needs a note", async ({ company, openAs }) => {
  const page = await openAs(company.buyer, getRecordPath(await company.requestIn("with_buyer")));
  await tapButton(page, "Record order");
  await fillOrderSheet(page, newOrderId(), "Rs. 2,500/-");

  await tapButton(page, "Save order");
  await expect(getSheet(page).getByRole("alert")).toContainText("Note required");
  await getField(page, "Note").fill("The cheaper seller ran out");
  await confirmSheet(page, "Save order");

  await expect(page.getByRole("region", { name: "Order" })).toContainText(/₹2,500.00.*Above 110% of estimate/);
});

test("going from placed straight to delivered needs a note", async ({ company, openAs }) => {
  const page = await openAs(company.buyer, getRecordPath(await company.requestIn("placed")));
  await tapButton(page, "Update status");

  await page.getByRole("radio", { name: "Delivered" }).click();
  await tapButton(page, "Mark as delivered");

  await expect(getSheet(page).getByRole("alert")).toContainText("Note required");
});

test("an invoice reference can be added after closing", async ({ company, openAs }) => {
  const page = await openAs(company.buyer, getRecordPath(await company.requestIn("closed")));

  await selectOrderAction(page, "Correct order");
  await fillFields(page, { "Invoice reference (optional)": "INV/26-27/0042", Note: "Invoice came late" });
  await confirmSheet(page, "Save order");

  await expect(getTimelineEvents(page).last()).toContainText(/corrected the order.*INV\/26-27\/0042/);
});

test("another buyer takes an order over with a note", async ({ company, openAs }) => {
  const page = await openAs(company.otherBuyer, getRecordPath(await company.requestIn("placed")));

  await tapButton(page, "Take over");
  await getField(page, "Note").fill("Imran is on leave");
  await confirmSheet(page, "Take over");

  await expect(getButton(page, "Update status")).toBeVisible();
});

test("a buyer who loses the race for a request is told that it changed", async ({ company, openAs }) => {
  const request = await company.requestIn("hod_approved");
  const page = await openAs(company.buyer, getRecordPath(request));
  await interceptNextCall(page, "assignBuyer", async (route) => {
    await company.act("assignBuyer", company.otherBuyer, request);
    await getButton(page, "Take over").waitFor();
    await route.continue();
  });

  await tapButton(page, "Assign to me");

  await expect(page.getByRole("status")).toContainText("This record changed; reloaded");
});

test("closing a sheet with typed text asks first", async ({ company, openAs }) => {
  const page = await openAs(company.buyer, getRecordPath(await company.requestIn("with_buyer")));
  await tapButton(page, "Record order");
  await getField(page, "Seller name").fill("Deccan Office");

  await tapButton(page, "Close");
  await tapButton(page, "Keep editing");

  await expect(getField(page, "Seller name")).toHaveValue("Deccan Office");
});

test("a correction that changes nothing is not reported as saved", async ({ company, openAs }) => {
  const page = await openAs(company.buyer, getRecordPath(await company.requestIn("placed")));
  await selectOrderAction(page, "Correct order");

  await getField(page, "Note").fill("Delayed by a week");
  await tapButton(page, "Save order");

  await expect(getSheet(page).getByRole("alert")).toContainText("Nothing was changed");
});

test("an order date in the future is refused", async ({ company, openAs }) => {
  const page = await openAs(company.buyer, getRecordPath(await company.requestIn("placed")));
  await selectOrderAction(page, "Correct order");

  await fillFields(page, { "Order date": "2072-01-08", "Expected delivery date": "2072-01-09" });
  await tapButton(page, "Save order");

  await expect(getSheet(page)).toContainText("The order date is in the future");
});

test("the order sheet names the buyer who has taken the request over", async ({ company, openAs }) => {
  const request = await company.requestIn("with_buyer");
  const page = await openAs(company.buyer, getRecordPath(request));
  await tapButton(page, "Record order");

  await company.act("assignBuyer", company.otherBuyer, request, { note: "Imran is on leave" });

  await expect(getSheet(page).getByRole("alert")).toContainText(`With ${company.otherBuyer.displayName}`);
});
