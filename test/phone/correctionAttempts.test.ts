import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import type { AnyRecord } from "../../domain/model";
import { paths } from "../../lib/paths";
import { getOpenModals, pressButton } from "./support/actions";
import { launchApp, launchAppAs, terminateApp } from "./support/app";
import { delayNextReply, delayNextRequest, dropNextReply } from "./support/callables";
import { backend, company } from "./support/company";

const REMARKS = "The lab has moved";

const SHEETS = [
  ["Withdraw", "requester", "submitted", "Withdraw", "withdrawRecord", "withdrawn"],
  ["Undo", "hod", "hod_approved", "Undo approval", "undoDecision", "is waiting for you again"],
  ["No longer needed", "requester", "hod_approved", "Cancel request", "voidRecord", "cancelled"],
  ["Cannot be bought", "buyer", "with_buyer", "Cancel request", "voidRecord", "cancelled"],
  ["Return to requester", "buyer", "with_buyer", "Return to requester", "returnRequest", "returned to"],
] as const;

async function openSheet(label: string) {
  await pressButton("More");
  await pressButton(label);
}

const typeRemarks = async () => fireEvent.changeText(await screen.findByLabelText(/^Remarks/), REMARKS);

const countEventsWithRemarks = async (record: AnyRecord) =>
  (await backend.timeline(record)).filter(({ remarks }) => remarks === REMARKS).length;

const expectNoStoredAttempt = () =>
  waitFor(async () =>
    expect((await AsyncStorage.getAllKeys()).filter((key) => key.startsWith("mohar/attempt/"))).toEqual([]),
  );

describe.each(SHEETS)("%s", (label, role, status, confirmLabel, callable, success) => {
  let request: AnyRecord;

  // The screen reader gets the toast's message, and unlike the toast its mock has no timeout.
  const expectSuccessAnnounced = () =>
    waitFor(() =>
      expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
        expect.stringContaining(`${request.number} ${success}`),
      ),
    );

  beforeEach(async () => {
    request = await company.requestIn(status);
    await launchAppAs(company[role], paths.record(request));
    await openSheet(label);
    await typeRemarks();
  });

  test("closes with its success when the reply is lost", async () => {
    dropNextReply(callable);

    await pressButton(confirmLabel);

    await expectSuccessAnnounced();
    await waitFor(() => expect(getOpenModals()).toHaveLength(0));
  });

  test("announces its success at the next launch when the app ends before the reply", async () => {
    const storedCall = delayNextReply(callable);
    await pressButton(confirmLabel);
    await storedCall;
    await terminateApp();

    launchApp("/account");

    await expectSuccessAnnounced();
    await expectNoStoredAttempt();
  });

  test("acts once when it is retried after a restart and the first request arrives late", async () => {
    const delayedRequest = delayNextRequest(callable);
    await pressButton(confirmLabel);
    const deliverRequest = await delayedRequest;
    await screen.findByText("Could not confirm that this was saved");
    await terminateApp();

    launchApp(paths.record(request));
    await openSheet(label);
    await screen.findByDisplayValue(REMARKS);
    await pressButton(confirmLabel);
    await expectSuccessAnnounced();
    await deliverRequest();

    expect(await countEventsWithRemarks(request)).toBe(1);
  });
});
