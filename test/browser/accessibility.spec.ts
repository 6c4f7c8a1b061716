import { AxeBuilder } from "@axe-core/playwright";
import type { Page } from "@playwright/test";
import { expect, test } from "./support/fixtures";
import { getRecordPath, getScreen, getSheet, openTab, tapButton } from "./support/ui";

const MIN_TARGET_SIZE = 44;
const CONTROL_SELECTOR = "button, input, textarea, [role=button], [role=link], [role=radio], [role=checkbox]";

/** Checks what is on screen for serious or critical axe violations, and for small touch targets. */
async function checkAccessibility(page: Page) {
  await expect(getScreen(page).getByRole("heading", { level: 1 })).toBeVisible();
  await expect(page.getByRole("progressbar")).toHaveCount(0);
  // Contrast is measured wrongly during a sheet's fade-in.
  await page.waitForFunction(() => document.getAnimations().every(({ playState }) => playState !== "running"));

  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ["violations"] })
    .analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
  const smallTargets = await page
    .locator(CONTROL_SELECTOR)
    .evaluateAll(
      (controls: HTMLElement[], minSize) =>
        controls
          .filter(
            (control) => control.checkVisibility() && Math.min(control.offsetWidth, control.offsetHeight) < minSize,
          )
          .map((control) => control.ariaLabel ?? control.textContent),
      MIN_TARGET_SIZE,
    );

  expect.soft({ seriousViolations, smallTargets }, page.url()).toEqual({ seriousViolations: [], smallTargets: [] });
}

/** Checks the screen at `path`, and the sheet that each of `buttonNames` opens on it. */
async function checkScreen(page: Page, path: string, buttonNames: (string | RegExp)[] = []) {
  await page.goto(path);
  await checkAccessibility(page);
  for (const name of buttonNames) {
    await tapButton(page, name);
    await expect(getSheet(page)).toBeVisible();
    await checkAccessibility(page);
    await tapButton(getSheet(page), "Close");
  }
}

test.slow();

test("Sign-in is accessible, with its errors showing", async ({ openApp }) => {
  const page = await openApp();
  await tapButton(page, "Sign in");

  await checkAccessibility(page);
});

test("the requester's screens are accessible", async ({ company, openAs }) => {
  const sentBack = await company.requestIn("sent_back");
  const delivered = await company.requestIn("delivered");
  const page = await openAs(company.requester);

  await checkScreen(page, "/", ["Raise an NFA or request"]);
  await openTab(page, "Requests");
  await checkAccessibility(page);
  await checkScreen(page, "/nfas", ["Filter"]);
  await checkScreen(page, "/updates");
  await checkScreen(page, "/nfa/new", [/^Cost centre: /]);
  await checkScreen(page, `/nfa/${sentBack.nfaId}`, ["Add a comment"]);
  await checkScreen(page, getRecordPath(sentBack), ["Cancel", "Submit as it is"]);
  await checkScreen(page, `${getRecordPath(sentBack)}/edit`);
  await checkScreen(page, getRecordPath(delivered), ["Confirm delivery"]);
  await checkScreen(page, "/no-such-page");
});

test("the HOD's screens are accessible", async ({ company, openAs }) => {
  const resubmitted = await company.act("submitRequest", company.requester, await company.requestIn("sent_back"));
  await company.requestIn("placed", { order: { actualAmountPaise: 300_000 }, note: "Price rose" });
  const page = await openAs(company.hod);

  await checkAccessibility(page);
  await checkScreen(page, "/list/pending");
  await checkScreen(page, `/queue?kind=pr&id=${resubmitted.id}`, ["Approve", "Send back", "Reject"]);
  await checkScreen(page, "/account", ["Set time away"]);
  await checkScreen(page, "/reports");
});

test("the buyer's screens are accessible", async ({ company, openAs }) => {
  const page = await openAs(company.buyer);

  await checkScreen(page, getRecordPath(await company.requestIn("placed")), ["Update status", /^More for order/]);
  await checkScreen(page, getRecordPath(await company.requestIn("with_buyer")), ["Record order"]);
  await checkScreen(page, "/");
});

test("the admin's screens are accessible", async ({ company, openAs }) => {
  const page = await openAs(company.admin);

  await checkScreen(page, "/admin");
  await checkScreen(page, "/admin/users");
  await checkScreen(page, `/admin/users/${company.hod.id}`, ["Edit"]);
  await checkScreen(page, "/admin/departments", ["Add department"]);
  await checkScreen(page, "/admin/cost-centres", ["Add cost centre"]);
  await checkScreen(page, "/admin/locations", ["Add delivery location"]);
  await checkScreen(page, "/admin-log");
});
