import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { getItemKeys, getItemQueryKeys, isSameItem } from "./items";

const PRODUCT = "https://www.amazon.in/Acme-M20-Wireless-Mouse/dp/B0EXAMPLE1/ref=sr_1_3?k=mouse";
const OTHER_PRODUCT = "https://www.amazon.in/dp/B0EXAMPLE2";
const SHORT_LINK = "https://amzn.in/d/aB3";

const createItem = (description, itemUrl = null) => ({ description, itemUrl });

function assertSameItem(a, b, expected) {
  assert.deepEqual([a, b, isSameItem(a, b), isSameItem(b, a)], [a, b, expected, expected]);
}

test("links with one product ID are the same item", () => {
  for (const path of ["/dp/B0EXAMPLE1", "/gp/product/B0EXAMPLE1/", "/gp/aw/d/B0EXAMPLE1?x=1", "/dp/b0example1"]) {
    assertSameItem(createItem("Mouse", PRODUCT), createItem("For Asha", `https://amazon.in${path}`), true);
  }
});

test("Flipkart links with one pid are the same item", () => {
  const link = "https://www.flipkart.com/acme-m20/p/itm0123456789abc";
  assertSameItem(
    createItem("", `${link}?pid=ACCEXAMPLE012345`),
    createItem("", `${link}?a=1&pid=ACCEXAMPLE012345&b=2`),
    true,
  );
});

test("different product IDs are different items, whatever their descriptions", () => {
  assertSameItem(createItem("Mouse", PRODUCT), createItem("Mouse", OTHER_PRODUCT), false);
});

test("equal links are the same item", () => {
  assertSameItem(createItem("Mouse", SHORT_LINK), createItem("", SHORT_LINK), true);
});

test("descriptions that differ in letter case, spacing and punctuation are the same item", () => {
  assertSameItem(createItem("Samsung T7, 1 TB (USB-C)", PRODUCT), createItem(" samsung t7 1TB usb c"), true);
});

test("a decimal point or a vowel sign makes another item", () => {
  assertSameItem(createItem("Cable 1.5 m"), createItem("Cable 15 m"), false);
  assertSameItem(createItem("पेन"), createItem("पिन"), false);
});

test("lines without a description are not the same item for that", () => {
  assertSameItem(createItem("", SHORT_LINK), createItem("", "https://amzn.in/d/ab3"), false);
});

test("query keys meet stored keys exactly for the same item", () => {
  const item = fc.record({
    description: fc.constantFrom("", "Mouse", "mouse.", "Keyboard"),
    itemUrl: fc.constantFrom(null, PRODUCT, OTHER_PRODUCT, SHORT_LINK),
  });
  const property = fc.property(item, item, (a, b) => {
    const sharesKey = getItemQueryKeys(a).some((key) => getItemKeys([b]).includes(key));
    assert.equal(sharesKey, isSameItem(b, a));
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});
