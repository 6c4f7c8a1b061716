import assert from "node:assert/strict";
import { test } from "node:test";
import { formatReportFileName } from "./fileNames";

const RANGE = { from: "2026-04-01", to: "2027-03-31" };

for (const [description, departmentName, expectedName] of [
  ["has no department without that filter", null, "order-register_2026-04-01_2027-03-31.csv"],
  ["drops what a path cannot hold", "../R&D: Pune", "order-register_r-d-pune_2026-04-01_2027-03-31.csv"],
  ["keeps an Indian script whole", "वित्त विभाग", "order-register_वित्त-विभाग_2026-04-01_2027-03-31.csv"],
]) {
  test(`a file name ${description}`, () => {
    assert.equal(formatReportFileName("Order register", departmentName, RANGE), expectedName);
  });
}

test("the longest department name gives a file name within 255 bytes", () => {
  assert.ok(Buffer.byteLength(formatReportFileName("Spend by cost centre", "𑌕".repeat(120), RANGE)) <= 255);
});
