import { DAY_MS } from "../../domain/days";
import { createLine } from "../support/records";
import { expect, test } from "./support/fixtures";
import { getRecordRows, getSheet, tapButton } from "./support/ui";

test("two requests on one NFA differ by their items", async ({ company, openAs }) => {
  const { nfaId } = await company.requestIn("submitted");
  await company.requestIn("submitted", { fields: { nfaId, lines: [createLine("Gel pens", 10, 1250)] } });

  const page = await openAs(company.requester, "/requests");

  await expect(getRecordRows(page)).toHaveText([/₹125.00Gel pens/, /₹1,949.50USB keyboard and 1 more/]);
});

test("the approval queue shows the wait and does not repeat the status", async ({ company, openAs }) => {
  await company.nfaIn("submitted", { now: Date.now() - 4 * DAY_MS });

  const page = await openAs(company.hod, "/list/pending");

  await expect(getRecordRows(page)).toHaveText([/^(?!.*Submitted).*Waiting 4 days/]);
});

test("the filter says that other people's unsubmitted records are left out", async ({ company, openAs }) => {
  const page = await openAs(company.finance, "/nfas");

  await tapButton(page, "Filter");

  await expect(getSheet(page)).toContainText("“Any” leaves out what other people never submitted");
});

test("the requester sees that their order is late", async ({ company, openAs }) => {
  await company.requestIn("shipped", { now: Date.now() - 7 * DAY_MS });

  const page = await openAs(company.requester, "/requests");

  await expect(getRecordRows(page)).toHaveText([/\d days late/]);
});
