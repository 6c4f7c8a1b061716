import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import { addDays, formatDay, getDay } from "../../domain/days";
import type { AnyRecord, User } from "../../domain/model";
import { getOrderValues } from "../../lib/forms/orderForm";
import { paths } from "../../lib/paths";
import { getSheetKey } from "../../lib/storage/attemptInputs";
import { createAttemptStorage } from "../../lib/storage/attemptStorage";
import { fillInput, findEnabledControl, getOpenModals, getTopLayerQueries, pressButton } from "./support/actions";
import { launchApp, launchAppAs, terminateApp } from "./support/app";
import { callableRequests, delayNextRequest, dropNextReply, dropNextRequest } from "./support/callables";
import { backend, company, PASSWORD } from "./support/company";
import { waitForStoredText } from "./support/storage";

const UNCONFIRMED = "Could not confirm that this was saved";

const listActions = async (record: AnyRecord) => (await backend.timeline(record)).map(({ action }) => action);
const selectChip = async (name: string) => fireEvent.press(await findEnabledControl("radio", name));

async function saveUser(user: Partial<User>, changes: Partial<User> = {}) {
  const input = { id: user.id, version: user.version, fields: { ...user, ...changes } };
  return backend.read("users", (await backend.call("setUpUser", company.admin, input)).id);
}

async function createUser(roles: User["roles"]) {
  const id = crypto.randomUUID();
  const fields = { email: `${id}@example.com`, displayName: "Uma", roles, departmentId: null, active: true };
  const user = await saveUser({ id, version: 0, ...fields });
  await backend.auth.updateUser(user.id, { password: PASSWORD });
  return user;
}

test("a correction whose reply is lost is announced as saved", async () => {
  await launchAppAs(company.buyer, paths.record(await company.requestIn("placed")));
  await pressButton(/^More for order/);
  await pressButton("Correct order");
  await fillInput("Seller name", "Malabar Traders");
  await fillInput("Note", "Wrong seller");
  dropNextReply("recordOrder");

  await pressButton("Save order");

  await screen.findByText("Order corrected");
  expect(getOpenModals()).toHaveLength(0);
});

test("a one-tap command whose reply is lost is announced as saved", async () => {
  const request = await company.requestIn("hod_approved");
  await launchAppAs(company.buyer, paths.record(request));
  dropNextReply("assignBuyer");

  await pressButton("Assign to me");

  expect(await screen.findByText(`${request.number}: Assigned to you`)).toBeOnTheScreen();
});

describe("an unconfirmed comment", () => {
  async function postUnconfirmedComment() {
    const nfa = await company.nfaIn("submitted");
    await launchAppAs(company.hod, paths.record(nfa));
    await pressButton("Add a comment");
    await fillInput("Comment", "Which lab?");
    await pressButton("Post comment");
    await screen.findByText(UNCONFIRMED);
    return nfa;
  }

  test("is announced when its request arrives late", async () => {
    const request = delayNextRequest("addComment");
    await postUnconfirmedComment();
    await screen.findByText(/^The server does not have it yet/);

    const deliverRequest = await request;
    await deliverRequest();

    expect(await screen.findByText("Comment posted")).toBeOnTheScreen();
  });

  test("is not sent again by a restart", async () => {
    dropNextRequest("addComment");
    const nfa = await postUnconfirmedComment();
    await terminateApp();

    launchApp(paths.record(nfa));
    await pressButton("Add a comment");

    await screen.findByText(/^The server does not have it yet/);
    expect(await listActions(nfa)).toEqual(["submit"]);
  });
});

describe("the status sheet", () => {
  let request: AnyRecord;

  beforeEach(async () => {
    request = await company.requestIn("placed");
    await launchAppAs(company.buyer, paths.record(request));
    await pressButton("Update status");
    await selectChip("Delivered");
  });

  test("restores the chosen status with its note after a restart", async () => {
    await fillInput("Note", "Handed over at the gate");
    await waitForStoredText("Handed over at the gate");
    await terminateApp();

    launchApp(paths.record(request));
    await pressButton("Update status");

    await findEnabledControl("button", "Mark as delivered");
    expect(screen.getByLabelText("Note")).toHaveDisplayValue("Handed over at the gate");
  });

  test("clears the error of one status when another is chosen", async () => {
    await pressButton("Mark as delivered");
    await screen.findByText("Note required");

    await selectChip("Shipped");

    expect(screen.queryByText("Note required")).not.toBeOnTheScreen();
  });
});

describe("an order ID that is already recorded", () => {
  let otherRequestNumber: string;
  let orderId: string;

  beforeEach(async () => {
    const [request, otherRequest] = await Promise.all([company.requestIn("placed"), company.requestIn("placed")]);
    otherRequestNumber = otherRequest.number;
    orderId = otherRequest.order.marketplaceOrderId;
    await launchAppAs(company.buyer, paths.record(request));
    await pressButton(/^More for order/);
    await pressButton("Correct order");
    await fillInput("Marketplace order ID", orderId);
    await fillInput("Note", "Mistyped");
    await pressButton("Save order");
    await screen.findByText("Order ID already recorded");
  });

  test("names the request that has it for as long as the field holds it", async () => {
    await fillInput("Seller name", "Malabar Traders");

    expect(screen.getByText(new RegExp(otherRequestNumber))).toBeOnTheScreen();
  });

  test("is kept when the sheet is closed", async () => {
    await pressButton("Close");

    await pressButton(/^More for order/);
    await pressButton("Correct order");

    expect(await screen.findByLabelText("Marketplace order ID")).toHaveDisplayValue(orderId);
  });
});

describe("input that is kept for later", () => {
  async function keepForLater() {
    await pressButton("Close");
    await pressButton("Keep for later");
  }

  test("does not decline the only line of a resubmitted request", async () => {
    const request = await company.requestIn("submitted");
    await launchAppAs(company.hod, paths.record(request));
    await pressButton("Approve");
    fireEvent.press(getTopLayerQueries().getByRole("checkbox", { name: /USB keyboard/ }));
    await keepForLater();
    const sentBack = await company.act("decideRequest", company.hod, request, {
      decision: "send_back",
      remarks: "Only one of these",
    });
    const fields = company.requestFields(request.nfaId, { lines: request.lines.slice(0, 1) });
    await company.act("submitRequest", company.requester, sentBack, { fields });
    await screen.findByText("This was edited while you had it open");

    await pressButton("Approve");

    await screen.findByText("Restored what you typed");
    expect(screen.getByText("Approve ₹750.00?")).toBeOnTheScreen();
  });

  test("keeps the default order date of the day on which it was typed", async () => {
    const request = await company.requestIn("with_buyer");
    const yesterday = addDays(getDay(Date.now()), -1);
    const initialValues = getOrderValues(null, yesterday);
    const input = { attemptId: "attempt", initialValues, values: { ...initialValues, sellerName: "Malabar Traders" } };
    const key = getSheetKey(request.id, "record_order");
    await createAttemptStorage(company.buyer.id).put(key, { format: 2, key, input, editedAt: 0, calls: [] });
    await launchAppAs(company.buyer, paths.record(request));

    await pressButton("Record order");

    await screen.findByDisplayValue("Malabar Traders");
    expect(screen.getByLabelText(`Order date: ${formatDay(yesterday)}`)).toBeOnTheScreen();
  });

  test("can become a second refund after its earlier call is found stored", async () => {
    async function openRefundSheet() {
      await pressButton(/^More for order/);
      await pressButton("Record refund");
    }
    const request = await company.requestIn("placed");
    await launchAppAs(company.buyer, paths.record(request));
    await openRefundSheet();
    await fillInput("Amount refunded (₹)", "250");
    await fillInput("Note", "One was faulty");
    const delayedRequest = delayNextRequest("recordRefund");
    await pressButton("Save refund");
    await screen.findByText(UNCONFIRMED);
    await fillInput("Amount refunded (₹)", "100");
    const deliverRequest = await delayedRequest;
    await deliverRequest();
    await screen.findByText("Your earlier attempt went through");
    await screen.findByText("Up to ₹1,699.50.");
    await keepForLater();

    await openRefundSheet();
    await pressButton("Save refund");

    await screen.findByText("Refund recorded");
    expect((await company.reload(request)).refunds.map(({ amountPaise }) => amountPaise)).toEqual([25_000, 10_000]);
  });
});

test("saving a user after a conflict does not restore a role that another admin removed", async () => {
  const user = await createUser(["requester", "admin"]);
  await launchAppAs(company.admin, `/admin/users/${user.id}`);
  await pressButton("Edit");
  fireEvent.press(getTopLayerQueries().getByRole("checkbox", { name: "Buyer" }));
  await saveUser(user, { roles: ["requester"] });
  await pressButton("Save");
  await screen.findByText("This record changed; reloaded");
  await getTopLayerQueries().findByRole("checkbox", { name: "Admin", checked: false });

  await pressButton("Save");

  await screen.findByText("User saved");
  expect((await backend.read("users", user.id)).roles).toEqual(["requester", "buyer"]);
});

test("an unsent form returns to a user who is deactivated and reactivated", async () => {
  const user = await createUser(["requester"]);
  await launchAppAs(user, paths.newNfa());
  await fillInput("Title", "Standing desks");
  await waitForStoredText("Standing desks");
  const deactivatedUser = await saveUser(user, { active: false });
  await screen.findByText("Access not set up; contact your administrator");
  await saveUser(deactivatedUser, { active: true });
  await terminateApp();

  await launchAppAs(user);

  expect(await screen.findByText("Standing desks")).toBeOnTheScreen();
});

test("sign-out removes a decision's toast", async () => {
  await launchAppAs(company.hod, paths.record(await company.nfaIn("submitted")));
  await pressButton("Approve");
  await screen.findByLabelText(/^Remarks/);
  await pressButton("Approve");
  await findEnabledControl("button", "Undo");
  act(() => router.push("/account"));

  await pressButton("Sign out");

  await screen.findByLabelText("Password");
  expect(screen.queryByText("Undo")).not.toBeOnTheScreen();
});

test("opening a sheet warms up its callable", async () => {
  await launchAppAs(company.hod, paths.record(await company.nfaIn("submitted")));

  await pressButton("Approve");

  await waitFor(() => expect(callableRequests).toContainEqual({ name: "decideNfa", isWarmUp: true }));
});

test("the Submit sheet keeps its Modal when its content is replaced", async () => {
  const draft = await company.nfaIn("draft", { fields: { budgetRef: "" } });
  await launchAppAs(company.requester, paths.record(draft));
  await screen.findByTestId("timeline-event");
  await pressButton("Submit");
  await screen.findByText("Not ready to submit");
  const modalInstance = getOpenModals()[0].instance;

  await company.act("editNfa", company.requester, draft, { fields: company.nfaFields() });

  await screen.findByText(`Submit ${draft.number}?`);
  expect(getOpenModals().map(({ instance }) => instance === modalInstance)).toEqual([true]);
});
