import AsyncStorage from "@react-native-async-storage/async-storage";
import { BackgroundTaskResult } from "expo-background-task";
import { alertHod, department, getShownTitles, runBackgroundTask, storeSession } from "./support/alerts";
import { company } from "./support/company";
import { setConnectedWithoutEvent } from "./support/device";
import { notifications } from "./support/notifications";

beforeEach(() => {
  notifications.permission = "granted";
});

test("an HOD is alerted once to a submission", async () => {
  const nfa = await alertHod();

  await runBackgroundTask();

  expect(getShownTitles()).toEqual([`${nfa.number} needs your approval`]);
});

test("a requester is alerted once to a decision, without its remarks or the amount", async () => {
  await storeSession(department.requester);
  const request = await department.requestIn("sent_back");

  await runBackgroundTask();
  await runBackgroundTask();

  expect(notifications.history.map(({ content }) => [content.title, content.body])).toEqual([
    [`${request.number} was sent back to you`, `${request.title} · ${department.hod.displayName}`],
  ]);
});

test("a buyer is alerted once to a request that is ready to order", async () => {
  await storeSession(company.buyer);
  // Buyers are also alerted to every other test's requests.
  await runBackgroundTask();
  const request = await department.requestIn("hod_approved");

  await runBackgroundTask();
  await runBackgroundTask();

  const lines = notifications.history.flatMap(({ content }) => [content.title, ...content.body.split("\n")]);
  expect(lines.filter((line) => line.includes(request.number))).toEqual([`${request.number} is ready to order`]);
});

test("submissions since the previous check become one summary", async () => {
  const firstNfa = await alertHod();
  await department.nfaIn("submitted");
  await department.nfaIn("submitted");

  await runBackgroundTask();

  expect(getShownTitles()).toEqual([`${firstNfa.number} needs your approval`, "2 records need your approval"]);
});

test("the badge and the reminders give the count of what waits", async () => {
  await storeSession(department.requester);
  await department.nfaIn("sent_back");
  await department.requestIn("delivered");

  await runBackgroundTask();

  const [reminder] = notifications.scheduled.values();
  expect(notifications.badgeCount).toBe(2);
  expect(reminder.content.title).toBe("2 records are waiting for you");
});

test("the reminders are cancelled once nothing waits", async () => {
  const nfa = await alertHod();
  expect(notifications.scheduled.size).toBeGreaterThan(0);

  await company.act("decideNfa", department.hod, nfa, { decision: "approve" });
  await runBackgroundTask();

  expect(notifications.scheduled.size).toBe(0);
});

test("deactivation clears the notifications, the reminders and their storage", async () => {
  await alertHod();
  expect(notifications.presented.size).toBe(1);

  await department.deactivateUser(department.hod);
  await runBackgroundTask();

  expect([...notifications.presented.keys(), ...notifications.scheduled.keys()]).toEqual([]);
  expect((await AsyncStorage.getAllKeys()).filter((key) => key.startsWith("mohar/alerts/"))).toEqual([]);
});

describe("with a submission waiting", () => {
  beforeEach(() => department.nfaIn("submitted"));

  async function expectSilentRun() {
    expect(await runBackgroundTask()).toBe(BackgroundTaskResult.Success);
    expect(notifications).toMatchObject({ history: [], scheduled: new Map(), badgeCount: 0 });
  }

  test("the task is silent when signed out", expectSilentRun);

  test("the task is silent for a deactivated user", async () => {
    await storeSession(department.hod);
    await department.deactivateUser(department.hod);

    await expectSilentRun();
  });

  test("the task is silent if the permission was refused", async () => {
    await storeSession(department.hod);
    notifications.permission = "denied";

    await expectSilentRun();
  });

  test("the task is silent offline, and alerts at the next check online", async () => {
    await storeSession(department.hod);
    setConnectedWithoutEvent(false);
    await expectSilentRun();

    setConnectedWithoutEvent(true);
    await runBackgroundTask();

    expect(getShownTitles()).toEqual([expect.stringContaining("needs your approval")]);
  });
});
