import { expect, test } from "./support/fixtures";
import { exportCsv, fillFields, getRecordRows, getScreen, getSheet, selectOption, tapButton } from "./support/ui";

test("each report exports its figures as CSV", async ({ company, openAs }) => {
  await company.requestIn("closed");
  const flagged = await company.requestIn("placed", { order: { actualAmountPaise: 300_000 }, note: "Price rose" });
  const page = await openAs(company.hod, "/reports");
  const spend = { Orders: "2", "Spend (INR)": "4949.50" };

  const expectedRowsByReport = {
    "spend by department": [{ Department: company.department.name, ...spend }],
    "spend by cost centre": [{ "Cost centre": `${company.costCentre.code} Tools`, ...spend }],
    "spend by month": [spend],
    "requests by status": [
      { Status: "Placed", Requests: "1" },
      { Status: "Closed", Requests: "1" },
    ],
    "days to approval": [{ "Requests approved": "2", "Average days from submission to approval": "0" }],
    "flagged requests": [{ Request: flagged.number, "Estimate (INR)": "1949.50", "Paid (INR)": "3000.00" }],
  };

  for (const [reportName, expectedRows] of Object.entries(expectedRowsByReport)) {
    expect(await exportCsv(page, reportName)).toMatchObject(expectedRows);
  }
  expect(await exportCsv(page, "audit trail")).toContainEqual(
    expect.objectContaining({ Subject: flagged.number, Remarks: "Price rose" }),
  );
});

test("a custom range counts only its own orders", async ({ company, openAs }) => {
  await company.requestIn("placed", {
    now: Date.parse("2025-03-05T23:59:59+05:30"),
    order: { actualAmountPaise: 100_000 },
  });
  await company.requestIn("placed", { now: Date.parse("2025-03-06T00:00:00+05:30") });
  const page = await openAs(company.hod, "/reports");

  await page.getByRole("radio", { name: "Other dates" }).click();
  await fillFields(page, { From: "2025-03-05", To: "2025-03-05" });

  await expect(page.getByRole("region", { name: "Total spend" })).toContainText("₹1,000.00");
});

test("an HOD can filter only by the departments that they head", async ({ company, openAs }) => {
  const page = await openAs(company.hod, "/reports");

  await tapButton(page, "Department: All my departments");

  await expect(getSheet(page).getByRole("radio")).toHaveText([/All my departments/, company.department.name]);
});

test("exports agree with each other and with the screen after a correction", async ({ company, openAs }) => {
  const request = await company.requestIn("placed");
  const page = await openAs(company.hod, "/reports");
  const totalSpend = page.getByRole("region", { name: "Total spend" });
  await expect(totalSpend).toContainText("₹1,949.50");
  const order = { ...request.orders[0], actualAmountPaise: 61_250 };
  await company.act("recordOrder", company.buyer, request, { order, note: "Mistyped amount" });

  expect(await exportCsv(page, "spend by department")).toMatchObject([{ "Spend (INR)": "612.50" }]);
  expect(await exportCsv(page, "order register")).toMatchObject([{ "Paid (INR)": "612.50" }]);
  await expect(totalSpend).toContainText("₹612.50");
});

test("Reports says when it was loaded", async ({ company, openAs }) => {
  const page = await openAs(company.hod, "/reports");

  await expect(getScreen(page).getByText(/^Loaded \d+ \w+, \d\d:\d\d$/)).toBeVisible();
});

test("a file's name has the department that it is filtered to", async ({ company, openAs }) => {
  const page = await openAs(company.hod, "/reports");
  await selectOption(page, "Department", company.department.name);

  const [download] = await Promise.all([
    page.waitForEvent("download"),
    tapButton(page, "Export order register as CSV"),
  ]);

  expect(download.suggestedFilename()).toContain(`order-register_engineering-${company.tag.toLowerCase()}_20`);
});

test("a count in Reports opens its requests", async ({ company, openAs }) => {
  const rejected = await company.requestIn("rejected");
  await company.requestIn("submitted");
  const page = await openAs(company.hod, "/reports");

  await tapButton(page, "Rejected: 1");

  await expect(getRecordRows(page)).toHaveText([new RegExp(rejected.number)]);
});
