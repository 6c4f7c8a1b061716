import { expect, test } from "./support/fixtures";
import { fillNfaForm } from "./support/forms";
import { getButton, getRecordHeading, tapButton } from "./support/ui";

test("the last cost centre is not preselected once it is inactive", async ({ company, openAs }) => {
  const page = await openAs(company.requester, "/nfa/new");
  await fillNfaForm(page, company.costCentre.code);
  await tapButton(page, "Submit");
  await expect(getRecordHeading(page)).toBeVisible();
  await company.change("costCentres", company.costCentre, { active: false });

  await page.goto("/nfa/new");

  await expect(getButton(page, "Cost centre: Choose")).toBeVisible();
});

test("the requester's department is not preselected once it is inactive", async ({ company, openAs }) => {
  await company.change("departments", company.department, { active: false });

  const page = await openAs(company.requester, "/nfa/new");

  await expect(getButton(page, "Department: Choose")).toBeVisible();
  await expect(getButton(page, "Discard")).toBeHidden();
});

test("a copy does not keep its original's inactive location", async ({ company, openAs }) => {
  const { id, nfaId } = await company.requestIn("rejected");
  await company.change("deliveryLocations", company.location, { active: false });

  const page = await openAs(company.requester, `/request/new?nfa=${nfaId}&copy=${id}`);

  await expect(getButton(page, "Delivery location: Choose")).toBeVisible();
});
