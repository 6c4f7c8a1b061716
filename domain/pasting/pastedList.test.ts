import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { assertKeptWhole, assertLines, createLine } from "../../test/support/pastedLines";
import { assignBareNumber, hasBareNumber } from "./figures";
import { parsePastedList } from "./pastedList";

const LINK = "https://amzn.in/d/aB3";
const OTHER_LINK = "https://amzn.in/d/zZ9";

const createLinkedLine = (description, itemUrl = LINK) => createLine(description, null, null, itemUrl);

describe("a chat message", () => {
  test("gives the quantities and the price that it states", () => {
    assertLines("1. Pens x10\n2. Stapler - 2 nos\n• 5 x A4 paper @ ₹320", [
      createLine("Pens", 10),
      createLine("Stapler", 2),
      createLine("A4 paper", 5, 32_000),
    ]);
  });

  test("gives a quantity in its usual forms", () => {
    for (const text of [
      "Pens x 10",
      "Pens ×10",
      "Pens (10 pcs)",
      "Pens, qty: 10",
      "10 nos Pens",
      "10x Pens",
      "Pens-10nos",
    ]) {
      assertLines(text, [createLine("Pens", 10)]);
    }
  });

  test("gives a unit price in its usual forms", () => {
    for (const text of [
      "Pens x10 @12.50",
      "Pens - 10 nos - 12.50 each",
      "Pens x10 at Rs. 12.50 each",
      "Pens @ ₹12.50/- x10",
      "Pens x10 (₹12.50/pc)",
    ]) {
      assertLines(text, [createLine("Pens", 10, 1250)]);
    }
  });

  test("gives the price of a single item", () => assertLines("Mouse - ₹1,299", [createLine("Mouse", null, 129_900)]));

  test("keeps an amount that may be the line's total in the description", () => {
    assertLines("Pens x10 - ₹125", [createLine("Pens - ₹125", 10)]);
  });

  test("keeps an amount beside another number or amount in the description", () => {
    assertKeptWhole(["A4 paper 5 reams - ₹1,600", "Pens 10 x ₹12.50 = ₹125", "Mouse, ₹799, M.R.P.: ₹995"]);
  });

  test("on one row is split where each part has a quantity", () => {
    for (const text of ["Pens x10, Stapler x2", "10 x Pens; 2 x Stapler", "Pens 10 nos and Stapler 2 nos"]) {
      assertLines(text, [createLine("Pens", 10), createLine("Stapler", 2)]);
    }
  });

  test("gives no quantity for a screw's length", () => assertKeptWhole(["Screw M3 x 10", "Bolt M8 x25"]));

  test("keeps part numbers whole", () => assertKeptWhole(["AA-4410", "RC-0805-10K", "1N4007", "RS 232 cable"]));

  test("gives no quantity for a size", () => {
    assertKeptWhole(["Whiteboard 4 x 3 ft", "A4 paper 500 sheets", "24 inch monitor"]);
    assertKeptWhole(["Whiteboard 4 x 3", "4 x 3 ft whiteboard", "1.5 m cable", "-5V regulator", "Mat 2m x 3"]);
  });

  test("gives no quantity for a model name", () => assertKeptWhole(["ThinkPad X1", "HP Envy x360", "Riser PCIe x16"]));

  test("gives no quantity for the size of a pack", () => {
    assertKeptWhole(["24 pcs screwdriver set", "Markers, pack of 10 pcs", "Stapler pins 10 no."]);
  });

  test("gives no figure for a range or an abbreviation", () => {
    assertKeptWhole([
      "Pens 10-12 nos",
      "Pens 2 or 3 nos",
      "Chair @ 5k",
      "Desk @ ₹499-599",
      "Rack @ 1.5 lakh",
      "Monitor 4K @ 60 Hz",
    ]);
  });

  const WHATSAPP = [
    "[09/01, 10:15 am] Asha Rao: Hi, please order",
    "1.\u2060 \u2060*Pens* x10",
    "2.\u2060 \u2060Stapler",
    "Total: ₹485",
    "Thanks!",
  ].join("\n");

  test("from WhatsApp gives only its list's items", () => {
    assertLines(WHATSAPP, [createLine("Pens", 10), createLine("Stapler")]);
  });

  test("reports its sender, its greetings and its total as skipped", () => {
    assert.deepEqual(parsePastedList(WHATSAPP).skippedRows, [
      "[09/01, 10:15 am] Asha Rao:",
      "Hi, please order",
      "Total: ₹485",
      "Thanks!",
    ]);
  });

  test("is not a table for the tab after each bullet", () => {
    assertLines("1.\tPens x10\n•\tStapler", [createLine("Pens", 10), createLine("Stapler")]);
  });

  test("keeps a product whose name starts with Total", () => assertKeptWhole(["Total Quartz oil 5L", "Funnel"]));
});

describe("links", () => {
  test("on two rows, or on one, are two lines", () => {
    for (const separator of ["\n", " ", ", "]) {
      assertLines(LINK + separator + OTHER_LINK, [createLinkedLine(""), createLinkedLine("", OTHER_LINK)]);
    }
  });

  test("belong to the name on the row above", () => {
    assertLines(`Mouse\n${LINK}\n\nKeyboard\n${OTHER_LINK}`, [
      createLinkedLine("Mouse"),
      createLinkedLine("Keyboard", OTHER_LINK),
    ]);
  });

  test("belong to the name on the row below when the text starts with one", () => {
    assertLines(`${LINK}\nMouse\n${OTHER_LINK}\nKeyboard`, [
      createLinkedLine("Mouse"),
      createLinkedLine("Keyboard", OTHER_LINK),
    ]);
  });

  test("are described by the product name in their path", () => {
    const link = "https://www.amazon.in/Acme-M20-Wireless-Mouse/dp/B0EXAMPLE1/ref=sr_1_3?k=mouse";
    assertLines(link, [createLinkedLine("Acme M20 Wireless Mouse", link)]);
  });

  test("in a marketplace's share text are one line", () => {
    for (const text of [`Check this out on Amazon\nMouse\n${LINK}`, `Take a look at this Mouse on Flipkart\n${LINK}`]) {
      assert.deepEqual(parsePastedList(text), { lines: [createLinkedLine("Mouse")], skippedRows: [] });
    }
  });

  test("belong to a name that the seller's row follows", () => {
    assertLines(`Mouse\nby Acme\nLearn more: ${LINK}`, [createLinkedLine("Mouse, by Acme")]);
  });

  test("give no quantity from the product's title", () => {
    assertLines(`Cello Gel Pens - 10 Pcs ${LINK}`, [createLinkedLine("Cello Gel Pens - 10 Pcs")]);
  });

  test("take the figures on the rows below them", () => {
    assertLines(`Mouse\n${LINK}\nQty: 2\n₹899 each`, [createLine("Mouse", 2, 89_900, LINK)]);
  });
});

describe("a number with no unit", () => {
  for (const text of ["Stapler - 2", "Stapler: 2", "Stapler\t2"]) {
    test(`in ${JSON.stringify(text)} is assigned only on request`, () => {
      const [line] = parsePastedList(text).lines;
      assert.deepEqual([line.quantity, assignBareNumber(line, "quantity")], [null, createLine("Stapler", 2)]);
    });
  }

  test("is not found in a part number", () => assert.equal(hasBareNumber(createLine("AA-4410")), false));
});

test("more rows than a record holds are all returned", () => {
  assert.equal(parsePastedList("Pens\t10\t12.50\n".repeat(60)).lines.length, 60);
});

test("a whole document is refused", () => {
  assert.deepEqual(["a".repeat(200_000), "Pens\n".repeat(2000)].map(parsePastedList), [null, null]);
});
