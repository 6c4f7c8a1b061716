import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { getDay } from "../../domain/days";
import { views, type ViewName } from "../../domain/lookups/records";
import { STATUSES } from "../../domain/model";
import { toQuery } from "../../functions/src/store/queries";
import { ownBackend } from "../support/backend";
import { makeCompany, type Company } from "../support/company";

const NOW = Date.parse("2027-03-05T10:00:00+05:30");

const backend = ownBackend();
let company: Company;

before(async () => {
  company = await makeCompany(backend);
  await company.nfaIn("sent_back", { now: NOW });
  for (const status of STATUSES.pr) await company.requestIn(status, { now: NOW });
});
after(backend.wipe);

const OPEN_ORDERS = ["pr with_buyer", "pr placed", "pr shipped", "pr out_for_delivery", "pr delivered"];

const expectedRecordsByView: Partial<Record<ViewName, string[]>> = {
  drafts: ["pr draft"],
  "sent-back": ["nfa sent_back", "pr sent_back"],
  "to-confirm": ["pr delivered"],
  "ready-to-order": ["pr hod_approved"],
  "open-orders": OPEN_ORDERS,
  "all-open": ["pr submitted", "pr sent_back", "pr hod_approved", ...OPEN_ORDERS],
  "closed-this-month": ["pr closed"],
};

for (const [viewName, expectedRecords] of Object.entries(expectedRecordsByView)) {
  test(`Home's ${viewName} card holds exactly its kinds and statuses`, async () => {
    const lookups = views[viewName](await backend.read("users", company.requester.id), getDay(NOW));

    const snapshots = await Promise.all(lookups.map((lookup) => toQuery(backend.db, lookup).get()));

    const records = snapshots.flatMap(({ docs }) => docs.map((doc) => `${doc.get("kind")} ${doc.get("status")}`));
    assert.deepEqual(records.sort(), [...expectedRecords].sort());
  });
}
