import type { Page } from "@playwright/test";
import type { Company } from "../support/company";
import { createLine } from "../support/records";
import { expect, test } from "./support/fixtures";
import { holdQueries } from "./support/network";
import {
  confirmSheet,
  getButton,
  getRecordHeading,
  getRecordPath,
  getRecordRows,
  getScreen,
  getSheet,
  tapButton,
} from "./support/ui";

const SMALL_PHONE = { viewport: { width: 360, height: 640 } };

const getFacts = (page: Page) => getScreen(page).getByTestId("decision-fact");

const createSsdRequest = (company: Company, status: "submitted" | "hod_approved", rupees: number) =>
  company.requestIn(status, { fields: { lines: [createLine("Samsung T7 1 TB", 1, rupees * 100)] } });

test("at 360×640 the first fact shows unscrolled, and opens its source", async ({ company, openAs }) => {
  const earlierRequest = await createSsdRequest(company, "hod_approved", 7900);
  const request = await createSsdRequest(company, "submitted", 12_400);
  const page = await openAs(company.hod, getRecordPath(request), SMALL_PHONE);
  const fact = getFacts(page).filter({ hasText: "Possibly asked for already" });
  for (const element of [getRecordHeading(page), fact, getButton(page, "Approve")])
    await expect(element).toBeInViewport({ ratio: 1 });

  await fact.click();

  await expect(page.getByRole("heading", { name: earlierRequest.number })).toBeVisible();
});

test("facts that arrive late move nothing", async ({ company, openAs }) => {
  await createSsdRequest(company, "hod_approved", 7900);
  await createSsdRequest(company, "submitted", 12_400);
  const page = await openAs(company.hod, "/list/pending", SMALL_PHONE);
  await expect(getRecordRows(page)).toHaveCount(1);
  const releaseQueries = await holdQueries(page, "itemKeys");
  await getRecordRows(page).click();
  await expect(getFacts(page)).toContainText("Checking earlier requests");
  const getBoxes = () =>
    Promise.all([page.getByTestId("record-line"), getButton(page, "Approve")].map((element) => element.boundingBox()));
  const boxesBefore = await getBoxes();

  releaseQueries();

  await expect(getFacts(page)).toContainText("Possibly asked for already");
  await expect(page.getByTestId("department-month")).toContainText("Approved, not yet ordered₹7,900.00");
  expect(await getBoxes()).toEqual(boxesBefore);
});

test("the next record's facts include the approval that was just made", async ({ company, openAs }) => {
  const firstRequest = await createSsdRequest(company, "submitted", 7900);
  await createSsdRequest(company, "submitted", 7900);
  const page = await openAs(company.hod, `/queue?kind=pr&id=${firstRequest.id}`);
  await expect(getFacts(page)).toContainText("also waiting for approval");

  await tapButton(page, "Approve");
  await confirmSheet(page, "Approve");

  await expect(getFacts(page)).toContainText(`is on ${firstRequest.number}, approved`);
});

test("offline, the screen says that earlier requests could not be checked", async ({ company, openAs }) => {
  await company.nfaIn("submitted", { fields: { lines: [createLine("Mouse", 1, 90_000)] } });
  const page = await openAs(company.hod, "/list/pending");
  await expect(getRecordRows(page)).toHaveCount(1);
  await page.context().setOffline(true);

  await getRecordRows(page).click();

  await expect(getFacts(page)).toContainText("Could not check earlier requests");
});

test("a backup approver gets no figures of the department, and is told so", async ({ company, openAs }) => {
  await createSsdRequest(company, "hod_approved", 7900);
  await company.setAway(company.hod, "2099-01-01");

  const page = await openAs(company.parentHod, getRecordPath(await createSsdRequest(company, "submitted", 12_400)));

  await expect(getFacts(page)).toHaveText([/Earlier requests not checked/]);
  await expect(page.getByTestId("department-month")).toHaveCount(0);
});

test("the Approve sheet of an NFA shows its items and expected cost", async ({ company, openAs }) => {
  const lines = [createLine("Gel pens", 10, 1250), createLine("Stapler", 2, 18_000)];
  const page = await openAs(company.hod, getRecordPath(await company.nfaIn("submitted", { fields: { lines } })));

  await tapButton(page, "Approve");

  await expect(getSheet(page)).toContainText(/₹485\.00.*Gel pens.*Stapler/);
});

test("Decided by me lists the latest decision first", async ({ company, openAs }) => {
  const olderNfa = await company.nfaIn("submitted");
  const newerNfa = await company.nfaIn("rejected");
  await company.nfaIn("submitted");
  await company.act("decideNfa", company.hod, olderNfa, { decision: "approve" });
  const page = await openAs(company.hod);

  await tapButton(page, /^Decided by me/);

  await expect(getRecordRows(page)).toHaveText([olderNfa, newerNfa].map(({ number }) => new RegExp(number)));
});
