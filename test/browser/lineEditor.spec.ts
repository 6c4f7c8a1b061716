import { createLine } from "../support/records";
import { expect, test } from "./support/fixtures";
import { getLine } from "./support/forms";
import { getField, getRecordPath, getScreen, tapButton } from "./support/ui";

test("another product's share text pasted as the link offers its description", async ({ company, openAs }) => {
  const page = await openAs(company.requester, `${getRecordPath(await company.requestIn("draft"))}/edit`);
  const line = getLine(page, 2);
  await getField(line, "Item link").clear();
  await getField(line, "Item link").fill("Trackball https://amzn.in/d/new");

  await tapButton(line, "Use it as the description");

  await expect(getField(line, "Description")).toHaveValue("Trackball");
  await expect(getField(line, "Item link")).toHaveValue("https://amzn.in/d/new");
});

test("an amount that was left and is edited again has plain digits", async ({ company, openAs }) => {
  const page = await openAs(company.requester, `/request/new?nfa=${(await company.nfaIn("approved")).id}`);
  const amount = getField(page, "Unit estimate (₹)");
  await amount.fill("1250");
  await amount.blur();

  await amount.press("End");
  await amount.press("Backspace");

  await expect(amount).toHaveValue("125");
});

test("the description grows to show a long product name", async ({ company, openAs }) => {
  const page = await openAs(company.requester, `/request/new?nfa=${(await company.nfaIn("approved")).id}`);
  const description = getField(page, "Description");

  await description.fill("Samsung T7 Shield Portable External SSD, up to 1050 MB/s, USB 3.2 Gen 2, IP65 rated, 1TB");

  const isClipped = (input: HTMLElement) =>
    input.scrollWidth > input.clientWidth || input.scrollHeight > input.clientHeight;
  expect(await description.evaluate(isClipped)).toBe(false);
});

test("Submit expands and focuses a collapsed line that has an error", async ({ company, openAs }) => {
  const lines = [createLine("Pens", 10, 1250), createLine("Stapler", 2, null)];
  const page = await openAs(
    company.requester,
    `${getRecordPath(await company.requestIn("draft", { fields: { lines } }))}/edit`,
  );
  await tapButton(page, "Collapse line 2");

  await tapButton(page, "Submit");

  await expect(getField(getLine(page, 2), "Unit estimate (₹)")).toBeFocused();
});

test("an item that the requester already asked for is pointed out", async ({ company, openAs }) => {
  const earlierRequest = await company.requestIn("submitted");
  const page = await openAs(company.requester, "/nfa/new");
  await tapButton(page, "Add item");

  await getField(page, "Description").fill("usb-keyboard");

  await expect(getScreen(page)).toContainText(`usb-keyboard is on ${earlierRequest.number} (Submitted)`);
});
