import type { Page } from "@playwright/test";
import type { Nfa } from "../../domain/model";
import { expect, test } from "./support/fixtures";
import { getField, getRecordHeading, tapButton } from "./support/ui";

const WITH_CLIPBOARD = { permissions: ["clipboard-read", "clipboard-write"] };
const LIST = Array.from({ length: 25 }, (_, index) => `Part ${index + 1}\t2\t50`).join("\n");

const copyText = (page: Page, text: string) => page.evaluate((value) => navigator.clipboard.writeText(value), text);

/** Returns a function that gives the number of taps since this call. */
async function countTaps(page: Page) {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    document.addEventListener("pointerdown", () => state.tapCount++, { capture: true });
    return state;
  });
  return () => counter.evaluate(({ tapCount }) => tapCount);
}

test("share text becomes a submitted NFA and its submitted request in 9 taps", async ({ company, openAs }) => {
  await Promise.all([company.addCostCentre("ADM", company.department.id), company.addLocation("Annexe")]);
  const earlierRequest = await company.requestIn("submitted");
  const page = await openAs(company.requester, "/", WITH_CLIPBOARD);
  await copyText(page, "Deal: Acme T5 Trackball https://amzn.in/d/zZ9");
  const getTapCount = await countTaps(page);

  await tapButton(page, "Raise an NFA or request");
  await tapButton(page, /^New NFA/);
  await tapButton(page, "Paste link or list");
  await expect(getField(page, "Unit estimate (₹)")).toBeFocused();
  await page.keyboard.type("900");
  await getField(page, "Justification").click();
  await page.keyboard.insertText("Mine has stopped working.");
  await page.getByRole("radio", { name: earlierRequest.budgetRef }).click();
  await tapButton(page, "Submit");
  await expect(getRecordHeading(page)).toContainText("Submitted");

  const nfa = await company.reload<Nfa>({ kind: "nfa", id: new URL(page.url()).pathname.split("/").at(-1) });
  await company.act("decideNfa", company.hod, nfa, { decision: "approve" });
  await tapButton(page, "Back");
  await tapButton(page, /Acme T5 Trackball.*Create its purchase request/);
  await tapButton(page, "Submit");

  await expect(page.getByRole("heading", { level: 1, name: /^PR-/ })).toBeVisible();
  await expect(getRecordHeading(page)).toContainText(/₹900.00.*Submitted/);
  expect(await getTapCount()).toBe(9);
});

test("a list of 25 rows becomes lines in 2 taps", async ({ company, openAs }) => {
  const page = await openAs(company.requester, "/nfa/new", WITH_CLIPBOARD);
  await copyText(page, LIST);
  const getTapCount = await countTaps(page);

  await tapButton(page, "Paste link or list");
  await tapButton(page, "Add 25 items");

  await expect(page.getByRole("group", { name: "Total" })).toHaveText("About ₹2,500.00");
  expect(await getTapCount()).toBe(2);
});

test("25 finished lines fit in two screens", async ({ company, openAs }) => {
  const viewport = { width: 390, height: 844 };
  const page = await openAs(company.requester, "/nfa/new", { ...WITH_CLIPBOARD, viewport });
  await copyText(page, LIST);

  await tapButton(page, "Paste link or list");
  await tapButton(page, "Add 25 items");

  const getItemBox = (name: string) => page.getByRole("group", { name, exact: true }).boundingBox();
  const [firstBox, lastBox] = [await getItemBox("Item 1"), await getItemBox("Item 25")];
  expect(lastBox.y + lastBox.height - firstBox.y).toBeLessThan(2 * viewport.height);
});
