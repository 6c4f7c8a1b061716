import { DAY_MS } from "../../../domain/days";
import { connect } from "../../support/backend";
import { expect, test } from "../support/fixtures";
import { getRecordRows, getScreen } from "../support/ui";

// A buyer's lists cover the whole project, so each test needs exclusive access to it.
test.beforeEach(() => connect().wipe());

test("an approval reaches Ready to order without a refresh", async ({ company, openAs }) => {
  const page = await openAs(company.buyer, "/list/ready-to-order");
  await expect(getScreen(page)).toContainText("Nothing here yet");

  await company.requestIn("hod_approved");

  await expect(getRecordRows(page)).toHaveCount(1);
});

test("a request that another buyer takes leaves Ready to order without a refresh", async ({ company, openAs }) => {
  const request = await company.requestIn("hod_approved");
  const page = await openAs(company.buyer, "/list/ready-to-order");
  await expect(getRecordRows(page)).toHaveCount(1);

  await company.act("assignBuyer", company.otherBuyer, request);

  await expect(getScreen(page)).toContainText("Nothing here yet");
});

test("Open orders marks only the buyer's own", async ({ company, openAs }) => {
  const ownRequest = await company.requestIn("placed");
  await company.act("assignBuyer", company.otherBuyer, await company.requestIn("hod_approved"));

  const page = await openAs(company.buyer, "/list/open-orders");

  await expect(getRecordRows(page).filter({ hasText: "Assigned to you" })).toHaveText([new RegExp(ownRequest.number)]);
});

test("Open orders shows what was paid, the order ID and the due date", async ({ company, openAs }) => {
  const order = { marketplaceOrderId: "OD-12345", actualAmountPaise: 180_000, expectedDeliveryDate: "2099-03-12" };
  await company.requestIn("placed", { order });

  const page = await openAs(company.buyer, "/list/open-orders");

  await expect(getRecordRows(page)).toHaveText([/Paid ₹1,800.00OD-12345.*Due 12 Mar 2099/]);
});

test("Late on Home opens the late orders that it counts", async ({ company, openAs }) => {
  await company.requestIn("placed");
  const lateRequest = await company.requestIn("placed", { now: Date.now() - 7 * DAY_MS });
  const page = await openAs(company.buyer);

  await page.getByRole("checkbox", { name: "Late 1" }).click();

  await expect(getRecordRows(page)).toHaveText([new RegExp(`days late${lateRequest.number}`)]);
});

test("a filter of Open orders replaces the list in place", async ({ company, openAs }) => {
  await company.act("assignBuyer", company.otherBuyer, await company.requestIn("hod_approved"));
  const page = await openAs(company.buyer, "/list/open-orders");

  await page.getByRole("checkbox", { name: "Mine 0" }).click();

  await expect(getScreen(page)).toContainText("Nothing here yet");
});
