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
