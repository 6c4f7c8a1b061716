import { expect, test } from "./support/fixtures";
import { getRecordPath, getRecordRows, getScreen } from "./support/ui";

test("an NFA lists its requests and sums those that count", async ({ company, openAs }) => {
  const nfa = await company.nfaIn("approved");
  for (const status of ["submitted", "placed", "rejected"] as const) {
    await company.requestIn(status, { fields: { nfaId: nfa.id } });
  }

  const page = await openAs(company.requester, getRecordPath(nfa));

  await expect(getRecordRows(page)).toHaveCount(3);
  await expect(getScreen(page)).toContainText("Requested in all₹3,899.00");
});

test("a line's link opens the item", async ({ company, openAs }) => {
  const page = await openAs(company.hod, getRecordPath(await company.requestIn("submitted")));
  await page.context().route("https://shop.example.com/**", (route) => route.fulfill({ body: "Item" }));
  const openedPage = page.context().waitForEvent("page");

  await page.getByRole("link", { name: "Open the item on shop.example.com" }).click();

  await expect(await openedPage).toHaveURL("https://shop.example.com/d/aB3");
});

test("the requester sees until when their approver is away", async ({ company, openAs }) => {
  const nfa = await company.nfaIn("submitted");
  await company.setAway(company.hod, "2099-03-12");

  const page = await openAs(company.requester, getRecordPath(nfa));

  await expect(getScreen(page)).toContainText(`${company.hod.displayName} is away through 12 Mar 2099`);
});

test("the approver is told when the requester is from another department", async ({ company, openAs }) => {
  const outsider = await company.addPerson("Omar", ["requester"], company.parentDepartment.id);

  const page = await openAs(company.hod, getRecordPath(await company.nfaIn("submitted", { by: outsider })));

  await expect(getScreen(page)).toContainText(`${outsider.displayName} is not in ${company.department.name}`);
});

test("a waiting record says when its department has lost its approver", async ({ company, openAs }) => {
  const nfa = await company.nfaIn("submitted");
  await company.change("users", company.hod, { active: false });

  const page = await openAs(company.requester, getRecordPath(nfa));

  await expect(getScreen(page)).toContainText(`${company.department.name} now has no approver for this`);
});
