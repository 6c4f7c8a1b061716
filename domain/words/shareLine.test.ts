import assert from "node:assert/strict";
import { test } from "node:test";
import type { Nfa, PurchaseRequest } from "../model";
import { formatShareLine } from "./shareLine";

const nfa = {
  kind: "nfa",
  number: "NFA-1",
  title: "Pens",
  status: "submitted",
  requestedPaise: 0,
  estimatedTotalPaise: 0,
} as Nfa;

test("an NFA without items has no amount", () => {
  assert.equal(formatShareLine(nfa), "NFA-1, “Pens”, is waiting for your approval");
});

test("an NFA's expected cost is marked as approximate", () => {
  assert.equal(
    formatShareLine({ ...nfa, estimatedTotalPaise: 90_000 }),
    "NFA-1, “Pens”, about ₹900.00, is waiting for your approval",
  );
});

test("a partly approved request gives its approved total", () => {
  const totals = { estimatedTotalPaise: 90_000, approvedTotalPaise: 50_000, paidPaise: null };
  const request = { kind: "pr", number: "PR-1", title: "Pens", status: "hod_approved", ...totals } as PurchaseRequest;
  assert.equal(formatShareLine(request), "PR-1, “Pens”, ₹500.00, is approved and ready to order");
});
