import { addDays, DAY_MS, getDay } from "../../domain/days";
import { getReport } from "../../functions/src/reports/report";
import type { Company } from "../support/company";
import { newOrderId } from "../support/records";
import { expect, test } from "./support/fixtures";
import { fillOrderSheet } from "./support/forms";
import { getOrderRows, getOrdersCard, selectOrderAction } from "./support/orders";
import { confirmSheet, fillFields, getButton, getField, getRecordPath, getSheet, tapButton } from "./support/ui";

async function getSpendPaise({ backend, finance, department }: Company, day: string) {
  const report = await getReport(backend.context(), finance.id, { from: day, to: day, departmentId: department.id });
  return report.totalSpendPaise;
}

test("an order dated a year before its approval is refused at its field", async ({ company, openAs }) => {
  const request = await company.requestIn("with_buyer");
  const page = await openAs(company.buyer, getRecordPath(request));
  await tapButton(page, "Record order");
  await fillOrderSheet(page, newOrderId());

  await getField(page, "Order date").fill(addDays(getDay(request.approvedAt), -366));
  await tapButton(page, "Save order");

  await expect(getSheet(page).getByRole("alert").first()).toContainText("more than 30 days before the approval");
});

test("an order dated before its approval is recorded with a note, and marked", async ({ company, openAs }) => {
  const request = await company.requestIn("with_buyer");
  const page = await openAs(company.buyer, getRecordPath(request));
  await tapButton(page, "Record order");
  await fillOrderSheet(page, newOrderId());

  await fillFields(page, { "Order date": addDays(getDay(request.approvedAt), -1), Note: "The sale was ending" });
  await confirmSheet(page, "Save order");

  await expect(getOrdersCard(page)).toContainText("Ordered before approval");
});

test("a mistyped amount is corrected after closing, and spend follows", async ({ company, openAs }) => {
  const request = await company.requestIn("closed", { order: { actualAmountPaise: 612_050 }, note: "Price rose" });
  const page = await openAs(company.buyer, getRecordPath(request));

  await selectOrderAction(page, "Correct order");
  await fillFields(page, { "Actual amount paid (₹)": "612.50", Note: "Typed an extra zero" });
  await confirmSheet(page, "Save order");

  await expect(getOrdersCard(page)).toContainText(/₹612.50.*Corrected after closing/);
  expect(await getSpendPaise(company, request.order.orderDate)).toBe(61_250);
});

test("a refund for returned goods lowers the spend of its own day only", async ({ company, openAs }) => {
  const options = { now: Date.now() - 40 * DAY_MS, order: { actualAmountPaise: 525_000 }, note: "Price rose" };
  const request = await company.requestIn("closed", options);
  const refundDate = addDays(request.order.orderDate, 35);
  const page = await openAs(company.buyer, getRecordPath(request));

  await selectOrderAction(page, "Record refund");
  await fillFields(page, { "Amount refunded (₹)": "2,400", "Refund date": refundDate, Note: "One arm arrived bent" });
  await confirmSheet(page, "Save refund");

  await expect(getOrdersCard(page)).toContainText("One arm arrived bent-₹2,400.00");
  expect(await getSpendPaise(company, request.order.orderDate)).toBe(525_000);
  expect(await getSpendPaise(company, refundDate)).toBe(-240_000);
});

test("a free replacement is recorded as a second order of ₹0.00", async ({ company, openAs }) => {
  const page = await openAs(company.buyer, getRecordPath(await company.requestIn("placed")));

  await tapButton(page, "More");
  await tapButton(page, "Add another order");
  await fillOrderSheet(page, newOrderId(), "0");
  await getField(page, "Note").fill("Free replacement");
  await confirmSheet(page, "Save order");

  await expect(getOrderRows(page)).toHaveText([/₹1,949.50/, /₹0.00/]);
});

test("a cancelled order is struck through, and the request can be ordered again", async ({ company, openAs }) => {
  const request = await company.requestIn("shipped");
  const page = await openAs(company.buyer, getRecordPath(request));

  await selectOrderAction(page, "Order cancelled");
  await page.getByRole("checkbox", { name: "Out of stock" }).click();
  await confirmSheet(page, "Mark order as cancelled");

  const orderId = getOrdersCard(page).getByText(request.order.marketplaceOrderId);
  await expect(orderId).toHaveCSS("text-decoration-line", "line-through");
  await expect(getButton(page, "Record order")).toBeVisible();
});

test("another buyer takes over a closed request, and gets its order's menu", async ({ company, openAs }) => {
  const page = await openAs(company.otherBuyer, getRecordPath(await company.requestIn("closed")));

  await tapButton(page, "More");
  await tapButton(page, "Take over");
  await getField(page, "Note").fill("Imran has left");
  await confirmSheet(page, "Take over");

  await expect(getButton(page, /^More for order/)).toBeVisible();
});

test("the proof of delivery names the HOD who confirmed for a deactivated requester", async ({ company, openAs }) => {
  const request = await company.requestIn("delivered");
  await company.change("users", company.requester, { active: false });
  const page = await openAs(company.hod, getRecordPath(request));

  await tapButton(page, "Confirm delivery");
  await confirmSheet(page, "Confirm delivery");

  await expect(page.getByRole("region", { name: "Proof of delivery" })).toContainText(
    `Confirmed by${company.hod.displayName}`,
  );
});
