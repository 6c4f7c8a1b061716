import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { createURL } from "expo-linking";
import { Share } from "react-native";
import { paths } from "../../lib/paths";
import { findEnabledControl, pressButton } from "./support/actions";
import { alertHod, department, getShownTitles, runBackgroundTask } from "./support/alerts";
import { launchApp, launchAppAs, terminateApp } from "./support/app";
import { registeredTasks } from "./support/backgroundTasks";
import { notifications, tapNotification } from "./support/notifications";

const findAlertsSwitch = () => screen.findByLabelText("Alerts");

async function approveOpenRecord() {
  await pressButton("Approve");
  await screen.findByLabelText(/^Remarks/);
  await pressButton("Approve");
  await findEnabledControl("button", "Undo");
}

test("a tap opens the record from a cold start", async () => {
  const nfa = await alertHod();

  tapNotification(notifications.history[0]);
  launchApp();

  expect(await screen.findByRole("heading", { name: nfa.number })).toBeOnTheScreen();
});

test("a tap opens the record while the app is running", async () => {
  const nfa = await alertHod();
  launchApp("/account");
  await findAlertsSwitch();

  act(() => tapNotification(notifications.history[0]));

  expect(await screen.findByRole("heading", { name: nfa.number })).toBeOnTheScreen();
});

test("a tap on a summary of submissions opens the queue at the oldest", async () => {
  await department.nfaIn("submitted");
  await alertHod();

  tapNotification(notifications.history[0]);
  launchApp();

  expect(await screen.findByText("1 of 2")).toBeOnTheScreen();
});

test("a record that the user has opened raises no alert", async () => {
  notifications.permission = "granted";
  const openedNfa = await department.nfaIn("submitted");
  const otherNfa = await department.nfaIn("submitted");
  await launchAppAs(department.hod, paths.record(openedNfa));
  await findEnabledControl("button", "Approve");
  await terminateApp();

  await runBackgroundTask();

  expect(getShownTitles()).toEqual([`${otherNfa.number} needs your approval`]);
});

test("Home offers alerts after the first decision, and the permission is asked for only on acceptance", async () => {
  const nfa = await department.nfaIn("submitted");
  await launchAppAs(department.hod);
  await screen.findByText(nfa.title);
  expect(screen.queryByText("Turn on alerts")).toBeNull();
  await terminateApp();

  launchApp(paths.record(nfa));
  await approveOpenRecord();
  await pressButton("Back");
  const acceptButton = await findEnabledControl("button", "Turn on alerts");
  expect(notifications.permission).toBe("undetermined");
  fireEvent.press(acceptButton);

  await waitFor(() => expect([...registeredTasks.values()]).toEqual([{ minimumInterval: 15 }]));
});

test("Account points to the phone's settings once the permission is refused", async () => {
  notifications.promptAnswer = "denied";
  await launchAppAs(department.hod, "/account");

  fireEvent(await findAlertsSwitch(), "valueChange", true);

  expect(await screen.findByText("Notifications are off for Mohar")).toBeOnTheScreen();
});

describe("with alerts on and a submission waiting", () => {
  beforeEach(async () => {
    await alertHod();
    notifications.scheduled.clear();
    launchApp("/account");
    await waitFor(() => expect(notifications.scheduled.size).toBeGreaterThan(0));
  });

  const expectAlertsStopped = () =>
    waitFor(() => expect([...notifications.presented, ...notifications.scheduled, ...registeredTasks]).toEqual([]));

  test("Account's switch removes the notifications, the reminders and the task", async () => {
    fireEvent(await findAlertsSwitch(), "valueChange", false);

    await expectAlertsStopped();
  });

  test("sign-out removes them too, and what they stored", async () => {
    await pressButton("Sign out");

    await expectAlertsStopped();
    expect((await AsyncStorage.getAllKeys()).filter((key) => key.startsWith("mohar/alerts/"))).toEqual([]);
  });
});

test("Needs you lists the records that Home's tab counts", async () => {
  const sentBackNfa = await department.nfaIn("sent_back");
  const deliveredRequest = await department.requestIn("delivered");
  await launchAppAs(department.requester);
  await screen.findByRole("link", { name: "Home", value: { text: "2 waiting for you" } });

  await pressButton(/^Updates/);
  fireEvent.press(await findEnabledControl("radio", "Needs you 2"));

  await waitFor(() => expect(screen.getAllByTestId("record-row")).toHaveLength(2));
  const [firstRow, secondRow] = screen.getAllByTestId("record-row");
  expect(firstRow).toHaveTextContent(new RegExp(sentBackNfa.number));
  expect(secondRow).toHaveTextContent(new RegExp(deliveredRequest.number));
});

test("a decision's toast shares one line with the number, the title and the amount", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  const request = await department.requestIn("submitted");
  await launchAppAs(department.hod, paths.record(request));
  await approveOpenRecord();

  await pressButton("Share");

  const line = `${request.number}, “${request.title}”, ₹1,949.50, is approved and ready to order`;
  await waitFor(() => expect(share).toHaveBeenCalledWith({ message: `${line}: ${createURL(paths.record(request))}` }));
});

test("a submission's toast shares one line for the approver", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  const nfa = await department.nfaIn("draft");
  await launchAppAs(department.requester, paths.edit(nfa));
  await screen.findByText(new RegExp(department.hod.displayName));
  await pressButton(/^Submit/);

  await pressButton("Share");

  const line = `${nfa.number}, “${nfa.title}”, is waiting for your approval`;
  await waitFor(() => expect(share).toHaveBeenCalledWith({ message: `${line}: ${createURL(paths.record(nfa))}` }));
});
