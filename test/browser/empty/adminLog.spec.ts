import { expect, test } from "../support/fixtures";

test("a long address stays within its row in the Admin log", async ({ company, openAs }) => {
  const email = `${"venkatanarasimharajuvaripeta".repeat(2)}@${company.tag.toLowerCase()}.example.com`;
  await company.change("users", company.buyer, { email });

  const page = await openAs(company.finance, "/admin-log", { viewport: { width: 360, height: 640 } });

  const row = page.getByTestId("admin-event").filter({ hasText: email });
  expect(await row.evaluate((element) => element.scrollWidth - element.clientWidth)).toBe(0);
});
