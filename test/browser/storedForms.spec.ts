import type { Page } from "@playwright/test";
import { newId } from "../support/backend";
import { expect, test } from "./support/fixtures";
import { getRecordHeading, tapButton } from "./support/ui";

// Phones hold unsent forms in this format indefinitely. If a test here fails, fix the code and keep the data.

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
  const entry = { key: `mohar/form/${userId}/${path}`, value: JSON.stringify(form) };
  await page.evaluate(({ key, value }) => localStorage.setItem(key, value), entry);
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
