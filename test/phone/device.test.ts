import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen } from "@testing-library/react-native";
import type { PurchaseRequest } from "../../domain/model";
import { paths } from "../../lib/paths";
import { expectRecordStatus, fillInput, findEnabledControl, pressButton } from "./support/actions";
import { launchApp, launchAppAs, terminateApp } from "./support/app";
import { company, PASSWORD } from "./support/company";
import { setAppState, setConnected, setConnectedWithoutEvent } from "./support/device";

const OFFLINE_MESSAGE = "You are offline. Connect to continue";

describe("the session", () => {
  test("signing in opens Home", async () => {
    launchApp();

    await fillInput("Work e-mail", company.requester.email);
    await fillInput("Password", PASSWORD);
    await pressButton("Sign in");

    expect(await screen.findByRole("heading", { name: company.requester.displayName })).toBeOnTheScreen();
  });

  test("the user stays signed in after a restart", async () => {
    await launchAppAs(company.requester);
    await screen.findByText(company.requester.displayName);
    await terminateApp();
    // The phone has no saved copy of this NFA, so only a restored credential can load it.
    const nfa = await company.nfaIn("submitted");

    launchApp(paths.record(nfa));

    expect(await screen.findByRole("heading", { name: nfa.number })).toBeOnTheScreen();
  });

  test("the user stays signed out after a restart", async () => {
    await launchAppAs(company.requester, "/account");
    await pressButton("Sign out");
    await screen.findByLabelText("Password");
    await terminateApp();

    launchApp();

    expect(await screen.findByRole("button", { name: "Sign in" })).toBeOnTheScreen();
  });
});

describe("the connection", () => {
  let submittedRequest: PurchaseRequest;

  beforeAll(async () => {
    submittedRequest = await company.requestIn("submitted");
  });

  async function openSubmittedRequest() {
    await launchAppAs(company.hod, paths.record(submittedRequest));
    await findEnabledControl("button", "Approve");
  }

  test("going offline shows the banner", async () => {
    await openSubmittedRequest();

    setConnected(false);

    expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
  });

  test("going offline disables Approve", async () => {
    await openSubmittedRequest();

    setConnected(false);

    expect(screen.getByRole("button", { name: "Approve" })).toBeDisabled();
  });

  test("reconnecting loads a change that was made meanwhile", async () => {
    const nfa = await company.nfaIn("submitted");
    await launchAppAs(company.requester, paths.record(nfa));
    await expectRecordStatus("Submitted");
    setConnected(false);
    await company.act("decideNfa", company.hod, nfa, { decision: "approve" });

    setConnected(true);

    await expectRecordStatus("Approved");
  });

  test("returning to the foreground detects a connection that came back in the background", async () => {
    await openSubmittedRequest();
    setConnected(false);
    setAppState("background");
    setConnectedWithoutEvent(true);

    setAppState("active");

    expect(await findEnabledControl("button", "Approve")).toBeOnTheScreen();
  });
});

test("an unsent form is written to storage without waiting for a timer", async () => {
  await launchAppAs(company.requester, paths.newNfa());
  const titleInput = await screen.findByLabelText("Title");

  fireEvent.changeText(titleInput, "Standing");
  fireEvent.changeText(titleInput, "Standing desks");
  await Promise.resolve();

  expect(AsyncStorage.setItem).toHaveBeenCalledWith(
    expect.stringContaining(paths.newNfa()),
    expect.stringContaining("Standing desks"),
  );
});
