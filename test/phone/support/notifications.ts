// A fake of expo-notifications. It has no push functions, so a request for a push token would fail the test.
import type { NotificationRequestInput } from "expo-notifications";

type Response = { notification: { request: NotificationRequestInput } };

const createInitialState = () => ({
  permission: "undetermined" as "undetermined" | "granted" | "denied",
  /** The user's answer to the permission prompt. */
  promptAnswer: "granted" as "granted" | "denied",
  /** Every notification that was shown, dismissed ones included. */
  history: [] as NotificationRequestInput[],
  presented: new Map<string, NotificationRequestInput>(),
  scheduled: new Map<string, NotificationRequestInput>(),
  badgeCount: 0,
  lastResponse: null as Response | null,
});

export const notifications = createInitialState();
export const resetNotifications = () => void Object.assign(notifications, createInitialState());

const responseListeners = new Set<(response: Response) => void>();

export function tapNotification(request: NotificationRequestInput) {
  const response = { notification: { request } };
  notifications.lastResponse = response;
  for (const listener of responseListeners) listener(response);
}

export const notificationsModule = {
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: "date" },
  setNotificationChannelAsync: async () => null,

  getPermissionsAsync: async () => ({
    granted: notifications.permission === "granted",
    canAskAgain: notifications.permission !== "denied",
  }),
  async requestPermissionsAsync() {
    if (notifications.permission === "undetermined") notifications.permission = notifications.promptAnswer;
  },

  async scheduleNotificationAsync(request: NotificationRequestInput) {
    const identifier = request.identifier ?? `generated-${notifications.history.length}`;
    if ("date" in request.trigger) {
      notifications.scheduled.set(identifier, request);
    } else {
      notifications.presented.set(identifier, request);
      notifications.history.push(request);
    }
  },
  cancelAllScheduledNotificationsAsync: async () => notifications.scheduled.clear(),
  dismissNotificationAsync: async (identifier: string) => void notifications.presented.delete(identifier),
  dismissAllNotificationsAsync: async () => notifications.presented.clear(),
  setBadgeCountAsync: async (count: number) => void (notifications.badgeCount = count),

  getLastNotificationResponse: () => notifications.lastResponse,
  clearLastNotificationResponse: () => void (notifications.lastResponse = null),
  addNotificationResponseReceivedListener(listener: (response: Response) => void) {
    responseListeners.add(listener);
    return { remove: () => responseListeners.delete(listener) };
  },
};
