import * as BackgroundTask from "expo-background-task";
import { defineTask } from "expo-task-manager";
import { hasAccess } from "../../domain/access";
import { DATA_FORMAT, FORMAT_DOCUMENT_ID, getStoredFormat } from "../../domain/dataFormat";
import type { Services } from "../backend/services";
import { checkConnection } from "../device/watchDevice";
import { readOne } from "../reading/firestore";
import { createAlertMessage } from "./messages";
import { clearNotifications, createChannel, publishWaitingCount, showNotification } from "./notifications";
import { readAlerts, readWaitingCount } from "./readAlerts";
import { loadAlertStatus } from "./status";
import { clearAlertStorage, saveCheckpoint, saveHandledSeq } from "./storage";

const TASK_NAME = "check-for-alerts";

/** The shortest interval that Android allows. Both systems treat it as a lower bound. */
const MIN_INTERVAL_MINUTES = 15;

/** False in Expo Go and in the iOS simulator. */
const canRunTasks = async () =>
  (await BackgroundTask.getStatusAsync()) === BackgroundTask.BackgroundTaskStatus.Available;

export async function startAlerts(): Promise<void> {
  await createChannel();
  if (await canRunTasks()) await BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES });
}

export async function stopAlerts(): Promise<void> {
  await clearNotifications();
  if (await canRunTasks()) await BackgroundTask.unregisterTaskAsync(TASK_NAME);
}

/** For sign-out and lost access: stops alerts, and removes what they stored. */
export async function clearAlerts(): Promise<void> {
  await Promise.allSettled([stopAlerts(), clearAlertStorage()]);
}

/** A failed read rejects before anything is shown or stored, so the next check covers the same events. */
async function checkForAlerts({ auth, db }: Services): Promise<void> {
  await auth.authStateReady();
  const userId = auth.currentUser?.uid;
  if (!userId) return clearAlerts();
  if (!(await loadAlertStatus()).isOn || !(await checkConnection())) return;

  const [viewer, formatDocument] = await Promise.all([
    readOne(db, ["users", userId]),
    readOne(db, ["settings", FORMAT_DOCUMENT_ID]),
  ]);
  if (!viewer || !hasAccess(viewer)) return clearAlerts();
  if (getStoredFormat(formatDocument) !== DATA_FORMAT) return;

  const now = Date.now();
  const [{ alerts, checkpoint }, waitingCount] = await Promise.all([
    readAlerts(db, viewer, now),
    readWaitingCount(db, viewer, now),
  ]);
  // The user can have opened the app during the reads, and signed out or switched alerts off.
  if (!(await loadAlertStatus()).isOn || auth.currentUser?.uid !== userId) return;

  const message = createAlertMessage(alerts);
  if (message) await showNotification(message);
  await Promise.all(alerts.map(({ record }) => saveHandledSeq(record)));
  await saveCheckpoint(checkpoint);
  await publishWaitingCount(waitingCount);
}

/** Call it while the bundle loads: the system can start the app for the task alone, and then mounts no component. */
export function defineAlertTask(services: Services): void {
  defineTask(TASK_NAME, () =>
    checkForAlerts(services).then(
      () => BackgroundTask.BackgroundTaskResult.Success,
      () => BackgroundTask.BackgroundTaskResult.Failed,
    ),
  );
}
