import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { assertKeptWhole, assertLines, createLine } from "../../test/support/pastedLines";
import { parsePastedList } from "./pastedList";

const LINK = "https://amzn.in/d/aB3";

const PENS_AND_STAPLER = [createLine("Pens", 10, 1250), createLine("Stapler", 2, 18_000)];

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
