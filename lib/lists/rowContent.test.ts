import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY_MS } from "../../domain/days";
import type { AnyRecord, Line, Nfa, Order, PurchaseRequest } from "../../domain/model";
import { getRowContent, type RowContext } from "./rowContent";

const parseIst = (dateTime: string) => Date.parse(`${dateTime}+05:30`);
const NOW = parseIst("2027-01-20T12:00");

const createLine = (description: string) => ({ id: description, description }) as Line;
const createOrder = (marketplaceOrderId: string, cancelledAt: number | null = null) =>
  ({ marketplaceOrderId, cancelledAt }) as Order;

const COMMON_FIELDS = {
  title: "Stationery",
  status: "submitted",
  requesterId: "ravi",
  requesterName: "Ravi",
  createdAt: parseIst("2027-01-02T09:00"),
  round: 1,
};

const createNfa = (fields: Partial<Nfa>) =>
  ({
    ...COMMON_FIELDS,
    kind: "nfa",
    lines: [],
    estimatedTotalPaise: 0,
    requestedPaise: 0,
    requestCount: 0,
    ...fields,
  }) as Nfa;

const createRequest = (fields: Partial<PurchaseRequest> = {}) =>
  ({
    ...COMMON_FIELDS,
    kind: "pr",
    number: "PR-2027-00007",
    lines: ["Gel pens", "Stapler", "A4 paper"].map(createLine),
    declinedLineIds: [],
    estimatedTotalPaise: 90_000,
    approvedTotalPaise: null,
    paidPaise: null,
    orders: [],
    dueDate: null,
    ...fields,
  }) as PurchaseRequest;

const createPlacedRequest = (fields: Partial<PurchaseRequest> = {}) =>
  createRequest({ status: "placed", approvedTotalPaise: 90_000, paidPaise: 85_000, dueDate: "2027-01-22", ...fields });

const getRow = (record: AnyRecord, context: RowContext = "default", now = NOW) =>
  getRowContent(context, { record, viewerId: "viewer", now });

const amountCases: [title: string, record: AnyRecord, label: string | null, amount: string | null][] = [
  ["an NFA with items", createNfa({ estimatedTotalPaise: 90_000 }), "About", "₹900.00"],
  ["an NFA with requests", createNfa({ estimatedTotalPaise: 90_000, requestedPaise: 95_000 }), null, "₹950.00"],
  ["an approved NFA without requests", createNfa({ status: "approved" }), "No requests yet", null],
  ["an NFA whose only request does not count", createNfa({ status: "approved", requestCount: 1 }), null, null],
  ["a rejected NFA", createNfa({ status: "rejected" }), null, null],
  ["a submitted request", createRequest(), null, "₹900.00"],
  ["a partly approved request", createRequest({ approvedTotalPaise: 40_000 }), null, "₹400.00"],
  ["an ordered request", createPlacedRequest(), "Paid", "₹850.00"],
  ["a fully refunded request", createPlacedRequest({ paidPaise: 0 }), "Paid", "₹0.00"],
];

for (const [title, record, label, amount] of amountCases) {
  test(`the amount on the row of ${title}`, () => {
    const row = getRow(record);
    assert.deepEqual([row.amountLabel, row.amount], [label, amount]);
  });
}

test("a request's row has its title and its items", () => {
  const { heading, summary } = getRow(createRequest());
  assert.deepEqual([heading, summary], ["Stationery", "Gel pens and 2 more"]);
});

test("the items leave out declined lines", () => {
  assert.equal(getRow(createRequest({ declinedLineIds: ["Gel pens"] })).summary, "Stapler and 1 more");
});

test("under its NFA, a request is headed by its items", () => {
  assert.equal(getRow(createRequest(), "nfa").heading, "Gel pens and 2 more");
});

const dateCases: [RowContext, AnyRecord, string][] = [
  ["default", createRequest(), "Created 2 Jan"],
  ["queue", createRequest({ lastSubmittedAt: parseIst("2027-01-05T09:00") }), "Since 5 Jan"],
  ["ready", createRequest({ approvedAt: parseIst("2027-01-06T09:00") }), "Since 6 Jan"],
  ["order", createPlacedRequest(), "Due 22 Jan"],
  ["order", createPlacedRequest({ status: "delivered" }), "Closes 22 Jan"],
  ["order", createPlacedRequest({ status: "delivered", isReadyToClose: true }), "Delivered 22 Jan"],
  ["closed", createPlacedRequest({ status: "closed", closedAt: parseIst("2027-01-15T00:10") }), "Closed 15 Jan"],
];

for (const [context, record, expectedDate] of dateCases) {
  test(`a row in the ${context} context shows its sort date as "${expectedDate}"`, () => {
    assert.equal(getRow(record, context).date, expectedDate);
  });
}

test("a list of one status does not repeat it", () => {
  assert.equal(getRow(createRequest({ status: "sent_back" }), "one-status").tag, null);
});

test("a status that needs no attention has no colour", () => {
  assert.deepEqual(getRow(createPlacedRequest()).tag, { label: "Placed", tone: "quiet" });
});

test("a wait in the queue gets a colour at three days", () => {
  const getTag = (waitMs: number) => getRow(createRequest({ lastSubmittedAt: NOW - waitMs }), "queue").tag;

  assert.deepEqual(getTag(3 * DAY_MS - 1), { label: "Waiting 2 days" });
  assert.deepEqual(getTag(3 * DAY_MS), { label: "Waiting 3 days", tone: "waiting" });
});

test("an order is late from midnight IST after its due date", () => {
  const midnight = parseIst("2027-01-23T00:00");

  assert.deepEqual(getRow(createPlacedRequest(), "default", midnight - 1).notices, []);
  assert.deepEqual(getRow(createPlacedRequest(), "default", midnight).notices, [
    { label: "1 day late", tone: "waiting" },
  ]);
});

test("a delivered order is not late", () => {
  assert.deepEqual(getRow(createPlacedRequest({ status: "delivered", dueDate: "2027-01-10" })).notices, []);
});

test("a reported problem takes precedence over lateness", () => {
  const request = createPlacedRequest({ hasProblem: true, dueDate: "2027-01-10" });
  assert.deepEqual(getRow(request, "order").tag, { label: "Problem reported", tone: "bad" });
});

test("an open order's row names its standing orders", () => {
  const orders = [createOrder("OD-CANCELLED", NOW), createOrder("OD-11111"), createOrder("OD-22222")];
  assert.equal(getRow(createPlacedRequest({ orders }), "order").summary, "OD-11111 and 1 more");
});

test("the buyer's own orders name the requester instead of repeating the buyer", () => {
  assert.equal(getRow(createPlacedRequest({ buyerId: "viewer" }), "own-order").reference, "PR-2027-00007 · Ravi");
});
