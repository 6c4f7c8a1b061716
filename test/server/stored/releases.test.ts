import assert from "node:assert/strict";
import { after, before, describe, test } from "node:test";
import { getRegister } from "../../../functions/src/reports/register";
import { getReport } from "../../../functions/src/reports/report";
import { searchDirectory, searchRecords } from "../../../functions/src/search/search";
import { ownBackend } from "../../support/backend";
import { checkInvariants } from "../model/invariants";
import { migrate, pickLike, readDocuments, readJsonLines, writeDocuments } from "./fixtures";

for (const release of ["1.0.0", "2.0.0"]) {
  describe(`the sample company that release ${release} stored, once migrated`, () => {
    const backend = ownBackend();
    const frozenDocuments = readDocuments(`${release}-company.jsonl`);

    before(async () => {
      await writeDocuments(backend, frozenDocuments);
      await migrate(backend);
    });
    after(backend.wipe);

    test("meets every invariant", () => checkInvariants({ backend, admin: { id: "lakshmi" } }));

    for (const { callerId, filters, report, register } of readJsonLines(`${release}-reports.jsonl`)) {
      test(`gives ${callerId} the same report for ${Object.values(filters).join(", ")}`, async () => {
        assert.deepEqual(pickLike(await getReport(backend.context(), callerId, filters), report), report);
      });

      test(`gives ${callerId} the same register for ${Object.values(filters).join(", ")}`, async () => {
        const { rows } = await getRegister(backend.context(), callerId, filters);
        assert.deepEqual(pickLike(rows, register), register);
      });
    }

    test("finds a request by its seller", async () => {
      const { id, order } = Object.values(frozenDocuments).find((document) => document.order);
      const { rows } = await searchRecords(backend.context(), "lakshmi", { text: order.sellerName });
      assert.ok(rows.some((row) => row.id === id));
    });

    test("finds a user by their address", async () => {
      const input = { collection: "users", text: "quality.head@mohar.example" };
      const { rows } = await searchDirectory(backend.context(), "lakshmi", input);
      assert.deepEqual(
        rows.map((row) => row.id),
        ["joseph"],
      );
    });
  });
}
