import assert from "node:assert/strict";
import { test } from "node:test";
import { getHost, sortShareText } from "./links";

const LINK = "https://amzn.in/d/aB3";

function assertSplitInEitherField(text, description, itemUrl = LINK) {
  assert.deepEqual(sortShareText({ description: text, itemUrl: "" }), { description, itemUrl });
  assert.deepEqual(sortShareText({ description: "", itemUrl: text }), { description, itemUrl });
}

test("share text pasted into either field is split into description and link", () => {
  for (const text of [
    `Wireless mouse ${LINK}`,
    `Wireless mouse\r\n${LINK}\n`,
    `${LINK} Wireless mouse`,
    `Wireless ${LINK} mouse`,
    `Wireless mouse${LINK}`,
    `Wireless mouse \u200e${LINK}\u200e`,
    "Wireless mouse Https://amzn.in/d/aB3",
  ]) {
    assertSplitInEitherField(text, "Wireless mouse");
  }
});

test("the sentence's punctuation is no part of the link", () => {
  for (const written of [
    `${LINK}.`,
    `${LINK}?`,
    `${LINK}।`,
    `(${LINK}).`,
    `[${LINK}]`,
    `<${LINK}>`,
    `"${LINK}",`,
    `“${LINK}”`,
  ]) {
    assertSplitInEitherField(`माउस ${written}`, "माउस");
  }
});

test("a link keeps its own closing bracket, and a link pasted alone is kept whole", () => {
  const bracketed = "https://www.amazon.in/s?k=mouse+(black)";
  assertSplitInEitherField(`Mouse ${bracketed}.`, "Mouse", bracketed);
  assertSplitInEitherField(`Mouse (${bracketed})`, "Mouse", bracketed);
  for (const link of [bracketed, "https://www.amazon.in/s?k=R+K+Ltd."]) assertSplitInEitherField(link, "", link);
});

test("what was typed in the other field is never overwritten", () => {
  assert.deepEqual(sortShareText({ description: "Mouse for Asha", itemUrl: `Wireless mouse ${LINK}` }), {
    description: "Mouse for Asha",
    itemUrl: LINK,
  });
  const linked = { description: `Like ${LINK} but blue`, itemUrl: "https://amzn.in/d/zZ9" };
  assert.deepEqual(sortShareText(linked), linked);
});

test("text without a usable link stays as typed", () => {
  for (const text of [
    "Mouse ",
    "Mouse http://amzn.in/d/aB3",
    "www.amazon.in",
    "https://",
    `http://r.example/?u=${LINK}`,
  ]) {
    for (const line of [
      { description: text, itemUrl: "" },
      { description: "", itemUrl: text },
    ])
      assert.deepEqual(sortShareText(line), line);
  }
});

test("a link is shown by the host that it opens", () => {
  assert.equal(getHost("https://WWW.Amazon.in:443/dp/B0?from=other.example"), "amazon.in");
  assert.equal(getHost("https://shop.example/@amazon.in"), "shop.example");
});

test("a second link pasted after the first is not dropped", () => {
  const line = { description: "Mouse", itemUrl: `${LINK} Keyboard https://amzn.in/d/new` };

  assert.deepEqual(sortShareText(line), line);
});

test("a marketplace's own phrases are no part of the description", () => {
  for (const text of [
    `Limited-time deal: Wireless mouse ${LINK}`,
    `Deal of the day: Wireless mouse ${LINK}`,
    `Check this out on Amazon\nWireless mouse\n${LINK}`,
    `Take a look at this Wireless mouse on Flipkart\n${LINK}`,
  ]) {
    assertSplitInEitherField(text, "Wireless mouse");
  }
});

test("a link pasted alone is described by the product name in its path", () => {
  for (const link of [
    "https://www.amazon.in/Acme-M20-Wireless-Mouse/dp/B0EXAMPLE1/ref=sr_1_3?k=mouse",
    "https://www.amazon.in/-/hi/Acme%20M20-Wireless-Mouse/dp/B0EXAMPLE1",
    "https://dl.flipkart.com/dl/Acme-M20-Wireless-Mouse/p/itm0123456789abc?pid=ACCEXAMPLE012345",
  ]) {
    assertSplitInEitherField(link, "Acme M20 Wireless Mouse", link);
  }
});

test("a path with a broken escape gives no description", () => {
  const link = "https://www.amazon.in/100%-Cotton/dp/B0EXAMPLE1";
  assertSplitInEitherField(link, "", link);
});
