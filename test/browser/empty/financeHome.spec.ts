import type { Page } from "@playwright/test";
import { getDay, getDayStart, getMonthStart } from "../../../domain/days";
import { connect } from "../../support/backend";
import type { Company } from "../../support/company";
import { getRefundInput } from "../../support/records";
import { expect, test } from "../support/fixtures";
import { getButton, getRecordHeading, getRecordRows, getScreen, tapButton } from "../support/ui";

// Finance's figures cover the whole project, so each test needs exclusive access to it.
test.beforeEach(() => connect().wipe());

const getSpendHeadline = (page: Page) => getButton(page, /^Spend in /);

/** ₹1,949.50 is ordered at the end of last month, and ₹100.00 of it is refunded today. */
async function refundLastMonthsOrder({ requestIn, act, buyer }: Company) {
  const today = getDay(Date.now());
  const request = await requestIn("delivered", { now: getDayStart(getMonthStart(today)) - 1 });
  await act("recordRefund", buyer, request, getRefundInput(request, { refundDate: today }));
}

test("a department's amount opens the orders and refunds that add up to it", async ({ company, openAs }) => {
  await refundLastMonthsOrder(company);
  await company.requestIn("placed", { order: { actualAmountPaise: 50_000 } });
  const page = await openAs(company.finance);

  await tapButton(page, `${company.department.name}: ₹400.00`);

  const rows = getScreen(page).getByTestId("spend-row");
  await expect(getScreen(page).getByTestId("spend-total")).toContainText("₹400.00");
  await expect(rows).toHaveCount(2);
  await expect(rows.filter({ hasText: "Refund" })).toContainText("-₹100.00");
  await rows.filter({ hasText: "₹500.00" }).click();
  await expect(getRecordHeading(page)).toContainText("₹500.00");
});

test("tapping a month's bar shows that month's spend", async ({ company, openAs }) => {
  await refundLastMonthsOrder(company);
  const page = await openAs(company.finance);
  await expect(getSpendHeadline(page)).toContainText("-₹100.00");

  const bars = page.getByTestId(/^bar-chart-bar/);
  await bars.last().waitFor({ state: "attached" });
  // The chart takes taps on a layer above its bars.
  await bars.nth((await bars.count()) - 2).click({ force: true });

  await expect(getSpendHeadline(page)).toContainText("₹1,949.50");
});

test("Home's figures follow a purchase without a refresh", async ({ company, openAs }) => {
  const { act, buyer, requestIn, orderFields } = company;
  const request = await requestIn("with_buyer");
  const page = await openAs(company.finance);
  await expect(getButton(page, "Approved, not yet ordered: ₹1,949.50")).toBeVisible();
  await expect(getSpendHeadline(page)).toContainText("₹0.00");

  const placed = await act("recordOrder", buyer, request, { order: orderFields({ actualAmountPaise: 190_000 }) });
  await act("updateStatus", buyer, placed, { status: "delivered", note: "Collected by hand" });

  await expect(getSpendHeadline(page)).toContainText("₹1,900.00");
  await expect(getButton(page, "Approved, not yet ordered: ₹0.00")).toBeVisible();
  await tapButton(page, "Delivered without an invoice: 1");
  await expect(getRecordRows(page)).toHaveText([new RegExp(request.number)]);
});
