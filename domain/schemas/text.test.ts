import assert from "node:assert/strict";
import { test } from "node:test";
import { getIssueMessage } from "./issues";
import { commentText, day, email, id, link, noteText, orderId } from "./text";

function assertRefused(schema, message, inputs) {
  for (const input of inputs) {
    assert.deepEqual({ input, message: schema.safeParse(input).error?.issues[0].message }, { input, message });
  }
}

const remarks = noteText("remarks-required");

test("a link is taken with a capital H or a line break, and its path keeps its letter case", () => {
  assert.equal(link.parse("Https://amzn.in/d/aB3\n"), "https://amzn.in/d/aB3");
  assert.equal(link.parse(" "), null);
});

test("a long link is kept whole, up to 2,048 characters", () => {
  const ofLength = (length) => "https://www.amazon.in/पेन/dp/B0?ref=".padEnd(length, "aB%2C&");
  for (const length of [900, 2048]) assert.equal(link.parse(ofLength(length)), ofLength(length));
  assertRefused(link, "Use at most 2,048 characters", [ofLength(2049)]);
});

test("only one full https link is a link", () => {
  assertRefused(link, "Use a full link that begins with https://", [
    "http://amzn.in/d/aB3",
    "www.amazon.in/dp/B0",
    "httpsfoo",
    "https://",
    "javascript:alert(1)",
    "https:/amzn.in",
    "https://amazon",
    "https://amazon.in@shop.example",
    "https://amzn.in/a https://amzn.in/b",
  ]);
});

test("an order ID is 5 to 40 letters, numbers and dashes once it is tidied", () => {
  assert.equal(orderId.parse(" Order # \u200e408–1234567–1234567 "), "408-1234567-1234567");
  for (const text of ["od123", "A".repeat(40)]) assert.equal(orderId.parse(text), text);
  assertRefused(orderId, "Use 5 to 40 letters, numbers and dashes, like 408-1234567-1234567", [
    "1234",
    "A".repeat(41),
    "408/123",
    "-----",
    "",
    "408 1234567",
    "OD_12345",
    "Order number",
    "408 1234567 1234567",
    "https://www.amazon.in/gp/css/order-history",
  ]);
});

test("the link of an order's page gives its order ID, however long the link is", () => {
  const page = `https://www.amazon.in/gp/your-account/order-details/ref=${"ppx_yo_dt_b".repeat(20)}`;
  for (const query of ["?orderID=408-1234567-1234567", "?ie=UTF8&orderId=408-1234567-1234567&ref=ppx#top"]) {
    assert.equal(orderId.parse(page + query), "408-1234567-1234567");
  }
});

test("two order IDs in one field are refused with a pointer to Add another order", () => {
  assertRefused(orderId, "Enter one order ID. Record the next with Add another order", [
    "OD12345, OD12346",
    "408-1234567-1234567 408-7654321-7654321",
    "408-1234567-1234567/408-7654321-7654321",
    "Order # 408-1234567-1234567\nOrder # 408-7654321-7654321",
    "408-1234567-1234567 and 408-7654321-7654321",
  ]);
});

test("an e-mail address is trimmed and lower-cased, also as mail programs copy it", () => {
  for (const text of [
    " Buyer@Example.COM ",
    "mailto:buyer@example.com",
    "Shaikh, Imran <Buyer@example.com>;",
    "Imran <\u202abuyer@example.com\u202c>",
  ]) {
    assert.equal(email.parse(text), "buyer@example.com");
  }
  assert.equal(email.parse("A.D'Souza+po@mail.example.co.in"), "a.d'souza+po@mail.example.co.in");
});

test("anything but one e-mail address is refused", () => {
  assertRefused(email, "Enter the work e-mail", ["", " ", null]);
  assertRefused(email, "Enter an e-mail like name@company.com", [
    "buyer",
    "buyer@example",
    "buyer @example.com",
    "buyer@example,com",
    "A <a@example.com>; B <b@example.com>",
    "a@example.com; B <b@example.com>",
  ]);
});

test("remarks under 5 characters are refused", () => {
  assertRefused(remarks, "Remarks required", [
    undefined,
    null,
    "",
    "     ",
    "\u200b".repeat(5),
    "No",
    " No  \n",
    "👍👍👍",
  ]);
});

test("refused remarks have the minimum as their help", () => {
  assert.deepEqual(remarks.safeParse("No").error.issues.map(getIssueMessage), [
    { message: "Remarks required", help: "Write at least 5 characters." },
  ]);
});

test("remarks are kept as typed", () => {
  for (const text of ["बजट नहीं", 'qty <5 & "blue"', "Too many.\n\nOrder two.", "Later", "👍".repeat(500)])
    assert.equal(remarks.parse(text), text);
});

test("text over its limit is refused, never cut", () => {
  for (const schema of [remarks, noteText(), commentText])
    assertRefused(schema, "Use at most 500 characters", ["a".repeat(501), "👍".repeat(501)]);
});

test("a note that nothing requires may be short or absent, and a comment may be short", () => {
  assert.deepEqual(
    ["OK", " ", undefined].map((text) => noteText().parse(text)),
    ["OK", null, null],
  );
  assert.equal(commentText.parse("👍"), "👍");
  assertRefused(commentText, "Write a comment", [" "]);
});

test("what cannot be stored as text is refused", () => {
  assertRefused(commentText, "Remove the broken character from this text", ["Fine \ud83d"]);
  assertRefused(commentText, "Must be text", [5, true, ["text"], {}]);
});

test("a date is a real day of this century", () => {
  assert.equal(day().parse("2028-02-29"), "2028-02-29");
  assertRefused(day(), "Choose a date", ["", "2027-02-29", "2027-04-31", "07/01/2027", "2027-01-07T00:00Z", null]);
  assertRefused(day(), "Choose a date from 2000 to 2099", ["0027-01-07", "2207-01-07"]);
});

test("an ID can name only one ordinary document", () => {
  assert.equal(id().parse("aZ0-_"), "aZ0-_");
  assertRefused(id(), "An ID is 1 to 64 letters, digits, - and _", [
    "",
    "a/b",
    "..",
    "__name__",
    "a\n",
    "a".repeat(65),
    7,
  ]);
});
