import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, waitFor } from "@testing-library/react-native";
import type { AnyRecord } from "../../domain/model";
import { paths } from "../../lib/paths";
import { expectRecordStatus, fillInput, findEnabledControl, pressButton } from "./support/actions";
import { launchApp, launchAppAs, terminateApp } from "./support/app";
import {
  callableRequests,
  delayNextReply,
  delayNextRequest,
  dropNextReply,
  setCallablesReachable,
} from "./support/callables";
import { backend, company } from "./support/company";
import { failStorageWrites, waitForStoredText } from "./support/storage";

const UNCONFIRMED = "Could not confirm that this was saved";
const OFFLINE_MESSAGE = "You are offline. Connect to continue";

const createUniqueTitle = () => `Desks ${crypto.randomUUID()}`;
const countNfas = async (title: string) => (await backend.db.collection("nfas").where("title", "==", title).get()).size;

// The double-tap guard disables the button too, but without dimming it.
const expectSubmitUnavailable = () =>
  expect(screen.getByRole("button", { name: "Submit", disabled: true })).toHaveStyle({ opacity: 0.45 });

/** Taps `buttonName`, and returns once the server has stored the call. The app gets no reply. */
async function pressWithoutReply(buttonName: string, callableName: string) {
  const stored = delayNextReply(callableName);
  await pressButton(buttonName);
  return stored;
}

async function submitEditAndTerminate(draft: AnyRecord) {
  await launchAppAs(company.requester, paths.edit(draft));
  await fillInput("Title", "Standing desks");
  await pressWithoutReply("Submit", "submitNfa");
  await terminateApp();
}

describe("a submission without a reply", () => {
  test("leads to its record without another call", async () => {
    await launchAppAs(company.requester, paths.edit(await company.nfaIn("draft")));
    dropNextReply("submitNfa");

    await pressButton("Submit");

    await expectRecordStatus("Submitted");
    expect(callableRequests.filter(({ name, isWarmUp }) => name === "submitNfa" && !isWarmUp)).toHaveLength(1);
  });

  test("is announced and cleared from Home after a restart", async () => {
    await submitEditAndTerminate(await company.nfaIn("draft"));

    launchApp();

    await screen.findByText("Standing desks: Submitted for approval");
    expect(screen.queryByText(/Unsent|Not confirmed/)).not.toBeOnTheScreen();
  });

  test("does not stand in for the resubmission after a send-back", async () => {
    const draft = await company.nfaIn("draft");
    await submitEditAndTerminate(draft);
    const decision = { decision: "send_back", remarks: "Which budget?" };
    await company.act("decideNfa", company.hod, await company.reload(draft), decision);
    launchApp(paths.record(draft));

    await pressButton("Edit and resubmit");
    await pressButton("Resubmit");

    await expectRecordStatus("Submitted");
    expect(await company.reload(draft)).toMatchObject({ status: "submitted", round: 2 });
  });

  test("is named by the next Raise again, after a restart", async () => {
    const original = await company.nfaIn("rejected");
    await launchAppAs(company.requester, paths.copy(original));
    await pressWithoutReply("Submit", "submitNfa");
    await terminateApp();
    launchApp(paths.record(original));
    await screen.findByText(/Submitted for approval/);

    await pressButton("Raise again");

    await screen.findByText(/^This was already submitted as NFA-/);
    expectSubmitUnavailable();
  });

  test("creates one record when Raise again repeats it before it arrives", async () => {
    const title = createUniqueTitle();
    await launchAppAs(company.requester, paths.record(await company.nfaIn("rejected", { fields: { title } })));
    const firstRequest = delayNextRequest("submitNfa");
    await pressButton("Raise again");
    await pressButton("Submit");
    await screen.findByText(UNCONFIRMED);
    await pressButton("Back");

    await pressButton("Raise again");
    await pressButton("Submit");
    await expectRecordStatus("Submitted");
    const deliverFirstRequest = await firstRequest;
    await deliverFirstRequest();

    // The original and its one copy.
    expect(await countNfas(title)).toBe(2);
  });
});

describe("several unsent forms", () => {
  async function openNewNfa() {
    await pressButton("Raise an NFA or request");
    await pressButton(/^New NFA/);
  }

  test("New NFA opens blank while another NFA is unsent", async () => {
    await launchAppAs(company.requester, paths.newNfa());
    await fillInput("Title", "Standing desks");
    await pressButton("Back");

    await openNewNfa();

    expect(await screen.findByLabelText("Title")).toHaveDisplayValue("");
  });

  test("a late reply to one form leaves the next one stored", async () => {
    await launchAppAs(company.requester, paths.newNfa());
    await fillInput("Title", "Standing desks");
    const deliverReply = await pressWithoutReply("Save draft", "createNfa");
    await pressButton("Back");
    await openNewNfa();
    await fillInput("Title", "Monitor arms");
    await waitForStoredText("Monitor arms");

    deliverReply();
    await screen.findByText(/Draft saved/);
    await terminateApp();
    launchApp();

    await pressButton(/^Monitor arms/);
    expect(await screen.findByLabelText("Title")).toHaveDisplayValue("Monitor arms");
  });
});

describe("unsent edits to a record that was then cancelled", () => {
  let nfa: AnyRecord;

  beforeEach(async () => {
    nfa = await company.nfaIn("sent_back");
    await launchAppAs(company.requester, paths.edit(nfa));
    await fillInput("Title", "Standing desks");
    await waitForStoredText("Standing desks");
    await terminateApp();
    await company.act("cancelNfa", company.requester, nfa);
  });

  test("are explained on Home", async () => {
    launchApp();

    expect(await screen.findByText(new RegExp(`^${nfa.number} is now “Cancelled”`))).toBeOnTheScreen();
  });

  test("cannot be submitted", async () => {
    launchApp(paths.edit(nfa));

    await screen.findByText(`${nfa.number} can no longer be edited`);
    expectSubmitUnavailable();
  });
});

describe("an unsent request whose NFA was then cancelled", () => {
  let nfa: AnyRecord;

  beforeEach(async () => {
    nfa = await company.nfaIn("approved");
    await launchAppAs(company.requester, paths.newRequest(nfa.id));
    await fillInput("Description", "Standing desk");
    await waitForStoredText("Standing desk");
    await terminateApp();
    await company.act("voidRecord", company.requester, nfa, { remarks: "The project was dropped" });
  });

  test("is explained on Home", async () => {
    launchApp();

    expect(await screen.findByText(new RegExp(`^${nfa.number} is now “Cancelled”`))).toBeOnTheScreen();
  });

  test("can be discarded", async () => {
    launchApp(paths.newRequest(nfa.id));
    await screen.findByText("A request needs an approved NFA of your own");

    await pressButton("Discard");
    await pressButton("Discard");

    expect(screen.queryByDisplayValue("Standing desk")).not.toBeOnTheScreen();
  });
});

test("Use the saved record shows the draft that an unconfirmed call stored", async () => {
  await launchAppAs(company.requester, paths.newNfa());
  const request = delayNextRequest("createNfa");
  await fillInput("Title", "Saved title");
  await pressButton("Save draft");
  await screen.findByText(UNCONFIRMED);
  await fillInput("Title", "Later title");
  await waitForStoredText("Later title");
  await terminateApp();
  const deliverRequest = await request;
  await deliverRequest();
  launchApp();

  await pressButton(/^Later title/);
  await pressButton("Use the saved record");

  expect(screen.getByLabelText("Title")).toHaveDisplayValue("Saved title");
});

test("typing after Discard does not bring back the notice of restored input", async () => {
  await launchAppAs(company.requester, paths.newNfa());
  await fillInput("Title", "Abandoned idea");
  await pressButton("Back");
  await pressButton(/^Abandoned idea/);
  await screen.findByText(/^Restored what you typed/);
  await pressButton("Discard");
  await pressButton("Discard");

  await fillInput("Title", "Monitor arms");

  expect(screen.queryByText(/^Restored what you typed/)).not.toBeOnTheScreen();
});

test("with storage full, a submission whose reply is lost still leads to its record", async () => {
  await launchAppAs(company.requester, paths.edit(await company.nfaIn("draft")));
  failStorageWrites();
  await fillInput("Title", "Standing desks");
  await screen.findByText("Could not save on this phone");
  dropNextReply("submitNfa");

  await pressButton("Submit");

  await expectRecordStatus("Submitted");
});

test("a form in storage format 1 that had been submitted is announced as such", async () => {
  const [id, opId, values] = [crypto.randomUUID(), crypto.randomUUID(), company.nfaFields()];
  await backend.call("submitNfa", company.requester, { id, version: 0, opId: `${opId}-submit`, fields: values });
  const form = { format: 1, path: "/nfa/new", title: "Stored", id, version: 0, opId, savedAt: 1799400000000, values };
  await AsyncStorage.setItem(`mohar/form/${company.requester.id}//nfa/new`, JSON.stringify(form));

  await launchAppAs(company.requester);

  expect(await screen.findByText("Stored: Submitted for approval")).toBeOnTheScreen();
});

test("opening a form warms up its callable", async () => {
  await launchAppAs(company.requester, paths.newNfa());

  await waitFor(() => expect(callableRequests).toContainEqual({ name: "submitNfa", isWarmUp: true }));
});

describe("a connection that does not reach the server", () => {
  beforeEach(async () => {
    setCallablesReachable(false);
    await launchAppAs(company.requester, paths.newNfa());
  });

  test("shows the banner and disables Submit", async () => {
    await screen.findByText(OFFLINE_MESSAGE);

    expectSubmitUnavailable();
  });

  test("recovers without a tap", async () => {
    await screen.findByText(OFFLINE_MESSAGE);

    setCallablesReachable(true);

    await findEnabledControl("button", "Submit");
    expect(screen.queryByText(OFFLINE_MESSAGE)).not.toBeOnTheScreen();
  });
});
