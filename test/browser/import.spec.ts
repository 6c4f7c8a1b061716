import type { Page } from "@playwright/test";
import type { Company } from "../support/company";
import { times } from "../support/races";
import { expect, test } from "./support/fixtures";
import { countPasswordMails } from "./support/mail";
import { dropResponse, interceptNextCall } from "./support/network";
import { getButton, getScreen, tapButton } from "./support/ui";

const createEmails = ({ tag }: Company, count: number) =>
  times(count, (index) => `joiner${index}.${tag.toLowerCase()}@example.com`);

const createPeopleCsv = ({ department }: Company, emails: string[]) =>
  ["Employee Name;Email ID;Dept", ...emails.map((email) => `Asha Rao;${email};${department.name}`)].join("\r\n");

async function chooseFile(page: Page, content: string | Buffer) {
  const chooser = page.waitForEvent("filechooser");
  await tapButton(page, "Choose CSV file");
  await (await chooser).setFiles({ name: "staff.csv", mimeType: "text/csv", buffer: Buffer.from(content) });
}

/** The number of audit events of each stored user among `emails`. */
async function listEventCounts({ backend }: Company, emails: string[]) {
  const { docs } = await backend.db.collection("users").where("email", "in", emails).get();
  return Promise.all(docs.map(async (user) => (await backend.timeline(user)).length));
}

test("the preview classifies each row and points out a grant, before anything is saved", async ({
  company,
  openAs,
}) => {
  const emails = createEmails(company, 1);
  const { buyer, finance } = company;
  const page = await openAs(company.admin, "/admin/users");
  await tapButton(page, "Import");

  await chooseFile(
    page,
    `Name,Email,Roles\nImran,${buyer.email}\n,${finance.email}\nAsha,${emails[0]},Admin\nRavi,ravi@`,
  );

  await expect(page.getByTestId("import-row")).toHaveText([
    /Faulty.*Row 5.*Enter an e-mail like/,
    /New.*Grants Admin/,
    /Changed.*Name: Imran \(was/,
    /Unchanged/,
  ]);
  expect(await listEventCounts(company, emails)).toEqual([]);
});

test("password links are sent only in a separate step", async ({ company, openAs }) => {
  const [email] = createEmails(company, 1);
  const page = await openAs(company.admin, "/admin/import/people");
  await chooseFile(page, createPeopleCsv(company, [email]));
  await tapButton(page, "Import 1 row");
  await expect(getScreen(page)).toContainText("Finished: 1 of 1");
  expect(await countPasswordMails(email)).toBe(0);

  await tapButton(page, "Send 1 link");

  await expect.poll(() => countPasswordMails(email)).toBe(1);
});

test("a stopped import is repeated without doubling anyone", async ({ company, openAs }) => {
  const emails = createEmails(company, 5);
  const page = await openAs(company.admin, "/admin/import/people");
  let releaseCalls: () => void;
  const release = new Promise<void>((resolve) => (releaseCalls = resolve));
  await page.route("**/setUpUser", (route) => release.then(() => route.continue()));
  await chooseFile(page, createPeopleCsv(company, emails));
  await tapButton(page, "Import 5 rows");
  await tapButton(page, "Stop");
  releaseCalls();
  await expect(getScreen(page)).toContainText("Stopped: 3 of 5");

  await tapButton(page, "Start over");
  await chooseFile(page, createPeopleCsv(company, emails));
  await tapButton(page, "Import 2 rows");

  await expect(getScreen(page)).toContainText("Finished: 2 of 2");
  expect(await listEventCounts(company, emails)).toEqual([1, 1, 1, 1, 1]);
});

test("an import continues after a lost response without doubling anyone", async ({ company, openAs }) => {
  const emails = createEmails(company, 1);
  const page = await openAs(company.admin, "/admin/import/people");
  await chooseFile(page, createPeopleCsv(company, emails));
  await interceptNextCall(page, "setUpUser", dropResponse);
  await tapButton(page, "Import 1 row");
  await expect(getScreen(page)).toContainText("Could not confirm that this was saved");

  await tapButton(page, "Continue");

  await expect(getScreen(page)).toContainText("1 added");
  expect(await listEventCounts(company, emails)).toEqual([1]);
});

test("a pasted cost centre is imported and then found by its code", async ({ company, openAs }) => {
  const code = `0042${company.tag}`;
  const page = await openAs(company.admin, "/admin/cost-centres", {
    permissions: ["clipboard-read", "clipboard-write"],
  });
  await tapButton(page, "Import");
  const cells = `Code\tName\tDepartment\n${code}\tLab\t${company.department.name}`;
  await page.evaluate((text) => navigator.clipboard.writeText(text), cells);

  await tapButton(page, "Paste cells");
  await tapButton(page, "Import 1 row");
  await tapButton(page, "Done");
  await page.getByRole("searchbox").fill(code);

  await expect(getButton(page, / Engineering /)).toHaveText([new RegExp(`^${code} Lab`)]);
});
