import type { Page } from "@playwright/test";
import { newId } from "../support/backend";
import { newOrderId } from "../support/records";
import { expect, test } from "./support/fixtures";
import { confirmSheet, getRecordHeading, getRecordPath, tapButton } from "./support/ui";

// Phones hold unsent forms in this format indefinitely. If a test here fails, fix the code and keep the data.

const writeStorage = (page: Page, key: string, value: object) =>
  page.evaluate((entry) => localStorage.setItem(entry.key, JSON.stringify(entry.value)), { key, value });

async function submitStoredForm(page: Page, userId: string, path: string, values: object) {
  const form = {
    format: 1,
    path,
    title: "Stored",
    id: newId(),
    version: 0,
    opId: newId(),
    savedAt: 1799400000000,
    values,
  };
  await writeStorage(page, `mohar/form/${userId}/${path}`, form);
  await page.reload();

  await tapButton(page, /Unsent, on this phone/);
  await tapButton(page, "Submit");
  await expect(getRecordHeading(page)).toContainText("Submitted");
  return form.id;
}

test("an NFA form stored in format 1 is submitted whole", async ({ company, openAs }) => {
  const values = {
    title: "Label printer",
    justification: "Dispatch writes labels by hand.",
    requirementDetails: "One thermal printer",
    budgetRef: "OPEX/26-27/9",
    departmentId: company.department.id,
    costCentreId: company.costCentre.id,
  };

  const id = await submitStoredForm(await openAs(company.requester), company.requester.id, "/nfa/new", values);

  expect(await company.backend.read("nfas", id)).toMatchObject(values);
});

test("a request form stored in format 1 is submitted whole", async ({ company, openAs }) => {
  const nfaId = (await company.nfaIn("approved")).id;
  const line = { id: "line-1", description: "Printer", itemUrl: "https://shop.example.com/p" };
  const values = {
    nfaId,
    deliveryLocationId: company.location.id,
    lines: [{ ...line, quantity: "2", unitEstimatePaise: "1,199.50" }],
  };
  const page = await openAs(company.requester);

  const id = await submitStoredForm(page, company.requester.id, `/request/new?nfa=${nfaId}`, values);

  const request = await company.backend.read("purchaseRequests", id);
  expect(request.lines).toEqual([{ ...line, quantity: 2, unitEstimatePaise: 119_950 }]);
});

test("an order sheet stored in format 1 is saved whole", async ({ company, openAs }) => {
  const request = await company.requestIn("with_buyer", { now: Date.parse("2025-01-05T06:00:00Z") });
  const order = {
    marketplaceOrderId: newOrderId(),
    orderDate: "2025-01-05",
    sellerName: "Malabar Traders",
    expectedDeliveryDate: "2025-01-09",
    invoiceRef: "INV/26-27/0042",
  };
  const draft = {
    format: 1,
    opId: newId(),
    editedFields: { ...order, actualAmountPaise: "2,500.00", note: "The price rose" },
  };
  const page = await openAs(company.buyer, getRecordPath(request));
  await writeStorage(page, `mohar/sheet/${company.buyer.id}/${request.id}/record_order`, draft);
  await page.reload();

  await tapButton(page, "Record order");
  await confirmSheet(page, "Save order");

  expect((await company.reload(request)).order).toMatchObject({ ...order, actualAmountPaise: 250_000 });
});

test("text stored in format 1 for Ask to send back becomes the remarks of Withdraw", async ({ company, openAs }) => {
  const nfa = await company.nfaIn("submitted");
  const draft = { format: 1, opId: newId(), editedFields: { note: "Please send this back. The budget is wrong." } };
  const page = await openAs(company.requester, getRecordPath(nfa));
  await writeStorage(page, `mohar/sheet/${company.requester.id}/${nfa.id}/ready_made_comment`, draft);
  await page.reload();

  await tapButton(page, /^More/);
  await tapButton(page, "Withdraw");
  await confirmSheet(page, "Withdraw");

  expect((await company.backend.timeline(nfa)).at(-1).remarks).toBe(draft.editedFields.note);
});

const writeAttempt = (page: Page, userId: string, key: string, input: object) =>
  writeStorage(page, `mohar/attempt/${userId}/${key}`, { format: 2, key, input, editedAt: 1799466313218, calls: [] });

test("an NFA form stored in format 2 is submitted whole", async ({ company, openAs }) => {
  const id = newId();
  const path = `/nfa/new?unsent=${id}`;
  const line = { id: "line-1", description: "Thermal printer" };
  const values = {
    title: "Label printer",
    lines: [{ ...line, itemUrl: "", quantity: "2", unitEstimatePaise: "1199.50" }],
    justification: "Dispatch writes labels by hand.",
    requirementDetails: "",
    budgetRef: "OPEX/26-27/9",
    departmentId: company.department.id,
    costCentreId: company.costCentre.id,
  };
  const input = { title: "Label printer", values, kind: "nfa", originPath: "/nfa/new", path, id, version: 0 };
  const page = await openAs(company.requester);
  await writeAttempt(page, company.requester.id, `form${path}`, input);
  await page.reload();

  await tapButton(page, /Unsent, on this phone/);
  await tapButton(page, "Submit");

  await expect(getRecordHeading(page)).toContainText("Submitted");
  const lines = [{ ...line, quantity: 2, unitEstimatePaise: 119_950 }];
  expect(await company.backend.read("nfas", id)).toMatchObject({ ...values, lines });
});

test("a sheet stored in format 2 is sent whole", async ({ company, openAs }) => {
  const nfa = await company.nfaIn("submitted");
  const input = { attemptId: newId(), initialValues: { note: "" }, values: { note: "Please get a second quote" } };
  const page = await openAs(company.hod, getRecordPath(nfa));
  await writeAttempt(page, company.hod.id, `sheet/${nfa.id}/send_back`, input);
  await page.reload();

  await tapButton(page, "Send back");
  await confirmSheet(page, "Send back");

  expect((await company.reload(nfa)).remarks).toBe("Please get a second quote");
});
