import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import type { OrderDetails, PurchaseRequest } from "../../domain/model";
import { paths } from "../../lib/paths";
import { expectRecordStatus, fillInput, findEnabledControl, getOpenModals, pressButton } from "./support/actions";
import { launchAppAs } from "./support/app";
import { dropNextReply } from "./support/callables";
import { company } from "./support/company";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));

async function selectOrderAction({ marketplaceOrderId }: OrderDetails, label: string) {
  await pressButton(`More for order ${marketplaceOrderId}`);
  await pressButton(label);
}

async function selectRecordAction(label: string) {
  await pressButton("More");
  await pressButton(label);
}

async function confirmSheet(label: string) {
  await pressButton(label);
  await waitFor(() => expect(getOpenModals().length).toBe(0));
}

function recordRefund(request: PurchaseRequest, refundId: string) {
  const { marketplaceOrderId, orderDate } = request.order;
  const refund = { marketplaceOrderId, refundId, amountPaise: 25_000, refundDate: orderDate, note: "One was faulty" };
  return company.act("recordRefund", company.buyer, request, refund);
}

test("the requester reports a problem instead of confirming delivery", async () => {
  await launchAppAs(company.requester, paths.record(await company.requestIn("delivered")));

  await pressButton("Report a problem");
  fireEvent.press(await screen.findByRole("checkbox", { name: "Damaged" }));
  await confirmSheet("Report a problem");

  await expectRecordStatus("Placed");
});

test("the buyer reads a reported problem above the order", async () => {
  const delivered = await company.requestIn("delivered");
  const request = await company.act("reportProblem", company.requester, delivered, { note: "Wrong item" });

  await launchAppAs(company.buyer, paths.record(request));

  expect(await screen.findByLabelText("Reported problem")).toHaveTextContent(/Wrong item/);
});

test("the buyer undoes the last step", async () => {
  await launchAppAs(company.buyer, paths.record(await company.requestIn("out_for_delivery")));

  await selectRecordAction("Undo last step");
  await fillInput("Note", "Tapped by mistake");
  await confirmSheet("Undo last step");

  await expectRecordStatus("Shipped");
});

test("an invoice reference is added to the second order, without a note", async () => {
  const order = company.orderFields({ actualAmountPaise: 100 });
  const request = await company.act("addOrder", company.buyer, await company.requestIn("placed"), { order });
  await launchAppAs(company.buyer, paths.record(request));

  await selectOrderAction(order, "Add invoice reference");
  await fillInput("Invoice reference", "INV/26-27/0042");
  await confirmSheet("Save");

  const { orders } = await company.reload(request);
  expect(orders.map(({ invoiceRef }) => invoiceRef)).toEqual([null, "INV/26-27/0042"]);
});

test("the invoice sheet says when the reference was added elsewhere meanwhile", async () => {
  const request = await company.requestIn("placed");
  await launchAppAs(company.buyer, paths.record(request));
  await selectOrderAction(request.order, "Add invoice reference");
  await screen.findAllByTestId("timeline-event");

  await company.act("recordOrder", company.buyer, request, { order: { ...request.order, invoiceRef: "INV-7" } });

  expect(await screen.findByText("This order now has invoice INV-7.")).toBeOnTheScreen();
});

test("the second of two refunds is removed", async () => {
  const request = await recordRefund(await recordRefund(await company.requestIn("closed"), "first"), "second");
  await launchAppAs(company.buyer, paths.record(request));

  await selectOrderAction(request.order, "Remove refund 2");
  await fillInput("Note", "Recorded twice");
  await confirmSheet("Remove refund");

  expect((await company.reload(request)).refunds).toMatchObject([{ refundId: "first" }]);
});

test("a refund above what is left of the order is refused at its field", async () => {
  const request = await recordRefund(await company.requestIn("placed"), "first");
  await launchAppAs(company.buyer, paths.record(request));

  await selectOrderAction(request.order, "Record refund");
  await fillInput("Amount refunded (₹)", "1699.51");
  await fillInput("Note", "The rest came back");
  await pressButton("Save refund");

  expect(await screen.findByText("At most ₹1,699.50 of this order is left to refund.")).toBeOnTheScreen();
});

test("a full refund whose reply is lost is recorded once", async () => {
  const request = await company.requestIn("placed");
  await launchAppAs(company.buyer, paths.record(request));
  await selectOrderAction(request.order, "Record refund");
  fireEvent.press(await findEnabledControl("radio", "All of it"));
  await fillInput("Note", "Everything was returned");
  dropNextReply("recordRefund");

  await confirmSheet("Save refund");

  expect((await company.reload(request)).refunds).toMatchObject([{ amountPaise: 194_950 }]);
});

test("Record order offers the buyer's recent sellers", async () => {
  await company.requestIn("placed", { order: { sellerName: "Northline Retail" } });
  await launchAppAs(company.buyer, paths.record(await company.requestIn("with_buyer")));

  await pressButton("Record order");
  fireEvent.press(await findEnabledControl("radio", "Northline Retail"));

  await waitFor(() => expect(screen.getByLabelText("Seller name")).toHaveDisplayValue("Northline Retail"));
});

test("Same as approved fills in the total of the approved lines", async () => {
  const submitted = await company.requestIn("submitted");
  const decision = { decision: "approve", declinedLineIds: [submitted.lines[0].id], remarks: "Keyboards in stock" };
  const approved = await company.act("decideRequest", company.hod, submitted, decision);
  await launchAppAs(company.buyer, paths.record(await company.act("assignBuyer", company.buyer, approved)));

  await pressButton("Record order");
  fireEvent.press(await findEnabledControl("radio", "Same as approved"));

  await waitFor(() => expect(screen.getByLabelText("Actual amount paid (₹)")).toHaveDisplayValue("1199.50"));
});

test("an order ID can be copied", async () => {
  const request = await company.requestIn("placed");
  await launchAppAs(company.buyer, paths.record(request));

  await pressButton(/^Copy order ID/);

  await screen.findByText("Copied");
  expect(setStringAsync).toHaveBeenLastCalledWith(request.order.marketplaceOrderId);
});

test("the delivery address can be copied", async () => {
  await launchAppAs(company.buyer, paths.record(await company.requestIn("with_buyer")));

  await pressButton(/^Copy .*address/);

  await screen.findByText("Copied");
  expect(setStringAsync).toHaveBeenLastCalledWith(company.location.addressText);
});
