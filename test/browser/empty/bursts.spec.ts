// Buyers and finance see every company's records, so these tests need a back end that nothing else writes to.
import type { Page } from "@playwright/test";
import { connect } from "../../support/backend";
import { makeCompany, type Company } from "../../support/company";
import { times } from "../../support/races";
import { expect, test } from "../support/fixtures";
import { getButton, getRecordRows, getScreen, tapButton } from "../support/ui";

async function createOnlyCompany() {
  const backend = connect();
  await backend.wipe();
  return makeCompany(backend);
}

/** The screen's text, without the waiting times, which depend on when it was rendered. */
const readScreenText = async (page: Page) =>
  (await getScreen(page).innerText()).replace(/(under a|\d+) min(utes?)?|just now/g, "");

/** Creates a record in each of several statuses. Returns the function that changes them all at once. */
async function prepareBurst(company: Company) {
  const { act, requester, hod, buyer } = company;
  const statuses = ["draft", "submitted", "submitted", "submitted", "sent_back", "hod_approved", "delivered"] as const;
  const [draft, toApprove, toSendBack, toComment, sentBack, approved, delivered] = await Promise.all(
    statuses.map((status) => company.requestIn(status)),
  );
  const confirmed = await act("confirmDelivery", requester, delivered);

  return () =>
    Promise.all([
      act("cancelRequest", requester, draft),
      act("decideRequest", hod, toApprove, { decision: "approve" }),
      act("decideRequest", hod, toSendBack, { decision: "send_back", remarks: "Too many" }),
      act("addComment", requester, toComment, { text: "Needed by Friday" }),
      act("submitRequest", requester, sentBack),
      act("assignBuyer", buyer, approved),
      act("updateStatus", buyer, confirmed, { status: "closed" }),
      ...times(2, () => company.nfaIn("submitted")),
    ]);
}

const PATHS_BY_USER = {
  requester: ["/", "/nfas"],
  hod: ["/", "/list/pending"],
  otherBuyer: ["/", "/list/open-orders"],
  finance: ["/", "/list/all-open"],
  admin: ["/requests"],
};

for (const [userName, paths] of Object.entries(PATHS_BY_USER)) {
  test(`after simultaneous changes, the open screens of ${userName} equal a fresh read`, async ({ openAs }) => {
    const company = await createOnlyCompany();
    const runBurst = await prepareBurst(company);
    const openScreens = () => Promise.all(paths.map((path) => openAs(company[userName], path)));
    const pages = await openScreens();
    for (const page of pages) {
      await expect(getScreen(page)).toContainText(/\d/);
      await expect(page.getByRole("progressbar").or(getScreen(page).getByText("Loading…"))).toHaveCount(0);
    }

    await runBurst();

    for (const [index, freshPage] of (await openScreens()).entries()) {
      await expect(async () => {
        expect(await readScreenText(pages[index])).toBe(await readScreenText(freshPage));
      }).toPass({ timeout: 15_000 });
    }
  });
}

test("Home counts submissions whose times are not in the order of their commits", async ({ openAs }) => {
  const company = await createOnlyCompany();
  await Promise.all(times(5, () => company.nfaIn("submitted")));
  const page = await openAs(company.hod);
  await expect(getButton(page, "Pending my approval: 5")).toBeVisible();

  await Promise.all(times(15, () => company.nfaIn("submitted", { now: Date.now() - 60_000 })));

  await expect(getButton(page, "Pending my approval: 20")).toBeVisible();
});

test("a list of several pages shows a record that was added while it was closed", async ({ openAs }) => {
  const company = await createOnlyCompany();
  const fields = { nfaId: (await company.nfaIn("approved")).id };
  const oldest = await company.requestIn("submitted", { fields });
  for (let count = 0; count < 50; count += 1) await company.requestIn("submitted", { fields });
  const page = await openAs(company.finance);
  await tapButton(page, "All open: 51");
  await expect(async () => {
    await getRecordRows(page).last().scrollIntoViewIfNeeded();
    expect(await getRecordRows(page).last().textContent()).toContain(oldest.number);
  }).toPass({ intervals: [200] });
  await tapButton(page, "Back");

  const newest = await company.requestIn("submitted", { fields });
  await tapButton(page, /^All open/);

  await expect(getRecordRows(page).first()).toContainText(newest.number);
});
