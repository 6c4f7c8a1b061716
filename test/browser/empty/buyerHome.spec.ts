import { connect } from "../../support/backend";
import { expect, test } from "../support/fixtures";
import { getButton, getRecordRows } from "../support/ui";

// A buyer's cards count the whole project, so each test needs exclusive access to it.
test.beforeEach(() => connect().wipe());

test("an approval reaches Ready to order without a refresh", async ({ company, openAs }) => {
  const page = await openAs(company.buyer);
  await expect(getButton(page, "Ready to order: Nothing here yet")).toBeVisible();

  await company.requestIn("hod_approved");

  await expect(getButton(page, "Ready to order: 1")).toBeVisible();
});

test("a request that another buyer takes leaves Ready to order without a refresh", async ({ company, openAs }) => {
  const request = await company.requestIn("hod_approved");
  const page = await openAs(company.buyer);
  await expect(getButton(page, "Ready to order: 1")).toBeVisible();

  await company.act("assignBuyer", company.otherBuyer, request);

  await expect(getButton(page, "Ready to order: Nothing here yet")).toBeVisible();
});

test("Open orders marks only the buyer's own", async ({ company, openAs }) => {
  const ownRequest = await company.requestIn("placed");
  await company.act("assignBuyer", company.otherBuyer, await company.requestIn("hod_approved"));

  const page = await openAs(company.buyer, "/list/open-orders");

  await expect(getRecordRows(page).filter({ hasText: "Assigned to you" })).toHaveText([new RegExp(ownRequest.number)]);
});
