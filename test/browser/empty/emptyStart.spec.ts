import type { Page } from "@playwright/test";
import { addFirstAdmin } from "../../../dev/sample";
import { firstAdmin, SAMPLE_PASSWORD } from "../../../dev/sample/logins";
import { connect, PASSWORD } from "../../support/backend";
import { expect, test } from "../support/fixtures";
import { fillLine, fillNfaForm, fillOrderSheet, NFA_TITLE } from "../support/forms";
import { setPasswordFromMail } from "../support/mail";
import {
  confirmSheet,
  exportCsv,
  fillFields,
  getButton,
  getRecordHeading,
  getRecordRows,
  getScreen,
  getSheet,
  getTimelineEvents,
  openTab,
  selectOption,
  submitSignIn,
  tapButton,
} from "../support/ui";

const requester = { name: "Asha Rao", email: "asha@example.com" };
const hod = { name: "Meera Iyer", email: "meera@example.com" };
const buyer = { name: "Imran Shaikh", email: "imran@example.com" };

async function addUser(page: Page, { name, email }: typeof requester, extraRole?: string) {
  await tapButton(page, "Add user");
  await fillFields(page, { "Work e-mail": email, Name: name });
  if (extraRole) await page.getByRole("checkbox", { name: extraRole }).click();
  await selectOption(page, "Department", "Engineering");
  await confirmSheet(page, "Save");
  await setPasswordFromMail(email, PASSWORD);
}

/** Follows the admin's checklist from the state that `npm run dev -- --empty` starts in. */
async function setUpCompany(page: Page) {
  await submitSignIn(page, firstAdmin.email, SAMPLE_PASSWORD);
  await tapButton(page, /^Admin People/);

  await tapButton(page, "Add a department");
  await tapButton(page, "Add department");
  await fillFields(page, { Name: "Engineering" });
  await confirmSheet(page, "Save");
  await tapButton(page, "Back");

  await tapButton(page, "Add a requester");
  await addUser(page, requester);
  await addUser(page, hod);
  await addUser(page, buyer, "Buyer");
  await tapButton(page, "Back");

  await tapButton(page, "Name a head of department");
  await tapButton(page, /^Engineering/);
  await tapButton(page, new RegExp(hod.name));
  await confirmSheet(page, "Save");
  await tapButton(page, "Back");

  await tapButton(page, "Add a cost centre");
  await tapButton(page, "Add cost centre");
  await fillFields(page, { Code: "ENG-01", Name: "Tools" });
  await selectOption(page, "Department", "Engineering");
  await confirmSheet(page, "Save");
  await tapButton(page, "Back");

  await tapButton(page, "Add a delivery location");
  await tapButton(page, "Add delivery location");
  await fillFields(page, { Label: "Pune office", Address: "14 Baner Road, Pune 411045" });
  await confirmSheet(page, "Save");
  await tapButton(page, "Back");
  await expect(page.getByRole("heading", { name: "Set up Mohar" })).toBeHidden();
  await tapButton(page, "Back");
}

test.beforeEach(async () => {
  await connect().wipe();
  await addFirstAdmin();
});

test("check 1: empty start", async ({ openApp, openAs }) => {
  await setUpCompany(await openApp());

  const page = await openAs(requester, "/nfa/new");

  await expect(getButton(page, "Department: Engineering")).toBeVisible();
  await expect(getScreen(page)).toContainText("Pune office");
  await expect(getScreen(page)).toContainText(`Goes to ${hod.name}`);
  await tapButton(page, "Cost centre: ENG-01 Tools");
  await expect(getSheet(page).getByRole("radio")).toHaveAccessibleName("ENG-01 Tools");
});

test("from an empty start to a closed order in an exported register", async ({ openApp, openAs }) => {
  test.slow();
  const adminPage = await openApp();
  await test.step("the admin sets the company up", () => setUpCompany(adminPage));
  const requesterPage = await openAs(requester);
  const hodPage = await openAs(hod);

  async function approveFromHome(recordNumber: RegExp) {
    await tapButton(hodPage, recordNumber);
    await tapButton(hodPage, "Approve");
    await confirmSheet(hodPage, "Approve");
    await tapButton(hodPage, "Go to Home");
  }

  await test.step("the requester gets an NFA approved", async () => {
    await tapButton(requesterPage, "Raise an NFA or request");
    await tapButton(requesterPage, /^New NFA/);
    await fillNfaForm(requesterPage, "ENG-01");
    await tapButton(requesterPage, "Submit");
    await expect(getTimelineEvents(requesterPage)).toHaveCount(1);
    await approveFromHome(/NFA-\d{4}-00001/);
    await expect(getRecordHeading(requesterPage)).toContainText("Approved");
    await tapButton(requesterPage, "Back");
  });

  await test.step("the requester gets a request approved", async () => {
    await tapButton(requesterPage, /Create its purchase request/);
    await fillLine(requesterPage, 1, ["USB-C cable", "3", "250"]);
    await selectOption(requesterPage, "Delivery location", "Pune office");
    await tapButton(requesterPage, "Submit");
    await expect(getTimelineEvents(requesterPage)).toHaveCount(1);
    await approveFromHome(/PR-\d{4}-00001/);
    await expect(getRecordHeading(requesterPage)).toContainText("Approved");
    await tapButton(requesterPage, "Back");
  });

  const buyerPage = await openAs(buyer);

  async function updateStatus(status: string) {
    await tapButton(buyerPage, "Update status");
    await confirmSheet(buyerPage, `Mark as ${status.toLowerCase()}`);
    await expect(getRecordHeading(buyerPage)).toContainText(status);
  }

  await test.step("the buyer orders and tracks it", async () => {
    await tapButton(buyerPage, "Ready to order: 1");
    await getRecordRows(buyerPage).click();
    await expect(getTimelineEvents(buyerPage)).toHaveCount(2);
    await tapButton(buyerPage, "Assign to me");
    await tapButton(buyerPage, "Record order");
    await fillOrderSheet(buyerPage, "Order # 171–7654321–7654321", "740");
    await confirmSheet(buyerPage, "Save order");
    for (const status of ["Shipped", "Out for delivery", "Delivered"]) await updateStatus(status);
  });

  await test.step("the requester confirms delivery and the buyer closes it", async () => {
    await tapButton(requesterPage, /Confirm that you have it/);
    await tapButton(requesterPage, "Confirm delivery");
    await confirmSheet(requesterPage, "Confirm delivery");
    await updateStatus("Closed");
  });

  await openTab(adminPage, "Reports");
  expect(await exportCsv(adminPage, "order register")).toMatchObject([
    {
      Title: NFA_TITLE,
      Status: "Closed",
      Requester: requester.name,
      Approver: hod.name,
      Buyer: buyer.name,
      "Marketplace order ID": "171-7654321-7654321",
      "Estimate (INR)": "750.00",
      "Paid (INR)": "740.00",
    },
  ]);
});
