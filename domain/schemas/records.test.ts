import assert from "node:assert/strict";
import { test } from "node:test";
import { nfaComplete, nfaDraft, orderDetails, requestComplete, requestDraft } from "./records";

const errorsOf = (schema, input) =>
  Object.fromEntries(schema.safeParse(input).error?.issues.map(({ path, message }) => [path.join("."), message]) ?? []);

const line = { id: "a", description: "Mouse", itemUrl: null, quantity: 3, unitEstimatePaise: 25_000 };
const requestWith = (...lines) => ({ nfaId: "nfa", deliveryLocationId: "pune", lines });
const order = {
  marketplaceOrderId: "408-1234567-1234567",
  orderDate: "2027-01-07",
  sellerName: "M/s. R&K (India)",
  expectedDeliveryDate: "2027-01-07",
  invoiceRef: "INV/26-27/0042",
  actualAmountPaise: 75_000,
};

test("a title is 3 to 120 characters of any script", () => {
  for (const title of ["पेन", "UPS", "பேனா", "ಪೆನ್", "কলম", "قلم", '24" monitor', "प".repeat(120)])
    assert.equal(nfaDraft.parse({ title }).title, title);
  assert.deepEqual(errorsOf(nfaDraft, { title: " TV " }), { title: "Use at least 3 characters" });
  assert.deepEqual(errorsOf(nfaDraft, { title: "a".repeat(121) }), { title: "Use at most 120 characters" });
});

test("an NFA needs only a title as a draft, and every field to be submitted", () => {
  const draft = { title: "UPS", justification: "Power cut" };
  assert.deepEqual(errorsOf(nfaDraft, draft), {});
  assert.deepEqual(errorsOf(nfaComplete, draft), {
    justification: "Use at least 10 characters",
    requirementDetails: "Say what is needed",
    budgetRef: "Enter the budget reference",
    departmentId: "Choose a department",
    costCentreId: "Choose a cost centre",
  });
});

test("a draft request needs only its NFA, but what it holds must be well formed", () => {
  assert.deepEqual(requestDraft.parse({ nfaId: "nfa" }), { nfaId: "nfa", lines: [], deliveryLocationId: null });
  const errors = errorsOf(requestDraft, requestWith({ id: "a" }, { id: "b", itemUrl: "www.amazon.in", quantity: NaN }));
  assert.deepEqual(Object.keys(errors), ["lines.1.itemUrl", "lines.1.quantity"]);
});

test("a submitted line needs a description or a link, and shows all its errors at once", () => {
  assert.deepEqual(
    errorsOf(requestComplete, requestWith({ ...line, description: "", itemUrl: "https://amzn.in/d/aB3" })),
    {},
  );
  assert.deepEqual(errorsOf(requestComplete, requestWith(line, { id: "b", description: " " })), {
    "lines.1.description": "Enter a description or a link",
    "lines.1.quantity": "Use a whole number from 1 to 9,999",
    "lines.1.unitEstimatePaise": "Enter an amount in rupees, like 1,199.50",
  });
});

test("a request holds 1 to 50 lines, each with its own ID", () => {
  const withLines = (length) => requestWith(...Array.from({ length }, (_, id) => ({ ...line, id: String(id) })));
  assert.deepEqual(errorsOf(requestComplete, withLines(0)), { lines: "Add at least one line" });
  assert.deepEqual(errorsOf(requestComplete, withLines(50)), {});
  assert.deepEqual(errorsOf(requestComplete, withLines(51)), { lines: "A request holds at most 50 lines" });
  assert.deepEqual(errorsOf(requestComplete, requestWith(line, line)), { lines: "Each line needs its own ID" });
});

test("fields that are the server's are dropped", () => {
  const sent = { ...requestWith(line), estimatedTotalPaise: 1, status: "hod_approved", hodId: "me" };
  assert.deepEqual(requestComplete.parse(sent), requestWith(line));
});

test("invoice, budget and seller are kept exactly", () => {
  assert.deepEqual(orderDetails.parse(order), order);
  assert.equal(nfaDraft.parse({ title: "UPS", budgetRef: "Capex/26-27/0042" }).budgetRef, "Capex/26-27/0042");
  assert.equal(orderDetails.parse({ ...order, invoiceRef: "" }).invoiceRef, null);
});

test("delivery cannot be expected before the order date", () => {
  assert.deepEqual(errorsOf(orderDetails, { ...order, expectedDeliveryDate: "2027-01-06" }), {
    expectedDeliveryDate: "Choose a date on or after the order date",
  });
});
