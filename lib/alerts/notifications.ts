// Local notifications only. The app has no push service, so it never requests a push token.
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { getReminderTimes } from "../../domain/alerts/reminders";
import { createReminderMessage, type NotificationMessage } from "./messages";

const CHANNEL_ID = "alerts";

/** Does nothing on iOS. Android needs a channel before it shows its permission prompt or a notification. */
export async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: "Approvals and orders",
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

export const getPermission = () => Notifications.getPermissionsAsync();

export async function requestPermission(): Promise<void> {
  await createChannel();
  await Notifications.requestPermissionsAsync();
}

const toContent = ({ title, body, path }: NotificationMessage) => ({ title, body, data: { path }, sound: true });

export async function showNotification(message: NotificationMessage): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: message.identifier,
    content: toContent(message),
    trigger: { channelId: CHANNEL_ID },
  });
}

export const dismissNotification = (identifier: string) => Notifications.dismissNotificationAsync(identifier);

/** Sets the icon's badge, and schedules or cancels the reminders. */
export async function publishWaitingCount(waitingCount: number): Promise<void> {
  // On Android, all that a badge count of 0 does is dismiss every notification, unread ones included.
  if (waitingCount > 0 || Platform.OS === "ios") await Notifications.setBadgeCountAsync(waitingCount);
  if (waitingCount === 0) return Notifications.cancelAllScheduledNotificationsAsync();

  // A weekly trigger would follow the phone's time zone. Reminders are replaced by identifier rather than cancelled
  // first, because today's can still be pending after its time: Android's alarms are inexact.
  const content = toContent(createReminderMessage(waitingCount));
  await Promise.all(
    getReminderTimes(Date.now()).map((time) =>
      Notifications.scheduleNotificationAsync({
        identifier: `reminder-${time}`,
        content,
        trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: time, channelId: CHANNEL_ID },
      }),
    ),
  );
}

/** Removes the badge, the reminders and the delivered notifications. */
export async function clearNotifications(): Promise<void> {
  await Promise.all([publishWaitingCount(0), Notifications.dismissAllNotificationsAsync()]);
}

/** Reports the path of each tapped notification once, starting with the tap that launched the app. */
export function watchNotificationTaps(onTap: (path: string) => void): () => void {
  function handleResponse(response: Notifications.NotificationResponse | null) {
    const path = response?.notification.request.content.data?.path;
    if (typeof path !== "string") return;
    Notifications.clearLastNotificationResponse();
    onTap(path);
  }

  handleResponse(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}
