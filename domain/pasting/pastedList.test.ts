import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { assignBareNumber, hasBareNumber } from "./figures";
import { parsePastedList } from "./pastedList";

const LINK = "https://amzn.in/d/aB3";
const OTHER_LINK = "https://amzn.in/d/zZ9";

const createLine = (description, quantity = null, unitEstimatePaise = null, itemUrl = null) => ({
  description,
  itemUrl,
  quantity,
  unitEstimatePaise,
});
const createLinkedLine = (description, itemUrl = LINK) => createLine(description, null, null, itemUrl);

const PENS_AND_STAPLER = [createLine("Pens", 10, 1250), createLine("Stapler", 2, 18_000)];

function assertLines(text, expectedLines) {
  assert.deepEqual({ text, lines: parsePastedList(text).lines }, { text, lines: expectedLines });
}

function assertKeptWhole(rows) {
  assertLines(
    rows.join("\n"),
    rows.map((row) => createLine(row)),
  );
}

describe("spreadsheet cells", () => {
  const SHEET = [
    "Stationery for January\t\t\t\t",
    "",
    "S.No\tItem\tRate\tQty\tAmount",
    "1\tPens\t12.50\t10\t125.00",
    "\t\t\t\t",
    "2\tStapler\t180\t2\t360.00",
    "\tTotal\t\t\t485.00",
    "Prices include GST",
  ].join("\r\n");

  test("without headings are a name, a quantity and a price", () => {
    assertLines("Pens\t10\t12.50\nStapler\t2\t180", PENS_AND_STAPLER);
  });

  test("under headings are read by those headings", () => assertLines(SHEET, PENS_AND_STAPLER));

  test("report the title, the headings, the total and a footnote as skipped", () => {
    assert.deepEqual(parsePastedList(SHEET).skippedRows, [
      "Stationery for January",
      "S.No · Item · Rate · Qty · Amount",
      "Total · 485.00",
      "Prices include GST",
    ]);
  });

  test("are read under the usual spellings of the headings", () => {
    for (const headings of [
      "Particulars\tQTY.\tUnit Price (₹)",
      "Item name\tQuantity required\tEstimated cost",
      "description\tno_of_units\tunit_price",
      "सामान\tNos\tRate (Rs.)",
    ]) {
      assertLines(`${headings}\nPens\t10\t12.50\nStapler\t2\t180`, PENS_AND_STAPLER);
    }
  });

  test("in two tables are each read by their own headings", () => {
    assertLines("Item\tQty\tRate\nPens\t10\t12.50\n\nItem\tRate\tQty\nStapler\t180\t2", PENS_AND_STAPLER);
  });

  test("are read when their tabs have become runs of spaces", () => {
    assertLines("Pens       10    12.50\nStapler    2     180", PENS_AND_STAPLER);
  });

  test("without headings lose their serial numbers and line totals", () => {
    assertLines("1\tPens\t10\t12.50\t125\n2\tStapler\t2\t180\t360", PENS_AND_STAPLER);
  });

  test("without headings have the price first if only that column has paise", () => {
    assertLines("Pens\t12.50\t10\nStapler\t180\t2", PENS_AND_STAPLER);
  });

  test("keep a leading number that may not be a serial number in the description", () => {
    assertLines("5\tPens\t12.50", [createLine("Pens, 5", null, 1250)]);
  });

  test("report a tax row below a subtotal as skipped", () => {
    const { skippedRows } = parsePastedList("Pens\t10\t12.50\t125\nSubtotal\t\t\t125\nGST 18%\t\t\t22.50");
    assert.deepEqual(skippedRows, ["Subtotal · 125", "GST 18% · 22.50"]);
  });

  test("keep three unrelated numbers in the description", () => {
    assertLines("Pens\t9608\t10\t12", [createLine("Pens, 9608, 10, 12")]);
  });

  test("with a quoted line break are one description", () => {
    assertLines('"24"" monitor,\nblack"\t2\t9,500.00', [createLine('24" monitor, black', 2, 950_000)]);
  });

  test("that start with an unescaped quote do not swallow the next row", () => {
    assertLines('"Camlin" pens\t10\t12.50\nStapler\t2\t180', [
      createLine('"Camlin" pens', 10, 1250),
      PENS_AND_STAPLER[1],
    ]);
  });

  test("keep an unreadable figure in the description", () => {
    assertLines("Item\tQty\tRate\nPens\t2 dozen\t10-12", [createLine("Pens, Qty: 2 dozen, Rate: 10-12")]);
  });

  test("keep other columns in the description", () => {
    assertLines("Brand\tItem\tQty\tRate\nCello\tPens\t10\t12.50", [createLine("Pens, Brand: Cello", 10, 1250)]);
  });

  test("keep an amount that is not quantity times rate in the description", () => {
    assertLines("Item\tQty\tRate\tAmount\nPens\t10\t10\t118", [createLine("Pens, Amount: 118", 10, 1000)]);
  });

  test("take no price from a total, a tax rate or another currency", () => {
    for (const heading of ["Total cost", "GST rate", "Price (USD)"]) {
      assertLines(`Item\tQty\t${heading}\nPens\t10\t18`, [createLine(`Pens, ${heading}: 18`, 10)]);
    }
  });

  test("give a link in any column to its line", () => {
    assertLines(`Mouse\t${LINK}\t2\t899`, [createLine("Mouse", 2, 89_900, LINK)]);
  });
});

describe("delimited text", () => {
  test("is read with commas, semicolons or as a Markdown table", () => {
    for (const text of [
      "Pens,10,12.50\nStapler,2,180",
      "Pens, 10, 12.50\nStapler, 2, 180",
      '\ufeff"Item";"Qty";"Rate"\r\n"Pens";"10";"12.50"\r\n"Stapler";"2";"180"\r\n',
      "```csv\nItem,Qty,Rate\nPens,10,12.50\nStapler,2,180\n```",
      "| Item | Qty | Rate |\n|---|--:|--:|\n| Pens | 10 | 12.50 |\n| Stapler | 2 | 180 |",
    ]) {
      assertLines(text, PENS_AND_STAPLER);
    }
  });

  test("may have a tab inside a cell", () => {
    assertLines("Item,Qty,Rate\nGel\tpens,10,12.50", [createLine("Gel pens", 10, 1250)]);
  });

  test("takes no figure from a row that an unquoted comma has shifted", () => {
    assertLines("Item,Qty,Rate\nMonitor,2,12,500", [createLine("Monitor, 2, 12, 500")]);
  });

  test("is not found in prose that has the words of headings", () => {
    assertKeptWhole(["Monitor, high refresh rate, value pack"]);
    assertKeptWhole(["Pens qty 10 or so, rate 12 or so"]);
  });

  test("is not found in the commas of prose or of amounts", () => {
    assertKeptWhole(["Gel pens, blue, fine tip", "Stapler, metal, large"]);
    assertKeptWhole(["Laptop under ₹1,20,000", "Server under ₹2,50,000"]);
  });
});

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
