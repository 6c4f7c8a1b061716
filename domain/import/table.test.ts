import assert from "node:assert/strict";
import { test } from "node:test";
import { parsePeopleTable } from "./people";
import { checkImportSize, decodeTable } from "./table";

const CLEAN_CSV = "Name,Work e-mail,Department\nAsha Rao,asha@example.com,R&D\nमीरा,meera@example.com,Sales\n";
const CLEAN_ROWS = [
  ["Asha Rao", "asha@example.com", "R&D"],
  ["मीरा", "meera@example.com", "Sales"],
];
const SAVE_AS_UTF8 = { help: "Save it as CSV UTF-8, or paste the cells." };

const readFile = (bytes: Uint8Array) => parsePeopleTable(decodeTable(bytes));

const readRows = (text: string) =>
  readFile(Buffer.from(text)).rows.map(({ cells }) => [cells.name, cells.email, cells.department]);

const createCsv = (rowCount: number) => `Name,Email\n${"Asha,asha@example.com\n".repeat(rowCount)}`;

const variants = {
  commas: CLEAN_CSV,
  semicolons: CLEAN_CSV.replaceAll(",", ";"),
  tabs: CLEAN_CSV.replaceAll(",", "\t"),
  "a byte-order mark": `\ufeff${CLEAN_CSV}`,
  CRLF: CLEAN_CSV.replaceAll("\n", "\r\n"),
  "mixed line endings": CLEAN_CSV.replace("\n", "\r\n"),
  "a title with commas above semicolons": `Staff list, Pune, 2027\n\n${CLEAN_CSV.replaceAll(",", ";")}`,
  "empty rows": CLEAN_CSV.replaceAll("\n", "\n\n,,\n"),
  "padded cells": CLEAN_CSV.replaceAll(",", " ,\u00a0"),
  "quoted cells": CLEAN_CSV.replace(/[^,\n]+/g, '"$&"'),
  "other headings, in another order, beside unused columns":
    "S.No,DEPT,Email ID,Phone,employee name\n1,R&D,asha@example.com,98200,Asha Rao\n2,Sales,meera@example.com,,मीरा",
};

for (const [variant, text] of Object.entries(variants)) {
  test(`a file with ${variant} gives the clean file's rows`, () => {
    assert.deepEqual(readRows(text), CLEAN_ROWS);
  });
}

test("rows are numbered as in a spreadsheet", () => {
  const { rows } = parsePeopleTable('Staff\n\nName,Email\n"Asha\nRao",asha@example.com\n\nMeera,meera@example.com');

  assert.deepEqual(
    rows.map(({ rowNumber }) => rowNumber),
    [4, 6],
  );
});

test("unused headings are listed", () => {
  assert.deepEqual(parsePeopleTable("Email,Status,,Phone\na@example.com,Left,,").unusedHeadings, ["Status", "Phone"]);
});

test("the work address is preferred to another e-mail column", () => {
  const { rows } = parsePeopleTable("Email,Official Email\nhome@example.org,work@example.com");

  assert.equal(rows[0].cells.email, "work@example.com");
});

test("a list in the last column needs no quotes", () => {
  assert.equal(parsePeopleTable("Email,Roles\na@example.com,Requester, HOD").rows[0].cells.roles, "Requester, HOD");
});

const unreadableFiles = {
  "a workbook": Buffer.from("504b030414000600080000002100a453c5cf", "hex"),
  "Windows-1252 text": Buffer.from("Name,Email\nRenée,renee@example.com", "latin1"),
  "UTF-16 text": Buffer.from(`\ufeff${CLEAN_CSV}`, "utf16le"),
};

for (const [kind, bytes] of Object.entries(unreadableFiles)) {
  test(`${kind} is refused with the way to save it`, () => {
    assert.throws(() => readFile(bytes), SAVE_AS_UTF8);
  });
}

const refusals = {
  "This is empty": "\n",
  'No column is headed "Work e-mail"': "Asha Rao,asha@example.com",
  'Two columns are headed "Email"': "Email,E-mail\na@example.com,b@example.com",
  "There are no rows below the headings": "Name,Email\n,\n",
  "Row 2 has an unmatched quotation mark": 'Name,Email\n"Asha,asha@example.com\nMeera,meera@example.com',
  "This has more than 5,000 rows": createCsv(5001),
};

for (const [message, text] of Object.entries(refusals)) {
  test(`a table is refused with: ${message}`, () => {
    assert.throws(() => parsePeopleTable(text), { message });
  });
}

test("5,000 rows are read", () => {
  assert.equal(parsePeopleTable(createCsv(5000)).rows.length, 5000);
});

test("a file of more than 2 MB is refused by its size", () => {
  assert.throws(() => checkImportSize(2 * 1024 * 1024 + 1), { message: "This is larger than 2 MB" });
});
